import type { Locator } from '@playwright/test';
import type { Setup, Simulator } from './fixtures';
import { expect, test } from './screens/fixtures';
import { stopTime } from './support/steps';

async function start(sim: Simulator, setup: Setup) {
    await sim.page.clock.install();
    await sim.start(setup);
}

/** Two taps on one spot, 200 ms apart by the page's clock however slow the machine is. */
async function tapTwice(sim: Simulator, target: Locator) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await stopTime(sim);
    for (const drift of [0, 6]) {
        await sim.page.mouse.click(x + width / 2 + drift, y + height / 2);
        await sim.page.clock.runFor(200);
    }
    await sim.page.clock.resume();
}

test('a double tap on Skip or Finish acts once', async ({ sim, ui }) => {
    await start(sim, { fresh: true });
    for (const step of ['Draw over other apps', 'Notification access', 'Post notifications', 'Pick your cover']) {
        await tapTwice(sim, ui.button('Skip'));
        await expect(ui.heading(step)).toBeVisible();
    }
    await tapTwice(sim, ui.button('Finish'));
    await expect(ui.tab('Home')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap neither closes the dialog it opens, nor falls through the one it closes', async ({ sim, ui }) => {
    await start(sim, { granted: ['overlay', 'post', 'listener'], settings: { app: { lastTab: 'Notifications' } } });
    await ui.toggle(/Bank/).waitFor();
    const { notificationRules } = await ui.settings();
    await tapTwice(sim, ui.toggle('Hide notifications'));
    await tapTwice(sim, ui.button('Turn on'));
    await expect(ui.toggle('Hide notifications')).toBeChecked();
    expect((await ui.settings()).notificationRules).toEqual(notificationRules);
});

test('two quick taps on a control that stays are both taken', async ({ sim, ui }) => {
    await start(sim, {});
    await tapTwice(sim, ui.toggle('Screen Guard'));
    expect(await sim.phone(phone => phone.state.haptics)).toBe(2);
    await expect(ui.toggle('Screen Guard')).not.toBeChecked();
});
