import { Block, Card, Hint } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { KeyRound, Lock, LockOpen } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { LinkRow, Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { LOCK_SETTINGS as WORDS } from '../../constants/lock';
import { fellBack, quickMethod } from '../../engine/lock/select';
import type { State } from '../../engine/state';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { LOCK_METHODS, type LockMethod } from '../../storage/documents';

/** What the phone lacks, once Android has said. */
function lackOf(state: State): string | null {
    const { methods } = state.lock;
    if (!methods || methods.biometric) {
        return null;
    }
    if (fellBack(state)) {
        return WORDS.fellBack;
    }
    return methods.device ? WORDS.noBiometrics : WORDS.noScreenLock;
}

export function LockCard() {
    const { navigate } = useStack();
    const { chosen, quick, hasPin, keyLost, offered, lack } = useEngineState(state => ({
        chosen: state.settings.lock.method,
        quick: quickMethod(state),
        hasPin: state.lock.hasPin,
        keyLost: state.lock.keyLost,
        offered: state.lock.methods,
        lack: lackOf(state),
    }));
    const choose = (method: LockMethod) => navigate('Pin', { purpose: 'method', method });
    const wayIn = quick && !keyLost ? quick : 'pin';
    return (
        <Card>
            <Row
                picture={<Icon tiled glyph={hasPin ? Lock : LockOpen} ink={hasPin ? 'good' : 'quiet'} />}
                title={hasPin ? WORDS.on : WORDS.off}
                detail={WORDS.meanings[hasPin ? wayIn : 'open']}
            />
            <Block>
                <Segmented
                    label={WORDS.method}
                    options={LOCK_METHODS}
                    names={hasPin ? { ...WORDS.methods, none: WORDS.pinOnly } : WORDS.methods}
                    value={hasPin ? chosen : 'none'}
                    isDisabled={method => method !== 'none' && method !== chosen && offered?.[method] === false}
                    onChange={choose}
                />
                {lack && <Hint>{lack}</Hint>}
                {quick && keyLost && (
                    <Notice
                        title={WORDS.keyLost.title}
                        body={WORDS.keyLost.body}
                        actions={[{ label: WORDS.keyLost.action, onPress: () => choose(chosen) }]}
                    />
                )}
            </Block>
            <LinkRow
                icon={KeyRound}
                title={WORDS.pin}
                detail={hasPin ? WORDS.pinSet : WORDS.pinNotSet}
                onPress={() => navigate('Pin', { purpose: 'set' })}
            />
            {hasPin && (
                <LinkRow icon={LockOpen} {...WORDS.remove} onPress={() => navigate('Pin', { purpose: 'remove' })} />
            )}
        </Card>
    );
}
