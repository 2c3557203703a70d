export type QuickMethod = 'device' | 'biometric';

/** `unavailable`: the phone lacks the method, or Android has destroyed the key behind it. */
export type PromptResult = 'ok' | 'cancelled' | 'lockedOut' | 'unavailable';

/** Every call rejects when the Keystore fails. */
export interface SecretStore {
    /** Called at every start, so it loads no crypto. */
    hasPin(): Promise<boolean>;
    setPin(pin: string): Promise<void>;
    verifyPin(pin: string): Promise<boolean>;
    availableMethods(): Promise<Record<QuickMethod, boolean>>;
    /** Makes a new key behind this method, which may prompt. The other method's key is left alone. */
    enrol(method: QuickMethod, title: string): Promise<PromptResult>;
    /** The biometric prompt accepts the device credential too. */
    authenticate(method: QuickMethod, title: string): Promise<PromptResult>;
    /** Removes both methods' keys, then the PIN. */
    clear(): Promise<void>;
}
