import { hasDim } from '../../guard/select';
import type { State } from '../../state';
import { alphaCap, canvasOf, modeLayers, shapedScene, wholeScene } from './build';
import { layersFill } from './fill';
import type { Scene } from './types';

/** `guard` is the saved mode, `dim` and `pattern` make sure of that layer, and `cover` adds the reading window. */
export type PreviewFocus = 'guard' | 'dim' | 'pattern' | 'cover';

/** What the phone would show with the guard on. While `state.covering`, painting it would apply it twice. */
export function previewScene(state: State, focus: PreviewFocus): Scene {
    const { mode } = state.settings.guard;
    const shown = { guard: mode, cover: mode, dim: 'dim', pattern: hasDim(mode) ? 'both' : 'pattern' } as const;
    const layers = modeLayers(state, shown[focus]);
    const canvas = { ...canvasOf(state), shift: 0 };
    return focus === 'cover' ? shapedScene(state, layers, canvas) : wholeScene(state, layersFill(layers, canvas));
}

/** The intensity past which the cap clips the dim. */
export const intensityLimit = (state: State) => Math.round(alphaCap(state) * 100);

/** The opacity past which the cap clips the marks, given the dim beneath them. */
export const opacityLimit = (state: State) =>
    Math.max(0, intensityLimit(state) - modeLayers(state, state.settings.guard.mode).dim);
