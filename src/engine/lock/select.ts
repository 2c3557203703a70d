import type { QuickMethod } from '../ports';
import type { State } from '../state';

/** What the chosen method asks for now. Biometric falls back to the device credential when none is enrolled. */
export function quickMethod({ settings, lock }: State): QuickMethod | null {
    const { method } = settings.lock;
    if (method === 'none' || !lock.hasPin || !lock.methods?.device) {
        return null;
    }
    return lock.methods[method] ? method : 'device';
}

export const fellBack = (state: State) => state.settings.lock.method === 'biometric' && quickMethod(state) === 'device';

/** What keeps Sidelong from knowing the ways in. */
export function lockFault({ settings, storage, lock }: State): 'keystore' | 'storage' | null {
    if (lock.keystore === 'failed' || (settings.lock.method !== 'none' && !lock.methods)) {
        return 'keystore';
    }
    return storage.unreadable.includes('lock') ? 'storage' : null;
}

/** The lock's settings are the stored ones, and not defaults that stand in. */
export const lockIsRead = ({ launch, storage }: State) => launch.ready && !storage.unreadable.includes('lock');
