import type { SensorSample } from './sample';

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
