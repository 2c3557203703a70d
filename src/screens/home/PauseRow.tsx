import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pause, Play } from '../../components/icons';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { HOME } from '../../constants/home';
import { COMMANDS } from '../../engine/protection/commands';
import { useCountdown } from '../../hooks/useCountdown';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useProtection } from '../../hooks/useProtection';
import { themed } from '../../theme';

export function PauseRow() {
    const styles = useStyles();
    const { send } = useEngine();
    const on = useProtection(({ shown }) => shown.switchedOn !== null && shown.profile !== null);
    const paused = useProtection(({ shown }) => shown.reason === 'paused');
    const pausedUntil = useEngineState(state => state.intent.pause?.until ?? null);
    const seconds = useCountdown(pausedUntil);
    if (!on && !paused) {
        return null;
    }
    const { glyph, onPress, ...words } = on
        ? { title: HOME.pause, detail: HOME.pauseDetail, glyph: Pause, onPress: () => send('pause') }
        : { title: COMMANDS.resume.label, detail: HOME.resumesIn(seconds), glyph: Play, onPress: () => send('resume') };
    return (
        <View style={styles.foot}>
            <Touchable role="button" label={words.title} accessibilityHint={words.detail} onPress={onPress}>
                <Row {...words}>
                    <Icon glyph={glyph} ink="brand" tiled />
                </Row>
            </Touchable>
        </View>
    );
}

const useStyles = themed(palette => ({ foot: { borderTopWidth: 1, borderColor: palette.line } }));
