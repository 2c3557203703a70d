import { useContext } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ScreenErrorContext } from '../context/screenError';
import { useShown } from '../context/shown';
import { useEngine } from '../hooks/useEngine';
import { TARGET } from '../theme';

const TICKING: Role[] = ['switch', 'radio', 'checkbox'];

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    role: Role;
    label: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** Under every control: it needs a role and a label, fits a thumb and shows that it is pressed. */
export function Touchable({ label, style, onPress, ...rest }: TouchableProps) {
    const engine = useEngine();
    const shown = useShown();
    const fail = useContext(ScreenErrorContext);
    function press() {
        if (TICKING.includes(rest.role)) {
            engine.haptic();
        }
        try {
            onPress();
        } catch (error) {
            fail(error);
        }
    }
    return (
        <Pressable
            {...rest}
            aria-label={label}
            // Keeps a keyboard out of the screen behind a dialog.
            tabIndex={shown ? undefined : -1}
            onPress={press}
            // Android would fade each child by itself, so that the ground showed through the label.
            needsOffscreenAlphaCompositing
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.6 },
});
