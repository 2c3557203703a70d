import { expect, test } from './fixtures';

const app = { lastTab: 'Triggers' } as const;

test('the gauge shows the angle, the hold and the cover, and takes a new baseline', async ({ sim, ui }) => {
    await sim.start({ settings: { app, tilt: { holdMs: 2000 } } });
    await expect(ui.picture('Tilt gauge, 0°, from your reading angle')).toBeVisible();
    await ui.toggle('Tilt Shield').click();
    await sim.phone(phone => phone.hold(0, 0));
    await ui.part('tilt-hold').waitFor({ state: 'attached' });
    await expect(ui.picture('Tilt gauge, 40°, Covered: tip it back')).toBeVisible();
    await ui.tab('Home').click();
    await expect(ui.text('Tilt Shield is covering the screen')).toBeVisible();
    await ui.tab('Triggers').click();
    await ui.tap('Use this angle for reading');
    await expect(ui.picture('Tilt gauge, 0°, from your reading angle')).toBeVisible();
    await expect(sim.overlay).toBeHidden();
});

test('the gauge names a direction that cannot reach the angle, and a sideways tilt', async ({ sim, ui }) => {
    await sim.start({ settings: { app, tilt: { enabled: true, baselinePitch: 40 } } });
    await ui.slider('Angle').press('End');
    await expect(ui.text('Lifts within 60°')).toBeVisible();
    await expect(ui.text('Raising the phone cannot reach')).toBeVisible();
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
    await sim.start({ settings: { app } });
    await ui.radio('High').click();
    await ui.tap('Try a shake');
    await expect(ui.text('1.0 g')).toBeVisible();
    await sim.phone(phone => phone.shake(1.9, 1000));
    await expect(ui.text('1 shake counted')).toBeVisible();
    await expect(sim.panic).toBeHidden();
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

test('Test runs the chosen panic with the trigger off, and the release is explained', async ({ sim, ui }) => {
    await sim.start({ settings: { app } });
    await ui.radio('Long press').click();
    await expect(ui.text('press and hold for 2 seconds')).toBeVisible();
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

test('triggers that Android stopped can be started again', async ({ sim, ui }) => {
    await sim.start({ settings: { app, tilt: { enabled: true }, guard: { startUnconfirmed: true } } });
    await expect(ui.toggle('Tilt Shield')).not.toBeChecked();
    await ui.tap('Try again');
    await expect(ui.toggle('Tilt Shield')).toBeChecked();
});
