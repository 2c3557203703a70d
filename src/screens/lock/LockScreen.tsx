import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { FingerprintPattern, Smartphone } from '../../components/icons';
import { COMMON } from '../../constants/common';
import { LOCK } from '../../constants/lock';
import { useBack } from '../../hooks/useBack';
import { useEngine } from '../../hooks/useEngine';
import { ForgotPin } from './ForgotPin';
import { PinPrompt } from './PinPrompt';
import { useUnlock } from './useUnlock';

const GLYPHS = { biometric: FingerprintPattern, device: Smartphone };

/** Nothing takes Back from the PIN pad, so Android leaves the app. */
export function LockScreen() {
    const { lock } = useEngine();
    const { method, pending, storeFailed, result, prompt, retry, submit } = useUnlock();
    const [forgot, setForgot] = useState(false);
    const backToPad = useCallback(() => {
        lock.abandonPinChange();
        setForgot(false);
        return true;
    }, [lock]);
    useBack(forgot ? backToPad : null);

    if (forgot) {
        return <ForgotPin onClose={backToPad} />;
    }
    return (
        <PinPrompt
            title={LOCK.title}
            subtitle={(pending && LOCK.pending[pending]) ?? LOCK.subtitle}
            result={result}
            onSubmit={submit}>
            {storeFailed && <Button kind="plain" label={COMMON.retry} onPress={retry} />}
            {method && <Button kind="plain" icon={GLYPHS[method]} label={LOCK.use[method]} onPress={prompt} />}
            <Button kind="plain" label={LOCK.forgot} onPress={() => setForgot(true)} />
            {pending && <Button kind="plain" label={COMMON.cancel} onPress={lock.dropPending} />}
        </PinPrompt>
    );
}
