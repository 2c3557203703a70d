import type { BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Rotate3d, Vibrate } from '../../components/icons';
import { LinkRow } from '../../components/Row';
import { HOME } from '../../constants/home';
import { STATE_NAMES } from '../../constants/shell';
import { SHAKE, TILT } from '../../constants/triggers';
import type { TriggerStatus } from '../../engine/protection/triggers';
import { useProtection } from '../../hooks/useProtection';
import { useStack } from '../../hooks/useStack';
import { FilterRow } from './FilterRow';

const BADGES: Record<TriggerStatus, BadgeProps> = {
    on: { text: STATE_NAMES.on, tone: 'good' },
    off: { text: STATE_NAMES.off, tone: 'quiet' },
    needsPermission: { text: STATE_NAMES.needsPermission, tone: 'caution' },
    noSensor: { text: HOME.statuses.noSensor, tone: 'quiet' },
    snoozed: { text: HOME.statuses.snoozed, tone: 'caution' },
    stopped: { text: STATE_NAMES.stopped, tone: 'alert' },
};

export function StatusCard() {
    const { navigate } = useStack();
    const [tilt, shake] = useProtection(now => [BADGES[now.tilt], BADGES[now.shake]]);
    return (
        <Card>
            <LinkRow icon={Rotate3d} title={TILT.title} badge={tilt} onPress={() => navigate('Triggers')} />
            <LinkRow icon={Vibrate} title={SHAKE.title} badge={shake} onPress={() => navigate('Triggers')} />
            <FilterRow />
        </Card>
    );
}
