import { PROMPT_TITLES } from '../../constants/lock';
import type { LockMethod } from '../../storage/documents';
import type { Context } from '../context';
import { createHeldCommand } from './heldCommand';
import { createMethods } from './methods';
import { pinProblem } from './pin';
import { createPrompt } from './prompt';
import { createProof } from './proof';
import { createSession } from './session';
import { createStoredPin } from './storedPin';
import { createVerifier, type PinCheck } from './verifier';

/** Privacy Lock: the ways in, and changing them. A new process is locked until the Keystore has answered. */
export function createLock(context: Context) {
    const { get, watch, storage } = context;
    const write = context.writerOf('lock');
    const storedPin = createStoredPin(context, write);
    const verifier = createVerifier(context, write);
    const prompt = createPrompt(context, write);
    const methods = createMethods(context, write, prompt);
    const proof = createProof(context, write);
    const held = createHeldCommand(context, write);
    const session = createSession(context, write, {
        onOpen: held.release,
        onLock() {
            dropProof();
            prompt.giveUp();
        },
    });

    function dropProof() {
        verifier.cancel();
        proof.end();
    }

    function admit() {
        storedPin.record(true);
        verifier.forgive();
        session.open();
        prompt.giveUp();
    }

    async function storePin(pin: string) {
        const result = await storedPin.set(pin);
        // A relock during the write has ended the proof.
        if (result === 'ok' && get().lock.proof) {
            admit();
        }
        return result;
    }

    const askKeystore = () => Promise.all([storedPin.askAgain(), methods.refresh()]);

    watch(({ screens }) => screens.visits, askKeystore);

    const actions = {
        /** Tries again whatever the lock could not find out. */
        retry: () => Promise.all([askKeystore(), storage.load()]),
        async unlock(pin: string): Promise<PinCheck> {
            const result = await verifier.check(pin, admit);
            if (result === 'ok' && get().lock.keyLost) {
                methods.renewKey();
            }
            // A Keystore that failed at the start may work again, and hold no PIN at all.
            storedPin.askAgain();
            return result;
        },
        unlockQuickly: () => methods.authenticate(PROMPT_TITLES.unlock, admit),
        dropPending: held.drop,

        /** The current PIN allows any one change. */
        confirmPin: (pin: string) => verifier.check(pin, () => proof.grant('pin')),
        /** Forgot PIN: the chosen method allows one `setPin`, which then unlocks. */
        recoverPin: () => methods.authenticate(PROMPT_TITLES.recover, () => proof.grant('method')),
        dropProof,

        setPin: async (pin: string) => pinProblem(pin) ?? proof.spendOn(() => storePin(pin), ['pin', 'method']),
        removePin: () => proof.spendOn(storedPin.remove),
        /** A method needs a PIN behind it, so without one it takes a `backupPin` and sets that first. */
        setMethod: (method: LockMethod, backupPin?: string) =>
            proof.spendOn(async () => {
                const backup = backupPin === undefined ? 'ok' : (pinProblem(backupPin) ?? (await storePin(backupPin)));
                if (backup !== 'ok') {
                    return backup;
                }
                return get().lock.hasPin ? methods.choose(method) : ('needsPin' as const);
            }),
    };

    return {
        actions,
        hold: held.hold,
        load: storedPin.ask,
        /** For a change that ends the lock among other things. It is handed the means only once the PIN was given. */
        withPin: <Result>(change: (removePin: typeof storedPin.remove) => Promise<Result>) =>
            proof.spendOn(() => change(storedPin.remove)),
    };
}
