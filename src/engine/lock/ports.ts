export type QuickMethod = 'device' | 'biometric';

/** `unavailable`: the phone has no screen lock, or Android has destroyed the key behind the method. */
export type PromptResult = 'ok' | 'cancelled' | 'lockedOut' | 'unavailable';

/**
 * Every call rejects when the Keystore fails. The biometric prompt accepts the device credential too, and asks for
 * that alone on a phone with no biometrics.
 */
export interface SecretStore {
    /** Called at every start, so it loads no crypto. */
    hasPin(): Promise<boolean>;
    setPin(pin: string): Promise<void>;
    verifyPin(pin: string): Promise<boolean>;
    availableMethods(): Promise<Record<QuickMethod, boolean>>;
    /** Makes a new key behind this method, which may prompt. The other method's key is left alone. */
    enrol(method: QuickMethod, title: string): Promise<PromptResult>;
    authenticate(method: QuickMethod, title: string): Promise<PromptResult>;
    /** Removes both methods' keys, then the PIN. */
    clear(): Promise<void>;
}
