import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** A Scene as JSON, with each pattern's tile as a JSON string of its own. */
    show(sceneJson: string): Promise<void>;
    hide(): Promise<void>;
    acknowledgeTouch(): void;
    repeatTouch(): void;
    watchFrontWindow(on: boolean): void;
    watchSignsOfLife(packageNames: string[]): void;
    switchOffFullCover(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongOverlay');
