import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SAMPLE } from '../../theme';

interface KnobProps {
    glyph: LucideIcon;
    style?: StyleProp<ViewStyle>;
}

/** Shows where a preview can be dragged. */
export function Knob({ glyph: Glyph, style }: KnobProps) {
    return (
        <View aria-hidden style={[styles.knob, style]}>
            <Glyph color={SAMPLE.paper} size={16} />
        </View>
    );
}

const styles = StyleSheet.create({
    knob: {
        width: 30,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADIUS.round,
        borderColor: SAMPLE.paper,
        backgroundColor: SAMPLE.ink,
        pointerEvents: 'none',
    },
});
