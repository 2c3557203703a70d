import type { Cancel, FullCoverService } from '../../src/engine/ports';
import { type Device, REBIND_MS } from './device';
import { focusOtherHalf } from './navigation';
import { revoke } from './permissions';
import type { AppProcess } from './process';
import { appsOnScreen, isInUse } from './rules';

/** An app's signs of life come no closer together than this. */
export const SIGN_GAP_MS = 500;
/** The app just left goes on drawing for this long. */
const TRANSITION_MS = 500;

function sendSignOfLife(process: AppProcess, packageName: string) {
    const { state, timeline } = process.device;
    if (state.fullCoverBound && isInUse(state) && timeline.now() >= (process.quietUntil.get(packageName) ?? Infinity)) {
        process.quietUntil.set(packageName, timeline.now() + SIGN_GAP_MS);
        process.post({ type: 'signOfLife', packageName });
    }
}

export function fullCoverPort(process: AppProcess): FullCoverService {
    const { device } = process;
    let stopRedraws: Cancel | undefined;

    function redraw() {
        const { stillApps, left } = device.state;
        const leaving = left && device.uptime() - left.at <= TRANSITION_MS ? [left.packageName] : [];
        [...leaving, ...(stillApps ? [] : appsOnScreen(device.state))].forEach(app => sendSignOfLife(process, app));
        stopRedraws = process.after(SIGN_GAP_MS, redraw);
    }

    function watchSignsOfLife(apps: string[]) {
        process.quietUntil = new Map(apps.map(app => [app, process.quietUntil.get(app) ?? 0]));
        stopRedraws?.();
        if (apps.length > 0) {
            stopRedraws = process.after(SIGN_GAP_MS, redraw);
        }
    }

    return {
        watchFrontWindow: on => process.call('fullCover.watchFrontWindow', () => device.set({ watchingFront: on })),
        watchSignsOfLife: apps => process.call('fullCover.watchSignsOfLife', () => watchSignsOfLife(apps)),
        switchOff: () => process.call('fullCover.switchOff', () => revoke(device, 'fullCover')),
    };
}

/** What befalls the accessibility service while Settings goes on listing it as on. */
export function fullCoverActions(device: Device) {
    return {
        /** It loses its windows, and is told nothing of the app in front when it is back. */
        reconnectFullCover(afterMs = REBIND_MS) {
            device.unbindFullCover();
            device.after(afterMs, () => device.bind('fullCover'));
        },
        /** It stays dead until it is switched off and on in Settings, or `fullCoverStuck` is cleared. */
        killFullCover() {
            device.set({ fullCoverStuck: true });
            device.unbindFullCover();
        },
        /** A tap or a scroll. It takes the focus in a split screen, and is a sign of life even from a still app. */
        touchApp(packageName: string = device.state.front) {
            if (!appsOnScreen(device.state).includes(packageName)) {
                return;
            }
            if (packageName !== device.state.front) {
                focusOtherHalf(device);
            }
            if (device.process) {
                sendSignOfLife(device.process, packageName);
            }
        },
    };
}
