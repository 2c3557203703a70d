import type { Context } from '../context';
import type { Session } from './session';

const MAX_ATTEMPTS = 5;
const WAIT_MS = 30_000;

/** `waiting`: refused unchecked, or wrong for the fifth time. `lock.waitUntil` says for how long. */
export type PinCheck = 'ok' | 'wrong' | 'waiting' | 'error';

/** The one place where a PIN is checked, so that no screen can skip the count or the wait. */
export function createVerifier({ get, storage, deadlines, ports, report }: Context, { patch }: Session) {
    const waitEnd = deadlines.alarm();

    function forgive() {
        waitEnd.clear();
        patch({ waitUntil: null });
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
        patch({ waitUntil: from + WAIT_MS });
        waitEnd.set(from + WAIT_MS, forgive);
        return true;
    }

    const countAttempt = (more: number) =>
        storage.save('lock', ({ failedAttempts }) => ({ failedAttempts: Math.max(0, failedAttempts + more) }));

    async function check(pin: string): Promise<PinCheck> {
        if (enforceWait()) {
            return 'waiting';
        }
        // Counted first, so that killing the app during the check earns no free guess.
        await countAttempt(1);
        try {
            if (await ports.secrets.verifyPin(pin)) {
                forgive();
                return 'ok';
            }
            return enforceWait() ? 'waiting' : 'wrong';
        } catch (error) {
            report(error);
            countAttempt(-1);
            return 'error';
        }
    }

    return { check, enforceWait, forgive };
}
