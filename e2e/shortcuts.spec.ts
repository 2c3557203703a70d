import { TEST_PIN } from '../dev/phone';
import { OBSTACLES } from '../src/constants/shell';
import { isRetried, type Obstacle } from '../src/engine/protection/obstacles';
import { expect, test } from './fixtures';
import { measureAlpha, ranging } from './support/pixels';
import { appButton, enterPin, guardSwitch, lockScreen, notices, openTab, tapAction } from './support/steps';

/** A killed process stays dead until a shortcut starts it. */
const added = { tileAdded: true, widgetAdded: true, restarts: 'never' } as const;
const guardOn = { guard: { guardEnabled: true } };

test('Settings asks Android to add the tile and the widget, which then follow the guard', async ({ sim }) => {
    await sim.start({ settings: guardOn });
    await openTab(sim, 'Settings');
    await appButton(sim, /^Add tile or widget/).click();
    await appButton(sim, 'Add tile').click();
    await sim.prompt.getByRole('button', { name: 'Add tile', exact: true }).click();
    await appButton(sim, 'Add widget').click();
    await sim.prompt.getByRole('button', { name: 'Add to home screen' }).click();
    await sim.press('Home');
    await sim.openShade();
    await expect(sim.tile.or(sim.widget)).toHaveText(['Screen Guard On', 'Screen Guard On']);
    await tapAction(sim, 'Off');
    await expect(sim.shade).toBeHidden();
    await sim.openShade();
    await expect(sim.tile.or(sim.widget)).toHaveText(['Screen Guard Off', 'Screen Guard Off']);
});

test('the tile and the widget work from a dead process', async ({ sim }) => {
    await sim.start(added);
    await sim.act('System', 'Kill Sidelong');
    await sim.openShade();
    await sim.tile.click();
    await expect(sim.reading('Service')).toHaveText('Running');
    await sim.tile.click();
    await sim.press('Back');
    await expect(sim.overlay).toBeHidden();

    await sim.act('System', 'Kill Sidelong');
    await sim.widget.click();
    await expect(sim.overlay).toBeVisible();
    await expect(sim.reading('Process')).toHaveText('No Activity');
});

test('the Pattern shortcut draws the pattern alone at 40 %, and leaves the saved mode', async ({ sim }) => {
    await sim.start({ ...added, settings: { app: { shortcutTool: 'pattern' } } });
    await sim.press('Home');
    await sim.widget.click();
    expect(await measureAlpha(sim)).toEqual(ranging(0, 0.4));
    await sim.widget.click();
    await sim.open('Sidelong');
    await expect(appButton(sim, /^Mode/)).toHaveText('Dim + Pattern');
});

test('Panic Dim on the tile closes the shade for a panic, and cannot end it', async ({ sim }) => {
    await sim.start({ ...added, settings: { app: { shortcutTool: 'panicDim' } } });
    await sim.openShade();
    await sim.tile.click();
    await expect(sim.shade).toBeHidden();
    await sim.openShade();
    await expect(sim.tile).toHaveText('Panic Dim On');
    await sim.tile.click();
    await expect(sim.panic).toBeVisible();
});

test('the lock screen hides the notification, and the tile’s Off waits for the unlock', async ({ sim }) => {
    await sim.start({ ...added, settings: guardOn });
    await sim.toggle('Phone', 'Screen on', false);
    await sim.toggle('Phone', 'Screen on', true);
    await sim.openShade();
    await expect(sim.tile).toHaveText('Screen Guard On');
    await expect(notices(sim)).toHaveCount(0);
    await sim.tile.click();
    await expect(sim.screen.getByText('Unlock to continue')).toBeVisible();
    await expect(sim.reading('Service')).toHaveText('Running');
    await sim.unlockPhone();
    await expect(guardSwitch(sim)).not.toBeChecked();
});

test('the launcher’s shortcuts work from a dead process, and open no screen', async ({ sim }) => {
    await sim.start(added);
    await sim.act('System', 'Kill Sidelong');
    await sim.launcherShortcut('Guard on');
    await expect(sim.overlay).toBeVisible();
    await expect(sim.reading('Service')).toHaveText('Running');

    await sim.act('System', 'Kill Sidelong');
    await sim.launcherShortcut('Pause');
    await expect(sim.widget).toHaveText('Screen Guard Paused');

    await sim.act('System', 'Kill Sidelong');
    await sim.launcherShortcut('Reading window');
    await expect(sim.overlay.getByTestId('handle')).toBeVisible();
    await expect(sim.reading('Process')).toHaveText('No Activity');
});

test('with Privacy Lock, the launcher’s Pause needs the PIN and its Guard on does not', async ({ sim }) => {
    await sim.start({ ...added, pin: TEST_PIN });
    await sim.launcherShortcut('Guard on');
    await expect(sim.widget).toHaveText('Screen Guard On');
    await sim.act('System', 'Kill Sidelong');
    await sim.launcherShortcut('Pause');
    await expect(lockScreen(sim)).toBeVisible();
    await expect(sim.overlay).toBeVisible();
    await enterPin(sim, TEST_PIN);
    await expect(sim.overlay).toBeHidden();
});

test('the longest detail fits the tile and the widget at 320 dp', async ({ sim }) => {
    await sim.start({ ...added, width: 320 });
    await sim.press('Home');
    await sim.openShade();
    const details = Object.entries(OBSTACLES).map(([name, { short }]) =>
        isRetried(name as Obstacle) ? `${short} · Try again` : short,
    );
    for (const shortcut of [sim.tile, sim.widget]) {
        const cut = await shortcut.locator('small').evaluate(
            (line, texts) =>
                texts.filter(text => {
                    line.textContent = text;
                    return line.scrollHeight > line.clientHeight + 1 || line.scrollWidth > line.clientWidth;
                }),
            details,
        );
        expect(cut).toEqual([]);
    }
});

test('without the overlay permission the tile opens Home at the banner', async ({ sim }) => {
    await sim.start({ ...added, granted: [], settings: { app: { lastTab: 'Settings' } } });
    await sim.act('System', 'Kill Sidelong');
    await sim.openShade();
    await sim.tile.click();
    await expect(guardSwitch(sim)).toBeDisabled();
    await appButton(sim, 'Grant').click();
    await expect(sim.window('Settings')).toContainText('Display over other apps');
});
