import fc from 'fast-check';
import { readSchedule } from '../../../src/engine/time/week';
import {
    changesUntil,
    covered,
    DAILY,
    FRI,
    HOUR,
    MINUTE,
    MON,
    phoneAt,
    range,
    rowSays,
    runTo,
    SAT,
    SUN,
    TUE,
    utc,
} from './scheduled';

test('a range starts and ends on the minute, on its own days only', async () => {
    const phone = await phoneAt('07:00', [range(8, 18, [MON, FRI]), { ...range(19, 20), enabled: false }]);
    expect(await changesUntil(phone, '2026-06-22T09:00')).toEqual([
        'on 06-15T08:00',
        'off 06-15T18:00',
        'on 06-19T08:00',
        'off 06-19T18:00',
        'on 06-22T08:00',
    ]);
});

test('the service runs while a range is switched on, and waiting costs one deadline and no work', async () => {
    const phone = await phoneAt('01:00', [range(8, 9), range(12, 13), range(17, 18)]);
    await phone.skip(MINUTE);
    phone.resetCalls();
    await runTo(phone, '07:59');
    expect([phone.status.serviceRunning, phone.pendingTimers, phone.calls]).toEqual([true, 1, {}]);

    await runTo(phone, '20:00');
    expect(phone.pendingTimers).toBe(1);
    expect(phone.calls['settings.set']).toBeUndefined();

    for (const each of phone.engineState().settings.schedule.ranges) {
        await phone.act(() => phone.app.schedule.save({ ...each, enabled: false }, each));
    }
    expect([phone.status.serviceRunning, phone.pendingTimers]).toEqual([false, 0]);
});

describe.each([
    ['starts', '07:00', '08:30', true],
    ['ends', '17:00', '18:30', false],
    ['ends and starts again', '17:00', '2026-06-18T09:00', true],
])('as a range %s', (_, before, after, on) => {
    test('a sleeping phone has it right before it is unlocked', async () => {
        const phone = await phoneAt(before, [range(8, 18)]);
        await phone.act(phone.screenOff);
        await runTo(phone, after);
        await phone.act(phone.screenOn);
        phone.unlock();
        expect(covered(phone)).toBe(on);
        await phone.settle();
        expect(covered(phone)).toBe(on);
    });

    test('a phone that is switched off or rebooting draws only what is right', async () => {
        const phone = await phoneAt(before, [range(8, 18)]);
        phone.reboot();
        await runTo(phone, after);
        expect(await changesUntil(phone, after, phone.unlock)).toHaveLength(on ? 1 : 0);
        expect([covered(phone), phone.status.serviceRunning]).toEqual([on, true]);
    });
});

test('time slept does not put off the start', async () => {
    const phone = await phoneAt('01:00', [range(8, 18)]);
    await phone.act(phone.screenOff);
    await runTo(phone, '07:30');
    await phone.act(phone.unlock);
    expect(await changesUntil(phone, '09:00')).toEqual(['on 06-15T08:00']);
});

test.each([
    ['midnight', MON, '2026-06-15T01:00', '2026-06-18T00:00', ['on 06-15T22:00', 'off 06-16T06:00']],
    ['the end of the week', SUN, '2026-06-21T01:00', '2026-06-24T00:00', ['on 06-21T22:00', 'off 06-22T06:00']],
    ['the end of a month', TUE, '2026-06-30T01:00', '2026-07-03T00:00', ['on 06-30T22:00', 'off 07-01T06:00']],
    ['into a leap day', MON, '2028-02-28T01:00', '2028-03-02T00:00', ['on 02-28T22:00', 'off 02-29T06:00']],
    ['the end of a year', FRI, '2027-12-31T01:00', '2028-01-03T00:00', ['on 12-31T22:00', 'off 01-01T06:00']],
])('a range that crosses %s belongs to the day it starts', async (_, day, from, to, changes) => {
    const phone = await phoneAt(from, [range(22, 6, [day])]);
    expect(await changesUntil(phone, to)).toEqual(changes);
});

test('ranges that overlap or touch run as one, with no call to the window in between', async () => {
    const phone = await phoneAt('08:30', [range(14, 0), range(8, 12), range(9, 10), range(11, 14), range(0, 2)]);
    expect(rowSays(phone)).toBe('Until 02:00');
    phone.resetCalls();
    await runTo(phone, '2026-06-16T01:59');
    expect(phone.calls).toEqual({});
    expect(await changesUntil(phone, '2026-06-16T03:00')).toEqual(['off 06-16T02:00']);
});

describe('daylight saving, as in Berlin', () => {
    const SPRING = { utcOffsetMs: HOUR, nextOffsetAt: utc('2026-03-29T01:00'), nextOffsetMs: 2 * HOUR };
    const AUTUMN = { utcOffsetMs: 2 * HOUR, nextOffsetAt: utc('2026-10-25T01:00'), nextOffsetMs: HOUR };

    test.each([
        ['over the lost hour', range(22, 6, [SAT]), ['on 03-28T21:00', 'off 03-29T04:00']],
        ['that starts in the lost hour', range(2.5, 4), ['on 03-29T01:00', 'off 03-29T02:00']],
        ['that ends in the lost hour', range(1, 2.5), ['on 03-29T00:00', 'off 03-29T01:00']],
        ['inside the lost hour', range(2.25, 2.5), []],
    ])('a range %s', async (_, only, changes) => {
        const phone = await phoneAt('2026-03-28T12:00', [only], SPRING);
        expect(await changesUntil(phone, '2026-03-29T12:00')).toEqual(changes);
    });

    test.each([
        ['over the repeated hour', range(22, 6, [SAT]), ['on 10-24T20:00', 'off 10-25T05:00']],
        ['that ends as the clocks go back', range(22, 3), ['on 10-24T20:00', 'off 10-25T02:00']],
        [
            'inside the repeated hour',
            range(2.25, 2.5),
            ['on 10-25T00:15', 'off 10-25T00:30', 'on 10-25T01:15', 'off 10-25T01:30'],
        ],
    ])('a range %s', async (_, only, changes) => {
        const phone = await phoneAt('2026-10-24T12:00', [only], AUTUMN);
        expect(await changesUntil(phone, '2026-10-25T12:00')).toEqual(changes);
    });
});

test('a change of zone is followed at once, and moves the end too', async () => {
    const phone = await phoneAt('04:00', [range(8, 18)]);
    await phone.act(() => phone.configure({ utcOffsetMs: 5.5 * HOUR, nextOffsetMs: 5.5 * HOUR }));
    expect(covered(phone)).toBe(true);
    expect(await changesUntil(phone, '13:00')).toEqual(['off 06-15T12:30']);
});

test('west of Greenwich it can still be yesterday', async () => {
    const phone = await phoneAt('04:00', [range(19, 21, [SUN])], { utcOffsetMs: -8 * HOUR });
    expect(await changesUntil(phone, '06:00')).toEqual(['off 06-15T05:00']);
});

test('setting the clock is followed at once, forwards and back', async () => {
    const phone = await phoneAt('07:00', [range(8, 18)]);
    await phone.act(() => phone.shiftClock(2 * HOUR));
    expect(covered(phone)).toBe(true);
    await phone.act(() => phone.shiftClock(-3 * HOUR));
    expect(await changesUntil(phone, '09:00')).toEqual(['on 06-15T08:00']);
});

test.each([
    ['Not set', []],
    ['Every range is off', [{ ...range(8, 18), enabled: false }]],
    ['Until 18:00', [range(8, 18)]],
    ['On at 08:00', [range(8, 9)]],
    ['On at 12:00 on Tuesday', [range(12, 13, [TUE])]],
    ['On at 08:00 on Monday', [range(8, 9, [MON])]],
    ['Until 00:00 on Wednesday', [range(0, 24, [MON, TUE])]],
    ['All day, every day', [range(6, 18), range(18, 6)]],
])('at noon on a Monday the row can say "%s"', async (words, ranges) => {
    expect(rowSays(await phoneAt('12:00', ranges))).toBe(words);
});

test('any ranges agree with a week marked out hour by hour', () => {
    const upTo = max => fc.integer({ min: 0, max });
    const anyRange = fc.tuple(upTo(23), fc.integer({ min: 1, max: 23 }), fc.subarray(DAILY, { minLength: 1 }));
    fc.assert(
        fc.property(fc.array(anyRange, { maxLength: 10 }), upTo(167), (drawn, now) => {
            const week = Array(168).fill(false);
            for (const [start, length, days] of drawn) {
                for (let hour = start; hour < start + length; hour++) {
                    days.forEach(day => (week[(24 * day + hour) % 168] = true));
                }
            }
            const ahead = week.findIndex((_, hours) => week[(now + hours) % 168] !== week[now]);
            const ranges = drawn.map(([start, length, days]) => range(start, (start + length) % 24, days));
            const moment = utc('00:00') + now * HOUR;
            const { facts, changesAt } = readSchedule(ranges, null, moment);
            expect([facts.active, changesAt]).toEqual([week[now], ahead < 0 ? null : moment + ahead * HOUR]);
        }),
        { numRuns: 1000 },
    );
});
