import { PNG } from 'pngjs';
import { PERMISSIONS, TEST_PIN } from '../dev/phone';
import { CONTROLS_MS } from '../src/engine/protection/intent';
import { control, openMessages } from './coverSteps';
import { expect, type Setup, type Simulator, test } from './fixtures';
import { evenly, measureAlpha } from './support/pixels';
import { enterPin, lockScreen, stopTime, tapAction } from './support/steps';

const panel = (sim: Simulator) => sim.page.getByTestId('quick-controls');

/** Time stands still, so the panel does not close by itself on a slow machine. */
async function startInMessages(sim: Simulator, { settings, ...setup }: Setup) {
    await sim.page.clock.install();
    await sim.start({ ...setup, settings: { guard: { guardEnabled: true, mode: 'dim' }, ...settings } });
    await openMessages(sim);
    await stopTime(sim);
}

for (const rotation of [0, 90] as const) {
    test(`at ${rotation}°, Adjust changes the dim without leaving Messages`, async ({ sim }) => {
        await startInMessages(sim, { rotation });
        await tapAction(sim, 'Adjust');
        await expect(sim.shade).toBeHidden();
        await control(sim, 'Lighter').click();
        await control(sim, 'Lighter').click();
        await expect(panel(sim)).toContainText('Dim 56 %');
        expect(await measureAlpha(sim)).toEqual(evenly(0.56));
        await control(sim, 'Darker').click();

        await sim.page.clock.runFor(CONTROLS_MS);
        await expect(panel(sim)).toBeHidden();
        await expect(sim.window('Messages')).toBeVisible();
        expect(await measureAlpha(sim)).toEqual(evenly(0.64));
    });

    test(`at ${rotation}° on a small phone, the handle opens undimmed buttons of 48 dp`, async ({ sim }) => {
        await startInMessages(sim, { rotation, width: 320, settings: { cover: { shape: 'blackout' } } });
        await control(sim, 'Reading window handle').click();
        for (const name of [
            'Open for typing',
            'Reading window handle',
            'Lighter',
            'Darker',
            'Window',
            'Pause',
            'Off',
        ]) {
            const { width, height, data } = PNG.sync.read(await control(sim, name).screenshot());
            expect(Math.min(width, height), name).toBeGreaterThanOrEqual(48);
            expect(Math.max(...data.filter((_, index) => index % 4 === 2)), name).toBeGreaterThan(230);
        }
        await control(sim, 'Window').click();
        expect(await measureAlpha(sim)).toEqual(evenly(0.72));
        await control(sim, 'Off').click();
        await expect(sim.overlay).toBeHidden();
    });

    test(`at ${rotation}°, the edge tab opens them, and a tap outside closes them and reaches the app`, async ({
        sim,
    }) => {
        await startInMessages(sim, { rotation, granted: PERMISSIONS, settings: { cover: { edgeTab: true } } });
        await control(sim, 'Quick controls').click();
        await expect(panel(sim)).toContainText('Dim 72 %');
        const draft = sim.window('Messages').getByRole('textbox');
        await draft.click({ position: { x: 24, y: 24 } });
        await expect(panel(sim)).toBeHidden();
        await expect(draft).toBeFocused();
    });
}

test('with Privacy Lock, Lighter waits for the PIN', async ({ sim }) => {
    await startInMessages(sim, { pin: TEST_PIN });
    await tapAction(sim, 'Adjust');
    await control(sim, 'Lighter').click();
    await sim.page.clock.resume();
    await expect(lockScreen(sim)).toBeVisible();
    await enterPin(sim, TEST_PIN);
    await expect(lockScreen(sim)).toBeHidden();
    await openMessages(sim);
    expect(await measureAlpha(sim)).toEqual(evenly(0.64));
});
