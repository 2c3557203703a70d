import type { Context } from '../context';
import type { Command } from '../events';
import type { PromptResult } from '../ports';

const RELOCK_MS = 30_000;
/** A command whose lock screen never came up must not run when the owner unlocks later. */
const PENDING_MS = 10_000;

export type PromptOutcome = PromptResult | 'error';

/** When the app is locked, and the command that waits on the lock screen. */
export function createSession({ get, writerOf, watch, deadlines, ports, report }: Context) {
    const relock = deadlines.alarm();
    const pendingEnd = deadlines.alarm();
    /** The lock screen has shown the pending command, so leaving now cancels it. */
    let pendingSeen = false;

    let runPending = () => {};

    const patch = writerOf('lock');

    function dropPending() {
        pendingEnd.clear();
        patch({ pending: null });
    }

    /** Android's credential screen stops the Activity, which does not count as leaving. */
    function followApp() {
        const { phone, lock } = get();
        if (phone.app === 'visible' || lock.prompting) {
            relock.clear();
            pendingEnd.clear();
            pendingSeen = true;
            return;
        }
        if (pendingSeen) {
            dropPending();
        }
        if (phone.app === 'closed') {
            relock.clear();
            patch({ locked: lock.hasPin, mayChangePin: false });
        } else if (lock.hasPin && (!lock.locked || lock.mayChangePin)) {
            relock.set(ports.clock.now() + RELOCK_MS, () => patch({ locked: get().lock.hasPin, mayChangePin: false }));
        }
    }

    function open() {
        const { pending } = get().lock;
        patch({ locked: false, pending: null, storeFailed: false });
        followApp();
        if (pending) {
            runPending();
        }
    }

    watch(({ phone }) => phone.app, followApp);

    return {
        patch,
        open,
        followApp,
        dropPending,
        hold(command: Command, run: () => void) {
            runPending = run;
            patch({ pending: command });
            pendingSeen = get().phone.app === 'visible';
            if (!pendingSeen) {
                pendingEnd.set(ports.clock.now() + PENDING_MS, dropPending);
                ports.phone.openApp();
            }
        },
        /** Runs one of Android's prompts, with the guard lifted so that an optical reader can light the finger. */
        async prompt(ask: () => Promise<PromptResult>, onOk: () => void): Promise<PromptOutcome> {
            if (get().lock.prompting || get().phone.app !== 'visible') {
                return 'cancelled';
            }
            patch({ prompting: true });
            try {
                const result = await ask();
                if (result === 'ok') {
                    onOk();
                }
                return result;
            } catch (error) {
                report(error);
                return 'error';
            } finally {
                patch({ prompting: false });
                followApp();
            }
        },
    };
}

export type Session = ReturnType<typeof createSession>;
