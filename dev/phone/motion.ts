import type { SensorSample } from '../../src/engine/motion/sample';
import type { Cancel, SensorRate, SensorSource } from '../../src/engine/ports';
import { gravity, shakeAt } from '../motion/gestures';
import type { Device } from './device';
import type { AppProcess } from './process';
import { appState } from './rules';

/** Older samples are lost, so that a computer waking from sleep has no hours of them to catch up on. */
const BACKLOG_MS = 10_000;

/** A sleeping phone sends no samples, and a background app gets none without its service. */
function deliver({ state, process }: Device, sample: SensorSample) {
    if (state.screenOn && (state.notice || appState(state) === 'visible')) {
        process?.onSample?.(sample);
    }
}

/** Each sample carries the time it was due, as hardware stamps it, however late a busy thread receives it. */
function stream(process: AppProcess, hz: SensorRate, onError: (error: unknown) => void): Cancel {
    const { device } = process;
    const { timeline } = device;
    let stop: Cancel;
    const sampleAt = (at: number) => {
        stop = timeline.at(at, () => {
            if (!process.alive) {
                return;
            }
            const { pitch, roll, rotation, hasAccelerometer } = device.state;
            if (!hasAccelerometer || process.fails('sensor')) {
                device.set({ sensorRate: null });
                onError('Sensor accelerometer is not available');
                return;
            }
            sampleAt(Math.max(at + 1000 / hz, timeline.skippedUntil, timeline.now() - BACKLOG_MS));
            const still = gravity(pitch, roll, rotation);
            const { x, y, z } = device.movement?.(at, still) ?? still;
            deliver(device, { x, y, z, t: at - device.bootedAt });
        });
    };
    sampleAt(timeline.now() + 1000 / hz + (device.state.faults.sensor?.lagMs ?? 0));
    return () => stop();
}

export function sensorsPort(process: AppProcess): SensorSource {
    const { device } = process;
    let current: Cancel | undefined;
    return {
        listen(hz, onSample, onError) {
            let stop: Cancel | undefined;
            process.call('sensors.listen', () => {
                device.require(device.state.sensorRate === null, 'sensors.listen: already listening');
                process.onSample = onSample;
                current = stop = stream(process, hz, onError);
                device.set({ sensorRate: hz });
            });
            return () => {
                stop?.();
                if (process.alive && current === stop) {
                    current = process.onSample = undefined;
                    device.set({ sensorRate: null });
                }
            };
        },
    };
}

/** The hand that holds the phone. Movements last as time passes: follow them with `advance`. */
export function motionActions(device: Device) {
    const { timeline } = device;
    let cancelEnd: Cancel | undefined;
    const holdStill = () => {
        cancelEnd?.();
        device.movement = null;
        device.set({ moving: null });
    };
    const move = (moving: 'shake' | 'recording', ms: number, read: NonNullable<Device['movement']>) => {
        const start = timeline.now();
        cancelEnd?.();
        cancelEnd = timeline.at(start + ms, holdStill);
        device.movement = (at, still) => (at < start ? still : read(at - start, still));
        device.set({ moving });
    };
    return {
        holdStill,
        /** In degrees. The phone starts at `READING_PITCH`. */
        hold: (pitch: number, roll = 0) => device.set({ pitch, roll }),
        shake: (peakG = 3.5, ms = 1000) =>
            move('shake', ms, (elapsed, still) => {
                const { x, y, z } = shakeAt(elapsed, peakG);
                return { x: still.x + x, y: still.y + y, z: still.z + z };
            }),
        /** Moves the phone as the recording did. The sensor reads it at whatever rate the app asked for. */
        play(samples: readonly SensorSample[]) {
            const first = samples[0]?.t ?? 0;
            let index = 0;
            move('recording', (samples.at(-1)?.t ?? 0) - first, (elapsed, still) => {
                while ((samples[index + 1]?.t ?? Infinity) <= first + elapsed) {
                    index++;
                }
                return samples[index] ?? still;
            });
        },
        /** Slips one raw sample into the stream, such as a broken one. */
        feed: (sample: SensorSample) => deliver(device, sample),
    };
}
