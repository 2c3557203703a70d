import { useEffect, useReducer } from 'react';
import { phone, usePhone } from '../simulator';

const MINUTE_MS = 60_000;
const FORMATS = {
    time: new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' }),
    date: new Intl.DateTimeFormat('en-GB', { weekday: 'long', day: 'numeric', month: 'long' }),
};

interface TimeProps {
    show: keyof typeof FORMATS;
}

/** The phone's clock. It wakes once a minute, which is all that the page does while idle. */
export function Time({ show }: TimeProps) {
    const [, refresh] = useReducer((count: number) => count + 1, 0);
    usePhone(() => Math.floor(phone.wall() / MINUTE_MS));
    useEffect(() => {
        const timer = setTimeout(refresh, MINUTE_MS - (phone.wall() % MINUTE_MS));
        return () => clearTimeout(timer);
    });
    return <time className={show}>{FORMATS[show].format(phone.wall())}</time>;
}
