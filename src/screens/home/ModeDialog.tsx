import { ChoiceDialog } from '../../components/ChoiceDialog';
import { HOME } from '../../constants/home';
import { MODE_NAMES } from '../../constants/shell';
import { guardMode } from '../../engine/protection/resting';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { MODES } from '../../storage/documents';

export function ModeDialog() {
    return (
        <ChoiceDialog
            label={HOME.mode}
            options={MODES}
            names={MODE_NAMES}
            details={HOME.modeDetails}
            value={useEngineState(guardMode)}
            onChange={useEngine().guard.setMode}
        />
    );
}
