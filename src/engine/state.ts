import { DEFAULTS, type Settings } from '../storage/documents';
import type { StorageHealth } from '../storage/settings';
import type { PhoneStatus } from './events';
import { type FrontApp, UNKNOWN_FRONT } from './inputs/frontApp';
import type { FullCoverFacts } from './inputs/fullCover';
import type { OwnScreens } from './inputs/ownScreens';
import type { PermissionRequests } from './inputs/permissions';
import { NO_SCHEDULE, type ScheduleFacts } from './inputs/schedule';
import { NO_SHAKE, type ShakeFacts } from './inputs/shake';
import { NO_TILT, type TiltFacts } from './inputs/tilt';
import { INITIAL_LOCK, type LockState } from './lock/state';
import { type FilterState, INITIAL_FILTER } from './notifications/state';
import { nothingApplied, type Outcome } from './outputs/outcome';
import { type Intent, NO_INTENT } from './protection/intent';
import type { Panic } from './protection/panic';

/** Each slice has one writer, which claims it with `Context.writerOf`. */
export interface State {
    /** `ready`: the settings have had their first read. Nothing is shown or applied before. */
    launch: { ready: boolean };

    // Facts: what is so.
    phone: PhoneStatus;
    fullCover: FullCoverFacts;
    front: FrontApp;
    screens: OwnScreens;
    tilt: TiltFacts;
    shake: ShakeFacts;
    snooze: { active: boolean };
    schedule: ScheduleFacts;
    permissions: PermissionRequests;

    // Intent: what the user has asked for. Only `settings` is stored.
    settings: Settings;
    intent: Intent;
    panic: { current: Panic | null };
    lock: LockState;

    // Outcome: what was applied, and what failed.
    outcome: Outcome;
    storage: StorageHealth;
    filter: FilterState;
    /** After a run of crashes the service is held back and, if they go on, the window too. */
    recovery: { crashing: boolean; windowHeldBack: boolean };
}

export const initialState = (phone: PhoneStatus, wall: number): State => ({
    launch: { ready: false },
    phone,
    fullCover: { dead: false },
    front: UNKNOWN_FRONT,
    screens: { visits: 0, sideCheck: false, promptHidden: false },
    tilt: NO_TILT,
    shake: NO_SHAKE,
    snooze: { active: false },
    schedule: NO_SCHEDULE,
    permissions: { ungranted: [] },
    settings: DEFAULTS,
    intent: NO_INTENT,
    panic: { current: null },
    lock: INITIAL_LOCK,
    outcome: nothingApplied(wall),
    storage: { unreadable: [], damaged: [], saveFailed: false },
    filter: INITIAL_FILTER,
    recovery: { crashing: false, windowHeldBack: false },
});
