import type { Settings } from '../../storage/documents';
import type { Context } from '../context';
import type { SensorSample } from '../motion/sample';
import { createTiltDetector, type Pose, type TiltReading, type TiltRule } from '../motion/tilt';
import { createLiveReadings } from './liveReadings';

export interface TiltFacts {
    /** The phone is held past the threshold. */
    tilted: boolean;
    /** The gauge is mounted. */
    watched: boolean;
}

export const NO_TILT: TiltFacts = { tilted: false, watched: false };

/** In whole degrees. */
export interface TiltGauge extends TiltReading {
    baselinePitch: number;
}

/** Feeds the accelerometer to the tilt detector, and records its verdict. */
export function createTilt({ get, writerOf, storage }: Context) {
    const write = writerOf('tilt');
    const detector = createTiltDetector();
    const gauge = createLiveReadings<TiltGauge>(watched => write({ watched }));
    let rule: TiltRule | null = null;
    let ruleSource: Settings['tilt'] | null = null;

    const saveBaseline = (pose: Pose | null) =>
        storage.save('tilt', { baselinePitch: pose?.pitch ?? null, baselineRoll: pose?.roll ?? 0 });

    /** With no baseline, the first full second supplies one. It is stored only if the shield is on. */
    function currentRule(settings: Settings['tilt']): TiltRule | null {
        if (settings !== ruleSource || !rule) {
            const { angleDeg, holdMs, sideways, baselinePitch, baselineRoll } = settings;
            const baseline =
                baselinePitch === null ? detector.restingPose() : { pitch: baselinePitch, roll: baselineRoll };
            rule = baseline && { angleDeg, holdMs, sideways, baseline };
            ruleSource = settings;
            if (baseline && baselinePitch === null && settings.enabled) {
                saveBaseline(baseline);
            }
        }
        return rule;
    }

    function forget() {
        detector.reset();
        rule = null;
        write({ tilted: false });
    }

    function rebaseline() {
        detector.release();
        rule = null;
        write({ tilted: false });
        saveBaseline(detector.restingPose());
    }

    return {
        actions: {
            watch: gauge.watch,
            setEnabled(on: boolean) {
                const { canOverlay, hasAccelerometer } = get().phone;
                if (!on) {
                    storage.save('tilt', { enabled: false, baselinePitch: null });
                } else if (canOverlay && hasAccelerometer) {
                    storage.change('tilt', { enabled: true });
                    rebaseline();
                }
            },
        },
        rebaseline,
        onStop: forget,
        onSample(sample: SensorSample) {
            const { settings, phone, tilt } = get();
            if (!settings.tilt.enabled && !tilt.watched) {
                return rule ? forget() : undefined;
            }
            const verdict = detector.push(sample, phone.rotation, currentRule(settings.tilt));
            if (verdict) {
                write({ tilted: verdict === 'trigger' });
            }
            const reading = tilt.watched && detector.reading();
            if (reading && rule) {
                const offset = Math.round(reading.offset) || 0;
                gauge.send({ ...reading, offset, baselinePitch: Math.round(rule.baseline.pitch) });
            }
        },
    };
}
