import type { PatternId } from '../../storage/documents';
import type { Shape, Tile } from './types';

const NOISE_CELLS = 16;
const NOISE_SEED = 20_251;

const rect = (x: number, y: number, width: number, height: number): Shape => ({ kind: 'rect', x, y, width, height });

/** Half of the cells in each 2 x 2 block are marked, so that no clear patch is as large as a word. */
function noise(cell: number): Tile {
    let seed = NOISE_SEED;
    const random = () => (seed = (seed * 48_271) % 2_147_483_647);
    const shapes: Shape[] = [];
    for (let y = 0; y < NOISE_CELLS * cell; y += 2 * cell) {
        for (let x = 0; x < NOISE_CELLS * cell; x += 2 * cell) {
            const [layout, side] = [random() % 3, (random() % 2) * cell];
            if (layout === 0) {
                shapes.push(rect(x, y + side, 2 * cell, cell));
            } else if (layout === 1) {
                shapes.push(rect(x + side, y, cell, 2 * cell));
            } else {
                shapes.push(rect(x + side, y, cell, cell), rect(x + cell - side, y + cell, cell, cell));
            }
        }
    }
    return { size: NOISE_CELLS * cell, shapes };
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

/** `u` is 4 dp at density 3, which makes marks about the size of letters. Finer ones hinder only the owner. */
const DRAW: Record<PatternId, (u: number) => Tile> = {
    lines: u => ({ size: 7 * u, shapes: [rect(0, 0, 3.5 * u, 7 * u)] }),
    fineLines: u => ({ size: 4 * u, shapes: [rect(0, 0, 1.5 * u, 4 * u)] }),
    grid: u => ({ size: 5 * u, shapes: [rect(0, 0, 1.5 * u, 5 * u), rect(0, 0, 5 * u, 1.5 * u)] }),
    dots: u => ({ size: 4 * u, shapes: [{ kind: 'circle', x: 2 * u, y: 2 * u, radius: 1.5 * u }] }),
    noise: u => noise(2 * u),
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
