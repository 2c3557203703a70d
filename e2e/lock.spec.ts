import { DEVICE_PIN, PERMISSIONS, TEST_PIN, WRONG_PIN } from '../dev/phone';
import { expect, type Simulator, test } from './fixtures';
import { evenly, measureAlpha } from './support/pixels';
import { appButton, appRadio, appText, enterPin, guardSwitch, lockScreen, tapAction, tapDigits } from './support/steps';

const settings = { guard: { guardEnabled: true, mode: 'dim' } } as const;
const locked = { pin: TEST_PIN, tileAdded: true, widgetAdded: true };

const WAYS_OFF: Record<string, (sim: Simulator) => Promise<void>> = {
    notification: sim => tapAction(sim, 'Off'),
    tile: sim => sim.openShade().then(() => sim.tile.click()),
    widget: sim => sim.widget.click(),
};

for (const [way, turnOff] of Object.entries(WAYS_OFF)) {
    test(`while locked, Off from the ${way} is dropped on cancel and completes on unlock`, async ({ sim }) => {
        await sim.start({ ...locked, settings });
        await sim.press('Home');
        await turnOff(sim);
        await expect(appText(sim, 'Unlock to turn the guard off')).toBeVisible();
        expect(await measureAlpha(sim)).toEqual(evenly(0.4));
        await sim.press('Back');
        await expect(sim.window('Launcher')).toBeVisible();
        await sim.open('Sidelong');
        await enterPin(sim, TEST_PIN);
        await expect(guardSwitch(sim)).toBeChecked();

        await sim.press('Home');
        await sim.phone(phone => phone.skip(30_000));
        await turnOff(sim);
        await enterPin(sim, TEST_PIN);
        await expect(sim.overlay).toBeHidden();
        await expect(guardSwitch(sim)).not.toBeChecked();
    });
}

test('raising protection never asks for the PIN', async ({ sim }) => {
    await sim.start(locked);
    await sim.press('Home');
    await sim.widget.click();
    await tapAction(sim, 'Adjust');
    await sim.screen.getByRole('button', { name: 'Window', exact: true }).click();
    await expect.poll(() => sim.phone(phone => phone.state.scene?.band)).toBeTruthy();
    await expect(sim.reading('Process')).toHaveText('In the background');
});

test('Recents shows nothing, and the app locks with the phone', async ({ sim }) => {
    await sim.start(locked);
    await expect(sim.app.getByRole('tab', { includeHidden: true })).toHaveCount(0);
    await enterPin(sim, TEST_PIN);
    await expect(guardSwitch(sim)).toBeVisible();
    await sim.press('Recents');
    await expect(sim.screen.getByTestId('veil')).toBeVisible();
    await sim.screen.getByRole('button', { name: 'Open Sidelong' }).click();
    await expect(sim.screen.getByTestId('veil')).toBeHidden();
    await expect(guardSwitch(sim)).toBeVisible();

    await sim.toggle('Phone', 'Screen on', false);
    await sim.toggle('Phone', 'Screen on', true);
    await sim.unlockPhone();
    await expect(lockScreen(sim)).toBeVisible();
});

test('the wait after five wrong PINs outlasts a kill and a change of date', async ({ sim }) => {
    await sim.start({ ...locked, settings: { lock: { failedAttempts: 4 } } });
    await enterPin(sim, WRONG_PIN);
    await expect(appText(sim, /Too many tries/)).toBeVisible();
    await sim.act('System', 'Kill Sidelong');
    await sim.act('Phone', 'A day ahead');
    await sim.open('Sidelong');
    await expect(appButton(sim, '1')).toBeDisabled();
    await sim.act('Phone', '+30 s');
    await expect(appButton(sim, '1')).toBeEnabled();
});

test('the guard lies beneath the fingerprint prompt but over the shade, and only the right finger unlocks', async ({
    sim,
}) => {
    const host = () => sim.phone(phone => phone.visibleScene?.host);
    await sim.start({ ...locked, granted: PERMISSIONS, settings: { ...settings, lock: { method: 'biometric' } } });
    await sim.prompt.getByRole('button', { name: 'Wrong finger' }).click();
    await expect.poll(host).toBe('overlay');
    await sim.phone(phone => phone.openShade());
    await expect.poll(host).toBe('accessibility');
    await sim.phone(phone => [phone.closeShade(), phone.answerPrompt('cancel')]);
    await appButton(sim, 'Use biometrics').click();
    await sim.prompt.getByRole('button', { name: 'Touch the fingerprint sensor' }).click();
    await expect(guardSwitch(sim)).toBeChecked();
});

test('the phone’s own PIN unlocks, and the app’s PIN still does once Android destroys the key', async ({ sim }) => {
    await sim.start({ ...locked, settings: { lock: { method: 'device' } } });
    await tapDigits(sim.prompt, DEVICE_PIN);
    await expect(guardSwitch(sim)).toBeVisible();
    await sim.act('Faults', 'Destroy keys');
    await sim.reload();
    await expect(appText(sim, /cannot use that method/)).toBeVisible();
    await enterPin(sim, TEST_PIN);
    await expect(guardSwitch(sim)).toBeVisible();
});

test('with the fingerprints removed, the screen lock stands in, and both screens say so', async ({ sim }) => {
    await sim.start({ ...locked, settings: { lock: { method: 'biometric' }, app: { lastTab: 'Settings' } } });
    await sim.phone(phone => phone.setSecurity({ hasFingerprint: false }));
    await sim.reload();
    await expect(appText(sim, 'Biometrics are not available')).toBeVisible();
    await tapDigits(sim.prompt, DEVICE_PIN);
    await expect(appRadio(sim, 'Biometric')).toBeChecked();
    await expect(appText(sim, /your screen lock stands in/)).toBeVisible();
});

test('the PIN unlocks while a prompt hangs', async ({ sim }) => {
    await sim.start({ ...locked, promptHangs: true, settings: { ...settings, lock: { method: 'biometric' } } });
    await expect.poll(() => sim.phone(phone => phone.calls['secrets.authenticate'])).toBe(1);
    await expect(sim.overlay).toBeVisible();
    await enterPin(sim, TEST_PIN);
    await expect(guardSwitch(sim)).toBeChecked();
});
