import type { Rotation } from '../../src/engine/motion/sample';
import { add, type Vector } from '../../src/engine/motion/vector';

export type { Vector };

const RADIANS = Math.PI / 180;
const SHAKE_HZ = 4.5;
const SHAKE_WIND_UP_MS = 80;

/** What a still phone reads. Pitch raises the top edge, past upright to face down at 180; roll turns it to the right. */
export function gravity(pitchDeg: number, rollDeg: number, rotation: Rotation = 0): Vector {
    const level = Math.cos(pitchDeg * RADIANS);
    const right = -level * Math.sin(rollDeg * RADIANS);
    const up = Math.sin(pitchDeg * RADIANS);
    return turn({ x: right, y: up, z: level * Math.cos(rollDeg * RADIANS) }, rotation);
}

/** The same reading after the phone is turned anticlockwise in the plane of its glass. */
export function turn({ x, y, z }: Vector, degrees: number): Vector {
    const cos = Math.cos(degrees * RADIANS);
    const sin = Math.sin(degrees * RADIANS);
    return { x: x * cos + y * sin, y: y * cos - x * sin, z };
}

/** What a side-to-side shake adds to gravity, `ms` after it starts. The hand swings on a slight arc about the elbow. */
export function shakeAt(ms: number, peakG: number): Vector {
    const phase = (2 * Math.PI * SHAKE_HZ * ms) / 1000;
    const size = peakG * Math.max(0, Math.min(1, ms / SHAKE_WIND_UP_MS));
    return { x: size * Math.sin(phase), y: -0.15 * size * Math.cos(phase) ** 2, z: 0.1 * size * Math.cos(phase) };
}

/** Goes smoothly from 0 at `start` to 1 after `ms`. */
export function ease(t: number, start: number, ms: number): number {
    const part = Math.max(0, Math.min(1, (t - start) / ms));
    return part * part * (3 - 2 * part);
}

/** Adds a walker's bounce, surge and heel strikes to what a still phone reads. */
export function withFootsteps(still: Vector, ms: number, hz: number): Vector {
    const phase = (hz * ms) / 1000;
    const bounced = add(still, still, 0.25 * Math.sin(2 * Math.PI * phase));
    const strike = phase % 1 < 0.04 ? 0.3 : 0;
    return add(bounced, { x: 0, y: still.z, z: -still.y }, 0.28 * Math.cos(2 * Math.PI * phase) - strike);
}
