import { shallow } from 'zustand/vanilla/shallow';
import { TOASTS } from '../../constants/shell';
import type { Settings } from '../../storage/documents';
import type { Context } from '../context';
import type { SensorSample } from '../motion/sample';
import { createShakeDetector, type ShakeReading } from '../motion/shake';
import { createTiltDetector, type Pose, type TiltReading, type TiltRule } from '../motion/tilt';
import type { Cancel, SensorRate } from '../ports';
import type { State } from '../state';
import type { PanicControl } from './panic';
import { anyArmed, armed, triggerBlock } from './select';

/** In whole degrees. */
export interface TiltGauge extends TiltReading {
    baselinePitch: number;
}

export interface ShakeMeter extends ShakeReading {
    /** True for the one reading that completes a shake. */
    shaken: boolean;
}

/** Feeds the accelerometer to the detectors, and their verdicts to the state. */
export function createSensing({ get, set, storage, ports, report, safely }: Context, panic: PanicControl) {
    const tilt = createTiltDetector();
    const shake = createShakeDetector();
    let stopSensor: Cancel | null = null;
    let rule: TiltRule | null = null;
    let ruleSource: Settings['tilt'] | null = null;

    /** Readings go straight to their one watcher, past the store, and only when they change. */
    function createFeed<Reading>(name: keyof State['watching']) {
        let watcher: ((reading: Reading) => void) | null = null;
        let last: Reading | null = null;
        const attach = (next: typeof watcher) => {
            watcher = next;
            last = null;
            set({ watching: { ...get().watching, [name]: next !== null } });
        };
        return {
            watch(onReading: (reading: Reading) => void): Cancel {
                attach(onReading);
                return () => attach(watcher === onReading ? null : watcher);
            },
            send(reading: Reading) {
                if (!shallow(reading, last)) {
                    last = reading;
                    watcher?.(reading);
                }
            },
        };
    }

    const gauge = createFeed<TiltGauge>('tilt');
    const meter = createFeed<ShakeMeter>('shake');

    const saveBaseline = (pose: Pose | null) =>
        storage.save('tilt', { baselinePitch: pose?.pitch ?? null, baselineRoll: pose?.roll ?? 0 });

    /** With no baseline, the first full second supplies one. It is stored only if the shield is on. */
    function currentRule(settings: Settings['tilt']): TiltRule | null {
        if (settings !== ruleSource || !rule) {
            const { angleDeg, holdMs, sideways, baselinePitch, baselineRoll } = settings;
            const baseline = baselinePitch === null ? tilt.restingPose() : { pitch: baselinePitch, roll: baselineRoll };
            rule = baseline && { angleDeg, holdMs, sideways, baseline };
            ruleSource = settings;
            if (baseline && baselinePitch === null && settings.enabled) {
                saveBaseline(baseline);
            }
        }
        return rule;
    }

    function forgetTilt() {
        tilt.reset();
        rule = null;
    }

    function senseTilt(sample: SensorSample, state: State) {
        const verdict = tilt.push(sample, state.phone.rotation, currentRule(state.settings.tilt));
        if (verdict && armed(state, 'tilt')) {
            set({ tilted: verdict === 'trigger' });
            if (verdict === 'trigger') {
                ports.phone.haptic();
            }
        }
        const reading = state.watching.tilt && tilt.reading();
        if (reading && rule) {
            const offset = Math.round(reading.offset) || 0;
            gauge.send({ ...reading, offset, baselinePitch: Math.round(rule.baseline.pitch) });
        }
    }

    function senseShake(sample: SensorSample, state: State) {
        const { sensitivity, action } = state.settings.panic;
        // Left unfed, so that an ignored shake cannot start a cooldown of its own.
        const ignored = state.panic?.kind === 'real' || panic.coolingDown();
        const shaken = !ignored && shake.push(sample, sensitivity);
        if (shaken && armed(state, 'panic')) {
            panic.start(action);
        }
        if (state.watching.shake) {
            const { force, peaks } = shake.reading();
            meter.send({ force: Math.round(force * 10) / 10, peaks, shaken });
        }
    }

    function onSample(sample: SensorSample) {
        const state = get();
        if (state.settings.tilt.enabled || state.watching.tilt) {
            senseTilt(sample, state);
        } else if (rule) {
            forgetTilt();
        }
        if (state.settings.panic.enabled || state.watching.shake) {
            senseShake(sample, state);
        }
    }

    function onError(error: unknown) {
        report(error);
        if (anyArmed(get())) {
            ports.phone.toast(TOASTS.sensorFailed);
        }
        set({ sensorFailed: true });
    }

    function rebaseline() {
        tilt.release();
        rule = null;
        set({ tilted: false });
        saveBaseline(tilt.restingPose());
    }

    return {
        watchTilt: gauge.watch,
        watchShake: meter.watch,
        rebaseline,
        setTiltEnabled(on: boolean) {
            if (!on) {
                set({ tilted: false });
                storage.save('tilt', { enabled: false, baselinePitch: null });
            } else if (triggerBlock(get()) === null) {
                storage.change('tilt', { enabled: true });
                rebaseline();
            }
        },
        setRate(hz: SensorRate | null) {
            stopSensor?.();
            stopSensor = hz && ports.sensors.listen(hz, sample => safely(() => onSample(sample)), onError);
            if (hz === null) {
                forgetTilt();
                shake.reset();
                set({ tilted: false });
            }
        },
    };
}

export type Sensing = ReturnType<typeof createSensing>;
