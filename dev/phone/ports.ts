import type { Phone, Ports, SettingsStore } from '../../src/engine/ports';
import { setAlarm } from './alarm';
import { launchableApps, PACKAGES } from './apps';
import type { Device } from './device';
import { fullCoverPort } from './fullCover';
import { sensorsPort } from './motion';
import { launch, openPage } from './navigation';
import { gatePort } from './notifications';
import { overlayPort } from './overlay';
import { requestPost } from './permissions';
import type { AppProcess } from './process';
import { appState, isInFront, statusOf, visibleScene } from './rules';
import { secretsPort } from './secrets';
import { servicePort } from './service';
import { collapseShade, shortcutsPort } from './shortcuts';

function settingsPort(process: AppProcess): SettingsStore {
    const { device } = process;
    return {
        get: key => process.request('settings.get', 'storageRead', () => device.state.stored[key] ?? null),
        set: (key, value) =>
            process.request('settings.set', 'storageWrite', () =>
                device.set({ stored: { ...device.state.stored, [key]: value } }),
            ),
        clear: () => process.request('settings.clear', 'storageWrite', () => device.set({ stored: {} })),
    };
}

function mayLaunch(device: Device): boolean {
    const { state } = device;
    const byOverlay = state.android === 11 ? state.granted.includes('overlay') : visibleScene(state) !== null;
    return byOverlay || device.isExempt('launch') || isInFront(state);
}

function phonePort(process: AppProcess): Phone {
    const { device } = process;
    return {
        status() {
            const status = statusOf(device.state);
            process.call('phone.status', () => (process.status = status));
            return status;
        },
        onEvents: handle => process.call('phone.onEvents', () => process.listen(handle)),
        // No public intent opens one app's battery use. App info has it one tap away.
        openPage: kind =>
            process.request('phone.openPage', 'pages', () =>
                openPage(device, { kind: kind === 'battery' ? 'appInfo' : kind, packageName: PACKAGES.sidelong }),
            ),
        openNotificationSettings: packageName =>
            process.request('phone.openNotificationSettings', 'pages', () =>
                openPage(device, { kind: 'notifications', packageName }),
            ),
        requestPost: () => process.request('phone.requestPost', 'pages', () => requestPost(device)),
        openApp: () => process.call('phone.openApp', () => mayLaunch(device) && launch(device, PACKAGES.sidelong)),
        setAppPrivate: on =>
            process.call('phone.setAppPrivate', () =>
                device.set({ appPrivate: on, veiled: on && device.state.veiled }),
            ),
        closeShade: () => process.call('phone.closeShade', () => collapseShade(process)),
        crashTimes: () => [...device.state.crashTimes],
        setAppDark: appDark => process.call('phone.setAppDark', () => device.set({ appDark })),
        revealApp: () => process.call('phone.revealApp', () => device.set({ veiled: false })),
        toast: text =>
            process.call('phone.toast', () => {
                // Android drops a background app's toasts while its notifications are off.
                if (device.state.granted.includes('post') || appState(device.state) === 'visible') {
                    device.set({ toasts: [...device.state.toasts, text] });
                }
            }),
        haptic: () => process.call('phone.haptic', () => device.set({ haptics: device.state.haptics + 1 })),
        report: error => process.call('phone.report', () => device.report(error)),
    };
}

/** The ports of one process. */
export function createPorts(process: AppProcess, iconFor: (packageName: string) => string | null): Ports {
    const { device } = process;
    return {
        apps: {
            list: () => process.request('apps.list', 'apps', () => launchableApps(device.state.appCount)),
            icon: packageName => process.request('apps.icon', 'apps', () => iconFor(packageName)),
        },
        clock: {
            now: () => device.uptime(),
            wall: () => device.wall(),
            delay: (ms, run) => process.delay(ms, run),
            setAlarm: inMs => process.call('clock.setAlarm', () => setAlarm(device, inMs)),
        },
        fullCover: fullCoverPort(process),
        gate: gatePort(process),
        overlay: overlayPort(process),
        phone: phonePort(process),
        secrets: secretsPort(process),
        sensors: sensorsPort(process),
        service: servicePort(process),
        settings: settingsPort(process),
        shortcuts: shortcutsPort(process),
    };
}
