import { useCallback } from 'react';
import { useBlockSecondTap } from '../../context/secondTap';
import { isGranted } from '../../engine/inputs/permissions';
import { useBack } from '../../hooks/useBack';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { useInsteadOfBack } from '../../hooks/useInsteadOfBack';
import type { ScreenProps } from '../../navigation/routes';

const CARDS = ['cover', 'triggers', 'limits'] as const;
const ASKS = ['overlay', 'listener', 'post'] as const;

export const STEPS = [...CARDS, ...ASKS, 'tools'];

/** Where the user is. That lives in the route, which outlasts a relock. */
export function useOnboarding({ route, navigation }: ScreenProps<'Onboarding' | 'Tour'>) {
    const engine = useEngine();
    const { step: index = 0, picked = false } = route.params ?? {};
    const card = CARDS[index];
    const permission = ASKS[index - CARDS.length];
    const granted = useEngineState(state => permission !== undefined && isGranted(state.phone, permission));
    const canCover = useEngineState(state => state.phone.canOverlay);
    const last = index === STEPS.length - 1;

    const leave = () =>
        route.name === 'Tour'
            ? navigation.popTo('Tabs', { screen: 'Home' })
            : engine.settings.save('app', { onboardingDone: true, lastTab: 'Home' });

    function finish() {
        if (picked && canCover) {
            engine.send('on');
        }
        leave();
    }

    const goTo = (step: number) => navigation.setParams({ step });
    const previous = useCallback(() => {
        navigation.setParams({ step: Math.max(0, index - 1) });
        return true;
    }, [navigation, index]);

    // The first run has no screen to go back to, so the navigator never hears of its Back.
    useBack(index > 0 && route.name === 'Onboarding' ? previous : null);
    useInsteadOfBack(index > 0 && route.name === 'Tour', previous);
    useBlockSecondTap(index);

    return {
        index,
        card,
        permission,
        granted,
        last,
        tools: { picked, canCover, onPick: () => navigation.setParams({ picked: true }) },
        previous,
        next: last ? finish : () => goTo(index + 1),
        /** Skipping a card skips the cards, not the permissions. */
        skip: last ? leave : () => goTo(card ? CARDS.length : index + 1),
    };
}
