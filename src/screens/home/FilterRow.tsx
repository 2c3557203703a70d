import type { BadgeProps } from '../../components/Badge';
import { BellOff } from '../../components/icons';
import { LinkRow } from '../../components/Row';
import { FILTER } from '../../constants/notifications';
import { STATE_NAMES } from '../../constants/shell';
import { type FilterStatus, filterStatus } from '../../engine/notifications/select';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';

const BADGES: Record<FilterStatus, BadgeProps> = {
    on: { text: STATE_NAMES.on, tone: 'good' },
    off: { text: STATE_NAMES.off, tone: 'quiet' },
    needsAccess: { text: STATE_NAMES.needsPermission, tone: 'caution' },
    needsPost: { text: STATE_NAMES.needsPermission, tone: 'caution' },
    notConnected: { text: FILTER.badges.notConnected, tone: 'caution' },
    waiting: { text: FILTER.badges.waiting, tone: 'brand' },
    retrying: { text: FILTER.badges.retrying, tone: 'caution' },
    unreadable: { text: FILTER.badges.notHiding, tone: 'alert' },
    damaged: { text: FILTER.badges.notHiding, tone: 'alert' },
};

export function FilterRow() {
    const { navigate } = useStack();
    const status = useEngineState(filterStatus);
    return (
        <LinkRow
            icon={BellOff}
            title={FILTER.title}
            badge={BADGES[status]}
            detail={status === 'waiting' ? FILTER.waitingForGuard : undefined}
            onPress={() => navigate('Notifications')}
        />
    );
}
