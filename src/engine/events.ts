import type { Touch } from './inputs/touch';
import type { Rotation } from './motion/sample';
import type { NotificationEvent } from './notifications/ports';
import type { HandleEvent } from './outputs/scene/ports';

export type { Touch } from './inputs/touch';
export type { NotificationFacts } from './notifications/ports';
export type { HandleMove } from './outputs/scene/ports';

/** What Android says about itself. Each change arrives as a whole new copy, in order. */
export interface PhoneStatus {
    /** The main Activity: started, stopped, or not there at all (never opened, finished or swiped away). */
    app: 'visible' | 'hidden' | 'closed';
    canOverlay: boolean;
    canPost: boolean;
    /** Notification access can be granted while Android has not bound the listener. */
    listener: 'denied' | 'granted' | 'connected';
    /** The accessibility service is connected now, whatever Settings lists. */
    fullCover: boolean;
    /** The highest window alpha that still passes touches: 1 on Android 11, usually 0.8 from 12. */
    touchLimit: number;
    screenOn: boolean;
    /** The phone's own lock screen is up. */
    keyguard: boolean;
    ringing: boolean;
    /** The system's theme, not Sidelong's. */
    dark: boolean;
    rotation: Rotation;
    /** The whole display in dp as it is turned now, bars and cutout included. */
    width: number;
    height: number;
    hasAccelerometer: boolean;
}

/** What the notification, the tile and the widget can ask for. */
export const COMMANDS = [
    'off',
    'pause',
    'resume',
    'disarm',
    'rebaseline',
    'windowOn',
    'windowOff',
    'shortcutOn',
    'shortcutOff',
] as const;
export type Command = (typeof COMMANDS)[number];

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

/** A window that came to the front. `other` is a dialog, the shade, a menu or anything else that is no Activity. */
export interface FrontWindow {
    packageName: string;
    kind: 'activity' | 'keyboard' | 'other';
}

export type PhoneEvent =
    /** Boot, an update, the tile coming into view, a widget being placed, or a change of date. */
    | { type: 'wake' }
    | { type: 'status'; status: PhoneStatus }
    | { type: 'command'; command: Command }
    | { type: 'frontWindow'; window: FrontWindow }
    | NotificationEvent
    | HandleEvent
    | { type: 'panicTouch'; touch: Touch }
    /** A screen reader's action on the panic window. */
    | { type: 'panicRelease' }
    /** The shell removed the panic window, because a touch went unacknowledged for 5 s. */
    | { type: 'panicAbandoned' };

/** A function for each type of event. */
export type Handlers<Event extends PhoneEvent> = { [Each in Event as Each['type']]: (event: Each) => void };
