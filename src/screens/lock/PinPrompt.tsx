import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Frame } from '../../components/Frame';
import { Mark } from '../../components/Mark';
import { Column } from '../../components/Page';
import { Text } from '../../components/Text';
import { LOCK_PROBLEMS, type LockResult, PIN } from '../../constants/lock';
import { PIN_LENGTH } from '../../engine/lock/pin';
import { useCountdown } from '../../hooks/useCountdown';
import { useEngineState } from '../../hooks/useEngine';
import { useLayout } from '../../hooks/useLayout';
import { COLUMN_WIDTH, RADIUS, SPACE, themed } from '../../theme';
import { PinPad } from './PinPad';
import { useLingering } from './useLingering';
import { usePinEntry } from './usePinEntry';

/** On anything shorter, for the size of its text, the mark would push the pad off the screen. */
const HEIGHT_FOR_MARK = 720;

interface PinPromptProps extends PropsWithChildren {
    title: string;
    subtitle: string;
    /** Of the last attempt. What it has to say shows until the user types again. */
    result: LockResult;
    onSubmit: (pin: string) => Promise<void>;
    /** The PIN is being chosen, not checked, so the wait after wrong tries does not apply. */
    choosing?: boolean;
}

/** A whole screen that asks for one PIN. `children` are the other ways on from it. */
export function PinPrompt({ title, subtitle, result, onSubmit, choosing, children }: PinPromptProps) {
    const styles = useStyles();
    const { height, fontScale } = useWindowDimensions();
    const { landscape } = useLayout();
    const { length, busy, ...keys } = usePinEntry(onSubmit);
    const waitUntil = useEngineState(state => (choosing ? null : state.lock.waitUntil));
    const seconds = useCountdown(waitUntil);
    const waiting = waitUntil !== null;
    const typingProblem = length > PIN_LENGTH.max && LOCK_PROBLEMS.tooLong;
    const entryProblem = length === 0 ? LOCK_PROBLEMS[result] : typingProblem;
    const problem = waiting ? PIN.wait(seconds) : entryProblem;
    const slow = useLingering(busy);
    const pad = <PinPad disabled={busy || waiting} empty={length === 0} {...keys} />;
    return (
        <Frame>
            <View style={styles.halves}>
                <Column style={styles.prompt}>
                    <View style={styles.words}>
                        {height / fontScale >= HEIGHT_FOR_MARK && <Mark size={72} />}
                        <Text role="heading" variant="title" centred style={styles.title}>
                            {title}
                        </Text>
                        <Text ink="quiet" centred>
                            {slow ? PIN.checking : subtitle}
                        </Text>
                        <View
                            aria-live={waiting ? 'off' : 'polite'}
                            style={[styles.entry, { minHeight: 40 * fontScale }]}>
                            {problem ? (
                                <Text
                                    role={waiting ? 'timer' : 'alert'}
                                    variant="label"
                                    ink="alert"
                                    centred
                                    tabular={waiting}>
                                    {problem}
                                </Text>
                            ) : (
                                <View
                                    accessible
                                    role="img"
                                    aria-label={busy ? PIN.checking : PIN.entered(length)}
                                    style={styles.dots}>
                                    {Array.from({ length: Math.max(length, PIN_LENGTH.min) }, (_, index) => (
                                        <View key={index} style={[styles.dot, index < length && styles.typed]} />
                                    ))}
                                </View>
                            )}
                        </View>
                    </View>
                    {!landscape && pad}
                    <View style={styles.others}>{children}</View>
                </Column>
                {landscape && <View style={styles.beside}>{pad}</View>}
            </View>
        </Frame>
    );
}

const useStyles = themed(palette => ({
    halves: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
    prompt: { flexGrow: 1, justifyContent: 'center' },
    beside: { justifyContent: 'center', paddingRight: SPACE.lg },
    words: { alignItems: 'center', gap: SPACE.xs },
    title: { marginTop: SPACE.sm },
    entry: { justifyContent: 'center', marginTop: SPACE.xs },
    dots: { flexDirection: 'row', gap: 14 },
    dot: { width: 14, height: 14, borderWidth: 1.5, borderRadius: RADIUS.round, borderColor: palette.quiet },
    typed: { borderColor: palette.brand, backgroundColor: palette.brand },
    others: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
