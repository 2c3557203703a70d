import type { PatternId, Tint } from '../../../storage/documents';
import { patternTile } from './patterns';
import type { Fill, Paint, Pattern, Tile } from './types';

/** The screen never turns fully black. */
export const MAX_ALPHA = 0.92;

export const TINT_COLORS: Record<Tint, string> = { black: '#000000', warm: '#1a0d00' };

/** Black marks do almost nothing over dark apps. */
const DARK_MARK = '#545454';
/** Slate in dark mode, so that the band's own grey marks show where it lies. */
const SURROUND_MARKS = { light: '#4d4d4d', dark: '#50668f' };
const SURROUND_DENSITY = 4;

/** What to draw, in percent. */
export interface Layers {
    dim: number;
    tint: Tint;
    pattern: { patternId: PatternId; density: number; opacity: number } | null;
}

/** What it is drawn on. */
export interface Canvas {
    cap: number;
    windowAlpha: number;
    dark: boolean;
    shift: number;
}

/** Rescales for the window's own alpha, so that 60 % shows as 60 %. */
const paint = (color: string, alpha: number, { cap, windowAlpha }: Canvas): Paint => ({
    color,
    alpha: Math.min(alpha, cap) / windowAlpha || 0,
});

/** Irrational steps spread successive offsets evenly over the tile, against burn-in. */
const placed = (tile: Tile, mark: Paint, { shift }: Canvas): Pattern => ({
    tile,
    mark,
    offsetX: Math.floor(((shift * 0.754878) % 1) * tile.size),
    offsetY: Math.floor(((shift * 0.56984) % 1) * tile.size),
});

export function layersFill({ dim, tint, pattern }: Layers, canvas: Canvas): Fill {
    const color = TINT_COLORS[tint];
    return {
        ground: paint(color, dim / 100, canvas),
        pattern:
            pattern &&
            placed(
                patternTile(
                    canvas.dark && pattern.patternId === 'noise' ? 'specks' : pattern.patternId,
                    pattern.density,
                ),
                paint(canvas.dark ? DARK_MARK : color, (dim + pattern.opacity) / 100, canvas),
                canvas,
            ),
    };
}

/** Cover at the cap. Under a lower cap plain black leaves text readable, so a second tone breaks it up. */
export function surroundFill(canvas: Canvas): Fill {
    const mark = paint(SURROUND_MARKS[canvas.dark ? 'dark' : 'light'], 1, canvas);
    return {
        ground: paint(TINT_COLORS.black, 1, canvas),
        pattern: canvas.cap < MAX_ALPHA ? placed(patternTile('specks', SURROUND_DENSITY), mark, canvas) : null,
    };
}
