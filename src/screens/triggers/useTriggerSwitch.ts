import { TRIGGERS } from '../../constants/triggers';
import { triggerStatus } from '../../engine/protection/triggers';
import { useEngineState } from '../../hooks/useEngine';

/** Props for a trigger's switch, which says why when it cannot be on. */
export function useTriggerSwitch(trigger: 'tilt' | 'panic') {
    const status = useEngineState(state => triggerStatus(state, trigger));
    return status !== 'noSensor' && status !== 'needsPermission'
        ? { on: status !== 'off' }
        : { on: false, disabled: true, detail: TRIGGERS.blocks[status], detailInk: 'caution' as const };
}
