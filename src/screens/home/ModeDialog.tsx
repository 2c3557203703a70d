import { ChoiceDialog } from '../../components/ChoiceDialog';
import { HOME } from '../../constants/guard';
import { MODE_NAMES } from '../../constants/shell';
import { switchedMode } from '../../engine/guard/select';
import type { State } from '../../engine/state';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { MODES } from '../../storage/documents';

/** What is running, which a shortcut can make differ from what is saved. */
export const shownMode = (state: State) => switchedMode(state) ?? state.settings.guard.mode;

export function ModeDialog() {
    return (
        <ChoiceDialog
            label={HOME.mode}
            options={MODES}
            names={MODE_NAMES}
            details={HOME.modeDetails}
            value={useEngineState(shownMode)}
            onChange={useEngine().guard.setMode}
        />
    );
}
