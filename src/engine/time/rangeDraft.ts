import { DAY_MINUTES, hasDay, hasLength, type TimeRange } from '../../storage/documents';
import { parseTime, type TypedTime, typedTime } from './typedTime';

/** A range as the editor holds it. */
export interface RangeDraft {
    days: number[];
    start: TypedTime;
    end: TypedTime;
}

export type DraftFault = 'noDay' | 'noTime' | 'notATime' | 'noLength';

export const draftOf = ({ days, start, end }: TimeRange, uses24Hour: boolean): RangeDraft => ({
    days,
    start: typedTime(start, uses24Hour),
    end: typedTime(end, uses24Hour),
});

function timeFault(typed: TypedTime): DraftFault | null {
    if (parseTime(typed) !== null) {
        return null;
    }
    return typed.text.trim() === '' ? 'noTime' : 'notATime';
}

/** What is wrong with each field, the times once they make sense, and the range once everything does. */
export function readDraft(draft: RangeDraft) {
    const [start, end] = [parseTime(draft.start), parseTime(draft.end)];
    const typed = start !== null && end !== null;
    const long = typed && hasLength(start, end) && hasLength(start % DAY_MINUTES, end);
    const times = long ? { start: start % DAY_MINUTES, end } : null;
    const faults: Record<keyof RangeDraft, DraftFault | null> = {
        days: hasDay(draft.days) ? null : 'noDay',
        start: timeFault(draft.start),
        end: typed && !long ? 'noLength' : timeFault(draft.end),
    };
    return { faults, times, range: times && !faults.days ? { days: draft.days, ...times } : null };
}
