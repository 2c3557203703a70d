import { ease, gravity } from '../../dev/motion/gestures';
import { createTiltDetector } from '../../src/engine/motion/tilt';

/** Samples `motion(t)` for `ms`. Jitter moves each timestamp by up to that share of the interval, repeatably. */
export function sampled(motion, ms, { hz = 50, jitter = 0 } = {}) {
    const interval = 1000 / hz;
    return Array.from({ length: Math.floor(ms / interval) + 1 }, (_, index) => {
        const t = Math.round(interval * (index + jitter * Math.sin(index * index)));
        return { ...motion(t), t };
    });
}

/** The ways a stream can break, each applied at time `at`. */
export const BREAKS = [
    ['a gap', (samples, at) => samples.map(one => (one.t < at ? one : { ...one, t: one.t + 300 }))],
    ['a backward timestamp', (samples, at) => samples.map(one => (one.t < at ? one : { ...one, t: one.t - 60_000 }))],
    ['a NaN', (samples, at) => samples.map(one => (one.t === at ? { ...one, y: NaN } : one))],
    ['an infinite value', (samples, at) => samples.map(one => (one.t === at ? { ...one, x: Infinity } : one))],
    ['a NaN timestamp', (samples, at) => samples.map(one => (one.t === at ? { ...one, t: NaN } : one))],
];

/** A phone at this pitch, which then moves to each [time, pitch, duration] in turn. */
export const pitches =
    (start, ...moves) =>
    t =>
        gravity(
            moves.reduce(
                (pitch, [at, to, ms]) => pitch + (to - pitch) * (ms ? ease(t, at, ms) : Number(t >= at)),
                start,
            ),
            0,
        );

export const TILT_RULE = { angleDeg: 30, holdMs: 500, sideways: false, keepAngle: false };

/** When the shield triggers and releases. With no `baseline` in the rule, the samples begin at an unlock. */
export function runTilt(samples, rule, { rotationAt = _ => 0, detector = createTiltDetector(rule.baseline) } = {}) {
    const result = { trigger: [], release: [], detector };
    samples.forEach(sample => result[detector.push(sample, rotationAt(sample.t), rule)]?.push(sample.t));
    return result;
}
