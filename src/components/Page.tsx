import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { COLUMN_WIDTH, SPACE } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Frame } from './Frame';
import { Heading, type HeadingProps } from './Heading';

interface ColumnProps extends PropsWithChildren {
    style?: StyleProp<ViewStyle>;
}

/** Content within the page's margins, which scrolls when it does not fit. */
export function Column({ style, children }: ColumnProps) {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.column, style]}>
            {children}
        </ScrollView>
    );
}

interface PageProps extends HeadingProps, PropsWithChildren {
    /** Comes first. In landscape it has its own column, so that a preview stays in sight of its controls. */
    lead?: ReactNode;
}

export function Page({ lead, children, ...heading }: PageProps) {
    const split = useLayout().landscape && lead !== undefined;
    return (
        <Frame>
            <AboveKeyboard>
                <View style={styles.columns}>
                    <Column style={split && styles.first}>
                        <Heading {...heading} />
                        {lead}
                        {!split && children}
                    </Column>
                    {split && <Column>{children}</Column>}
                </View>
            </AboveKeyboard>
        </Frame>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flex: 1, flexDirection: 'row' },
    column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', gap: SPACE.md, padding: SPACE.lg },
    first: { paddingRight: 0 },
});
