import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, themed } from '../theme';
import { Dialog } from './Dialog';
import { Row } from './Row';
import type { ChoiceProps } from './Segmented';
import { Touchable } from './Touchable';

interface ChoiceDialogProps<Option extends string> extends ChoiceProps<Option>, PropsWithChildren {
    details: Partial<Record<Option, string>>;
    /** The caller closes it, because a choice can be refused. */
    staysOpen?: boolean;
}

/** Picks one option, and closes. */
export function ChoiceDialog<Option extends string>(props: ChoiceDialogProps<Option>) {
    const { label, options, names, details, value, staysOpen, onChange, children } = props;
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Dialog title={label}>
            {children}
            <View role="radiogroup" aria-label={label}>
                {options.map(option => (
                    <Touchable
                        key={option}
                        role="radio"
                        label={names[option]}
                        accessibilityHint={details[option]}
                        aria-checked={option === value}
                        onPress={() => {
                            if (!staysOpen) {
                                navigation.goBack();
                            }
                            onChange(option);
                        }}>
                        <Row title={names[option]} detail={details[option]}>
                            <View style={[styles.ring, option === value && styles.chosen]} />
                        </Row>
                    </Touchable>
                ))}
            </View>
        </Dialog>
    );
}

const useStyles = themed(palette => ({
    ring: { width: 22, height: 22, borderWidth: 2, borderRadius: RADIUS.round, borderColor: palette.quiet },
    chosen: { borderWidth: 7, borderColor: palette.brand },
}));
