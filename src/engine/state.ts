import { type AppRule, DEFAULTS, type PanicAction, type Settings } from '../storage/documents';
import type { StorageHealth } from '../storage/settings';
import type { PhoneStatus } from './events';
import { INITIAL_LOCK, type LockState } from './lock/state';

export type Permission = 'overlay' | 'listener' | 'post' | 'fullCover';

export interface Panic {
    action: PanicAction;
    /** A test and a rehearsal use the real window, end by themselves and need no service. */
    kind: 'real' | 'test' | 'rehearsal';
}

/** Times are `Clock.now` values. */
export interface State {
    /** The settings and the lock are loaded. Nothing is shown or applied before. */
    ready: boolean;
    settings: Settings;
    storage: StorageHealth;
    phone: PhoneStatus;
    lock: LockState;
    pausedUntil: number | null;
    tilted: boolean;
    panic: Panic | null;
    /** The rule of the app in front. Which app that is stays out of the state. */
    frontRule: AppRule | null;
    /** Android refused the service or the window, so nothing runs until the next chance, or until the user asks. */
    haltedUntil: 'nextChance' | 'asked' | null;
    /** The connected accessibility service could not add its window. */
    fullCoverFailed: boolean;
    sensorFailed: boolean;
    /** Which live gauges are mounted. */
    watching: { tilt: boolean; shake: boolean };
    /** Picks the pattern's offset. */
    shift: number;
    /** What the reconciler has really applied. */
    covering: boolean;
    serviceRunning: boolean;
    /** Permissions that the user went to grant and came back without. */
    ungranted: Permission[];
    /** Counts returns to the front, so that the app can reveal itself after each. */
    visits: number;
    /** Counts requests to show Home. */
    homeCalls: number;
}

export const initialState = (phone: PhoneStatus): State => ({
    ready: false,
    settings: DEFAULTS,
    storage: { unreadable: [], saveFailed: false },
    phone,
    lock: INITIAL_LOCK,
    pausedUntil: null,
    tilted: false,
    panic: null,
    frontRule: null,
    haltedUntil: null,
    fullCoverFailed: false,
    sensorFailed: false,
    watching: { tilt: false, shake: false },
    shift: 0,
    covering: false,
    serviceRunning: false,
    ungranted: [],
    visits: 0,
    homeCalls: 0,
});

/** The screen is on and the phone is unlocked. */
export const inUse = (phone: PhoneStatus) => phone.screenOn && !phone.keyguard;
