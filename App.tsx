import { type ComponentType, type PropsWithChildren, useMemo } from 'react';
import { BackHandler, StatusBar as NativeStatusBar, type StatusBarProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type BackButton, type Host, HostContext } from './src/context/host';
import { MotionProvider } from './src/context/motion';
import { SecondTapBlocker } from './src/context/secondTap';
import { appIsDark } from './src/engine/inputs/phoneStatus';
import type { State } from './src/engine/state';
import { useEngineState } from './src/hooks/useEngine';
import { Gate } from './src/navigation/Gate';
import { type Scheme, SchemeContext } from './src/theme';

const schemeOf = (state: State): Scheme => (appIsDark(state) ? 'dark' : 'light');

interface ScreensProps {
    StatusBar: ComponentType<StatusBarProps>;
}

function Screens({ StatusBar }: ScreensProps) {
    const scheme = useEngineState(state => (state.launch.ready ? schemeOf(state) : null));
    return (
        scheme && (
            <SchemeContext value={scheme}>
                <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
                <MotionProvider>
                    <SecondTapBlocker>
                        <Gate />
                    </SecondTapBlocker>
                </MotionProvider>
            </SchemeContext>
        )
    );
}

interface AppProps extends Omit<Host, 'back'>, Partial<ScreensProps> {
    back?: BackButton;
    SafeArea?: ComponentType<PropsWithChildren>;
}

export function App(props: AppProps) {
    const { engine, Gradient, back = BackHandler, SafeArea = SafeAreaProvider, StatusBar = NativeStatusBar } = props;
    const host = useMemo(() => ({ engine, Gradient, back }), [engine, Gradient, back]);
    return (
        <HostContext value={host}>
            <GestureHandlerRootView>
                <SafeArea>
                    <Screens StatusBar={StatusBar} />
                </SafeArea>
            </GestureHandlerRootView>
        </HostContext>
    );
}
