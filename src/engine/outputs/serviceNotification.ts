import { MODE_NAMES, NOTICES, OBSTACLES, REASONS, stopMessage } from '../../constants/shell';
import { hasPrivateApps } from '../inputs/appRules';
import { hasSchedule } from '../inputs/schedule';
import type { ServiceNotice } from '../ports';
import { type Command, COMMANDS, opensLockScreen } from '../protection/commands';
import { featuresInUse, isRetried, type Obstacle } from '../protection/obstacles';
import { resolve } from '../protection/resolve';
import type { State } from '../state';
import { clockTime } from '../time/clockTime';

/** The buttons are the first three of these that apply. */
const OFFERED: Command[] = [
    'restore',
    'coverAgain',
    'off',
    'retry',
    'resume',
    'pause',
    'adjust',
    'rebaseline',
    'dismissStop',
    'endSnooze',
    'snooze',
];
const MAX_ACTIONS = 3;

const sentence = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

function snoozeWords(state: State) {
    const { until } = state.settings.snooze;
    return (
        resolve(state).commands.includes('endSnooze') &&
        until !== null &&
        NOTICES.snoozed(clockTime(until, state.phone))
    );
}

function coverWords(state: State): Omit<ServiceNotice, 'actions'> {
    const { shown, tilt, shake } = resolve(state);
    const { title, body } = REASONS[shown.reason];
    if (shown.reason === 'off') {
        const ready = sentence(
            hasPrivateApps(state) && NOTICES.privateApps,
            hasSchedule(state) && NOTICES.schedule,
            tilt === 'on' && NOTICES.tilt,
            shake === 'on' && NOTICES.shake,
        );
        return { title, body: ready };
    }
    const mode = MODE_NAMES[shown.profile?.pattern ? (shown.profile.dim > 0 ? 'both' : 'pattern') : 'dim'];
    return { title, body: body ?? (shown.profile?.shape === 'whole' ? mode : NOTICES.inWindow(mode)) };
}

function describe(state: State, obstacles: Obstacle[]): ServiceNotice {
    const { shown, panicking, commands } = resolve(state);
    // Android may be hiding a panic's window, and any mention of it would give a Fake Crash away.
    if (panicking || (shown.reason === 'panic' && obstacles.length === 0)) {
        return { title: REASONS.panic.title, body: '', actions: [] };
    }
    const offers = (command: Command) =>
        commands.includes(command) && (command !== 'retry' || obstacles.some(isRetried));
    const actions = OFFERED.filter(offers)
        .slice(0, MAX_ACTIONS)
        .map(command => ({ command, label: COMMANDS[command].label, opensApp: opensLockScreen(state, command) }));

    const { title, body } = coverWords(state);
    const [worst, ...others] = obstacles;
    const titles = (some: Obstacle[]) => some.map(obstacle => OBSTACLES[obstacle].title);
    if (!worst) {
        return { title, body: sentence(body, snoozeWords(state)), actions };
    }
    if (shown.reason !== 'off' && worst !== 'hide') {
        return { title, body: sentence(...titles(obstacles)), actions };
    }
    const detail = worst === 'permission' ? stopMessage(featuresInUse(state), worst) : OBSTACLES[worst].body;
    return { title: OBSTACLES[worst].title, body: sentence(...titles(others)) || detail, actions };
}

/** The service's notification; null when the service is not to run. */
export function serviceNotice(state: State): ServiceNotice | null {
    const { runsService, obstacles } = resolve(state);
    // Whenever this is seen, the service has started.
    return runsService
        ? describe(
              state,
              obstacles.filter(obstacle => obstacle !== 'service'),
          )
        : null;
}

/** Says what is down while there is no service to say it. */
export function warningNotice(state: State): ServiceNotice | null {
    const { runsService, obstacles } = resolve(state);
    const unsaid = !runsService || obstacles.includes('service');
    return unsaid && obstacles.length > 0 ? describe(state, obstacles) : null;
}
