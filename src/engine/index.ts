import type { StoreApi } from 'zustand/vanilla';
import { createActions } from './actions';
import { createContext } from './context';
import { createDispatch } from './dispatch';
import { createParts } from './parts';
import type { Ports } from './ports';
import type { State } from './state';

/** Starts the engine for the life of the process. It needs no Activity; actions are for after `state.ready`. */
export function startEngine(ports: Ports) {
    const context = createContext(ports);
    const parts = createParts(context);
    const dispatch = createDispatch(context, parts);

    const started = parts.lock
        .load(context.storage.sync())
        .then(() => {
            // Queued events are handled before the first reconcile, so a cold Off never flashes the guard.
            context.set({ ready: true });
            context.safely(dispatch.onLaunch);
            ports.phone.onEvents(dispatch.onEvents);
        })
        .catch(context.report);
    ports.service.onAction(command => started.then(() => dispatch.onEvents([{ type: 'command', command }])));

    const store: Omit<StoreApi<State>, 'setState'> = context.store;
    return { store, ...createActions(context, parts) };
}

export type Engine = ReturnType<typeof startEngine>;
