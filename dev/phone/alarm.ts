import type { Cancel } from '../../src/engine/ports';
import type { Device } from './device';
import { heldBack } from './rules';
import type { PhoneState } from './state';

const SOONEST_MS = 5000;
const SOONEST_REPEAT_MS = 60_000;
const LATENESS = 0.75;

/** An inexact alarm rings at the end of the window that Android gives it. */
export const alarmTakes = (askedMs: number) => Math.max(SOONEST_MS, Math.round(askedMs * (1 + LATENESS)));

export function setAlarm(device: Device, inMs: number | null) {
    device.alarmRepeatMs = Math.max(inMs ?? 0, SOONEST_REPEAT_MS);
    device.set({ alarmAt: inMs === null ? null : device.uptime() + alarmTakes(inMs) });
}

/** The alarm waits while the phone sleeps, and while Restricted battery use holds the app back. */
const ringsAt = (state: PhoneState) => (state.screenOn && !heldBack(state) ? state.alarmAt : null);

export function followAlarm(device: Device) {
    let cancel: Cancel | undefined;
    device.watch(ringsAt, at => {
        cancel?.();
        if (at !== null) {
            cancel = device.after(at - device.uptime(), () => {
                device.set({ alarmAt: device.uptime() + alarmTakes(device.alarmRepeatMs) });
                device.broadcast();
            });
        }
    });
}
