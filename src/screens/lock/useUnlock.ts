import { useCallback, useEffect, useRef, useState } from 'react';
import type { LockResult } from '../../constants/lock';
import { quickMethod } from '../../engine/lock/select';
import { inUse } from '../../engine/inputs/phoneStatus';
import { useEngine, useEngineState } from '../../hooks/useEngine';

/** The ways in. Android's prompt opens unasked once for the lock, and once for each command that waits on it. */
export function useUnlock(padShown: boolean) {
    const { lock } = useEngine();
    const { method, pending, inFront, storeFailed } = useEngineState(state => ({
        method: quickMethod(state),
        pending: state.lock.pending,
        inFront: padShown && state.phone.app === 'visible' && inUse(state.phone),
        storeFailed: state.lock.keystore === 'failed',
    }));
    const [result, setResult] = useState<LockResult>('ok');
    // Not once a visit: coming back from a cancelled credential screen is a visit too.
    const offered = useRef(false);
    const prompt = useCallback(() => lock.unlockQuickly().then(setResult), [lock]);

    useEffect(() => {
        if (pending) {
            offered.current = false;
        }
    }, [pending]);

    useEffect(() => {
        if (method && inFront && !offered.current) {
            offered.current = true;
            prompt();
        }
    }, [method, inFront, pending, prompt]);

    return {
        method,
        pending,
        storeFailed,
        prompt,
        result: storeFailed && result === 'ok' ? 'error' : result,
        retry: () => lock.retry().then(() => setResult('ok')),
        submit: (pin: string) => lock.unlock(pin).then(setResult),
    };
}
