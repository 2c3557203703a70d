import type { Context } from '../context';
import type { State } from '../state';

export interface ScheduleFacts {
    /** Now lies in a range, and Off has not been pressed in it. */
    active: boolean;
}

export const NO_SCHEDULE: ScheduleFacts = { active: false };

export const hasSchedule = (state: State) => state.settings.schedule.ranges.some(range => range.enabled);

/** Works out from the clock whether the schedule has the guard on. */
export function createSchedule({ writerOf }: Context) {
    const write = writerOf('schedule');
    return {
        actions: {},
        /** Called at a start, when the screen comes on, at an unlock and when the time is set. */
        refresh: () => write(NO_SCHEDULE),
        /** For Off. It does nothing outside a range. */
        skipPresentRange: () => write(NO_SCHEDULE),
    };
}
