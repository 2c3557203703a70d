import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type Batch = { id: number; events: CodegenTypes.UnsafeObject[] };

/** Codegen cannot import the engine's types, so `npm run check:android` compares them with the Kotlin instead. */
export interface Spec extends TurboModule {
    /** There is something to drain. It rings only after the first `drain`. */
    readonly onRing: CodegenTypes.EventEmitter<void>;
    status(): CodegenTypes.UnsafeObject;
    drain(): Batch;
    /** Lets go of the broadcasts and launcher shortcuts that were held open for this batch. */
    settle(batchId: number): void;
    openPage(page: string): Promise<void>;
    openNotificationSettings(packageName: string): Promise<void>;
    openApp(): void;
    closeShade(): void;
    crashTimes(): number[];
    setAppDark(dark: boolean): void;
    setAppPrivate(on: boolean): void;
    revealApp(): void;
    toast(text: string): void;
    haptic(): void;
    log(message: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongPhone');
