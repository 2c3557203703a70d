import type { PatternId } from '../../../storage/documents';
import type { Shape, Tile } from './types';

type TileId = PatternId | 'specks';

const NOISE_CELLS = 16;
const NOISE_SEED = 20_251;

const rect = (x: number, y: number, width: number, height: number): Shape => ({ kind: 'rect', x, y, width, height });

/** Marks every 2 x 2 block of cells in a seeded way, so that no clear patch is as large as a word. */
function scatter(cell: number, block: (x: number, y: number, pick: (choices: number) => number) => Shape[]): Tile {
    let seed = NOISE_SEED;
    const pick = (choices: number) => (seed = (seed * 48_271) % 2_147_483_647) % choices;
    const corners = Array.from({ length: NOISE_CELLS / 2 }, (_, index) => 2 * cell * index);
    return { size: NOISE_CELLS * cell, shapes: corners.flatMap(y => corners.flatMap(x => block(x, y, pick))) };
}

/** Two cells of each block: a row, a column or a diagonal. */
const noise = (cell: number) =>
    scatter(cell, (x, y, pick) => {
        const [layout, side] = [pick(3), pick(2) * cell];
        if (layout === 2) {
            return [rect(x + side, y, cell, cell), rect(x + cell - side, y + cell, cell, cell)];
        }
        return [layout === 0 ? rect(x, y + side, 2 * cell, cell) : rect(x + side, y, cell, 2 * cell)];
    });

/** One cell of each block. When the marks are the lighter tone, that hides more than two, and is darker. */
const specks = (cell: number) =>
    scatter(cell, (x, y, pick) => [rect(x + pick(2) * cell, y + pick(2) * cell, cell, cell)]);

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

/** `u` is 4 dp at density 3, which makes marks about the size of letters. Finer ones hinder only the owner. */
const DRAW: Record<TileId, (u: number) => Tile> = {
    lines: u => ({ size: 7 * u, shapes: [rect(0, 0, 3.5 * u, 7 * u)] }),
    fineLines: u => ({ size: 4 * u, shapes: [rect(0, 0, 1.5 * u, 4 * u)] }),
    grid: u => ({ size: 5 * u, shapes: [rect(0, 0, 1.5 * u, 5 * u), rect(0, 0, 5 * u, 1.5 * u)] }),
    dots: u => ({ size: 4 * u, shapes: [{ kind: 'circle', x: 2 * u, y: 2 * u, radius: 1.5 * u }] }),
    noise: u => noise(2 * u),
    specks: u => specks(2 * u),
    diagonal: u => diagonal(7 * u),
};

const tiles = new Map<string, Tile>();

/** The same object each time, so that comparing and painting scenes can skip it. */
export function patternTile(id: TileId, density: number): Tile {
    const key = `${id} ${density}`;
    const tile = tiles.get(key) ?? DRAW[id](7 - density);
    tiles.set(key, tile);
    return tile;
}
