import type { Command } from '../events';
import type { QuickMethod } from './ports';

export interface LockState {
    hasPin: boolean;
    locked: boolean;
    /** The Keystore could not say whether there is a PIN. */
    storeFailed: boolean;
    /** Android's biometric or credential prompt is up. */
    prompting: boolean;
    /** What will be carried out on unlocking. */
    pending: Command | null;
    /** The owner has just proved who they are, in order to change or remove the PIN. */
    mayChangePin: boolean;
    methods: Record<QuickMethod, boolean>;
    waitUntil: number | null;
}

export const INITIAL_LOCK: LockState = {
    hasPin: true,
    locked: true,
    storeFailed: false,
    prompting: false,
    pending: null,
    mayChangePin: false,
    methods: { device: false, biometric: false },
    waitUntil: null,
};
