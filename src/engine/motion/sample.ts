/** One accelerometer reading: g with gravity, in Android's device axes, at `t` milliseconds. */
export interface SensorSample {
    readonly x: number;
    readonly y: number;
    readonly z: number;
    readonly t: number;
}

/** How far the display is turned from the device's natural orientation. */
export type Rotation = 0 | 90 | 180 | 270;
