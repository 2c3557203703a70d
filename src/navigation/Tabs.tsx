import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { trackShown } from '../context/shown';
import { useEngine } from '../hooks/useEngine';
import { DimScreen } from '../screens/dim/DimScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PatternsScreen } from '../screens/patterns/PatternsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TriggersScreen } from '../screens/triggers/TriggersScreen';
import { TABS } from '../storage/documents';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const SCREENS = {
    Home: HomeScreen,
    Dim: DimScreen,
    Patterns: PatternsScreen,
    Triggers: TriggersScreen,
    Notifications: NotificationsScreen,
    Settings: SettingsScreen,
};

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
    const { store, settings } = useEngine();
    const lastTab = () => store.getState().settings.app.lastTab;
    const [firstTab] = useState(lastTab);
    return (
        <Navigator
            initialRouteName={firstTab}
            tabBar={renderTabBar}
            screenLayout={trackShown}
            screenOptions={{ headerShown: false }}
            screenListeners={({ route: { name } }) => ({
                focus: () => name !== lastTab() && settings.save('app', { lastTab: name }),
            })}>
            {TABS.map(tab => (
                <Screen key={tab} name={tab} component={SCREENS[tab]} />
            ))}
        </Navigator>
    );
}
