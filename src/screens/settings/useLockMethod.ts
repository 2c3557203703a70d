import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { LOCK_PROBLEMS, type LockResult } from '../../constants/lock';
import { useEngine } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import type { LockMethod } from '../../storage/documents';

/** Chooses a method. If it needs a backup PIN, the choice waits for the user to come back from setting one. */
export function useLockMethod() {
    const { lock } = useEngine();
    const { navigate } = useStack();
    const [result, setResult] = useState<LockResult>('ok');
    const waiting = useRef<LockMethod>(null);

    useFocusEffect(
        useCallback(() => {
            if (waiting.current) {
                lock.setMethod(waiting.current).then(setResult);
                waiting.current = null;
            }
            return () => setResult('ok');
        }, [lock]),
    );

    async function choose(method: LockMethod) {
        const outcome = await lock.setMethod(method);
        setResult(outcome);
        if (outcome === 'needsPin') {
            waiting.current = method;
            navigate('Pin', { purpose: 'backup' });
        }
    }

    return { choose, problem: LOCK_PROBLEMS[result] };
}
