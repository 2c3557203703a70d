import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CARD_PADDING } from '../../components/Card';
import { AlarmClockOff } from '../../components/icons';
import { Row } from '../../components/Row';
import { SNOOZE } from '../../constants/triggers';
import { useCountdown } from '../../hooks/useCountdown';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useLayout } from '../../hooks/useLayout';
import { useProtection } from '../../hooks/useProtection';

/** It keeps its place while there is nothing to snooze, so that no switch moves under the finger. */
export function SnoozeCard() {
    const { send, now, wall } = useEngine();
    const { cramped } = useLayout();
    const snoozed = useProtection(({ commands }) => commands.includes('endSnooze'));
    const armed = useProtection(({ commands }) => commands.includes('snooze'));
    const until = useEngineState(state => state.settings.snooze.until);
    const seconds = useCountdown(snoozed && until !== null ? now() + until - wall() : null);

    const words = snoozed ? { ...SNOOZE.running(seconds), detailInk: 'caution' as const } : SNOOZE.offer;
    const button = (
        <Button
            kind={snoozed ? 'primary' : 'soft'}
            label={snoozed ? SNOOZE.resume : SNOOZE.start}
            disabled={!snoozed && !armed}
            onPress={() => send(snoozed ? 'endSnooze' : 'snooze')}
            style={cramped && styles.beneath}
        />
    );
    return (
        <Card>
            <View>
                <Row icon={AlarmClockOff} {...words}>
                    {!cramped && button}
                </Row>
                {cramped && button}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({ beneath: { marginBottom: CARD_PADDING } });
