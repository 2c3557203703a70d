import { record } from './history';
import type { SensorSample } from './sample';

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

const dot = (a: SensorSample, b: SensorSample) => a.x * b.x + a.y * b.y + a.z * b.z;
const magnitude = (sample: SensorSample) => Math.sqrt(dot(sample, sample));

function countPeaks(history: SensorSample[], threshold: number): number {
    let peaks = 0;
    let peak: SensorSample | null = null;
    for (const sample of history) {
        if (magnitude(sample) <= threshold) {
            peak = null;
        } else if (!peak || dot(sample, peak) < 0) {
            peak = sample;
            peaks++;
        }
    }
    return Math.min(peaks, PEAKS);
}

export function createShakeDetector(): ShakeDetector {
    const history: SensorSample[] = [];
    let threshold = Infinity;
    let firedAt = -Infinity;

    return {
        push(sample, sensitivity) {
            threshold = SHAKE_THRESHOLD_G[sensitivity];
            if (record(history, sample, WINDOW_MS) !== 'added' || Math.abs(sample.t - firedAt) < SHAKE_COOLDOWN_MS) {
                return false;
            }
            const force = magnitude(sample);
            const shaken =
                force > threshold &&
                countPeaks(history, threshold) === PEAKS &&
                history.some(other => dot(other, sample) / force < -1);
            if (shaken) {
                firedAt = sample.t;
            }
            return shaken;
        },
        reading: () => ({ force: Math.max(0, ...history.map(magnitude)), peaks: countPeaks(history, threshold) }),
        reset() {
            history.length = 0;
            firedAt = -Infinity;
        },
    };
}
