import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Block, Card, Hint } from '../../components/Card';
import { RefreshCw } from '../../components/icons';
import { MissingLayerNotice } from '../../components/MissingLayerNotice';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Effect } from '../../components/preview/Effect';
import { Stage } from '../../components/preview/Stage';
import { Text } from '../../components/Text';
import { SIDE_CHECK } from '../../constants/guard';
import { useShown } from '../../context/shown';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useProtection } from '../../hooks/useProtection';
import type { ScreenProps } from '../../navigation/routes';
import { PALETTES, SchemeContext, SPACE } from '../../theme';
import { Intensity } from './Intensity';

const below = (limit: number) => Math.floor(Math.random() * limit);

/** Something new each time, because what is already known can be read through almost anything. */
const drawSecret = () => ({
    code: `${100 + below(900)} ${100 + below(900)}`,
    sentence: SIDE_CHECK.sentences[below(SIDE_CHECK.sentences.length)],
});

/** In the system's theme, as the user's other apps are. */
function Specimen({ code, sentence }: ReturnType<typeof drawSecret>) {
    const scheme = useEngineState(state => (state.phone.dark ? 'dark' : 'light'));
    return (
        <Stage style={[styles.specimen, { backgroundColor: PALETTES[scheme].surface }]}>
            <SchemeContext value={scheme}>
                <Text variant="subtitle" tabular>
                    {code}
                </Text>
                <Text centred>{sentence}</Text>
            </SchemeContext>
        </Stage>
    );
}

/** The whole page has the guard's full strength: from the real cover if it is on, and painted here if not. */
export function SideCheckScreen({ navigation }: ScreenProps<'SideCheck'>) {
    const [secret, drawAgain] = useReducer(drawSecret, null, drawSecret);
    const { guard } = useEngine();
    const inFront = useShown();
    const split = useEngineState(state => state.phone.multiWindow);
    const windowed = useProtection(({ shown }) => (shown.profile?.shape ?? 'whole') !== 'whole');
    useEffect(() => (inFront ? guard.beginSideCheck() : undefined), [guard, inFront]);
    return (
        <View style={styles.fill}>
            <Page
                title={SIDE_CHECK.title}
                subtitle={SIDE_CHECK.strength}
                onBack={navigation.goBack}
                lead={<Specimen {...secret} />}>
                {split && windowed && <Notice {...SIDE_CHECK.split} />}
                <MissingLayerNotice layer="dim" />
                <Card>
                    <Block>
                        <Intensity />
                    </Block>
                    <Block>
                        {SIDE_CHECK.steps.map((step, index) => (
                            <View key={step} style={styles.step}>
                                <Badge tone="brand" text={String(index + 1)} />
                                <Text style={styles.fill}>{step}</Text>
                            </View>
                        ))}
                        <Button kind="soft" icon={RefreshCw} label={SIDE_CHECK.another} onPress={drawAgain} />
                    </Block>
                </Card>
                <Hint>{SIDE_CHECK.caveat}</Hint>
            </Page>
            <Effect />
        </View>
    );
}

const styles = StyleSheet.create({
    specimen: { minHeight: 168, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, marginBottom: SPACE.xs },
    fill: { flex: 1 },
});
