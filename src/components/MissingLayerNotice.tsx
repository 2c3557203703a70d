import { LAYER_NOTICES } from '../constants/guard';
import { includesTool } from '../engine/protection/profile';
import { guardMode, guardProfile } from '../engine/protection/resting';
import type { State } from '../engine/state';
import { useEngine, useEngineState } from '../hooks/useEngine';
import type { Layer } from '../storage/documents';
import { Notice } from './Notice';

function standing(state: State, layer: Layer) {
    const inMode = includesTool(state.settings.guard.mode, layer);
    if (!includesTool(guardMode(state), layer)) {
        return inMode ? 'leftOut' : 'missing';
    }
    if (layer === 'pattern' && !guardProfile(state).pattern) {
        return 'cleanBand';
    }
    return inMode ? null : 'added';
}

interface MissingLayerNoticeProps {
    layer: Layer;
}

/** Says so when the layer being adjusted is not drawn, or is drawn only because the shortcut added it. */
export function MissingLayerNotice({ layer }: MissingLayerNoticeProps) {
    const { guard, settings } = useEngine();
    const kind = useEngineState(state => standing(state, layer));
    if (kind === 'cleanBand') {
        const { action, ...words } = LAYER_NOTICES.cleanBand;
        const coverAll = () => settings.save('cover', { shape: 'whole' });
        return <Notice tone="brand" {...words} actions={[{ label: action, onPress: coverAll }]} />;
    }
    const add = { label: LAYER_NOTICES[layer].action, onPress: () => guard.setMode('both') };
    return kind && <Notice tone="brand" {...LAYER_NOTICES[layer][kind]} actions={kind === 'added' ? [] : [add]} />;
}
