import {
    DarkTheme,
    DefaultTheme,
    type InitialState,
    NavigationContainer,
    type NavigationState,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type RefObject, useCallback, useContext, useMemo } from 'react';
import { useReducedMotion } from '../context/motion';
import { trackShown } from '../context/shown';
import { useBack } from '../hooks/useBack';
import { useEngineState } from '../hooks/useEngine';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicencesScreen } from '../screens/about/LicencesScreen';
import { AppCoverScreen } from '../screens/cover/AppCoverScreen';
import { CoverScreen } from '../screens/cover/CoverScreen';
import { AppRuleDialog, ClearRulesDialog } from '../screens/cover/dialogs';
import { FullCoverScreen } from '../screens/cover/FullCoverScreen';
import { PrivateAppsScreen } from '../screens/cover/PrivateAppsScreen';
import { SideCheckScreen } from '../screens/dim/SideCheckScreen';
import { ModeDialog } from '../screens/home/ModeDialog';
import { PinScreen } from '../screens/lock/PinScreen';
import { FilterConsentDialog } from '../screens/notifications/FilterConsentDialog';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { DeleteRangeDialog, DiscardRangeDialog } from '../screens/schedule/dialogs';
import { RangeScreen } from '../screens/schedule/RangeScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { AppearanceDialog, ResetDialog, ShortcutToolDialog } from '../screens/settings/dialogs';
import { ShortcutsScreen } from '../screens/settings/ShortcutsScreen';
import { PALETTES, SchemeContext } from '../theme';
import { RESUMED, type Routes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Group, Screen } = createNativeStackNavigator<Routes>();

function useNavigationTheme() {
    const scheme = useContext(SchemeContext);
    return useMemo(() => {
        const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: PALETTES[scheme].page } };
    }, [scheme]);
}

/** The stack as far as a screen with unfinished work, if it has one. */
function unfinishedPart(state: NavigationState | undefined): InitialState | undefined {
    const routes = state?.routes ?? [];
    const kept = routes.slice(0, routes.findIndex(({ name }) => RESUMED.includes(name)) + 1);
    return kept.length > 0 ? { routes: kept } : undefined;
}

interface NavigationProps {
    /** Where it opens, and where it notes the place to open at next time. */
    unfinished: RefObject<InitialState | undefined>;
}

/** Everything behind the lock. */
export const Navigation = memo(({ unfinished }: NavigationProps) => {
    const container = useNavigationContainerRef<Routes>();
    const still = useReducedMotion();
    // Settings that cannot be read may well belong to someone who has been through onboarding.
    const onboarded = useEngineState(
        ({ settings, storage }) =>
            settings.app.onboardingDone || [...storage.unreadable, ...storage.damaged].includes('app'),
    );

    useBack(
        useCallback(() => {
            const canGoBack = container.canGoBack();
            if (canGoBack) {
                container.goBack();
            }
            return canGoBack;
        }, [container]),
    );

    return (
        <NavigationContainer
            ref={container}
            initialState={unfinished.current}
            onStateChange={state => (unfinished.current = unfinishedPart(state))}
            theme={useNavigationTheme()}
            documentTitle={{ enabled: false }}>
            <Navigator
                screenLayout={trackShown}
                screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}>
                {onboarded ? (
                    <>
                        <Screen name="Tabs" component={Tabs} />
                        <Screen name="Tour" component={OnboardingScreen} />
                        <Screen name="Cover" component={CoverScreen} />
                        <Screen name="FullCover" component={FullCoverScreen} />
                        <Screen name="PrivateApps" component={PrivateAppsScreen} />
                        <Screen name="AppCover" component={AppCoverScreen} />
                        <Screen name="Schedule" component={ScheduleScreen} />
                        <Screen name="Range" component={RangeScreen} />
                        <Screen name="SideCheck" component={SideCheckScreen} />
                        <Screen name="Pin" component={PinScreen} />
                        <Screen name="Shortcuts" component={ShortcutsScreen} />
                        <Screen name="About" component={AboutScreen} />
                        <Screen name="Licences" component={LicencesScreen} />
                        <Group screenOptions={{ presentation: 'transparentModal', animation: still ? 'none' : 'fade' }}>
                            <Screen name="Mode" component={ModeDialog} />
                            <Screen name="AppRule" component={AppRuleDialog} />
                            <Screen name="ClearRules" component={ClearRulesDialog} />
                            <Screen name="DeleteRange" component={DeleteRangeDialog} />
                            <Screen name="DiscardRange" component={DiscardRangeDialog} />
                            <Screen name="FilterConsent" component={FilterConsentDialog} />
                            <Screen name="ShortcutTool" component={ShortcutToolDialog} />
                            <Screen name="Appearance" component={AppearanceDialog} />
                            <Screen name="Reset" component={ResetDialog} />
                        </Group>
                    </>
                ) : (
                    <Screen name="Onboarding" component={OnboardingScreen} />
                )}
            </Navigator>
        </NavigationContainer>
    );
});
