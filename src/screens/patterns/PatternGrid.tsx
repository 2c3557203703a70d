import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Check } from '../../components/icons';
import { SceneView } from '../../components/SceneView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PATTERNS } from '../../constants/guard';
import { patternTile } from '../../engine/outputs/scene/patterns';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useLayout, useSize } from '../../hooks/useLayout';
import { PATTERN_IDS, type PatternId } from '../../storage/documents';
import { RADIUS, SAMPLE, SPACE, themed } from '../../theme';

const SWATCH_HEIGHT = 60;
/** Fine enough for several repeats to fit a swatch. */
const SWATCH_DENSITY = 4;

interface SwatchProps {
    id: PatternId;
}

/** Shows the pattern's shape, not its strength. */
const Swatch = memo(({ id }: SwatchProps) => {
    const [{ width }, onLayout] = useSize();
    const mark = { color: SAMPLE.ink, alpha: 0.5 };
    const pattern = { tile: patternTile(id, SWATCH_DENSITY), mark, offsetX: 0, offsetY: 0 };
    const fill = { ground: { ...mark, alpha: 0 }, pattern };
    return (
        <View onLayout={onLayout} style={useStyles().swatch}>
            <SceneView scene={{ fill, band: null, windowAlpha: 1 }} width={width} height={SWATCH_HEIGHT} />
        </View>
    );
});

export function PatternGrid() {
    const styles = useStyles();
    const { settings } = useEngine();
    const { cramped } = useLayout();
    const chosen = useEngineState(state => state.settings.pattern.patternId);
    return (
        <View role="radiogroup" aria-label={PATTERNS.pattern} style={styles.grid}>
            {PATTERN_IDS.map(patternId => (
                <Touchable
                    key={patternId}
                    role="radio"
                    label={PATTERNS.names[patternId]}
                    aria-checked={patternId === chosen}
                    onPress={() => settings.save('pattern', { patternId })}
                    style={[styles.tile, cramped && styles.wide, patternId === chosen && styles.chosen]}>
                    <Swatch id={patternId} />
                    <Text variant="label" maxFontSizeMultiplier={1.8} style={styles.name}>
                        {PATTERNS.names[patternId]}
                    </Text>
                    {patternId === chosen && (
                        <View style={styles.tick}>
                            <Icon glyph={Check} ink="onBrand" size={14} />
                        </View>
                    )}
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = themed(palette => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    tile: {
        flexGrow: 1,
        flexBasis: '28%',
        padding: 6,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    wide: { flexBasis: '40%' },
    chosen: { padding: 5, borderWidth: 2, borderColor: palette.brand },
    swatch: { height: SWATCH_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.inner, backgroundColor: SAMPLE.swatch },
    name: { marginTop: SPACE.sm, marginBottom: 2, marginLeft: SPACE.xs },
    tick: {
        position: 'absolute',
        top: 9,
        right: 9,
        padding: SPACE.xs,
        borderRadius: RADIUS.round,
        backgroundColor: palette.brand,
    },
}));
