import type { SensorSample } from '../../src/engine/motion/sample';
import { createShakeDetector, type Sensitivity } from '../../src/engine/motion/shake';
import { createTiltDetector, type Pose, type TiltRule } from '../../src/engine/motion/tilt';

const BASELINE_MS = 1000;

/** When a recording would start a panic, each followed only by its cooldown. */
export function replayShakes(samples: SensorSample[], sensitivity: Sensitivity = 'medium'): number[] {
    const detector = createShakeDetector();
    return samples.filter(sample => detector.push(sample, sensitivity)).map(sample => sample.t);
}

/** When a recording would trigger and release the shield. The baseline defaults to its first second. */
export function replayTilts(samples: SensorSample[], given?: Pose): { tilts: number[]; releases: number[] } {
    const detector = createTiltDetector();
    const start = samples.find(sample => Number.isFinite(sample.t))?.t ?? 0;
    const tilts: number[] = [];
    const releases: number[] = [];
    let rule: TiltRule | null = null;
    for (const sample of samples) {
        if (!rule && Math.abs(sample.t - start) >= BASELINE_MS) {
            const baseline = given ?? detector.restingPose();
            rule = baseline && { angleDeg: 30, holdMs: 500, sideways: false, baseline };
        }
        const event = detector.push(sample, 0, rule);
        if (event) {
            (event === 'trigger' ? tilts : releases).push(sample.t);
        }
    }
    return { tilts, releases };
}
