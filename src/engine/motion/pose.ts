import type { Rotation } from './sample';

/** How the phone is held, in degrees and in screen axes. */
export interface Pose {
    /** The top edge above the horizon: 0 lying flat, 90 upright. */
    pitch: number;
    /** The turn about the screen's vertical axis, positive when the screen faces right. */
    roll: number;
}

const DEGREES = 180 / Math.PI;

/** Gravity cannot show the roll of an upright phone. Above 60° of pitch, this floor stops noise from being magnified. */
const MIN_ROLL_LEVER = 0.5;

/** How much further the screen's bottom edge must slope before a movement can be a turn. */
const MIN_TURN_SLOPE_DEG = 8;

/** The pose of a phone that feels gravity as (x, y, z) in device axes. */
export function poseOf(x: number, y: number, z: number, rotation: Rotation): Pose {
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

/** Whether the phone was turned like a steering wheel: its edges have moved, but the glass leans as it did. */
export function isTurned(pose: Pose, baseline: Pose): boolean {
    return (
        slope(pose) - slope(baseline) > MIN_TURN_SLOPE_DEG &&
        Math.abs(incline(pose) - incline(baseline)) < Math.abs(pose.pitch - baseline.pitch) / 2
    );
}
