import { guardProfile } from '../../protection/resting';
import { resolve } from '../../protection/resolve';
import type { State } from '../../state';
import { bandLayout } from './band';
import { canvasOf, clearScene } from './build';
import { profileFills } from './fill';
import type { Scene } from './types';

/** `cover` adds the reading window. */
export type PreviewFocus = 'guard' | 'dim' | 'pattern' | 'cover';

/** What the phone shows over other apps with the guard on. */
export function previewScene(state: State, focus: PreviewFocus): Scene {
    const profile = guardProfile(state);
    const shaped = focus === 'cover' ? profile : { ...profile, shape: 'whole' as const };
    const { fill, surround } = profileFills(shaped, { ...canvasOf(state), placing: 0 });
    return {
        ...clearScene(state),
        fill,
        band: surround && { ...bandLayout(state.settings.cover, state.phone), ...surround },
    };
}

/** The intensity past which the cap clips the dim. */
export const intensityLimit = (state: State) => resolve(state).surface.cap;

/** The opacity past which the cap clips the marks, given the dim beneath them. */
export const opacityLimit = (state: State) => Math.max(0, intensityLimit(state) - guardProfile(state).dim);
