import type { AppRule } from '../../storage/documents';
import type { State } from '../state';

export const fullCoverOn = (state: State) => state.phone.fullCover && !state.fullCoverFailed;

/** Every change of state asks for the counts, so each set of rules is counted once. */
const counted = new WeakMap<object, Record<AppRule, number>>();

export function countApps({ settings: { appRules } }: State, rule: AppRule): number {
    let counts = counted.get(appRules);
    if (!counts) {
        counts = { always: 0, never: 0 };
        for (const each of Object.values(appRules.rules)) {
            counts[each]++;
        }
        counted.set(appRules, counts);
    }
    return counts[rule];
}

export const hasPrivateApps = (state: State) => countApps(state, 'always') > 0;

/** Private apps are set, but nothing can tell when they are opened. */
export const privateAppsExposed = (state: State) => hasPrivateApps(state) && !state.phone.fullCover;

export const wantsFrontWindow = (state: State) => hasPrivateApps(state) || countApps(state, 'never') > 0;
