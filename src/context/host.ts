import { type ComponentType, createContext, type ReactNode, useContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Engine } from '../engine';

export interface GradientProps {
    colors: string[];
    start?: { x: number; y: number };
    end?: { x: number; y: number };
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

export interface BackButton {
    addEventListener(name: 'hardwareBackPress', handle: () => boolean): { remove(): void };
}

/** What the entry point hands to the screens. */
export interface Host {
    engine: Engine;
    Gradient: ComponentType<GradientProps>;
    back: BackButton;
}

export const HostContext = createContext<Host | null>(null);

export function useHost(): Host {
    const host = useContext(HostContext);
    if (!host) {
        throw new Error('Screens must be rendered inside App');
    }
    return host;
}
