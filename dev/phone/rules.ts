import type { PhoneStatus } from '../../src/engine/events';
import type { Scene } from '../../src/engine/outputs/scene/types';
import { PACKAGES } from './apps';
import type { PhoneState } from './state';

const touchLimit = (state: PhoneState) => (state.android === 11 ? 1 : 0.8);

export function appState(state: PhoneState): PhoneStatus['app'] {
    if (state.activity === null) {
        return 'closed';
    }
    const inView = state.front === PACKAGES.sidelong && state.screenOn && !state.keyguard;
    return inView ? 'visible' : 'hidden';
}

export function displaySize({ width, height, rotation }: PhoneState) {
    return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function statusOf(state: PhoneState): PhoneStatus {
    const access = state.listenerBound ? 'connected' : 'granted';
    const { width, height } = displaySize(state);
    return {
        app: appState(state),
        focused: appState(state) === 'visible' && !state.shadeOpen && !state.prompt,
        multiWindow: false,
        canOverlay: state.granted.includes('overlay'),
        canPost: state.granted.includes('post'),
        listener: state.granted.includes('listener') ? access : 'denied',
        fullCover: state.fullCoverBound,
        fullCoverEnabled: state.granted.includes('fullCover'),
        serviceRunning: state.notice !== null,
        batteryRestricted: false,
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
        state.front === PACKAGES.settings ||
        state.prompt?.kind === 'post' ||
        (state.front === PACKAGES.bank && state.bankHidesOverlays && state.android === 16);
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
