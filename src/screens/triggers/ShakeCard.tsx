import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Block, Card, Hint } from '../../components/Card';
import { Play, Vibrate, X } from '../../components/icons';
import { SwitchRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { SHAKE } from '../../constants/triggers';
import { mayPanic } from '../../engine/protection/triggers';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { PANIC_ACTIONS, type Release, RELEASES, SENSITIVITIES } from '../../storage/documents';
import { SPACE } from '../../theme';
import { Meter } from './Meter';
import { useTriggerSwitch } from './useTriggerSwitch';

interface ShakeCardProps {
    sensing: boolean;
}

function Trials({ sensing }: ShakeCardProps) {
    const { panic } = useEngine();
    const canTest = useEngineState(mayPanic);
    const [metering, setMetering] = useState(false);
    const visible = useEngineState(state => state.phone.app === 'visible');
    // A meter that was left open and forgotten would swallow a real shake.
    useFocusEffect(useCallback(() => (visible ? () => setMetering(false) : undefined), [visible]));
    return (
        <Block>
            <View style={styles.buttons}>
                <Button
                    kind="soft"
                    icon={metering ? X : Vibrate}
                    label={metering ? SHAKE.meter.stop : SHAKE.meter.start}
                    disabled={!sensing}
                    onPress={() => setMetering(!metering)}
                    style={styles.button}
                />
                <Button
                    kind="soft"
                    icon={Play}
                    label={SHAKE.test}
                    disabled={!canTest}
                    onPress={panic.test}
                    style={styles.button}
                />
            </View>
            {metering && sensing ? <Meter /> : <Hint>{SHAKE.testHint}</Hint>}
        </Block>
    );
}

function ReleaseChoice() {
    const { panic } = useEngine();
    const release = useEngineState(state => state.settings.panic.release);
    const canRehearse = useEngineState(mayPanic);
    const [missed, setMissed] = useState<Release | null>(null);
    return (
        <Block>
            <Segmented
                titled
                label={SHAKE.release}
                options={RELEASES}
                names={SHAKE.releases}
                value={release}
                isDisabled={gesture => gesture !== release && !canRehearse}
                onChange={async gesture => setMissed((await panic.setRelease(gesture)) ? null : gesture)}
            />
            {missed && (
                <Text role="alert" aria-live="polite" variant="detail" ink="caution">
                    {SHAKE.releaseKept(SHAKE.releases[missed])}
                </Text>
            )}
            <Hint>{`${SHAKE.wayOut[release]} ${SHAKE.tryFirst}`}</Hint>
        </Block>
    );
}

export function ShakeCard({ sensing }: ShakeCardProps) {
    const { panic, settings } = useEngine();
    const toggle = useTriggerSwitch('panic');
    const chosen = useEngineState(state => state.settings.panic);
    const [missed, setMissed] = useState(false);
    return (
        <Card>
            <SwitchRow
                icon={Vibrate}
                title={SHAKE.title}
                detail={missed ? SHAKE.notRehearsed : SHAKE.detail}
                detailInk={missed ? 'caution' : 'quiet'}
                {...toggle}
                onChange={async on => setMissed(on !== (await panic.setEnabled(on)))}
            />
            <Block>
                <Segmented
                    titled
                    label={SHAKE.action}
                    options={PANIC_ACTIONS}
                    names={SHAKE.actions}
                    value={chosen.action}
                    onChange={action => settings.save('panic', { action })}
                />
            </Block>
            <Block>
                <Segmented
                    titled
                    label={SHAKE.sensitivity}
                    options={SENSITIVITIES}
                    names={SHAKE.sensitivities}
                    value={chosen.sensitivity}
                    onChange={sensitivity => settings.save('panic', { sensitivity })}
                />
            </Block>
            <Trials sensing={sensing} />
            <ReleaseChoice />
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    button: { flexGrow: 1 },
});
