import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { COMMON } from '../constants/common';
import { useBack } from '../hooks/useBack';
import { useLayout } from '../hooks/useLayout';
import { SPACE, themed } from '../theme';
import { Button, type ButtonProps } from './Button';
import { useSafePadding } from './Frame';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
    title: string;
    confirm?: ButtonProps;
    /** Where "Cancel" would not say what stays as it is. */
    cancelLabel?: string;
    /** What was confirmed is under way and cannot be called off. */
    busy?: boolean;
}

const stay = () => true;

/** The body of a dialog route. A route shares the app's window, so the lock and its veil hide it too. */
export function Dialog({ title, confirm, cancelLabel = COMMON.cancel, busy, children }: DialogProps) {
    const styles = useStyles();
    const { cramped } = useLayout();
    const { goBack } = useNavigation();
    useEffect(() => Keyboard.dismiss(), []);
    useBack(busy ? stay : null);
    return (
        <View role="dialog" aria-modal aria-label={title} style={[styles.scrim, useSafePadding()]}>
            <Pressable aria-hidden tabIndex={-1} disabled={busy} onPress={goBack} style={StyleSheet.absoluteFill} />
            <View style={[styles.card, cramped && styles.wide]}>
                <ScrollView persistentScrollbar style={styles.scroll} contentContainerStyle={styles.body}>
                    <Text role="heading" variant="subtitle">
                        {title}
                    </Text>
                    {children}
                </ScrollView>
                <View style={styles.buttons}>
                    <Button kind="plain" label={cancelLabel} disabled={busy} onPress={goBack} />
                    {confirm && <Button {...confirm} disabled={busy || confirm.disabled} style={styles.confirm} />}
                </View>
            </View>
        </View>
    );
}

const useStyles = themed(palette => ({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
    card: {
        width: '86%',
        maxWidth: 440,
        flexShrink: 1,
        marginVertical: SPACE.sm,
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: 20,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    wide: { width: '95%', maxWidth: 560 },
    scroll: { flexGrow: 0 },
    body: { gap: SPACE.md, padding: 20, paddingBottom: SPACE.xs },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm, padding: SPACE.md },
    confirm: { minWidth: 96 },
}));
