import { PERMISSIONS, READING_PITCH, TEST_PIN, WRONG_PIN } from '../dev/phone';
import { DEFAULTS } from '../src/storage/documents';
import { expect, test } from './fixtures';
import { evenly, measureAlpha, ranging } from './support/pixels';
import {
    appButton,
    appRadio,
    appSlider,
    appSwitch,
    appText,
    doubleTapPanic,
    enterPin,
    guardSwitch,
    notices,
    openTab,
    sendMessage,
    slide,
    stopTime,
    tapAction,
} from './support/steps';

test('acceptance 1: without the overlay permission, Home shows the banner and the switch stays off', async ({
    sim,
}) => {
    await sim.start({ fresh: true });
    for (let step = 0; step < 5; step++) {
        await appButton(sim, 'Skip').click();
    }
    await expect(guardSwitch(sim)).toBeDisabled();
    await expect(appText(sim, 'Draw over other apps')).toBeVisible();
    await expect(appButton(sim, 'Grant')).toBeVisible();
    await guardSwitch(sim).click({ force: true });
    await expect(guardSwitch(sim)).not.toBeChecked();
    expect(await measureAlpha(sim)).toEqual(evenly(0));
});

for (const android of [11, 16] as const) {
    test(`acceptance 2: intensity 60 darkens other apps by 0.60 and passes touches on Android ${android}`, async ({
        sim,
    }) => {
        await sim.start({ android });
        await openTab(sim, 'Dim');
        await slide(sim, 'Intensity', 60);
        await openTab(sim, 'Home');
        await guardSwitch(sim).click();
        await sim.open('Messages');
        expect(await measureAlpha(sim)).toEqual(ranging(0.6, 0.6 + DEFAULTS.pattern.opacity / 100));
        await sendMessage(sim, 'ok');
        await sim.openShade();
        await expect(notices(sim)).toHaveText([/Screen Guard is on/]);
    });
}

test('acceptance 3: Off in the notification removes the overlay and Home reads off', async ({ sim }) => {
    await sim.start();
    await guardSwitch(sim).click();
    await sim.open('Messages');
    await expect(sim.overlay).toBeVisible();
    await tapAction(sim, 'Off');
    await expect(notices(sim)).toHaveCount(0);
    await sim.open('Sidelong');
    await expect(guardSwitch(sim)).not.toBeChecked();
    expect(await measureAlpha(sim)).toEqual(evenly(0));
});

for (const { phone, setup, between, cap } of [
    { phone: 'Android 11', setup: { android: 11 }, between: 0.9, cap: 0.92 },
    { phone: 'Android 16', setup: {}, between: 0.78, cap: 0.8 },
    { phone: 'Android 16 with Full cover', setup: { granted: PERMISSIONS }, between: 0.9, cap: 0.92 },
] as const) {
    test(`acceptance 4: Grid at 60 over dim 90 stops at ${cap.toFixed(2)} on ${phone}`, async ({ sim }) => {
        await sim.start(setup);
        await openTab(sim, 'Dim');
        await slide(sim, 'Intensity', 90);
        await openTab(sim, 'Patterns');
        await appRadio(sim, 'Grid').click();
        await slide(sim, 'Opacity', 60);
        await openTab(sim, 'Home');
        await guardSwitch(sim).click();
        await sim.open('Messages');
        expect(await measureAlpha(sim, [0.1, 0.9])).toEqual(ranging(between, cap));
        await sendMessage(sim, 'ok');
    });
}

for (const keepAngle of [false, true]) {
    test(`acceptance 5: a 40° tilt for 1 s covers, and 1 s back within 20° releases; one angle: ${keepAngle}`, async ({
        sim,
        page,
    }) => {
        await page.clock.install();
        await sim.start({ settings: { tilt: { keepAngle } } });
        await openTab(sim, 'Triggers');
        await appSwitch(sim, 'Tilt Shield').click();
        await expect(appSlider(sim, 'Angle')).toHaveAttribute('aria-valuenow', '30');
        await expect(appSlider(sim, 'Hold time')).toHaveAttribute('aria-valuenow', '500');
        await sim.open('Messages');
        await stopTime(sim);
        const pitch = (await sim.controls('Motion')).getByRole('slider', { name: 'Pitch' });

        await pitch.fill(String(READING_PITCH - 40));
        await page.clock.runFor(400);
        await expect(sim.overlay).toBeHidden();
        await page.clock.runFor(600);
        expect(await measureAlpha(sim)).toEqual(evenly(0.8));

        await pitch.fill(String(READING_PITCH - 20));
        await page.clock.runFor(1000);
        expect(await measureAlpha(sim)).toEqual(evenly(0));
    });
}

test('acceptance 6: a firm shake shows Fake Crash, which Close keeps and a double tap ends', async ({ sim }) => {
    await sim.start();
    await openTab(sim, 'Triggers');
    await appRadio(sim, 'Fake Crash').click();
    await expect(appRadio(sim, 'Medium')).toBeChecked();
    await appSwitch(sim, 'Shake to Panic').click();
    await doubleTapPanic(sim);
    await expect(appSwitch(sim, 'Shake to Panic')).toBeChecked();
    await sim.open('Messages');
    await sim.act('Phone', '+30 s');

    await sim.act('Motion', 'Firm');
    const crash = sim.panic.getByRole('alertdialog', { name: 'App has stopped' });
    await crash.getByRole('button', { name: 'Close' }).dblclick();
    expect(await measureAlpha(sim)).toEqual(evenly(1));
    await expect(crash).toBeVisible();

    await doubleTapPanic(sim);
    await expect(sim.overlay).toBeHidden();
    await sendMessage(sim, 'ok');
});

test('acceptance 7: a shake within 2 s of a release does nothing', async ({ sim, page }) => {
    await page.clock.install();
    await sim.start({ settings: { panic: { enabled: true } } });
    await sim.open('Messages');
    await stopTime(sim);
    const shakeAndWait = async (ms: number) => {
        await sim.act('Motion', 'Hard');
        await page.clock.runFor(ms);
    };

    await shakeAndWait(3000);
    expect(await measureAlpha(sim)).toEqual(evenly(0.9));
    await doubleTapPanic(sim);
    await page.clock.runFor(800);
    await shakeAndWait(1400);
    expect(await measureAlpha(sim)).toEqual(evenly(0));

    await shakeAndWait(1000);
    await expect(sim.panic).toBeVisible();
});

test('acceptance 8: an app that is not allowed shows only as “New notification”, counted once', async ({ sim }) => {
    await sim.start({ granted: ['overlay', 'post', 'listener'] });
    await openTab(sim, 'Notifications');
    await appSwitch(sim, 'Allow Bank').click();
    await appSwitch(sim, 'Hide notifications').click();
    await appButton(sim, 'Turn on').click();
    await sim.act('Alerts', 'Message');
    await expect(appText(sim, /^1 hidden today/)).toBeVisible();
    await sim.openShade();
    await expect(notices(sim)).toHaveText(['Sidelong New notification']);
    await sim.act('Alerts', 'Bank code');
    await expect(notices(sim)).toHaveText(['Sidelong New notification', /Your code is/]);
});

test('acceptance 9: the PIN 1111 is refused with a message', async ({ sim }) => {
    await sim.start();
    await openTab(sim, 'Settings');
    await appButton(sim, /^App PIN/).click();
    await enterPin(sim, '1111');
    await expect(appText(sim, /repeated digit/)).toBeVisible();
    expect(await sim.phone(phone => phone.state.pinDigest)).toBeNull();
});

test('acceptance 10: five wrong PINs disable the pad for 30 s', async ({ sim, page }) => {
    await page.clock.install();
    await sim.start({ pin: TEST_PIN });
    for (let attempt = 1; attempt < 5; attempt++) {
        await enterPin(sim, WRONG_PIN);
    }
    await stopTime(sim);
    await enterPin(sim, WRONG_PIN);
    await expect(appText(sim, /Wait 30\ss/)).toBeVisible();
    await page.clock.fastForward(29_900);
    await expect(appButton(sim, '1')).toBeDisabled();
    await page.clock.runFor(200);
    await expect(appButton(sim, '1')).toBeEnabled();
    await page.clock.resume();
    await enterPin(sim, TEST_PIN);
    await expect(guardSwitch(sim)).toBeVisible();
});

test('acceptance 11: with the shortcut tool set to Dim, the tile turns the dim on and shows active', async ({
    sim,
}) => {
    await sim.start({ tileAdded: true });
    await openTab(sim, 'Settings');
    await appButton(sim, /^Shortcut tool/).click();
    await appRadio(sim, /^Dim/).click();
    await sim.open('Messages');
    await sim.openShade();
    await expect(sim.tile).toHaveAttribute('aria-pressed', 'false');
    await sim.tile.click();
    await expect(sim.tile).toHaveAttribute('aria-pressed', 'true');
    await expect(sim.tile).toHaveText('Dim On');
    await sim.press('Back');
    expect(await measureAlpha(sim)).toEqual(evenly(DEFAULTS.dim.intensity / 100));
});

test('acceptance 12: Reset returns to onboarding with every setting at its default', async ({ sim }) => {
    await sim.start({
        granted: PERMISSIONS,
        pin: TEST_PIN,
        widgetAdded: true,
        settings: {
            guard: { guardEnabled: true, mode: 'dim' },
            pattern: { patternId: 'dots' },
            tilt: { enabled: true, angleDeg: 55 },
            panic: { enabled: true, action: 'fakeCrash' },
            notifications: { filterEnabled: true },
            app: { shortcutTool: 'dim', appearance: 'dark' },
        },
    });
    await enterPin(sim, TEST_PIN);
    await openTab(sim, 'Dim');
    await appRadio(sim, 'Warm').click();
    await openTab(sim, 'Settings');
    await appButton(sim, 'Reset all settings').click();
    await appButton(sim, 'Reset').click();
    await enterPin(sim, TEST_PIN);

    const firstCard = sim.app.getByRole('heading', { name: /Your screen is\sfor\syour\seyes/ });
    const settings = () => sim.phone(phone => phone.app.store.getState().settings);
    await expect(firstCard).toBeVisible();
    await expect(sim.overlay).toBeHidden();
    await expect(sim.reading('Service')).toHaveText('Stopped');
    await expect(sim.reading('Sensor')).toHaveText('Off');
    expect(await settings()).toEqual(DEFAULTS);
    await sim.press('Home');
    await expect(sim.widget).toHaveText('Screen Guard Off');

    await sim.reload();
    await expect(firstCard).toBeVisible();
    expect(await settings()).toEqual(DEFAULTS);
});
