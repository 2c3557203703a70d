import type { PhoneStatus, Zone } from '../events';

/** A moment as the phone's clock reads it, in milliseconds that `Date`'s UTC methods take apart. */
export const localMs = (wall: number, { utcOffsetMs, nextOffsetAt, nextOffsetMs }: Zone) =>
    wall + (nextOffsetAt !== null && wall >= nextOffsetAt ? nextOffsetMs : utcOffsetMs);

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Minutes after midnight, as "18:05" or "6:05 PM". */
export function timeOfDay(minutes: number, uses24Hour: boolean): string {
    const [hour, minute] = [Math.floor(minutes / 60), twoDigits(minutes % 60)];
    return uses24Hour ? `${twoDigits(hour)}:${minute}` : `${hour % 12 || 12}:${minute}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

export function clockTime(wall: number, phone: PhoneStatus): string {
    const local = new Date(localMs(wall, phone));
    return timeOfDay(60 * local.getUTCHours() + local.getUTCMinutes(), phone.uses24Hour);
}
