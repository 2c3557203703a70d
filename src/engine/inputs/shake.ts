import type { Context } from '../context';
import type { SensorSample } from '../motion/sample';
import { createShakeDetector, type ShakeReading } from '../motion/shake';
import { createLiveReadings } from './liveReadings';

export interface ShakeFacts {
    /** The meter is mounted. */
    watched: boolean;
}

export const NO_SHAKE: ShakeFacts = { watched: false };

export interface ShakeMeter extends ShakeReading {
    /** True for the one reading that completes a shake. */
    shaken: boolean;
}

interface ShakeListener {
    ignoresShakes(): boolean;
    onShake(): void;
}

/** Feeds the accelerometer to the shake detector. */
export function createShake({ get, writerOf }: Context, listener: ShakeListener) {
    const write = writerOf('shake');
    const detector = createShakeDetector();
    const meter = createLiveReadings<ShakeMeter>(watched => write({ watched }));

    return {
        actions: { watch: meter.watch },
        onStop: detector.reset,
        onSample(sample: SensorSample) {
            const { settings, shake } = get();
            if (!settings.panic.enabled && !shake.watched) {
                return;
            }
            // Left unfed, so that an ignored shake cannot start a cooldown of its own.
            const shaken = !listener.ignoresShakes() && detector.push(sample, settings.panic.sensitivity);
            if (shaken) {
                listener.onShake();
            }
            if (shake.watched) {
                const { force, peaks } = detector.reading();
                meter.send({ force: Math.round(force * 10) / 10, peaks, shaken });
            }
        },
    };
}
