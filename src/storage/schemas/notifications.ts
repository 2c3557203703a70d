import * as v from 'valibot';
import { count, flag, oneOf, orNull, perApp } from './fields';

export const HIDDEN_MODES = ['suppress', 'generic'] as const;

export type HiddenMode = (typeof HIDDEN_MODES)[number];

export const NOTIFICATION_SCHEMAS = {
    notifications: v.object({
        filterEnabled: flag,
        hiddenMode: oneOf(HIDDEN_MODES, 'generic'),
        hiddenToday: count,
        counterDate: orNull(v.pipe(v.string(), v.isoDate())),
    }),
    notificationRules: v.object({
        rules: perApp(
            v.object({ allowed: flag, label: v.fallback(v.string(), ''), updatedAt: v.fallback(v.string(), '') }),
        ),
    }),
};
