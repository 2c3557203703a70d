import type { Mode } from '../../storage/documents';
import type { State } from '../state';

export const hasDim = (mode: Mode) => mode !== 'pattern';
export const hasPattern = (mode: Mode) => mode !== 'dim';

/** Android lets Sidelong draw and run. */
export const mayCover = (state: State) => state.phone.canOverlay && state.haltedUntil === null;

/** The mode that the shortcut's layer or the master switch asks for; null when both are off. */
export const switchedMode = ({ settings: { guard } }: State): Mode | null =>
    guard.layer ?? (guard.guardEnabled ? guard.mode : null);

/** What Home's switch, the tile and the widget say of the guard. */
export function guardStatus(state: State): 'on' | 'paused' | 'off' {
    if (!mayCover(state) || switchedMode(state) === null) {
        return 'off';
    }
    return state.pausedUntil === null ? 'on' : 'paused';
}

/** Why the screen is covered, or why it is not. */
export type Reason = 'panic' | 'tilt' | 'paused' | 'privateApp' | 'never' | 'guard' | 'off';

/** The reason that lies beneath any panic or tilt. */
export function restingReason(state: State): Exclude<Reason, 'panic' | 'tilt'> {
    if (!mayCover(state)) {
        return 'off';
    }
    if (state.pausedUntil !== null) {
        return 'paused';
    }
    if (state.frontRule === 'always') {
        return 'privateApp';
    }
    if (switchedMode(state) === null) {
        return 'off';
    }
    return state.frontRule === 'never' ? 'never' : 'guard';
}

export function coverReason(state: State): Reason {
    if (state.panic?.kind === 'real') {
        return 'panic';
    }
    return state.tilted ? 'tilt' : restingReason(state);
}
