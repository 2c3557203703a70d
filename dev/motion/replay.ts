import type { Angles } from '../../src/engine/motion/pose';
import type { Rotation, SensorSample } from '../../src/engine/motion/sample';
import { createShakeDetector, type Sensitivity } from '../../src/engine/motion/shake';
import { createTiltDetector } from '../../src/engine/motion/tilt';
import { DEFAULTS } from '../../src/storage/documents';

/** When a recording would start a panic, each followed only by its cooldown. */
export function replayShakes(samples: SensorSample[], sensitivity: Sensitivity = 'medium'): number[] {
    const detector = createShakeDetector();
    return samples.filter(sample => detector.push(sample, sensitivity)).map(sample => sample.t);
}

interface TiltOptions {
    keepAngle?: boolean;
    /** Without one, the recording begins as an unlock does. */
    readingAngle?: Angles;
    rotationAt?: (t: number) => Rotation;
}

/** When a recording would trigger and release the shield, at the default settings. */
export function replayTilts(
    samples: SensorSample[],
    { keepAngle = false, readingAngle, rotationAt }: TiltOptions = {},
) {
    const detector = createTiltDetector(readingAngle);
    const rule = { ...DEFAULTS.tilt, keepAngle };
    const tilts: number[] = [];
    const releases: number[] = [];
    for (const sample of samples) {
        const event = detector.push(sample, rotationAt?.(sample.t) ?? 0, rule);
        if (event) {
            (event === 'trigger' ? tilts : releases).push(sample.t);
        }
    }
    return { tilts, releases };
}
