import type { SensorRate } from '../ports';
import { inUse, type State } from '../state';

type Trigger = 'tilt' | 'panic';

export type TriggerBlock = 'noSensor' | 'needsPermission' | 'halted';

/** Why neither trigger can run now. */
export function triggerBlock(state: State): TriggerBlock | null {
    if (!state.phone.hasAccelerometer || state.sensorFailed) {
        return 'noSensor';
    }
    if (!state.phone.canOverlay) {
        return 'needsPermission';
    }
    return state.haltedUntil === null ? null : 'halted';
}

export const triggerStatus = (state: State, trigger: Trigger): TriggerBlock | 'on' | 'off' =>
    triggerBlock(state) ?? (state.settings[trigger].enabled ? 'on' : 'off');

export const armed = (state: State, trigger: Trigger) => triggerStatus(state, trigger) === 'on';

export const anyArmed = (state: State) => armed(state, 'tilt') || armed(state, 'panic');

export function sensorRate(state: State): SensorRate | null {
    if (!inUse(state.phone) || triggerBlock(state) === 'noSensor') {
        return null;
    }
    const seen = state.phone.app === 'visible';
    if (armed(state, 'panic') || (seen && state.watching.shake)) {
        return 50;
    }
    return armed(state, 'tilt') || (seen && state.watching.tilt) ? 10 : null;
}
