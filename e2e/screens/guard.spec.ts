import { expect, test } from './fixtures';

const DIM = { app: { lastTab: 'Dim' } } as const;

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

test('the preview does not apply the effect a second time under the real guard', async ({ sim, ui }) => {
    await sim.start();
    await expect(ui.part('preview-effect')).toBeVisible();
    await ui.toggle('Screen Guard').click();
    await expect(ui.text('Under the real cover now')).toBeVisible();
    await expect(ui.part('preview-effect')).toBeHidden();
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
    expect((await ui.settings()).pattern).toEqual({ patternId: 'dots', density: 5, opacity: 60 });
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
