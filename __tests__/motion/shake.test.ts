import fc from 'fast-check';
import { clipped, tip } from '../../bench/motionVariants';
import { ease, gravity, shakeAt, turn } from '../../dev/motion/gestures';
import { replayShakes } from '../../dev/motion/replay';
import { createShakeDetector } from '../../src/engine/motion/shake';
import { add, ZERO } from '../../src/engine/motion/vector';
import { BREAKS, sampled } from './signals';

const HELD = gravity(40, 0);
const FLAT = gravity(0, 0);

const wave = (t, hz, cycles = 0) => Math.sin(2 * Math.PI * ((hz * t) / 1000 + cycles));
const shaking =
    (peakG, from = 0, to = Infinity) =>
    t =>
        t >= from && t < to ? add(HELD, shakeAt(t - from, peakG)) : HELD;
const firesAt = samples => ['low', 'medium', 'high'].filter(level => replayShakes(samples, level).length > 0);

function readings(samples, sensitivity) {
    const detector = createShakeDetector();
    return samples.map(sample => {
        detector.push(sample, sensitivity);
        return detector.reading();
    });
}

test.each([
    [1.75, []],
    [1.85, ['high']],
    [2.25, ['high']],
    [2.35, ['medium', 'high']],
    [2.75, ['medium', 'high']],
    [2.85, ['low', 'medium', 'high']],
])('peaks of %d g fire at %j', (peak, levels) => {
    const size = Math.sqrt(peak ** 2 - 1);
    expect(firesAt(sampled(t => ({ x: size * wave(t, 5, 0.25), y: 0, z: 1 }), 1000))).toEqual(levels);
});

test('it takes three peaks', () => {
    const strokes = count => sampled(t => ({ x: t < count * 125 ? 3.5 * wave(t, 4) : 0, y: 0, z: 1 }), 2000);
    expect(firesAt(strokes(2))).toEqual([]);
    expect(firesAt(strokes(3))).toHaveLength(3);
});

test('the peaks must fall within 800 ms', () => {
    const swinging = hz => sampled(t => ({ x: 2.15 * wave(t, hz), y: 0, z: 1 }), 2000);
    expect(replayShakes(swinging(1.05))).toEqual([]);
    expect(replayShakes(swinging(1.3))).toHaveLength(1);
});

test('a notch does not split a peak', () => {
    const samples = [1, 3, 2, 3, 2, 3, 1].map((z, index) => ({ x: 0, y: 0, z, t: index * 20 }));
    expect(readings(samples, 'medium').at(-1).peaks).toBe(1);
});

test('any line, oval or circle fires, at any angle, pace and sample rate, even clipped at 2 g on High', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const cases = fc.record({
        size: between(2.8, 6),
        roundness: between(0, 1),
        pace: between(2.5, 7),
        angles: fc.tuple(fc.nat(359), fc.nat(359)),
        feed: fc.record({ hz: fc.constantFrom(40, 50, 100), jitter: between(0, 0.3) }),
    });
    fc.assert(
        fc.property(cases, ({ size, roundness, pace, angles, feed }) => {
            const oval = t => ({ x: size * wave(t, pace), y: roundness * size * wave(t, pace, 0.25), z: 0 });
            const samples = sampled(t => add(HELD, tip(turn(oval(t), angles[0]), angles[1])), 1500, feed);
            expect(replayShakes(samples, 'medium')).toHaveLength(1);
            expect(replayShakes(clipped(samples), 'high')).toHaveLength(1);
        }),
    );
});

test('High works when a shake saturates a single axis, along gravity or across it', () => {
    for (const axis of ['x', 'z']) {
        const samples = clipped(sampled(t => add(FLAT, { ...ZERO, [axis]: 4 * wave(t, 4) }), 1000));
        expect(firesAt(samples)).toEqual(['high']);
    }
});

/** A runner is pushed up during each footfall and weightless between them. */
const footfall = t => 3.1 * Math.max(0, wave(t, 2.9));
const bounce = (t, size) => 1 + size * wave(t, 3);
const shove = t => (t < 600 ? 3.5 * Math.max(0, wave(t, 5)) : 0);
const knock = t => 6 * Math.exp(-(t % 240) / 30) * wave(t % 240, 25, 0.25);
const BOUNCES = { 400: { x: 2, y: 7, z: 1 }, 600: { x: -1, y: -5, z: 0 }, 800: { x: 1, y: 3, z: 2 } };

test.each([
    ['running with the phone in hand', t => ({ x: 0.8 * wave(t, 1.45), y: footfall(t), z: 0 })],
    [
        'running with it in a pocket',
        t => ({ x: 1.5 * wave(t, 8.7), y: footfall(t) + 1.2 * wave(t, 1.45), z: 1.4 * wave(t, 5.8) }),
    ],
    ['a springy run', t => ({ x: 0, y: bounce(t, 1.8), z: 0 })],
    ['a springy run with a jolt', t => ({ x: 0, y: t === 920 ? -1.3 : bounce(t, 1.8), z: 0 })],
    ['a run with a hard leg swing', t => ({ x: 1.2 + 0.9 * wave(t, 6), y: bounce(t, 2.3), z: 0 })],
    ['being jostled from three sides', t => add(FLAT, turn({ ...ZERO, x: shove(t) }, 120 * Math.floor(t / 200)))],
    ['knocking on the table', t => ({ x: 0, y: 0, z: 1 + knock(t) })],
    ['a drop that bounces', t => BOUNCES[t] ?? (t < 800 ? ZERO : FLAT)],
    ['rattling in a mount', t => ({ x: 3 * wave(t, 14), y: 0, z: 1 })],
])('%s makes three peaks and fires at no sensitivity', (_, motion) => {
    const samples = sampled(motion, 10_000);
    expect(readings(samples, 'medium').map(({ peaks }) => peaks)).toContain(3);
    expect(firesAt(samples)).toEqual([]);
});

test('user report: Signal-Android: picking the phone up, walking and a knock fire at no sensitivity', () => {
    const snatch = t => {
        const up = gravity(50 * ease(t, 500, 500), 0);
        return add(up, up, t >= 500 && t < 1000 ? 3 * wave(t, 2) : 0);
    };
    const walk = t => ({ x: 0.3 * wave(t, 1), y: 1 + 0.9 * wave(t, 2), z: 0.2 * wave(t, 4) });
    for (const motion of [snatch, walk, t => ({ x: 0, y: 0, z: 1 + knock(t) })]) {
        expect(firesAt(sampled(motion, 2000))).toEqual([]);
    }
});

test('a shake inside the cooldown is ignored, and one that outlasts it fires again', () => {
    const twice = sampled(t => (t < 1000 ? shaking(3.5, 0, 600) : shaking(3.5, 1500, 2200))(t), 5000);
    expect(replayShakes(twice)).toHaveLength(1);

    const [first, second] = replayShakes(sampled(shaking(3.5), 3000));
    expect(second - first).toBeGreaterThanOrEqual(2000);
    expect(second - first).toBeLessThan(2150);
});

describe.each(BREAKS)('%s', (_, broken) => {
    test('forgets the peaks before it', () => {
        const samples = sampled(shaking(3.5, 0, 450), 1000);
        expect(replayShakes(samples)).toHaveLength(1);
        expect(replayShakes(broken(samples, 220))).toEqual([]);
    });

    test('neither ends nor lengthens the cooldown', () => {
        expect(replayShakes(broken(sampled(shaking(3.5), 1800), 600))).toHaveLength(1);
        expect(replayShakes(broken(sampled(shaking(3.5), 2600), 600))).toHaveLength(2);
    });
});

test('the reading holds the strongest force and the peaks for 800 ms', () => {
    const seen = readings(
        sampled(t => ({ x: 0, y: 0, z: { 100: 3, 300: 2.5 }[t] ?? 1 }), 1200),
        'medium',
    );
    expect([900, 920, 1120].map(t => seen[t / 20])).toEqual([
        { force: 3, peaks: 2 },
        { force: 2.5, peaks: 1 },
        { force: 1, peaks: 0 },
    ]);
});

test('reset() forgets the reading and the cooldown', () => {
    const detector = createShakeDetector();
    const fired = samples => samples.filter(sample => detector.push(sample, 'medium'));
    const samples = sampled(shaking(3.5), 1200);
    expect(fired(samples.slice(0, 30))).toHaveLength(1);
    detector.reset();
    expect(detector.reading()).toEqual({ force: 0, peaks: 0 });
    expect(fired(samples.slice(30))).toHaveLength(1);
});
