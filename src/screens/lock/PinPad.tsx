import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Check, Delete } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PIN } from '../../constants/lock';
import { FONTS, RADIUS, TARGET, themed } from '../../theme';

const ROWS = ['123', '456', '789'];
const LARGEST_KEY = 74;

interface PinPadProps {
    disabled: boolean;
    /** Nothing is typed, so there is nothing to delete or confirm. */
    empty: boolean;
    onDigit: (digit: string) => void;
    onDelete: () => void;
    onConfirm: () => void;
}

export function PinPad({ disabled, empty, onDigit, onDelete, onConfirm }: PinPadProps) {
    const styles = useStyles();
    const { width, height } = useWindowDimensions();
    const size = Math.round(Math.max(TARGET, Math.min(LARGEST_KEY, height / (width > height ? 7 : 11.5))));
    const key = [styles.key, { width: size, height: size }];
    const row = [styles.row, { gap: size / 3 }];
    const digitKey = (digit: string) => (
        <Touchable
            key={digit}
            role="button"
            label={digit}
            disabled={disabled}
            onPress={() => onDigit(digit)}
            style={[key, styles.digit]}>
            <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.numeral}>
                {digit}
            </Text>
        </Touchable>
    );
    return (
        <View style={[{ gap: size / 6 }, disabled && styles.disabled]}>
            {ROWS.map(digits => (
                <View key={digits} style={row}>
                    {[...digits].map(digitKey)}
                </View>
            ))}
            <View style={row}>
                <Touchable role="button" label={PIN.delete} disabled={disabled || empty} onPress={onDelete} style={key}>
                    <Icon glyph={Delete} ink={empty ? 'quiet' : 'text'} size={24} />
                </Touchable>
                {digitKey('0')}
                <Touchable
                    role="button"
                    label={PIN.confirm}
                    disabled={disabled || empty}
                    onPress={onConfirm}
                    style={[key, empty ? styles.idle : styles.confirm]}>
                    <Icon glyph={Check} ink={empty ? 'quiet' : 'onBrand'} size={26} />
                </Touchable>
            </View>
        </View>
    );
}

const useStyles = themed(palette => ({
    row: { flexDirection: 'row', justifyContent: 'center' },
    key: { alignItems: 'center', borderRadius: RADIUS.round },
    digit: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.surface },
    numeral: { fontFamily: FONTS.semiBold },
    idle: { backgroundColor: palette.raised },
    confirm: { backgroundColor: palette.brand },
    disabled: { opacity: 0.4 },
}));
