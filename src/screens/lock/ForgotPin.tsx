import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { KeyRound, Trash2 } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { COMMON } from '../../constants/common';
import { LOCK, LOCK_PROBLEMS, type LockResult } from '../../constants/lock';
import { lockFault, quickMethod } from '../../engine/lock/select';
import { useBack } from '../../hooks/useBack';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { NewPin } from './NewPin';

interface WayInProps {
    /** Of the last try, if there was one. */
    result: LockResult | null;
    onResult: (result: LockResult | null) => void;
}

/** Clearing storage loses everything, so it is named only when no fault could be hiding a better way. */
function WayIn({ result, onResult }: WayInProps) {
    const { lock, permissions } = useEngine();
    const method = useEngineState(state => (state.lock.keyLost ? null : quickMethod(state)));
    const fault = useEngineState(lockFault) ?? (result === 'error' ? 'keystore' : null);
    const problem = result && LOCK_PROBLEMS[result];

    if (fault) {
        const retry = () => lock.retry().then(() => onResult(null));
        return (
            <Notice
                title={LOCK.faults[fault]}
                body={LOCK.faults.body}
                actions={[{ label: COMMON.retry, onPress: retry }]}
            />
        );
    }
    return (
        <>
            {problem && <Notice tone="alert" title={problem} />}
            {method ? (
                <EmptyState
                    icon={KeyRound}
                    title={LOCK.recover.title}
                    body={LOCK.recover[method]}
                    action={{ label: LOCK.use[method], onPress: () => lock.recoverPin().then(onResult) }}
                />
            ) : (
                <EmptyState
                    icon={Trash2}
                    title={LOCK.startAgain.title}
                    body={LOCK.startAgain.body}
                    action={{ kind: 'soft', label: COMMON.appInfo, onPress: () => permissions.openPage('appInfo') }}
                />
            )}
        </>
    );
}

interface ForgotPinProps {
    onClose: (replaced: boolean) => void;
}

export function ForgotPin({ onClose }: ForgotPinProps) {
    const { lock } = useEngine();
    const [result, setResult] = useState<LockResult | null>(null);
    const proved = result === 'ok';

    function leave() {
        onClose(false);
        return true;
    }
    useBack(proved ? null : leave);

    if (proved) {
        return <NewPin save={lock.setPin} onClose={onClose} onRefused={setResult} />;
    }
    return (
        <Page title={LOCK.forgot} subtitle={LOCK.startAgain.subtitle} onBack={leave}>
            <WayIn result={result} onResult={setResult} />
        </Page>
    );
}
