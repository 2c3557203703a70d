import { gravity, shakeAt } from '../dev/motion/gestures';
import { PERMISSIONS, READING_PITCH } from '../dev/phone';
import { expect, test } from './fixtures';
import { doubleTapPanic, guardSwitch, notices, stopTime, swipeAway, tapAction } from './support/steps';

const tilt = { enabled: true, baselinePitch: READING_PITCH };
const panic = { enabled: true };

test('Tilt Shield works with the app swiped away, has a way out, and can be snoozed', async ({ sim }) => {
    await sim.start({ settings: { tilt } });
    await swipeAway(sim);
    await sim.act('Motion', 'Lay flat');
    await expect(sim.overlay).toHaveAttribute('data-backlight', '0.01');
    await sim.overlay.getByRole('button', { name: 'Read at this angle' }).click();
    await expect(sim.overlay).toBeHidden();
    await tapAction(sim, 'Snooze triggers');
    await expect(sim.reading('Sensor')).toHaveText('Off');
    await tapAction(sim, 'Resume triggers');
    await expect(sim.reading('Sensor')).toHaveText('10 Hz');
});

test('the cover stays past upright and face down, and steps aside for a ringing call', async ({ sim, page }) => {
    await page.clock.install();
    await sim.start({ settings: { tilt } });
    await sim.open('Messages');
    await stopTime(sim);
    for (const [pose, visible] of [
        ['Past upright', true],
        ['Reading angle', false],
        ['Face down', true],
    ] as const) {
        await sim.act('Motion', pose);
        await page.clock.runFor(3000);
        await expect(sim.overlay).toBeVisible({ visible });
    }
    await sim.act('Alerts', 'Call');
    await expect(sim.overlay).toBeHidden();
});

test('turning to landscape is no tilt, but a sideways roll is when asked for', async ({ sim, page }) => {
    await page.clock.install();
    await sim.start({ settings: { tilt: { ...tilt, sideways: true } } });
    await sim.open('Photos');
    await stopTime(sim);
    await sim.choose('Phone', 'Rotation', '90°');
    await page.clock.runFor(2000);
    await expect(sim.overlay).toBeHidden();
    await (await sim.controls('Motion')).getByRole('slider', { name: 'Roll' }).fill('60');
    await page.clock.runFor(1000);
    await expect(sim.overlay).toBeVisible();
});

test('the sensor stops while the screen is off or the phone is locked', async ({ sim }) => {
    await sim.start({ settings: { tilt, panic } });
    await expect(sim.reading('Sensor')).toHaveText('50 Hz');
    await sim.toggle('Phone', 'Screen on', false);
    await expect(sim.reading('Sensor')).toHaveText('Off');
    await sim.toggle('Phone', 'Screen on', true);
    await expect(sim.reading('Sensor')).toHaveText('Off');
    await sim.unlockPhone();
    await expect(sim.reading('Sensor')).toHaveText('50 Hz');
});

for (const [host, setup] of [
    ['an ordinary', {}],
    ['a Full cover', { granted: PERMISSIONS }],
] as const) {
    test(`${host} panic steps aside for a call and for the lock screen, then returns`, async ({ sim }) => {
        await sim.start({ ...setup, settings: { panic } });
        await sim.act('Motion', 'Hard');
        await expect(sim.panic).toBeVisible();
        await sim.act('Alerts', 'Call');
        await sim.screen.getByRole('button', { name: 'Decline' }).click();
        await expect(sim.panic).toBeVisible();

        await sim.toggle('Phone', 'Screen on', false);
        await sim.toggle('Phone', 'Screen on', true);
        await sim.unlockPhone();
        await sim.choose('Phone', 'Rotation', '90°');
        await doubleTapPanic(sim);
        await expect(sim.overlay).toBeHidden();
    });
}

test('a panic takes every touch and offers no Off, and ends with the process', async ({ sim }) => {
    await sim.start({ settings: { panic } });
    await sim.open('Bank');
    await sim.act('Motion', 'Hard');
    await sim.panic.hover();
    await sim.window('Bank').getByRole('button', { name: '5' }).click({ force: true });
    await expect(sim.window('Bank').getByLabel('0 of 4 digits')).toBeVisible();
    await sim.openShade();
    await expect(notices(sim)).toHaveCount(1);
    await expect(notices(sim).getByRole('button', { name: 'Off', exact: true })).toBeHidden();
    await sim.press('Back');
    await expect(sim.panic).toBeVisible();

    await sim.act('System', 'Kill Sidelong');
    await sim.open('Sidelong');
    await expect(guardSwitch(sim)).toBeVisible();
    await expect(sim.overlay).toBeHidden();
});

test('with Long press chosen, only a 2 s press ends a panic, and the guard returns', async ({ sim, page }) => {
    await page.clock.install();
    await sim.start({ settings: { guard: { guardEnabled: true }, panic: { ...panic, release: 'longPress' } } });
    await sim.act('Motion', 'Hard');
    await doubleTapPanic(sim);
    await stopTime(sim);
    await page.mouse.down();
    await page.clock.runFor(1900);
    await expect(sim.panic).toBeVisible();
    await page.clock.runFor(200);
    await expect(sim.panic).toBeHidden();
    await expect(sim.overlay).toBeVisible();
});

test('a screen reader can end a panic', async ({ sim }) => {
    await sim.start({ settings: { panic } });
    await sim.act('Motion', 'Hard');
    await sim.panic.getByRole('button', { name: 'Uncover the screen' }).press('Enter');
    await expect(sim.overlay).toBeHidden();
});

test('a stuck engine cannot trap the phone under a panic', async ({ sim }) => {
    await sim.start({ settings: { panic } });
    await sim.act('Motion', 'Hard');
    await expect(sim.panic).toBeVisible();
    await sim.choose('Faults', 'Event queue', 'Fails');
    await sim.panic.click();
    await sim.act('Phone', '+30 s');
    await expect(sim.overlay).toBeHidden();
    await sim.choose('Faults', 'Event queue', 'Works');
    await sim.openShade();
    await expect(notices(sim)).toHaveText([/Shake to Panic is armed/]);
});

test('a recording plays through the sensor, and a bad file is explained', async ({ sim }) => {
    await sim.start({ settings: { panic } });
    const motion = await sim.controls('Motion');
    const play = (rows: string[]) =>
        motion.getByLabel('Play a file').setInputFiles({
            name: 'take.csv',
            mimeType: 'text/csv',
            buffer: Buffer.from(['t,x,y,z', ...rows].join('\n')),
        });

    await play(['0,0,oops,1']);
    await expect(motion.getByRole('alert')).toHaveText(/take\.csv: line 2: y is "oops"/);

    const still = gravity(READING_PITCH, 0);
    await play(Array.from({ length: 75 }, (_, row) => [row * 20, shakeAt(row * 20, 3.5).x, still.y, still.z].join()));
    await expect(sim.panic).toBeVisible();
    await expect(motion.getByRole('alert')).toBeHidden();
});
