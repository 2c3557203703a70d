import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureRadio } from '../../components/PictureRadio';
import { SceneView } from '../../components/SceneView';
import { PATTERNS } from '../../constants/guard';
import { patternTile } from '../../engine/outputs/scene/patterns';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useLayout, useSize } from '../../hooks/useLayout';
import { PATTERN_IDS, type PatternId } from '../../storage/documents';
import { RADIUS, SAMPLE } from '../../theme';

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
        <View onLayout={onLayout} style={styles.swatch}>
            <SceneView scene={{ fill, band: null, windowAlpha: 1 }} width={width} height={SWATCH_HEIGHT} />
        </View>
    );
});

export function PatternGrid() {
    const { settings } = useEngine();
    const { cramped } = useLayout();
    const chosen = useEngineState(state => state.settings.pattern.patternId);
    return (
        <View role="radiogroup" aria-label={PATTERNS.pattern} style={styles.grid}>
            {PATTERN_IDS.map(patternId => (
                <PictureRadio
                    key={patternId}
                    label={PATTERNS.names[patternId]}
                    chosen={patternId === chosen}
                    onPress={() => settings.save('pattern', { patternId })}
                    style={[styles.tile, cramped && styles.wide]}>
                    <Swatch id={patternId} />
                </PictureRadio>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    tile: { flexGrow: 1, flexBasis: '28%' },
    wide: { flexBasis: '40%' },
    swatch: { height: SWATCH_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.inner, backgroundColor: SAMPLE.swatch },
});
