import * as v from 'valibot';
import { count, flag, oneOf, orNull, perApp } from './fields';

export const HIDDEN_MODES = ['suppress', 'generic'] as const;
export const HIDE_WHEN = ['always', 'guarded'] as const;

export type HiddenMode = (typeof HIDDEN_MODES)[number];
export type HideWhen = (typeof HIDE_WHEN)[number];

export const NOTIFICATION_SCHEMAS = {
    notifications: v.object({
        filterEnabled: flag,
        hiddenMode: oneOf(HIDDEN_MODES, 'generic'),
        hideWhen: oneOf(HIDE_WHEN, 'always'),
        /** When hiding last began, in epoch milliseconds. Null while the filter waits for the guard. */
        hidingSince: v.fallback(v.nullable(count), 0),
        hiddenToday: count,
        counterDate: orNull(v.pipe(v.string(), v.isoDate())),
        /** Of the latest notifications hidden that day, so that a new process does not count their updates. */
        fingerprints: v.fallback(v.array(v.pipe(v.number(), v.safeInteger(), v.minValue(1))), []),
    }),
    notificationRules: v.object({
        rules: perApp(
            v.object({
                allowed: flag,
                label: v.fallback(v.string(), ''),
                /** When the user last chose. Empty for an app that is only remembered. */
                updatedAt: v.fallback(v.string(), ''),
                /** Whether it had a launcher icon when last seen. Release 1.0 did not note it. */
                launchable: v.fallback(v.optional(v.boolean()), undefined),
            }),
        ),
    }),
};
