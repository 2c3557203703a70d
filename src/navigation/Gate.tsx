import { useEffect, useMemo } from 'react';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { LockScreen } from '../screens/lock/LockScreen';
import { Navigation } from './Navigation';

/** The lock stands in place of the navigator, not on it, so no transition or Back can show what is behind. */
export function Gate() {
    const engine = useEngine();
    const { locked, visits } = useEngineState(state => ({ locked: state.lock.locked, visits: state.visits }));

    useEffect(() => {
        engine.reveal();
    }, [engine, visits]);

    return useMemo(() => (locked ? <LockScreen /> : <Navigation />), [locked]);
}
