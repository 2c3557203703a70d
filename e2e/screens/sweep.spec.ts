import AxeBuilder from '@axe-core/playwright';
import { FAULT_TOURS } from './faultTours';
import { expect, test } from './fixtures';
import { layoutFaults } from './inspect';
import { TOURS } from './tours';

/** What axe finds depends on the theme and not on the size, so it runs once in each theme. */
const DISPLAYS = {
    '320 dp, light': { axe: true, phone: { width: 320 } },
    '412 dp, dark': { axe: true, phone: { width: 412, dark: true } },
    '320 dp, 200 % text': { axe: false, phone: { width: 320, fontScale: 2 } },
    'landscape, 200 % text': { axe: false, phone: { width: 360, rotation: 90, fontScale: 2 } },
} as const;

test('the inspection notices a small control, a broken word and text that is cut off', async ({ sim, ui }) => {
    await sim.start();
    await ui.tab('Dim').evaluate(tab => tab.setAttribute('style', 'min-width: 0; max-width: 40px'));
    await ui.heading('Sidelong').evaluate(title => title.setAttribute('style', 'width: 60px'));
    await ui.text('Tilt Shield').evaluate(title => title.setAttribute('style', 'translate: 300px'));
    expect(await sim.app.locator('#root').evaluate(layoutFaults)).toEqual([
        '"Sidelong" is broken across lines',
        '"Tilt Shield" does not fit',
        expect.stringContaining('"Dim" is 40 x'),
    ]);
});

test('half of a split screen keeps to one column', async ({ sim, ui }) => {
    await sim.start({ width: 412, height: 380 });
    expect((await ui.part('preview').boundingBox())!.width).toBe(380);
    expect(await sim.app.locator('#root').evaluate(layoutFaults)).toEqual([]);
});

for (const [display, { axe, phone }] of Object.entries(DISPLAYS)) {
    for (const [name, tour] of Object.entries({ ...TOURS, ...FAULT_TOURS })) {
        test(`${name} is accessible and unclipped at ${display}`, async ({ sim, ui }) => {
            test.slow();
            await sim.start({ ...tour.setup, ...phone });
            await tour.walk(sim, ui, async words => {
                await expect(ui.text(words).first()).toBeVisible();
                await expect
                    .poll(() => sim.app.locator('#root').evaluate(layoutFaults), { message: words })
                    .toEqual([]);
                if (axe) {
                    const { violations } = await new AxeBuilder({ page: sim.page })
                        .include(['iframe[name="sidelong"]', '#root'])
                        .options({ resultTypes: ['violations'] })
                        .analyze();
                    const serious = violations
                        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
                        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
                    expect.soft(serious, words).toEqual([]);
                }
            });
        });
    }
}
