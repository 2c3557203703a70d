import { StyleSheet, View } from 'react-native';
import { type PreviewFocus, previewScene } from '../../engine/outputs/scene/preview';
import { useEngineState } from '../../hooks/useEngine';
import { SceneView } from '../SceneView';

interface EffectProps {
    focus: PreviewFocus;
    width: number;
    height: number;
    /** Where the reading window lies in this preview. */
    band?: { top: number; height: number };
}

/** Lays the guard over its parent, unless the real one is over the whole app already. */
export function Effect({ focus, band, ...size }: EffectProps) {
    const scene = useEngineState(state => previewScene(state, focus));
    return (
        scene && (
            <View aria-hidden testID="preview-effect" style={styles.effect}>
                <SceneView scene={{ ...scene, band: scene.band && { ...scene.band, ...band } }} {...size} />
            </View>
        )
    );
}

const styles = StyleSheet.create({ effect: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
