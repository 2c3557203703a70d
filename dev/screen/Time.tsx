import { useEffect, useReducer } from 'react';
import { phone, usePhone, usePhoneFields } from '../simulator';

const MINUTE_MS = 60_000;

const formatOf = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
const DATE = formatOf({ weekday: 'long', day: 'numeric', month: 'long' });
const HOURS_24 = formatOf({ timeStyle: 'short' });
const HOURS_12 = formatOf({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });

interface TimeProps {
    show: 'time' | 'date';
}

/** The phone's clock. It wakes once a minute, which is all that the page does while idle. */
export function Time({ show }: TimeProps) {
    const [, refresh] = useReducer((count: number) => count + 1, 0);
    const { utcOffsetMs, uses24Hour } = usePhoneFields('utcOffsetMs', 'uses24Hour');
    usePhone(() => Math.floor(phone.wall() / MINUTE_MS));
    useEffect(() => {
        const timer = setTimeout(refresh, MINUTE_MS - (phone.wall() % MINUTE_MS));
        return () => clearTimeout(timer);
    });
    const local = phone.wall() + utcOffsetMs;
    // Android's own clocks leave out AM and PM.
    const [time] = (uses24Hour ? HOURS_24 : HOURS_12).format(local).split(/\s/);
    return <time className={show}>{show === 'time' ? time : DATE.format(local)}</time>;
}
