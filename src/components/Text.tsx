import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { type Ink, TYPE, usePalette } from '../theme';

/** Text that is large already grows less, as it does on Android 14. */
const MAX_SCALE: Partial<Record<keyof typeof TYPE, number>> = { figure: 1.3, title: 1.5, subtitle: 1.7 };

interface TextProps extends NativeTextProps {
    variant?: keyof typeof TYPE;
    ink?: Ink;
    centred?: boolean;
    /** For numbers that change, so that they do not jitter. */
    tabular?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centred, tabular, style, ...rest }: TextProps) {
    const color = usePalette()[ink];
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_SCALE[variant]}
            {...rest}
            style={[styles[variant], { color }, centred && styles.centred, tabular && styles.tabular, style]}
        />
    );
}

const styles = StyleSheet.create({
    ...TYPE,
    centred: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
