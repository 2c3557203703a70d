import { MAX_RANGES, type TimeRange, WEEK } from '../storage/documents';
import { counted } from './common';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const DAY_SETS: Record<string, string> = { '0123456': 'Every day', '01234': 'Weekdays', '56': 'Weekends' };

export const dayName = (day: number) => DAY_NAMES[day] ?? '';
export const shortDayName = (day: number) => dayName(day).slice(0, 3);
export const dayNames = (days: number[]) => DAY_SETS[days.join('')] ?? days.map(shortDayName).join(', ');

export const WEEKDAYS = WEEK.slice(0, 5);

const onWeekdays = (fromHour: number, toHour: number): TimeRange => ({
    enabled: true,
    days: WEEKDAYS,
    start: 60 * fromHour,
    end: 60 * toHour,
});

export const NEW_RANGE = onWeekdays(8, 18);

export const PRESETS = {
    commute: { title: 'Commute', ranges: [onWeekdays(7.5, 9), onWeekdays(17, 18.5)] },
    work: { title: 'Work hours', ranges: [onWeekdays(9, 17)] },
};

export const SCHEDULE = {
    title: 'Schedule',
    subtitle: 'The guard comes on by itself',
    empty: {
        title: 'Never forget the guard',
        body: 'Choose the times when people are around, and it comes on unasked.',
    },
    presets: 'Start from',
    ranges: 'Ranges',
    add: 'Add a range',
    full: `A schedule holds up to ${MAX_RANGES} ranges. Change or delete one to make room.`,
    needsOverlay: 'The schedule cannot cover the screen without it. Your ranges are kept.',
    week: 'The hours of the week that the ranges cover',

    notSet: 'Not set',
    allOff: 'Every range is off',
    always: 'All day, every day',
    onAt: (when: string) => `On at ${when}`,
    outlasted: (when: string) => `The guard stays on past ${when}`,
    until: (when: string) => `Until ${when}`,
    onDay: (time: string, day: number) => `${time} on ${dayName(day)}`,
    byHand: 'You turned the guard on, so it stays on between ranges',
    skipped: 'You turned the guard off for this range',
    resume: 'Resume this range',

    allDay: 'All day',
    span: (start: string, end: string) => `${start}\u00a0– ${end}`,
    overnight: (words: string) => `${words} · ends next day`,
    length: (minutes: number) =>
        [
            minutes >= 60 && counted(Math.floor(minutes / 60), 'hour'),
            minutes % 60 > 0 && counted(minutes % 60, 'minute'),
        ]
            .filter(Boolean)
            .join(' '),
    edit: (range: string) => `Edit ${range}`,
};

export const RANGE_EDITOR = {
    titles: { add: 'New range', edit: 'Edit range' },
    subtitle: 'Type a time as 8, 8.30 or 0830',
    start: 'Start',
    end: 'End',
    half: (field: string) => `${field}, AM or PM`,
    halves: { am: 'AM', pm: 'PM' },
    noTimes: 'A range can run past midnight',
    days: 'Days',
    save: 'Save',
    faults: {
        noDay: 'This range has no day. Pick at least one.',
        noTime: 'Type a time, such as 8:30.',
        notATime: 'That is not a time. Try 8, 8:30 or 0830.',
        noLength: 'This range has no length. For all day, use 0 to 24.',
    },
    refusals: {
        invalid: 'Not saved. Check the times and the days above.',
        duplicate: 'You already have a range with these days and times.',
        full: SCHEDULE.full,
    },
    remove: { action: 'Delete range', title: 'Delete this range?', confirm: 'Delete' },
    discard: {
        title: 'Discard your changes?',
        body: 'They have not been saved.',
        cancel: 'Keep editing',
        confirm: 'Discard',
    },
};
