import { Caption, Card } from '../../components/Card';
import { Briefcase, TrainFront } from '../../components/icons';
import { LinkRow } from '../../components/Row';
import { dayNames, PRESETS, SCHEDULE, WEEKDAYS } from '../../constants/schedule';
import { useEngine } from '../../hooks/useEngine';
import { use24Hour } from './use24Hour';
import { spanWords } from './words';

const OFFERED = [
    { ...PRESETS.commute, icon: TrainFront },
    { ...PRESETS.work, icon: Briefcase },
];

/** One tap fills an empty schedule with ranges to adjust. */
export function Presets() {
    const { schedule } = useEngine();
    const uses24Hour = use24Hour();
    return (
        <>
            <Caption>{SCHEDULE.presets}</Caption>
            <Card>
                {OFFERED.map(({ ranges, ...row }) => (
                    <LinkRow
                        key={row.title}
                        {...row}
                        badge={{ text: dayNames(WEEKDAYS), tone: 'quiet' }}
                        detail={ranges.map(range => spanWords(range, uses24Hour)).join('\n')}
                        onPress={() => ranges.forEach(range => schedule.save(range))}
                    />
                ))}
            </Card>
        </>
    );
}
