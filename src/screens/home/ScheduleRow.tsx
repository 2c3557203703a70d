import { CalendarClock } from '../../components/icons';
import { LinkRow } from '../../components/Row';
import { SCHEDULE } from '../../constants/schedule';
import { STATE_NAMES } from '../../constants/shell';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { lacksPermission, whatComesNext } from '../schedule/words';

const NEEDS_PERMISSION = { badge: { text: STATE_NAMES.needsPermission, tone: 'caution' } } as const;

export function ScheduleRow() {
    const { navigate } = useStack();
    const status = useEngineState(state =>
        lacksPermission(state) ? NEEDS_PERMISSION : { detail: whatComesNext(state) },
    );
    return <LinkRow icon={CalendarClock} title={SCHEDULE.title} {...status} onPress={() => navigate('Schedule')} />;
}
