import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { TRIGGERS } from '../../constants/triggers';
import { triggerStatus } from '../../engine/protection/triggers';
import { useEngineState } from '../../hooks/useEngine';
import { ShakeCard } from './ShakeCard';
import { TiltCard } from './TiltCard';

export function TriggersScreen() {
    const block = useEngineState(state => triggerStatus(state, 'tilt'));
    return (
        <Page title={TRIGGERS.title} subtitle={TRIGGERS.subtitle}>
            <PermissionNotice permission="overlay" />
            <TiltCard sensing={block !== 'noSensor'} />
            <ShakeCard sensing={block !== 'noSensor'} />
        </Page>
    );
}
