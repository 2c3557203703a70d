import { Card } from '../../components/Card';
import { AppWindow, Layers } from '../../components/icons';
import { LinkRow, SwitchRow } from '../../components/Row';
import { FULL_COVER, PRIVATE_APPS } from '../../constants/cover';
import { countApps } from '../../engine/inputs/appRules';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { useFullCover } from './useFullCover';

/** Full cover, and the private apps that depend on it. */
export function FullCoverCard() {
    const { navigate } = useStack();
    const { cover, permissions } = useEngine();
    const status = useFullCover();
    const { connected, always, never } = useEngineState(state => ({
        connected: state.phone.fullCover,
        always: countApps(state, 'always'),
        never: countApps(state, 'never'),
    }));
    const waiting = connected ? 0 : always + never;
    // Only a service that is running can switch itself off.
    const switchOff = () => (connected ? cover.switchOffFullCover() : permissions.openPage('fullCover'));
    return (
        <Card>
            <SwitchRow
                icon={Layers}
                title={FULL_COVER.title}
                detail={FULL_COVER.details[status]}
                detailInk={status === 'dead' || status === 'refused' ? 'caution' : 'quiet'}
                on={status !== 'off'}
                onChange={on => (on ? navigate('FullCover') : switchOff())}
            />
            <LinkRow
                icon={AppWindow}
                title={PRIVATE_APPS.title}
                detail={waiting > 0 ? PRIVATE_APPS.waiting(waiting) : PRIVATE_APPS.summary(always, never)}
                detailInk={waiting > 0 ? 'caution' : 'quiet'}
                onPress={() => navigate('PrivateApps')}
            />
        </Card>
    );
}
