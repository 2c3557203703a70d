import type { Context } from './context';
import type { Handlers, PhoneEvent } from './events';
import { inUse } from './inputs/phoneStatus';
import type { Modules } from './modules';

/** Hands each event from the phone to the modules that it concerns. */
export function createDispatch({ watch, deadlines, safely }: Context, modules: Modules) {
    const { commands, filter, frontApp, handle, ownScreens, panic, phoneStatus, reconciler, recovery } = modules;

    /** The clock may have moved, and Android may allow now what it refused or dropped before. */
    function catchUp() {
        modules.schedule.refresh();
        modules.snooze.refresh();
        filter.refresh();
        recovery.retry();
    }

    watch(
        ({ phone }) => phone.screenOn,
        on => on && catchUp(),
    );
    watch(
        ({ phone }) => inUse(phone),
        unlocked => unlocked && catchUp(),
    );
    watch(({ screens }) => screens.visits, catchUp);

    const handlers: Handlers<PhoneEvent> = {
        wake: catchUp,
        status: ({ status }) => phoneStatus.record(status),
        command: ({ command }) => commands.send(command),
        frontWindow({ window }) {
            frontApp.onWindow(window);
            ownScreens.onWindow(window);
            recovery.retry();
        },
        signOfLife: ({ packageName }) => frontApp.onSignOfLife(packageName),
        windowsAbandoned() {
            panic.end();
            reconciler.redraw();
        },
        ...panic.events,
        ...handle.events,
        ...filter.events,
    };

    /** Resolves once their effects have been applied. */
    return function dispatch(events: PhoneEvent[]): Promise<void> {
        // A relock that came due while the phone slept must happen before any command is judged.
        deadlines.ringDue();
        events.forEach(event => safely(() => handlers[event.type](event as never)));
        return reconciler.applied();
    };
}
