import { type ComponentType, type PropsWithChildren, useMemo } from 'react';
import { BackHandler, StatusBar as NativeStatusBar, type StatusBarProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type BackButton, type Host, HostContext } from './src/context/host';
import { MotionProvider } from './src/context/motion';
import type { State } from './src/engine/state';
import { useEngineState } from './src/hooks/useEngine';
import { Gate } from './src/navigation/Gate';
import { type Scheme, SchemeContext } from './src/theme';

function schemeOf({ settings, phone }: State): Scheme {
    const system = phone.dark ? 'dark' : 'light';
    return settings.app.appearance === 'system' ? system : settings.app.appearance;
}

interface ScreensProps {
    StatusBar: ComponentType<StatusBarProps>;
}

function Screens({ StatusBar }: ScreensProps) {
    const scheme = useEngineState(state => (state.ready ? schemeOf(state) : null));
    return (
        scheme && (
            <SchemeContext value={scheme}>
                <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
                <MotionProvider>
                    <Gate />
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
