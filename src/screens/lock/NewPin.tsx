import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { COMMON } from '../../constants/common';
import { type LockResult, PIN } from '../../constants/lock';
import { pinProblem } from '../../engine/lock/pin';
import { useBack } from '../../hooks/useBack';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { PinPrompt } from './PinPrompt';

interface NewPinProps {
    backup?: boolean;
    save: (pin: string) => Promise<LockResult>;
    /** It is saved, or the user has given up. */
    onClose: (saved: boolean) => void;
    /** The user must show again who they are. */
    onRefused: (reason: LockResult) => void;
}

/** Asks for a new PIN twice, then saves it. Saving cannot be called off, so Cancel and Back wait for it. */
export function NewPin({ backup, save, onClose, onRefused }: NewPinProps) {
    const { lock } = useEngine();
    const [first, setFirst] = useState<string | null>(null);
    const [result, setResult] = useState<LockResult>('ok');
    const [saving, setSaving] = useState(false);
    const unproved = useEngineState(state => state.lock.hasPin && !state.lock.proof);

    useEffect(() => {
        if (unproved && !saving) {
            onRefused(result === 'error' ? result : 'needsProof');
        }
    }, [unproved, saving, result, onRefused]);

    function cancel() {
        if (!saving) {
            onClose(false);
        }
        return true;
    }
    useBack(cancel);
    useEffect(() => lock.dropProof, [lock]);

    async function submit(pin: string) {
        if (pin !== first) {
            const problem = first === null ? pinProblem(pin) : 'mismatch';
            setResult(problem ?? 'ok');
            setFirst(problem ? null : pin);
            return;
        }
        setSaving(true);
        const outcome = await save(pin);
        if (outcome === 'ok' || outcome === 'cancelled') {
            onClose(true);
        } else if (outcome === 'error' || outcome === 'busy') {
            setResult(outcome);
            setSaving(false);
        } else {
            onRefused(outcome);
        }
    }

    const opening = backup ? PIN.backup : PIN.choose;
    return (
        <PinPrompt choosing {...(first === null ? opening : PIN.repeat)} result={result} onSubmit={submit}>
            <Button kind="plain" label={COMMON.cancel} disabled={saving} onPress={cancel} />
        </PinPrompt>
    );
}
