import {
    type CoverShape,
    DEFAULTS,
    type Mode,
    type PatternId,
    type Settings,
    type ShortcutTool,
    type Tint,
} from '../../storage/documents';

/** In percent: the screen never turns fully black. */
export const MAX_COVER = 92;

/** Lighter stops here, and a private app never has less. */
export const LIGHTEST = 10;
/** A change of fewer points than this is hardly seen. */
export const NOTICEABLE = 10;

/** A cover's shape, and the layers on the part that is read, in percent. Whoever draws it clips it at the cap. */
export interface Profile {
    dim: number;
    tint: Tint;
    /** Its opacity is added to the dim, on the marks. */
    pattern: { patternId: PatternId; density: number; opacity: number } | null;
    shape: CoverShape;
    lowBacklight: boolean;
    /** Lighter than in other apps, because Sidelong itself fills the screen. */
    eased?: true;
}

export const MAXIMUM: Profile = { dim: MAX_COVER, tint: 'black', pattern: null, shape: 'whole', lowBacklight: true };

export const hasDim = (mode: Mode) => mode !== 'pattern';
export const hasPattern = (mode: Mode) => mode !== 'dim';

/** The mode with the layers of both. */
export const joinModes = (mode: Mode, other: Mode | null): Mode => (other === null || other === mode ? mode : 'both');

/** These layers have everything that the shortcut's tool would add. */
export const includesTool = (mode: Mode | null, tool: ShortcutTool) =>
    mode !== null && tool !== 'panicDim' && (tool === 'guard' || mode === 'both' || mode === tool);

/** How much is covered on the pattern's marks. */
export const onMarks = ({ dim, pattern }: Profile) => dim + (pattern?.opacity ?? 0);

export const drawsNothing = (profile: Profile) => profile.shape === 'whole' && onMarks(profile) === 0;

export function modeProfile({ dim, pattern, cover }: Settings, mode: Mode): Profile {
    const { patternId, density, opacity, soloOpacity } = pattern;
    return {
        dim: hasDim(mode) ? dim.intensity : 0,
        tint: dim.tint,
        pattern: hasPattern(mode) ? { patternId, density, opacity: hasDim(mode) ? opacity : soloOpacity } : null,
        shape: cover.shape,
        lowBacklight: false,
    };
}

/** The layers of two modes together. Nowhere is it lighter than either of them alone. */
export function joinedProfile(settings: Settings, mode: Mode, added: Mode | null, shape: CoverShape): Profile {
    const joined = modeProfile(settings, joinModes(mode, added));
    const marks = Math.max(...[joined, modeProfile(settings, mode), modeProfile(settings, added ?? mode)].map(onMarks));
    // A reading window's band is clean, unless the pattern was asked for by itself or is all that there is.
    const clean = shape !== 'whole' && joined.dim > 0 && mode !== 'pattern' && added !== 'pattern';
    return {
        ...joined,
        shape,
        pattern: joined.pattern && !clean ? { ...joined.pattern, opacity: marks - joined.dim } : null,
    };
}

/** A private app and a tilt are covered even when the guard's own dim is set to nothing. */
export const orDefaultDim = (profile: Profile): Profile =>
    onMarks(profile) === 0 ? { ...profile, dim: DEFAULTS.dim.intensity } : profile;

/** Over the whole screen, at no more than `total`, of which no more than `marks` is pattern. */
export function eased(profile: Profile, { total, marks }: { total: number; marks: number }): Profile {
    // A reading window with a clear band is all surround.
    const dim = onMarks(profile) === 0 ? total : Math.min(profile.dim, total);
    const opacity = Math.min(profile.pattern?.opacity ?? 0, marks, total - dim);
    return {
        ...profile,
        dim,
        pattern: profile.pattern && opacity > 0 ? { ...profile.pattern, opacity } : null,
        eased: true,
        shape: 'whole',
    };
}
