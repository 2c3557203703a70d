import * as v from 'valibot';
import { between, orNull } from './fields';

export const MAX_RANGES = 10;
export const DAY_MINUTES = 24 * 60;
/** Monday is 0. */
export const WEEK = [0, 1, 2, 3, 4, 5, 6];

export const hasDay = (days: number[]) => days.length > 0;
export const hasLength = (start: number, end: number) => start !== end;

const wholeUpTo = (max: number) => v.pipe(between(0, max), v.integer());

/** `days` are those on which it starts. Times are minutes after midnight; an end before the start is the next day's. */
const TimeRange = v.pipe(
    v.object({
        enabled: v.boolean(),
        days: v.pipe(
            v.array(v.picklist(WEEK)),
            v.transform(days => WEEK.filter(day => days.includes(day))),
            v.check(hasDay),
        ),
        start: wholeUpTo(DAY_MINUTES - 1),
        end: wholeUpTo(DAY_MINUTES),
    }),
    v.check(({ start, end }) => hasLength(start, end)),
);
export type TimeRange = v.InferOutput<typeof TimeRange>;

/** Null for a range that could not be read back. */
export const checkedRange = (range: unknown) => v.parse(orNull(TimeRange), range);

export const SCHEDULE_SCHEMAS = {
    schedule: v.object({
        /** A bad range is dropped alone. */
        ranges: v.fallback(
            v.pipe(
                v.array(orNull(TimeRange)),
                v.transform(ranges => ranges.filter(range => range !== null)),
            ),
            [],
        ),
        /** When Off was last pressed inside a range, as the phone's clock read: epoch milliseconds plus the offset. */
        offAt: orNull(v.pipe(v.number(), v.minValue(0))),
    }),
};
