import { Notice } from '../../components/Notice';
import { PRIVATE_APPS } from '../../constants/cover';
import { hasPrivateApps } from '../../engine/inputs/appRules';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';

/** For when Full cover is off: an invitation, or a warning if private apps depend on it. */
export function FullCoverNotice() {
    const { navigate } = useStack();
    const exposed = useEngineState(hasPrivateApps);
    return (
        <Notice
            tone={exposed ? 'caution' : 'brand'}
            title={exposed ? PRIVATE_APPS.exposed : PRIVATE_APPS.needsFullCover}
            body={PRIVATE_APPS.why}
            actions={[{ label: PRIVATE_APPS.turnOn, onPress: () => navigate('FullCover') }]}
        />
    );
}
