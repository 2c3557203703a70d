import { Card } from '../../components/Card';
import { DamageNotice } from '../../components/DamageNotice';
import { ScanLine } from '../../components/icons';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Preview } from '../../components/preview/Preview';
import { LinkRow } from '../../components/Row';
import { COMMON } from '../../constants/common';
import { COVER } from '../../constants/cover';
import { HOME } from '../../constants/home';
import { REASONS } from '../../constants/shell';
import { countApps } from '../../engine/inputs/appRules';
import { useEngineState } from '../../hooks/useEngine';
import { useProtection } from '../../hooks/useProtection';
import { useStack } from '../../hooks/useStack';
import { GuardCard } from './GuardCard';
import { NothingShownNotice, ObstacleNotices, StopNotice } from './notices';
import { ScheduleRow } from './ScheduleRow';
import { StatusCard } from './StatusCard';

export function HomeScreen() {
    const { navigate } = useStack();
    const reason = useProtection(({ shown }) => shown.reason);
    const eased = useProtection(({ shown }) => shown.profile?.eased && reason === 'guard');
    const { running, cover } = useEngineState(state => ({
        running: state.outcome.serviceRunning,
        cover: COVER.summary(COVER.shapes[state.settings.cover.shape], countApps(state, 'always')),
    }));
    return (
        <Page
            title={COMMON.appName}
            subtitle={eased ? HOME.eased : REASONS[reason].home}
            lead={
                <>
                    <StopNotice />
                    <PermissionNotice permission="overlay" />
                    <GuardCard />
                </>
            }>
            {reason === 'nothingToDraw' && <NothingShownNotice />}
            <ObstacleNotices />
            <DamageNotice />
            {running && <PermissionNotice permission="post" reason={HOME.cannotPost} />}
            <Preview />
            <Card>
                <LinkRow icon={ScanLine} title={COVER.title} detail={cover} onPress={() => navigate('Cover')} />
                <ScheduleRow />
            </Card>
            <StatusCard />
        </Page>
    );
}
