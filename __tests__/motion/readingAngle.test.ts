import { PLACE_NAMES, syntheticDay } from '../../dev/motion/days';
import { ease, gravity, turn, withFootsteps } from '../../dev/motion/gestures';
import { pitches, runTilt, sampled, TILT_RULE } from './signals';

const KEEP = { ...TILT_RULE, keepAngle: true };

describe.each([
    { hz: 10, jitter: 0.15 },
    { hz: 50, jitter: 0.4 },
])('at $hz Hz', feed => {
    /** How often the shield triggered and released, and the reading pitch at the end. */
    function after(ms, motion, { rule = TILT_RULE, ...options } = {}) {
        const { trigger, release, detector } = runTilt(sampled(motion, ms, feed), rule, options);
        return [trigger.length, release.length, detector.readingAngle()?.pitch];
    }
    const about = pitch => expect.closeTo(pitch, -0.5);

    describe('an unlock', () => {
        test('takes the first steady second, and not the lift that came before it', () => {
            expect(after(700, pitches(40))).toEqual([0, 0, undefined]);
            expect(after(1000, pitches(40))).toEqual([0, 0, about(40)]);
            expect(after(2600, pitches(-30, [0, 60, 1500]))).toEqual([0, 0, about(60)]);
        });

        test('waits three seconds at most', () => {
            const restless = t => gravity(t / 50, 0);
            expect(after(2800, restless)).toEqual([0, 0, undefined]);
            expect(after(3200, restless)).toEqual([0, 0, expect.closeTo(57, -1)]);
        });

        test('finds a walker’s hand steady', () => {
            expect(after(1500, t => withFootsteps(gravity(30, 0), t, 2))[2]).toBeCloseTo(30, -1);
        });
    });

    describe('a phone that lay flat and still', () => {
        test.each([0, 600, 2000, 4000])('is raised in %d ms without a cover, and tilts from there', ms => {
            const motion = pitches(0, [5000, 55, ms], [12_000, 10]);
            expect(after(11_900, motion).slice(0, 2)).toEqual([0, 0]);
            expect(after(13_000, motion)[0]).toBe(1);
        });

        test('is covered when lowered', () => {
            expect(after(20_000, pitches(0, [5000, -40, 500]))).toEqual([1, 0, about(0)]);
        });

        test('is covered when turned over', () => {
            expect(after(20_000, pitches(0, [5000, 180, 1000]))).toEqual([1, 0, about(0)]);
        });

        test('under the cover keeps its angle when raised', () => {
            expect(after(20_000, pitches(40, [2000, 0], [9000, 85, 300]))).toEqual([1, 0, about(40)]);
        });

        test('is not one that is carried flat', () => {
            const motion = pitches(0, [9000, 40, 400]);
            expect(after(10_500, t => (t < 3000 ? motion(t) : withFootsteps(motion(t), t, 2)))[0]).toBe(1);
        });
    });

    describe('the angle follows the hand', () => {
        test('with a time constant of 10 s', () => {
            expect(after(13_000, pitches(40, [2000, 60]))).toEqual([0, 0, about(60 - 20 / Math.E)]);
        });

        test('through a slouch of 60° in a minute', () => {
            expect(after(120_000, pitches(20, [2000, 80, 60_000]))).toEqual([0, 0, about(80)]);
        });

        test.each([40, -40])('but not through a tilt of %d° made over 3 s', degrees => {
            const even = t => gravity(50 + degrees * Math.max(0, Math.min(1, (t - 2000) / 3000)), 0);
            expect(after(5500, even)[0]).toBe(1);
            expect(after(5500, pitches(50, [2000, 50 + degrees, 3000]))[0]).toBe(1);
        });

        test('but not during a long hold at the threshold', () => {
            expect(after(4400, pitches(40, [2000, 70]), { rule: { ...TILT_RULE, holdMs: 2000 } })[0]).toBe(1);
        });

        test('but never while covered, even just outside the release', () => {
            expect(after(300_000, pitches(40, [2000, 80], [4000, 62]))).toEqual([1, 0, about(40)]);
        });
    });

    describe('a display rotation', () => {
        const landscapeFrom = at => ({ rotationAt: t => (t < at ? 0 : 90) });

        test.each([false, true])('by an app leaves an unmoved phone bare, with sideways %s', sideways => {
            const rule = { ...TILT_RULE, sideways };
            expect(after(20_000, pitches(45), { rule, ...landscapeFrom(3000) })[0]).toBe(0);
        });

        test.each([500, 5000])('by an app is followed by the hand %d ms later, without a cover', ms => {
            const motion = t => turn(gravity(50, 0), 90 * ease(t, 3000 + ms, 800));
            expect(after(20_000, motion, landscapeFrom(3000))).toEqual([0, 0, about(50)]);
        });

        test('by an app leaves the shield working', () => {
            expect(after(9000, pitches(45, [8000, 5]), landscapeFrom(3000))[0]).toBe(1);
        });

        test('takes the angle at which the turned phone is held', () => {
            const motion = t => turn(pitches(30, [3900, 75, 500])(t), 90 * ease(t, 3000, 600));
            expect(after(9000, motion, landscapeFrom(3800))).toEqual([0, 0, about(75)]);
            expect(after(9000, motion, { rule: KEEP, ...landscapeFrom(3800) })).toEqual([1, 0, about(30)]);
        });

        test.each([3600, 3900, 9000])('at %d ms neither swallows nor ends a tilt', at => {
            expect(after(20_000, pitches(15, [3000, 75, 800]), landscapeFrom(at))).toEqual([1, 0, about(15)]);
        });
    });

    test.each([
        ['a pick-up', pitches(0, [5000, 55, 600]), 0],
        ['a slouch', pitches(20, [2000, 80, 60_000]), 20],
    ])('with Keep one angle, %s is a tilt', (_, motion, pitch) => {
        expect(after(70_000, motion, { rule: KEEP })).toEqual([1, 0, about(pitch)]);
    });

    test.each(['next', 'latest'])('asked for the %s second in mid-movement, it waits for a steady one', which => {
        const samples = sampled(pitches(40, [2000, 0], [2800, -30, 600]), 9000, feed);
        const { detector, trigger } = runTilt(samples.splice(0, 3.3 * feed.hz), KEEP);
        detector.takeAnew(which);
        expect([trigger.length, detector.reading()]).toEqual([1, null]);
        expect(runTilt(samples, KEEP, { detector })).toMatchObject({ trigger: [], release: [] });
        expect(detector.readingAngle().pitch).toBeCloseTo(-30, -0.5);
    });
});

test.each(PLACE_NAMES)(
    'a synthetic %s day is the same each time, and triggers less often than with one angle',
    place => {
        const day = syntheticDay(place, 1);
        const triggers = rule => day.flatMap(spell => runTilt(spell.samples, rule, spell).trigger).length;
        expect(syntheticDay(place, 1).at(-1).samples).toEqual(day.at(-1).samples);
        expect(triggers(TILT_RULE)).toBeLessThan(triggers({ ...KEEP, baseline: { pitch: 40, roll: 0 } }));
    },
);
