import { digestPin, OTHER_PIN, TEST_PIN, WRONG_PIN } from '../../dev/phone';
import { expect, test } from './fixtures';

const app = { lastTab: 'Settings' } as const;
const BIOMETRIC = { app, lock: { method: 'biometric' } } as const;
const OPENED_BY_FINGER = { pin: TEST_PIN, settings: BIOMETRIC, autoAnswer: 'accept' } as const;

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
    await expect(ui.text('Lock is on')).toBeVisible();
    await expect(ui.radio('PIN only')).toBeChecked();
    await expect(ui.radio('None')).toBeHidden();
});

test('changing and removing the PIN both ask for the current one', async ({ sim, ui }) => {
    await sim.start(OPENED_BY_FINGER);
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

test('a ninth digit gets a message, and is never dropped silently', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.tap('App PIN, Not set');
    for (const digit of '123456789') {
        await ui.tap(digit);
    }
    await expect(ui.text('Too long')).toBeVisible();
    await ui.enterPin('0');
    await expect(ui.heading('Choose a PIN')).toBeVisible();
    await ui.enterPin('12345678');
    await ui.enterPin('1234567855');
    await expect(ui.text('did not match')).toBeVisible();
    expect(await sim.phone(phone => phone.state.pinDigest)).toBeNull();
});

for (const method of ['Device', 'PIN only']) {
    test(`choosing ${method} asks for the PIN`, async ({ sim, ui }) => {
        await sim.start(OPENED_BY_FINGER);
        await ui.radio(method).click();
        await ui.enterPin(WRONG_PIN);
        await ui.tap('Cancel');
        await expect(ui.radio('Biometric')).toBeChecked();
        await ui.radio(method).click();
        await ui.enterPin(TEST_PIN);
        await expect(ui.radio(method)).toBeChecked();
    });
}

test('Forgot PIN is offered wherever the PIN is asked for', async ({ sim, ui }) => {
    const replacePin = async (pin: string) => {
        await ui.tap('Forgot PIN');
        await ui.tap('Use biometrics');
        await ui.enterPin(pin);
        await ui.enterPin(pin);
    };
    await sim.start(OPENED_BY_FINGER);
    await ui.tap('App PIN, Set');
    await replacePin(OTHER_PIN);
    await expect(ui.heading('Settings')).toBeVisible();
    expect(await sim.phone(phone => phone.state.pinDigest)).toBe(digestPin(OTHER_PIN));

    await ui.tap(/^Remove PIN/);
    await ui.tap('Forgot PIN');
    await sim.press('Back');
    await replacePin(TEST_PIN);
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('No lock')).toBeVisible();
});

test('with a slow Keystore, Cancel works during the check and is disabled during the change', async ({ sim, ui }) => {
    const slow = () => sim.phone(phone => phone.setFault('secrets', { lagMs: 40_000 }));
    const catchUp = () => sim.phone(phone => phone.skip(40_000).then(() => phone.setFault('secrets')));
    const digest = () => sim.phone(phone => phone.state.pinDigest);
    await sim.start(OPENED_BY_FINGER);
    await ui.tap('Reset all settings');
    await ui.tap('Reset');
    await slow();
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('One moment')).toBeVisible();
    await ui.tap('Cancel');
    await catchUp();
    expect(await digest()).toBe(digestPin(TEST_PIN));

    await ui.tap('App PIN, Set');
    await ui.enterPin(TEST_PIN);
    await ui.enterPin(OTHER_PIN);
    await slow();
    await ui.enterPin(OTHER_PIN);
    await sim.press('Back');
    await expect(ui.button('Cancel')).toBeDisabled();
    await catchUp();
    await expect(ui.heading('Settings')).toBeVisible();
    expect(await digest()).toBe(digestPin(OTHER_PIN));
});

test('a method whose key is gone stays chosen, says so and can be set up again', async ({ sim, ui }) => {
    await sim.start({ ...OPENED_BY_FINGER, keys: [], autoAnswer: 'cancel' });
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('Only your PIN works for now')).toBeVisible();
    await expect(ui.radio('Biometric')).toBeChecked();
    await sim.phone(phone => phone.configure({ autoAnswer: 'accept' }));
    await ui.tap('Set it up again');
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('your biometrics or your PIN')).toBeVisible();
});
