import type { PhoneStatus } from '../../src/engine/events';
import type { Scene } from '../../src/engine/outputs/scene/types';
import type { ServiceNotice } from '../../src/engine/ports';
import { PACKAGES } from './apps';
import type { PhoneState } from './state';

const touchLimit = (state: PhoneState) => (state.android === 11 ? 1 : 0.8);

const STARTING: ServiceNotice = { title: 'Sidelong is starting', body: '', actions: [] };

export const isInUse = (state: PhoneState) => state.screenOn && !state.keyguard;

export const appsOnScreen = (state: PhoneState): readonly string[] => state.split ?? [state.front];

const shows = (state: PhoneState, packageName: string) => appsOnScreen(state).includes(packageName);

/** The app that has the screen once this one has gone from it. */
export const successorOf = (state: PhoneState, packageName: string) =>
    appsOnScreen(state).find(other => other !== packageName) ?? PACKAGES.launcher;

export function appState(state: PhoneState): PhoneStatus['app'] {
    if (state.activity === null) {
        return 'closed';
    }
    return shows(state, PACKAGES.sidelong) && isInUse(state) ? 'visible' : 'hidden';
}

/** One of Sidelong's Activities is on the screen, so Android's limits on background apps do not apply. */
export const isInFront = (state: PhoneState) => appState(state) === 'visible' || state.invisibleActivity;

/** Restricted battery use allows a background app no foreground service and no alarm. */
export const heldBack = (state: PhoneState) => state.batteryRestricted && !isInFront(state);

function hasFocus(state: PhoneState): boolean {
    const covered = state.shadeOpen || state.prompt || state.sheet || state.invisibleActivity;
    return appState(state) === 'visible' && state.front === PACKAGES.sidelong && !covered;
}

/** The service's notification and the warning. Both are secret, so the lock screen leaves them out. */
export function visibleNotices({ notice, restarting, warning, granted, keyguard }: PhoneState): ServiceNotice[] {
    const posted = [restarting ? STARTING : notice, warning].filter(each => each !== null);
    return granted.includes('post') && !keyguard ? posted : [];
}

export function displaySize({ width, height, rotation }: PhoneState) {
    return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function statusOf(state: PhoneState): PhoneStatus {
    const access = state.listenerBound ? 'connected' : 'granted';
    const { width, height } = displaySize(state);
    return {
        app: appState(state),
        focused: hasFocus(state),
        multiWindow: state.split !== null && shows(state, PACKAGES.sidelong),
        canOverlay: state.granted.includes('overlay'),
        canPost: state.granted.includes('post'),
        listener: state.granted.includes('listener') ? access : 'denied',
        fullCover: state.fullCoverBound,
        fullCoverEnabled: state.granted.includes('fullCover'),
        serviceRunning: state.notice !== null,
        batteryRestricted: state.batteryRestricted,
        touchLimit: touchLimit(state),
        screenOn: state.screenOn,
        keyguard: state.keyguard,
        ringing: state.call === 'ringing',
        inCall: state.call === 'active',
        uses24Hour: state.uses24Hour,
        utcOffsetMs: state.utcOffsetMs,
        nextOffsetAt: state.nextOffsetAt,
        nextOffsetMs: state.nextOffsetMs,
        dark: state.dark,
        rotation: state.rotation,
        width,
        height,
        hasAccelerometer: state.hasAccelerometer,
    };
}

/** Android hides an ordinary overlay without telling its app. It never hides an accessibility one. */
export function visibleScene(state: PhoneState): Scene | null {
    const hidden =
        !state.granted.includes('overlay') ||
        state.keyguard ||
        shows(state, PACKAGES.settings) ||
        state.prompt?.kind === 'post' ||
        (shows(state, PACKAGES.bank) && state.bankHidesOverlays && state.android === 16);
    return state.scene?.host === 'overlay' && hidden ? null : state.scene;
}

/** What becomes of a touch on the app in front. Sidelong's own screens are exempt from the limit. */
export function touchFate(state: PhoneState): 'passes' | 'blocked' | 'caught' {
    const scene = visibleScene(state);
    if (scene?.panic) {
        return 'caught';
    }
    const tooOpaque = scene?.host === 'overlay' && scene.windowAlpha > touchLimit(state);
    return tooOpaque && state.front !== PACKAGES.sidelong ? 'blocked' : 'passes';
}
