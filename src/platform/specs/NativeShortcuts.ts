import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    publish(active: boolean, label: string, detail: string, command: string, opensApp: boolean): Promise<void>;
    requestTile(): Promise<'added' | 'alreadyAdded' | 'declined' | 'unsupported'>;
    requestWidget(): Promise<'asked' | 'unsupported'>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongShortcuts');
