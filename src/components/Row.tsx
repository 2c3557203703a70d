import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { type Ink, SPACE } from '../theme';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { ChevronRight } from './icons';
import { SwitchTrack } from './SwitchTrack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
    title: string;
    detail?: string;
    detailInk?: Ink;
    icon?: LucideIcon;
    /** Stands where the icon would. */
    picture?: ReactNode;
    badge?: BadgeProps;
    danger?: boolean;
}

/** A title and its detail, with `children` at the far end. */
export function Row(props: PropsWithChildren<RowProps>) {
    const { title, detail, detailInk = 'quiet', icon, picture, badge, danger, children } = props;
    const { cramped } = useLayout();
    return (
        <View style={styles.row}>
            {!cramped && (icon ? <Icon glyph={icon} ink={danger ? 'alert' : 'brand'} tiled /> : picture)}
            <View style={styles.words}>
                <View style={styles.headline}>
                    <Text variant="strong" ink={danger ? 'alert' : 'text'} style={styles.title}>
                        {title}
                    </Text>
                    {badge && <Badge {...badge} />}
                </View>
                {detail !== undefined && (
                    <Text variant="detail" ink={detailInk}>
                        {detail}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

interface LinkRowProps extends RowProps {
    onPress: () => void;
}

export function LinkRow({ onPress, ...row }: LinkRowProps) {
    const label = [row.title, row.badge?.text, row.detail].filter(Boolean).join(', ');
    return (
        <Touchable role="button" label={label} onPress={onPress}>
            <Row {...row}>{!row.danger && <Icon glyph={ChevronRight} />}</Row>
        </Touchable>
    );
}

interface SwitchRowProps extends RowProps {
    on: boolean;
    onChange: (on: boolean) => void;
    /** For screen readers, where the title alone does not say what is switched. */
    label?: string;
    disabled?: boolean;
}

export function SwitchRow({ on, onChange, label, disabled, ...row }: SwitchRowProps) {
    return (
        <Touchable
            role="switch"
            label={label ?? row.title}
            accessibilityHint={row.detail}
            aria-checked={on}
            disabled={disabled}
            onPress={() => onChange(!on)}>
            <Row {...row}>
                {/* Keyed, so that a recycled list row does not slide to its new state. */}
                <SwitchTrack key={row.title} on={on} disabled={disabled} />
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 58, paddingVertical: 11 },
    words: { flex: 1, gap: 1 },
    headline: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACE.xs,
    },
    title: { maxWidth: '100%' },
});
