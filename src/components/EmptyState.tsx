import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { RADIUS, SPACE, themed } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
    icon: LucideIcon;
    title: string;
    body: string;
    action?: ButtonProps;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
    const styles = useStyles();
    return (
        <Card>
            <View aria-live="polite" style={styles.empty}>
                <View style={styles.disc}>
                    <Icon glyph={icon} ink="brand" size={28} />
                </View>
                <Text role="heading" variant="subtitle" centred>
                    {title}
                </Text>
                <Text ink="quiet" centred>
                    {body}
                </Text>
                {action && <Button {...action} style={styles.action} />}
            </View>
        </Card>
    );
}

const useStyles = themed(palette => ({
    empty: { gap: SPACE.sm, paddingVertical: SPACE.xl },
    disc: {
        alignSelf: 'center',
        marginBottom: SPACE.sm,
        padding: 18,
        borderRadius: RADIUS.round,
        backgroundColor: palette.wash.brand,
    },
    action: { marginTop: SPACE.md, marginBottom: -10 },
}));
