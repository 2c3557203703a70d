import { TurboModuleRegistry, type TurboModule } from 'react-native';

type App = { packageName: string; label: string; dialer: boolean; preinstalled: boolean; launchable: boolean };

export interface Spec extends TurboModule {
    cancel(key: string): Promise<void>;
    post(slot: number, title: string, key: string, packageName: string): Promise<void>;
    clearReplacements(): Promise<void>;
    rebind(): void;
    listApps(): Promise<App[]>;
    appIcon(packageName: string): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongNotifications');
