import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Clock, Columns2 } from '../../components/icons';
import { Text } from '../../components/Text';
import { PRIVATE_APPS } from '../../constants/cover';
import { RECENTS_MS } from '../../engine/inputs/frontApp';
import { SPACE } from '../../theme';

const LIMITS = [
    { glyph: Columns2, words: PRIVATE_APPS.splitScreen },
    { glyph: Clock, words: PRIVATE_APPS.recents(RECENTS_MS / 1000) },
];

/** Where Android tells too little to keep a private app covered. */
export function Limits() {
    return LIMITS.map(({ glyph, words }) => (
        <View key={words} style={styles.limit}>
            <Icon glyph={glyph} />
            <Text variant="detail" ink="quiet" style={styles.words}>
                {words}
            </Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    limit: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg, paddingHorizontal: 2 },
    words: { flex: 1 },
});
