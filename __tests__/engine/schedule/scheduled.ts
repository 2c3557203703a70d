import { PACKAGES } from '../../../dev/phone';
import { manualTime } from '../../../dev/phone/timeline';
import { whatComesNext } from '../../../src/screens/schedule/words';
import { alphas, phoneIn } from '../phones';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const [MON, TUE, FRI, SAT, SUN] = [0, 1, 4, 5, 6];
export const DAILY = [0, 1, 2, 3, 4, 5, 6];

export const range = (fromHour, toHour, days = DAILY) => ({
    enabled: true,
    days,
    start: 60 * fromHour,
    end: 60 * toHour,
});

/** A UTC date and time. A time alone is on Monday 15 June 2026. */
export const utc = time => Date.parse(`${time.includes('T') ? '' : '2026-06-15T'}${time}Z`);

/** A phone in Messages at this UTC time, with these ranges stored. */
export const phoneAt = (time, ranges, { settings = {}, ...options } = {}) =>
    phoneIn(
        PACKAGES.messages,
        { schedule: { ranges }, ...settings },
        { clockOffsetMs: utc(time) - manualTime.epoch, ...options },
    );

export const runTo = (phone, time) => phone.skip(utc(time) - phone.wall());
/** The clear window that lets the service start is no cover. */
export const covered = phone => phone.visibleScene !== null && alphas(phone.visibleScene)[0] > 0;
export const rowSays = phone => whatComesNext(phone.engineState());
export const send = (phone, command) => phone.act(() => phone.send({ type: 'command', command }));

/** Lets time run, and lists each moment at which the cover came or went, in UTC. */
export async function changesUntil(phone, time, first = () => {}) {
    const changes = [];
    let last = covered(phone);
    const stop = phone.store.subscribe(() => {
        if (covered(phone) !== last) {
            last = !last;
            changes.push(
                `${last ? 'on' : 'off'} ${new Date(phone.wall()).toISOString().slice(5).replace(':00.000Z', '')}`,
            );
        }
    });
    await first();
    await runTo(phone, time);
    stop();
    return changes;
}
