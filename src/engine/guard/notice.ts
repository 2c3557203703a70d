import { COMMAND_LABELS, MODE_NAMES, NOTICES } from '../../constants/shell';
import { hasPrivateApps, privateAppsExposed } from '../cover/select';
import type { ServiceNotice } from '../ports';
import type { State } from '../state';
import { anyArmed, armed } from '../triggers/select';
import { coverReason, mayCover, type Reason, restingReason } from './select';
import { needsUnlock } from './shortcut';

function words(state: State, reason: Reason): { title: string; body: string } {
    const { guard, cover } = state.settings;
    if (reason === 'guard') {
        const mode = MODE_NAMES[guard.layer ?? guard.mode];
        return { title: NOTICES.guard.title, body: cover.shape === 'window' ? NOTICES.guard.withWindow(mode) : mode };
    }
    if (reason === 'off') {
        const lines = [
            hasPrivateApps(state) && NOTICES.armed[privateAppsExposed(state) ? 'privateAppsExposed' : 'privateApps'],
            armed(state, 'tilt') && NOTICES.armed.tilt,
            armed(state, 'panic') && NOTICES.armed.shake,
        ];
        return { title: NOTICES.armed.title, body: lines.filter(Boolean).join(' · ') };
    }
    return NOTICES[reason];
}

function commands(state: State, reason: Reason): (keyof typeof COMMAND_LABELS)[] {
    if (reason === 'off') {
        return anyArmed(state) ? ['disarm'] : [];
    }
    if (reason === 'panic') {
        return ['off'];
    }
    const second = reason === 'tilt' ? 'rebaseline' : reason === 'paused' ? 'resume' : 'pause';
    const third = state.settings.cover.shape === 'window' ? 'windowOff' : 'windowOn';
    return restingReason(state) === 'off' ? ['off', second] : ['off', second, third];
}

/** The service's notification; null when the service has no reason to run. */
export function serviceNotice(state: State): ServiceNotice | null {
    const reason = coverReason(state);
    if (!mayCover(state) || (reason === 'off' && !anyArmed(state) && !hasPrivateApps(state))) {
        return null;
    }
    return {
        ...words(state, reason),
        actions: commands(state, reason).map(command => ({
            command,
            label: COMMAND_LABELS[command],
            opensApp: needsUnlock(state, command),
        })),
    };
}
