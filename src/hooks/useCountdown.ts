import { useEffect, useReducer } from 'react';
import { useShown } from '../context/shown';
import { useEngine, useEngineState } from './useEngine';

/** Whole seconds until a time on the engine's clock. It ticks only while someone can see it. */
export function useCountdown(until: number | null): number {
    const engine = useEngine();
    const shown = useShown();
    const inFront = useEngineState(state => state.phone.app === 'visible');
    const [, tick] = useReducer((count: number) => count + 1, 0);

    useEffect(() => {
        if (until !== null && shown && inFront) {
            const timer = setInterval(tick, 1000);
            return () => clearInterval(timer);
        }
    }, [until, shown, inFront]);

    return until === null ? 0 : Math.max(0, Math.ceil((until - engine.now()) / 1000));
}
