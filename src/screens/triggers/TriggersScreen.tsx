import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { COMMON } from '../../constants/common';
import { TRIGGERS } from '../../constants/triggers';
import { triggerBlock } from '../../engine/triggers/select';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { ShakeCard } from './ShakeCard';
import { TiltCard } from './TiltCard';

export function TriggersScreen() {
    const { guard } = useEngine();
    const block = useEngineState(triggerBlock);
    return (
        <Page title={TRIGGERS.title} subtitle={TRIGGERS.subtitle}>
            <PermissionNotice permission="overlay" />
            {block === 'halted' && (
                <Notice
                    tone="alert"
                    {...TRIGGERS.halted}
                    actions={[{ label: COMMON.retry, onPress: guard.clearStop }]}
                />
            )}
            <TiltCard sensing={block !== 'noSensor'} />
            <ShakeCard sensing={block !== 'noSensor'} />
        </Page>
    );
}
