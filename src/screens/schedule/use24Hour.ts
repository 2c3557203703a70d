import { useEngineState } from '../../hooks/useEngine';

export const use24Hour = () => useEngineState(state => state.phone.uses24Hour);
