import type { Tint } from '../../../storage/documents';
import { MAX_COVER, onMarks, type Profile } from '../../protection/profile';
import { DASHES, patternTile } from './patterns';
import type { Fill, Paint, Pattern, Surround, Tile } from './types';

export const TINT_COLORS: Record<Tint, string> = { black: '#000000', warm: '#1a0d00' };

export const CLEAR: Fill = { ground: { color: TINT_COLORS.black, alpha: 0 }, pattern: null };

const DASH_COLOR = '#383838';
const HAIRLINE_COLOR = '#8a919c';
/** Marks cannot pass the cap, so near it the gaps stay this much lighter: the least that still shows a pattern. */
const FAINTEST_MARKS = 0.02;
const UNLIMITED = { cap: 1, windowAlpha: 1 };

/** What a profile is drawn on. */
export interface Canvas {
    cap: number;
    windowAlpha: number;
    placing: number;
}

/** Rescales for the window's own alpha, so that 60 % shows as 60 %. */
const paint = (color: string, alpha: number, { cap, windowAlpha }: Omit<Canvas, 'placing'>): Paint => ({
    color,
    alpha: Math.min(alpha, cap) / windowAlpha || 0,
});

/** Irrational steps spread successive offsets evenly over the tile, against burn-in. */
const placed = (tile: Tile, mark: Paint, { placing }: Canvas): Pattern => ({
    tile,
    mark,
    offsetX: Math.floor(((placing * 0.754878) % 1) * tile.size),
    offsetY: Math.floor(((placing * 0.56984) % 1) * tile.size),
});

function layersFill(profile: Profile, canvas: Canvas): Fill {
    const { dim, tint, pattern } = profile;
    const tone = (alpha: number) => paint(TINT_COLORS[tint], alpha, canvas);
    if (!pattern) {
        return { ground: tone(dim / 100), pattern: null };
    }
    return {
        ground: tone(Math.max(0, Math.min(dim / 100, canvas.cap - FAINTEST_MARKS))),
        pattern: placed(patternTile(pattern.patternId, pattern.density), tone(onMarks(profile) / 100), canvas),
    };
}

/** Under a lower cap plain black leaves text readable, so either dashes break it up or the black takes touches. */
function surroundOf({ shape }: Profile, canvas: Canvas): Surround {
    const limited = canvas.cap < MAX_COVER / 100;
    const takesTouches = limited && shape === 'blackout';
    const ground = paint(TINT_COLORS.black, MAX_COVER / 100, takesTouches ? UNLIMITED : canvas);
    const pattern = limited && !takesTouches ? placed(DASHES, paint(DASH_COLOR, 1, canvas), canvas) : null;
    return { surround: { ground, pattern }, hairline: paint(HAIRLINE_COLOR, 1, canvas), takesTouches };
}

/** What a profile paints: over the whole screen, or in the band and around it. */
export function profileFills(profile: Profile, canvas: Canvas): { fill: Fill; surround: Surround | null } {
    return {
        fill: layersFill(profile, canvas),
        surround: profile.shape === 'whole' ? null : surroundOf(profile, canvas),
    };
}
