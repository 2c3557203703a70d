import type { InitialState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { ErrorBoundary } from '../screens/error/ErrorBoundary';
import { LockScreen } from '../screens/lock/LockScreen';
import { Navigation } from './Navigation';

/** The lock stands in place of the navigator, not on it, so no transition, Back or error can show what is behind. */
function LockOrScreens() {
    const engine = useEngine();
    const locked = useEngineState(state => state.lock.locked);
    const unfinished = useRef<InitialState>(undefined);

    function onError(error: unknown) {
        // Trying again must not lead straight back to a screen that cannot be drawn.
        unfinished.current = undefined;
        engine.settings.adjust('app', { lastTab: 'Home' });
        engine.report(error);
    }

    return (
        <ErrorBoundary key={String(locked)} onError={onError}>
            {locked ? <LockScreen /> : <Navigation unfinished={unfinished} />}
        </ErrorBoundary>
    );
}

export function Gate() {
    const engine = useEngine();
    const visits = useEngineState(state => state.screens.visits);
    const homeRequests = useEngineState(state => state.intent.homeRequests);

    // Outside the boundary, or the veil would stay over the error page.
    useEffect(() => {
        engine.reveal();
    }, [engine, visits]);

    // A new navigator opens at the last tab, which each request for Home has just set.
    return <LockOrScreens key={homeRequests} />;
}
