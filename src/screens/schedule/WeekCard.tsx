import { Button } from '../../components/Button';
import { Block, Card } from '../../components/Card';
import { CalendarClock } from '../../components/icons';
import { Row } from '../../components/Row';
import { SCHEDULE } from '../../constants/schedule';
import { STATE_NAMES } from '../../constants/shell';
import { resolve } from '../../engine/protection/resolve';
import type { State } from '../../engine/state';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { WeekChart } from './WeekChart';
import { lacksPermission, whatComesNext } from './words';

const ON = { text: STATE_NAMES.on, tone: 'good' } as const;

function statusOf(state: State) {
    if (lacksPermission(state)) {
        return { title: STATE_NAMES.needsPermission };
    }
    const covering = state.schedule.active && resolve(state).shown.reason === 'guard';
    const status = { title: whatComesNext(state), badge: covering ? ON : undefined };
    if (state.settings.guard.guardEnabled) {
        return { ...status, detail: SCHEDULE.byHand };
    }
    return state.schedule.skipped ? { ...status, detail: SCHEDULE.skipped } : status;
}

const mayResume = ({ schedule, settings, phone }: State) =>
    schedule.skipped && phone.canOverlay && !settings.guard.guardEnabled;

/** What comes next, over the week at a glance. */
export function WeekCard() {
    const { schedule } = useEngine();
    const ranges = useEngineState(state => state.settings.schedule.ranges);
    const resumable = useEngineState(mayResume);
    return (
        <Card>
            <Row icon={CalendarClock} {...useEngineState(statusOf)} />
            <Block>
                <WeekChart ranges={ranges} />
                {resumable && <Button kind="soft" label={SCHEDULE.resume} onPress={schedule.resume} />}
            </Block>
        </Card>
    );
}
