import { facingOf, pitchOf, type Pose, poseOf, slopeOf } from './pose';
import type { Rotation } from './sample';
import type { Vector } from './vector';

/* Tells a turn between portrait and landscape, made like a steering wheel's, from a tilt. */

/** How much further the screen's bottom edge must slope before a movement can be a turn. */
const MIN_TURN_SLOPE_DEG = 8;

/** A turn leaves this at 0, and no display rotation changes it. */
export const facingChange = (pose: Pose, from: Pose) => Math.abs(facingOf(pose) - facingOf(from));

/** Whether the glass faces much as it did, although the pitch has changed. A tilt changes both alike. */
export function keepsFacing(pose: Pose, from: Pose): boolean {
    return facingChange(pose, from) < Math.abs(pitchOf(pose) - pitchOf(from)) / 2;
}

/** Whether the phone is going onto its side, and not tipping over through flat. */
export function startsTurn(pose: Pose, from: Pose): boolean {
    const pastLandscape = pitchOf(pose) < -slopeOf(pose) / 4;
    return keepsFacing(pose, from) && slopeOf(pose) - slopeOf(from) > MIN_TURN_SLOPE_DEG && !pastLandscape;
}

/** An app can rotate the display of a phone that has not moved. The top edge changes only once the hand has followed. */
export function handFollowed(gravity: Vector, display: Rotation, held: Rotation): boolean {
    return slopeOf(poseOf(gravity, display)) - slopeOf(poseOf(gravity, held)) <= MIN_TURN_SLOPE_DEG;
}
