import { StyleSheet, View } from 'react-native';
import { ShapePreview } from '../../components/preview/ShapePreview';
import { PictureRadio } from '../../components/PictureRadio';
import { COVER } from '../../constants/cover';
import { ONBOARDING } from '../../constants/onboarding';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useLayout, useSize } from '../../hooks/useLayout';
import type { CoverShape } from '../../storage/documents';

/** A preview is laid out this wide, where its lines fit, and then scaled to its tile. */
const PREVIEW_WIDTH = 250;

interface ThumbnailProps {
    shape: CoverShape;
}

function Thumbnail({ shape }: ThumbnailProps) {
    const [{ width }, onLayout] = useSize();
    const [{ height }, onPreviewLayout] = useSize();
    const { cramped } = useLayout();
    const scale = width / PREVIEW_WIDTH;
    return (
        <View onLayout={onLayout} style={[styles.thumbnail, { height: height * scale }]}>
            <View onLayout={onPreviewLayout} style={[styles.preview, { transform: [{ scale }] }]}>
                <ShapePreview shape={shape} lines={cramped ? 3 : 5} />
            </View>
        </View>
    );
}

export interface ShapePickerProps {
    /** Until then neither is marked, since the mark promises that the guard will start. */
    picked: boolean;
    onPick: () => void;
}

export function ShapePicker({ picked, onPick }: ShapePickerProps) {
    const { settings } = useEngine();
    const { landscape, cramped } = useLayout();
    const beside = landscape || !cramped;
    const cover = useEngineState(state => state.settings.cover);
    const windowShape = cover.shape === 'whole' ? cover.windowShape : cover.shape;
    return (
        <View role="radiogroup" aria-label={ONBOARDING.tools.title} style={[styles.choices, beside && styles.beside]}>
            {(['whole', 'window'] as const).map(choice => {
                const shape = choice === 'whole' ? choice : windowShape;
                return (
                    <PictureRadio
                        key={choice}
                        label={COVER.shapes[choice]}
                        chosen={picked && cover.shape === shape}
                        onPress={() => {
                            settings.save('cover', { shape, windowShape });
                            onPick();
                        }}
                        style={beside && styles.half}>
                        <Thumbnail shape={shape} />
                    </PictureRadio>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    choices: { gap: 10 },
    beside: { flexDirection: 'row' },
    half: { flex: 1 },
    thumbnail: { overflow: 'hidden' },
    preview: { position: 'absolute', width: PREVIEW_WIDTH, transformOrigin: 'left top' },
});
