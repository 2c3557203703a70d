import { useCallback, useState } from 'react';
import { isGranted } from '../../engine/inputs/permissions';
import { useBack } from '../../hooks/useBack';
import { useEngineState } from '../../hooks/useEngine';

const CARDS = ['cover', 'triggers', 'limits'] as const;
const ASKS = ['overlay', 'listener', 'post'] as const;

export const STEPS = [...CARDS, ...ASKS];

/** Where the user is among the cards and the permissions. Skipping a card skips the cards, not the permissions. */
export function useOnboarding(onFinish: () => void) {
    const [index, setIndex] = useState(0);
    const card = CARDS[index];
    const permission = ASKS[index - CARDS.length];
    const granted = useEngineState(state => permission !== undefined && isGranted(state.phone, permission));
    const last = index === STEPS.length - 1;
    const next = () => (last ? onFinish() : setIndex(index + 1));
    const previous = useCallback(() => {
        setIndex(current => Math.max(0, current - 1));
        return true;
    }, []);
    useBack(index > 0 ? previous : null);

    return { index, card, permission, granted, last, next, previous, skip: card ? () => setIndex(CARDS.length) : next };
}
