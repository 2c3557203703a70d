import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** Android's own word on whether Notifee's service is in the foreground. */
    isRunning(): Promise<boolean>;
    /** Resolves with an invisible Activity in front. Rejects unless the tile has just been tapped. */
    openInvisibleActivity(): Promise<void>;
    /** For when Notifee's service runs. True if it had to be started, which posts over their shared notification. */
    startSticky(): Promise<boolean>;
    stopSticky(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongService');
