import { facingOf, pitchOf, type Pose, poseOf } from './pose';
import type { Rotation, SensorSample } from './sample';
import { add, degreesBetween, dot, mean, unit } from './vector';

/** Ten samples at 10 Hz, with jitter. */
const FULL_SECOND_MS = 850;
/** A hand that never settles is taken as it is after this long. */
const LONGEST_WAIT_MS = 3000;
const FOLLOW_MS = 10_000;
/** Between the halves of a second. Each is about one footstep, so a walker's hand can be steady too. */
const STEADY_DEG = 5;

/** A camera bump or a case leaves a phone on a table this far from level. */
const FLAT_DEG = 8;
/** The root mean square of what a phone on a table feels besides gravity. */
const STILL_G = 0.03;
const RAISED_DEG = 15;
/** A phone that has been off the table for longer is being carried flat, and raising it is a tilt. */
const PICK_UP_MS = 3000;
const FACE_DOWN_DEG = -75;

/** What the phone did over the last second. */
export interface Second {
    t: number;
    earlier: Pose;
    later: Pose;
    steady: boolean;
    /** Face up, flat and still. */
    lying: boolean;
}

/** Takes two or more samples. */
export function secondOf(samples: SensorSample[], rotation: Rotation): Second {
    const half = Math.floor(samples.length / 2);
    const earlier = poseOf(mean(samples.slice(0, half)), rotation);
    const later = poseOf(mean(samples.slice(half)), rotation);
    const { t } = samples[samples.length - 1]!;
    return {
        t,
        earlier,
        later,
        steady: degreesBetween(earlier, later) <= STEADY_DEG,
        lying: t - samples[0]!.t >= FULL_SECOND_MS && facingOf(later) >= 90 - FLAT_DEG && isStill(samples),
    };
}

function isStill(samples: SensorSample[]): boolean {
    const centre = mean(samples);
    const power = samples.reduce((sum, sample) => sum + dot(sample, sample), 0) / samples.length;
    return power - dot(centre, centre) <= STILL_G ** 2;
}

/** The pose that tilts are measured from. Without one to start with, it takes the first steady second. */
export function createReadingAngle(initial: Pose | null) {
    let pose = initial;
    let waitingSince = 0;
    let lastLyingAt = -Infinity;
    let beforePickUp: Pose | null = null;

    /** `since` is the earliest time at which the steady second may have begun. */
    function takeAnew(since: number, onTable: Pose | null = null) {
        pose = null;
        beforePickUp = onTable;
        restartClock(since);
    }

    function restartClock(now: number) {
        waitingSince = now;
        lastLyingAt = -Infinity;
    }

    return {
        /** Null while it is being taken. */
        pose: () => pose,
        takeAnew,
        restartClock,
        /** Takes the pose that is being waited for, if this second will do. */
        settle({ t, earlier, later, steady }: Second) {
            if (!pose && t - waitingSince >= (steady ? FULL_SECOND_MS : LONGEST_WAIT_MS)) {
                const found = steady ? unit(add(earlier, later)) : later;
                // A phone that was picked up only to be turned over has been tilted.
                pose = beforePickUp && facingOf(found) <= FACE_DOWN_DEG ? beforePickUp : found;
            }
        },
        /** For while the screen is uncovered. */
        watchForPickUp({ t, later, lying }: Second) {
            if (lying && pose) {
                lastLyingAt = t;
            } else if (t - lastLyingAt <= PICK_UP_MS && pitchOf(later) >= RAISED_DEG) {
                takeAnew(t, pose);
            }
        },
        /** For while no tilt is under way. It goes by the earlier half, since the later may hold the start of one. */
        follow({ earlier, steady }: Second, elapsedMs: number) {
            if (pose && steady) {
                pose = unit(add(pose, add(earlier, pose, -1), elapsedMs / FOLLOW_MS));
            }
        },
    };
}
