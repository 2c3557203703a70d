import type { Rotation } from './sample';
import { DEGREES, unit, type Vector } from './vector';

/** How the phone is held: the direction of the sky, with x to the screen's right, y to its top and z out of the glass. */
export type Pose = Vector;

/** A pose in degrees, as it is stored. */
export interface Angles {
    /** The top edge above the horizon: 0 lying flat, 90 upright. */
    pitch: number;
    /** The turn about the screen's vertical axis, positive to the right. Beyond ±90 the glass faces down. */
    roll: number;
}

/** Gravity cannot show the roll of an upright phone. Above 60° of pitch, this floor keeps noise from growing. */
const MIN_ROLL_LEVER = 0.5;

const rollLever = (y: number) => Math.max(Math.sqrt(Math.max(0, 1 - y * y)), MIN_ROLL_LEVER);
const degreesOfSine = (sine: number) => Math.asin(Math.max(-1, Math.min(1, sine))) * DEGREES || 0;

/** The pose of a phone that feels this gravity, for a screen at this rotation. */
export function poseOf({ x, y, z }: Vector, rotation: Rotation): Pose {
    const sign = rotation < 180 ? 1 : -1;
    return unit(rotation % 180 === 0 ? { x: sign * x, y: sign * y, z } : { x: -sign * y, y: sign * x, z });
}

export const pitchOf = ({ y }: Pose) => degreesOfSine(y);

/** How far above the horizon the glass looks: 90 face up, 0 upright, -90 face down. */
export const facingOf = ({ z }: Pose) => degreesOfSine(z);

/** The angle between the screen's bottom edge and the ground. */
export const slopeOf = ({ x }: Pose) => Math.abs(degreesOfSine(x));

/** Like pitch, it runs from -90 to 90 whichever way the glass faces. */
const leanOf = ({ x, y }: Pose) => degreesOfSine(-x / rollLever(y));

export function anglesOf(pose: Pose): Angles {
    const lean = leanOf(pose);
    return { pitch: pitchOf(pose), roll: pose.z >= 0 ? lean : (lean < 0 ? -180 : 180) - lean };
}

export function poseAt({ pitch, roll }: Angles): Pose {
    const y = Math.sin(pitch / DEGREES);
    const x = -Math.sin(roll / DEGREES) * rollLever(y);
    return { x, y, z: (Math.abs(roll) > 90 ? -1 : 1) * Math.sqrt(Math.max(0, 1 - x * x - y * y)) };
}

/**
 * How far a pose has gone from another on each axis, up to ±180°. Pitch and lean run back on themselves once the glass
 * passes the vertical, so the stretch that they have covered twice is added again.
 */
export function offsetsOf(pose: Pose, from: Pose): Angles {
    const pitch = pitchOf(pose) - pitchOf(from);
    const roll = leanOf(pose) - leanOf(from);
    if (pose.z >= 0 && from.z >= 0) {
        return { pitch, roll };
    }
    const twice = pose.z * from.z < 0 ? 2 * Math.min(Math.abs(facingOf(pose)), Math.abs(facingOf(from))) : 0;
    const unfolded = (change: number, way: number) => (Math.abs(change) + twice) * (way < 0 ? -1 : 1);
    return {
        pitch: unfolded(pitch, pose.y * from.z - pose.z * from.y),
        roll: unfolded(roll, pose.z * from.x - pose.x * from.z),
    };
}
