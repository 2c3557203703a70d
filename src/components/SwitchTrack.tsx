import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useReducedMotion } from '../context/motion';
import { RADIUS, themed } from '../theme';

const SIZES = { regular: { width: 48, thumb: 20, padding: 4 }, large: { width: 96, thumb: 42, padding: 6 } };

interface SwitchTrackProps {
    on: boolean;
    disabled?: boolean;
    size?: keyof typeof SIZES;
}

/** Only the picture of a switch. The control is the whole row or card around it. */
export function SwitchTrack({ on, disabled, size = 'regular' }: SwitchTrackProps) {
    const styles = useStyles();
    const { width, thumb, padding } = SIZES[size];
    const slide = {
        transform: [{ translateX: on ? width - thumb - 2 * padding : 0 }],
        transitionProperty: 'transform',
        transitionDuration: useReducedMotion() ? 0 : 140,
    } as const;
    return (
        <View
            needsOffscreenAlphaCompositing
            style={[styles.track, { width, padding }, on && styles.trackOn, disabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, { width: thumb, height: thumb }, on && styles.thumbOn, slide]} />
        </View>
    );
}

const useStyles = themed(palette => ({
    track: { borderRadius: RADIUS.round, backgroundColor: palette.line },
    trackOn: { backgroundColor: palette.brand },
    thumb: { borderRadius: RADIUS.round, backgroundColor: palette.quiet },
    thumbOn: { backgroundColor: palette.onBrand },
    disabled: { opacity: 0.45 },
}));
