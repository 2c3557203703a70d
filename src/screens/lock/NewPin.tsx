import { useState } from 'react';
import { Button } from '../../components/Button';
import { COMMON } from '../../constants/common';
import { type LockResult, PIN } from '../../constants/lock';
import { pinProblem } from '../../engine/lock/pin';
import { useEngine } from '../../hooks/useEngine';
import { PinPrompt } from './PinPrompt';

interface NewPinProps {
    backup?: boolean;
    /** The PIN is set, or the user has given up. */
    onClose: () => void;
}

/** Asks for a new PIN twice, then sets it. */
export function NewPin({ backup, onClose }: NewPinProps) {
    const { lock } = useEngine();
    const [first, setFirst] = useState<string | null>(null);
    const [result, setResult] = useState<LockResult>('ok');

    async function submit(pin: string) {
        if (first === null) {
            const problem = pinProblem(pin);
            setResult(problem ?? 'ok');
            setFirst(problem ? null : pin);
            return;
        }
        const outcome = pin === first ? await lock.setPin(pin) : 'mismatch';
        if (outcome === 'ok') {
            onClose();
        } else {
            setResult(outcome);
            setFirst(outcome === 'error' ? first : null);
        }
    }

    const opening = backup ? PIN.backup : PIN.choose;
    return (
        <PinPrompt choosing {...(first === null ? opening : PIN.repeat)} result={result} onSubmit={submit}>
            <Button kind="plain" label={COMMON.cancel} onPress={onClose} />
        </PinPrompt>
    );
}
