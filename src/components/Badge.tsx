import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone, usePalette } from '../theme';
import { Text } from './Text';

export interface BadgeProps {
    text: string;
    tone: Tone;
}

export function Badge({ text, tone }: BadgeProps) {
    return (
        <View style={[styles.badge, { backgroundColor: usePalette().wash[tone] }]}>
            <Text variant="badge" ink={tone}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS.card },
});
