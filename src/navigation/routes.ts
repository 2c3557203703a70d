import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RangeDraft } from '../engine/time/rangeDraft';
import type { LockMethod, Tab, TimeRange } from '../storage/documents';

export type TabRoutes = Record<Tab, undefined>;

/** `picked`: the user has chosen a shape on the last step. */
type OnboardingPlace = { step?: number; picked?: boolean };

export type Routes = {
    Onboarding: OnboardingPlace | undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    /** Onboarding again, from Settings. */
    Tour: OnboardingPlace | undefined;
    Cover: undefined;
    FullCover: undefined;
    PrivateApps: undefined;
    AppCover: { packageName: string; label: string };
    Schedule: undefined;
    /** The range to edit, or none for a new one, and the fields changed so far. */
    Range: { range?: TimeRange } & Partial<RangeDraft>;
    SideCheck: undefined;
    Pin: { purpose: 'set' | 'remove' | 'reset' } | { purpose: 'method'; method: LockMethod };
    Shortcuts: undefined;
    About: undefined;
    Licences: undefined;
    Mode: undefined;
    AppRule: { packageName: string; label: string };
    ClearRules: undefined;
    DeleteRange: { range: TimeRange };
    DiscardRange: undefined;
    FilterConsent: undefined;
    ShortcutTool: undefined;
    Appearance: undefined;
    Reset: undefined;
};

/** These hold unfinished work, so an unlock returns to them. From any other it returns to the last tab. */
export const RESUMED: string[] = ['Tour', 'Range'] satisfies (keyof Routes)[];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
