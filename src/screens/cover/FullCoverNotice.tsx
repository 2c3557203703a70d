import { Notice } from '../../components/Notice';
import { FULL_COVER, PRIVATE_APPS } from '../../constants/cover';
import { OBSTACLES } from '../../constants/shell';
import { hasAppRules, hasPrivateApps } from '../../engine/inputs/appRules';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { useFullCover } from './useFullCover';

interface FullCoverNoticeProps {
    /** Offers Full cover even before there is a rule that needs it. */
    invite?: boolean;
}

/** Says so when the rules for apps cannot apply, and leads to the remedy. */
export function FullCoverNotice({ invite }: FullCoverNoticeProps) {
    const { navigate } = useStack();
    const { permissions } = useEngine();
    const status = useFullCover();
    const hasRules = useEngineState(hasAppRules);
    const exposed = useEngineState(hasPrivateApps);
    if (status === 'dead') {
        const { title, body } = OBSTACLES.fullCoverDead;
        const open = { label: FULL_COVER.openPage, onPress: () => permissions.openPage('fullCover') };
        return <Notice title={title} body={body} actions={[open]} />;
    }
    if (status !== 'off' || !(hasRules || invite)) {
        return null;
    }
    return (
        <Notice
            tone={hasRules ? 'caution' : 'brand'}
            title={exposed ? PRIVATE_APPS.exposed : PRIVATE_APPS.needsFullCover}
            body={PRIVATE_APPS.why}
            actions={[{ label: PRIVATE_APPS.turnOn, onPress: () => navigate('FullCover') }]}
        />
    );
}
