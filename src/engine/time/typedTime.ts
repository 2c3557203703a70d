import { DAY_MINUTES } from '../../storage/documents';
import { timeOfDay } from './clockTime';

export const HALVES = ['am', 'pm'] as const;

/** What a time field holds. `half` is the AM or PM choice beside it, which a 24 hour clock lacks. */
export interface TypedTime {
    text: string;
    half: (typeof HALVES)[number] | null;
}

/** A number pad has no colon, so whatever it does have will do. */
const TIME = /^(\d{1,2})\s*[:.,h-]?\s*(\d{2})?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

/** The digits that Arabic, Persian and full-width keyboards type. Each set starts at a multiple of 16. */
const plainDigits = (text: string) =>
    text.replace(/[٠-٩۰-۹０-９]/g, digit => String(digit.charCodeAt(0) % 16)).replace('：', ':');

/** Minutes after midnight, up to 24:00; null for what is no time. "17" and "5 pm" mean 17:00 whatever `half` is. */
export function parseTime({ text, half }: TypedTime): number | null {
    const [, hours, minutes = '0', letter = half?.[0]] = TIME.exec(plainDigits(text).trim().toLowerCase()) ?? [];
    const [hour, minute] = [Number(hours), Number(minutes)];
    const onDial = letter !== undefined && hour >= 1 && hour <= 12;
    const time = 60 * (onDial ? (hour % 12) + (letter === 'p' ? 12 : 0) : hour) + minute;
    return minute < 60 && time <= DAY_MINUTES ? time : null;
}

export function typedTime(minutes: number, uses24Hour: boolean): TypedTime {
    const [digits = ''] = timeOfDay(minutes, uses24Hour || minutes === DAY_MINUTES).split(/\s/);
    const half = minutes % DAY_MINUTES < DAY_MINUTES / 2 ? 'am' : 'pm';
    return { text: digits, half: uses24Hour ? null : half };
}
