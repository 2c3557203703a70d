import type { State } from '../state';

export type FilterStatus = 'needsAccess' | 'off' | 'notConnected' | 'unreadable' | 'needsPost' | 'on';

/** Notifications are hidden only at `on`: without the allow list, or a way to replace them, they would be lost. */
export function filterStatus({ phone, settings, storage }: State): FilterStatus {
    const { filterEnabled, hiddenMode } = settings.notifications;
    if (phone.listener === 'denied') {
        return 'needsAccess';
    }
    if (!filterEnabled) {
        return 'off';
    }
    if (phone.listener === 'granted') {
        return 'notConnected';
    }
    if ([...storage.unreadable, ...storage.damaged].includes('notificationRules')) {
        return 'unreadable';
    }
    return hiddenMode === 'generic' && !phone.canPost ? 'needsPost' : 'on';
}
