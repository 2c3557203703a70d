import type { Context } from '../context';
import { inUse } from '../inputs/phoneStatus';
import type { State } from '../state';
import type { WriteLock } from './state';

const RELOCK_MS = 30_000;

function lockDue({ phone, lock }: State): 'no' | 'soon' | 'now' {
    if (!lock.hasPin) {
        return 'no';
    }
    if (!inUse(phone) || phone.app === 'closed') {
        return 'now';
    }
    return phone.app === 'hidden' ? 'soon' : 'no';
}

interface Listeners {
    onOpen(): void;
    onLock(): void;
}

/** When Sidelong is locked: with the phone, on being closed, and after a while out of sight. Nothing holds that off. */
export function createSession({ get, watch, deadlines, ports }: Context, write: WriteLock, listeners: Listeners) {
    const relock = deadlines.alarm();

    function lock() {
        write({ locked: true });
        listeners.onLock();
    }

    function follow() {
        const due = lockDue(get());
        relock.clear();
        if (due === 'now') {
            lock();
        } else if (due === 'soon' && (!get().lock.locked || get().lock.proof)) {
            relock.set(ports.clock.now() + RELOCK_MS, lock);
        }
    }

    function open() {
        write({ locked: false });
        listeners.onOpen();
        follow();
    }

    watch(lockDue, follow);
    watch(
        state => state.lock.keystore !== 'asking' && !state.lock.hasPin,
        noPin => noPin && open(),
    );

    return { open };
}
