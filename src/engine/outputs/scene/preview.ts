import type { Profile } from '../../protection/profile';
import { resolve } from '../../protection/resolve';
import { guardProfile } from '../../protection/resting';
import type { State } from '../../state';
import { canvasOf } from './build';
import { CLEAR, profileFills } from './fill';
import type { Fill, Paint, Painting } from './paint';

/** `x` and `y` are the preview's corner on the display. */
export interface PreviewPlace {
    x: number;
    y: number;
    /** Where a reading window's band lies in it. Without this, the band fills it. */
    band?: { top: number; height: number };
}

const CHANNELS = [1, 3, 5];

/** The light that a paint adds to one channel of `#rrggbb`. */
const light = ({ color, alpha }: Paint, at: number) => parseInt(color.slice(at, at + 2), 16) * alpha;

/** The paint that, seen through `above`, looks like `wanted`. */
function paintBeneath(wanted: Paint, above: Paint): Paint {
    const missing = wanted.alpha - above.alpha;
    if (missing <= 0) {
        return CLEAR.ground;
    }
    const levels = CHANNELS.map(at => Math.round((light(wanted, at) - light(above, at)) / missing));
    const digits = levels.map(level => Math.min(255, Math.max(0, level)).toString(16).padStart(2, '0'));
    return { color: `#${digits.join('')}`, alpha: missing / (1 - above.alpha) };
}

/** Its marks lie where they would on the display, and so under those of the real cover. */
function fillBeneath({ ground, pattern }: Fill, above: Fill, { x, y }: PreviewPlace): Fill {
    const gaps = paintBeneath(ground, above.ground);
    if (!pattern) {
        return { ground: gaps, pattern: null };
    }
    const { tile, offsetX, offsetY } = pattern;
    const mark = paintBeneath(pattern.mark, above.pattern?.tile === tile ? above.pattern.mark : above.ground);
    return {
        ground: gaps,
        pattern: mark.alpha < gaps.alpha ? null : { tile, mark, offsetX: offsetX - x, offsetY: offsetY - y },
    };
}

/** What a preview must paint to look as `profile` does over other apps. The real cover over Sidelong does the rest. */
export function previewPainting(state: State, profile: Profile, place: PreviewPlace): Painting {
    const canvas = { ...canvasOf(state), windowAlpha: 1 };
    const real = resolve(state).shown.profile;
    const above = real ? profileFills(real, canvas).fill : CLEAR;
    const { fill, surround } = profileFills(profile, canvas);
    return {
        windowAlpha: 1,
        fill: fillBeneath(fill, above, place),
        band:
            surround && place.band
                ? {
                      ...surround,
                      ...place.band,
                      surround: fillBeneath(surround.surround, above, place),
                      hairline: paintBeneath(surround.hairline, above.ground),
                  }
                : null,
    };
}

/** The intensity past which the cap clips the dim. */
export const intensityLimit = (state: State) => resolve(state).surface.cap;

/** The opacity past which the cap clips the marks, given the dim beneath them. */
export const opacityLimit = (state: State) => Math.max(0, intensityLimit(state) - guardProfile(state).dim);
