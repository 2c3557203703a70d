import type { QuickMethod } from '../ports';
import type { State } from '../state';

/** The quicker way in that works now. Biometric falls back to the device credential when none is enrolled. */
export function quickMethod({ settings, lock }: State): QuickMethod | null {
    const { method } = settings.lock;
    if (method === 'none' || !lock.hasPin) {
        return null;
    }
    if (method === 'biometric' && lock.methods.biometric) {
        return 'biometric';
    }
    return lock.methods.device ? 'device' : null;
}
