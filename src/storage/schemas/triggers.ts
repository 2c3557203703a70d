import * as v from 'valibot';
import { between, flag, oneOf, orNull, whole } from './fields';
import { RANGES } from './ranges';

export const TILT_ACTIONS = ['guard', 'dimMax', 'pattern'] as const;
export const PANIC_ACTIONS = ['dim', 'fakeCrash'] as const;
export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export const RELEASES = ['doubleTap', 'longPress'] as const;

export type PanicAction = (typeof PANIC_ACTIONS)[number];
export type Release = (typeof RELEASES)[number];

export const TRIGGER_SCHEMAS = {
    tilt: v.object({
        enabled: flag,
        angleDeg: whole(RANGES.angleDeg, 30),
        holdMs: whole(RANGES.holdMs, 500),
        action: oneOf(TILT_ACTIONS, 'dimMax'),
        sideways: flag,
        /** "Keep one angle": the reading angle changes only when the user sets it. */
        keepAngle: flag,
        /** The reading angle that the user last set. A roll beyond ±90° means that the glass faces down. */
        baselinePitch: orNull(between(-90, 90)),
        baselineRoll: v.fallback(between(-180, 180), 0),
    }),
    panic: v.object({
        enabled: flag,
        action: oneOf(PANIC_ACTIONS, 'dim'),
        sensitivity: oneOf(SENSITIVITIES, 'medium'),
        release: oneOf(RELEASES, 'doubleTap'),
    }),
    /** In epoch milliseconds, so that it outlasts a reboot. */
    snooze: v.object({ until: orNull(v.pipe(v.number(), v.minValue(0))) }),
};
