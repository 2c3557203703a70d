import type { Locator } from '@playwright/test';
import { PERMISSIONS } from '../dev/phone';
import { control, openMessages } from './coverSteps';
import { expect, type Setup, type Simulator, test } from './fixtures';
import { evenly, measureAlpha } from './support/pixels';
import { drag } from './support/steps';

const guard = { guardEnabled: true };

const WINDOWS: [name: string, setup: Setup, surround: number][] = [
    ['Textured', { settings: { guard, cover: { shape: 'window' } } }, 0.8],
    ['Black', { settings: { guard, cover: { shape: 'blackout' } } }, 0.92],
    ['Black on a small phone', { width: 320, settings: { guard, cover: { shape: 'blackout' } } }, 0.92],
    ['Full cover', { granted: PERMISSIONS, settings: { guard, cover: { shape: 'window' } } }, 0.92],
];

/** Its top and its foot, as shares of the screen's height. */
async function extent(sim: Simulator, target: Locator) {
    const [screen, box] = [(await sim.screen.boundingBox())!, (await target.boundingBox())!];
    return { top: (box.y - screen.y) / screen.height, foot: (box.y + box.height - screen.y) / screen.height };
}

for (const rotation of [0, 90] as const) {
    for (const [name, setup, surround] of WINDOWS) {
        test(`${name}, at ${rotation}°: a reply is typed and sent with the draft and keys in the band`, async ({
            sim,
        }) => {
            await sim.start({ ...setup, rotation });
            await openMessages(sim);
            const messages = sim.window('Messages');
            const draft = messages.getByRole('textbox');
            const key = (label: string) =>
                sim.screen.getByRole('group', { name: 'Keyboard' }).getByRole('button', { name: label, exact: true });

            await control(sim, 'Open for typing').click();
            await draft.click();
            for (const label of ['Shift', 'A', 't', 'Space', ...'six']) {
                await key(label).click();
            }
            await expect(draft).toHaveValue('At six');

            const { top } = await extent(sim, draft);
            const { foot } = await extent(sim, key('Space'));
            const handle = await extent(sim, sim.page.getByTestId('handle'));
            expect(await measureAlpha(sim, [top, foot])).toEqual(evenly(0.72));
            expect(await measureAlpha(sim, [0.09, handle.top - 0.005])).toEqual(evenly(surround));
            expect(handle.foot).toBeLessThan(top);

            await messages.getByRole('button', { name: 'Send' }).click();
            await expect(messages.getByRole('listitem').last()).toHaveText('At six');
            await control(sim, 'Stop typing').click();
            expect(await measureAlpha(sim, [foot - 0.05, foot])).toEqual(evenly(surround));
        });
    }
}

test('the typing band’s top edge is dragged with the keyboard open, and remembered', async ({ sim }) => {
    await sim.start({ settings: { guard, cover: { shape: 'blackout' } } });
    await openMessages(sim);
    const draft = sim.window('Messages').getByRole('textbox');
    await control(sim, 'Open for typing').click();
    await draft.click();
    expect(await measureAlpha(sim, [0.36, 0.44])).toEqual(evenly(0.92));
    await drag(control(sim, 'Reading window handle'), 0, -160);
    await expect(draft).toBeFocused();

    await sim.reload();
    await openMessages(sim);
    await control(sim, 'Open for typing').click();
    expect(await measureAlpha(sim, [0.36, 0.9])).toEqual(evenly(0.72));
});
