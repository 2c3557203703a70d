import type { AppFacts, Command, PhoneEvent, PhoneStatus } from './events';
import type { SecretStore } from './lock/ports';
import type { SensorSample } from './motion/sample';
import type { NotificationGate } from './notifications/ports';
import type { OverlayController } from './outputs/scene/ports';

export type * from './lock/ports';
export type * from './notifications/ports';
export type * from './outputs/scene/ports';

export type Cancel = () => void;

export interface Clock {
    /** Milliseconds since boot, sleep included. Setting the date does not move it. */
    now(): number;
    /** Epoch milliseconds, for dates only. */
    wall(): number;
    /** Runs in the background too, but stalls while the phone sleeps. */
    delay(ms: number, run: () => void): Cancel;
    /**
     * One inexact alarm, which sends `wake` even to a cached or dead process. It repeats, so that a process which dies
     * before hearing it does not use it up. It replaces the last; null leaves none.
     */
    setAlarm(inMs: number | null): void;
}

/** Calls that are not awaited may land out of order. */
export interface SettingsStore {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    clear(): Promise<void>;
}

export type SensorRate = 10 | 50;

export interface SensorSource {
    /** One listener at a time: cancel before listening at another rate. Nothing is delivered after a cancel. */
    listen(hz: SensorRate, onSample: (sample: SensorSample) => void, onError: (error: unknown) => void): Cancel;
}

export interface FullCoverService {
    /** Starts or stops `frontWindow` events. The choice outlasts a reconnection, but not the process. */
    watchFrontWindow(on: boolean): void;
    /** Sends `signOfLife` for these apps, at most twice a second each, until it is given none. Lasts as the above. */
    watchSignsOfLife(packageNames: string[]): void;
    switchOff(): void;
}

export interface ServiceNotice {
    title: string;
    body: string;
    /** At most three. One with `opensApp` brings Sidelong to the front as well as sending its command. */
    actions: { command: Command; label: string; opensApp: boolean }[];
}

/** The engine never overlaps calls to `run` and `stop`. */
export interface GuardService {
    /**
     * Starts the service or updates its notification. Resolves once it really runs; rejects when refused.
     * From then until `stop`, Android restarts a killed process, and a later refusal does not end that.
     */
    run(notice: ServiceNotice): Promise<void>;
    /** Also ends the restarts that an earlier process asked for. It is no error when nothing runs. */
    stop(): Promise<void>;
    /** Shows an ordinary, silent notification for when the service is down. It outlasts the process; null removes it. */
    warn(notice: ServiceNotice | null): Promise<void>;
    /** Called once, while the bundle is first evaluated. */
    onAction(handle: (command: Command) => Promise<void>): void;
}

export interface InstalledApps {
    /** Every app with a launcher icon, once each, in any order. */
    list(): Promise<AppFacts[]>;
    /** An image URI, or null when the app has none. */
    icon(packageName: string): Promise<string | null>;
}

/** What the tile and the widget show. Until a process has published one, its tile is off and sends `shortcutOn`. */
export interface ShortcutFace {
    active: boolean;
    label: string;
    detail: string;
    /** What a tap sends. */
    command: Command;
    /** A tap brings Sidelong to the front as well as sending its command. */
    opensApp: boolean;
}

/** A launcher never says what became of a widget, so that request ends at `asked`. */
export type AddResult = 'added' | 'alreadyAdded' | 'declined' | 'asked' | 'unsupported';

export interface Shortcuts {
    publish(face: ShortcutFace): Promise<void>;
    requestAdd(kind: 'tile' | 'widget'): Promise<AddResult>;
}

export type SystemPage = 'overlay' | 'listener' | 'fullCover' | 'battery' | 'appInfo';

export interface Phone {
    /** The status now. Changes from this call on arrive as events. */
    status(): PhoneStatus;
    /**
     * Hands over the events queued so far before it returns, and later ones as they come. The handler resolves
     * when their effects have been applied, so that a broadcast can keep the process alive until then.
     */
    onEvents(handle: (events: PhoneEvent[]) => Promise<void>): void;
    openPage(page: SystemPage): Promise<void>;
    openNotificationSettings(packageName: string): Promise<void>;
    /** `blocked`: Android will show no more prompts, so only its settings can grant it. A change arrives as an event. */
    requestPost(): Promise<'granted' | 'denied' | 'blocked'>;
    /** From the background, Android may ignore this. */
    openApp(): void;
    /** Works just after a tap on the tile or on a notification's button, and does nothing otherwise. */
    closeShade(): void;
    /** When earlier processes crashed or stopped answering, in epoch milliseconds. Other kinds of death are left out. */
    crashTimes(): number[];
    /** Gives the navigation bar's buttons the colour that suits the app's own theme. */
    setAppDark(dark: boolean): void;
    /** A private app is blank in Recents, and after each return until `revealApp`. */
    setAppPrivate(on: boolean): void;
    revealApp(): void;
    toast(text: string): void;
    /** One light tick. */
    haptic(): void;
    /** Writes to the device's own log. */
    report(error: unknown): void;
}

/** Everything outside the engine. Methods that return no promise do not throw. */
export interface Ports {
    apps: InstalledApps;
    clock: Clock;
    fullCover: FullCoverService;
    gate: NotificationGate;
    overlay: OverlayController;
    phone: Phone;
    secrets: SecretStore;
    sensors: SensorSource;
    service: GuardService;
    settings: SettingsStore;
    shortcuts: Shortcuts;
}
