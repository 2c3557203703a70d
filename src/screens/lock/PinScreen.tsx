import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { COMMON } from '../../constants/common';
import { type LockResult, PIN } from '../../constants/lock';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { NewPin } from './NewPin';
import { PinPrompt } from './PinPrompt';

/** Sets, changes or removes the PIN. The last two ask for the current one first. */
export function PinScreen({ route, navigation }: ScreenProps<'Pin'>) {
    const { purpose } = route.params;
    const { lock } = useEngine();
    const [confirmed, setConfirmed] = useState(false);
    const [result, setResult] = useState<LockResult>('ok');
    // Hashing takes a moment, in which the user may have left already.
    const close = () => navigation.isFocused() && navigation.goBack();

    useEffect(() => lock.abandonPinChange, [lock]);

    async function confirm(pin: string) {
        const check = await lock.confirmPin(pin);
        if (!navigation.isFocused()) {
            lock.abandonPinChange();
        } else if (check !== 'ok') {
            setResult(check);
        } else if (purpose === 'change') {
            setConfirmed(true);
        } else {
            const removal = await lock.removePin();
            setResult(removal);
            if (removal === 'ok') {
                close();
            }
        }
    }

    if (purpose === 'set' || purpose === 'backup' || confirmed) {
        return <NewPin backup={purpose === 'backup'} onClose={close} />;
    }
    return (
        <PinPrompt title={PIN.current.title} subtitle={PIN.current[purpose]} result={result} onSubmit={confirm}>
            <Button kind="plain" label={COMMON.cancel} onPress={close} />
        </PinPrompt>
    );
}
