import { View } from 'react-native';
import { RADIUS, themed } from '../theme';
import { Row } from './Row';
import type { ChoiceProps } from './Segmented';
import { Touchable } from './Touchable';

export interface RadioRowsProps<Option extends string> extends ChoiceProps<Option> {
    details: Partial<Record<Option, string>>;
}

/** A choice whose options each need a line of their own. */
export function RadioRows<Option extends string>(props: RadioRowsProps<Option>) {
    const { label, options, names, details, value, onChange } = props;
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label}>
            {options.map(option => (
                <Touchable
                    key={option}
                    role="radio"
                    label={names[option]}
                    accessibilityHint={details[option]}
                    aria-checked={option === value}
                    onPress={() => onChange(option)}>
                    <Row title={names[option]} detail={details[option]}>
                        <View style={[styles.ring, option === value && styles.chosen]} />
                    </Row>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = themed(palette => ({
    ring: { width: 22, height: 22, borderWidth: 2, borderRadius: RADIUS.round, borderColor: palette.quiet },
    chosen: { borderWidth: 7, borderColor: palette.brand },
}));
