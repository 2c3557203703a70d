import fc from 'fast-check';
import { ease, gravity, shakeAt, turn, withFootsteps } from '../../dev/motion/gestures';
import { add } from '../../src/engine/motion/vector';
import { BREAKS, pitches, runTilt, sampled, TILT_RULE } from './signals';

const RULE = { ...TILT_RULE, keepAngle: true, baseline: { pitch: 45, roll: 0 } };
const SIDEWAYS = { ...RULE, sideways: true };

const run = (samples, rule = RULE, options = {}) => runTilt(samples, rule, options);

/** The phone at the baseline, then at each [time, degrees from the baseline] in turn. */
const steps = (...changes) => pitches(45, ...changes.map(([at, degrees]) => [at, 45 + degrees]));

const walking = (motion, hz) => t => withFootsteps(motion(t), t, hz);

describe.each([
    { hz: 10, jitter: 0 },
    { hz: 10, jitter: 0.15 },
    { hz: 50, jitter: 0 },
    { hz: 50, jitter: 0.4 },
])('at $hz Hz with jitter $jitter', feed => {
    test('exactly the threshold triggers and exactly 10° under it releases, within the hold + 300 ms', () => {
        const cases = fc.record({
            angleDeg: fc.integer({ min: 20, max: 70 }),
            holdMs: fc.integer({ min: 300, max: 2000 }),
            pitch: fc.double({ min: -90, max: 90, noNaN: true }).filter(pitch => Math.abs(pitch) > 8),
            keepAngle: fc.boolean(),
            way: fc.constantFrom(1, -1),
            at: fc.integer({ min: 1000, max: 1100 }),
        });
        fc.assert(
            fc.property(cases, ({ angleDeg, holdMs, pitch, keepAngle, way, at }) => {
                const offset = t => (t < at ? 0 : t < at + 3000 ? angleDeg : angleDeg - 10);
                const samples = sampled(t => gravity(pitch + way * offset(t), 0), 7000, feed);
                const { trigger, release } = run(samples, {
                    ...RULE,
                    angleDeg,
                    holdMs,
                    keepAngle,
                    baseline: { pitch, roll: 0 },
                });
                expect([trigger.length, release.length]).toEqual([1, 1]);
                for (const delay of [trigger[0] - at, release[0] - at - 3000]) {
                    expect(delay).toBeGreaterThanOrEqual(holdMs);
                    expect(delay).toBeLessThanOrEqual(holdMs + 300);
                }
            }),
        );
    });

    test.each([
        ['a tenth of a degree under the threshold', steps([1000, 29.9])],
        ['a tilt shorter than the hold', steps([1000, -80], [1480, 0])],
        ['two short tilts', steps([1000, 40], [1400, 0], [1700, 40], [2100, 0])],
        ['a sideways shake', t => add(gravity(45, 0), shakeAt(t, 2))],
    ])('%s does not trigger', (_, motion) => {
        expect(run(sampled(motion, 4000, feed)).trigger).toEqual([]);
    });

    test.each([
        ['inside the 10° gap', steps([1000, 40], [2000, 20.1])],
        ['after a return shorter than the hold', steps([1000, 40], [2000, 0], [2400, 40])],
        ['while swinging from one side to the other', steps([1000, 40], [2000, -40])],
    ])('stays triggered %s', (_, motion) => {
        expect(run(sampled(motion, 5000, feed))).toMatchObject({ trigger: [expect.any(Number)], release: [] });
    });

    test.each([1.6, 2, 2.4])('footsteps at %d Hz neither trigger nor restart the hold', hz => {
        const near = sampled(walking(steps([0, -22]), hz), 20_000, feed);
        expect(run(near, { ...RULE, holdMs: 300 }).trigger).toEqual([]);

        const beyond = sampled(walking(steps([1000, -38]), hz), 3400, feed);
        expect(run(beyond, { ...RULE, holdMs: 2000 }).trigger).toHaveLength(1);
    });

    describe.each([
        [90, 400],
        [-90, 800],
        [90, 1500],
    ])('a turn of %d° in %d ms, reported 700 ms after it ends,', (degrees, ms) => {
        const turning = pitch => sampled(t => turn(gravity(pitch, 0), degrees * ease(t, 1000, ms)), 7000, feed);
        const rotationAt = t => (t < 1700 + ms ? 0 : (degrees + 360) % 360);

        test.each([false, true])('does not trigger, with sideways %s', sideways => {
            expect(run(turning(45), { ...RULE, holdMs: 300, sideways }, { rotationAt }).trigger).toEqual([]);
        });

        test('does not release', () => {
            const { trigger, release } = run(turning(80), { ...RULE, holdMs: 300 }, { rotationAt });
            expect([trigger.length, release.length]).toEqual([1, 0]);
        });
    });

    test('a turn that the display never follows counts as the change of pitch that it is', () => {
        const samples = sampled(t => turn(gravity(45, 0), 90 * ease(t, 1000, 500)), 4000, feed);
        expect(run(samples).trigger).toHaveLength(1);
    });

    test.each([
        [0, 30],
        [45, -30],
        [45, 70],
        [60, 30],
    ])('at a pitch of %d°, a roll of %d° counts only when sideways is on', (pitch, roll) => {
        const samples = sampled(t => gravity(pitch, t >= 1000 && t < 1800 ? roll : 0), 2600, feed);
        const baseline = { pitch, roll: 0 };
        expect(run(samples, { ...RULE, baseline }).trigger).toEqual([]);
        const { trigger, release } = run(samples, { ...SIDEWAYS, baseline });
        expect([trigger.length, release.length]).toEqual([1, 1]);
    });

    test('decides about ten times a second', () => {
        const { detector } = run([]);
        const readings = sampled(t => gravity(t / 1000 + 45, 0), 10_000, feed).map(sample => {
            detector.push(sample, 0, RULE);
            return detector.reading();
        });
        expect(Math.abs(new Set(readings).size - 100)).toBeLessThan(10);
    });
});

test.each([0, 90, 180, 270])('reads pitch and roll in screen axes at rotation %d', rotation => {
    const samples = sampled(() => gravity(10, -20, rotation), 1000);
    const { trigger } = run(samples, RULE, { rotationAt: () => rotation });
    const { detector } = run(samples, TILT_RULE, { rotationAt: () => rotation });
    expect(detector.readingAngle()).toEqual({ pitch: expect.closeTo(10), roll: expect.closeTo(-20) });
    expect(trigger).toEqual([500]);
});

test('at rotation 90 the top of the screen is the x axis', () => {
    const { detector } = run(
        sampled(() => ({ x: 1, y: 0, z: 1 }), 1000),
        TILT_RULE,
        { rotationAt: () => 90 },
    );
    expect(detector.readingAngle().pitch).toBeCloseTo(45);
});

test('tipping through flat on a jolting walk is not mistaken for a turn', () => {
    const samples = sampled(t => gravity(t < 1000 ? 25 : -10, t % 500 === 400 ? 28 : 0), 2000);
    expect(run(samples, { ...RULE, baseline: { pitch: 25, roll: 0 } }).trigger).toEqual([1500]);
});

test('a slight lean of an upright phone is not a roll', () => {
    const samples = sampled(() => turn(gravity(88, 0), 6), 4000);
    expect(run(samples, { ...SIDEWAYS, baseline: { pitch: 85, roll: 0 } }).trigger).toEqual([]);
});

test('the reading gives the leading axis, the signed offset and the hold', () => {
    const read = (motion, ms, rule) => run(sampled(motion, ms), rule).detector.reading();
    expect(read(steps([0, -40]), 300)).toEqual({ axis: 'pitch', offset: expect.closeTo(-40), hold: 0.6 });
    expect(read(() => gravity(50, 12), 300, SIDEWAYS)).toEqual({ axis: 'roll', offset: expect.closeTo(12), hold: 0 });
    expect(read(steps([0, 40]), 500).hold).toBe(0);
    expect(read(steps([0, 40], [1000, 0]), 1400).hold).toBe(0.8);
    expect(read(steps([0, 40]), 700, TILT_RULE)).toBeNull();
});

describe.each(BREAKS)('%s', (_, broken) => {
    const tilted = ms => sampled(steps([1000, 40], [3000, 0]), ms);

    test('restarts the hold and the wait for a reading angle', () => {
        expect(run(broken(tilted(1860), 1400)).trigger).toEqual([]);
        const angleBy = ms => run(broken(sampled(steps(), ms), 600), TILT_RULE).detector.readingAngle();
        expect([angleBy(1400), angleBy(1600)]).toEqual([null, { pitch: expect.closeTo(45), roll: 0 }]);
        expect(run(broken(tilted(2000), 1400)).trigger).toHaveLength(1);
    });

    test('leaves the shield triggered until a real release', () => {
        expect(run(broken(tilted(3400), 2000)).release).toEqual([]);
        const { trigger, release } = run(broken(tilted(3600), 2000));
        expect([trigger.length, release.length]).toEqual([1, 1]);
    });
});

test('a repeated or a lost sample does not restart the hold', () => {
    const samples = sampled(steps([1000, 40]), 2000, { hz: 10 });
    expect(run(samples.flatMap(sample => [sample, sample])).trigger).toEqual([1500]);
    expect(run(samples.filter(({ t }) => t !== 1300)).trigger).toEqual([1500]);
});

test('a new rule or rotation restarts the hold', () => {
    const samples = sampled(() => gravity(0, 0), 1000);
    const { detector } = run(samples.slice(0, 20));
    expect(run(samples.slice(20), { ...RULE }, { detector }).trigger).toEqual([900]);
    expect(run(samples, RULE, { rotationAt: t => (t < 400 ? 0 : 90) }).trigger).toEqual([900]);
});
