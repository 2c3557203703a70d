import type { Context } from './context';
import type { Modules } from './modules';

/** Reset all settings. Resolves to false, with every setting kept, if the Keystore cannot be cleared. */
export function createReset({ storage, ports }: Context, { filter, intent, lock, panic }: Modules) {
    return async function reset(): Promise<boolean> {
        if ((await lock.erase()) === 'error') {
            return false;
        }
        intent.clear();
        panic.end();
        filter.clear();
        storage.clear();
        ports.fullCover.switchOff();
        return true;
    };
}
