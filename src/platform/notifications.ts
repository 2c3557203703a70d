import type { InstalledApps, NotificationFacts, NotificationGate } from '../engine/ports';
import NativeNotifications from './specs/NativeNotifications';

export const gate: NotificationGate = {
    watch: on => NativeNotifications.watch(on),
    readShade: () => NativeNotifications.readShade() as Promise<NotificationFacts[]>,
    cancel: notifications =>
        NativeNotifications.cancel(
            notifications.map(({ key }) => key),
            notifications.some(({ summary }) => summary),
        ),
    filledSlots: () => NativeNotifications.filledSlots(),
    post: ({ slot, title, key, packageName }) => NativeNotifications.post(slot, title, key, packageName),
    clearReplacements: () => NativeNotifications.clearReplacements(),
    rebind: () => NativeNotifications.rebind(),
};

export const apps: InstalledApps = {
    list: () => NativeNotifications.listApps(),
    icon: packageName => NativeNotifications.appIcon(packageName),
};
