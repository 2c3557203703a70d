import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { type StatusBarProps, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BARS, type BarStyle } from './contract';

const INSETS = { ...BARS, left: 0, right: 0 };

export function SafeArea({ children }: PropsWithChildren) {
    const { width, height } = useWindowDimensions();
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
    return (
        <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
    );
}

export function createStatusBar(onBarStyle: (style: BarStyle) => void) {
    return function StatusBar({ barStyle }: StatusBarProps) {
        useEffect(() => onBarStyle(barStyle), [barStyle]);
        return null;
    };
}
