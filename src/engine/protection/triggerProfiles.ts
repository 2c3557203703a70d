import { RANGES } from '../../storage/documents';
import type { State } from '../state';
import type { Panic } from './panic';
import { MAX_COVER, MAXIMUM, modeProfile, NOTICEABLE, onMarks, orDefaultDim, type Profile } from './profile';

/** A tilt always adds cover: its own layers on top of what is beneath or, where that would change little, the maximum. */
export function tiltProfile(state: State, beneath: Profile | null, cap: number): Profile {
    const { tilt, guard } = state.settings;
    const own =
        tilt.action === 'guard'
            ? orDefaultDim(modeProfile(state.settings, guard.mode))
            : { ...modeProfile(state.settings, 'pattern'), shape: 'whole' as const };
    const under = beneath ?? { ...own, dim: 0, pattern: null };
    const bolder = (under.pattern?.opacity ?? 0) > (own.pattern?.opacity ?? 0) ? under : own;
    const joined = { ...own, dim: Math.max(own.dim, under.dim), pattern: bolder.pattern };
    const gain = Math.max(Math.min(cap, joined.dim) - under.dim, Math.min(cap, onMarks(joined)) - onMarks(under));
    const closesWindow = own.shape !== 'whole' || under.shape !== 'whole';
    return tilt.action === 'dimMax' || closesWindow || gain < NOTICEABLE ? MAXIMUM : joined;
}

/** Panic Dim is 90 %, or as dark as the darkest part of what it replaces. */
export function panicProfile({ action }: Panic, beneath: Profile | null, cap: number): Profile {
    if (action === 'fakeCrash') {
        return { ...MAXIMUM, dim: 100, lowBacklight: false };
    }
    const darkest = beneath
        ? { whole: Math.min(cap, onMarks(beneath)), window: cap, blackout: MAX_COVER }[beneath.shape]
        : 0;
    return { ...MAXIMUM, dim: Math.max(RANGES.intensity.max, darkest), lowBacklight: beneath?.lowBacklight ?? false };
}
