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

test('a new PIN is checked, and must be typed the same twice', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.tap('App PIN, Not set');
    await ui.enterPin('12');
    await expect(ui.text('Too short')).toBeVisible();
    await ui.enterPin(TEST_PIN);
    await ui.enterPin(WRONG_PIN);
    await expect(ui.text('did not match')).toBeVisible();
    await ui.tap('7');
    await ui.tap('Delete');
    await ui.enterPin(TEST_PIN);
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('Sidelong opens with your PIN.')).toBeVisible();
});

test('changing and removing the PIN both ask for the current one', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: BIOMETRIC, autoAnswer: 'accept' });
    await ui.tap('App PIN, Set');
    for (const pin of [TEST_PIN, OTHER_PIN, OTHER_PIN]) {
        await ui.enterPin(pin);
    }
    await ui.tap(/^Remove PIN/);
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('Wrong PIN')).toBeVisible();
    await ui.enterPin(OTHER_PIN);
    await expect(ui.text('No lock')).toBeVisible();
    await expect(ui.radio('None')).toBeChecked();
});

test('a method asks for a backup PIN first, and is dropped if none is set', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, autoAnswer: 'accept' });
    await ui.radio('Biometric').click();
    await ui.tap('Cancel');
    await expect(ui.radio('None')).toBeChecked();
    await ui.radio('Device').click();
    await expect(ui.heading('Choose a backup PIN')).toBeVisible();
    await ui.enterPin(TEST_PIN);
    await ui.enterPin(TEST_PIN);
    await expect(ui.radio('Device')).toBeChecked();
    await expect(ui.text('your screen lock or your PIN')).toBeVisible();
});

test('methods that the phone lacks are disabled, with the reason', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, hasScreenLock: false });
    await expect(ui.radio('Device')).toBeDisabled();
    await expect(ui.radio('Biometric')).toBeDisabled();
    await expect(ui.text('need a screen lock')).toBeVisible();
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
    await expect(ui.text('The guard is paused')).toBeVisible();
});

test('a failing secure store is reported, and the app stays locked', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, faults: { secrets: { fail: true } } });
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('secure storage did not answer')).toBeVisible();
    await sim.phone(phone => phone.setFault('secrets', { fail: false }));
    await ui.tap('Try again');
    await expect(ui.text('secure storage did not answer')).toBeHidden();
    await expect(ui.heading(LOCKED)).toBeVisible();
});

test('half a PIN is forgotten when the user leaves', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN });
    await ui.tap('4');
    await expect(ui.picture('1 digit entered')).toBeVisible();
    await sim.open('Sidelong');
    await expect(ui.picture('0 digits entered')).toBeVisible();
});
