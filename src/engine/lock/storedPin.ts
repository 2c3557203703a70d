import type { Context } from '../context';
import type { State } from '../state';
import { orError, within } from './calls';
import { lockIsRead } from './select';
import type { WriteLock } from './state';

/** A Keystore that is silent for this long has failed. It is less than a held command lasts. */
const KEYSTORE_MS = 45_000;
const COPY_MS = 3000;

/** Only a sound copy can say that there is no PIN. */
const mayHavePin = (state: State) =>
    !lockIsRead(state) || state.storage.damaged.includes('lock') || state.settings.lock.pinSet;

/** Whether there is a PIN. The Keystore is the truth, and the settings keep a copy for when it cannot say. */
export function createStoredPin(context: Context, write: WriteLock) {
    const { get, watch, storage, ports } = context;
    const known = () => get().lock.keystore === 'answered';

    function followCopy() {
        const { hasPin } = get().lock;
        if (!known()) {
            write({ hasPin: mayHavePin(get()) });
        } else if (lockIsRead(get()) && hasPin !== get().settings.lock.pinSet) {
            storage.save('lock', hasPin ? { pinSet: true } : { pinSet: false, method: 'none' });
        }
    }

    function record(hasPin: boolean) {
        write({ keystore: 'answered', hasPin });
        followCopy();
    }

    function onAnswer(answer: boolean | 'error') {
        if (answer !== 'error' && !known()) {
            write({ locked: answer || get().lock.locked });
            record(answer);
        }
    }

    async function ask() {
        await within(context, KEYSTORE_MS, orError(context, ports.secrets.hasPin()).then(onAnswer));
        if (!known()) {
            write({ keystore: 'failed' });
        }
    }

    async function askAgain() {
        if (get().lock.keystore === 'failed') {
            await ask();
        }
    }

    watch(lockIsRead, followCopy);

    return {
        ask,
        askAgain,
        record,
        async set(pin: string): Promise<'ok' | 'error'> {
            const { hasPin } = get().lock;
            // A guess that there is no PIN is no ground for writing over one.
            await askAgain();
            if (!known() || get().lock.hasPin !== hasPin) {
                return 'error';
            }
            // The copy goes first, so that a kill does not leave it saying "no PIN" while there is one.
            const copied = await within(context, COPY_MS, storage.save('lock', { pinSet: true }));
            const failed =
                (copied !== true && !hasPin) || (await orError(context, ports.secrets.setPin(pin))) === 'error';
            record(hasPin || !failed);
            return failed ? 'error' : 'ok';
        },
        async remove(): Promise<'ok' | 'error'> {
            if (!get().lock.hasPin) {
                return 'ok';
            }
            if ((await orError(context, ports.secrets.clear())) === 'error') {
                return 'error';
            }
            write({ keyLost: false });
            record(false);
            return 'ok';
        },
    };
}
