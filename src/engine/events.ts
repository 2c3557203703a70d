import type { Touch } from './inputs/touch';
import type { Rotation } from './motion/sample';
import type { NotificationEvent } from './notifications/ports';
import type { HandleEvent } from './outputs/scene/ports';
import type { Command } from './protection/commands';

export type { Touch } from './inputs/touch';
export type { NotificationFacts } from './notifications/ports';
export type { HandleMove } from './outputs/scene/ports';
export type { Command } from './protection/commands';

/** The time zone as Android has it. Hermes keeps the one that the process started in. */
export interface Zone {
    /** Local time less UTC. */
    utcOffsetMs: number;
    /** When that next changes, in epoch milliseconds, and to what. A zone with no change has null and the same offset. */
    nextOffsetAt: number | null;
    nextOffsetMs: number;
}

/** What Android says about itself. Each change arrives as a whole new copy, in order. */
export interface PhoneStatus extends Zone {
    /** The main Activity: started, stopped, or not there at all (never opened, finished or swiped away). */
    app: 'visible' | 'hidden' | 'closed';
    /** Its window has the focus: no shade, system dialog or other app lies over it. */
    focused: boolean;
    /** It shares the display, in a split screen or a floating window. */
    multiWindow: boolean;
    canOverlay: boolean;
    canPost: boolean;
    /** Notification access can be granted while Android has not bound the listener. */
    listener: 'denied' | 'granted' | 'connected';
    /** The accessibility service is connected now, whatever Settings lists. */
    fullCover: boolean;
    /** Settings lists that service as on. */
    fullCoverEnabled: boolean;
    /** Android counts the guard's service as running in the foreground. */
    serviceRunning: boolean;
    /** Battery use is set to Restricted, so sensors stop whenever Sidelong leaves the screen. */
    batteryRestricted: boolean;
    /** The highest window alpha that still passes touches: 1 on Android 11, usually 0.8 from 12. */
    touchLimit: number;
    screenOn: boolean;
    /** The phone's own lock screen is up. */
    keyguard: boolean;
    ringing: boolean;
    /** A call is being dialled or is under way. */
    inCall: boolean;
    /** The system's theme, not Sidelong's. */
    dark: boolean;
    rotation: Rotation;
    /** The whole display in dp as it is turned now, bars and cutout included. */
    width: number;
    height: number;
    hasAccelerometer: boolean;
    uses24Hour: boolean;
}

export interface AppFacts {
    packageName: string;
    /** The package name when Android will not give a label. */
    label: string;
    /** The default or the system dialer. */
    dialer: boolean;
    /** False when the package cannot be looked up. */
    preinstalled: boolean;
    /** Has a launcher icon in this profile, and so appears in `InstalledApps.list`. */
    launchable: boolean;
}

/**
 * A window that came to the front. `home` is any window of the launcher, which on many phones shows Recents too, and
 * `recents` an Activity that is only Recents. `other` is a dialog, the shade, a menu or anything else that is no Activity.
 */
export interface FrontWindow {
    packageName: string;
    kind: 'activity' | 'home' | 'recents' | 'keyboard' | 'other';
}

/** A finger, or a screen reader's action, on the panic window. */
export type PanicEvent = { type: 'panicTouch'; touch: Touch } | { type: 'panicRelease' };

export type PhoneEvent =
    /** Boot, an update, a restart, the alarm, the tile coming into view, a new widget, or a change of date or time. */
    | { type: 'wake' }
    | { type: 'status'; status: PhoneStatus }
    | { type: 'command'; command: Command }
    | { type: 'frontWindow'; window: FrontWindow }
    /** An app named in `watchSignsOfLife` has redrawn, scrolled or been tapped, so it is on the screen. */
    | { type: 'signOfLife'; packageName: string }
    | NotificationEvent
    | HandleEvent
    | PanicEvent
    /** The shell removed every window, because a touch on a panic or a black surround went unacknowledged for 5 s. */
    | { type: 'windowsAbandoned' };

/** A function for each type of event. */
export type Handlers<Event extends PhoneEvent> = { [Each in Event as Each['type']]: (event: Each) => void };
