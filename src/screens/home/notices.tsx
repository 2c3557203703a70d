import { Notice } from '../../components/Notice';
import { COMMON } from '../../constants/common';
import { HOME } from '../../constants/guard';
import { STOP_MESSAGES } from '../../constants/shell';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';

/** Keeps the reason that the guard stopped, since its toast may never have been seen. */
export function StopNotice() {
    const { guard } = useEngine();
    const reason = useEngineState(state => state.settings.guard.stopReason);
    const canOverlay = useEngineState(state => state.phone.canOverlay);
    const actions = [
        { label: HOME.turnOnAgain, onPress: () => guard.setOn(true) },
        { label: COMMON.dismiss, onPress: guard.clearStop },
    ];
    return reason && <Notice tone="alert" title={STOP_MESSAGES[reason]} actions={canOverlay ? actions : []} />;
}

export function NothingShownNotice() {
    const { navigate } = useStack();
    const { action, ...words } = HOME.nothingShown;
    return <Notice {...words} actions={[{ label: action, onPress: () => navigate('Dim') }]} />;
}
