import { expect, test as base } from './fixtures';
import { withDevServer } from './support/devServer';
import { measureAlpha } from './support/pixels';
import { appButton, guardSwitch, sendMessage, tapAction } from './support/steps';

/** The other tests load a bundle. This one meets the dev server, as a newcomer does. */
const test = base.extend({ baseURL: ({}, provide) => withDevServer(provide) });

test('a new user grants the permission, types under the guard and turns it off from the shade', async ({ sim }) => {
    test.slow();
    await sim.start({ fresh: true });
    for (let card = 0; card < 3; card++) {
        await appButton(sim, 'Next').click();
    }
    await appButton(sim, 'Grant').click();
    await sim.allowInSettings();
    await appButton(sim, 'Next').click();
    await appButton(sim, 'Skip').click();
    await appButton(sim, 'Grant').click();
    await sim.prompt.getByRole('button', { name: 'Allow', exact: true }).click();
    await appButton(sim, 'Next').click();
    await appButton(sim, 'Finish').click();

    await guardSwitch(sim).click();
    await sim.open('Messages');
    await sendMessage(sim, 'hi');
    await sim.page.keyboard.type('See you at <b>8</b>\n');
    await expect(sim.window('Messages').getByRole('listitem').last()).toHaveText('See you at <b>8</b>');
    const { least, most } = await measureAlpha(sim);
    expect(least).toBeGreaterThan(0.5);
    expect(most).toBeGreaterThan(least);

    await tapAction(sim, 'Off');
    await expect(sim.overlay).toBeHidden();
    await expect(sim.page.getByRole('region', { name: 'Try it' }).getByLabel('Done')).toHaveCount(4);
});
