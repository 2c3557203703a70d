import { type Pose, poseOf } from './pose';
import type { Rotation, SensorSample } from './sample';
import { keepsFacing, startsTurn } from './turn';
import { mean } from './vector';

/** How long a turned phone waits for Android to report the new display rotation. */
const TURN_GRACE_MS = 1500;

/** Times how long the phone has stayed in the zone that triggers, or releases, the shield. */
export function createHold() {
    let restartedAt = 0;
    let heldSince: number | null = null;
    let turnedSince: number | null = null;

    function restart(now: number) {
        restartedAt = now;
        heldSince = turnedSince = null;
    }

    /** Until Android reports the new rotation, a turn to landscape reads as a tilt. */
    function awaitsRotation(step: SensorSample[], rotation: Rotation, from: Pose, now: number): boolean {
        // The later half of the step shows a turn sooner, and is still steadier than one sample.
        const poses = [step, step.slice(Math.floor(step.length / 2))].map(part => poseOf(mean(part), rotation));
        const isTurned = turnedSince === null ? startsTurn : keepsFacing;
        if (!poses.some(pose => isTurned(pose, from))) {
            return false;
        }
        turnedSince ??= now;
        return now - turnedSince < TURN_GRACE_MS;
    }

    return {
        restart,
        /** `step` is the samples of the last footstep, and `from` the pose that the phone came from. */
        measure(step: SensorSample[], rotation: Rotation, from: Pose, inZone: (pose: Pose) => boolean) {
            const newest = step[step.length - 1]!;
            const counts = (sample: SensorSample) => sample.t >= restartedAt && inZone(poseOf(sample, rotation));
            const smoothedIn = inZone(poseOf(mean(step), rotation));
            const newestIn = counts(newest);

            // The mean says whether the phone is in the zone. Raw samples say since when, so smoothing adds no delay.
            if (smoothedIn) {
                heldSince ??= step.find(counts)?.t ?? null;
            } else if (!newestIn && heldSince !== null) {
                restart(newest.t);
            }
            if (heldSince !== null && awaitsRotation(step, rotation, from, newest.t)) {
                heldSince = newest.t;
            }
            return { heldMs: newest.t - (heldSince ?? newest.t), inZone: smoothedIn && newestIn };
        },
    };
}
