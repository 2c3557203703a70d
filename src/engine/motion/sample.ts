import type { Vector } from './vector';

/** One accelerometer reading: g with gravity, in Android's device axes, at `t` milliseconds. */
export interface SensorSample extends Vector {
    readonly t: number;
}

/** How far the display is turned from the device's natural orientation. */
export type Rotation = 0 | 90 | 180 | 270;
