import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { KeyRound, Trash2 } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { COMMON } from '../../constants/common';
import { LOCK, LOCK_PROBLEMS, type LockResult } from '../../constants/lock';
import { quickMethod } from '../../engine/lock/select';
import { useEngine, useEngineState } from '../../hooks/useEngine';
import { NewPin } from './NewPin';

interface ForgotPinProps {
    onClose: () => void;
}

export function ForgotPin({ onClose }: ForgotPinProps) {
    const { lock, permissions } = useEngine();
    const method = useEngineState(quickMethod);
    const proved = useEngineState(state => state.lock.mayChangePin);
    const [result, setResult] = useState<LockResult>('ok');
    if (proved) {
        return <NewPin onClose={onClose} />;
    }
    const problem = LOCK_PROBLEMS[result];
    return (
        <Page title={LOCK.forgot} subtitle={LOCK.startAgain.subtitle} onBack={onClose}>
            {problem && <Notice tone="alert" title={problem} />}
            {method && result !== 'unavailable' ? (
                <EmptyState
                    icon={KeyRound}
                    title={LOCK.recover.title}
                    body={LOCK.recover[method]}
                    action={{ label: LOCK.use[method], onPress: () => lock.recoverPin().then(setResult) }}
                />
            ) : (
                <EmptyState
                    icon={Trash2}
                    title={LOCK.startAgain.title}
                    body={LOCK.startAgain.body}
                    action={{ kind: 'soft', label: COMMON.appInfo, onPress: () => permissions.openPage('appInfo') }}
                />
            )}
        </Page>
    );
}
