import equal from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStoredSettings } from '../storage/settings';
import { createDeadlines } from './deadlines';
import type { Ports } from './ports';
import { initialState, type State } from './state';

/** What every module of the engine works with: the ports, the state, the stored settings and time. */
export function createContext(ports: Ports) {
    const { setState, ...store }: StoreApi<State> = createStore(() =>
        initialState(ports.phone.status(), ports.clock.wall()),
    );
    const claimed = new Set<keyof State>(['settings']);
    const report = (error: unknown) => ports.phone.report(error);

    /** The one function that changes a slice. It tells no subscriber when nothing differs. */
    function writerOf<Name extends keyof State>(name: Name) {
        if (claimed.has(name)) {
            throw new Error(`The ${name} slice already has a writer`);
        }
        claimed.add(name);
        return (fields: Partial<State[Name]>) => {
            const slice = store.getState()[name];
            const next = { ...slice, ...fields };
            if (!equal(next, slice)) {
                setState({ [name]: next });
            }
        };
    }

    /** Calls `run` once for each change in what `select` picks. */
    function watch<Value>(select: (state: State) => Value, run: (value: Value, before: Value) => void) {
        let value = select(store.getState());
        store.subscribe(state => {
            const before = value;
            value = select(state);
            if (value !== before) {
                run(value, before);
            }
        });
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
        onSettings: settings => setState({ settings }),
        onHealth: writerOf('storage'),
        report,
    });
    const deadlines = createDeadlines(ports.clock, safely);

    return { ports, store, get: store.getState, writerOf, watch, storage, deadlines, report, safely };
}

export type Context = ReturnType<typeof createContext>;
