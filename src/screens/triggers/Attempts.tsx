import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Check, X } from '../../components/icons';
import { Text } from '../../components/Text';
import { SHAKE } from '../../constants/triggers';
import type { Attempt } from '../../engine/motion/attempt';
import { SPACE } from '../../theme';

const SHOWN = 5;

interface AttemptsProps {
    attempts: Attempt[];
}

/** A shaking screen cannot be read, so each result stays, the newest on top. */
export function Attempts({ attempts }: AttemptsProps) {
    const latest = [...attempts.entries()].slice(-SHOWN).reverse();
    return (
        <View role="list" aria-live="polite" style={styles.list}>
            {latest.map(([index, { result, force }]) => {
                const ink = result === 'counted' ? 'good' : 'caution';
                return (
                    <View key={index} accessible role="listitem" style={styles.attempt}>
                        <Icon glyph={result === 'counted' ? Check : X} ink={ink} size={16} />
                        <Text variant="detail" ink={ink} style={styles.result}>
                            {`${SHAKE.meter.attempt(index + 1)} · ${SHAKE.meter.results[result]}`}
                        </Text>
                        <Text variant="detail" tabular>
                            {SHAKE.meter.force(force)}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.sm },
    attempt: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    result: { flex: 1 },
});
