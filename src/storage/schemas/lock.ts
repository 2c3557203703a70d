import * as v from 'valibot';
import { count, flag, oneOf, orNull } from './fields';

export const LOCK_METHODS = ['none', 'device', 'biometric'] as const;

export type LockMethod = (typeof LOCK_METHODS)[number];

export const LOCK_SCHEMAS = {
    lock: v.object({
        method: oneOf(LOCK_METHODS, 'none'),
        /** The Keystore is the truth. This copy decides only when the Keystore cannot be asked. */
        pinSet: flag,
        failedAttempts: count,
        /** When the wait began, in ms since boot. */
        waitFrom: orNull(v.pipe(v.number(), v.minValue(0))),
    }),
};
