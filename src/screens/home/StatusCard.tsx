import type { BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { BellOff, Rotate3d, Vibrate } from '../../components/icons';
import { LinkRow } from '../../components/Row';
import { HOME } from '../../constants/guard';
import { FILTER } from '../../constants/notifications';
import { STATE_NAMES } from '../../constants/shell';
import { SHAKE, TILT } from '../../constants/triggers';
import { type FilterStatus, filterStatus } from '../../engine/notifications/select';
import { type TriggerBlock, triggerStatus } from '../../engine/triggers/select';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';

const NEEDS_PERMISSION: BadgeProps = { text: STATE_NAMES.needsPermission, tone: 'caution' };

const BADGES: Record<FilterStatus | TriggerBlock, BadgeProps> = {
    on: { text: STATE_NAMES.on, tone: 'good' },
    off: { text: STATE_NAMES.off, tone: 'quiet' },
    needsPermission: NEEDS_PERMISSION,
    needsAccess: NEEDS_PERMISSION,
    needsPost: NEEDS_PERMISSION,
    noSensor: { text: HOME.statuses.noSensor, tone: 'quiet' },
    halted: { text: HOME.statuses.halted, tone: 'alert' },
    notConnected: { text: HOME.statuses.notConnected, tone: 'caution' },
    unreadable: { text: HOME.statuses.unreadable, tone: 'alert' },
};

export function StatusCard() {
    const { navigate } = useStack();
    const { tilt, shake, filter } = useEngineState(state => ({
        tilt: BADGES[triggerStatus(state, 'tilt')],
        shake: BADGES[triggerStatus(state, 'panic')],
        filter: BADGES[filterStatus(state)],
    }));
    return (
        <Card>
            <LinkRow icon={Rotate3d} title={TILT.title} badge={tilt} onPress={() => navigate('Triggers')} />
            <LinkRow icon={Vibrate} title={SHAKE.title} badge={shake} onPress={() => navigate('Triggers')} />
            <LinkRow icon={BellOff} title={FILTER.title} badge={filter} onPress={() => navigate('Notifications')} />
        </Card>
    );
}
