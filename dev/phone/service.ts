import type { Command } from '../../src/engine/events';
import type { GuardService, ServiceNotice } from '../../src/engine/ports';
import { PACKAGES } from './apps';
import type { Device } from './device';
import { openInvisibleActivity } from './invisibleActivity';
import { launch } from './navigation';
import type { AppProcess } from './process';
import { heldBack, isInFront, isInUse, visibleNotices, visibleScene } from './rules';

/** After a tile tap, a refused start is tried again this much later, and then from an invisible Activity. */
export const TILE_FALLBACK_MS = 300;

function mayStart(device: Device): boolean {
    const { state } = device;
    const byWindow = !state.strictStarts && visibleScene(state) !== null;
    const exempt = state.android === 11 || state.restarting || device.isExempt('service') || byWindow;
    return isInFront(state) || (exempt && !heldBack(state));
}

function start(device: Device, notice: ServiceNotice) {
    if (!mayStart(device)) {
        throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (device.state.serviceCrashes) {
        device.crash();
    } else {
        device.set({ notice, sticky: true, restarting: false });
    }
}

async function startAfterTileTap(process: AppProcess, notice: ServiceNotice) {
    const { device } = process;
    await new Promise<void>(resolve => process.after(TILE_FALLBACK_MS, resolve));
    if (!mayStart(device) && isInUse(device.state)) {
        openInvisibleActivity(process);
    }
    start(device, notice);
}

/** Restricted battery use takes the service out of the foreground once the app leaves the screen, for good. */
export function followBatteryUse(device: Device) {
    device.watch(heldBack, held => held && device.set({ notice: null, restarting: false }));
}

export function servicePort(process: AppProcess): GuardService {
    const { device } = process;
    let busy = false;
    const alone = (method: string, effect: () => void | Promise<void>) => {
        device.require(!busy || !process.alive, `${method}: overlaps another call`);
        busy = true;
        return process.request(method, 'service', effect).finally(() => (busy = false));
    };
    const checkActions = (method: string, notice: ServiceNotice | null) =>
        device.require(!notice || notice.actions.length <= 3, `${method}: more than three actions`);
    return {
        run: notice =>
            alone('service.run', () => {
                checkActions('service.run', notice);
                if (device.state.notice) {
                    return device.set({ notice });
                }
                const fallsBack = !mayStart(device) && process.tileJustTapped();
                return fallsBack ? startAfterTileTap(process, notice) : start(device, notice);
            }),
        stop: () => alone('service.stop', () => device.set({ notice: null, sticky: false, restarting: false })),
        warn: warning =>
            process.request('service.warn', 'warning', () => {
                checkActions('service.warn', warning);
                device.set({ warning: device.state.granted.includes('post') ? warning : null });
            }),
        onAction: handle => process.call('service.onAction', () => (process.onAction = handle)),
    };
}

export function serviceActions(device: Device) {
    return {
        /** Taps a button on the service's notification or on the warning. False when the shade shows no such button. */
        tapAction(command: Command): boolean {
            const buttons = visibleNotices(device.state).flatMap(notice => notice.actions);
            const action = buttons.find(candidate => candidate.command === command);
            if (!action) {
                return false;
            }
            device.set({ lastAction: command });
            device.exempt('service');
            // From Android 12 a button starts an Activity of Notifee's, and that closes the shade.
            if (device.state.android === 16) {
                device.exempt('launch');
                device.set({ shadeOpen: false });
            }
            if (action.opensApp) {
                launch(device, PACKAGES.sidelong);
            }
            const process = device.wake();
            process?.enqueue('events', () => process.onAction?.(command).catch(error => device.report(error)));
            return true;
        },
    };
}
