import { MAX_GAP_MS } from '../../src/engine/motion/history';
import type { SensorSample } from '../../src/engine/motion/sample';
import { magnitude } from '../../src/engine/motion/vector';

/** A phone's clock may be set back during a recording, but not for more than this share of its rows. */
const MAX_BACKWARD = 0.02;

function median(values: number[]): number {
    const finite = values.filter(Number.isFinite).sort((a, b) => a - b);
    return finite[Math.floor(finite.length / 2)] ?? NaN;
}

const stepsOf = (samples: SensorSample[]) => samples.slice(1).map(({ t }, index) => t - samples[index]!.t);

export const oldestFirst = (samples: SensorSample[]) =>
    median(stepsOf(samples).filter(Boolean)) < 0 ? [...samples].reverse() : samples;

/** Throws on numbers that parse well, but would replay as a recording in which nothing happens. */
export function checkPlausible(samples: SensorSample[]) {
    const steps = stepsOf(samples);
    const changes = steps.filter(Boolean);
    const interval = median(changes);
    const backward = changes.filter(step => step < 0).length;
    const force = median(samples.map(magnitude));
    const advance = `t advances by about ${Number(interval.toPrecision(2))} a row`;

    if (changes.length < Math.floor(steps.length / 2)) {
        const repeats = `t is unchanged in ${steps.length - changes.length} of ${samples.length} rows`;
        throw new Error(`${repeats}: it has been rounded, as a spreadsheet does. Export it with all its digits`);
    }
    if (backward > Math.max(1, MAX_BACKWARD * steps.length)) {
        throw new Error(`t goes backwards in ${backward} of ${samples.length} rows: sort the rows by t`);
    }
    if (interval < 1) {
        throw new Error(`${advance}, which looks like seconds: give it in milliseconds, or head the column "t (s)"`);
    }
    if (interval > MAX_GAP_MS) {
        throw new Error(`${advance}: it must be in milliseconds, with rows at most ${MAX_GAP_MS} ms apart`);
    }
    if (force > 8) {
        throw new Error(`the usual magnitude is ${force.toFixed(1)}: x, y and z must be in g, or be headed "x (m/s²)"`);
    }
    if (force < 0.5) {
        throw new Error(`the usual magnitude is ${force.toFixed(1)}: x, y and z must be in g, with gravity included`);
    }
}
