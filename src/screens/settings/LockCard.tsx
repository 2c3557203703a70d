import { Block, Card, Hint } from '../../components/Card';
import { KeyRound, LockOpen } from '../../components/icons';
import { LinkRow } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { LOCK_SETTINGS as WORDS } from '../../constants/lock';
import { quickMethod } from '../../engine/lock/select';
import { useEngineState } from '../../hooks/useEngine';
import { useStack } from '../../hooks/useStack';
import { LOCK_METHODS } from '../../storage/documents';
import { useLockMethod } from './useLockMethod';

export function LockCard() {
    const { navigate } = useStack();
    const { choose, problem } = useLockMethod();
    const { chosen, working, hasPin, offered } = useEngineState(state => ({
        chosen: state.settings.lock.method,
        working: quickMethod(state),
        hasPin: state.lock.hasPin,
        offered: state.lock.methods,
    }));
    return (
        <Card>
            <Block>
                <Segmented
                    label={WORDS.method}
                    options={LOCK_METHODS}
                    names={WORDS.methods}
                    value={chosen}
                    isDisabled={method => method !== 'none' && !offered[method]}
                    onChange={choose}
                />
                <Hint>{WORDS.meanings[working ?? (hasPin ? 'pin' : 'open')]}</Hint>
                {!offered.biometric && <Hint>{offered.device ? WORDS.noBiometrics : WORDS.noScreenLock}</Hint>}
                {problem && (
                    <Text role="alert" accessibilityLiveRegion="polite" variant="detail" ink="alert">
                        {problem}
                    </Text>
                )}
            </Block>
            <LinkRow
                icon={KeyRound}
                title={WORDS.pin}
                detail={hasPin ? WORDS.pinSet : WORDS.pinNotSet}
                onPress={() => navigate('Pin', { purpose: hasPin ? 'change' : 'set' })}
            />
            {hasPin && (
                <LinkRow icon={LockOpen} {...WORDS.remove} onPress={() => navigate('Pin', { purpose: 'remove' })} />
            )}
        </Card>
    );
}
