import { Card } from '../../components/Card';
import { Layers } from '../../components/icons';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { LinkRow } from '../../components/Row';
import { TRIGGERS } from '../../constants/triggers';
import { useEngineState } from '../../hooks/useEngine';
import { useProtection } from '../../hooks/useProtection';
import { useStack } from '../../hooks/useStack';
import { ObstacleNotices } from '../home/notices';
import { ShakeCard } from './ShakeCard';
import { SnoozeCard } from './SnoozeCard';
import { TiltCard } from './TiltCard';

export function TriggersScreen() {
    const { navigate } = useStack();
    const sensing = useEngineState(state => state.phone.hasAccelerometer);
    const stopped = useProtection(({ tilt, shake }) => [tilt, shake].includes('stopped'));
    const fullCover = useEngineState(state => state.phone.fullCover);
    return (
        <Page title={TRIGGERS.title} subtitle={TRIGGERS.subtitle}>
            <PermissionNotice permission="overlay" />
            {stopped && <ObstacleNotices />}
            <SnoozeCard />
            <TiltCard sensing={sensing} />
            <ShakeCard sensing={sensing} />
            {!fullCover && (
                <Card>
                    <LinkRow icon={Layers} {...TRIGGERS.fullCover} onPress={() => navigate('FullCover')} />
                </Card>
            )}
        </Page>
    );
}
