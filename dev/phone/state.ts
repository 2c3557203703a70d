import type { Command, NotificationFacts, Zone } from '../../src/engine/events';
import type { Rotation } from '../../src/engine/motion/sample';
import type {
    QuickMethod,
    Replacement,
    SensorRate,
    ServiceNotice,
    ShortcutFace,
    SystemPage,
} from '../../src/engine/ports';
import type { Scene } from '../../src/engine/outputs/scene/types';

export const PERMISSIONS = ['overlay', 'post', 'listener', 'fullCover'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** A stand-in that can fail or lag. Failing `events` holds them back, as a stuck JavaScript thread would. */
export type Part =
    | 'storageRead'
    | 'storageWrite'
    | 'secrets'
    | 'overlay'
    | 'fullCoverWindow'
    | 'service'
    | 'warning'
    | 'sensor'
    | 'gate'
    | 'apps'
    | 'shortcuts'
    | 'pages'
    | 'events';

export interface Fault {
    fail?: boolean;
    /** Counts down with each call that it fails. */
    failNext?: number;
    lagMs?: number;
}

export type Answer = 'accept' | 'cancel' | 'lockOut';

export interface Prompt {
    kind: QuickMethod | 'post' | 'tile' | 'widget';
    title: string;
}

export interface SettingsPage {
    kind: SystemPage | 'notifications';
    packageName: string;
}

export interface Posted {
    facts: NotificationFacts;
    title: string;
    text: string;
}

/** The hardware and the system's settings: whatever `configure` may change at any moment. */
export interface PhoneConfig extends Zone {
    uses24Hour: boolean;
    android: 11 | 16;
    dark: boolean;
    rotation: Rotation;
    /** In dp, held upright. */
    width: number;
    height: number;
    fontScale: number;
    hasAccelerometer: boolean;
    appCount: number;
    /** Sideloaded: on Android 16, Settings refuses special access until App info lifts this. */
    restricted: boolean;
    bankHidesOverlays: boolean;
    tileAdded: boolean;
    widgetAdded: boolean;
    /** Android will not bind the notification listener, however it is asked. */
    listenerStuck: boolean;
    /** Android will not bind Full cover, though Settings lists it as on. */
    fullCoverStuck: boolean;
    /**
     * What becomes of a sticky service after a kill. `refused` brings the process back but keeps the service in the
     * background, and `never` is a maker's cleaner.
     */
    restarts: 'allowed' | 'refused' | 'never';
    /** A visible window does not let a background app start its service. */
    strictStarts: boolean;
    batteryRestricted: boolean;
    /** How late the app hears of an unlock, unless something else makes it look. */
    unlockLagMs: number;
    /** Recents is an Activity of its own, and not a part of the launcher's. */
    separateRecents: boolean;
    /** Each app announces itself once more just after it is left. */
    lateEvents: boolean;
    /** Apps redraw nothing by themselves, so only a touch is a sign of life. */
    stillApps: boolean;
    /** Starting the foreground service kills the process. */
    serviceCrashes: boolean;
    /** Android drops the unlock prompt without ever answering it. */
    promptHangs: boolean;
    /** Answers each system prompt without showing it. */
    autoAnswer: Answer | null;
}

/** What outlasts a reboot. Plain JSON. */
export interface PhoneData extends PhoneConfig {
    granted: readonly Permission[];
    postDenials: number;
    hasScreenLock: boolean;
    hasFingerprint: boolean;
    stored: Readonly<Record<string, string>>;
    pinDigest: string | null;
    keys: readonly QuickMethod[];
    faults: Partial<Record<Part, Fault>>;
    /** How far the phone's date is ahead of the timeline's. */
    clockOffsetMs: number;
    /** A name such as Europe/London, which then decides the offsets. With null they are as given. */
    timeZone: string | null;
    forceStopped: boolean;
    /** In epoch milliseconds. */
    crashTimes: readonly number[];
}

/** What Sidelong's process holds, and takes with it. */
export interface ProcessState {
    /** Counts up with each start; null while there is no process. */
    pid: number | null;
    /** Counts up with each new main Activity; null while there is none. */
    activity: number | null;
    /** The window as it was added. Android may be hiding it: see `visibleScene`. */
    scene: Scene | null;
    /** Non-null exactly while the foreground service runs. */
    notice: ServiceNotice | null;
    /** Android has put the sticky service back in the foreground, and the app has yet to run or stop its own. */
    restarting: boolean;
    invisibleActivity: boolean;
    /** A tap on the tile that waits for the phone to be unlocked. */
    afterUnlock: (() => void) | null;
    /** The theme that the navigation bar suits while Sidelong is in front; null is the system's. */
    appDark: boolean | null;
    sensorRate: SensorRate | null;
    tile: ShortcutFace | null;
    listenerBound: boolean;
    fullCoverBound: boolean;
    watchingFront: boolean;
    appPrivate: boolean;
    /** Sidelong's content is blanked. */
    veiled: boolean;
    prompt: Prompt | null;
}

/** What lasts until a reboot. */
export interface BootState {
    screenOn: boolean;
    keyguard: boolean;
    /** No app runs between a reboot and the first unlock. */
    awaitingUnlock: boolean;
    call: 'ringing' | 'active' | null;
    /** The app with the focus. */
    front: string;
    /** The app that was in front before, and when it left, in milliseconds since boot. */
    left: { packageName: string; at: number } | null;
    /** The two halves of a split screen, of which `front` is one. */
    split: readonly [string, string] | null;
    /** The owner of a sign-in sheet that lies over the app in front. */
    sheet: string | null;
    /** The Settings page that is open (null is its first), then the pages and the app that Back returns to. */
    page: SettingsPage | null;
    pagesBehind: readonly (SettingsPage | null)[];
    pageOpener: string;
    /** Latest first. */
    recents: readonly string[];
    recentsOpen: boolean;
    shadeOpen: boolean;
    keyboardOpen: boolean;
    /** Other apps' notifications, latest first. */
    shade: readonly Posted[];
    replacements: readonly Replacement[];
    widget: ShortcutFace | null;
    /** Sidelong's notification for when its service is down. */
    warning: ServiceNotice | null;
    /** Android is to restart the process after a kill. */
    sticky: boolean;
    /** When the app's alarm will ring, in milliseconds since boot. */
    alarmAt: number | null;
}

export interface PhoneState extends PhoneData, BootState, ProcessState {
    pitch: number;
    roll: number;
    /** What moves the phone, besides how it is held. */
    moving: 'shake' | 'recording' | null;
    /** The button last pressed on one of Sidelong's notifications. */
    lastAction: Command | null;
    toasts: readonly string[];
    haptics: number;
    /** What the app reported, and what its event handlers threw. */
    errors: readonly unknown[];
    /** Breaches of the ports' contracts by the app. */
    misuse: readonly string[];
    /** Sidelong's notifications that Android dropped for being too many or too fast. */
    droppedPosts: number;
}

export const READING_PITCH = 40;

/** A small, a usual and a large phone: height by width, in dp. */
export const SCREEN_HEIGHTS: Record<number, number> = { 320: 640, 360: 780, 412: 892 };
