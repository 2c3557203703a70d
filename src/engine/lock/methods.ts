import { PROMPT_TITLES } from '../../constants/lock';
import type { LockMethod } from '../../storage/documents';
import type { Context } from '../context';
import { orError } from './calls';
import type { Prompt, PromptOutcome } from './prompt';
import type { WriteLock } from './state';

/** The quicker ways in. The chosen method is always the one asked, and Android's prompt offers what the phone has. */
export function createMethods(context: Context, write: WriteLock, prompt: Prompt) {
    const { get, storage, ports } = context;

    async function enrol(method: LockMethod): Promise<PromptOutcome> {
        function choose() {
            write({ keyLost: false });
            storage.save('lock', { method });
        }
        if (method === 'none') {
            choose();
            return 'ok';
        }
        return prompt.show(() => ports.secrets.enrol(method, PROMPT_TITLES.enrol), choose);
    }

    return {
        async refresh() {
            const methods = await orError(context, ports.secrets.availableMethods());
            if (methods !== 'error') {
                write({ methods });
            }
        },
        async choose(method: LockMethod): Promise<PromptOutcome> {
            const { lock, settings } = get();
            const lacking = method !== 'none' && lock.methods?.[method] === false;
            return lacking && method !== settings.lock.method ? 'unavailable' : enrol(method);
        },
        renewKey: () => enrol(get().settings.lock.method),
        async authenticate(title: string, onOk: () => void): Promise<PromptOutcome> {
            const { method } = get().settings.lock;
            if (method === 'none') {
                return 'unavailable';
            }
            const outcome = await prompt.show(() => ports.secrets.authenticate(method, title), onOk);
            if (outcome === 'ok' || outcome === 'unavailable') {
                write({ keyLost: outcome === 'unavailable' });
            }
            return outcome;
        },
    };
}
