import { MISSING_LAYER } from '../constants/guard';
import { hasDim, hasPattern } from '../engine/protection/profile';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { Notice } from './Notice';

const INCLUDES = { dim: hasDim, pattern: hasPattern };

interface MissingLayerNoticeProps {
    layer: keyof typeof INCLUDES;
}

/** Says so when the layer being adjusted is not part of the guard's mode. */
export function MissingLayerNotice({ layer }: MissingLayerNoticeProps) {
    const { guard } = useEngine();
    if (useEngineState(state => INCLUDES[layer](state.settings.guard.mode))) {
        return null;
    }
    const { action, ...words } = MISSING_LAYER[layer];
    return <Notice tone="brand" {...words} actions={[{ label: action, onPress: () => guard.setMode('both') }]} />;
}
