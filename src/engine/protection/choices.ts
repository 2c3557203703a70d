import type { AppCover, AppRule, Mode } from '../../storage/documents';
import type { Context } from '../context';

/* The screens' changes to settings that take more than storing a value. */

export function createModeActions({ get, storage }: Context) {
    /** A guard that ran on the shortcut's layer stays on, in the new mode. */
    function setMode(mode: Mode) {
        storage.save('guard', guard => ({
            mode,
            modeWithDim: guard.mode === 'pattern' ? guard.modeWithDim : guard.mode,
            guardEnabled: guard.guardEnabled || guard.layer !== null,
            layer: null,
        }));
    }
    return { setMode, setDimWithGuard: (on: boolean) => setMode(on ? get().settings.guard.modeWithDim : 'pattern') };
}

function withEntry<Value>(entries: Record<string, Value>, app: string, value: Value | null | undefined) {
    const others = Object.entries(entries).filter(([name]) => name !== app);
    return Object.fromEntries(value ? [...others, [app, value] as const] : others);
}

export const createAppRuleActions = ({ storage }: Context) => ({
    setAppRule: (app: string, rule: AppRule | null) =>
        storage.save('appRules', ({ rules, covers }) => ({
            rules: withEntry(rules, app, rule),
            covers: rule === 'always' ? covers : withEntry(covers, app, null),
        })),
    /** Null gives an Always guard app the usual cover. */
    setAppCover: (app: string, cover: AppCover | null) =>
        storage.save('appRules', ({ covers }) => ({ covers: withEntry(covers, app, cover) })),
    clearAppRules: () => storage.save('appRules', { rules: {}, covers: {} }),
});
