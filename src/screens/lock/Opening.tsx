import { StyleSheet, View } from 'react-native';
import { Frame } from '../../components/Frame';
import { Mark } from '../../components/Mark';
import { Column } from '../../components/Page';
import { Text } from '../../components/Text';
import { LOCK } from '../../constants/lock';
import { SPACE } from '../../theme';
import { useLingering } from './useLingering';

/** Shown until the Keystore has said whether there is a PIN to ask for. It is blank for the usual instant. */
export function Opening() {
    const slow = useLingering(true);
    return (
        <Frame>
            {slow && (
                <Column style={styles.centre}>
                    <Mark size={72} />
                    <View accessible role="status" aria-live="polite" style={styles.words}>
                        <Text variant="subtitle" centred>
                            {LOCK.opening.title}
                        </Text>
                        <Text ink="quiet" centred>
                            {LOCK.opening.subtitle}
                        </Text>
                    </View>
                </Column>
            )}
        </Frame>
    );
}

const styles = StyleSheet.create({
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    words: { gap: SPACE.xs },
});
