import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { COMMON } from '../../constants/common';
import { LOCK, type LockResult, PIN } from '../../constants/lock';
import { useBlockSecondTap } from '../../context/secondTap';
import { useBack } from '../../hooks/useBack';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { ForgotPin } from './ForgotPin';
import { NewPin } from './NewPin';
import { PinPrompt } from './PinPrompt';

const stay = () => true;

/** Every change to the lock is made here, after the current PIN if there is one. */
export function PinScreen({ route: { params }, navigation }: ScreenProps<'Pin'>) {
    const { lock, settings } = useEngine();
    const hasPin = useEngineState(state => state.lock.hasPin);
    const [step, setStep] = useState<'current' | 'forgot' | 'new' | 'changing'>(hasPin ? 'current' : 'new');
    const [result, setResult] = useState<LockResult>('ok');
    // A relock or a reset may have taken this screen away already.
    const close = () => navigation.isFocused() && navigation.goBack();

    useEffect(() => navigation.addListener('beforeRemove', lock.dropProof), [navigation, lock]);
    useEffect(() => lock.dropProof, [lock]);
    // Leaving calls off a check, but it could not stop the change that follows.
    const changing = step === 'changing';
    useBack(changing ? stay : null);
    useBlockSecondTap(step === 'forgot');

    function askAgain(reason: LockResult) {
        setResult(reason);
        setStep('current');
    }

    async function change(make: () => Promise<LockResult>) {
        setStep('changing');
        const outcome = await make();
        if (outcome === 'ok' || outcome === 'cancelled') {
            close();
        } else {
            askAgain(outcome);
        }
    }

    async function confirm(pin: string) {
        const check = await lock.confirmPin(pin);
        setResult(check);
        if (check !== 'ok') {
            return;
        }
        switch (params.purpose) {
            case 'set':
                return setStep('new');
            case 'method':
                return change(() => lock.setMethod(params.method));
            case 'remove':
                return change(lock.removePin);
            case 'reset':
                return change(settings.reset);
        }
    }

    function forgot() {
        lock.dropProof();
        setStep('forgot');
    }

    if (step === 'forgot') {
        return <ForgotPin onClose={replaced => (replaced && params.purpose === 'set' ? close() : askAgain('ok'))} />;
    }
    if (step === 'new') {
        const backup = params.purpose === 'method';
        const save = (pin: string) => (backup ? lock.setMethod(params.method, pin) : lock.setPin(pin));
        return <NewPin backup={backup} save={save} onClose={close} onRefused={askAgain} />;
    }
    return (
        <PinPrompt title={PIN.current.title} subtitle={PIN.current[params.purpose]} result={result} onSubmit={confirm}>
            <Button kind="plain" label={LOCK.forgot} disabled={changing} onPress={forgot} />
            <Button kind="plain" label={COMMON.cancel} disabled={changing} onPress={close} />
        </PinPrompt>
    );
}
