import { version } from '../../package.json';
import { expect, test } from './fixtures';

const app = { lastTab: 'Settings' } as const;

test('onboarding shows three cards, then each permission with its live state', async ({ sim, ui }) => {
    await sim.start({ fresh: true });
    await ui.pull(ui.heading('Your screen is for your eyes'), -140, 0);
    await ui.letGo();
    await expect(ui.heading(/a tilt or a shake/)).toBeVisible();
    await sim.press('Back');
    await expect(ui.picture('Step 1 of 6')).toBeVisible();

    await ui.tap('Skip');
    await ui.tap('Grant');
    await sim.allowInSettings();
    await expect(ui.text(/^Allowed$/)).toBeVisible();
    await ui.tap('Next');
    await expect(ui.heading('Notification access')).toBeVisible();
    await ui.tap('Skip');
    await ui.tap('Grant');
    await sim.prompt.getByRole('button', { name: 'Allow', exact: true }).click();
    await ui.tap('Finish');
    await expect(ui.toggle('Screen Guard')).toBeEnabled();
    await sim.press('Back');
    await expect(sim.window('Launcher')).toBeVisible();
});

test('re-running onboarding keeps every setting and ends on Home', async ({ sim, ui }) => {
    await sim.start({ settings: { app, dim: { intensity: 33 }, guard: { mode: 'dim' } } });
    const before = await ui.settings();
    await ui.tap('Re-run onboarding');
    for (let step = 0; step < 4; step++) {
        await ui.tap('Skip');
    }
    await expect(ui.button('Mode, Dim')).toBeVisible();
    await expect.poll(ui.settings).toEqual({ ...before, app: { ...before.app, lastTab: 'Home' } });
});

test('Appearance follows the system until it is set', async ({ sim, ui }) => {
    const [onLight, onDark] = ['rgb(27, 30, 35)', 'rgb(238, 240, 243)'];
    await sim.start({ settings: { app } });
    await expect(ui.heading('Settings')).toHaveCSS('color', onLight);
    await sim.phone(phone => phone.configure({ dark: true }));
    await expect(ui.heading('Settings')).toHaveCSS('color', onDark);
    await ui.tap('Appearance, System');
    await ui.radio('Light').click();
    await expect(ui.heading('Settings')).toHaveCSS('color', onLight);
});

test('choosing Panic Dim as the shortcut teaches the way out', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.tap('Shortcut tool, Screen Guard');
    await ui.radio('Panic Dim').click();
    await expect(sim.panic).toContainText('double-tap');
    await sim.panic.dblclick();
    await expect(sim.panic).toBeHidden();
    await expect(ui.button('Shortcut tool, Panic Dim')).toBeVisible();
});

test('Android is asked to add the tile and the widget, and a refusal gives the steps', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, autoAnswer: 'accept', tileAdded: false, widgetAdded: false });
    await ui.tap('Add tile or widget');
    await ui.tap('Add tile');
    await expect(ui.text(/^Added/)).toBeVisible();
    await ui.tap('Add widget');
    await expect.poll(() => sim.phone(({ state }) => [state.tileAdded, state.widgetAdded])).toEqual([true, true]);
    await sim.phone(phone => phone.setFault('shortcuts', { fail: true }));
    await ui.tap('Add tile');
    await expect(ui.text('tap the pencil')).toBeVisible();
});

test('a reset that cannot clear the secure store says so and keeps everything', async ({ sim, ui }) => {
    await sim.start({ settings: { app, dim: { intensity: 33 } } });
    await sim.phone(phone => phone.setFault('secrets', { fail: true }));
    await ui.tap('Reset all settings');
    await ui.tap('Reset');
    await expect(ui.text('Nothing was reset')).toBeInViewport();
    await ui.tap('Cancel');
    expect((await ui.settings()).dim.intensity).toBe(33);
});

test('user report: red-moon: About states what stays uncovered, and that screenshots are tinted', async ({
    sim,
    ui,
}) => {
    await sim.start({ settings: { app } });
    await ui.tap('About Sidelong');
    for (const words of [
        `Version ${version}`,
        'Software only',
        'Without Full cover, the shade',
        'Screenshots include',
    ]) {
        await expect(ui.text(words)).toBeVisible();
    }
});
