import { record } from './history';
import type { SensorSample } from './sample';
import { isBackAndForth } from './swing';
import { dot, magnitude } from './vector';

export type Sensitivity = 'low' | 'medium' | 'high';

export interface ShakeReading {
    /** The strongest magnitude of the last 800 ms, in g. */
    force: number;
    /** Peaks above the threshold in that time, from 0 to 3. */
    peaks: number;
}

export interface ShakeDetector {
    /** True when this sample completes a shake, which starts the cooldown. */
    push(sample: SensorSample, sensitivity: Sensitivity): boolean;
    reading(): ShakeReading;
    /** Forgets everything, for when the sensor stops. */
    reset(): void;
}

export const SHAKE_THRESHOLD_G: Record<Sensitivity, number> = { low: 2.8, medium: 2.3, high: 1.8 };
export const SHAKE_COOLDOWN_MS = 2000;

const WINDOW_MS = 800;
const PEAKS = 3;
/** A shorter dip below the threshold is a notch in one peak. */
const PEAK_GAP_MS = 50;

/** A peak ends when the force dips or turns round: an oval shake never dips. */
function countPeaks(history: SensorSample[], threshold: number): number {
    let peaks = 0;
    let start: SensorSample | null = null;
    let lastAbove = 0;
    let dipped = false;
    for (const sample of history) {
        const above = magnitude(sample) > threshold;
        if (above) {
            if (!start || dot(sample, start) < 0 || (dipped && sample.t - lastAbove >= PEAK_GAP_MS)) {
                start = sample;
                peaks++;
            }
            lastAbove = sample.t;
        }
        dipped = !above;
    }
    return Math.min(peaks, PEAKS);
}

export function createShakeDetector(): ShakeDetector {
    const history: SensorSample[] = [];
    let threshold = Infinity;
    let lastTime = 0;
    // Counted down rather than kept as a deadline, so that a clock set back cannot lengthen it.
    let cooldownMs = 0;

    const isAbove = (sample: SensorSample) => magnitude(sample) > threshold;

    return {
        push(sample, sensitivity) {
            threshold = SHAKE_THRESHOLD_G[sensitivity];
            if (Number.isFinite(sample.t)) {
                cooldownMs -= Math.max(0, sample.t - lastTime);
                lastTime = sample.t;
            }
            const shaken =
                record(history, sample, WINDOW_MS) === 'added' &&
                cooldownMs <= 0 &&
                isAbove(sample) &&
                countPeaks(history, threshold) === PEAKS &&
                isBackAndForth(history.slice(history.findIndex(isAbove)));
            if (shaken) {
                cooldownMs = SHAKE_COOLDOWN_MS;
            }
            return shaken;
        },
        reading: () => ({ force: Math.max(0, ...history.map(magnitude)), peaks: countPeaks(history, threshold) }),
        reset() {
            history.length = 0;
            cooldownMs = 0;
        },
    };
}
