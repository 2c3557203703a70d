import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { AlarmClockOff, Play } from '../../components/icons';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { SNOOZE } from '../../constants/triggers';
import { COMMANDS } from '../../engine/protection/commands';
import { useCountdown } from '../../hooks/useCountdown';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useProtection } from '../../hooks/useProtection';

/** It keeps its place while there is nothing to snooze, so that no switch moves under the finger. */
export function SnoozeCard() {
    const { send, now, wall } = useEngine();
    const snoozed = useProtection(({ commands }) => commands.includes('endSnooze'));
    const armed = useProtection(({ commands }) => commands.includes('snooze'));
    const until = useEngineState(state => state.settings.snooze.until);
    const seconds = useCountdown(snoozed && until !== null ? now() + until - wall() : null);

    const command = snoozed ? 'endSnooze' : 'snooze';
    const { label } = COMMANDS[command];
    const offer = armed ? SNOOZE.detail : SNOOZE.nothingOn;
    const detail = snoozed ? SNOOZE.left(seconds) : offer;
    const disabled = !snoozed && !armed;
    return (
        <Card>
            <Touchable
                role="button"
                label={label}
                accessibilityHint={detail}
                disabled={disabled}
                onPress={() => send(command)}>
                <Row
                    picture={<Icon glyph={snoozed ? Play : AlarmClockOff} ink={disabled ? 'quiet' : 'brand'} tiled />}
                    title={label}
                    detail={detail}
                    detailInk={snoozed ? 'caution' : 'quiet'}
                />
            </Touchable>
        </Card>
    );
}
