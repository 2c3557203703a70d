import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Adjustable, snap } from '../../components/Adjustable';
import { ChevronsUpDown } from '../../components/icons';
import { Effect } from '../../components/preview/Effect';
import { Knob } from '../../components/preview/Knob';
import { SampleChat } from '../../components/preview/SampleChat';
import { Stage, Tag } from '../../components/preview/Stage';
import { COVER } from '../../constants/cover';
import { PREVIEW } from '../../constants/guard';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useSize } from '../../hooks/useLayout';
import { RANGES } from '../../storage/documents';
import { TARGET, themed } from '../../theme';

const RANGE = RANGES.bandHeight;
const HEIGHT = RANGE.max + TARGET;

/** The reading window at its real size. It grows about its middle, so its edge stays under the finger. */
export function BandPreview() {
    const styles = useStyles();
    const { settings } = useEngine();
    const [{ width }, onLayout] = useSize();
    const height = useEngineState(state => state.settings.cover.bandHeight);
    const heightAtStart = useRef(height);
    const draggedBy = (distance: number) => ({ bandHeight: snap(heightAtStart.current + 2 * distance, RANGE) });
    const drag = usePanGesture({
        runOnJS: true,
        // Sooner than the page starts to scroll.
        minDistance: 1,
        onBegin: () => {
            heightAtStart.current = height;
        },
        onUpdate: ({ translationY }) => settings.adjust('cover', draggedBy(translationY)),
        onDeactivate: ({ translationY }) => settings.save('cover', draggedBy(translationY)),
    });
    const top = (HEIGHT - height) / 2;
    return (
        <Stage onLayout={onLayout} style={styles.stage}>
            <SampleChat lines={PREVIEW.chat.length} />
            <Effect band={{ top, height }} />
            <View style={[styles.edges, { top, height }]} />
            <Tag side="left">{COVER.dragHint}</Tag>
            <Tag side="right">{COVER.heightValue(height)}</Tag>
            <GestureDetector gesture={drag}>
                <Adjustable
                    label={COVER.height}
                    range={RANGE}
                    value={height}
                    valueText={COVER.heightValue(height)}
                    onChange={bandHeight => settings.save('cover', { bandHeight })}
                    style={[styles.grip, { top: top + height - TARGET / 2 }]}>
                    <Knob glyph={ChevronsUpDown} />
                </Adjustable>
            </GestureDetector>
        </Stage>
    );
}

const useStyles = themed(palette => ({
    stage: { height: HEIGHT + 2 },
    edges: {
        position: 'absolute',
        left: 0,
        right: 0,
        borderTopWidth: 2,
        borderBottomWidth: 2,
        borderColor: palette.brand,
    },
    grip: { position: 'absolute', left: 0, right: 0, height: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
