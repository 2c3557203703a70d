import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { RADIUS, SPACE, usePalette } from '../theme';
import { Button, type ButtonProps } from './Button';
import { CARD_PADDING } from './Card';
import { Icon } from './Icon';
import { CircleAlert, Info, TriangleAlert } from './icons';
import { Text } from './Text';

const GLYPHS = { brand: Info, caution: TriangleAlert, alert: CircleAlert };

interface NoticeProps extends PropsWithChildren {
    tone?: keyof typeof GLYPHS;
    title: string;
    body?: string;
    /** The first is the one to take. */
    actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
}

/** A banner: what is wrong, and what to do about it. */
export function Notice({ tone = 'caution', title, body, actions = [], children }: NoticeProps) {
    const palette = usePalette();
    const { cramped } = useLayout();
    return (
        <View style={[styles.notice, { backgroundColor: palette.wash[tone], borderColor: `${palette[tone]}55` }]}>
            <View accessible role="alert" aria-live="polite" style={styles.message}>
                {!cramped && <Icon glyph={GLYPHS[tone]} ink={tone} size={20} />}
                <View style={styles.words}>
                    <Text variant="strong">{title}</Text>
                    {body !== undefined && <Text variant="detail">{body}</Text>}
                </View>
            </View>
            {actions.length > 0 && (
                <View style={styles.actions}>
                    {actions.map((action, index) => (
                        <Button
                            key={action.label}
                            {...action}
                            kind={index ? 'plain' : 'primary'}
                            style={styles.action}
                        />
                    ))}
                </View>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: SPACE.md, padding: CARD_PADDING, borderWidth: 1, borderRadius: RADIUS.card },
    message: { flexDirection: 'row', gap: 10 },
    words: { flex: 1, gap: 2 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    action: { flexGrow: 1 },
});
