import { Card } from '../../components/Card';
import { ScanLine } from '../../components/icons';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Preview } from '../../components/preview/Preview';
import { LinkRow } from '../../components/Row';
import { COMMON } from '../../constants/common';
import { COVER } from '../../constants/cover';
import { HOME } from '../../constants/guard';
import { countApps, privateAppsExposed } from '../../engine/cover/select';
import { coverReason } from '../../engine/guard/select';
import { buildScene } from '../../engine/outputs/scene/build';
import { inUse } from '../../engine/state';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { FullCoverNotice } from '../cover/FullCoverNotice';
import { GuardCard } from './GuardCard';
import { NothingShownNotice, StopNotice } from './notices';
import { StatusCard } from './StatusCard';

export function HomeScreen() {
    const { navigate } = useStack();
    const { reason, blank, running, exposed, cover } = useEngineState(state => ({
        reason: coverReason(state),
        blank: coverReason(state) === 'guard' && inUse(state.phone) && buildScene(state) === null,
        running: state.serviceRunning,
        exposed: privateAppsExposed(state),
        cover: COVER.summary(COVER.shapes[state.settings.cover.shape], countApps(state, 'always')),
    }));
    return (
        <Page
            title={COMMON.appName}
            subtitle={HOME.reasons[blank ? 'off' : reason]}
            lead={
                <>
                    <StopNotice />
                    <PermissionNotice permission="overlay" />
                    <GuardCard />
                </>
            }>
            {blank && <NothingShownNotice />}
            {exposed && <FullCoverNotice />}
            {running && <PermissionNotice permission="post" reason={HOME.cannotPost} />}
            <Preview focus="guard" />
            <Card>
                <LinkRow icon={ScanLine} title={COVER.title} detail={cover} onPress={() => navigate('Cover')} />
            </Card>
            <StatusCard />
        </Page>
    );
}
