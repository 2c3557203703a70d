import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../theme';
import { StorageBar } from './StorageBar';

/** Padding that keeps content clear of the system's bars. Inside a tab, the tab bar takes the bottom one. */
export function useSafePadding() {
    const { top, left, right, bottom } = useSafeAreaInsets();
    const inTab = useContext(BottomTabBarHeightContext) !== undefined;
    return { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: inTab ? 0 : bottom };
}

/** The ground of every screen. */
export function Frame({ children }: PropsWithChildren) {
    const styles = useStyles();
    return (
        <View style={[styles.frame, useSafePadding()]}>
            {children}
            <StorageBar />
        </View>
    );
}

const useStyles = themed(palette => ({ frame: { flex: 1, backgroundColor: palette.page } }));
