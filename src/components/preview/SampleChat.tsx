import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW } from '../../constants/guard';
import { SAMPLE, SPACE } from '../../theme';
import { Text } from '../Text';

interface SampleChatProps {
    lines: number;
}

/** A picture of a conversation, so it keeps its size and is not read out. */
export const SampleChat = memo(({ lines }: SampleChatProps) => (
    <View aria-hidden style={styles.chat}>
        {PREVIEW.chat.slice(0, lines).map((line, index) => (
            <View key={line} style={[styles.bubble, index % 2 === 1 && styles.sent]}>
                <Text variant="detail" allowFontScaling={false} selectable={false} style={styles.words}>
                    {line}
                </Text>
            </View>
        ))}
    </View>
));

const styles = StyleSheet.create({
    chat: { flex: 1, gap: SPACE.sm, padding: 14, backgroundColor: SAMPLE.paper },
    bubble: {
        alignSelf: 'flex-start',
        paddingHorizontal: SPACE.md,
        paddingVertical: 7,
        borderRadius: 16,
        backgroundColor: SAMPLE.received,
    },
    sent: { alignSelf: 'flex-end', backgroundColor: SAMPLE.sent },
    words: { color: SAMPLE.ink },
});
