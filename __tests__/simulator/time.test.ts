import { zoneAt } from '../../dev/phone/zone';
import { openPhone } from './helpers';

const HOUR_MS = 3_600_000;

describe('time', () => {
    test('a delay stalls in sleep while now() runs on', async () => {
        const phone = openPhone();
        const { clock } = phone.app;
        const run = jest.fn();
        const start = clock.now();
        clock.delay(1000, run);
        await phone.advance(400);
        phone.screenOff();
        await phone.advance(60_000);
        phone.unlock();
        await phone.advance(599);
        expect([run.mock.calls.length, phone.pendingTimers, clock.now() - start]).toEqual([0, 1, 60_999]);
        await phone.advance(1);
        expect([run.mock.calls.length, phone.pendingTimers]).toEqual([1, 0]);
    });

    test('setting the date moves only the wall clock', () => {
        const phone = openPhone();
        const [now, wall] = [phone.now(), phone.wall()];
        phone.shiftClock(-5000);
        expect([phone.app.clock.now(), phone.app.clock.wall()]).toEqual([now, wall - 5000]);
    });

    test('a reboot restarts now(), and apps hear of it after the first unlock', async () => {
        const phone = openPhone();
        await phone.skip(3_600_000);
        phone.reboot();
        phone.tapTile();
        expect(phone.running).toBe(false);
        phone.unlock();
        expect(phone.app.heard('wake')).toHaveLength(1);
        expect(phone.app.clock.now()).toBeLessThan(60_000);
    });
});

describe('the alarm', () => {
    test('rings late, replaces the last, starts a dead process and repeats', async () => {
        const phone = openPhone();
        phone.app.clock.setAlarm(1000);
        phone.app.clock.setAlarm(20_000);
        phone.kill();
        await phone.advance(34_999);
        expect([phone.running, phone.state.alarmAt]).toEqual([false, phone.now() + 1]);
        await phone.advance(1);
        expect([phone.app.heard('wake').length, phone.state.alarmAt]).toEqual([1, phone.now() + 105_000]);
    });

    test('waits for a sleeping phone to wake', async () => {
        const phone = openPhone();
        phone.app.clock.setAlarm(1000);
        phone.screenOff();
        await phone.advance(HOUR_MS);
        expect(phone.app.heard('wake')).toHaveLength(0);
        phone.screenOn();
        await phone.settle();
        expect(phone.app.heard('wake')).toHaveLength(1);
    });

    test.each([
        ['null', phone => phone.app.clock.setAlarm(null)],
        ['a reboot', phone => [phone.reboot(), phone.unlock()]],
        ['a force-stop', phone => [phone.forceStop(), phone.openApp()]],
    ])('is removed by %s', async (_, remove) => {
        const phone = openPhone();
        phone.app.clock.setAlarm(1000);
        remove(phone);
        phone.kill();
        await phone.advance(HOUR_MS);
        expect(phone.running).toBe(false);
    });
});

describe('the zone', () => {
    const AUTUMN = Date.UTC(2026, 9, 25, 1);

    test.each([
        ['Europe/London', 1, AUTUMN, 0],
        ['America/New_York', -4, Date.UTC(2026, 10, 1, 6), -5],
        ['Asia/Kolkata', 5.5, null, 5.5],
        ['UTC', 0, null, 0],
    ])('%s in June 2026', (name, hours, nextOffsetAt, nextHours) => {
        expect(zoneAt(name, Date.UTC(2026, 5, 15))).toEqual({
            utcOffsetMs: hours * HOUR_MS,
            nextOffsetAt,
            nextOffsetMs: nextHours * HOUR_MS,
        });
    });

    test('a given change takes effect as time passes, with no event', async () => {
        const phone = openPhone({ nextOffsetAt: Date.UTC(2026, 5, 15, 13), nextOffsetMs: HOUR_MS });
        await phone.advance(HOUR_MS - 1);
        expect(phone.status.utcOffsetMs).toBe(0);
        await phone.advance(1);
        expect(phone.status).toMatchObject({ utcOffsetMs: HOUR_MS, nextOffsetAt: null });
        expect(phone.app.heard('status')).toEqual([]);
    });

    test('a named one goes on to its next change, and follows a clock set back', async () => {
        const phone = openPhone({ timeZone: 'Europe/London' });
        await phone.skip(AUTUMN - phone.wall());
        expect(phone.status).toMatchObject({ utcOffsetMs: 0, nextOffsetAt: Date.UTC(2027, 2, 28, 1) });
        phone.shiftClock(-1);
        expect(phone.status).toMatchObject({ utcOffsetMs: HOUR_MS, nextOffsetAt: AUTUMN });
    });

    test('setting it starts a dead process', () => {
        const phone = openPhone();
        phone.kill();
        phone.setTimeZone('Asia/Tokyo');
        expect([phone.app.heard('wake').length, phone.status.utcOffsetMs]).toEqual([1, 9 * HOUR_MS]);
    });
});

test.each([
    ['after its lag', phone => phone.advance(1)],
    ['when another change makes the app look', phone => phone.configure({ rotation: 90 })],
])('a late unlock is heard %s', async (_, then) => {
    const phone = openPhone({ unlockLagMs: 5000 });
    const seemsLocked = () => phone.app.heard('status').at(-1).status.keyguard;
    phone.goHome();
    phone.screenOff();
    phone.unlock();
    await phone.advance(4999);
    expect(seemsLocked()).toBe(true);
    await then(phone);
    await phone.settle();
    expect(seemsLocked()).toBe(false);
});
