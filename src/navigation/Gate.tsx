import { useEffect } from 'react';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { ErrorBoundary } from '../screens/error/ErrorBoundary';
import { LockScreen } from '../screens/lock/LockScreen';
import { Navigation } from './Navigation';

/** The lock stands in place of the navigator, not on it, so no transition or Back can show what is behind. */
export function Gate() {
    const engine = useEngine();
    const locked = useEngineState(state => state.lock.locked);
    const visits = useEngineState(state => state.screens.visits);
    const homeRequests = useEngineState(state => state.intent.homeRequests);

    // Outside the boundary, or the veil would stay over the error page.
    useEffect(() => {
        engine.reveal();
    }, [engine, visits]);

    // A new navigator opens at the last tab, which each request for Home has just set.
    return (
        <ErrorBoundary key={locked ? 'lock' : homeRequests} report={engine.report}>
            {locked ? <LockScreen /> : <Navigation />}
        </ErrorBoundary>
    );
}
