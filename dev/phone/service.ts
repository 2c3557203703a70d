import type { Command } from '../../src/engine/events';
import type { GuardService, ServiceNotice } from '../../src/engine/ports';
import { PACKAGES } from './apps';
import type { Device } from './device';
import { launch } from './navigation';
import type { AppProcess } from './process';
import { appState, visibleScene } from './rules';

function start(device: Device, notice: ServiceNotice) {
    const { state } = device;
    const allowed =
        state.android === 11 || appState(state) === 'visible' || device.isExempt('service') || visibleScene(state);
    if (!allowed) {
        throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (state.serviceCrashes) {
        device.crashTimes.push(device.wall());
        device.kill();
    } else {
        device.set({ notice });
    }
}

export function servicePort(process: AppProcess): GuardService {
    const { device } = process;
    let busy = false;
    const alone = (method: string, effect: () => void) => {
        device.require(!busy || !process.alive, `${method}: overlaps another call`);
        busy = true;
        return process.request(method, 'service', effect).finally(() => (busy = false));
    };
    return {
        run: notice =>
            alone('service.run', () => {
                device.require(notice.actions.length <= 3, 'service.run: more than three actions');
                if (device.state.notice) {
                    device.set({ notice });
                } else {
                    start(device, notice);
                }
            }),
        stop: () => alone('service.stop', () => device.set({ notice: null })),
        warn: warning => process.request('service.warn', 'shortcuts', () => device.set({ warning })),
        onAction: handle => process.call('service.onAction', () => (process.onAction = handle)),
    };
}

export function serviceActions(device: Device) {
    return {
        /** Taps a button on the service's notification. False when the shade shows no such button. */
        tapAction(command: Command): boolean {
            const { process, state } = device;
            const action = state.notice?.actions.find(candidate => candidate.command === command);
            if (!process || !action || !state.granted.includes('post')) {
                return false;
            }
            device.exempt('service');
            if (action.opensApp) {
                launch(device, PACKAGES.sidelong);
            }
            process.enqueue('events', () => process.onAction?.(command).catch(error => device.report(error)));
            return true;
        },
    };
}
