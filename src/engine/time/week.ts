import { DAY_MINUTES, type TimeRange } from '../../storage/documents';
import type { Zone } from '../events';
import { localMs } from './clockTime';

/* Every moment here is a `localMs`, in which each day has 24 hours whatever daylight saving does. */

const MINUTE_MS = 60_000;
const DAY_MS = DAY_MINUTES * MINUTE_MS;
const WEEK_MS = 7 * DAY_MS;
/** Yesterday's range may still be running, and a weekly one comes round in seven days. */
const DAYS_SEARCHED = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** One range on one date. It holds `from`, and not `until`. */
interface Span {
    from: number;
    until: number;
}

export interface ScheduleFacts {
    /** Now lies in a range, and Off has not been pressed in it. */
    active: boolean;
    /** Off is being held. */
    skipped: boolean;
    /** When `active` next changes, if ever. `day` is named only for a change 24 hours or more away. */
    change: { minute: number; day: number | null } | null;
}

/** Day 0 of the epoch was a Thursday. */
const weekday = (moment: number) => (Math.floor(moment / DAY_MS) + 3) % 7;

const holds = ({ from, until }: Span, moment: number | null) => moment !== null && from <= moment && moment < until;

/** Minutes from the midnight before a range's start to its end. */
export const endOf = ({ start, end }: Pick<TimeRange, 'start' | 'end'>) => (end > start ? end : end + DAY_MINUTES);

/** Those that are not over, earliest start first. */
function spansAhead(ranges: TimeRange[], now: number): Span[] {
    return DAYS_SEARCHED.map(days => (Math.floor(now / DAY_MS) + days) * DAY_MS)
        .flatMap(midnight =>
            ranges
                .filter(({ enabled, days }) => enabled && days.includes(weekday(midnight)))
                .map(range => ({
                    from: midnight + range.start * MINUTE_MS,
                    until: midnight + endOf(range) * MINUTE_MS,
                })),
        )
        .filter(span => span.until > now)
        .sort((a, b) => a.from - b.from);
}

export const inRange = (ranges: TimeRange[], now: number) => spansAhead(ranges, now).some(span => holds(span, now));

/** Whether the schedule has the guard on, and the moment at which that changes. */
function standing(spans: Span[], offAt: number | null, now: number) {
    const skipped = spans.filter(span => holds(span, now) && holds(span, offAt));
    const heldUntil = Math.max(now, ...skipped.map(span => span.until));
    const next = spans.find(span => span.until > heldUntil);
    const startsAt = next ? Math.max(next.from, heldUntil) : null;
    if (startsAt !== now) {
        return { active: false, skipped: skipped.length > 0, changesAt: startsAt };
    }
    // Ranges that overlap or touch run as one.
    const endsAt = spans.reduce((end, span) => (holds(span, end) ? span.until : end), now);
    return { active: true, skipped: false, changesAt: endsAt - now < WEEK_MS ? endsAt : null };
}

export function readSchedule(ranges: TimeRange[], offAt: number | null, now: number) {
    const { changesAt, ...rest } = standing(spansAhead(ranges, now), offAt, now);
    const change =
        changesAt === null
            ? null
            : { minute: (changesAt % DAY_MS) / MINUTE_MS, day: changesAt - now < DAY_MS ? null : weekday(changesAt) };
    return { facts: { ...rest, change } satisfies ScheduleFacts, changesAt };
}

/** The wait until the phone's clock reads `moment`, or until the clocks change if that comes first. */
export function waitUntil(moment: number, wall: number, zone: Zone): number {
    const untilShift = zone.nextOffsetAt !== null && zone.nextOffsetAt > wall ? zone.nextOffsetAt - wall : Infinity;
    return Math.min(moment - localMs(wall, zone), untilShift);
}
