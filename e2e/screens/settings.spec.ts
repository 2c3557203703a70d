import { TEST_PIN, WRONG_PIN } from '../../dev/phone';
import { version } from '../../package.json';
import { expect, test } from './fixtures';

const app = { lastTab: 'Settings' } as const;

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

test('Panic Dim is not set when the way out was missed, and the dialog says so', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, rotation: 90 });
    await ui.tap('Shortcut tool, Screen Guard');
    await ui.radio('Panic Dim').click();
    await expect(sim.panic).toBeVisible();
    await sim.phone(phone => phone.skip(15_000));
    await expect(ui.text('only once you have tried the way out')).toBeInViewport();
    await expect(ui.radio('Screen Guard')).toBeChecked();
    await ui.radio('Pattern').click();
    await expect(ui.button('Shortcut tool, Pattern')).toBeVisible();
});

test('Panic Dim without the overlay permission names it, and offers to grant it', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, granted: [] });
    await ui.tap('Shortcut tool, Screen Guard');
    await ui.radio('Panic Dim').click();
    await expect(ui.text('needs permission to draw over other apps')).toBeVisible();
    await ui.tap('Grant');
    await sim.allowInSettings();
    await ui.radio('Panic Dim').click();
    await expect(sim.panic).toBeVisible();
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

test('a reset asks for the confirmation, then the PIN, and keeps both if writes fail', async ({ sim, ui }) => {
    await sim.start({ pin: TEST_PIN, settings: { app, dim: { intensity: 33 } } });
    await ui.enterPin(TEST_PIN);
    await ui.tap('Reset all settings');
    await ui.tap('Reset');
    await ui.enterPin(WRONG_PIN);
    await expect(ui.text('Wrong PIN')).toBeVisible();
    await sim.phone(phone => phone.setFault('storageWrite', { fail: true }));
    await ui.enterPin(TEST_PIN);
    await expect(ui.text('Nothing was reset')).toBeInViewport();
    await sim.phone(phone => phone.setFault('storageWrite'));
    await sim.reload();
    await ui.enterPin(TEST_PIN);
    expect((await ui.settings()).dim.intensity).toBe(33);
    await ui.tap('Reset all settings');
    await ui.tap('Reset');
    await ui.enterPin(TEST_PIN);
    await expect(ui.heading('Your screen is for your eyes')).toBeVisible();
});

test('with no PIN, a failed reset says so, and a broken Keystore does not stop the next', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, faults: { secrets: { fail: true }, storageWrite: { fail: true } } });
    await ui.tap('Reset all settings');
    await ui.tap('Reset');
    await expect(ui.text('Nothing was reset')).toBeInViewport();
    await sim.phone(phone => phone.setFault('storageWrite'));
    await ui.tap('Reset');
    await expect(ui.heading('Your screen is for your eyes')).toBeVisible();
});

test('a reset that is under way cannot seem to be cancelled', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.tap('Reset all settings');
    await sim.phone(phone => phone.setFault('storageWrite', { lagMs: 40_000 }));
    await ui.tap('Reset');
    await sim.press('Back');
    await expect(ui.button('Cancel')).toBeDisabled();
    await sim.phone(phone => phone.skip(40_000));
    await expect(ui.heading('Your screen is for your eyes')).toBeVisible();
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
