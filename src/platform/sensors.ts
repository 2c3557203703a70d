import { accelerometer, setUpdateIntervalForType, type SensorData } from 'react-native-sensors';
import type { SensorSample } from '../engine/motion/sample';
import type { SensorRate, SensorSource } from '../engine/ports';
import { contained } from './report';

/** The library reports m/s². */
const G = 9.80665;

interface Listener {
    hz: SensorRate;
    onSample(sample: SensorSample): void;
    onError(error: unknown): void;
}

/**
 * Unsubscribing before the library has started the sensor leaves it running for good. So the subscription is kept
 * apart from its listener, and follows it only once a sample has proved that the start is over.
 */
export function createSensorSource(): SensorSource {
    let listener: Listener | null = null;
    let feed: { hz: SensorRate; started: boolean } | null = null;
    let subscription: { unsubscribe(): void } | undefined;

    function follow() {
        if (feed?.started && feed.hz !== listener?.hz) {
            subscription?.unsubscribe();
            feed = null;
        }
        if (listener && !feed) {
            feed = { hz: listener.hz, started: false };
            // The interval is read only when the sensor starts.
            setUpdateIntervalForType('accelerometer', 1000 / listener.hz);
            subscription = accelerometer.subscribe({ next: onReading, error: onFailure });
        }
    }

    function onReading({ x, y, z, timestamp }: SensorData) {
        if (feed && !feed.started) {
            feed.started = true;
            follow();
        }
        contained(() => listener?.onSample({ x: x / G, y: y / G, z: z / G, t: timestamp }));
    }

    function onFailure(error: unknown) {
        const failed = listener;
        listener = feed = null;
        contained(() => failed?.onError(error));
    }

    return {
        listen(hz, onSample, onError) {
            const own = { hz, onSample, onError };
            listener = own;
            follow();
            return () => {
                if (listener === own) {
                    listener = null;
                    follow();
                }
            };
        },
    };
}
