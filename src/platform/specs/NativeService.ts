import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** Android's own word on whether the app has a foreground service. */
    isRunning(): Promise<boolean>;
    /** Resolves with an invisible Activity in front. Rejects unless the tile has just been tapped. */
    openFoothold(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongService');
