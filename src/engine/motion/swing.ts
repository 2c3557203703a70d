import { resample } from './history';
import type { SensorSample } from './sample';
import { add, dot, magnitude, mean, ZERO, type Vector } from './vector';

const STEP_MS = 20;

/** A runner in flight reads 0 g. Only a hand pulls the phone back as hard as gravity. */
const STROKE_G = 1;
const STROKE_MS = 40;

/** A 9 Hz swing keeps this likeness over one step. Anything faster is an impact or a rattle. */
const MIN_SMOOTHNESS = 0.4;

/** A swing along any line or oval mirrors itself perfectly, at 1. Noise scores 0. */
const MIN_MIRRORING = 0.65;

/** The more a movement leans one way, as running does, the cleaner its rhythm has to be. */
const MIRRORING_LEAD = 0.05;

/** Whether the phone was driven both ways along the direction of its widest swing. */
function hasReturnStroke(readings: Vector[], swing: Vector[]): boolean {
    const widest = swing.reduce((a, b) => (dot(b, b) > dot(a, a) ? b : a));
    const needed = STROKE_G * magnitude(widest);
    return [1, -1].every(
        way => readings.filter(reading => way * dot(reading, widest) >= needed).length * STEP_MS >= STROKE_MS,
    );
}

/** How a swing compares with itself `lag` steps earlier: 1 is the same, -1 its exact opposite. */
function likeness(swing: Vector[], lag: number): number {
    let shared = 0;
    let energy = 0;
    for (let index = lag; index < swing.length; index++) {
        const now = swing[index]!;
        const before = swing[index - lag]!;
        shared += dot(now, before);
        energy += dot(now, now) + dot(before, before);
    }
    return (2 * shared) / energy;
}

/** How nearly each stroke is the opposite of the one before, at the stroke length that fits best. */
function mirroring(swing: Vector[]): number {
    let best = 0;
    for (let lag = 1; lag <= swing.length / 2; lag++) {
        best = Math.max(best, -likeness(swing, lag));
    }
    return best;
}

/** 1 when all the force points one way, as footfalls do, and 0 when it is balanced. */
function oneSidedness(readings: Vector[]): number {
    const net = readings.reduce((sum, reading) => add(sum, reading, magnitude(reading)), ZERO);
    return magnitude(net) / readings.reduce((sum, reading) => sum + dot(reading, reading), 0);
}

/** Tells a hand going back and forth from running, knocks and drops, whichever way the phone is held. */
export function isBackAndForth(samples: readonly SensorSample[]): boolean {
    const readings = resample(samples, STEP_MS);
    const centre = mean(readings);
    const swing = readings.map(reading => add(reading, centre, -1));
    return (
        hasReturnStroke(readings, swing) &&
        likeness(swing, 1) >= MIN_SMOOTHNESS &&
        mirroring(swing) >= Math.max(MIN_MIRRORING, oneSidedness(readings) + MIRRORING_LEAD)
    );
}
