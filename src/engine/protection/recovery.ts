import type { Context } from '../context';
import { inUse } from '../inputs/phoneStatus';
import type { State } from '../state';
import { featuresInUse } from './obstacles';
import { resolve } from './resolve';

export const FIRST_RETRY_MS = 250;
export const LONGEST_RETRY_MS = 20_000;
const CRASH_LIMIT = 3;
export const CRASH_WINDOW_MS = 5 * 60_000;

const storageFails = ({ storage }: State) => storage.saveFailed || storage.unreadable.length > 0;

const countFailures = (state: State) =>
    state.outcome.failed.length + Number(storageFails(state)) + Number(state.filter.failing);

/** An alarm is set whenever something wanted would stay undone, were the process to die or be frozen. */
function alarmMs(state: State): number | null {
    const { launch, outcome, recovery, phone } = state;
    if (recovery.crashing) {
        // It restarts nothing. It only sees to it that there is a process to hear the unlock.
        return CRASH_WINDOW_MS;
    }
    const starting = !launch.ready || (resolve(state).runsService && !outcome.serviceRunning);
    const suspended = !phone.canOverlay && featuresInUse(state).some(feature => feature !== 'guard');
    return starting || suspended || countFailures(state) > 0 ? LONGEST_RETRY_MS : null;
}

/**
 * The one policy for every failure: keep the intent and whatever still works, and try again, after a wait that
 * doubles and at each chance. Only a run of crashes stops that, until the user is back.
 */
export function createRecovery(
    { get, writerOf, watch, storage, deadlines, ports }: Context,
    retries: Record<'outputs' | 'filter', () => void>,
) {
    const write = writerOf('recovery');
    const nextTry = deadlines.alarm();

    /** Does nothing while nothing fails. */
    function retry() {
        const state = get();
        if (alarmMs(state) !== null) {
            ports.clock.setAlarm(alarmMs(state));
        }
        if (storageFails(state)) {
            storage.sync();
        }
        if (state.outcome.failed.length > 0) {
            retries.outputs();
        }
        if (state.filter.failing) {
            retries.filter();
        }
    }

    function retryIn(ms: number) {
        nextTry.set(ports.clock.now() + ms, () => {
            retryIn(Math.min(2 * ms, LONGEST_RETRY_MS));
            retry();
        });
    }

    const forgiveCrashes = () => write({ crashing: false, windowHeldBack: false });

    /** The user is here, so even a start that has been crashing is made again. */
    function retryForUser() {
        forgiveCrashes();
        retry();
    }

    const wall = ports.clock.wall();
    const crashes = ports.phone.crashTimes().filter(at => at <= wall && wall - at < CRASH_WINDOW_MS);
    write({ crashing: crashes.length >= CRASH_LIMIT, windowHeldBack: crashes.length >= 2 * CRASH_LIMIT });
    ports.clock.setAlarm(alarmMs(get()));

    watch(alarmMs, ms => ports.clock.setAlarm(ms));
    watch(countFailures, (count, before) => {
        if (count > before) {
            retryIn(FIRST_RETRY_MS);
        } else if (count === 0) {
            nextTry.clear();
        }
    });
    watch(
        ({ phone }) => inUse(phone),
        unlocked => unlocked && forgiveCrashes(),
    );
    watch(({ screens }) => screens.visits, forgiveCrashes);

    return { retry, retryForUser };
}
