import { useEffect, useState } from 'react';
import { useEngine, useEngineState } from '../../hooks/useEngine';

/** The digits typed so far. They are dropped once submitted, and when the user leaves the app. */
export function usePinEntry(onSubmit: (pin: string) => Promise<void>) {
    const engine = useEngine();
    const visits = useEngineState(state => state.screens.visits);
    const [pin, setPin] = useState('');
    const [busy, setBusy] = useState(false);

    useEffect(() => setPin(''), [visits]);

    return {
        length: pin.length,
        busy,
        onDigit(digit: string) {
            engine.haptic();
            setPin(typed => typed + digit);
        },
        onDelete: () => setPin(typed => typed.slice(0, -1)),
        async onConfirm() {
            setBusy(true);
            await onSubmit(pin);
            setPin('');
            setBusy(false);
        },
    };
}
