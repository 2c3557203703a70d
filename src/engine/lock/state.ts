import type { Command } from '../events';
import type { QuickMethod } from './ports';

/** How the owner has just shown who they are: by the current PIN, or by the chosen method through Forgot PIN. */
export type Proof = 'pin' | 'method';

export interface LockState {
    /** Whether the Keystore has said if there is a PIN. */
    keystore: 'asking' | 'answered' | 'failed';
    /** Until the Keystore has answered, a cautious guess from the settings. */
    hasPin: boolean;
    /** Always, while the Keystore is being asked. */
    locked: boolean;
    /** Android's biometric or credential prompt is up. */
    prompting: boolean;
    /** What will be carried out on unlocking. */
    pending: Command | null;
    proof: Proof | null;
    /** Null until Android has said. */
    methods: Record<QuickMethod, boolean> | null;
    /** Android has destroyed the chosen method's key. Only the PIN makes a new one. */
    keyLost: boolean;
    waitUntil: number | null;
}

export type WriteLock = (fields: Partial<LockState>) => void;

export const INITIAL_LOCK: LockState = {
    keystore: 'asking',
    hasPin: true,
    locked: true,
    prompting: false,
    pending: null,
    proof: null,
    methods: null,
    keyLost: false,
    waitUntil: null,
};
