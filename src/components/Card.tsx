import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themed } from '../theme';
import { Text } from './Text';

export const CARD_PADDING = 14;

export function Caption({ children }: PropsWithChildren) {
    return (
        <Text role="heading" variant="label" ink="quiet" style={useStyles().caption}>
            {children}
        </Text>
    );
}

/** A bordered group with a hairline between its children, each a row or a `Block`. */
export function Card({ children }: PropsWithChildren) {
    const styles = useStyles();
    return (
        <View style={styles.card}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child, index) => (
                    <View key={child.key} style={index > 0 && styles.divided}>
                        {child}
                    </View>
                ))}
        </View>
    );
}

/** Controls or text that belong together inside a card. */
export function Block({ children }: PropsWithChildren) {
    return <View style={useStyles().block}>{children}</View>;
}

/** Small print beside a control. */
export function Hint({ children }: PropsWithChildren) {
    return (
        <Text variant="detail" ink="quiet">
            {children}
        </Text>
    );
}

const useStyles = themed(palette => ({
    caption: { marginTop: SPACE.xs, marginBottom: -SPACE.xs, marginHorizontal: 2 },
    card: {
        paddingHorizontal: CARD_PADDING,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    divided: { borderTopWidth: 1, borderColor: palette.line },
    block: { paddingVertical: CARD_PADDING, gap: SPACE.sm },
}));
