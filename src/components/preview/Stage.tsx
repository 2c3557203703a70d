import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SAMPLE, SPACE, themed } from '../../theme';
import { Text } from '../Text';

/** The rounded frame of a preview. */
export function Stage({ style, ...rest }: ViewProps) {
    return <View {...rest} testID="preview" style={[useStyles().stage, style]} />;
}

interface TagProps extends PropsWithChildren {
    side: 'left' | 'right';
}

/** A label in a lower corner of the stage, legible over any cover. */
export function Tag({ side, children }: TagProps) {
    const styles = useStyles();
    return (
        <View style={[styles.tag, { [side]: SPACE.sm }]}>
            <Text variant="badge" maxFontSizeMultiplier={1.3} selectable={false} style={styles.words}>
                {children}
            </Text>
        </View>
    );
}

const useStyles = themed(palette => ({
    stage: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card, borderColor: palette.line },
    tag: {
        position: 'absolute',
        bottom: SPACE.sm,
        paddingHorizontal: SPACE.sm,
        paddingVertical: 2,
        borderWidth: 1,
        borderRadius: RADIUS.round,
        borderColor: `${SAMPLE.paper}33`,
        backgroundColor: SAMPLE.ink,
        pointerEvents: 'none',
    },
    words: { color: SAMPLE.paper },
}));
