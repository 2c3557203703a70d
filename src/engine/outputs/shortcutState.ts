import { OBSTACLES, REASONS, STATE_NAMES, TOOL_NAMES } from '../../constants/shell';
import type { ShortcutFace } from '../ports';
import { COMMANDS, opensLockScreen } from '../protection/commands';
import { isRetried } from '../protection/obstacles';
import { includesTool } from '../protection/profile';
import { resolve } from '../protection/resolve';
import type { State } from '../state';

/** What the tile and the widget show, and what a tap on them sends. */
export function shortcutFace(state: State): ShortcutFace {
    const { cover, shown, obstacles } = resolve(state);
    const tool = state.settings.app.shortcutTool;
    const unlit = { active: false, label: TOOL_NAMES[tool], command: 'shortcutOn', opensApp: false } as const;
    if (!state.phone.canOverlay) {
        return { ...unlit, detail: STATE_NAMES.needsPermission, opensApp: true };
    }

    const on = tool === 'panicDim' ? shown.panic?.kind === 'real' : includesTool(shown.switchedOn, tool);
    const active = on && shown.reason !== 'paused';
    const [obstacle] = obstacles;
    const trouble = obstacle && OBSTACLES[obstacle].short;
    // While its own tool is off, a tap turns that on, and any command is also a retry.
    if (obstacle && isRetried(obstacle) && [cover, shown].some(each => includesTool(each.switchedOn, tool))) {
        return { ...unlit, active, command: 'retry', detail: `${trouble} · ${COMMANDS.retry.label}` };
    }
    const status = on ? (REASONS[shown.reason].short ?? STATE_NAMES.on) : STATE_NAMES.off;
    const detail = trouble ? `${status} · ${trouble}` : status;
    // Only the release gesture ends a panic.
    return active && tool !== 'panicDim'
        ? { ...unlit, active, detail, command: 'shortcutOff', opensApp: opensLockScreen(state, 'off') }
        : { ...unlit, active, detail };
}
