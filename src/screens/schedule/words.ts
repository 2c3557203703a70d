import { dayNames, SCHEDULE } from '../../constants/schedule';
import { hasSchedule } from '../../engine/inputs/schedule';
import type { State } from '../../engine/state';
import { timeOfDay } from '../../engine/time/clockTime';
import { endOf } from '../../engine/time/week';
import { DAY_MINUTES, type TimeRange } from '../../storage/documents';

export const lacksPermission = (state: State) => hasSchedule(state) && !state.phone.canOverlay;

export const withOvernight = (words: string, times: Pick<TimeRange, 'start' | 'end'>) =>
    endOf(times) > DAY_MINUTES ? SCHEDULE.overnight(words) : words;

export const spanWords = ({ start, end }: TimeRange, uses24Hour: boolean) =>
    end - start === DAY_MINUTES
        ? SCHEDULE.allDay
        : SCHEDULE.span(timeOfDay(start, uses24Hour), timeOfDay(end % DAY_MINUTES, uses24Hour));

export const rangeWords = (range: TimeRange, uses24Hour: boolean) =>
    `${spanWords(range, uses24Hour)}, ${dayNames(range.days)}`;

export function whatComesNext({ schedule: { active, change }, settings, phone }: State): string {
    if (settings.schedule.ranges.length === 0) {
        return SCHEDULE.notSet;
    }
    if (!change) {
        return active ? SCHEDULE.always : SCHEDULE.allOff;
    }
    const time = timeOfDay(change.minute, phone.uses24Hour);
    const when = change.day === null ? time : SCHEDULE.onDay(time, change.day);
    const ending = settings.guard.guardEnabled ? SCHEDULE.outlasted : SCHEDULE.until;
    return active ? ending(when) : SCHEDULE.onAt(when);
}
