import { switchedOn } from '../protection/resting';
import type { State } from '../state';

export type FilterStatus =
    | 'needsAccess'
    | 'off'
    | 'notConnected'
    /** This and the next are said of the allow list. */
    | 'unreadable'
    | 'damaged'
    | 'needsPost'
    /** It hides only while guarded, and the guard is off. */
    | 'waiting'
    /** Android has refused a call, so something that should be hidden may still show. */
    | 'retrying'
    | 'on';

/** The user wants notifications hidden now, whatever is in the way. */
export function hidingWanted(state: State): boolean {
    const { filterEnabled, hideWhen } = state.settings.notifications;
    return filterEnabled && (hideWhen === 'always' || switchedOn(state) !== null);
}

export function filterStatus(state: State): FilterStatus {
    const { phone, settings, storage, filter } = state;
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
    if (storage.unreadable.includes('notificationRules')) {
        return 'unreadable';
    }
    if (storage.damaged.includes('notificationRules')) {
        return 'damaged';
    }
    if (hiddenMode === 'generic' && !phone.canPost) {
        return 'needsPost';
    }
    if (!hidingWanted(state)) {
        return 'waiting';
    }
    return filter.failed.includes('hide') ? 'retrying' : 'on';
}

/** Without the allow list, or a way to replace them, hidden notifications would be lost. */
export const isHiding = (state: State) => ['on', 'retrying'].includes(filterStatus(state));
