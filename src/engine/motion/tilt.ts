import { record } from './history';
import { keepsIncline, poseOf, startsTurn, type Pose } from './pose';
import type { Rotation, SensorSample } from './sample';
import { mean } from './vector';

export type { Pose };

export interface TiltRule {
    angleDeg: number;
    holdMs: number;
    sideways: boolean;
    baseline: Pose;
}

export interface TiltReading {
    /** Signed degrees from the baseline, to a tenth, on the axis that counts most now. */
    offset: number;
    axis: 'pitch' | 'roll';
    /** From 0 to 1 towards the trigger, or towards the release while triggered. */
    hold: number;
}

export interface TiltDetector {
    /** Decides at 10 Hz however fast it is fed. A null rule only tracks the pose; a new object restarts the hold. */
    push(sample: SensorSample, rotation: Rotation, rule: TiltRule | null): 'trigger' | 'release' | null;
    /** The same object until a decision changes it. */
    reading(): TiltReading | null;
    /** The mean of the last second, or null until that much has been seen. */
    restingPose(): Pose | null;
    /** Goes back to untriggered and keeps the pose history, for a new baseline. */
    release(): void;
    /** Forgets everything, for when the sensor stops. */
    reset(): void;
}

export const RELEASE_GAP_DEG = 10;

const DECISION_MS = 100;
const RESTING_MS = 1000;
/** Ten samples at 10 Hz, with jitter. */
const MIN_RESTING_MS = 850;
/** About one footstep, over which a walker's accelerations cancel. */
const SMOOTHING_MS = 450;
/** How long a turned phone waits for Android to report the new display rotation. */
const TURN_GRACE_MS = 1500;
/** The error of readings rounded to 0.001 g, which must not keep an exact angle from counting. */
const TOLERANCE_DEG = 0.08;

/** Whether pitch, which ends at ±90°, can get `angleDeg` above and below the baseline. */
export function reachable(baselinePitch: number, angleDeg: number): { raise: boolean; lower: boolean } {
    const room = 90 - angleDeg + TOLERANCE_DEG;
    return { raise: baselinePitch <= room, lower: baselinePitch >= -room };
}

function leadingAxis(pose: Pose, { sideways, baseline }: TiltRule): TiltReading['axis'] {
    return sideways && Math.abs(pose.roll - baseline.roll) > Math.abs(pose.pitch - baseline.pitch) ? 'roll' : 'pitch';
}

/** Whether a pose is in the trigger zone or, once triggered, in the release zone. */
function inZone(pose: Pose, rule: TiltRule, triggered: boolean): boolean {
    const axis = leadingAxis(pose, rule);
    const angle = Math.abs(pose[axis] - rule.baseline[axis]);
    return triggered
        ? angle <= rule.angleDeg - RELEASE_GAP_DEG + TOLERANCE_DEG
        : angle >= rule.angleDeg - TOLERANCE_DEG;
}

export function createTiltDetector(): TiltDetector {
    const history: SensorSample[] = [];
    let rotation: Rotation = 0;
    let lastRule: TiltRule | null = null;
    let reading: TiltReading | null = null;
    let triggerPose: Pose | null = null;
    let decisionDue = 0;
    let unbrokenSince = 0;
    let restartedAt = 0;
    let heldSince: number | null = null;
    let turnedSince: number | null = null;

    function restartHold(now: number) {
        restartedAt = now;
        heldSince = null;
        turnedSince = null;
        if (reading && reading.hold > 0) {
            reading = { ...reading, hold: 0 };
        }
    }

    /** Until Android reports the new rotation, a turn to landscape reads as a tilt. */
    function awaitsRotation(step: SensorSample[], from: Pose, now: number): boolean {
        // The later half of the step shows a turn sooner, and is still steadier than one sample.
        const poses = [step, step.slice(Math.floor(step.length / 2))].map(part => poseOf(mean(part), rotation));
        const isTurned = turnedSince === null ? startsTurn : keepsIncline;
        if (!poses.some(pose => isTurned(pose, from))) {
            return false;
        }
        turnedSince ??= now;
        return now - turnedSince < TURN_GRACE_MS;
    }

    function decide(newest: SensorSample, rule: TiltRule) {
        const { t } = newest;
        const triggered = triggerPose !== null;
        const step = history.filter(sample => t - sample.t <= SMOOTHING_MS);
        const pose = poseOf(mean(step), rotation);
        const counts = (sample: SensorSample) =>
            sample.t >= restartedAt && inZone(poseOf(sample, rotation), rule, triggered);
        const smoothedIn = inZone(pose, rule, triggered);
        const newestIn = counts(newest);

        // The mean says whether the phone is in the zone. Raw samples say since when, so smoothing adds no delay.
        if (smoothedIn) {
            heldSince ??= step.find(counts)?.t ?? null;
        } else if (!newestIn && heldSince !== null) {
            restartHold(t);
        }
        if (heldSince !== null && awaitsRotation(step, triggerPose ?? rule.baseline, t)) {
            heldSince = t;
        }

        const hold = heldSince === null ? 0 : Math.min(1, (t - heldSince) / rule.holdMs);
        const axis = leadingAxis(pose, rule);
        const offset = Math.round((pose[axis] - rule.baseline[axis]) * 10) / 10 || 0;
        if (offset !== reading?.offset || axis !== reading.axis || hold !== reading.hold) {
            reading = { offset, axis, hold };
        }
        if (hold < 1 || !smoothedIn || !newestIn) {
            return null;
        }
        triggerPose = triggered ? null : pose;
        restartHold(t);
        return triggered ? 'release' : 'trigger';
    }

    return {
        push(sample, displayRotation, rule) {
            const outcome = record(history, sample, RESTING_MS);
            if (outcome === 'broken' || displayRotation !== rotation || rule !== lastRule) {
                rotation = displayRotation;
                lastRule = rule;
                restartHold(sample.t);
            }
            if (outcome === 'broken') {
                unbrokenSince = sample.t;
                decisionDue = sample.t + DECISION_MS;
            }
            if (!rule) {
                reading = null;
            }
            if (!rule || outcome !== 'added') {
                return null;
            }
            // Decide on the sample nearest the due time, so that a slightly early one at 10 Hz is not skipped.
            const interval = sample.t - history[history.length - 2]!.t;
            if (sample.t + interval / 2 < decisionDue) {
                return null;
            }
            decisionDue = sample.t + DECISION_MS;
            return decide(sample, rule);
        },
        reading: () => reading,
        restingPose() {
            const newest = history[history.length - 1];
            return newest && newest.t - unbrokenSince >= MIN_RESTING_MS ? poseOf(mean(history), rotation) : null;
        },
        release() {
            triggerPose = null;
            restartHold(history[history.length - 1]?.t ?? 0);
        },
        reset() {
            history.length = 0;
            triggerPose = null;
            reading = null;
        },
    };
}
