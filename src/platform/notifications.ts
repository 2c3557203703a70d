import type { InstalledApps, NotificationGate } from '../engine/ports';
import NativeNotifications from './specs/NativeNotifications';

export const gate: NotificationGate = {
    cancel: key => NativeNotifications.cancel(key),
    post: ({ slot, title, key, packageName }) => NativeNotifications.post(slot, title, key, packageName),
    clearReplacements: () => NativeNotifications.clearReplacements(),
    rebind: () => NativeNotifications.rebind(),
};

export const apps: InstalledApps = {
    list: () => NativeNotifications.listApps(),
    icon: packageName => NativeNotifications.appIcon(packageName),
};
