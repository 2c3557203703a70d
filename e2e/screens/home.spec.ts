import { TEST_PIN } from '../../dev/phone';
import { expect, test } from './fixtures';

test('the banner leads to Android’s page, and leaves once the permission is granted', async ({ sim, ui }) => {
    await sim.start({ granted: [] });
    await expect(ui.toggle('Screen Guard')).toBeDisabled();
    await expect(ui.button('Tilt Shield, Needs permission')).toBeVisible();
    await ui.tap('Grant');
    await sim.allowInSettings();
    await expect(ui.button('Grant')).toBeHidden();

    await ui.toggle('Screen Guard').click();
    await expect(ui.text('Your screen is guarded')).toBeVisible();
    await expect(ui.text('your shade has no Off or Pause button')).toBeVisible();
    await ui.tap('Grant');
    await sim.prompt.getByRole('button', { name: 'Allow', exact: true }).click();
    await expect(ui.text('your shade has no Off')).toBeHidden();
});

test('the mode chip picks the mode, and the other tabs follow it', async ({ sim, ui }) => {
    await sim.start();
    await ui.tap('Mode, Dim + Pattern');
    await ui.radio('Dim').click();
    await expect(ui.button('Mode, Dim')).toBeVisible();

    await ui.tab('Patterns').click();
    await ui.tap('Add the pattern');
    expect((await ui.settings()).guard.mode).toBe('both');
    await ui.tab('Dim').click();
    await ui.toggle('Start dim with guard').click();
    await ui.tab('Home').click();
    await expect(ui.button('Mode, Pattern')).toBeVisible();
});

test('a dialog closes on Back and on its scrim, and keeps the keyboard to itself', async ({ sim, ui }) => {
    await sim.start();
    await ui.tap(/^Mode/);
    await sim.page.keyboard.press('Tab');
    await expect(ui.radio('Dim')).toBeFocused();
    await sim.press('Back');
    await expect(ui.dialog).toBeHidden();
    await ui.tap(/^Mode/);
    await ui.dialog.click({ position: { x: 8, y: 80 } });
    await expect(ui.button('Mode, Dim + Pattern')).toBeVisible();
});

test('user report: red-moon: Pause says what it is for, counts down and can be ended early', async ({ sim, ui }) => {
    await sim.start({ settings: { guard: { guardEnabled: true } } });
    await expect(ui.text('For screenshots, and for apps that ignore taps')).toBeVisible();
    await ui.tap('Pause for 2 minutes');
    await expect(sim.overlay).toBeHidden();
    await expect(ui.text(/Comes back by itself in 1:5\d/)).toBeVisible();
    await ui.tap('Resume');
    await expect(sim.overlay).toBeVisible();
});

test('Home keeps the reason that the guard stopped until it is dealt with', async ({ sim, ui }) => {
    await sim.start({ settings: { guard: { guardEnabled: true } } });
    await sim.phone(phone => phone.revoke('overlay'));
    await expect(ui.text('lost permission')).toBeVisible();
    await sim.phone(phone => phone.grant('overlay'));
    await ui.tap('Turn on again');
    await expect(ui.toggle('Screen Guard')).toBeChecked();
    await expect(ui.text('lost permission')).toBeHidden();
});

test('Home says when the guard is on but has nothing to draw', async ({ sim, ui }) => {
    await sim.start({ settings: { guard: { guardEnabled: true, mode: 'dim' }, dim: { intensity: 0 } } });
    await expect(ui.text('The guard has nothing to draw')).toBeVisible();
    await ui.tap('Open Dim');
    await expect(ui.slider('Intensity')).toBeVisible();
});

test('Home names a stopped Tilt Shield, which returns with the permission and starts no guard', async ({ sim, ui }) => {
    await sim.start({ settings: { tilt: { enabled: true } } });
    await sim.phone(phone => phone.revoke('overlay'));
    await expect(ui.text('Tilt Shield stopped')).toBeVisible();
    await sim.phone(phone => phone.grant('overlay'));
    await expect(ui.button('Tilt Shield, On')).toBeVisible();
    await expect(ui.button('Turn on again')).toBeHidden();
    await expect(ui.toggle('Screen Guard')).not.toBeChecked();
});

test('Home says that the guard is eased, and does not take a prompt for a dim of nothing', async ({ sim, ui }) => {
    await sim.start({
        pin: TEST_PIN,
        autoAnswer: 'accept',
        settings: { guard: { guardEnabled: true }, lock: { method: 'biometric' } },
    });
    await expect(ui.text('more lightly in here')).toBeVisible();
    await sim.phone(phone => {
        phone.configure({ autoAnswer: null });
        phone.app.lock.recoverPin();
    });
    await expect(sim.prompt).toBeVisible();
    await expect(ui.text('Your screen is guarded')).toBeVisible();
    await expect(ui.text('The dim is set to')).toBeHidden();
});

test('the switch moves at once, and the words wait for a slow window', async ({ sim, ui }) => {
    await sim.start({ faults: { overlay: { lagMs: 30_000 } } });
    await ui.toggle('Screen Guard').click();
    await expect(ui.toggle('Screen Guard')).toBeChecked();
    await expect(ui.text('Your screen is not guarded')).toBeVisible();
    await sim.phone(phone => phone.skip(30_000));
    await expect(ui.text('Your screen is guarded')).toBeVisible();
});

test('Home names damaged settings until they are set again', async ({ sim, ui }) => {
    await sim.start({ stored: { guard: '{"version":1,"gua', appRules: '{"ver' } });
    await expect(ui.text('Screen Guard and your private apps')).toBeVisible();
    await ui.tap('I have set them again');
    await expect(ui.text('were damaged')).toBeHidden();
});

test('status rows open their tabs, and the last tab is remembered', async ({ sim, ui }) => {
    await sim.start({ settings: { tilt: { enabled: true } } });
    await ui.tap('Tilt Shield, On');
    await expect(ui.heading('Triggers')).toBeVisible();
    await sim.press('Back');
    await expect(ui.button('Shake to Panic, Off')).toBeVisible();
    await ui.tap('Notifications, Needs permission');
    await expect.poll(() => sim.phone(phone => phone.state.stored.app)).toContain('Notifications');
    await sim.reload();
    await expect(ui.heading('Notifications')).toBeVisible();
});

test('a shortcut without the permission shows Home, whatever was open', async ({ sim, ui }) => {
    await sim.start({ granted: [], widgetAdded: true, settings: { app: { lastTab: 'Settings' } } });
    await ui.tap('About Sidelong');
    await sim.press('Home');
    await sim.widget.click();
    await expect(ui.heading('Sidelong')).toBeVisible();
    await expect(ui.button('Grant')).toBeInViewport();
});

test('a failed save is shown, and the change is kept for the retry', async ({ sim, ui }) => {
    await sim.start({ settings: { app: { lastTab: 'Dim' } }, faults: { storageWrite: { fail: true } } });
    await ui.radio('Warm').click();
    await expect(ui.text('could not be saved')).toBeVisible();
    await ui.tap('Try again');
    await expect(ui.radio('Warm')).toBeChecked();
    await sim.phone(phone => phone.setFault('storageWrite', { fail: false }));
    await expect(ui.text('could not be saved')).toBeHidden();
    expect(await sim.phone(phone => phone.state.stored.dim)).toContain('warm');
});

test('unreadable settings open on Home with a warning, not on onboarding', async ({ sim, ui }) => {
    await sim.start({ faults: { storageRead: { fail: true } } });
    await expect(ui.heading('Sidelong')).toBeVisible();
    await expect(ui.text('Some settings could not be read')).toBeVisible();
});

test('a switch stops sliding once the system asks for less motion', async ({ sim, ui }) => {
    await sim.start();
    const thumb = ui.toggle('Screen Guard').locator('div').last();
    await expect(thumb).toHaveCSS('transition-duration', '0.14s');
    await sim.page.emulateMedia({ reducedMotion: 'reduce' });
    await expect(thumb).toHaveCSS('transition-duration', '0s');
});
