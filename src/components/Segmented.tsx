import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { RADIUS, SPACE, themed } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Option extends string> {
    label: string;
    options: readonly Option[];
    names: Record<Option, string>;
    value: Option;
    onChange: (option: Option) => void;
}

interface SegmentedProps<Option extends string> extends ChoiceProps<Option> {
    /** Shows the label, which is otherwise only for screen readers. */
    titled?: boolean;
    /** The names are so short that they stay side by side at any text size. */
    brief?: boolean;
    isDisabled?: (option: Option) => boolean;
}

export function Segmented<Option extends string>(props: SegmentedProps<Option>) {
    const { label, titled, brief, options, names, value, isDisabled, onChange } = props;
    const styles = useStyles();
    const { cramped } = useLayout();
    return (
        <View style={styles.field}>
            {titled && <Text>{label}</Text>}
            <View role="radiogroup" aria-label={label} style={[styles.track, (brief || !cramped) && styles.inline]}>
                {options.map(option => {
                    const chosen = option === value;
                    const disabled = isDisabled?.(option);
                    return (
                        <Touchable
                            key={option}
                            role="radio"
                            label={names[option]}
                            aria-checked={chosen}
                            disabled={disabled}
                            onPress={() => chosen || onChange(option)}
                            style={[styles.segment, disabled && styles.disabled]}>
                            <View style={[styles.face, chosen && styles.chosen]}>
                                <Text variant="label" ink={chosen ? 'onBrand' : 'quiet'} centred>
                                    {names[option]}
                                </Text>
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = themed(palette => ({
    field: { gap: SPACE.sm },
    track: { borderRadius: RADIUS.control + 2, backgroundColor: palette.raised },
    inline: { flexDirection: 'row' },
    segment: { flexGrow: 1, flexShrink: 1, minWidth: '30%', padding: SPACE.xs },
    face: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xs, borderRadius: RADIUS.inner },
    chosen: { backgroundColor: palette.brand },
    disabled: { opacity: 0.45 },
}));
