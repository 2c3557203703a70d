import { inUse } from '../inputs/phoneStatus';
import type { State } from '../state';
import type { Panic } from './panic';

/** `stopped`: switched on, but without the sensor or the service for now. */
export type TriggerStatus = 'noSensor' | 'needsPermission' | 'off' | 'snoozed' | 'stopped' | 'on';

export function triggerStatus(state: State, trigger: 'tilt' | 'panic'): TriggerStatus {
    const { phone, settings, snooze, outcome, recovery } = state;
    if (!phone.hasAccelerometer) {
        return 'noSensor';
    }
    if (!phone.canOverlay) {
        return 'needsPermission';
    }
    if (!settings[trigger].enabled) {
        return 'off';
    }
    if (snooze.active) {
        return 'snoozed';
    }
    const down = outcome.failed.includes('sensor') || outcome.failed.includes('service');
    return down || recovery.crashing || phone.batteryRestricted ? 'stopped' : 'on';
}

/** It acts on whatever samples reach it. */
export const listens = (status: TriggerStatus) => status === 'on' || status === 'stopped';

export const isSwitchedOn = (status: TriggerStatus) => listens(status) || status === 'snoozed';

/** A panic steps aside for a call, unless it was asked for during that call. */
export function panicInForce({ panic: { current }, phone }: State): Panic | null {
    return phone.ringing || (phone.inCall && !current?.duringCall) ? null : current;
}

/** A panic that could not show now would be a surprise later, so it does not start. */
export const mayPanic = ({ phone }: State) => phone.canOverlay && inUse(phone) && !phone.ringing;
