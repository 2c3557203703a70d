import equal from 'fast-deep-equal';
import { useRef, useSyncExternalStore } from 'react';
import { useHost } from '../context/host';
import { useShown } from '../context/shown';
import type { State } from '../engine/state';

export const useEngine = () => useHost().engine;

const subscribeToNothing = () => () => {};

/** Renders again when the selection differs by value. A hidden screen does not listen, and catches up when shown. */
export function useEngineState<Selection>(select: (state: State) => Selection): Selection {
    const { store } = useEngine();
    const last = useRef<{ selection: Selection }>(null);
    return useSyncExternalStore(useShown() ? store.subscribe : subscribeToNothing, () => {
        const selection = select(store.getState());
        if (!last.current || !equal(last.current.selection, selection)) {
            last.current = { selection };
        }
        return last.current.selection;
    });
}
