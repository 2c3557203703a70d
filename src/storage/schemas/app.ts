import * as v from 'valibot';
import { flag, oneOf } from './fields';

export const SHORTCUT_TOOLS = ['guard', 'dim', 'pattern', 'panicDim'] as const;
export const APPEARANCES = ['system', 'dark', 'light'] as const;
export const TABS = ['Home', 'Dim', 'Patterns', 'Triggers', 'Notifications', 'Settings'] as const;

export type ShortcutTool = (typeof SHORTCUT_TOOLS)[number];
export type Tab = (typeof TABS)[number];

export const APP_SCHEMAS = {
    app: v.object({
        onboardingDone: flag,
        shortcutTool: oneOf(SHORTCUT_TOOLS, 'guard'),
        lastTab: oneOf(TABS, 'Home'),
        appearance: oneOf(APPEARANCES, 'system'),
    }),
};
