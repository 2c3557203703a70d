import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LockMethod, Tab } from '../storage/documents';

export type TabRoutes = Record<Tab, undefined>;

export type Routes = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    /** Onboarding again, from Settings. */
    Tour: undefined;
    Cover: undefined;
    FullCover: undefined;
    PrivateApps: undefined;
    AppCover: { packageName: string; label: string };
    SideCheck: undefined;
    Pin: { purpose: 'set' | 'remove' | 'reset' } | { purpose: 'method'; method: LockMethod };
    Shortcuts: undefined;
    About: undefined;
    Licences: undefined;
    Mode: undefined;
    AppRule: { packageName: string; label: string };
    ClearRules: undefined;
    FilterConsent: undefined;
    ShortcutTool: undefined;
    Appearance: undefined;
    Reset: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
