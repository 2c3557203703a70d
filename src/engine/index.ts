import { createActions } from './actions';
import { createContext } from './context';
import { createDispatch } from './dispatch';
import { createModules } from './modules';
import type { Ports } from './ports';

/** Starts the engine for the life of the process. It needs no Activity; actions are for after `launch.ready`. */
export function startEngine(ports: Ports) {
    const context = createContext(ports);
    const modules = createModules(context);
    const dispatch = createDispatch(context, modules);

    // Protection waits for the settings alone. Until the Keystore answers, the app counts as locked.
    modules.lock.load().catch(context.report);
    const started = context.storage
        .load()
        .then(() => {
            // Queued events are handled before the first reconcile, so a cold Off never flashes the guard.
            context.writerOf('launch')({ ready: true });
            dispatch([{ type: 'wake' }]);
            ports.phone.onEvents(dispatch);
        })
        .catch(context.report);
    ports.service.onAction(command => started.then(() => dispatch([{ type: 'command', command }])));

    return { store: context.store, ...createActions(context, modules) };
}

export type Engine = ReturnType<typeof startEngine>;
