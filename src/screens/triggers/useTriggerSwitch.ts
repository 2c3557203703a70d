import { TRIGGERS } from '../../constants/triggers';
import { isSwitchedOn, triggerStatus } from '../../engine/protection/triggers';
import { useEngineState } from '../../hooks/useEngine';

/** Props for a trigger's switch, which says why when it cannot be on, or is on and does nothing. */
export function useTriggerSwitch(trigger: 'tilt' | 'panic') {
    const status = useEngineState(state => triggerStatus(state, trigger));
    const on = isSwitchedOn(status);
    return status === 'on' || status === 'off'
        ? { on }
        : { on, disabled: !on, detail: TRIGGERS.statuses[status], detailInk: 'caution' as const };
}
