import { stopTime } from '../support/steps';
import { expect, test } from './fixtures';

const app = { lastTab: 'Triggers' } as const;

test('the gauge shows the angle, the hold and the cover, and takes a new baseline', async ({ sim, ui }) => {
    await sim.start({ settings: { app, tilt: { holdMs: 2000 } } });
    await expect(ui.picture('Tilt gauge, 0°, from your reading angle')).toBeVisible();
    await ui.toggle('Tilt Shield').click();
    await sim.phone(phone => phone.hold(0, 0));
    await ui.part('tilt-hold').waitFor({ state: 'attached' });
    await expect(ui.picture('Tilt gauge, 40°, Covered: tip it back')).toBeVisible();
    await sim.overlay.getByRole('button', { name: 'Read at this angle' }).click();
    await expect(ui.picture('Tilt gauge, 0°, from your reading angle')).toBeVisible();
    await expect(sim.overlay).toBeHidden();

    await ui.toggle('Keep one angle').click();
    await sim.phone(phone => phone.hold(-15, 0));
    await expect(ui.picture('Tilt gauge, 15°, from your reading angle')).toBeVisible();
    await ui.tap('Read at this angle');
    await expect(ui.picture('Tilt gauge, 0°, from your reading angle')).toBeVisible();
    expect((await ui.settings()).tilt).toMatchObject({ keepAngle: true, baselinePitch: expect.closeTo(-15) });
});

test('the gauge follows the settings, and names a sideways tilt', async ({ sim, ui }) => {
    await sim.start({ settings: { app, tilt: { enabled: true, baselinePitch: 40 } } });
    await ui.slider('Angle').press('End');
    await expect(ui.text('Lifts within 60°')).toBeVisible();
    await ui.slider('Hold time').press('Home');
    await ui.radio('Pattern').click();
    await ui.toggle('Sideways tilt too').click();
    await sim.phone(phone => phone.hold(40, 30));
    await expect(ui.picture(/sideways from your angle/)).toBeVisible();
    expect((await ui.settings()).tilt).toMatchObject({ angleDeg: 70, holdMs: 300, action: 'pattern', sideways: true });
});

test('the gauge and the meter use the sensor only while their tab is in front', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    const rate = () => sim.phone(phone => phone.state.sensorRate);
    await expect.poll(rate).toBe(10);
    await ui.tap('Try a shake');
    await expect.poll(rate).toBe(50);
    await ui.tab('Home').click();
    await expect.poll(rate).toBeNull();
    await ui.tab('Triggers').click();
    await expect.poll(rate).toBe(10);
});

test('user report: ParanoidsPal-PrivacyLock: a live meter lets a shake be tried', async ({ sim, ui }) => {
    await sim.start({ settings: { app, panic: { enabled: true } } });
    await ui.radio('High').click();
    await ui.tap('Try a shake');
    await expect(ui.text('1.0 g')).toBeVisible();
    await sim.phone(phone => phone.shake(1.9, 1000));
    await expect(ui.text('That is a shake')).toBeVisible();
    await sim.phone(phone => phone.shake(1.2, 1000));
    await expect(sim.app.getByRole('listitem')).toHaveText([
        /Try 2 · Too gentle1\.6\sg/,
        /Try 1 · That is a shake2\.1\sg/,
    ]);
    await expect(ui.text('starts no panic')).toBeVisible();
    await expect(sim.panic).toBeHidden();

    await sim.open('Sidelong');
    await expect(ui.button('Try a shake')).toBeVisible();
    await sim.phone(phone => phone.shake(1.9, 1000));
    await expect(sim.panic).toBeVisible();
});

test('Shake to Panic stays off, and says why, until the way out has been tried', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.toggle('Shake to Panic').click();
    await expect(sim.panic).toContainText('double-tap');
    await sim.phone(phone => phone.skip(16_000));
    await expect(ui.text('Still off')).toBeVisible();
    await ui.toggle('Shake to Panic').click();
    await sim.panic.dblclick();
    await expect(ui.toggle('Shake to Panic')).toBeChecked();
    await expect(ui.text('Still off')).toBeHidden();
});

test('a new release takes effect once it has been performed, and a miss is said', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.radio('Long press').click();
    await expect(sim.panic).toContainText('press and hold');
    await sim.phone(phone => phone.skip(16_000));
    await expect(ui.text('Not changed')).toBeVisible();
    await expect(ui.radio('Double tap')).toBeChecked();
    await ui.radio('Long press').click();
    await sim.panic.hover();
    await sim.page.mouse.down();
    await expect(ui.radio('Long press')).toBeChecked();
    await expect(ui.text('press and hold for 2 seconds')).toBeVisible();
    await expect(ui.text('Not changed')).toBeHidden();
});

test('Test runs the chosen panic with the trigger off', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.radio('Fake Crash').click();
    await ui.tap('Test');
    await expect(sim.panic).toContainText('App has stopped');
    await sim.phone(phone => phone.skip(3000));
    await expect(sim.panic).toBeHidden();
});

test('with no sensor both switches are disabled and say so', async ({ sim, ui }) => {
    await sim.start({ settings: { app }, hasAccelerometer: false });
    await expect(ui.toggle('Tilt Shield')).toBeDisabled();
    await expect(ui.toggle('Shake to Panic')).toBeDisabled();
    await expect(ui.text('no motion sensor')).toHaveCount(2);
    await expect(ui.button('Try a shake')).toBeDisabled();
});

test('a stopped trigger stays on, says why, and can be tried again', async ({ sim, ui, page }) => {
    await page.clock.install();
    await sim.start({ settings: { app, tilt: { enabled: true } } });
    await sim.phone(phone => phone.setFault('sensor', { fail: true }));
    await expect(ui.text('The motion sensor stopped')).toBeVisible();
    await expect(ui.text('not working for now')).toBeVisible();
    await expect(ui.picture(/No readings/)).toBeVisible();
    await expect(ui.toggle('Tilt Shield')).toBeChecked();
    await stopTime(sim);
    await sim.phone(phone => phone.setFault('sensor'));
    await ui.tap('Try again');
    expect(await sim.phone(phone => phone.state.sensorRate)).toBe(10);
    await page.clock.resume();
    await expect(ui.text('not working for now')).toBeHidden();
});

test('Snooze counts down, and Resume ends it', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await expect(ui.button('Snooze')).toBeDisabled();
    await ui.toggle('Tilt Shield').click();
    await ui.tap('Snooze');
    await expect(ui.text('60 minutes left')).toBeVisible();
    await sim.phone(phone => phone.skip(18 * 60_000));
    await expect(ui.text('42 minutes left')).toBeVisible();
    await expect(ui.toggle('Tilt Shield')).toBeChecked();
    await ui.tap('Resume');
    await expect(ui.text('Snoozed')).toHaveCount(0);
});

test('the tab says what Full cover adds, and leads to it', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.tap(/^Full cover is off, .*hide the covers of both triggers/);
    await expect(ui.heading('Full cover')).toBeVisible();
});
