import type { Release } from '../../storage/documents';
import { distance, type Touch } from '../inputs/touch';

export const LONG_PRESS_MS = 2000;
const TAP_MS = 500;
const TAP_GAP_MS = 300;
/** How far a finger may drift, and how far apart the two taps may land, in dp. */
const DRIFT = 24;
const TAP_SPREAD = 100;

/** `holdMs` is how much longer a long press has to last. */
export type Verdict = 'release' | { holdMs: number } | null;

/** Reads the panic window's touches as the chosen release gesture, by their own times, however late they arrive. */
export function createRecogniser() {
    let down: Touch | null = null;
    let lastTap: Touch | null = null;

    function reset() {
        down = lastTap = null;
    }

    function push(touch: Touch, gesture: Release): Verdict {
        if (touch.phase === 'down') {
            down = touch;
        }
        if (!down || touch.phase === 'cancel' || distance(down, touch) > DRIFT) {
            reset();
            return null;
        }
        const holdMs = gesture === 'longPress' && !down.onClose ? LONG_PRESS_MS - (touch.t - down.t) : null;
        if (holdMs !== null && holdMs <= 0) {
            return 'release';
        }
        if (touch.phase !== 'up') {
            return holdMs === null ? null : { holdMs };
        }
        const tapped = gesture === 'doubleTap' && !down.onClose && !touch.onClose && touch.t - down.t <= TAP_MS;
        const second = lastTap !== null && down.t - lastTap.t <= TAP_GAP_MS && distance(lastTap, down) <= TAP_SPREAD;
        down = null;
        lastTap = tapped ? touch : null;
        return tapped && second ? 'release' : null;
    }

    return { push, reset };
}
