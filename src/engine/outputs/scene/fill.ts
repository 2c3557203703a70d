import type { Tint } from '../../../storage/documents';
import { MAX_COVER, onMarks, type Profile } from '../../protection/profile';
import { patternTile } from './patterns';
import type { Fill, Paint, Pattern, Surround, Tile } from './types';

export const TINT_COLORS: Record<Tint, string> = { black: '#000000', warm: '#1a0d00' };

export const CLEAR: Fill = { ground: { color: TINT_COLORS.black, alpha: 0 }, pattern: null };

/** What a profile is drawn on. */
export interface Canvas {
    cap: number;
    windowAlpha: number;
    placing: number;
}

/** Rescales for the window's own alpha, so that 60 % shows as 60 %. */
const paint = (color: string, alpha: number, { cap, windowAlpha }: Canvas): Paint => ({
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
    const color = TINT_COLORS[profile.tint];
    const tile = profile.pattern && patternTile(profile.pattern.patternId, profile.pattern.density);
    return {
        ground: paint(color, profile.dim / 100, canvas),
        pattern: tile && placed(tile, paint(color, onMarks(profile) / 100, canvas), canvas),
    };
}

/** Cover at the cap. Under a lower cap plain black leaves text readable, so a second tone breaks it up. */
function surroundFill(canvas: Canvas): Fill {
    return {
        ground: paint(TINT_COLORS.black, 1, canvas),
        pattern:
            canvas.cap < MAX_COVER / 100 ? placed(patternTile('specks', 4), paint('#383838', 1, canvas), canvas) : null,
    };
}

/** What a profile paints: over the whole screen, or in the band and around it. */
export function profileFills(profile: Profile, canvas: Canvas): { fill: Fill; surround: Surround | null } {
    if (profile.shape === 'whole') {
        return { fill: layersFill(profile, canvas), surround: null };
    }
    const takesTouches = profile.shape === 'blackout';
    const surround = surroundFill(takesTouches ? { ...canvas, cap: MAX_COVER / 100, windowAlpha: 1 } : canvas);
    return {
        fill: layersFill(profile.dim > 0 ? { ...profile, pattern: null } : profile, canvas),
        surround: { surround, hairline: paint('#8a919c', 1, canvas), takesTouches },
    };
}
