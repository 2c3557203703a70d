import { PROMPT_TITLES } from '../../constants/lock';
import type { LockMethod } from '../../storage/documents';
import type { Context } from '../context';
import { type PinProblem, pinProblem } from './pin';
import { createSession, type PromptOutcome } from './session';
import { createVerifier, type PinCheck } from './verifier';

/** Privacy Lock: the ways in, and changing them. */
export function createLock(context: Context) {
    const session = createSession(context);
    const { get, storage, ports, report } = context;
    const { patch } = session;
    const verifier = createVerifier(context, session);
    /** Android has destroyed the method's key, so the next PIN makes a new one. */
    let keyLost = false;

    /** Null when the Keystore fails. */
    const ask = <T>(call: Promise<T>) =>
        call.catch(error => {
            report(error);
            return null;
        });

    function record(hasPin: boolean) {
        patch({ hasPin, locked: hasPin && get().lock.locked, storeFailed: false, mayChangePin: false });
        if (hasPin !== get().settings.lock.pinSet) {
            storage.save('lock', hasPin ? { pinSet: true } : { pinSet: false, method: 'none' });
        }
    }

    function admit() {
        verifier.forgive();
        session.open();
    }

    async function authenticate(title: string, onOk: () => void): Promise<PromptOutcome> {
        const { method } = get().settings.lock;
        if (method === 'none') {
            return 'unavailable';
        }
        const result = await session.prompt(() => ports.secrets.authenticate(method, title), onOk);
        keyLost = result === 'unavailable';
        return result;
    }

    async function setMethod(method: LockMethod): Promise<PromptOutcome | 'needsPin'> {
        const choose = () => storage.save('lock', { method });
        if (method === 'none') {
            choose();
            return 'ok';
        }
        if (!get().lock.hasPin) {
            return 'needsPin';
        }
        return session.prompt(() => ports.secrets.enrol(method, PROMPT_TITLES.enrol), choose);
    }

    async function erase(): Promise<'ok' | 'error'> {
        if ((await ask(ports.secrets.clear())) === null) {
            return 'error';
        }
        record(false);
        verifier.forgive();
        return 'ok';
    }

    const actions = {
        setMethod,
        /** Asks the Keystore again what it offers and, if it failed at launch, whether there is a PIN. */
        async refresh() {
            const hasPin = get().lock.storeFailed ? await ask(ports.secrets.hasPin()) : null;
            if (hasPin !== null) {
                patch({ locked: hasPin });
                record(hasPin);
            }
            patch({ methods: (await ask(ports.secrets.availableMethods())) ?? get().lock.methods });
        },
        async unlock(pin: string): Promise<PinCheck> {
            const result = await verifier.check(pin);
            if (result === 'ok') {
                session.open();
            }
            if (result === 'ok' && keyLost) {
                const { method } = get().settings.lock;
                keyLost = false;
                setMethod('none');
                setMethod(method);
            }
            return result;
        },
        unlockQuickly: () => authenticate(PROMPT_TITLES.unlock, admit),
        /** The current PIN allows one `setPin` or `removePin`. */
        async confirmPin(pin: string): Promise<PinCheck> {
            const result = await verifier.check(pin);
            patch({ mayChangePin: result === 'ok' });
            session.followApp();
            return result;
        },
        /** "Forgot PIN": the chosen method allows one `setPin`, which then unlocks. */
        recoverPin: () => authenticate(PROMPT_TITLES.recover, () => patch({ mayChangePin: true })),
        abandonPinChange: () => patch({ mayChangePin: false }),
        async setPin(pin: string): Promise<'ok' | 'needsCurrent' | 'error' | PinProblem> {
            const { hasPin, mayChangePin } = get().lock;
            const refusal = hasPin && !mayChangePin ? 'needsCurrent' : pinProblem(pin);
            if (refusal) {
                return refusal;
            }
            // The copy is stored first, so that it never says "no PIN" while there is one.
            await storage.save('lock', { pinSet: true });
            if ((await ask(ports.secrets.setPin(pin))) === null) {
                storage.save('lock', { pinSet: hasPin });
                return 'error';
            }
            record(true);
            admit();
            return 'ok';
        },
        removePin: async () => (get().lock.mayChangePin && !get().lock.locked ? erase() : ('needsCurrent' as const)),
        dropPending: session.dropPending,
    };

    context.watch(({ screens }) => screens.visits, actions.refresh);

    return {
        actions,
        hold: session.hold,
        erase,
        /** A new process starts locked. `settingsRead` runs alongside the Keystore's answer. */
        async load(settingsRead: Promise<unknown>) {
            const [hasPin] = await Promise.all([ask(ports.secrets.hasPin()), settingsRead]);
            const unread = get().storage.unreadable.includes('lock');
            const assumed = hasPin ?? (get().settings.lock.pinSet || unread);
            patch({ hasPin: assumed, locked: assumed, storeFailed: hasPin === null });
            if (hasPin !== null && !unread) {
                record(hasPin);
            }
            if (!assumed && hasPin !== null) {
                session.open();
            }
            verifier.enforceWait();
        },
    };
}
