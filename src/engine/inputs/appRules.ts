import type { AppRule } from '../../storage/documents';
import type { State } from '../state';

/** Every change of state asks for the counts, so each set of rules is counted once. */
const counted = new WeakMap<object, Record<AppRule, number>>();

export function countApps(state: State, rule: AppRule): number {
    const { rules } = state.settings.appRules;
    let counts = counted.get(rules);
    if (!counts) {
        counts = { always: 0, never: 0 };
        for (const each of Object.values(rules)) {
            counts[each]++;
        }
        counted.set(rules, counts);
    }
    return counts[rule];
}

export const hasPrivateApps = (state: State) => countApps(state, 'always') > 0;

export const hasAppRules = (state: State) => hasPrivateApps(state) || countApps(state, 'never') > 0;

export const ruleOf = (state: State, app: string | null): AppRule | undefined =>
    app === null ? undefined : state.settings.appRules.rules[app];
