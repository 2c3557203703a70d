import type { FrontWindow } from '../../src/engine/events';
import { PACKAGES } from './apps';
import type { Device } from './device';
import type { AppProcess } from './process';
import type { SettingsPage } from './state';

function announce(device: Device, packageName: string, kind: FrontWindow['kind']) {
    if (device.state.fullCoverBound && device.state.watchingFront) {
        device.wake({ type: 'frontWindow', window: { packageName, kind } });
    }
}

/** The app in front redraws something about once a second. */
export function watchSignsOfLife(process: AppProcess, apps: string[]) {
    process.stopSigns?.();
    process.stopSigns =
        apps.length === 0
            ? undefined
            : process.after(1000, () => {
                  const { front, fullCoverBound, screenOn } = process.device.state;
                  watchSignsOfLife(process, apps);
                  if (fullCoverBound && screenOn && apps.includes(front)) {
                      process.post({ type: 'signOfLife', packageName: front });
                  }
              });
}

/** Behind the keyguard, the app waits for the phone to be unlocked. */
export function launch(device: Device, packageName: string) {
    const { recents, activity, awaitingUnlock } = device.state;
    if (awaitingUnlock) {
        return;
    }
    const ours = packageName === PACKAGES.sidelong;
    const others = recents.filter(name => name !== packageName);
    device.set({
        front: packageName,
        activity: ours ? (activity ?? device.newId()) : activity,
        recents: packageName === PACKAGES.launcher ? recents : [packageName, ...others],
        recentsOpen: false,
        shadeOpen: false,
        keyboardOpen: false,
    });
    if (ours) {
        device.wake();
    }
    announce(device, packageName, packageName === PACKAGES.launcher ? 'home' : 'activity');
}

export function openPage(device: Device, page: SettingsPage | null) {
    const { state } = device;
    device.set(
        state.front === PACKAGES.settings
            ? { page, pagesBehind: [state.page, ...state.pagesBehind] }
            : { page, pagesBehind: [], pageOpener: state.front },
    );
    launch(device, PACKAGES.settings);
}

/** Moving between apps and the system's own windows. */
export function navigationActions(device: Device) {
    const goHome = () => launch(device, PACKAGES.launcher);
    return {
        goHome,
        openApp: (packageName: string = PACKAGES.sidelong) => launch(device, packageName),
        openSettings: (page: SettingsPage | null = null) => openPage(device, page),
        /** Android's Back, once the app in front has declined it. */
        back() {
            const { prompt, shadeOpen, keyboardOpen, keyguard, front, pagesBehind, pageOpener } = device.state;
            if (shadeOpen) {
                device.set({ shadeOpen: false });
            } else if (prompt) {
                device.answer('cancel');
            } else if (keyboardOpen) {
                device.set({ keyboardOpen: false });
            } else if (!keyguard && front === PACKAGES.settings && pagesBehind.length > 0) {
                device.set({ page: pagesBehind[0], pagesBehind: pagesBehind.slice(1) });
            } else if (!keyguard) {
                launch(device, front === PACKAGES.settings ? pageOpener : PACKAGES.launcher);
                // From Android 12, Back moves a launcher Activity to the background instead of finishing it.
                if (front === PACKAGES.sidelong && device.state.android === 11) {
                    device.set({ activity: null });
                }
            }
        },
        openRecents() {
            goHome();
            device.set({ recentsOpen: true });
        },
        /** Ends the app's Activity, but not its process. */
        swipeAway(packageName: string = PACKAGES.sidelong) {
            if (device.state.front === packageName) {
                goHome();
            }
            const { recents, activity } = device.state;
            device.set({
                recents: recents.filter(name => name !== packageName),
                activity: packageName === PACKAGES.sidelong ? null : activity,
            });
        },
        openShade() {
            device.set({ shadeOpen: true });
            announce(device, PACKAGES.systemUi, 'other');
            if (device.state.tileAdded) {
                device.wake({ type: 'wake' });
            }
        },
        closeShade: () => device.set({ shadeOpen: false }),
        /** A keyboard announces that it has opened, but not that it has closed. */
        setKeyboard(open: boolean) {
            device.set({ keyboardOpen: open });
            if (open) {
                announce(device, PACKAGES.keyboard, 'keyboard');
            }
        },
        /** A window that is no Activity; by default the system's share sheet. */
        showDialog: (packageName: string = PACKAGES.system) => announce(device, packageName, 'other'),
    };
}
