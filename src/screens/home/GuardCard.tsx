import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ChevronDown } from '../../components/icons';
import { SwitchTrack } from '../../components/SwitchTrack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { HOME } from '../../constants/home';
import { MODE_NAMES, STATE_NAMES, TOOL_NAMES } from '../../constants/shell';
import { useHost } from '../../context/host';
import type { Protection } from '../../engine/protection/resolve';
import { guardMode } from '../../engine/protection/resting';
import { useEngineState } from '../../hooks/useEngine';
import { useLayout } from '../../hooks/useLayout';
import { useProtection } from '../../hooks/useProtection';
import { useStack } from '../../hooks/useStack';
import { RADIUS, SPACE, themed, usePalette } from '../../theme';
import { PauseRow } from './PauseRow';

const CORNERS = { start: { x: 0, y: 0 }, end: { x: 0.8, y: 1 } };

function statusOf({ cover, shown, obstacles }: Protection) {
    if (shown.switchedOn === null) {
        return cover.switchedOn !== null && obstacles.includes('show') ? 'failed' : 'off';
    }
    return shown.reason === 'paused' ? 'paused' : 'on';
}

function ModeChip() {
    const styles = useStyles();
    const { navigate } = useStack();
    const name = MODE_NAMES[useEngineState(guardMode)];
    return (
        <Touchable role="button" label={`${HOME.mode}, ${name}`} onPress={() => navigate('Mode')} style={styles.mode}>
            <View style={styles.chip}>
                <Text variant="label" ink="brand">
                    {name}
                </Text>
                <Icon glyph={ChevronDown} ink="brand" size={15} />
            </View>
        </Touchable>
    );
}

export function GuardCard() {
    const styles = useStyles();
    const { surface, wash } = usePalette();
    const { engine, Gradient } = useHost();
    const { cramped } = useLayout();
    // The switch moves at once. The word beside it waits for the screen.
    const on = useProtection(({ cover }) => cover.switchedOn !== null);
    const status = useProtection(statusOf);
    const disabled = useEngineState(state => !state.phone.canOverlay);
    return (
        <View style={[styles.card, status === 'on' && styles.lit]}>
            <Gradient colors={[status === 'on' ? wash.brand : surface, surface]} {...CORNERS} style={styles.ground}>
                <View style={styles.main}>
                    <View style={styles.words}>
                        <Text variant="detail" ink="quiet">
                            {TOOL_NAMES.guard}
                        </Text>
                        <Text variant="figure" maxFontSizeMultiplier={1.2}>
                            {STATE_NAMES[status]}
                        </Text>
                        {!cramped && <ModeChip />}
                    </View>
                    <Touchable
                        role="switch"
                        label={TOOL_NAMES.guard}
                        aria-checked={on}
                        disabled={disabled}
                        onPress={() => engine.send(on ? 'off' : 'on')}
                        style={styles.master}>
                        <SwitchTrack size="large" on={on} disabled={disabled} />
                    </Touchable>
                </View>
                {cramped && <ModeChip />}
                <PauseRow />
            </Gradient>
        </View>
    );
}

const useStyles = themed(palette => ({
    card: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card, borderColor: palette.line },
    lit: { borderColor: palette.brand },
    ground: { paddingHorizontal: SPACE.lg },
    main: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
    words: { flex: 1 },
    master: { marginBottom: SPACE.lg },
    mode: { alignSelf: 'flex-start', marginTop: -SPACE.xs, marginBottom: 6 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        marginVertical: SPACE.sm,
        paddingVertical: SPACE.xs,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.sm,
        borderWidth: 1,
        borderRadius: RADIUS.round,
        borderColor: `${palette.brand}40`,
        backgroundColor: palette.wash.brand,
    },
}));
