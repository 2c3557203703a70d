import { STATE_NAMES, TOOL_NAMES } from '../../constants/shell';
import type { Command } from '../events';
import type { ShortcutFace } from '../ports';
import type { State } from '../state';
import { guardStatus, switchedMode } from './select';

/** The guard is switched on with everything that the shortcut tool would add. */
export function includesTool(state: State): boolean {
    const mode = switchedMode(state);
    const tool = state.settings.app.shortcutTool;
    return mode !== null && (tool === 'guard' || mode === 'both' || mode === tool);
}

function lowersProtection(state: State, command: Command): boolean {
    const startsPanic = state.settings.app.shortcutTool === 'panicDim';
    switch (command) {
        case 'resume':
        case 'windowOn':
            return false;
        case 'shortcutOff':
            return !startsPanic;
        case 'shortcutOn':
            // One layer alone would take the place of the other.
            return !startsPanic && switchedMode(state) !== null && !includesTool(state);
        default:
            return true;
    }
}

export const needsUnlock = (state: State, command: Command) => state.lock.locked && lowersProtection(state, command);

function toolStatus(state: State): keyof typeof STATE_NAMES {
    if (!state.phone.canOverlay) {
        return 'needsPermission';
    }
    if (state.settings.app.shortcutTool === 'panicDim') {
        return state.panic?.kind === 'real' ? 'on' : 'off';
    }
    return includesTool(state) ? guardStatus(state) : 'off';
}

export function shortcutFace(state: State): ShortcutFace {
    const status = toolStatus(state);
    const active = status === 'on';
    return {
        active,
        label: TOOL_NAMES[state.settings.app.shortcutTool],
        detail: STATE_NAMES[status],
        opensApp: status === 'needsPermission' || needsUnlock(state, active ? 'shortcutOff' : 'shortcutOn'),
    };
}
