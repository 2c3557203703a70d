import { inUse } from '../inputs/phoneStatus';
import type { State } from '../state';
import { MAX_COVER } from './profile';

export type Host = 'overlay' | 'accessibility';

/** The window that a cover is drawn on. */
export interface Surface {
    host: Host;
    windowAlpha: number;
    /** The most that it can cover while passing touches, in percent. */
    cap: number;
}

/** Sidelong's unlock prompt is up, with nothing over it. */
export const promptOnTop = ({ phone, lock, screens }: State) =>
    phone.app === 'visible' && lock.prompting && !screens.promptHidden;

/**
 * The ordinary window lies beneath the phone's lock screen and its prompts. A cover waits there while they show: it
 * leaves a fingerprint reader its light, and is in place before they go.
 */
export function surfaceOf(state: State): Surface {
    const { phone, outcome } = state;
    const full = phone.fullCover && !outcome.fallback && inUse(phone) && !promptOnTop(state);
    const windowAlpha = full ? 1 : phone.touchLimit;
    return {
        host: full ? 'accessibility' : 'overlay',
        windowAlpha,
        cap: Math.min(MAX_COVER, Math.round(100 * windowAlpha)),
    };
}
