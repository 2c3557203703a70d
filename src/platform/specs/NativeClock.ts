import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    readonly onDue: CodegenTypes.EventEmitter<number>;
    now(): number;
    schedule(id: number, ms: number): void;
    cancel(id: number): void;
    setAlarm(inMs: number): void;
    cancelAlarm(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelongClock');
