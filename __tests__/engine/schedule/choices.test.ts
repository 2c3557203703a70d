import { PACKAGES, TEST_PIN } from '../../../dev/phone';
import { WITH_PIN } from '../phones';
import { changesUntil, covered, HOUR, MON, phoneAt, range, rowSays, runTo, send } from './scheduled';

const WORK = range(8, 18);
const save = (phone, ...ranges) => phone.act(() => phone.app.schedule.save(...ranges));
const rangesOf = phone => phone.engineState().settings.schedule.ranges;

async function offAt(time, ranges) {
    const phone = await phoneAt(time, ranges);
    expect(covered(phone)).toBe(true);
    await send(phone, 'off');
    expect(covered(phone)).toBe(false);
    return phone;
}

describe('Off inside a range', () => {
    test.each([
        ['nothing', () => {}],
        ['a kill', phone => phone.restart()],
        ['a reboot', phone => [phone.reboot(), phone.unlock()]],
    ])('holds through %s until the range ends, and the next still starts', async (_, upset) => {
        const phone = await offAt('09:00', [WORK, range(20, 21)]);
        expect(await changesUntil(phone, '09:01', () => upset(phone))).toEqual([]);
        await phone.act(() => phone.openApp(PACKAGES.messages));
        expect(rowSays(phone)).toBe('On at 20:00');
        expect(await changesUntil(phone, '2026-06-16T10:00')).toEqual([
            'on 06-15T20:00',
            'off 06-15T21:00',
            'on 06-16T08:00',
        ]);
    });

    test.each([
        ['that touches the next', '09:00', [range(8, 12), range(12, 14)], '13:00', 'on 06-15T12:00'],
        ['that the next will overlap', '09:00', [range(8, 12), range(10, 14)], '13:00', 'on 06-15T12:00'],
        ['and inside another', '11:00', [range(8, 12), range(10, 14)], '2026-06-16T09:00', 'on 06-16T08:00'],
        ['that crosses midnight', '23:00', [range(22, 6)], '2026-06-16T23:00', 'on 06-16T22:00'],
        ['that comes once a week', '09:00', [range(8, 18, [MON])], '2026-06-22T10:00', 'on 06-22T08:00'],
    ])('%s lasts until what was running has ended', async (_, time, ranges, until, change) => {
        expect(await changesUntil(await offAt(time, ranges), until)).toEqual([change]);
    });

    test('holds when the zone moves within the range', async () => {
        const phone = await offAt('12:00', [WORK]);
        await phone.act(() => phone.configure({ utcOffsetMs: -HOUR }));
        expect(await changesUntil(phone, '2026-06-16T10:00')).toEqual(['on 06-16T09:00']);
    });

    test('under a wrong date does not skip that day when it really comes', async () => {
        const phone = await offAt('2026-06-16T12:00', [WORK]);
        await phone.act(() => phone.shiftClock(-24 * HOUR));
        expect(await changesUntil(phone, '2026-06-16T13:00')).toEqual(['off 06-15T18:00', 'on 06-16T08:00']);
    });

    test('waits for the unlock under Privacy Lock', async () => {
        const phone = await phoneAt('09:00', [WORK], WITH_PIN);
        await send(phone, 'off');
        expect(rowSays(phone)).toBe('Until 18:00');
        await phone.act(() => phone.openApp());
        await phone.act(() => phone.app.lock.unlock(TEST_PIN));
        expect([covered(phone), rowSays(phone)]).toEqual([false, 'On at 08:00']);
    });

    test('is undone by Resume, after which the guard ends with the range', async () => {
        const phone = await offAt('09:00', [WORK]);
        await phone.act(phone.app.schedule.resume);
        expect(await changesUntil(phone, '19:00')).toEqual(['off 06-15T18:00']);
    });

    test('outlasts edits elsewhere and a save of nothing new, but not a range made to hold the present', async () => {
        const phone = await offAt('09:00', [WORK]);
        await save(phone, range(20, 21));
        await save(phone, WORK, WORK);
        expect(covered(phone)).toBe(false);
        await save(phone, range(8, 19), WORK);
        expect(covered(phone)).toBe(true);
    });
});

test('Off before a range does not skip it, and stores nothing of the schedule', async () => {
    const phone = await phoneAt('07:59', [WORK]);
    const stored = phone.state.stored.schedule;
    await send(phone, 'on');
    await send(phone, 'off');
    expect(await changesUntil(phone, '09:00')).toEqual(['on 06-15T08:00']);
    expect(phone.state.stored.schedule).toBe(stored);
});

test.each([
    ['before a range', '07:00', ['on']],
    ['inside a range', '09:00', ['off', 'on']],
])('a guard turned on by hand %s outlasts its end', async (_, time, commands) => {
    const phone = await phoneAt(time, [WORK]);
    for (const command of commands) {
        await send(phone, command);
    }
    expect([await changesUntil(phone, '23:00'), covered(phone)]).toEqual([[], true]);
});

test('the row promises no end to a guard that was turned on by hand', async () => {
    const phone = await phoneAt('12:00', [range(11, 13)]);
    await send(phone, 'on');
    expect(rowSays(phone)).toBe('The guard stays on past 13:00');
});

test('Pause inside a range comes back by itself', async () => {
    const phone = await phoneAt('09:00', [WORK]);
    await send(phone, 'pause');
    expect(await changesUntil(phone, '10:00')).toEqual(['on 06-15T09:02']);
});

test('adding, editing, switching and deleting a range each take effect at once', async () => {
    const phone = await phoneAt('12:00', []);
    const [later, off] = [range(13, 18), { ...WORK, enabled: false }];
    const seen = [];
    for (const edit of [[WORK], [later, WORK], [WORK, later], [off, WORK], [WORK, off]]) {
        await save(phone, ...edit);
        seen.push(covered(phone));
    }
    expect(seen).toEqual([true, false, true, false, true]);
    expect(phone.storedDocument('schedule').ranges).toEqual([WORK]);
    await phone.act(() => phone.app.schedule.remove(WORK));
    expect([covered(phone), phone.status.serviceRunning]).toEqual([false, false]);
});

test('a bad range, a second copy and an eleventh are refused, and a full list can still be edited', async () => {
    const ten = Array.from({ length: 10 }, (_, hour) => range(hour, hour + 1));
    const phone = await phoneAt('12:00', ten.slice(0, 9));
    expect(await save(phone, range(8, 8))).toBe('invalid');
    expect(await save(phone, range(8, 18, []))).toBe('invalid');
    expect(await save(phone, { ...ten[0], enabled: false })).toBe('duplicate');
    expect(await save(phone, ten[0], ten[1])).toBe('duplicate');
    expect(await save(phone, ten[9])).toBeNull();
    expect(await save(phone, WORK)).toBe('full');
    expect(await save(phone, WORK, ten[0])).toBeNull();
    expect(rangesOf(phone)).toEqual([WORK, ...ten.slice(1)]);
});

test('a bad stored range is dropped alone', async () => {
    const bad = [null, 'x', range(8, 8), range(8, 25), range(24, 1), range(8, 9, []), range(8, 9, [7]), { days: [1] }];
    const phone = await phoneAt('12:00', [range(1, 2, [3, 1, 3]), ...bad, WORK]);
    expect([rangesOf(phone), covered(phone)]).toEqual([[range(1, 2, [1, 3]), WORK], true]);
});

test('edits made while the schedule cannot be read leave the stored ranges whole', async () => {
    const phone = await phoneAt('12:00', [WORK], { faults: { storageRead: { fail: true } } });
    await save(phone, range(1, 2));
    await save(phone, range(1, 3), range(1, 2));
    phone.setFault('storageRead');
    await runTo(phone, '12:05');
    expect([phone.storedDocument('schedule').ranges, covered(phone)]).toEqual([[WORK, range(1, 3)], true]);
});

test('without the overlay permission the ranges are kept, and apply again once it is back', async () => {
    const phone = await phoneAt('12:00', [WORK]);
    await phone.act(() => phone.revoke('overlay'));
    expect([covered(phone), phone.status.serviceRunning]).toEqual([false, false]);
    await phone.act(() => [phone.grant('overlay'), phone.openApp()]);
    expect(await changesUntil(phone, '19:00')).toEqual(['off 06-15T18:00']);
});
