import { Button } from '../../components/Button';
import { Caption, Card, Hint } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CalendarClock, Plus } from '../../components/icons';
import { Page } from '../../components/Page';
import { PermissionNotice } from '../../components/PermissionNotice';
import { SCHEDULE } from '../../constants/schedule';
import { useBlockSecondTap } from '../../context/secondTap';
import { useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_RANGES } from '../../storage/documents';
import { Presets } from './Presets';
import { RangeRow } from './RangeRow';
import { WeekCard } from './WeekCard';

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
    const ranges = useEngineState(state => state.settings.schedule.ranges);
    const empty = ranges.length === 0;
    useBlockSecondTap(!empty);
    return (
        <Page
            title={SCHEDULE.title}
            subtitle={SCHEDULE.subtitle}
            onBack={navigation.goBack}
            lead={
                <>
                    <PermissionNotice permission="overlay" reason={SCHEDULE.needsOverlay} />
                    {empty ? <EmptyState icon={CalendarClock} {...SCHEDULE.empty} /> : <WeekCard />}
                </>
            }>
            {empty ? (
                <Presets />
            ) : (
                <>
                    <Caption>{SCHEDULE.ranges}</Caption>
                    <Card>
                        {ranges.map((range, index) => (
                            <RangeRow key={index} range={range} />
                        ))}
                    </Card>
                </>
            )}
            {ranges.length < MAX_RANGES ? (
                <Button kind="soft" icon={Plus} label={SCHEDULE.add} onPress={() => navigation.navigate('Range', {})} />
            ) : (
                <Hint>{SCHEDULE.full}</Hint>
            )}
        </Page>
    );
}
