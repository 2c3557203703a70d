import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { COMMON } from '../constants/common';
import { useLayout } from '../hooks/useLayout';
import { SPACE, themed } from '../theme';
import { Button, type ButtonProps } from './Button';
import { useSafePadding } from './Frame';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
    title: string;
    confirm?: ButtonProps;
}

/** The body of a dialog route. A route shares the app's window, so the lock and its veil hide it too. */
export function Dialog({ title, confirm, children }: DialogProps) {
    const styles = useStyles();
    const { cramped } = useLayout();
    const { goBack } = useNavigation();
    return (
        <View role="dialog" aria-modal aria-label={title} style={[styles.scrim, useSafePadding()]}>
            <ScrollView contentContainerStyle={[styles.centre, { padding: cramped ? SPACE.sm : SPACE.xl }]}>
                <Pressable aria-hidden tabIndex={-1} onPress={goBack} style={StyleSheet.absoluteFill} />
                <View collapsable={false} style={styles.card}>
                    <Text role="heading" variant="subtitle">
                        {title}
                    </Text>
                    {children}
                    <View style={styles.buttons}>
                        <Button kind="plain" label={COMMON.cancel} onPress={goBack} />
                        {confirm && <Button {...confirm} style={styles.confirm} />}
                    </View>
                </View>
            </ScrollView>
        </View>
    );
}

const useStyles = themed(palette => ({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    card: {
        width: '100%',
        maxWidth: 400,
        gap: SPACE.md,
        padding: 20,
        paddingBottom: SPACE.lg,
        borderWidth: 1,
        borderRadius: 20,
        borderColor: palette.line,
        backgroundColor: palette.surface,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm },
    confirm: { minWidth: 96 },
}));
