import { OTHER_PIN, TEST_PIN, WRONG_PIN } from '../../dev/phone';
import { expect, test } from './fixtures';

const app = { lastTab: 'Settings' } as const;
const BIOMETRIC = { app, lock: { method: 'biometric' } } as const;
const LOCKED = 'Sidelong is locked';

test('user report: wallet-app: nothing is mounted behind the lock, and Back leaves the app', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: { app } });
    await ui.enterPin(TEST_PIN);
    await ui.tap(/^Reset/);
    await sim.press('Home');
    await sim.phone(phone => phone.skip(31_000));
    await sim.open('Sidelong');
    await expect(ui.heading(LOCKED)).toBeVisible();
    await expect(sim.app.getByText(/Settings|Reset/)).toHaveCount(0);
    await sim.press('Back');
    await expect(sim.window('Launcher')).toBeVisible();
    await sim.open('Sidelong');
    await ui.enterPin(TEST_PIN);
    await expect(ui.heading('Settings')).toBeVisible();
});

test('user report: breadwallet-android: leaving the PIN page does not skip the wait', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: { lock: { failedAttempts: 4 } } });
    await ui.enterPin(WRONG_PIN);
    await expect(ui.text(/Wait 2\d\ss/)).toBeVisible();
    await ui.tap('Forgot PIN');
    await expect(ui.text('Clear storage')).toBeVisible();
    await sim.press('Back');
    await expect(ui.button('1')).toBeDisabled();
    await sim.phone(phone => phone.skip(30_000));
    await ui.enterPin(TEST_PIN);
    await expect(ui.heading('Sidelong')).toBeVisible();
});

test('Android’s prompt opens by itself once, and again only when asked', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: { lock: { method: 'device' } }, autoAnswer: 'cancel' });
    const prompts = () => sim.phone(phone => phone.calls['secrets.authenticate']);
    await expect.poll(prompts).toBe(1);
    await sim.phone(phone => phone.configure({ autoAnswer: null }));
    await ui.tap('Use screen lock');
    await sim.prompt.getByRole('button', { name: 'Cancel' }).click();
    await ui.enterPin(TEST_PIN);
    await expect(ui.heading('Sidelong')).toBeVisible();
    expect(await prompts()).toBe(2);
});

test('Forgot PIN lets the chosen method set a new one', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: BIOMETRIC, autoAnswer: 'lockOut' });
    await expect(ui.text('stopped accepting tries')).toBeVisible();
    await ui.tap('Forgot PIN');
    await sim.phone(phone => phone.configure({ autoAnswer: 'accept' }));
    await ui.tap('Use biometrics');
    await ui.enterPin(OTHER_PIN);
    await ui.enterPin(OTHER_PIN);
    await ui.tap('App PIN, Set');
    await ui.enterPin(OTHER_PIN);
    await expect(ui.heading('Choose a PIN')).toBeVisible();
});

test('user report: Aegis: when the biometric key is gone the screen says so, and the PIN works', async ({
    sim,
    ui,
}) => {
    await sim.start({ pin: TEST_PIN, settings: BIOMETRIC, keys: [], autoAnswer: 'accept' });
    await expect(ui.text('cannot use that method')).toBeVisible();
    await ui.enterPin(TEST_PIN);
    await expect(ui.heading('Settings')).toBeVisible();
});

test('a waiting command is named, dropped on Cancel and carried out on unlocking', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: { guard: { guardEnabled: true } } });
    await sim.phone(phone => phone.send({ type: 'command', command: 'off' }));
    await expect(ui.text('Unlock to turn the guard off')).toBeVisible();
    await ui.tap('Cancel');
    await expect(ui.text('Enter your PIN')).toBeVisible();
    await sim.phone(phone => phone.send({ type: 'command', command: 'pause' }));
    await expect(ui.text('Unlock to pause the guard')).toBeVisible();
    await ui.enterPin(TEST_PIN);
    await expect(ui.button(/^Resume/)).toBeVisible();
});

test('a failing secure store is reported, and the app stays locked', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, faults: { secrets: { fail: true } } });
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('storage did not answer')).toBeVisible();
    await sim.phone(phone => phone.setFault('secrets', { fail: false }));
    await ui.tap('Try again');
    await expect(ui.text('storage did not answer')).toBeHidden();
    await expect(ui.heading(LOCKED)).toBeVisible();
});

for (const [part, words] of [
    ['secrets', 'Android’s secure storage did not answer'],
    ['storageRead', 'Sidelong’s settings could not be read'],
]) {
    test(`while ${part} fails, Forgot PIN names the fault and offers Try again`, async ({ sim, ui }) => {
        await sim.start({
            pin: TEST_PIN,
            settings: { lock: { method: 'device' } },
            faults: { [part]: { fail: true } },
        });
        await ui.tap('Forgot PIN');
        await expect(ui.text(words)).toBeVisible();
        await expect(ui.text(/Clear.*storage/)).toBeHidden();
        await ui.button('Try again').first().click();
        await expect(ui.text(words)).toBeVisible();
        await sim.phone(phone => [phone.setFault('secrets'), phone.setFault('storageRead')]);
        // Storage is also tried again unasked.
        if (part === 'secrets') {
            await ui.tap('Try again');
        }
        await sim.phone(phone => phone.skip(20_000));
        await ui.tap('Use screen lock');
        await expect(sim.prompt).toContainText('Confirm to set a new PIN');
    });
}

test('what Forgot PIN proved lasts a minute', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: BIOMETRIC });
    await sim.prompt.getByRole('button', { name: 'Cancel' }).click();
    await ui.tap('Forgot PIN');
    await ui.tap('Use biometrics');
    await sim.prompt.getByRole('button', { name: 'Touch the fingerprint sensor' }).click();
    await expect(ui.heading('Choose a PIN')).toBeVisible();
    await sim.phone(phone => phone.skip(60_000));
    await expect(ui.text('That took too long')).toBeVisible();
    await expect(ui.button('Use biometrics')).toBeVisible();
});

test('a slow Keystore shows no PIN pad to someone with no PIN', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await sim.phone(phone => [phone.setFault('secrets', { lagMs: 30_000 }), phone.kill(), phone.openApp()]);
    await expect(ui.text('Opening Sidelong')).toBeVisible();
    await expect(sim.app.getByRole('button')).toHaveCount(0);
    await sim.phone(phone => phone.skip(30_000));
    await expect(ui.heading('Settings')).toBeVisible();
});

test('half a PIN is forgotten when the user leaves', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN });
    await ui.tap('4');
    await expect(ui.picture('1 digit entered')).toBeVisible();
    await sim.open('Sidelong');
    await expect(ui.picture('0 digits entered')).toBeVisible();
});
