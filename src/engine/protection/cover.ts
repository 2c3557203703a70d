import type { Mode } from '../../storage/documents';
import { inUse } from '../inputs/phoneStatus';
import type { State } from '../state';
import type { Panic } from './panic';
import { eased, type Profile } from './profile';
import { type Resting, type RestingReason, switchedOn } from './resting';
import { promptOnTop } from './surface';
import { panicProfile, tiltProfile } from './triggerProfiles';
import { listens, panicInForce, triggerStatus } from './triggers';

/** Why the screen is covered, or why it is not. */
export type Reason = 'panic' | 'tilt' | RestingReason;

export interface Cover {
    reason: Reason;
    profile: Profile | null;
    /** The layers that are switched on beneath whatever won. */
    switchedOn: Mode | null;
    /** The panic whose window takes every touch. */
    panic?: Panic;
}

export const NO_COVER: Cover = { reason: 'off', profile: null, switchedOn: null };

const OWN_SCREENS = { total: 25, marks: 6 };
const PIN_PAD = { total: 40, marks: 40 };

/** Eases over Sidelong's own screens, and passes touches for a call and the phone's lock screen. */
function suitedToScreen(state: State, profile: Profile): Profile {
    const { phone, lock, screens } = state;
    if (phone.app === 'visible' && !phone.multiWindow && (phone.focused || promptOnTop(state))) {
        return screens.sideCheck ? { ...profile, shape: 'whole' } : eased(profile, lock.locked ? PIN_PAD : OWN_SCREENS);
    }
    const needsTouches = !inUse(phone) || phone.ringing || phone.inCall;
    return needsTouches && profile.shape === 'blackout' ? { ...profile, shape: 'window' } : profile;
}

/** What wins, highest first: a panic, a tilt, then whatever rests beneath them. */
export function coverOf(state: State, resting: Resting, cap: number): Cover {
    const { phone } = state;
    const cover = (reason: Reason, profile: Profile | null, panic?: Panic) => ({
        reason,
        profile,
        panic,
        switchedOn: switchedOn(state),
    });
    const panic = panicInForce(state);
    const tilted = state.tilt.tilted && !phone.ringing && listens(triggerStatus(state, 'tilt'));
    const shield = tilted ? tiltProfile(state, resting.profile, cap) : null;

    if (!phone.canOverlay || state.recovery.windowHeldBack) {
        return NO_COVER;
    }
    if (panic) {
        // Behind the lock screen it passes touches, and is in place for the first unlocked frame.
        return cover('panic', panicProfile(panic, shield ?? resting.profile, cap), inUse(phone) ? panic : undefined);
    }
    if (shield) {
        return cover('tilt', shield);
    }
    return cover(resting.reason, resting.profile && suitedToScreen(state, resting.profile));
}
