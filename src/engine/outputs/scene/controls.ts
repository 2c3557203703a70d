import { percent } from '../../../constants/common';
import { CONTROLS } from '../../../constants/controls';
import { inUse } from '../../inputs/phoneStatus';
import { type Command, COMMANDS } from '../../protection/commands';
import { resolve } from '../../protection/resolve';
import type { State } from '../../state';
import { bandLayout } from './band';
import { edgeTabFrame, handleFrame, panelFrame, wayOutFrame } from './frames';
import type { ButtonIcon, CommandButton, Controls, EdgeTab, Frame, Handle, Panel, WayOut } from './types';

export const NO_CONTROLS: Controls = { handle: null, edgeTab: null, wayOut: null, panel: null };

/** A phone on its side may have its navigation buttons along the other edge, where they would lie over the tab. */
const FREE_EDGE: Partial<Record<number, EdgeTab['edge']>> = { 90: 'left', 270: 'right' };

const button = (state: State, command: Command, icon: ButtonIcon, selected = false): CommandButton => ({
    command,
    label: COMMANDS[command].label,
    icon,
    enabled: resolve(state).commands.includes(command),
    selected,
});

function handleOf(state: State, frame: Frame): Handle {
    const { typing } = state.intent;
    return {
        frame,
        keyboard: button(state, typing ? 'typingOff' : 'typingOn', 'keyboard', typing),
        grip: { ...button(state, 'adjust', 'grip'), label: CONTROLS.grip },
        moves: CONTROLS.moves,
    };
}

/** It is left off Sidelong's own screens, where it would lie on their switches. */
function edgeTabOf(state: State): EdgeTab | null {
    const { phone, settings } = state;
    const inSidelong = phone.app === 'visible' && !phone.multiWindow;
    if (!settings.cover.edgeTab || inSidelong || !resolve(state).commands.includes('adjust')) {
        return null;
    }
    const edge = FREE_EDGE[phone.rotation] ?? settings.cover.handleEdge;
    return { frame: edgeTabFrame(edge, phone), edge, command: 'adjust', label: CONTROLS.edgeTab };
}

const wayOutOf = (state: State): WayOut | null =>
    resolve(state).cover.reason === 'tilt'
        ? { frame: wayOutFrame(state.phone), button: button(state, 'rebaseline', 'eye') }
        : null;

function panelOf(state: State, frame: Frame): Panel | null {
    const { level } = resolve(state);
    if (!level || !state.intent.controlsOpen) {
        return null;
    }
    const window = button(state, level.window ? 'windowOff' : 'windowOn', 'window', level.window);
    return {
        frame,
        title: level.app ? CONTROLS.ownCover : CONTROLS.layers[level.layer],
        value: percent(level.value),
        buttons: [
            button(state, 'lighter', 'lighter'),
            button(state, 'darker', 'darker'),
            { ...window, label: COMMANDS.windowOn.label },
            button(state, 'pause', 'pause'),
            button(state, 'off', 'off'),
        ],
        outside: 'closeControls',
    };
}

/** What can be pressed above a cover. A locked phone has nothing. */
export function controlsOf(state: State, hasBand: boolean): Controls {
    const { phone, intent } = state;
    const { cover } = state.settings;
    if (!inUse(phone)) {
        return NO_CONTROLS;
    }
    // The panel avoids this place even with no band, so that pressing Window does not move it from under the finger.
    const handleAt = handleFrame(bandLayout(cover, phone, intent.typing), cover.handleEdge, phone);
    return {
        handle: hasBand ? handleOf(state, handleAt) : null,
        edgeTab: hasBand ? null : edgeTabOf(state),
        wayOut: wayOutOf(state),
        panel: panelOf(state, panelFrame(handleAt, phone)),
    };
}
