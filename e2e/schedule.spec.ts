import { TEST_PIN } from '../dev/phone';
import type { Setup, Simulator } from './fixtures';
import { expect, test } from './screens/fixtures';
import { measureAlpha } from './support/pixels';
import { tapAction, tapDigits } from './support/steps';

const WORK = { enabled: true, days: [0, 1, 2, 3, 4], start: 480, end: 1080 };
const settings = { schedule: { ranges: [WORK] } };

/** On a Monday. */
const startAt = (sim: Simulator, time: string, setup: Setup = {}) =>
    sim.start({
        timeZone: 'UTC',
        uses24Hour: true,
        clockOffsetMs: Date.parse(`2026-06-15T${time}Z`) - Date.now(),
        ...setup,
    });

const field = (sim: Simulator, name: string) => sim.app.getByRole('textbox', { name });

test('Commute guards the ride, Off holds for one range, and Home says what comes next', async ({ sim, ui }) => {
    await startAt(sim, '07:00');
    await ui.tap('Schedule, Not set');
    await expect(ui.button(/^Work hours/)).toBeVisible();
    await ui.button(/^Commute/).dblclick();
    await expect(ui.button(/^Edit/)).toHaveCount(2);
    await sim.press('Back');
    await expect(ui.button('Schedule, On at 07:30')).toBeVisible();

    await sim.open('Messages');
    await expect(sim.overlay).toBeHidden();
    await sim.phone(phone => phone.skip(3_600_000));
    await expect.poll(async () => (await measureAlpha(sim)).least).toBeGreaterThan(0.5);
    await tapAction(sim, 'Off');
    await expect(sim.overlay).toBeHidden();

    await sim.open('Sidelong');
    await ui.tap('Schedule, On at 17:00');
    await ui.tap('Resume this range');
    await sim.press('Back');
    await expect(ui.button('Schedule, Until 09:00')).toBeVisible();
    await expect(ui.toggle('Screen Guard')).toBeChecked();
});

test('a range is typed and saved with the keyboard open on a small phone, then switched and deleted', async ({
    sim,
    ui,
}) => {
    await startAt(sim, '12:00', { width: 320 });
    await ui.tap(/^Schedule/);
    await ui.tap('Add a range');
    await sim.app.getByRole('checkbox', { name: 'Wednesday' }).click();
    const keyboard = sim.screen.getByRole('group', { name: 'Keyboard' });
    await field(sim, 'Start').click();
    await tapDigits(keyboard, '0830');
    await keyboard.getByRole('button', { name: 'Enter' }).click();
    await expect(field(sim, 'Start')).toHaveValue('08:30');
    await tapDigits(keyboard, '13');
    await ui.tap('Save');
    await expect(sim.overlay).toBeVisible();

    await ui.toggle('08:30 – 13:00, Mon, Tue, Thu, Fri').click();
    await expect(sim.overlay).toBeHidden();
    await ui.tap(/^Edit 08:30/);
    await ui.tap('Delete range');
    await ui.tap('Delete');
    await expect(ui.heading('Never forget the guard')).toBeVisible();
});

test('times follow the phone’s 12 hour clock', async ({ sim, ui }) => {
    await startAt(sim, '12:00', { settings, uses24Hour: false });
    await ui.tap('Schedule, Until 6:00 PM');
    await ui.tap('Edit 8:00 AM – 6:00 PM, Weekdays');
    await field(sim, 'Start').fill('22');
    await field(sim, 'End').fill('8:30');
    await expect(field(sim, 'Start')).toHaveValue('10:00');
    await expect(ui.radio('PM').first()).toBeChecked();
    await ui.radio('AM').last().click();
    await expect(ui.text('10 hours 30 minutes · ends next day')).toBeVisible();
    await ui.tap('Save');
    await expect(ui.toggle('10:00 PM – 8:30 AM, Weekdays')).toBeChecked();
    await sim.phone(phone => phone.configure({ uses24Hour: true }));
    await expect(ui.toggle('22:00 – 08:30, Weekdays')).toBeChecked();
});

test('each mistake gets its message, and what was typed stays', async ({ sim, ui }) => {
    await startAt(sim, '07:00', { settings });
    await ui.tap(/^Schedule/);
    await ui.tap('Add a range');
    for (const [end, message] of Object.entries({
        '18:00': 'already have',
        '08:00': 'has no length',
        '8:75': 'not a time',
    })) {
        await field(sim, 'End').fill(end);
        await expect(sim.app.getByRole('alert')).toHaveCount(0);
        await ui.tap('Save');
        await expect(ui.text(message)).toBeVisible();
        await expect(field(sim, 'End')).toHaveValue(end);
    }
    for (const day of WORK.days) {
        await sim.app.getByRole('checkbox').nth(day).click();
    }
    await expect(ui.text('has no day')).toBeVisible();

    await ui.tap('Back');
    await ui.tap('Keep editing');
    await expect(field(sim, 'End')).toHaveValue('8:75');
    await sim.press('Back');
    await ui.tap('Discard');
    await expect(ui.heading('Schedule')).toBeVisible();
    expect((await ui.settings()).schedule.ranges).toEqual([WORK]);
});

test('a relock keeps a half-typed range, behind the lock', async ({ sim, ui }) => {
    await startAt(sim, '07:00', { settings, pin: TEST_PIN });
    await ui.enterPin(TEST_PIN);
    await ui.tap(/^Schedule/);
    await ui.tap(/^Edit/);
    await field(sim, 'End').fill('17:4');
    await sim.phone(phone => phone.screenOff());
    await sim.phone(phone => phone.unlock());
    await expect(sim.app.locator('input')).toHaveCount(0);
    await ui.enterPin(TEST_PIN);
    await expect(field(sim, 'End')).toHaveValue('17:4');
    await sim.press('Back');
    await expect(ui.heading('Discard your changes?')).toBeVisible();
});

test('the tenth range is the last, and an untouched one closes unasked', async ({ sim, ui }) => {
    const ranges = Array.from({ length: 9 }, (_, start) => ({ ...WORK, start }));
    await startAt(sim, '19:00', { settings: { schedule: { ranges } } });
    await ui.tap(/^Schedule/);
    await ui.tap('Add a range');
    await ui.tap('Save');
    await ui.tap(/^Edit 08:00/);
    await field(sim, 'Start').click();
    await ui.tap('Back');
    await expect(ui.text('holds up to 10 ranges')).toBeVisible();
    await expect(ui.button('Add a range')).toBeHidden();
});

test('without the overlay permission the row says so, and leads to Grant', async ({ sim, ui }) => {
    await startAt(sim, '12:00', { settings, granted: ['post'] });
    await ui.tap('Schedule, Needs permission');
    await ui.tap('Grant');
    await sim.allowInSettings();
    await expect(ui.text('Until 18:00')).toBeVisible();
    await expect(sim.overlay).toBeVisible();
});
