import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PreviewPlace, previewPainting } from '../../engine/outputs/scene/preview';
import type { Profile } from '../../engine/protection/profile';
import { guardProfile } from '../../engine/protection/resting';
import type { State } from '../../engine/state';
import { useEngineState } from '../../hooks/useEngine';
import { useSize } from '../../hooks/useLayout';
import { SceneView } from '../SceneView';

export interface EffectProps {
    /** The cover to show, if it is not the guard's. */
    profile?: (state: State) => Profile;
    band?: PreviewPlace['band'];
}

/** Makes its parent look as another app does under the cover, whatever really lies over Sidelong. */
export function Effect({ profile = guardProfile, band }: EffectProps) {
    const view = useRef<View>(null);
    const [size, onLayout] = useSize();
    const [corner, setCorner] = useState({ x: 0, y: 0 });
    const painting = useEngineState(state => previewPainting(state, profile(state), { ...corner, band }));
    useLayoutEffect(() => view.current?.measureInWindow((x, y) => setCorner({ x, y })), [size]);
    return (
        <View ref={view} aria-hidden testID="preview-effect" onLayout={onLayout} style={styles.effect}>
            <SceneView scene={painting} {...size} />
        </View>
    );
}

const styles = StyleSheet.create({
    effect: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
