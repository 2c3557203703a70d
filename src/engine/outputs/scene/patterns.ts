import type { PatternId } from '../../../storage/documents';
import type { Shape, Tile } from './types';

const rect = (x: number, y: number, width: number, height: number): Shape => ({ kind: 'rect', x, y, width, height });
const dash = (x: number, y: number): Shape => ({ kind: 'pill', x, y, width: 12, height: 5 });

/** The Textured surround. Every other row is shifted by half a step, so its dash crosses the tile's edge. */
export const DASHES: Tile = { size: 20, shapes: [dash(4, 2), dash(-6, 12), dash(14, 12)] };

const SPECKS = 200;
/** Each speck takes the emptiest of this many random places. More would line the specks up, and fewer would clump them. */
const TRIES = 8;
const SEED = 20_251;
const MODULUS = 2_147_483_647;
/** As shares of the tile's side. */
const SPECK_RADIUS = { least: 0.017, spread: 0.011 };

interface Speck {
    x: number;
    y: number;
    radius: number;
}

/** Across the tile's edge, where that way is shorter. */
const apart = (a: number, b: number) => 0.5 - Math.abs(0.5 - Math.abs(a - b));

function scatter(): Speck[] {
    let seed = SEED;
    const random = () => (seed = (seed * 48_271) % MODULUS) / MODULUS;
    const specks: Speck[] = [];
    while (specks.length < SPECKS) {
        let best = { x: 0, y: 0, room: -1 };
        for (let tried = 0; tried < TRIES; tried++) {
            const [x, y] = [random(), random()];
            const room = specks.reduce((least, at) => Math.min(least, apart(at.x, x) ** 2 + apart(at.y, y) ** 2), 1);
            best = room > best.room ? { x, y, room } : best;
        }
        specks.push({ x: best.x, y: best.y, radius: SPECK_RADIUS.least + SPECK_RADIUS.spread * random() });
    }
    return specks;
}

/** Small round specks, with no order and no clumps. One that crosses an edge comes in again at the other. */
function grain(size: number): Tile {
    const dp = (share: number) => Math.round(10 * share * size) / 10;
    const copies = (at: number, radius: number) => [at - 1, at, at + 1].filter(to => to > -radius && to < 1 + radius);
    const shapes = scatter().flatMap(({ x, y, radius }) =>
        copies(x, radius).flatMap(left =>
            copies(y, radius).map((top): Shape => ({ kind: 'circle', x: dp(left), y: dp(top), radius: dp(radius) })),
        ),
    );
    return { size, shapes };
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
