import type { SensorSample } from './sample';
import { add, type Vector } from './vector';

/** A longer silence is a gap. At 10 Hz it forgives one lost sample, however late the next one is. */
export const MAX_GAP_MS = 280;

/**
 * Adds a sample to `history`, which keeps the last `spanMs`, oldest first.
 * A gap, a backward timestamp or a non-finite value breaks the stream, and everything before it is forgotten.
 */
export function record(history: SensorSample[], sample: SensorSample, spanMs: number): 'added' | 'repeated' | 'broken' {
    if (!Number.isFinite(sample.x + sample.y + sample.z + sample.t)) {
        history.length = 0;
        return 'broken';
    }
    const elapsed = sample.t - (history[history.length - 1]?.t ?? -Infinity);
    if (elapsed === 0) {
        return 'repeated';
    }
    const broken = elapsed < 0 || elapsed > MAX_GAP_MS;
    if (broken) {
        history.length = 0;
    }
    history.push(sample);
    while (sample.t - history[0]!.t > spanMs) {
        history.shift();
    }
    return broken ? 'broken' : 'added';
}

/** Evenly spaced readings, interpolated between two or more samples in time order. */
export function resample(samples: readonly SensorSample[], stepMs: number): Vector[] {
    const even: Vector[] = [];
    let t = samples[0]?.t ?? 0;
    for (let index = 1; index < samples.length; index++) {
        const from = samples[index - 1]!;
        const to = samples[index]!;
        for (; t <= to.t; t += stepMs) {
            even.push(add(from, add(to, from, -1), (t - from.t) / (to.t - from.t)));
        }
    }
    return even;
}
