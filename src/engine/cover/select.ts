import type { AppRule } from '../../storage/documents';
import type { State } from '../state';

export const fullCoverOn = (state: State) => state.phone.fullCover && !state.fullCoverFailed;

export const countApps = (state: State, rule: AppRule) =>
    Object.values(state.settings.appRules.rules).filter(each => each === rule).length;

export const hasPrivateApps = (state: State) => countApps(state, 'always') > 0;

/** Private apps are set, but nothing can tell when they are opened. */
export const privateAppsExposed = (state: State) => hasPrivateApps(state) && !state.phone.fullCover;

export const wantsFrontWindow = (state: State) => Object.keys(state.settings.appRules.rules).length > 0;
