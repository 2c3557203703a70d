import equal from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { createStoredSettings } from '../storage/settings';
import { createDeadlines } from './deadlines';
import type { Ports } from './ports';
import { initialState, type State } from './state';

/** What every part of the engine works with: the ports, the state, the stored settings and time. */
export function createContext(ports: Ports) {
    const store = createStore<State>(() => ({
        ...initialState(ports.phone.status()),
        shift: Math.floor(ports.clock.wall()) % 997,
    }));
    const report = (error: unknown) => ports.phone.report(error);

    /** Tells no subscriber when nothing differs. */
    function set(patch: Partial<State>) {
        const state = store.getState();
        if ((Object.keys(patch) as (keyof State)[]).some(key => !equal(patch[key], state[key]))) {
            store.setState(patch);
        }
    }

    /** An uncaught error would end the process, and the overlay with it. */
    function safely(work: () => void) {
        try {
            work();
        } catch (error) {
            report(error);
        }
    }

    const storage = createStoredSettings({
        store: ports.settings,
        clock: ports.clock,
        onSettings: settings => store.setState({ settings }),
        onHealth: storage => set({ storage }),
        report,
    });
    const deadlines = createDeadlines(ports.clock, safely);

    return { ports, store, get: store.getState, set, storage, deadlines, report, safely };
}

export type Context = ReturnType<typeof createContext>;
