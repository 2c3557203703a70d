import type { AppRule } from '../../storage/documents';
import type { State } from '../state';

/** Every change of state asks about them, so each set of rules is sorted once. */
const sorted = new WeakMap<object, Record<AppRule, string[]>>();

function appsWith(state: State, rule: AppRule): string[] {
    const { rules } = state.settings.appRules;
    let apps = sorted.get(rules);
    if (!apps) {
        apps = { always: [], never: [] };
        for (const [app, each] of Object.entries(rules)) {
            apps[each].push(app);
        }
        sorted.set(rules, apps);
    }
    return apps[rule];
}

export const privateApps = (state: State) => appsWith(state, 'always');

export const countApps = (state: State, rule: AppRule) => appsWith(state, rule).length;

export const hasPrivateApps = (state: State) => countApps(state, 'always') > 0;

export const hasAppRules = (state: State) => hasPrivateApps(state) || countApps(state, 'never') > 0;

export const ruleOf = (state: State, app: string | null): AppRule | undefined =>
    app === null ? undefined : state.settings.appRules.rules[app];
