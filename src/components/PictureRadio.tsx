import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, themed } from '../theme';
import { Icon } from './Icon';
import { Check } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PictureRadioProps extends PropsWithChildren {
    label: string;
    chosen: boolean;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** One option of a choice that is made by eye: `children` over a name. */
export function PictureRadio({ label, chosen, onPress, style, children }: PictureRadioProps) {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            label={label}
            aria-checked={chosen}
            onPress={onPress}
            style={[styles.tile, chosen && styles.chosen, style]}>
            {children}
            <Text variant="label" maxFontSizeMultiplier={1.8} style={styles.name}>
                {label}
            </Text>
            {chosen && (
                <View style={styles.tick}>
                    <Icon glyph={Check} ink="onBrand" size={14} />
                </View>
            )}
        </Touchable>
    );
}

const useStyles = themed(palette => ({
    tile: {
        padding: 6,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    chosen: { padding: 5, borderWidth: 2, borderColor: palette.brand },
    name: { marginTop: SPACE.sm, marginBottom: 2, marginLeft: SPACE.xs },
    tick: {
        position: 'absolute',
        top: 9,
        right: 9,
        padding: SPACE.xs,
        borderRadius: RADIUS.round,
        backgroundColor: palette.brand,
    },
}));
