import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type Ink, RADIUS, themed, usePalette } from '../theme';

interface IconProps {
    glyph: LucideIcon;
    ink?: Ink;
    size?: number;
    /** Sets it on a rounded square, as at the start of a row. */
    tiled?: boolean;
}

/** Decoration: whatever it stands for is named by the control around it. */
export const Icon = memo(({ glyph: Glyph, ink = 'quiet', size = 18, tiled }: IconProps) => {
    const styles = useStyles();
    return (
        <View aria-hidden style={tiled && styles.tile}>
            <Glyph color={usePalette()[ink]} size={size} strokeWidth={1.9} />
        </View>
    );
});

const useStyles = themed(palette => ({
    tile: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
        backgroundColor: palette.raised,
    },
}));
