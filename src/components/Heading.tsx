import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../constants/common';
import { SPACE } from '../theme';
import { IconButton } from './Button';
import { Hint } from './Card';
import { ArrowLeft } from './icons';
import { Text } from './Text';

export interface HeadingProps {
    title: string;
    subtitle: string;
    onBack?: () => void;
}

/** `children` are actions at the far end. */
export function Heading({ title, subtitle, onBack, children }: PropsWithChildren<HeadingProps>) {
    return (
        <View style={styles.heading}>
            {onBack && (
                <IconButton prominent icon={ArrowLeft} label={COMMON.back} onPress={onBack} style={styles.back} />
            )}
            <View style={styles.words}>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Hint>{subtitle}</Hint>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: SPACE.xs },
    back: { marginLeft: -SPACE.md, marginTop: -SPACE.sm },
    words: { flex: 1, gap: 2 },
});
