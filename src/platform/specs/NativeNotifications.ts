import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type App = { packageName: string; label: string; dialer: boolean; preinstalled: boolean; launchable: boolean };

export interface Spec extends TurboModule {
    watch(on: boolean): void;
    readShade(): Promise<CodegenTypes.UnsafeObject[]>;
    cancel(keys: string[], anySummary: boolean): Promise<string[]>;
    filledSlots(): Promise<string[]>;
    post(slot: string, title: string, key: string, packageName: string): Promise<void>;
    clearReplacements(): Promise<void>;
    rebind(): void;
    listApps(): Promise<App[]>;
    appIcon(packageName: string): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongNotifications');
