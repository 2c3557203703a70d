import type { Context } from '../context';
import type { PromptResult } from '../ports';
import { orError } from './calls';
import type { WriteLock } from './state';

/** The patched Keychain takes its prompt down after the same time. */
const PROMPT_MS = 60_000;
/** A prompt does not outlast leaving Sidelong, so on a return its answer is due at once. */
const RETURN_MS = 3000;

export type PromptOutcome = PromptResult | 'error';

/** Runs Android's prompts, one at a time. One that never answers counts as cancelled, whatever it says later. */
export function createPrompt(context: Context, write: WriteLock) {
    const { get, watch, deadlines, ports } = context;
    const limit = deadlines.alarm();
    const returnLimit = deadlines.alarm();
    let onEnd: ((outcome: PromptOutcome) => void) | null = null;

    function end(outcome: PromptOutcome) {
        const tell = onEnd;
        onEnd = null;
        limit.clear();
        returnLimit.clear();
        tell?.(outcome);
        write({ prompting: false });
    }

    const giveUp = () => end('cancelled');

    watch(
        ({ screens }) => screens.visits,
        () => onEnd && returnLimit.set(ports.clock.now() + RETURN_MS, giveUp),
    );

    return {
        giveUp,
        /** `onOk` runs while the prompt still counts as up, since its answer can come before Sidelong is back. */
        show(ask: () => Promise<PromptResult>, onOk: () => void): Promise<PromptOutcome> {
            if (onEnd || get().phone.app !== 'visible') {
                return Promise.resolve('cancelled');
            }
            return new Promise(resolve => {
                const tell = (outcome: PromptOutcome) => {
                    resolve(outcome);
                    if (outcome === 'ok') {
                        context.safely(onOk);
                    }
                };
                onEnd = tell;
                write({ prompting: true });
                limit.set(ports.clock.now() + PROMPT_MS, giveUp);
                orError(context, ask()).then(outcome => onEnd === tell && end(outcome));
            });
        },
    };
}

export type Prompt = ReturnType<typeof createPrompt>;
