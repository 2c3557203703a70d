import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dayName, RANGE_EDITOR, shortDayName } from '../../constants/schedule';
import { useSize } from '../../hooks/useLayout';
import { WEEK } from '../../storage/documents';
import { RADIUS, SPACE, TARGET, themed } from '../../theme';

interface DayPickerProps {
    days: number[];
    onChange: (days: number[]) => void;
}

/** Seven toggles. Where seven thumbs do not fit, the weekend has a line of its own. */
export function DayPicker({ days, onChange }: DayPickerProps) {
    const styles = useStyles();
    const [{ width }, onLayout] = useSize();
    const narrow = width > 0 && width < WEEK.length * TARGET;
    const flip = (day: number) => onChange(WEEK.filter(each => days.includes(each) !== (each === day)));
    return (
        <View
            role="group"
            aria-label={RANGE_EDITOR.days}
            onLayout={onLayout}
            style={[styles.week, narrow && styles.wrapped]}>
            {WEEK.map(day => {
                const picked = days.includes(day);
                return (
                    <Touchable
                        key={day}
                        role="checkbox"
                        label={dayName(day)}
                        aria-checked={picked}
                        onPress={() => flip(day)}
                        style={narrow ? styles.fifth : styles.seventh}>
                        <View style={[styles.face, picked && styles.picked]}>
                            <Text
                                variant="label"
                                ink={picked ? 'onBrand' : 'quiet'}
                                maxFontSizeMultiplier={narrow ? 1.6 : 1.25}
                                centred>
                                {shortDayName(day)}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = themed(palette => ({
    week: { flexDirection: 'row', margin: -SPACE.xs },
    wrapped: { flexWrap: 'wrap' },
    seventh: { flex: 1 },
    // Just short of it, so that rounding never wraps Friday.
    fifth: { width: '19.9%' },
    face: {
        justifyContent: 'center',
        minHeight: 44,
        margin: SPACE.xs,
        borderWidth: 1,
        borderRadius: RADIUS.control,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    picked: { borderColor: palette.brand, backgroundColor: palette.brand },
}));
