import { expect, test } from './fixtures';
import { evenly, measureAlpha } from './support/pixels';
import {
    appButton,
    appSlider,
    appText,
    guardSwitch,
    notices,
    openTab,
    slide,
    swipeAway,
    tapAction,
} from './support/steps';

const settings = { guard: { guardEnabled: true, mode: 'dim' }, dim: { intensity: 60 } } as const;

test('Pause lifts the guard until Resume, or for two minutes', async ({ sim }) => {
    await sim.start({ settings });
    await sim.open('Photos');
    await tapAction(sim, 'Pause');
    await expect(sim.overlay).toBeHidden();
    await tapAction(sim, 'Resume');
    await expect(sim.overlay).toBeVisible();

    await tapAction(sim, 'Pause');
    await sim.act('Phone', '+30 s');
    await sim.openShade();
    await expect(notices(sim)).toHaveText([/paused/]);
    await sim.act('Phone', '+2 min');
    await expect(sim.overlay).toBeVisible();
});

test('a pause that runs out while the phone sleeps is over when it wakes', async ({ sim }) => {
    await sim.start({ settings });
    await sim.open('Photos');
    await tapAction(sim, 'Pause');
    await sim.toggle('Phone', 'Screen on', false);
    await sim.act('Phone', '+1 hour');
    await sim.toggle('Phone', 'Screen on', true);
    await sim.unlockPhone();
    expect(await measureAlpha(sim)).toEqual(evenly(0.6));
});

test('the guard outlives swiping the app away, and Off still works', async ({ sim }) => {
    await sim.start({ settings });
    await swipeAway(sim);
    expect(await measureAlpha(sim)).toEqual(evenly(0.6));
    await tapAction(sim, 'Off');
    await expect(sim.overlay).toBeHidden();
});

test('the guard comes back after process death, an update and a reboot', async ({ sim }) => {
    await sim.start({ settings });
    const expectRestored = async () => {
        await expect(sim.reading('Service')).toHaveText('Running');
        expect(await measureAlpha(sim)).toEqual(evenly(0.6));
    };
    await sim.open('Photos');
    await sim.act('System', 'Kill Sidelong');
    await expectRestored();

    await sim.act('System', 'Update Sidelong');
    await expectRestored();

    await sim.act('System', 'Reboot');
    await expect(sim.reading('Process')).toHaveText('Not running');
    await sim.unlockPhone();
    await expectRestored();
    await expect(sim.reading('Process')).toHaveText('No Activity');
});

test('revoking the permission turns the guard off, with a toast and a reason on Home', async ({ sim }) => {
    await sim.start({ settings });
    await sim.open('Messages');
    await sim.toggle('System', 'Display over other apps', false);
    await expect(sim.toast).toHaveText(/lost permission/);
    await expect(sim.reading('Service')).toHaveText('Stopped');
    await sim.open('Sidelong');
    await expect(appText(sim, /lost permission/)).toBeVisible();
    await appButton(sim, 'Grant').click();
    await sim.allowInSettings();
    await expect(guardSwitch(sim)).toBeEnabled();
    await expect(guardSwitch(sim)).not.toBeChecked();
});

test('a refused service keeps the guard on, says so, and says no more once it runs', async ({ sim }) => {
    await sim.start();
    await sim.choose('Faults', 'Foreground service', 'Fails');
    await guardSwitch(sim).click();
    await expect(appText(sim, /cannot run in the background/)).toBeVisible();
    await expect(guardSwitch(sim)).toBeChecked();
    await expect(sim.overlay).toBeVisible();
    await sim.choose('Faults', 'Foreground service', 'Works');
    await sim.act('Phone', '+30 s');
    await expect(sim.reading('Service')).toHaveText('Running');
    await expect(appText(sim, /cannot run in the background/)).toBeHidden();
});

test('a restore that crashed the app leaves the guard switched on', async ({ sim }) => {
    await sim.start({ settings });
    await sim.toggle('Faults', 'Starting the service crashes the app', true);
    await sim.act('System', 'Update Sidelong');
    await expect(sim.overlay).toBeHidden();
    await sim.toggle('Faults', 'Starting the service crashes the app', false);
    await sim.open('Sidelong');
    await expect(guardSwitch(sim)).toBeChecked();
    await expect(sim.reading('Service')).toHaveText('Running');
});

test('settings and the running guard survive a reload', async ({ sim }) => {
    await sim.start({ settings });
    await openTab(sim, 'Dim');
    await slide(sim, 'Intensity', 52);
    await sim.reload();
    await expect(appSlider(sim, 'Intensity')).toHaveAttribute('aria-valuenow', '52');
    expect(await measureAlpha(sim)).toEqual(evenly(0.25));
    await sim.open('Photos');
    expect(await measureAlpha(sim)).toEqual(evenly(0.52));
});

test('the guard fills a turned screen, and lies under the shade and Settings', async ({ sim }) => {
    await sim.start({ settings });
    await sim.open('Photos');
    await sim.choose('Phone', 'Rotation', '90°');
    expect(await measureAlpha(sim, [0.15, 0.85])).toEqual(evenly(0.6));
    expect(await sim.overlay.locator('svg').boundingBox()).toEqual(await sim.screen.boundingBox());
    await sim.open('Settings');
    expect(await measureAlpha(sim)).toEqual(evenly(0));

    await sim.press('Home');
    await sim.openShade();
    const tile = sim.shade.getByRole('button', { name: /Dark theme/ });
    const guarded = await tile.screenshot({ animations: 'disabled' });
    await tapAction(sim, 'Off');
    await expect(sim.overlay).toBeHidden();
    await sim.openShade();
    expect(guarded.equals(await tile.screenshot({ animations: 'disabled' }))).toBe(true);
});
