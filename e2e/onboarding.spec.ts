import { TEST_PIN } from '../dev/phone';
import type { Setup } from './fixtures';
import type { Controls } from './screens/controls';
import { expect, test } from './screens/fixtures';

const app = { lastTab: 'Settings' } as const;

async function skip(ui: Controls, times: number) {
    for (let done = 0; done < times; done++) {
        await ui.tap('Skip');
    }
}

test('onboarding shows three cards, each permission with its live state, then the cover and the tile', async ({
    sim,
    ui,
}) => {
    await sim.start({ fresh: true, autoAnswer: 'accept' });
    await ui.pull(ui.heading('Your screen is for your eyes'), -140, 0);
    await ui.letGo();
    await expect(ui.heading(/a tilt or a shake/)).toBeVisible();
    await sim.press('Back');
    await expect(ui.picture('Step 1 of 7')).toBeVisible();

    await ui.tap('Skip');
    await ui.tap('Grant');
    await sim.allowInSettings();
    await expect(ui.text(/^Allowed$/)).toBeVisible();
    await ui.tap('Next');
    await expect(ui.heading('Notification access')).toBeVisible();
    await ui.tap('Skip');
    await ui.tap('Grant');
    await ui.tap('Next');

    await ui.radio('Reading window').click();
    await ui.tap('Add tile');
    await expect.poll(() => sim.phone(phone => phone.state.tileAdded)).toBe(true);
    await ui.tap('Finish');
    await expect(ui.toggle('Screen Guard')).toBeChecked();
    await expect(ui.button(/^Cover, Reading window/)).toBeVisible();
    await sim.press('Back');
    await expect(sim.window('Launcher')).toBeVisible();
});

test('without the overlay permission a pick is kept, and nothing is promised or switched on', async ({ sim, ui }) => {
    await sim.start({ fresh: true });
    await skip(ui, 4);
    await expect(ui.text('It will be ready for when')).toBeVisible();
    await ui.radio('Reading window').click();
    await ui.tap('Finish');
    await expect(ui.toggle('Screen Guard')).toBeDisabled();
    expect(await ui.settings()).toMatchObject({ cover: { shape: 'window' }, guard: { guardEnabled: false } });
});

for (const end of ['Skip', 'Finish']) {
    test(`re-running onboarding to ${end} keeps every setting and ends on Home`, async ({ sim, ui }) => {
        await sim.start({
            settings: { app, dim: { intensity: 33 }, guard: { mode: 'dim' }, cover: { shape: 'blackout' } },
        });
        const before = await ui.settings();
        await ui.tap('Re-run onboarding');
        await skip(ui, 4);
        await ui.tap(end);
        await expect(ui.button('Mode, Dim')).toBeVisible();
        await expect.poll(ui.settings).toEqual({ ...before, app: { ...before.app, lastTab: 'Home' } });
    });
}

test('a relock while re-running keeps the step, and Back still goes one step', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, pin: TEST_PIN });
    await ui.enterPin(TEST_PIN);
    await ui.tap('Re-run onboarding');
    await skip(ui, 2);
    await ui.tap('Grant');
    await sim.screen.getByRole('switch', { name: 'Sidelong' }).waitFor();
    await sim.phone(phone => phone.skip(600_000));
    await sim.allowInSettings();
    await ui.enterPin(TEST_PIN);
    await expect(ui.heading('Notification access')).toBeVisible();
    await sim.press('Back');
    await expect(ui.heading('Draw over other apps')).toBeVisible();
});

for (const [place, setup, skips] of [
    ['onboarding', { fresh: true }, 3],
    ['Home', { granted: ['overlay'], settings: { guard: { guardEnabled: true } } }, 0],
] satisfies [string, Setup, number][]) {
    test(`in ${place}, a second “Don’t allow” offers Settings and does not open them`, async ({ sim, ui }) => {
        await sim.start(setup);
        await skip(ui, skips);
        for (let refusal = 0; refusal < 2; refusal++) {
            await ui.tap('Grant');
            await sim.prompt.getByRole('button', { name: /Don.t allow/ }).click();
        }
        await expect(ui.text('Android may not ask again')).toBeVisible();
        expect(await sim.phone(phone => phone.status.app)).toBe('visible');
        await ui.tap('Open Settings');
        await sim.screen.getByRole('switch').check();
        await sim.press('Back');
        await expect(sim.app.getByRole('heading').first()).toBeVisible();
        await expect(ui.button('Open Settings')).toBeHidden();
    });
}
