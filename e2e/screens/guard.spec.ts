import { evenly, measureAlpha, measurePreview, ranging } from '../support/pixels';
import { expect, test } from './fixtures';

const DIM = { app: { lastTab: 'Dim' }, guard: { mode: 'dim' } } as const;

test('the preview follows a slider as it moves, and only the release is written', async ({ sim, ui }) => {
    await sim.start({ android: 11, settings: DIM });
    await sim.phone(phone => phone.resetCalls());
    const writes = () => sim.phone(phone => phone.calls['settings.set'] ?? 0);
    await ui.pull(ui.slider('Intensity'), 145, 0, 30);
    await expect(ui.part('preview-effect').locator('rect')).toHaveAttribute('fill-opacity', '0.9');
    await expect(ui.part('limit-mark')).toBeHidden();
    expect(await writes()).toBe(0);
    await ui.letGo();
    await expect.poll(writes).toBe(1);
    await expect(ui.slider('Intensity')).toHaveAttribute('aria-valuenow', '90');
});

test('past the system’s limit the preview stops, the mark shows and Full cover is offered', async ({ sim, ui }) => {
    await sim.start({ settings: DIM });
    await expect(ui.part('limit-mark')).toBeVisible();
    await expect(ui.button('Go darker with Full cover')).toBeHidden();
    await ui.slider('Intensity').press('End');
    await ui.radio('Warm').click();
    const ground = ui.part('preview-effect').locator('rect');
    await expect(ground).toHaveAttribute('fill-opacity', '0.8');
    await expect(ground).toHaveAttribute('fill', '#1a0d00');

    await ui.tap('Go darker with Full cover');
    await ui.tap('Agree');
    await sim.phone(phone => phone.grant('fullCover'));
    await sim.press('Back');
    await expect(ground).toHaveAttribute('fill-opacity', '0.9');
});

for (const [mode, gaps, marks] of [
    ['both', 0.72, 0.77],
    ['pattern', 0, 0.4],
] as const) {
    test(`in mode ${mode} the preview is the true cover, with the guard off or eased over it`, async ({ sim, ui }) => {
        await sim.start({ settings: { guard: { mode } } });
        await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(gaps, marks));
        await ui.toggle('Screen Guard').click();
        await expect(ui.text(/^In Sidelong$/)).toBeVisible();
        await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(gaps, marks));
        await sim.open('Messages');
        expect(await measureAlpha(sim)).toEqual(ranging(gaps, marks));
    });
}

test('in Pattern mode the Dim tab previews no dim, and offers to add it', async ({ sim, ui }) => {
    await sim.start({ settings: { ...DIM, guard: { mode: 'pattern' } } });
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(0, 0.4));
    await ui.tap('Add the dim');
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(0.72, 0.77));
});

test('in Pattern mode the Opacity slider edits the pattern’s own opacity', async ({ sim, ui }) => {
    await sim.start({ settings: { app: { lastTab: 'Patterns' }, guard: { mode: 'pattern' } } });
    await expect(ui.slider('Opacity')).toHaveAttribute('aria-valuenow', '40');
    await ui.slider('Opacity').press('End');
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(0, 0.6));
    await sim.phone(phone => phone.app.guard.setMode('both'));
    await expect(ui.slider('Opacity')).toHaveAttribute('aria-valuenow', '5');
    expect((await ui.settings()).pattern).toMatchObject({ opacity: 5, soloOpacity: 60 });
});

test('the tabs describe the layer that the tile added, or left out', async ({ sim, ui }) => {
    await sim.start({
        settings: { app: { lastTab: 'Patterns', shortcutTool: 'pattern' }, guard: { guardEnabled: true, mode: 'dim' } },
    });
    const tapTile = () => sim.phone(phone => phone.tapTile());
    await tapTile();
    await expect(ui.text('Your shortcut added the pattern')).toBeVisible();
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(0.72, 0.77));
    await tapTile();
    await expect(ui.text('The guard has no pattern')).toBeVisible();
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(evenly(0.72));

    await sim.phone(phone => phone.app.send('off'));
    await tapTile();
    await ui.tab('Dim').click();
    await expect(ui.text('Your shortcut turned on Pattern alone')).toBeVisible();
});

test('the Patterns tab says that the reading window leaves the pattern out', async ({ sim, ui }) => {
    await sim.start({ settings: { app: { lastTab: 'Patterns' }, cover: { shape: 'blackout' } } });
    await expect(ui.text('The reading window has no pattern')).toBeVisible();
    await ui.tap('Cover the whole screen');
    await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(ranging(0.72, 0.77));
});

test('the preview’s divider follows a drag', async ({ sim, ui }) => {
    await sim.start();
    const divider = ui.slider('Preview divider');
    await divider.hover();
    const start = (await divider.boundingBox())!.x;
    await ui.pull(divider, 100, 0);
    await expect.poll(async () => Math.abs((await divider.boundingBox())!.x - start - 100)).toBeLessThan(2);
    await ui.letGo();
    await expect(divider).toHaveAttribute('aria-valuenow', /7\d/);
});

test('a pattern is chosen from the grid and previewed at its density and opacity', async ({ sim, ui }) => {
    await sim.start({ settings: { app: { lastTab: 'Patterns' }, dim: { intensity: 50 } } });
    await expect(sim.app.getByRole('radio')).toHaveCount(6);
    await ui.radio('Dots').click();
    await expect(ui.radio('Dots')).toBeChecked();
    const tile = ui.part('preview-effect').locator('pattern');
    const before = Number(await tile.getAttribute('width'));
    await ui.slider('Density').press('End');
    await expect.poll(async () => Number(await tile.getAttribute('width'))).toBeLessThan(before);
    await ui.slider('Opacity').press('End');
    await expect(ui.part('preview-effect').locator('g[opacity]')).toHaveAttribute('opacity', '0.8');
    await expect(ui.text('together stop at 80')).toBeVisible();
    expect((await ui.settings()).pattern).toEqual({ patternId: 'dots', density: 5, opacity: 60, soloOpacity: 40 });
});

test('Side check shows a fresh code under the user’s settings, and keeps the intensity set there', async ({
    sim,
    ui,
}) => {
    await sim.start({ settings: { ...DIM, dim: { intensity: 40 }, guard: { mode: 'pattern' } } });
    await ui.tap(/^Side check/);
    await ui.tap('Add the dim');
    await expect(ui.part('preview-effect').locator('pattern')).toBeAttached();
    const code = ui.text(/^\d{3} \d{3}$/);
    const first = await code.innerText();
    await ui.tap('New code');
    await expect(code).not.toHaveText(first);
    await ui.slider('Intensity').press('ArrowRight');
    await ui.tap('Back');
    await expect(ui.slider('Intensity')).toHaveAttribute('aria-valuenow', '41');
});

for (const guardEnabled of [true, false]) {
    test(`Side check’s code lies under the band’s dim, with the guard on: ${guardEnabled}`, async ({ sim, ui }) => {
        await sim.start({
            settings: { ...DIM, guard: { guardEnabled }, dim: { intensity: 10 }, cover: { shape: 'window' } },
        });
        await ui.tap(/^Side check/);
        await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(evenly(0.1));
        await ui.slider('Intensity').press('End');
        await expect.poll(() => measurePreview(ui.part('preview'))).toEqual(evenly(0.8));

        await ui.tap('Go darker with Full cover');
        await expect.poll(() => measureAlpha(sim)).toEqual(evenly(guardEnabled ? 0.25 : 0));
        await ui.tap('No thanks');
        await expect.poll(() => measureAlpha(sim)).toEqual(evenly(guardEnabled ? 0.8 : 0));
        await ui.tap('Back');
        await expect.poll(() => measureAlpha(sim)).toEqual(evenly(guardEnabled ? 0.25 : 0));
    });
}

test('Side check warns that in a split screen the reading window stays up', async ({ sim, ui }) => {
    await sim.start({ settings: { ...DIM, guard: { guardEnabled: true }, cover: { shape: 'window' } } });
    await ui.tap(/^Side check/);
    await expect(ui.text('Leave split screen first')).toBeHidden();
    await sim.phone(phone => phone.openBeside('com.example.messages'));
    await expect(ui.text('Leave split screen first')).toBeVisible();
});
