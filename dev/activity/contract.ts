import type { StatusBarProps } from 'react-native';
import type { Engine } from '../../src/engine';
import type { Ports } from '../../src/engine/ports';
import type { SimulatedPhone } from '../phone';

/** The heights of the status and navigation bars in dp. Apps draw edge to edge, behind both. */
export const BARS = { top: 28, bottom: 40 };

export type BarStyle = StatusBarProps['barStyle'];

export interface Activity {
    /** False when the app leaves Back to Android. */
    pressBack(): boolean;
    close(): void;
}

/** What the app's frame offers the page around it. */
export interface InstalledApp {
    startProcess(ports: Ports): Engine;
    openActivity(engine: Engine, options: { fontScale: number; onBarStyle(style: BarStyle): void }): Activity;
}

declare global {
    interface Window {
        /** In the app's frame. */
        sidelong?: InstalledApp;
        /** In the page, for the browser's console and for tests. */
        phone: SimulatedPhone<Engine>;
    }
}
