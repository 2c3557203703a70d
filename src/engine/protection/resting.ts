import { DEFAULTS, type Mode } from '../../storage/documents';
import { hasPrivateApps, ruleOf } from '../inputs/appRules';
import { fullCoverExpected } from '../inputs/fullCover';
import type { State } from '../state';
import { drawsNothing, joinedProfile, joinModes, LIGHTEST, type Profile } from './profile';

export type RestingReason =
    | 'paused'
    | 'privateApp'
    /** Android has not named the app in front, so it counts as private. */
    | 'unknownApp'
    /** Off was pressed in this private app. */
    | 'liftedHere'
    | 'neverApp'
    | 'guard'
    /** The guard is on, with a dim of nothing and no other layer. */
    | 'nothingToDraw'
    | 'off';

/** What lies beneath any panic or tilt. */
export interface Resting {
    reason: RestingReason;
    profile: Profile | null;
    /** The layers that the profile was made from. */
    mode?: Mode;
    /** The private app whose own cover it is. */
    ownedBy?: string;
}

/** The guard's layers and the shortcut's. While all is off, those that the master switch would give. */
function guardModes({ settings: { guard }, schedule }: State): [Mode, Mode | null] {
    return [guard.guardEnabled || schedule.active ? guard.mode : (guard.layer ?? guard.mode), guard.layer];
}

export const guardMode = (state: State) => joinModes(...guardModes(state));

export const guardProfile = (state: State, shape = state.settings.cover.shape) =>
    joinedProfile(state.settings, ...guardModes(state), shape);

/** The layers that the master switch, the schedule and the shortcut have on, whatever outranks them. */
export function switchedOn(state: State): Mode | null {
    const { guardEnabled, layer } = state.settings.guard;
    return state.phone.canOverlay && (guardEnabled || layer || state.schedule.active) ? guardMode(state) : null;
}

const privateAppOnScreen = (state: State) =>
    [state.front.app, ...state.front.others].find(app => ruleOf(state, app) === 'always') ?? undefined;

export const inPrivateApp = (state: State) =>
    privateAppOnScreen(state) !== undefined ||
    (state.front.app === null && hasPrivateApps(state) && fullCoverExpected(state));

/** What covers a private app: its own shape and intensity if it has them, and the usual cover if not. Never next to nothing. */
export function privateCover(
    { settings }: Pick<State, 'settings'>,
    app: string | undefined,
): Resting & { profile: Profile } {
    const { mode, layer } = settings.guard;
    const own = app === undefined ? undefined : settings.appRules.covers[app];
    const layers = own ? joinModes(mode, 'dim') : mode;
    const { intensity, shape } = own ?? { ...settings.dim, ...settings.cover };
    const tooFaint = layers !== 'pattern' && intensity + (layers === 'both' ? settings.pattern.opacity : 0) < LIGHTEST;
    const dim = {
        ...settings.dim,
        intensity: tooFaint ? DEFAULTS.dim.intensity : intensity,
    };
    const { soloOpacity } = (settings.pattern.soloOpacity < LIGHTEST ? DEFAULTS : settings).pattern;
    return {
        reason: app ? 'privateApp' : 'unknownApp',
        profile: joinedProfile(
            { ...settings, dim, pattern: { ...settings.pattern, soloOpacity } },
            layers,
            layer,
            shape,
        ),
        mode: joinModes(layers, layer),
        ownedBy: own && app,
    };
}

const bare = (reason: RestingReason): Resting => ({ reason, profile: null });

/** Pause, then the front app's rule, then the switches. Pause is the reason only where a cover would come back. */
export function restingCover(state: State): Resting {
    const { front, intent } = state;
    if (inPrivateApp(state)) {
        const app = privateAppOnScreen(state);
        if (intent.pause && (intent.pause.stillThere || intent.pause.app === app)) {
            return bare('paused');
        }
        return intent.lifted?.app === front.app ? bare('liftedHere') : privateCover(state, app);
    }
    if (switchedOn(state) === null) {
        return bare('off');
    }
    if ([front.app, ...front.others].every(app => ruleOf(state, app) === 'never')) {
        return bare('neverApp');
    }
    const profile = guardProfile(state);
    if (drawsNothing(profile)) {
        return bare('nothingToDraw');
    }
    return intent.pause ? bare('paused') : { reason: 'guard', profile, mode: guardMode(state) };
}
