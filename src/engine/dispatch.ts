import { TOASTS } from '../constants/shell';
import type { Context } from './context';
import { privateAppsExposed } from './cover/select';
import type { Command, PhoneEvent, PhoneStatus } from './events';
import { needsUnlock } from './guard/shortcut';
import type { Parts } from './parts';
import { inUse } from './state';

/** Hands each event from the phone to the parts that it concerns. */
export function createDispatch({ get, set, storage, deadlines, ports, safely }: Context, parts: Parts) {
    const { commands, filter, frontApp, guard, handle, lock, panic, permissions, reconciler, session } = parts;

    /** Android may allow now what it refused or dropped before. */
    function takeChance() {
        const { haltedUntil, phone, storage: health } = get();
        set({ haltedUntil: haltedUntil === 'asked' ? 'asked' : null });
        filter.refresh();
        if (health.saveFailed || health.unreadable.length > 0) {
            storage.sync();
        }
    }

    function onVisit() {
        reconciler.userActed();
        set({ visits: get().visits + 1, sensorFailed: false });
        frontApp.onSidelong();
        lock.actions.refresh();
    }

    function onStatus(phone: PhoneStatus) {
        const before = get().phone;
        const returned = phone.app === 'visible' && before.app !== 'visible';
        set({ phone });
        permissions.onStatus(returned);
        if (phone.app !== before.app) {
            session.followApp();
        }
        if (returned) {
            onVisit();
        }
        if (returned || (inUse(phone) && !inUse(before)) || (phone.canOverlay && !before.canOverlay)) {
            takeChance();
        }
        if (phone.screenOn && !before.screenOn) {
            deadlines.rearm();
        }
        if (!phone.screenOn && before.screenOn) {
            // A guard that stays on all day moves its pattern while nobody is looking.
            set({ shift: get().shift + 1 });
        }
        if (!phone.canOverlay && before.canOverlay) {
            guard.stop('permission');
        }
        if (phone.fullCover !== before.fullCover) {
            set({ fullCoverFailed: false });
            frontApp.forget();
            if (privateAppsExposed(get())) {
                ports.phone.toast(TOASTS.fullCoverDropped);
            }
        }
        if (phone.listener === 'granted' && before.listener === 'connected') {
            ports.gate.rebind();
        }
    }

    function onCommand(command: Command) {
        reconciler.userActed();
        if (needsUnlock(get(), command)) {
            session.hold(command);
        } else {
            commands[command]();
        }
    }

    function onEvent(event: PhoneEvent) {
        switch (event.type) {
            case 'wake':
                return takeChance();
            case 'status':
                return onStatus(event.status);
            case 'command':
                return onCommand(event.command);
            case 'frontWindow':
                return frontApp.onWindow(event.window);
            case 'notification':
                return filter.events.notification(event);
            case 'panicTouch':
                return panic.onTouch(event.touch);
            case 'panicRelease':
                return panic.release();
            case 'panicAbandoned':
                return set({ panic: null });
            case 'handleTouch':
                return handle.events.handleTouch(event);
            case 'handleMove':
                return handle.events.handleMove(event);
        }
    }

    return {
        onLaunch() {
            guard.checkRestore();
            takeChance();
            if (get().phone.app === 'visible') {
                onVisit();
            }
        },
        onEvents(events: PhoneEvent[]): Promise<void> {
            // A relock that came due while the phone slept must happen before any command is judged.
            deadlines.ringDue();
            events.forEach(event => safely(() => onEvent(event)));
            return reconciler.applied();
        },
    };
}
