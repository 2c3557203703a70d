import { REBIND_MS, TEST_PIN } from '../../dev/phone';
import { SNOOZE_MS } from '../../src/engine/inputs/snooze';
import { actionsOf, shake, WITH_PIN } from './phones';
import { coveredAt, shielded } from './tilts';

const MINUTE = 60_000;

async function snoozed(options) {
    const phone = await shielded({ panic: { enabled: true } }, options);
    await phone.act(() => phone.tapAction('snooze'));
    return phone;
}

test('both triggers and the sensor rest for an hour, and come back at the angle of that time', async () => {
    const phone = await snoozed();
    expect(phone.state.notice.body).toMatch(/snoozed until \d/);
    await shake(phone);
    await coveredAt(phone, 90);
    await phone.skip(SNOOZE_MS - MINUTE);
    expect(phone.state).toMatchObject({ scene: null, sensorRate: null });
    await phone.advance(MINUTE);
    expect(await coveredAt(phone, 90, 40)).toEqual([false, true]);
    await shake(phone);
    expect(phone.touches).toBe('caught');
});

test('Resume ends it early, and leaves no timer', async () => {
    const phone = await snoozed();
    expect(actionsOf(phone)).toEqual(['endSnooze']);
    await phone.act(() => phone.tapAction('endSnooze'));
    expect([phone.state.sensorRate, phone.pendingTimers, actionsOf(phone)]).toEqual([50, 0, ['snooze']]);
});

test('a tilt that only the gauge saw does not cover on Resume', async () => {
    const phone = await snoozed();
    await phone.act(() => [phone.openApp(), phone.app.tilt.watch(() => {})]);
    expect(await coveredAt(phone, 40, 90)).toEqual([false, false]);
    phone.app.send('endSnooze');
    expect(await coveredAt(phone, 90)).toEqual([false]);
    expect(phone.state.haptics).toBe(0);
});

test('it outlasts a kill, and ends on time although the phone slept', async () => {
    const phone = await snoozed();
    phone.kill();
    await phone.advance(5 * REBIND_MS);
    expect([phone.state.sensorRate, actionsOf(phone)]).toEqual([null, ['endSnooze']]);
    phone.screenOff();
    await phone.skip(SNOOZE_MS);
    await phone.act(phone.unlock);
    expect(phone.state.sensorRate).toBe(50);
});

test('a clock set back ends it for good', async () => {
    const phone = await snoozed();
    await phone.act(() => phone.shiftClock(-10 * MINUTE));
    expect(phone.state.sensorRate).toBe(50);
    phone.screenOff();
    await phone.skip(20 * MINUTE);
    await phone.act(phone.unlock);
    expect(phone.state.sensorRate).toBe(50);
});

test('it waits for the unlock when Privacy Lock is set', async () => {
    const phone = await snoozed(WITH_PIN);
    expect(phone.state.sensorRate).toBe(50);
    await phone.act(() => phone.app.lock.unlock(TEST_PIN));
    expect(phone.state.sensorRate).toBeNull();
});
