import { View } from 'react-native';
import { Text } from '../../components/Text';
import { SCHEDULE, shortDayName } from '../../constants/schedule';
import { timeOfDay } from '../../engine/time/clockTime';
import { endOf } from '../../engine/time/week';
import { DAY_MINUTES, type TimeRange, WEEK } from '../../storage/documents';
import { themed } from '../../theme';
import { use24Hour } from './use24Hour';

const MARKED_HOURS = [6, 12, 18];
const NAME_WIDTH = 36;
const LABEL = { variant: 'tab', ink: 'quiet', maxFontSizeMultiplier: 1.15 } as const;

const share = (minutes: number) => `${(100 * minutes) / DAY_MINUTES}%` as const;

/** A day's own ranges and the day before's, which the track clips to what runs past midnight. */
const barsOn = (day: number, ranges: TimeRange[]) =>
    [0, 1].flatMap(daysAgo =>
        ranges
            .filter(({ enabled, days }) => enabled && days.includes((day + 7 - daysAgo) % 7))
            .filter(range => endOf(range) > daysAgo * DAY_MINUTES)
            .map(range => ({
                left: share(range.start - daysAgo * DAY_MINUTES),
                width: share(endOf(range) - range.start),
            })),
    );

interface WeekChartProps {
    ranges: TimeRange[];
}

/** A bar for each day, filled where the guard is on. */
export function WeekChart({ ranges }: WeekChartProps) {
    const styles = useStyles();
    const uses24Hour = use24Hour();
    return (
        <View accessible role="img" aria-label={SCHEDULE.week} style={styles.chart}>
            {WEEK.map(day => (
                <View key={day} style={styles.day}>
                    <Text {...LABEL} style={styles.name}>
                        {shortDayName(day)}
                    </Text>
                    <View style={styles.track}>
                        {MARKED_HOURS.map(hour => (
                            <View key={hour} style={[styles.mark, { left: share(60 * hour) }]} />
                        ))}
                        {barsOn(day, ranges).map((place, index) => (
                            <View key={index} style={[styles.bar, place]} />
                        ))}
                    </View>
                </View>
            ))}
            <View style={styles.hours}>
                {MARKED_HOURS.map(hour => (
                    <Text key={hour} {...LABEL} centred style={styles.hour}>
                        {timeOfDay(60 * hour, uses24Hour).replace(/:00(?=\s)/, '')}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const useStyles = themed(palette => ({
    chart: { gap: 3 },
    day: { flexDirection: 'row', alignItems: 'center' },
    name: { width: NAME_WIDTH },
    track: { flex: 1, height: 10, overflow: 'hidden', borderRadius: 3, backgroundColor: palette.raised },
    mark: { position: 'absolute', width: 1, height: '100%', backgroundColor: palette.line },
    bar: { position: 'absolute', minWidth: 2, height: '100%', backgroundColor: palette.brand },
    hours: { flexDirection: 'row', justifyContent: 'center', marginLeft: NAME_WIDTH },
    hour: { width: '25%' },
}));
