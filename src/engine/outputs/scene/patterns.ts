import type { PatternId } from '../../../storage/documents';
import type { Shape, Tile } from './types';

const rect = (x: number, y: number, width: number, height: number): Shape => ({ kind: 'rect', x, y, width, height });
const dash = (x: number, y: number): Shape => ({ kind: 'pill', x, y, width: 12, height: 5 });

/** The Textured surround. Every other row is shifted by half a step, so its dash crosses the tile's edge. */
export const DASHES: Tile = { size: 20, shapes: [dash(4, 2), dash(-6, 12), dash(14, 12)] };

/** Lengths are shares of the distance between neighbours. */
const GRAIN = { columns: 14, rows: 16, stray: 0.55, radius: 0.3, radiusSpread: 0.07, seed: 20_251 };
const MODULUS = 2_147_483_647;

/** Round specks, each strayed a little from a honeycomb, so that they show no order and form no clumps. */
function grain(size: number): Tile {
    const { columns, rows, stray } = GRAIN;
    let { seed } = GRAIN;
    const random = () => (seed = (seed * 48_271) % MODULUS) / MODULUS;
    const dp = (share: number) => Math.round(100 * share * size) / 100;
    const specks = Array.from({ length: columns * rows }, (_, index) => {
        const row = Math.floor(index / columns);
        const x = ((index % columns) + (row % 2) / 2 + stray * random()) / columns;
        const y = row / rows + (stray * random()) / columns;
        const radius = (GRAIN.radius + GRAIN.radiusSpread * random()) / columns;
        // A speck that crosses an edge comes in again at the other.
        const copies = (at: number) => [at - 1, at, at + 1].filter(to => to > -radius && to < 1 + radius).map(dp);
        return copies(x).flatMap(left =>
            copies(y).map((top): Shape => ({ kind: 'circle', x: left, y: top, radius: dp(radius) })),
        );
    });
    return { size, shapes: specks.flat() };
}

/** Each stripe runs well past the tile, so that its ends are cut square by the clip and meet their neighbours. */
function diagonal(size: number): Tile {
    const stripe = (from: number): Shape => ({
        kind: 'polygon',
        points: [
            [from + size, -size],
            [from + 1.5 * size, -size],
            [from - 1.5 * size, 2 * size],
            [from - 2 * size, 2 * size],
        ],
    });
    return { size, shapes: [stripe(0), stripe(size)] };
}

/** `u` is 4 dp at density 3, which makes regular marks about the size of letters. Finer ones hide less. */
const DRAW: Record<PatternId, (u: number) => Tile> = {
    lines: u => ({ size: 7 * u, shapes: [rect(0, 0, 3.5 * u, 7 * u)] }),
    fineLines: u => ({ size: 4 * u, shapes: [rect(0, 0, 1.5 * u, 4 * u)] }),
    grid: u => ({ size: 4 * u, shapes: [rect(0, 0, u, 4 * u), rect(0, 0, 4 * u, u)] }),
    dots: u => ({ size: 4 * u, shapes: [{ kind: 'circle', x: 2 * u, y: 2 * u, radius: 1.5 * u }] }),
    noise: u => grain(12 * u + 12),
    diagonal: u => diagonal(7 * u),
};

const tiles = new Map<string, Tile>();

/** The same object each time, so that comparing and painting scenes can skip it. */
export function patternTile(id: PatternId, density: number): Tile {
    const key = `${id} ${density}`;
    const tile = tiles.get(key) ?? DRAW[id](7 - density);
    tiles.set(key, tile);
    return tile;
}
