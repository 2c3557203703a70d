import type { Context } from '../context';
import { type Attempt, createAttemptTracker } from '../motion/attempt';
import type { SensorSample } from '../motion/sample';
import { createShakeDetector, type Sensitivity, SHAKE_THRESHOLD_G, type ShakeReading } from '../motion/shake';
import type { State } from '../state';
import { createLiveReadings } from './liveReadings';

export interface ShakeFacts {
    /** The meter is mounted. */
    watched: boolean;
}

export const NO_SHAKE: ShakeFacts = { watched: false };

export interface ShakeMeter extends ShakeReading {
    /** True for the one reading that completes a shake. */
    shaken: boolean;
    /** Set for the one reading that ends an attempt. */
    attempt: Attempt | null;
}

interface ShakeListener {
    ignoresShakes(): boolean;
    onShake(): void;
}

/** The user is looking at the meter, which says that a shake covers nothing. Anywhere else it is a real one. */
const isTrying = ({ shake, phone, lock }: State) => shake.watched && phone.focused && !lock.locked;

/** Feeds the accelerometer to the shake detector. */
export function createShake({ get, writerOf, watch }: Context, listener: ShakeListener) {
    const write = writerOf('shake');
    const detector = createShakeDetector();
    const meter = createLiveReadings<ShakeMeter>(watched => write({ watched }));
    let trackAttempt = createAttemptTracker();

    function forget() {
        detector.reset();
        trackAttempt = createAttemptTracker();
    }

    function measure(sample: SensorSample, sensitivity: Sensitivity) {
        const shaken = detector.push(sample, sensitivity);
        const attempt = trackAttempt(sample, SHAKE_THRESHOLD_G[sensitivity], shaken);
        const { force, peaks } = detector.reading();
        meter.send({ force: Math.round(force * 10) / 10, peaks, shaken, attempt });
        // The cooldown of one attempt must not fail the next.
        if (attempt) {
            detector.reset();
        }
    }

    watch(isTrying, forget);

    return {
        actions: { watch: meter.watch },
        onStop: forget,
        onSample(sample: SensorSample) {
            const state = get();
            const { enabled, sensitivity } = state.settings.panic;
            if (isTrying(state)) {
                return measure(sample, sensitivity);
            }
            // Left unfed, so that an ignored shake cannot start a cooldown of its own.
            if (enabled && !listener.ignoresShakes() && detector.push(sample, sensitivity)) {
                listener.onShake();
            }
        },
    };
}
