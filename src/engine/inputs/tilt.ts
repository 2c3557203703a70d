import type { Context } from '../context';
import type { Angles } from '../motion/pose';
import type { SensorSample } from '../motion/sample';
import { createTiltDetector, type TiltDetector, type TiltReading } from '../motion/tilt';
import type { State } from '../state';
import { createLiveReadings } from './liveReadings';
import { inUse } from './phoneStatus';

export interface TiltFacts {
    /** The phone is held past the threshold. */
    tilted: boolean;
    /** The gauge is mounted. */
    watched: boolean;
}

export const NO_TILT: TiltFacts = { tilted: false, watched: false };

const isArmed = ({ settings, snooze }: State) => settings.tilt.enabled && !snooze.active;
const wantsSamples = (state: State) => isArmed(state) || state.tilt.watched;

/** Feeds the accelerometer to the tilt detector, and records its verdict. Only an angle that the user set is stored. */
export function createTilt({ get, writerOf, watch, storage }: Context) {
    const write = writerOf('tilt');
    /** In whole degrees; null while the reading angle is being taken. */
    const gauge = createLiveReadings<TiltReading | null>(watched => write({ watched }));
    let detector: TiltDetector | null = null;
    /** The user has asked for a new angle, which is stored once it has been taken. */
    let asked = false;
    /** The process began in the middle of a spell of use, perhaps with the phone tipped away. */
    let resuming = true;

    function startingAngle(): Angles | null {
        const { baselinePitch: pitch, baselineRoll: roll, keepAngle } = get().settings.tilt;
        return pitch !== null && !asked && (keepAngle || resuming) ? { pitch, roll } : null;
    }

    function storeAngle() {
        const angles = detector?.readingAngle();
        if (angles && get().settings.tilt.enabled) {
            asked = false;
            storage.save('tilt', { baselinePitch: angles.pitch, baselineRoll: angles.roll });
        }
    }

    function forget() {
        detector = null;
        resuming = false;
        write({ tilted: false });
    }

    function takeAnew(second: 'next' | 'latest') {
        detector?.takeAnew(second);
        write({ tilted: false });
    }

    /** What the gauge saw while the shield was off or snoozed must not cover the screen now. */
    function onArmed() {
        if (detector && get().settings.tilt.keepAngle && startingAngle()) {
            forget();
        } else {
            takeAnew('latest');
        }
    }

    watch(({ phone }) => inUse(phone), forget);
    watch(
        ({ snooze }) => snooze.active,
        () => (resuming = false),
    );
    watch(wantsSamples, wanted => wanted || forget());
    watch(isArmed, armed => armed && onArmed());
    // The angle to keep is the one in use, not one stored days ago.
    watch(
        ({ settings }) => settings.tilt.keepAngle,
        keep => (asked ||= keep && detector !== null),
    );

    return {
        actions: {
            watch: gauge.watch,
            setEnabled(on: boolean) {
                const { phone, settings } = get();
                if (!on || (phone.canOverlay && phone.hasAccelerometer && !settings.tilt.enabled)) {
                    storage.save('tilt', { enabled: on, baselinePitch: null, baselineRoll: 0 });
                }
            },
        },
        rebaseline() {
            asked = true;
            takeAnew('next');
        },
        onStop: forget,
        onSample(sample: SensorSample) {
            const state = get();
            if (!wantsSamples(state)) {
                return;
            }
            detector ??= createTiltDetector(startingAngle());
            const verdict = detector.push(sample, state.phone.rotation, state.settings.tilt);
            const reading = detector.reading();
            if (verdict) {
                write({ tilted: verdict === 'trigger' });
            }
            if (asked || state.settings.tilt.baselinePitch === null) {
                storeAngle();
            }
            if (state.tilt.watched) {
                gauge.send(reading && { ...reading, offset: Math.round(reading.offset) || 0 });
            }
        },
    };
}
