import type { Context } from '../context';
import { inUse } from '../inputs/phoneStatus';
import type { SensorSample } from '../motion/sample';
import type { Cancel, SensorRate } from '../ports';
import { resolve } from '../protection/resolve';
import { listens } from '../protection/triggers';
import type { State } from '../state';
import type { Recorder } from './outcome';

export interface SampleReader {
    onSample(sample: SensorSample): void;
    /** The sensor is no longer wanted. A failure is not a stop: what was last known still stands. */
    onStop(): void;
}

export function sensorRate(state: State): SensorRate | null {
    const { tilt, shake } = resolve(state);
    if (!inUse(state.phone) || tilt === 'noSensor') {
        return null;
    }
    const seen = state.phone.app === 'visible';
    if (listens(shake) || (seen && state.shake.watched)) {
        return 50;
    }
    return listens(tilt) || (seen && state.tilt.watched) ? 10 : null;
}

/** Runs the accelerometer. Unlike a call it can fail at any time, and only a sample proves that it works again. */
export function createSensorOutput({ ports, report, safely }: Context, record: Recorder, readers: SampleReader[]) {
    let rate: SensorRate | null = null;
    let stop: Cancel | null = null;
    let failed = false;

    function mark(sensor: boolean) {
        failed = sensor;
        record({}, { sensor });
    }

    function onSample(sample: SensorSample) {
        if (failed) {
            mark(false);
        }
        safely(() => readers.forEach(reader => reader.onSample(sample)));
    }

    function onError(error: unknown) {
        report(error);
        stop?.();
        stop = null;
        mark(true);
    }

    function listen() {
        stop?.();
        stop = rate && ports.sensors.listen(rate, onSample, onError);
    }

    return {
        set(wanted: SensorRate | null) {
            if (wanted === rate) {
                return;
            }
            rate = wanted;
            listen();
            if (rate === null) {
                readers.forEach(reader => reader.onStop());
                mark(false);
            }
        },
        retry: () => stop ?? listen(),
    };
}
