import { expect, test } from './fixtures';
import { measureAlpha, ranging } from './support/pixels';
import { appButton, guardSwitch, openTab, tapAction } from './support/steps';

const added = { tileAdded: true, widgetAdded: true };

test('Settings asks Android to add the tile and the widget, which then follow the guard', async ({ sim }) => {
    await sim.start({ settings: { guard: { guardEnabled: true } } });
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
    await expect(sim.tile.or(sim.widget)).toHaveText(['Screen Guard Off', 'Screen Guard Off']);
});

test('the tile and the widget work from a dead process', async ({ sim }) => {
    await sim.start(added);
    await sim.act('System', 'Kill Sidelong');
    await sim.openShade();
    await sim.tile.click();
    await expect(sim.reading('Service')).toHaveText('Running');
    await sim.press('Back');

    await sim.act('System', 'Kill Sidelong');
    await expect(sim.widget).toHaveText('Screen Guard On');
    await sim.widget.click();
    await expect(sim.widget).toHaveText('Screen Guard Off');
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

test('Panic Dim on the tile starts a panic and cannot end it', async ({ sim }) => {
    await sim.start({ ...added, settings: { app: { shortcutTool: 'panicDim' } } });
    await sim.openShade();
    await sim.tile.click();
    await expect(sim.tile).toHaveText('Panic Dim On');
    await sim.tile.click();
    await sim.press('Back');
    await expect(sim.panic).toBeVisible();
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
