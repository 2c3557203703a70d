import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pause, Play } from '../../components/icons';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { HOME } from '../../constants/guard';
import { COMMAND_LABELS } from '../../constants/shell';
import { guardStatus } from '../../engine/guard/select';
import { useCountdown } from '../../hooks/useCountdown';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { themed } from '../../theme';

export function PauseRow() {
    const styles = useStyles();
    const { guard } = useEngine();
    const on = useEngineState(state => guardStatus(state) === 'on');
    const pausedUntil = useEngineState(state => state.pausedUntil);
    const seconds = useCountdown(pausedUntil);
    if (!on && pausedUntil === null) {
        return null;
    }
    const { glyph, onPress, ...words } = on
        ? { title: HOME.pause, detail: HOME.pauseDetail, glyph: Pause, onPress: guard.pause }
        : { title: COMMAND_LABELS.resume, detail: HOME.resumesIn(seconds), glyph: Play, onPress: guard.resume };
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
