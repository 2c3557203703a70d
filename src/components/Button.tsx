import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { type Ink, RADIUS, SPACE, themed } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = { primary: 'onBrand', danger: 'onBrand', soft: 'brand', plain: 'brand' } satisfies Record<string, Ink>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    kind?: keyof typeof INKS;
    icon?: LucideIcon;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({ label, kind = 'primary', icon, disabled, style, onPress }: ButtonProps) {
    const styles = useStyles();
    const { cramped } = useLayout();
    return (
        <Touchable
            role="button"
            label={label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, styles[kind], disabled && styles.disabled, style]}>
            {icon && !cramped && <Icon glyph={icon} ink={INKS[kind]} />}
            <Text variant="strong" ink={INKS[kind]} centred style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'style'> {
    icon: LucideIcon;
    prominent?: boolean;
}

export function IconButton({ icon, prominent, style, ...rest }: IconButtonProps) {
    const styles = useStyles();
    return (
        <Touchable role="button" {...rest} style={[styles.bare, style]}>
            <Icon glyph={icon} ink={prominent ? 'text' : 'quiet'} size={prominent ? 22 : 18} />
        </Touchable>
    );
}

const useStyles = themed(palette => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
        maxWidth: '100%',
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.control,
    },
    primary: { backgroundColor: palette.brand },
    danger: { backgroundColor: palette.alert },
    soft: { backgroundColor: palette.raised },
    plain: { paddingHorizontal: SPACE.md },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
    bare: { alignItems: 'center' },
}));
