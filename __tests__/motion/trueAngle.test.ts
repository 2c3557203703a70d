import fc from 'fast-check';
import { ease, gravity } from '../../dev/motion/gestures';
import { anglesOf, offsetsOf, poseAt } from '../../src/engine/motion/pose';
import { degreesBetween } from '../../src/engine/motion/vector';
import { pitches, runTilt, sampled, TILT_RULE } from './signals';

const anyAngle = (limit = 180) => fc.double({ min: -limit, max: limit, noNaN: true });

const counts = (motion, ms, rule) => {
    const { trigger, release } = runTilt(sampled(motion, ms, { hz: 10 }), { ...TILT_RULE, ...rule });
    return [trigger.length, release.length];
};

describe.each([false, true])('with Keep one angle %s', keepAngle => {
    test('a screen tipped over, away from the reader, stays covered all the way to face down and back', () => {
        const motion = pitches(40, [2000, 80], [3000, 180, 20_000], [25_000, 80, 20_000], [46_000, 40]);
        expect(counts(motion, 45_900, { keepAngle })).toEqual([1, 0]);
        expect(counts(motion, 47_000, { keepAngle })).toEqual([1, 1]);
    });

    test.each([
        ['end over end', pitches(25, [2000, 180, 300])],
        ['like a page', t => gravity(25 - 25 * ease(t, 2000, 300), 180 * ease(t, 2000, 300))],
    ])('a phone laid face down %s is covered', (_, motion) => {
        expect(counts(motion, 60_000, { keepAngle })).toEqual([1, 0]);
    });

    test.each([30, 70])('with Sideways at %d°, rolling on to 170° does not uncover', angleDeg => {
        const motion = t => gravity(40, (t < 2000 ? 0 : 80) + 90 * ease(t, 3000, 20_000));
        expect(counts(motion, 25_000, { keepAngle, angleDeg, sideways: true })).toEqual([1, 0]);
    });

    test.each([-40, 40, -100])('on one’s back, reading is uncovered and a tilt of %d° is covered', degrees => {
        const motion = pitches(140, [30_000, 140 + degrees], [32_000, 140]);
        expect(counts(motion, 29_000, { keepAngle, sideways: true })).toEqual([0, 0]);
        expect(counts(motion, 34_000, { keepAngle, sideways: true })).toEqual([1, 1]);
    });

    test.each([
        ['held upright', t => gravity(t < 2000 ? 78 : 102, 0)],
        ['read lying on one’s side', t => gravity(5, t < 2000 ? 80 : 100)],
    ])('a phone %s may cross the vertical without a cover', (_, motion) => {
        expect(counts(motion, 5000, { keepAngle, sideways: true })).toEqual([0, 0]);
    });
});

test('tipping by any angle from any pitch reads as that angle', () => {
    fc.assert(
        fc.property(anyAngle(), anyAngle(179), (from, by) => {
            expect(offsetsOf(gravity(from + by, 0), gravity(from, 0)).pitch).toBeCloseTo(by, 3);
        }),
    );
});

test('any pose comes back from its stored angles', () => {
    fc.assert(
        fc.property(anyAngle(), anyAngle(), (pitch, roll) => {
            const pose = gravity(pitch, roll);
            expect(degreesBetween(poseAt(anglesOf(pose)), pose)).toBeLessThan(0.01);
        }),
    );
});

test.each([
    [38.5, -4.25],
    [-20, 60],
    [75, 20],
])('the pitch %d and roll %d that release 1.0 stored mean the same pose, with the glass up', (pitch, roll) => {
    const { x, y, z } = poseAt({ pitch, roll });
    const level = Math.hypot(x, z);
    const asReleased = [Math.atan2(y, level), Math.asin(-x / Math.max(level, 0.5))];
    expect(asReleased.map(radians => (radians * 180) / Math.PI)).toEqual([expect.closeTo(pitch), expect.closeTo(roll)]);
    expect(z).toBeGreaterThan(0);
});
