/** Samples `motion(t)` for `ms`. Jitter moves each timestamp by up to that share of the interval, repeatably. */
export function sampled(motion, ms, { hz = 50, jitter = 0 } = {}) {
    const interval = 1000 / hz;
    return Array.from({ length: Math.floor(ms / interval) + 1 }, (_, index) => {
        const t = Math.round(interval * (index + jitter * Math.sin(index * index)));
        return { ...motion(t), t };
    });
}

/** Goes smoothly from 0 at `start` to 1 after `ms`. */
export function ease(t, start, ms) {
    const part = Math.max(0, Math.min(1, (t - start) / ms));
    return part * part * (3 - 2 * part);
}

/** The ways a stream can break, each applied at time `at`. */
export const BREAKS = [
    ['a gap', (samples, at) => samples.map(one => (one.t < at ? one : { ...one, t: one.t + 300 }))],
    ['a backward timestamp', (samples, at) => samples.map(one => (one.t < at ? one : { ...one, t: one.t - 60_000 }))],
    ['a NaN', (samples, at) => samples.map(one => (one.t === at ? { ...one, y: NaN } : one))],
    ['an infinite value', (samples, at) => samples.map(one => (one.t === at ? { ...one, x: Infinity } : one))],
    ['a NaN timestamp', (samples, at) => samples.map(one => (one.t === at ? { ...one, t: NaN } : one))],
];
