import type { SensorSample } from './sample';
import { magnitude } from './vector';

/** More than handling or tapping the phone makes. */
const STIRRED_G = 1.35;
const CALM_MS = 600;

/** One go at shaking the phone. `irregular` was hard enough, but too brief or not back and forth. */
export interface Attempt {
    result: 'counted' | 'tooGentle' | 'irregular';
    /** The strongest magnitude, in g. */
    force: number;
}

/** Cuts the stream into attempts, each of which ends once the phone is calm again. */
export function createAttemptTracker() {
    let current: (Attempt & { stirredAt: number }) | null = null;

    /** Returns the attempt that this sample ends. */
    return function push(sample: SensorSample, thresholdG: number, shaken: boolean): Attempt | null {
        const g = magnitude(sample);
        if (g > STIRRED_G && Number.isFinite(g + sample.t)) {
            const force = Math.max(g, current?.force ?? 0);
            const miss = force > thresholdG ? 'irregular' : 'tooGentle';
            current = {
                result: shaken || current?.result === 'counted' ? 'counted' : miss,
                force,
                stirredAt: sample.t,
            };
        } else if (current && Math.abs(sample.t - current.stirredAt) >= CALM_MS) {
            const { result, force } = current;
            current = null;
            return { result, force };
        }
        return null;
    };
}
