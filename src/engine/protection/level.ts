import { RANGES } from '../../storage/documents';
import { LIGHTEST } from './profile';
import type { Resting } from './resting';

const STEP = 8;

/** What the quick controls adjust, in percent, with the values that Lighter and Darker would give. */
export interface Level {
    layer: 'dim' | 'pattern';
    /** The private app whose own cover it is, if it is not the usual one. */
    app: string | undefined;
    value: number;
    lighter: number;
    darker: number;
    window: boolean;
}

export function levelOf({ profile, ownedBy, mode }: Resting, cap: number): Level | null {
    if (!profile) {
        return null;
    }
    const alone = mode === 'pattern' && profile.pattern;
    const darkest = Math.min(cap, (alone ? RANGES.soloOpacity : RANGES.intensity).max);
    const value = Math.min(darkest, alone ? alone.opacity : profile.dim);
    return {
        layer: alone ? 'pattern' : 'dim',
        app: ownedBy,
        value,
        lighter: Math.max(value - STEP, Math.min(value, LIGHTEST)),
        darker: Math.min(value + STEP, darkest),
        window: profile.shape !== 'whole',
    };
}
