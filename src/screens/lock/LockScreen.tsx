import { useState } from 'react';
import { Button } from '../../components/Button';
import { FingerprintPattern, Smartphone } from '../../components/icons';
import { COMMON } from '../../constants/common';
import { LOCK } from '../../constants/lock';
import { useBlockSecondTap } from '../../context/secondTap';
import { fellBack } from '../../engine/lock/select';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { ForgotPin } from './ForgotPin';
import { Opening } from './Opening';
import { PinPrompt } from './PinPrompt';
import { useUnlock } from './useUnlock';

const GLYPHS = { biometric: FingerprintPattern, device: Smartphone };

/** Nothing takes Back from the PIN pad, so Android leaves the app. */
function Unlock() {
    const { lock } = useEngine();
    const [forgot, setForgot] = useState(false);
    const { method, pending, storeFailed, result, prompt, retry, submit } = useUnlock(!forgot);
    const subtitle = useEngineState(state => (fellBack(state) ? LOCK.fellBack : LOCK.subtitle));
    useBlockSecondTap(forgot);

    if (forgot) {
        return <ForgotPin onClose={() => setForgot(false)} />;
    }
    return (
        <PinPrompt
            title={LOCK.title}
            subtitle={(pending && LOCK.pending[pending]) ?? subtitle}
            result={result}
            onSubmit={submit}>
            {storeFailed && <Button kind="plain" label={COMMON.retry} onPress={retry} />}
            {method && <Button kind="plain" icon={GLYPHS[method]} label={LOCK.use[method]} onPress={prompt} />}
            <Button kind="plain" label={LOCK.forgot} onPress={() => setForgot(true)} />
            {pending && <Button kind="plain" label={COMMON.cancel} onPress={lock.dropPending} />}
        </PinPrompt>
    );
}

export function LockScreen() {
    return useEngineState(state => state.lock.keystore === 'asking') ? <Opening /> : <Unlock />;
}
