import { PANIC_WORDS } from '../../../constants/triggers';
import type { Panic } from '../../protection/panic';
import type { Profile } from '../../protection/profile';
import { resolve } from '../../protection/resolve';
import type { State } from '../../state';
import { bandLayout } from './band';
import { controlsOf, NO_CONTROLS } from './controls';
import { type Canvas, CLEAR, profileFills, TINT_COLORS } from './fill';
import type { Scene } from './types';

const CRASH_COLORS = {
    dark: { cardColor: '#2b2930', textColor: '#e6e0e9' },
    light: { cardColor: '#ece6f0', textColor: '#1d1b20' },
};

/** Not 0, which switches some displays off. */
const LOW_BACKLIGHT = 0.01;

export function canvasOf(state: State): Canvas {
    const { cap, windowAlpha } = resolve(state).surface;
    return { cap: cap / 100, windowAlpha, placing: state.outcome.patternPlacing };
}

/** A window that shows nothing and passes every touch. */
export function clearScene(state: State): Scene {
    const { host, windowAlpha } = resolve(state).surface;
    return { host, windowAlpha, backlight: null, fill: CLEAR, band: null, panic: null, ...NO_CONTROLS };
}

/** It keeps the user from the app beneath. */
export const holdsTouches = (scene: Scene) => scene.panic !== null || scene.band?.takesTouches === true;

/** It catches every touch, so the limit on windows that pass them does not apply. */
function panicScene(state: State, { dim }: Profile, { action, kind, release }: Panic): Scene {
    const colors = CRASH_COLORS[state.phone.dark ? 'dark' : 'light'];
    return {
        ...clearScene(state),
        windowAlpha: 1,
        fill: { ground: { color: TINT_COLORS.black, alpha: dim / 100 }, pattern: null },
        panic: {
            releaseLabel: PANIC_WORDS.release,
            hint: kind === 'rehearsal' ? PANIC_WORDS.hints[release] : null,
            crash:
                action === 'fakeCrash'
                    ? { title: PANIC_WORDS.crashTitle, close: PANIC_WORDS.crashClose, ...colors }
                    : null,
        },
    };
}

function coverScene(state: State, profile: Profile): Scene {
    const { fill, surround } = profileFills(profile, canvasOf(state));
    return {
        ...clearScene(state),
        fill,
        band: surround && { ...bandLayout(state.settings.cover, state.phone, state.intent.typing), ...surround },
        ...controlsOf(state, surround !== null),
    };
}

/** Draws the Protection's cover; null for no window at all. */
export function buildScene(state: State): Scene | null {
    const { profile, panic } = resolve(state).cover;
    if (!profile) {
        return null;
    }
    const scene = panic ? panicScene(state, profile, panic) : coverScene(state, profile);
    return { ...scene, backlight: profile.lowBacklight ? LOW_BACKLIGHT : null };
}
