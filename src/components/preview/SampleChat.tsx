import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW } from '../../constants/guard';
import { SAMPLE, SPACE } from '../../theme';
import { Text } from '../Text';

const MARGIN = 14;
const BUBBLE = 32;
const GAP = 10;

export const chatHeight = (lines: number) => 2 * MARGIN + lines * (BUBBLE + GAP) - GAP;

/** A strip that holds `count` messages whole, after the first `skipped`. */
export const aroundMessages = (skipped: number, count: number) => ({
    top: MARGIN + skipped * (BUBBLE + GAP) - GAP / 2,
    height: count * (BUBBLE + GAP),
});

interface SampleChatProps {
    lines: number;
}

/** A picture of a conversation, so it keeps its size and is not read out. */
export const SampleChat = memo(({ lines }: SampleChatProps) => (
    <View aria-hidden style={styles.chat}>
        {PREVIEW.chat.slice(0, lines).map((line, index) => (
            <View key={line} style={[styles.bubble, index % 2 === 1 && styles.sent]}>
                <Text
                    variant="detail"
                    numberOfLines={1}
                    allowFontScaling={false}
                    selectable={false}
                    style={styles.words}>
                    {line}
                </Text>
            </View>
        ))}
    </View>
));

const styles = StyleSheet.create({
    chat: { flex: 1, gap: GAP, padding: MARGIN, backgroundColor: SAMPLE.paper },
    bubble: {
        alignSelf: 'flex-start',
        justifyContent: 'center',
        maxWidth: '100%',
        height: BUBBLE,
        paddingHorizontal: SPACE.md,
        borderRadius: BUBBLE / 2,
        backgroundColor: SAMPLE.received,
    },
    sent: { alignSelf: 'flex-end', backgroundColor: SAMPLE.sent },
    words: { color: SAMPLE.ink },
});
