import type { StoreApi } from 'zustand/vanilla';
import { createActions } from './actions';
import { createCore } from './core';
import { createDispatch } from './dispatch';
import { createParts } from './parts';
import type { Ports } from './ports';
import type { State } from './state';

/** Starts the engine for the life of the process. It needs no Activity; actions are for after `state.ready`. */
export function startEngine(ports: Ports) {
    const core = createCore(ports);
    const parts = createParts(core);
    const dispatch = createDispatch(core, parts);

    const started = parts.lock
        .load(core.keeper.sync())
        .then(() => {
            // Queued events are handled before the first reconcile, so a cold Off never flashes the guard.
            core.set({ ready: true });
            core.safely(dispatch.onLaunch);
            ports.phone.onEvents(dispatch.onEvents);
        })
        .catch(core.report);
    ports.service.onAction(command => started.then(() => dispatch.onEvents([{ type: 'command', command }])));

    const store: Omit<StoreApi<State>, 'setState'> = core.store;
    return { store, ...createActions(core, parts) };
}

export type Engine = ReturnType<typeof startEngine>;
