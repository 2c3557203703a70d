import equal from 'fast-deep-equal';
import { checkedRange, MAX_RANGES, type TimeRange } from '../../storage/documents';
import type { Context } from '../context';
import type { State } from '../state';
import { localMs } from '../time/clockTime';
import { inRange, readSchedule, type ScheduleFacts, waitUntil } from '../time/week';

export type { ScheduleFacts };
export type RangeRefusal = 'invalid' | 'duplicate' | 'full';

export const NO_SCHEDULE: ScheduleFacts = { active: false, skipped: false, change: null };

export const hasSchedule = (state: State) => state.settings.schedule.ranges.some(range => range.enabled);

/** A range is known by its days and times, not its place, since an edit is made again on a list that is read late. */
const sameAs = (one: TimeRange) => (other: TimeRange) => equal(one, { ...other, enabled: one.enabled });

/** Works out from the clock whether the schedule has the guard on. */
export function createSchedule({ get, writerOf, watch, storage, deadlines, ports }: Context) {
    const write = writerOf('schedule');
    const nextChange = deadlines.alarm();
    const localNow = () => localMs(ports.clock.wall(), get().phone);

    function refresh() {
        const { settings, phone } = get();
        const { ranges, offAt } = settings.schedule;
        const wall = ports.clock.wall();
        const now = localMs(wall, phone);
        const { facts, changesAt } = readSchedule(ranges, offAt, now);
        nextChange.clear();
        if (changesAt !== null) {
            nextChange.set(ports.clock.now() + waitUntil(changesAt, wall, phone), refresh);
        }
        write(facts);
        // The clock has been set back, and this Off would otherwise lie in wait for a range that is still to come.
        if (offAt !== null && offAt > now && !facts.skipped) {
            storage.save('schedule', { offAt: null });
        }
    }

    /** Adds a range, or puts it in place of `old`. Null if it did. */
    function save(fields: TimeRange, old?: TimeRange): RangeRefusal | null {
        const range = checkedRange(fields);
        if (!range) {
            return 'invalid';
        }
        const others = get().settings.schedule.ranges.filter(other => !old || !sameAs(old)(other));
        if (others.some(sameAs(range))) {
            return 'duplicate';
        }
        if (!old && others.length >= MAX_RANGES) {
            return 'full';
        }
        const replaced = sameAs(old ?? range);
        // A range just made to hold the present is a later wish than the Off.
        const endsOff = !equal(range, old) && inRange([range], localNow());
        storage.save('schedule', ({ ranges, offAt }) => ({
            ranges: ranges.some(replaced) ? ranges.map(each => (replaced(each) ? range : each)) : [...ranges, range],
            offAt: endsOff ? null : offAt,
        }));
        return null;
    }

    watch(({ settings }) => settings.schedule, refresh);
    watch(({ phone }) => phone.utcOffsetMs, refresh);
    watch(({ phone }) => phone.nextOffsetAt, refresh);
    watch(({ phone }) => phone.nextOffsetMs, refresh);

    return {
        actions: {
            save,
            remove: (range: TimeRange) =>
                storage.save('schedule', ({ ranges }) => ({ ranges: ranges.filter(other => !sameAs(range)(other)) })),
            /** Undoes an Off. Unlike the master switch, it lets the guard end with the range. */
            resume: () => storage.save('schedule', { offAt: null }),
        },
        /** Called at a start, when the screen comes on, at an unlock and when the time is set. */
        refresh,
        /** For Off. It does nothing outside a range. */
        skipPresentRange() {
            const now = localNow();
            storage.save('schedule', ({ ranges }) => (inRange(ranges, now) ? { offAt: now } : {}));
        },
    };
}
