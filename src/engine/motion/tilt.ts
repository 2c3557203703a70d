import { record } from './history';
import { createHold } from './hold';
import { type Angles, anglesOf, offsetsOf, type Pose, poseAt, poseOf } from './pose';
import { createReadingAngle, type Second, secondOf } from './readingAngle';
import type { Rotation, SensorSample } from './sample';
import { facingChange, handFollowed } from './turn';
import { mean } from './vector';

export interface TiltRule {
    angleDeg: number;
    holdMs: number;
    sideways: boolean;
    /** The reading angle changes only when asked to. */
    keepAngle: boolean;
}

export interface TiltReading {
    /** Signed degrees from the reading angle, on the axis that counts most now. */
    offset: number;
    axis: keyof Angles;
    /** From 0 to 1 towards the trigger, or towards the release while triggered. */
    hold: number;
}

export interface TiltDetector {
    /** Decides at 10 Hz however fast it is fed. A new rule object restarts the hold. */
    push(sample: SensorSample, rotation: Rotation, rule: TiltRule): 'trigger' | 'release' | null;
    /** Null while the reading angle is being taken, as is `readingAngle`. */
    reading(): TiltReading | null;
    readingAngle(): Angles | null;
    /** Goes back to untriggered, and takes the `next` steady second, or the `latest` if that was steady. */
    takeAnew(second: 'next' | 'latest'): void;
}

export const RELEASE_GAP_DEG = 10;

const DECISION_MS = 100;
const HISTORY_MS = 1000;
/** About one footstep, over which a walker's accelerations cancel. */
const SMOOTHING_MS = 450;
/** The error of readings rounded to 0.001 g, which must not keep an exact angle from counting. */
const TOLERANCE_DEG = 0.08;

function leadingOffset(pose: Pose, from: Pose, { sideways }: TiltRule): Omit<TiltReading, 'hold'> {
    const offsets = offsetsOf(pose, from);
    const axis = sideways && Math.abs(offsets.roll) > Math.abs(offsets.pitch) ? 'roll' : 'pitch';
    return { axis, offset: offsets[axis] };
}

/** One for each spell of use, such as from an unlock to the next lock. With no angle given, it takes its own. */
export function createTiltDetector(given: Angles | null = null): TiltDetector {
    const history: SensorSample[] = [];
    const angle = createReadingAngle(given && poseAt(given));
    const hold = createHold();
    let display: Rotation | null = null;
    /** The rotation that says which edge is the top, for the hand that holds the phone. */
    let held: Rotation = 0;
    let lastRule: TiltRule | null = null;
    let second: Second | null = null;
    let reading: TiltReading | null = null;
    let triggerPose: Pose | null = null;
    let unbrokenSince = 0;
    let decidedAt = 0;

    function tiltUnderWay({ angleDeg }: TiltRule): boolean {
        const from = angle.pose();
        const tipping = from && second && !second.steady && facingChange(second.later, from) >= angleDeg / 2;
        return Boolean(tipping || reading?.hold);
    }

    function onRotation(rotation: Rotation, rule: TiltRule, now: number) {
        if (display === null) {
            held = rotation;
        } else if (!rule.keepAngle && !triggerPose && !tiltUnderWay(rule)) {
            angle.takeAnew(now);
        }
        display = rotation;
    }

    function judge(step: SensorSample[], from: Pose, rule: TiltRule, now: number) {
        const triggered = triggerPose !== null;
        const pose = poseOf(mean(step), held);
        const { heldMs, inZone } = hold.measure(step, held, triggerPose ?? from, each => {
            const degrees = Math.abs(leadingOffset(each, from, rule).offset);
            return triggered
                ? degrees <= rule.angleDeg - RELEASE_GAP_DEG + TOLERANCE_DEG
                : degrees >= rule.angleDeg - TOLERANCE_DEG;
        });
        const done = inZone && heldMs >= rule.holdMs;
        reading = { ...leadingOffset(pose, from, rule), hold: done ? 0 : Math.min(1, heldMs / rule.holdMs) };
        if (!done) {
            return null;
        }
        triggerPose = triggered ? null : pose;
        hold.restart(now);
        return triggered ? 'release' : 'trigger';
    }

    function decide(now: number, rotation: Rotation, rule: TiltRule) {
        const step = history.filter(sample => now - sample.t <= SMOOTHING_MS);
        if (held !== rotation && handFollowed(mean(step), rotation, held)) {
            held = rotation;
            hold.restart(now);
        }
        second = secondOf(history, held);
        angle.settle(second);
        if (!rule.keepAngle && !triggerPose) {
            angle.watchForPickUp(second);
            angle.follow(second, reading?.hold ? 0 : now - decidedAt);
        }
        decidedAt = now;
        reading = null;
        const from = angle.pose();
        if (!from) {
            hold.restart(now);
        }
        return from && judge(step, from, rule, now);
    }

    return {
        push(sample, rotation, rule) {
            const { t } = sample;
            const outcome = record(history, sample, HISTORY_MS);
            if (rotation !== display) {
                onRotation(rotation, rule, t);
            }
            if (outcome === 'broken' || rule !== lastRule) {
                lastRule = rule;
                hold.restart(t);
            }
            if (outcome === 'broken') {
                unbrokenSince = decidedAt = t;
                angle.restartClock(t);
            }
            if (outcome !== 'added') {
                return null;
            }
            // Decide on the sample nearest the due time, so that a slightly early one at 10 Hz is not skipped.
            const interval = t - history[history.length - 2]!.t;
            return t + interval / 2 < decidedAt + DECISION_MS ? null : decide(t, rotation, rule);
        },
        reading: () => reading,
        readingAngle() {
            const pose = angle.pose();
            return pose && anglesOf(pose);
        },
        takeAnew(which) {
            triggerPose = reading = null;
            hold.restart(decidedAt);
            angle.takeAnew(which === 'latest' ? Math.max(unbrokenSince, decidedAt - HISTORY_MS) : decidedAt);
            if (second?.t === decidedAt) {
                angle.settle(second);
            }
        },
    };
}
