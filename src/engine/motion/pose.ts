import type { Rotation } from './sample';
import type { Vector } from './vector';

/** How the phone is held, in degrees and in screen axes. */
export interface Pose {
    /** The top edge above the horizon: 0 lying flat, 90 upright. */
    pitch: number;
    /** The turn about the screen's vertical axis, positive when the screen faces right. */
    roll: number;
}

const DEGREES = 180 / Math.PI;

/** Gravity cannot show the roll of an upright phone. Above 60° of pitch, this floor keeps noise from growing. */
const MIN_ROLL_LEVER = 0.5;

/** How much further the screen's bottom edge must slope before a movement can be a turn. */
const MIN_TURN_SLOPE_DEG = 8;

/** The pose of a phone that feels this gravity while its display is at this rotation. */
export function poseOf({ x, y, z }: Vector, rotation: Rotation): Pose {
    const sign = rotation < 180 ? 1 : -1;
    const landscape = rotation % 180 !== 0;
    const left = sign * (landscape ? y : -x);
    const up = sign * (landscape ? x : y);
    const level = Math.hypot(left, z);
    const lever = Math.max(level, MIN_ROLL_LEVER * Math.hypot(level, up));
    return {
        pitch: Math.atan2(up, level) * DEGREES,
        roll: left === 0 ? 0 : Math.asin(left / lever) * DEGREES,
    };
}

/** The angle between the glass and the ground. */
function incline({ pitch, roll }: Pose): number {
    return Math.acos(Math.cos(pitch / DEGREES) * Math.cos(roll / DEGREES)) * DEGREES;
}

/** The angle between the screen's bottom edge and the ground. */
function slope({ pitch, roll }: Pose): number {
    return Math.abs(Math.asin(Math.cos(pitch / DEGREES) * Math.sin(roll / DEGREES))) * DEGREES;
}

/** Whether the glass leans much as it did, although the pitch has changed. A tilt changes both alike. */
export function keepsIncline(pose: Pose, from: Pose): boolean {
    return Math.abs(incline(pose) - incline(from)) < Math.abs(pose.pitch - from.pitch) / 2;
}

/** Whether the phone is going onto its side like a steering wheel, and not tipping over through flat. */
export function startsTurn(pose: Pose, from: Pose): boolean {
    const pastLandscape = pose.pitch < -slope(pose) / 4;
    return keepsIncline(pose, from) && slope(pose) - slope(from) > MIN_TURN_SLOPE_DEG && !pastLandscape;
}
