import { STOP_MESSAGES } from '../../constants/shell';
import type { Mode, StopReason } from '../../storage/documents';
import type { Context } from '../context';
import { hasPrivateApps } from '../cover/select';
import type { State } from '../state';
import { restingReason, switchedMode } from './select';

const PAUSE_MS = 120_000;

/** The user has asked for something that needs the overlay, now or on a trigger. */
const relied = (state: State) =>
    switchedMode(state) !== null ||
    state.panic !== null ||
    state.settings.tilt.enabled ||
    state.settings.panic.enabled ||
    hasPrivateApps(state);

/** The master switch, Pause, and stopping when Android says no. */
export function createGuard({ get, set, storage, deadlines, ports }: Context) {
    const pauseEnd = deadlines.alarm();

    function resume() {
        pauseEnd.clear();
        set({ pausedUntil: null });
    }

    function turnOff() {
        pauseEnd.clear();
        set({ pausedUntil: null, tilted: false, frontRule: get().frontRule === 'never' ? 'never' : null });
        storage.save('guard', { guardEnabled: false, layer: null });
    }

    /** Triggers and private apps keep their settings. A reason that Home still shows is not toasted again. */
    function stop(reason: StopReason) {
        const state = get();
        if (relied(state) && state.settings.guard.stopReason !== reason) {
            ports.phone.toast(STOP_MESSAGES[reason]);
            storage.change('guard', { stopReason: reason });
        }
        set({ panic: null });
        turnOff();
    }

    /** Forgets why the guard stopped, and lets whatever is still switched on try again. */
    function clearStop() {
        set({ haltedUntil: null });
        storage.save('guard', { stopReason: null });
    }

    return {
        resume,
        turnOff,
        stop,
        clearStop,
        /** With a layer, the guard runs with that alone. Does nothing without the overlay permission. */
        turnOn(layer: 'dim' | 'pattern' | null = null) {
            if (get().phone.canOverlay) {
                resume();
                storage.change('guard', layer ? { layer } : { guardEnabled: true, layer });
                clearStop();
            }
        },
        pause() {
            if (restingReason(get()) !== 'off') {
                const pausedUntil = ports.clock.now() + PAUSE_MS;
                set({ pausedUntil });
                pauseEnd.set(pausedUntil, resume);
            }
        },
        /** A guard that ran on the shortcut's layer stays on, in the new mode. */
        setMode(mode: Mode) {
            storage.save('guard', ({ guardEnabled, layer }) => ({
                guardEnabled: guardEnabled || layer !== null,
                mode,
                layer: null,
            }));
        },
        /** What was stored as on is restored simply by being wanted, unless it cannot or must not be. */
        checkRestore() {
            const state = get();
            if (state.settings.guard.startUnconfirmed) {
                storage.change('guard', { startUnconfirmed: false });
                set({ haltedUntil: relied(state) ? 'asked' : null });
                stop('service');
            }
        },
    };
}

export type Guard = ReturnType<typeof createGuard>;
