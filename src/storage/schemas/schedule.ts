import * as v from 'valibot';
import { between } from './fields';

const minute = v.pipe(between(0, 24 * 60 - 1), v.integer());

/** `days` are those on which it starts, with Monday as 0. `start` and `end` are minutes after local midnight. */
const TimeRange = v.object({
    enabled: v.boolean(),
    days: v.array(v.pipe(between(0, 6), v.integer())),
    start: minute,
    end: minute,
});
export type TimeRange = v.InferOutput<typeof TimeRange>;

export const SCHEDULE_SCHEMAS = {
    schedule: v.object({ ranges: v.fallback(v.array(TimeRange), []) }),
};
