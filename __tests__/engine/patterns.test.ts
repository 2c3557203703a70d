import { patternTile } from '../../src/engine/outputs/scene/patterns';
import { PATTERN_IDS } from '../../src/storage/documents';

function inside(shape, x, y) {
    if (shape.kind === 'rect') {
        return x >= shape.x && x < shape.x + shape.width && y >= shape.y && y < shape.y + shape.height;
    }
    if (shape.kind === 'circle') {
        return Math.hypot(x - shape.x, y - shape.y) < shape.radius;
    }
    return shape.points.every(([ax, ay], i) => {
        const [bx, by] = shape.points[(i + 1) % shape.points.length];
        return (bx - ax) * (y - ay) - (by - ay) * (x - ax) > 0;
    });
}
const marked = ({ size, shapes }, x, y) => shapes.some(shape => inside(shape, x % size, y % size));
const points = size =>
    Array.from({ length: 64 * 64 }, (_, i) => [
        (((i % 64) + 0.31) * size) / 64,
        ((Math.floor(i / 64) + 0.43) * size) / 64,
    ]);

/** Each pattern as an endless plane. Dots and Noise are checked below. */
const PLANES = {
    lines: (x, _, size) => x % size < size / 2,
    fineLines: (x, _, size) => x % size < size * 0.375,
    grid: (x, y, size) => Math.min(x % size, y % size) < size / 4,
    diagonal: (x, y, size) => (x + y) % size < size / 2,
};
const atEachDensity = ids => ids.flatMap(id => [1, 2, 3, 4, 5].map(density => [id, density]));

test.each(atEachDensity(Object.keys(PLANES)))('%s at density %d runs on across its edges', (id, density) => {
    const tile = patternTile(id, density);
    const wrong = points(3 * tile.size).filter(([x, y]) => marked(tile, x, y) !== PLANES[id](x, y, tile.size));
    expect(wrong).toEqual([]);
});

test.each(atEachDensity(['dots', 'noise']))('%s at density %d leaves no speck cut by an edge', (id, density) => {
    const tile = patternTile(id, density);
    const rims = tile.shapes.flatMap(({ x, y, radius }) =>
        [0, 1, 2, 3, 4, 5].map(turn => [x + 0.95 * radius * Math.cos(turn), y + 0.95 * radius * Math.sin(turn)]),
    );
    expect(rims.filter(([x, y]) => !marked(tile, x + tile.size, y + tile.size))).toEqual([]);
});

test.each(PATTERN_IDS)('%s marks a third to a half of the screen, more finely at each density', id => {
    const tiles = [1, 2, 3, 4, 5].map(density => patternTile(id, density));
    tiles.forEach((tile, i) => {
        const share = points(tile.size).filter(([x, y]) => marked(tile, x, y)).length / 64 ** 2;
        expect(share).toBeGreaterThan(0.33);
        expect(share).toBeLessThan(0.53);
        expect(Number.isInteger(tile.size)).toBe(true);
        expect(tile.size).toBeLessThan(tiles[i - 1]?.size ?? Infinity);
    });
});

test('regular marks are about the size of letters at density 3', () => {
    for (const id of Object.keys(PLANES)) {
        expect(patternTile(id, 3).size).toBeGreaterThanOrEqual(16);
        expect(patternTile(id, 3).size).toBeLessThanOrEqual(28);
    }
});

test('Noise is an even grain: small round specks, with no patch darker or barer than the rest', () => {
    const tile = patternTile('noise', 3);
    expect(tile.shapes.filter(({ kind, radius }) => kind !== 'circle' || radius > 2)).toEqual([]);
    const patch = tile.size / 4;
    for (let i = 0; i < 16; i++) {
        const [left, top] = [(i % 4) * patch, Math.floor(i / 4) * patch];
        const share = points(patch).filter(([x, y]) => marked(tile, left + x, top + y)).length / 64 ** 2;
        expect(Math.abs(share - 0.4)).toBeLessThan(0.06);
    }
});

test('Noise is the same in every process', () => {
    jest.isolateModules(() => {
        const again = require('../../src/engine/outputs/scene/patterns').patternTile('noise', 3);
        expect(again).not.toBe(patternTile('noise', 3));
        expect(again).toEqual(patternTile('noise', 3));
    });
});
