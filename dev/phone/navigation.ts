import type { FrontWindow } from '../../src/engine/events';
import { PACKAGES } from './apps';
import type { Device } from './device';
import { appsOnScreen, successorOf } from './rules';
import type { PhoneState, SettingsPage } from './state';

/** With `lateEvents`, how long after it is left an app speaks again. */
export const LATE_EVENT_MS = 300;

/** Behind the keyguard, the app waits for the phone to be unlocked. */
export function launch(device: Device, packageName: string, how?: Partial<PhoneState>, kind?: FrontWindow['kind']) {
    const { front, recents, activity, awaitingUnlock, lateEvents } = device.state;
    if (awaitingUnlock) {
        return;
    }
    const ours = packageName === PACKAGES.sidelong;
    const others = recents.filter(name => name !== packageName);
    device.set({
        front: packageName,
        activity: ours ? (activity ?? device.newId()) : activity,
        recents: packageName === PACKAGES.launcher ? recents : [packageName, ...others],
        split: null,
        sheet: null,
        invisibleActivity: false,
        recentsOpen: false,
        shadeOpen: false,
        keyboardOpen: false,
        ...(front !== packageName && { left: { packageName: front, at: device.uptime() } }),
        ...how,
    });
    if (ours) {
        device.wake();
    }
    device.announce(packageName, kind);
    if (lateEvents && front !== packageName) {
        device.after(LATE_EVENT_MS, () => device.announce(front));
    }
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

/** No window comes or goes, so no event is sent. */
export function focusOtherHalf(device: Device) {
    if (device.state.split) {
        device.set({ front: successorOf(device.state, device.state.front), keyboardOpen: false });
    }
}

/** Moving between apps and the system's own windows. */
export function navigationActions(device: Device) {
    const goHome = () => launch(device, PACKAGES.launcher);
    const closeSheet = () => {
        device.set({ sheet: null });
        device.announce(device.state.front);
    };
    return {
        goHome,
        openApp: (packageName: string = PACKAGES.sidelong) => launch(device, packageName),
        openSettings: (page: SettingsPage | null = null) => openPage(device, page),
        /** Android's Back, once the app in front has declined it. */
        back() {
            const { prompt, shadeOpen, keyboardOpen, keyguard, sheet, split, front, pagesBehind, pageOpener } =
                device.state;
            if (shadeOpen) {
                device.set({ shadeOpen: false });
            } else if (prompt) {
                device.dismissPrompt();
            } else if (keyboardOpen) {
                device.set({ keyboardOpen: false });
            } else if (keyguard) {
                device.set({ afterUnlock: null });
            } else if (sheet) {
                closeSheet();
            } else if (front === PACKAGES.settings && pagesBehind.length > 0) {
                device.set({ page: pagesBehind[0], pagesBehind: pagesBehind.slice(1) });
            } else {
                launch(device, front === PACKAGES.settings && !split ? pageOpener : successorOf(device.state, front));
                // From Android 12, Back moves a launcher Activity to the background instead of finishing it.
                if (front === PACKAGES.sidelong && device.state.android === 11) {
                    device.set({ activity: null });
                }
            }
        },
        openRecents: () =>
            launch(device, PACKAGES.launcher, { recentsOpen: true }, device.state.separateRecents ? 'recents' : 'home'),
        /** Opens an app in the other half of a split screen. Only the newcomer announces itself. */
        openBeside(packageName: string) {
            const { front } = device.state;
            const splits = front !== packageName && ![front, packageName].includes(PACKAGES.launcher);
            launch(device, packageName, { split: splits ? [front, packageName] : null });
        },
        focusOtherHalf: () => focusOtherHalf(device),
        /** The half with the focus takes the whole screen. Android says nothing of the other's going. */
        leaveSplit: () => device.set({ split: null }),
        /** An Activity that leaves the app in view beneath it: the system's, or that of a password manager. */
        showSignInSheet(packageName: string = PACKAGES.signIn) {
            device.set({ sheet: packageName, keyboardOpen: false });
            device.announce(packageName);
        },
        closeSheet,
        /** The app just left announces itself once more, without coming back. */
        sendLateEvent() {
            if (device.state.left) {
                device.announce(device.state.left.packageName);
            }
        },
        /** Ends the app's Activity, but not its process. */
        swipeAway(packageName: string = PACKAGES.sidelong) {
            if (appsOnScreen(device.state).includes(packageName)) {
                launch(device, successorOf(device.state, packageName));
            }
            const { recents, activity } = device.state;
            device.set({
                recents: recents.filter(name => name !== packageName),
                activity: packageName === PACKAGES.sidelong ? null : activity,
            });
        },
        openShade() {
            device.set({ shadeOpen: true });
            device.announce(PACKAGES.systemUi, 'other');
            if (device.state.tileAdded) {
                device.wake({ type: 'wake' });
            }
        },
        closeShade: () => device.set({ shadeOpen: false }),
        /** A keyboard announces that it has opened, but not that it has closed. */
        setKeyboard(open: boolean) {
            device.set({ keyboardOpen: open });
            if (open) {
                device.announce(PACKAGES.keyboard, 'keyboard');
            }
        },
        /** A window that is no Activity; by default the system's share sheet. */
        showDialog: (packageName: string = PACKAGES.system) => device.announce(packageName, 'other'),
    };
}
