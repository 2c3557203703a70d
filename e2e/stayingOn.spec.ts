import { expect, type Simulator, test } from './fixtures';
import { appButton, appText, guardSwitch, notices, stopTime } from './support/steps';

const GUARDED = { tileAdded: true, widgetAdded: true, settings: { guard: { guardEnabled: true } } };
const REFUSED = 'Sidelong cannot run in the background';

test('a killed guard comes back by itself', async ({ sim, page }) => {
    await page.clock.install();
    await sim.start(GUARDED);
    await sim.open('Messages');
    await stopTime(sim);
    await sim.act('System', 'Kill Sidelong');
    await expect(sim.overlay).toBeHidden();
    await page.clock.runFor(1100);
    await expect(sim.overlay).toBeVisible();
    await expect(sim.reading('Service')).toHaveText('Running');
    await expect(sim.reading('Alarm')).toHaveText('None');
});

test('a tap on a stale widget protects, and the next one switches off', async ({ sim }) => {
    await sim.start(GUARDED);
    await sim.choose('System', 'Sticky restart', 'Never');
    await sim.act('System', 'Kill Sidelong');
    await expect(sim.overlay).toBeHidden();
    await expect(sim.widget).toHaveText('Screen Guard On');
    await sim.widget.click();
    await expect(sim.overlay).toBeVisible();
    await sim.widget.click();
    await expect(sim.widget).toHaveText('Screen Guard Off');
    await expect(sim.overlay).toBeHidden();
});

test('a restart refused in Settings says so, and recovers once Settings is left', async ({ sim }) => {
    await sim.start({ ...GUARDED, restarts: 'refused' });
    await sim.open('Settings');
    await sim.act('System', 'Kill Sidelong');
    await sim.openShade();
    await expect(notices(sim)).toContainText(REFUSED);
    await sim.open('Messages');
    await sim.act('Phone', '+30 s');
    await sim.openShade();
    await expect(sim.reading('Service')).toHaveText('Running');
    await expect(notices(sim)).not.toContainText(REFUSED);
});

/** From the open shade, the way to each button. */
const TRY_AGAIN = {
    Home: (sim: Simulator) => sim.press('Back').then(() => appButton(sim, 'Try again')),
    'the tile': (sim: Simulator) => sim.tile,
    'the notification': (sim: Simulator) => notices(sim).getByRole('button', { name: 'Try again', exact: true }),
};

for (const [place, reach] of Object.entries(TRY_AGAIN)) {
    test(`a refusal shows everywhere, and Try again on ${place} clears it`, async ({ sim, page }) => {
        await page.clock.install();
        await sim.start({ ...GUARDED, faults: { service: { fail: true } } });
        await expect(appText(sim, REFUSED)).toBeVisible();
        await expect(guardSwitch(sim)).toBeChecked();
        await sim.openShade();
        await expect(sim.tile).toHaveText('Screen Guard May stop · Try again');
        await expect(notices(sim)).toContainText(REFUSED);
        const button = await reach(sim);

        // With time stopped and the button already in view, no automatic retry can do the button's work.
        await stopTime(sim);
        await sim.choose('Faults', 'Foreground service', 'Works');
        await expect(sim.reading('Service')).toHaveText('Stopped');
        await button.click();
        await expect(sim.reading('Service')).toHaveText('Running');
        await expect(appText(sim, REFUSED)).toBeHidden();
        await sim.openShade();
        await expect(sim.tile).toHaveText('Screen Guard On');
        await expect(notices(sim)).not.toContainText('Try again');
    });
}

test('Home names Restricted battery use, and its button leads to the cure', async ({ sim }) => {
    await sim.start({ settings: { panic: { enabled: true } } });
    await sim.toggle('System', 'Restricted battery use', true);
    await expect(appText(sim, 'Battery use is restricted')).toBeVisible();
    await appButton(sim, 'Open battery settings').click();
    await expect(sim.reading('Service')).toHaveText('Stopped');
    await sim.window('Settings').getByRole('button', { name: 'Battery' }).click();
    await sim.window('Settings').getByRole('radio', { name: 'Optimised' }).check();
    await sim.press('Back');
    await sim.press('Back');
    await expect(guardSwitch(sim)).toBeVisible();
    await expect(appText(sim, 'Battery use is restricted')).toBeHidden();
    await expect(sim.reading('Service')).toHaveText('Running');
});

test('after a force-stop the guard is back only when Sidelong is opened', async ({ sim }) => {
    await sim.start(GUARDED);
    await sim.act('System', 'Force stop');
    await sim.act('System', 'Reboot');
    await sim.unlockPhone();
    await sim.act('Phone', '+2 min');
    await expect(sim.reading('Process')).toHaveText('Force-stopped');
    await sim.open('Sidelong');
    await expect(guardSwitch(sim)).toBeChecked();
    await expect(sim.overlay).toBeVisible();
});
