import type { Context } from '../context';
import { orError } from './calls';
import { PIN_LENGTH } from './pin';
import { lockIsRead } from './select';
import type { WriteLock } from './state';

const MAX_ATTEMPTS = 5;
const WAIT_MS = 30_000;
/** A restart forgets a wait that could not be stored, so such a guess is also held back before its check. */
const UNRECORDED_MS = 3000;

/** `waiting`: refused unchecked, or wrong once too often. `lock.waitUntil` says for how long. */
export type PinCheck = 'ok' | 'wrong' | 'waiting' | 'tooLong' | 'cancelled' | 'error';

/** The one place where a PIN is checked, so that no screen can skip the count or the wait. */
export function createVerifier(context: Context, write: WriteLock) {
    const { get, watch, storage, deadlines, ports } = context;
    const waitEnd = deadlines.alarm();
    let cancellations = 0;

    function forgive() {
        waitEnd.clear();
        write({ waitUntil: null });
        storage.save('lock', { failedAttempts: 0, waitFrom: null });
    }

    /** Starts or resumes the wait if one is due, and returns whether it is running. */
    function enforceWait(): boolean {
        const { failedAttempts, waitFrom } = get().settings.lock;
        if (failedAttempts < MAX_ATTEMPTS) {
            return false;
        }
        const now = ports.clock.now();
        // A start in the future was before a reboot, so at least the time since boot has been served.
        const from = waitFrom !== null && waitFrom > now ? 0 : (waitFrom ?? now);
        if (now >= from + WAIT_MS) {
            forgive();
            return false;
        }
        storage.save('lock', { waitFrom: from });
        write({ waitUntil: from + WAIT_MS });
        waitEnd.set(from + WAIT_MS, forgive);
        return true;
    }

    const countAttempts = (more: number) =>
        storage.save('lock', ({ failedAttempts }) => ({ failedAttempts: Math.max(0, failedAttempts + more) }));

    /** Resolves to true once the guess is stored, or to false after `UNRECORDED_MS`. */
    function recordGuess(): Promise<boolean> {
        const limit = deadlines.alarm();
        return new Promise<boolean>(resolve => {
            limit.set(ports.clock.now() + UNRECORDED_MS, () => resolve(false));
            countAttempts(1).then(stored => stored && resolve(true));
        }).finally(limit.clear);
    }

    async function judge(pin: string): Promise<PinCheck> {
        if (enforceWait()) {
            return 'waiting';
        }
        if (pin.length > PIN_LENGTH.max) {
            return 'tooLong';
        }
        // Counted first, so that killing the app during the check earns no free guess.
        const recorded = await recordGuess();
        const right = await orError(context, ports.secrets.verifyPin(pin));
        if (right === 'error') {
            countAttempts(-1);
            return 'error';
        }
        if (right) {
            forgive();
            return 'ok';
        }
        if (!recorded) {
            countAttempts(MAX_ATTEMPTS);
        }
        return enforceWait() ? 'waiting' : 'wrong';
    }

    watch(lockIsRead, enforceWait);

    return {
        forgive,
        async check(pin: string, onRight: () => void): Promise<PinCheck> {
            const before = cancellations;
            const result = await judge(pin);
            if (cancellations !== before) {
                return 'cancelled';
            }
            if (result === 'ok') {
                onRight();
            }
            return result;
        },
        /** A check that is under way is still counted, but leads to nothing. */
        cancel() {
            cancellations++;
        },
    };
}
