import type { Zone } from '../../src/engine/events';
import type { Cancel } from '../../src/engine/ports';
import type { Device } from './device';

const MINUTE_MS = 60_000;
const WEEK_MINUTES = 7 * 24 * 60;
const WEEKS_AHEAD = 53;

/** The offset of a zone such as Europe/London at one moment, and its next change within a year. */
export function zoneAt(timeZone: string, wall: number): Zone {
    const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    const offsetAt = (minute: number) => {
        const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(format.format(minute * MINUTE_MS)) ?? [];
        return (sign === '-' ? -1 : 1) * (60 * Number(hours) + Number(minutes)) * MINUTE_MS;
    };
    const now = Math.floor(wall / MINUTE_MS);
    const utcOffsetMs = offsetAt(now);
    const weeks = Array.from({ length: WEEKS_AHEAD }, (_, index) => now + (index + 1) * WEEK_MINUTES);
    let after = weeks.find(minute => offsetAt(minute) !== utcOffsetMs);
    if (after === undefined) {
        return { utcOffsetMs, nextOffsetAt: null, nextOffsetMs: utcOffsetMs };
    }
    for (let before = now; after - before > 1;) {
        const middle: number = Math.floor((before + after) / 2);
        [before, after] = offsetAt(middle) === utcOffsetMs ? [middle, after] : [before, middle];
    }
    return { utcOffsetMs, nextOffsetAt: after * MINUTE_MS, nextOffsetMs: offsetAt(after) };
}

/** Changes the offset when its time comes. Android sends no word of that: the app finds it in its next status. */
export function followZone(device: Device) {
    let cancel: Cancel | undefined;

    function change() {
        const { timeZone, nextOffsetMs } = device.state;
        device.store.setState(
            timeZone ? zoneAt(timeZone, device.wall()) : { utcOffsetMs: nextOffsetMs, nextOffsetAt: null },
        );
    }

    function awaitChange() {
        const { nextOffsetAt } = device.state;
        cancel?.();
        if (nextOffsetAt !== null) {
            cancel = device.after(nextOffsetAt - device.wall(), change);
        }
    }

    if (device.state.timeZone) {
        change();
    }
    awaitChange();
    device.watch(({ nextOffsetAt }) => nextOffsetAt, awaitChange);
    device.watch(({ clockOffsetMs }) => clockOffsetMs, awaitChange);
}

/** Android's date and time settings. Each change is broadcast, which starts a dead process. */
export function clockActions(device: Device) {
    return {
        /** Sets the date forward or back. Time since boot does not move. */
        shiftClock(ms: number) {
            const { clockOffsetMs, timeZone } = device.state;
            device.set({ clockOffsetMs: clockOffsetMs + ms, ...(timeZone && zoneAt(timeZone, device.wall() + ms)) });
            device.broadcast();
        },
        setTimeZone(timeZone: string) {
            device.set({ timeZone, ...zoneAt(timeZone, device.wall()) });
            device.broadcast();
        },
    };
}
