import { PANIC_WORDS } from '../../../constants/shell';
import { type Mode, RANGES } from '../../../storage/documents';
import { fullCoverOn } from '../../cover/select';
import { hasDim, hasPattern, mayCover, restingReason } from '../../guard/select';
import { inUse, type Panic, type State } from '../../state';
import { bandLayout } from './band';
import { type Canvas, type Layers, layersFill, MAX_ALPHA, surroundFill, TINT_COLORS } from './fill';
import type { Fill, Scene } from './types';

/** A faint pattern alone hides nothing. */
const STRONG_OPACITY = 40;
/** Keeps Sidelong's own PIN pad readable in sunlight. */
const LOCK_SCREEN_CAP = 0.4;

const CRASH_COLORS = {
    dark: { cardColor: '#2b2930', textColor: '#e6e0e9' },
    light: { cardColor: '#ece6f0', textColor: '#1d1b20' },
};

const windowAlpha = (state: State) => (fullCoverOn(state) ? 1 : state.phone.touchLimit);
const host = (state: State) => (fullCoverOn(state) ? 'accessibility' : 'overlay');

/** The most that a window which passes touches can cover on this phone now, from 0 to 1. */
export const alphaCap = (state: State) => Math.min(MAX_ALPHA, windowAlpha(state));

export const canvasOf = (state: State): Canvas => ({
    cap: alphaCap(state),
    windowAlpha: windowAlpha(state),
    dark: state.phone.dark,
    shift: state.shift,
});

export const modeLayers = ({ settings: { dim, pattern } }: State, mode: Mode): Layers => ({
    dim: hasDim(mode) ? dim.intensity : 0,
    tint: dim.tint,
    pattern: hasPattern(mode) ? pattern : null,
});

function strongPattern(state: State): Layers {
    const { pattern } = state.settings;
    return {
        ...modeLayers(state, 'pattern'),
        pattern: { ...pattern, opacity: Math.max(pattern.opacity, STRONG_OPACITY) },
    };
}

/** What would show with no tilt and no panic. */
function restingLayers(state: State): Layers | null {
    const { mode, layer } = state.settings.guard;
    switch (restingReason(state)) {
        case 'privateApp':
            return modeLayers(state, mode);
        case 'guard':
            return layer === 'pattern' ? strongPattern(state) : modeLayers(state, layer ?? mode);
        default:
            return null;
    }
}

/** Tilt Shield only ever adds: each layer is the stronger of its own and the resting one. */
function tiltLayers(state: State, resting: Layers | null): Layers {
    const own = {
        guard: modeLayers(state, state.settings.guard.mode),
        dimMax: { ...modeLayers(state, 'dim'), dim: RANGES.intensity.max },
        pattern: strongPattern(state),
    }[state.settings.tilt.action];
    const keepsPattern = resting?.pattern && resting.pattern.opacity > (own.pattern?.opacity ?? 0);
    return { ...own, dim: Math.max(own.dim, resting?.dim ?? 0), pattern: keepsPattern ? resting.pattern : own.pattern };
}

/** A closed band is all surround. A tilt that calls only for a pattern has no band to close. */
function tiltCoversAll({ settings: { tilt, cover } }: State, resting: Layers | null) {
    return tilt.action === 'dimMax' || (cover.shape === 'window' && (resting !== null || tilt.action === 'guard'));
}

export const wholeScene = (state: State, fill: Fill): Scene => ({
    host: host(state),
    windowAlpha: windowAlpha(state),
    fill,
    band: null,
    panic: null,
});

/** The layers in the chosen shape of cover. */
export function shapedScene(state: State, layers: Layers, canvas: Canvas): Scene {
    const { cover } = state.settings;
    const scene = wholeScene(state, layersFill(layers, canvas));
    return cover.shape === 'window'
        ? { ...scene, band: { ...bandLayout(cover, state.phone), surround: surroundFill(canvas) } }
        : scene;
}

/** It catches every touch, so the limit on windows that pass them does not apply. */
function panicScene(state: State, { action, kind }: Panic): Scene {
    const crashed = action === 'fakeCrash';
    const colors = CRASH_COLORS[state.phone.dark ? 'dark' : 'light'];
    return {
        host: host(state),
        windowAlpha: 1,
        fill: { ground: { color: TINT_COLORS.black, alpha: crashed ? 1 : RANGES.intensity.max / 100 }, pattern: null },
        band: null,
        panic: {
            releaseLabel: PANIC_WORDS.release,
            hint: kind === 'rehearsal' ? PANIC_WORDS.hints[state.settings.panic.release] : null,
            crash: crashed ? { title: PANIC_WORDS.crashTitle, close: PANIC_WORDS.crashClose, ...colors } : null,
        },
    };
}

/** A panic steps aside for the phone's lock screen and for a call. */
export const panicShows = ({ panic, phone }: State) => panic !== null && inUse(phone) && !phone.ringing;

/** What should be over the screen now; null for no window at all. */
export function buildScene(state: State): Scene | null {
    if (!mayCover(state)) {
        return null;
    }
    if (state.panic && panicShows(state)) {
        return panicScene(state, state.panic);
    }
    const inApp = state.phone.app === 'visible';
    if ((inApp && state.lock.prompting) || (fullCoverOn(state) && !inUse(state.phone))) {
        return null;
    }
    const resting = restingLayers(state);
    const layers = state.tilted ? tiltLayers(state, resting) : resting;
    if (!layers) {
        return null;
    }
    const canvas = canvasOf(state);
    if (inApp && state.lock.locked) {
        return wholeScene(state, layersFill(layers, { ...canvas, cap: Math.min(canvas.cap, LOCK_SCREEN_CAP) }));
    }
    if (state.tilted && tiltCoversAll(state, resting)) {
        return wholeScene(state, surroundFill(canvas));
    }
    const scene = shapedScene(state, layers, canvas);
    // Even a clear window makes some apps ignore taps.
    return scene.band || layers.pattern || layers.dim > 0 ? scene : null;
}
