import * as v from 'valibot';
import type { Range } from './ranges';

/* Each kind of field falls back alone when what is stored is bad or missing. */

export const flag = v.fallback(v.boolean(), false);
export const count = v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0);
export const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const whole = ({ min, max }: Range, initial: number) =>
    v.fallback(v.pipe(between(min, max), v.integer()), initial);
export const oneOf = <T extends string>(options: readonly T[], initial: NoInfer<T>) =>
    v.fallback(v.picklist(options), initial);
export const orNull = <T>(schema: v.GenericSchema<unknown, T>) => v.fallback(v.nullable(schema), null);

/** Keyed by package name. A bad entry is dropped alone. */
export const perApp = <T>(entry: v.GenericSchema<unknown, T>) =>
    v.fallback(
        v.pipe(
            v.record(v.string(), orNull(entry)),
            v.transform(all =>
                Object.fromEntries(Object.entries(all).filter((pair): pair is [string, T] => pair[1] !== null)),
            ),
        ),
        {},
    );
