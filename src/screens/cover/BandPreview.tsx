import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Adjustable, snap } from '../../components/Adjustable';
import { Hint } from '../../components/Card';
import { ChevronsUpDown } from '../../components/icons';
import { Effect } from '../../components/preview/Effect';
import { Knob } from '../../components/preview/Knob';
import { aroundMessages, SampleChat } from '../../components/preview/SampleChat';
import { Stage, Tag } from '../../components/preview/Stage';
import { COVER } from '../../constants/cover';
import { PREVIEW } from '../../constants/guard';
import { bandLayout } from '../../engine/outputs/scene/band';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { RANGES } from '../../storage/documents';
import { TARGET } from '../../theme';

const RANGE = RANGES.bandHeight;
const ABOVE = aroundMessages(1, 1).top;
const BELOW = 72;

/** The reading window at the height that it has on this screen, with a lower edge to drag. */
export function BandPreview() {
    const { settings } = useEngine();
    const { stored, room } = useEngineState(({ settings: { cover }, phone }) => ({
        stored: cover.bandHeight,
        room: bandLayout({ ...cover, bandHeight: RANGE.max }, phone).height,
    }));
    const height = Math.min(stored, room);
    const start = useRef({ stored, height });

    /** Asking for all the room that a turned phone has keeps a taller height for when it is upright. */
    const resized = (to: number, from: number) => ({
        bandHeight: snap(to < room ? to : Math.max(from, room + RANGE.step / 2), RANGE),
    });
    const draggedBy = (distance: number) => resized(start.current.height + distance, start.current.stored);
    const drag = usePanGesture({
        runOnJS: true,
        // Sooner than the page starts to scroll.
        minDistance: 1,
        onBegin: () => {
            start.current = { stored, height };
        },
        onUpdate: ({ translationY }) => settings.adjust('cover', draggedBy(translationY)),
        onDeactivate: ({ translationY }) => settings.save('cover', draggedBy(translationY)),
    });
    return (
        <>
            <Stage style={{ height: ABOVE + height + BELOW }}>
                <SampleChat lines={PREVIEW.chat.length} />
                <Effect band={{ top: ABOVE, height }} />
                <Tag side="left">{COVER.dragHint}</Tag>
                <Tag side="right">{COVER.heightValue(height)}</Tag>
                <GestureDetector gesture={drag}>
                    <Adjustable
                        label={COVER.height}
                        range={{ ...RANGE, max: room }}
                        value={height}
                        valueText={COVER.heightValue(height)}
                        onChange={to => settings.save('cover', resized(to, stored))}
                        style={[styles.grip, { top: ABOVE + height - TARGET / 2 }]}>
                        <Knob glyph={ChevronsUpDown} />
                    </Adjustable>
                </GestureDetector>
            </Stage>
            {stored - room >= RANGE.step && <Hint>{COVER.tallerUpright(COVER.heightValue(stored))}</Hint>}
        </>
    );
}

const styles = StyleSheet.create({
    grip: { position: 'absolute', left: 0, right: 0, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
