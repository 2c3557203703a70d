import { PACKAGES } from '../../dev/phone';
import { patternTile } from '../../src/engine/outputs/scene/patterns';
import { intensityLimit, opacityLimit, previewScene } from '../../src/engine/outputs/scene/preview';
import { PATTERN_IDS } from '../../src/storage/documents';
import { alphas, GUARD_ON, openPhone } from './phones';

const guarded = (mode, intensity, opacity, options) =>
    openPhone(
        { guard: { guardEnabled: true, mode }, dim: { intensity }, pattern: { patternId: 'grid', opacity } },
        options,
    );

describe('alphas', () => {
    test.each([
        [11, 'both', 60, 10, [0.6, 0.7]],
        [16, 'both', 60, 10, [0.6, 0.7]],
        [16, 'dim', 60, 10, [0.6]],
        [16, 'pattern', 60, 35, [0, 0.35]],
        [11, 'both', 90, 60, [0.9, 0.92]],
        [16, 'both', 70, 60, [0.7, 0.8]],
        [16, 'both', 90, 60, [0.8, 0.8]],
    ])('Android %d, %s, dim %d, opacity %d shows %j', async (android, mode, intensity, opacity, expected) => {
        const phone = await guarded(mode, intensity, opacity, { android });
        expect(alphas(phone.state.scene)).toEqual(expected);
        expect(alphas(previewScene(phone.engineState(), 'guard'))).toEqual(expected);
    });

    test('user report: red-moon: one window within the limit leaves the home screen touchable', async () => {
        const phone = await guarded('both', 90, 60);
        await phone.act(() => phone.openApp(PACKAGES.launcher));
        expect(phone.state.scene.windowAlpha).toBe(0.8);
        expect(phone.touches).toBe('passes');
    });

    test.each([
        [16, 'both', 80, 20],
        [16, 'pattern', 80, 80],
        [11, 'both', 92, 32],
    ])('on Android %d in %s the sliders clip at %d and %d', async (android, mode, intensity, opacity) => {
        const state = (await guarded(mode, 60, 10, { android })).engineState();
        expect([intensityLimit(state), opacityLimit(state)]).toEqual([intensity, opacity]);
    });

    test("each tab's preview shows its own layer, whatever the mode", async () => {
        expect(alphas(previewScene((await guarded('pattern', 50, 10)).engineState(), 'dim'))).toEqual([0.5]);
        expect(alphas(previewScene((await guarded('dim', 50, 10)).engineState(), 'pattern'))).toEqual([0.5, 0.6]);
    });

    test('a dim of nothing leaves no window', async () => {
        expect((await guarded('dim', 0, 10)).state.scene).toBeNull();
    });
});

describe('colours', () => {
    test('Warm is #1a0d00', async () => {
        const phone = await openPhone({ ...GUARD_ON, dim: { tint: 'warm' } });
        expect(phone.state.scene.fill.ground.color).toBe('#1a0d00');
    });

    test('marks turn grey with the system theme', async () => {
        const phone = await openPhone({ ...GUARD_ON, app: { appearance: 'dark' } });
        expect(phone.state.scene.fill.pattern.mark.color).toBe('#000000');
        await phone.act(() => phone.configure({ dark: true }));
        expect(phone.state.scene.fill.pattern.mark.color).toMatch(/^#([4-6].)\1\1$/);
    });
});

test('the pattern lies somewhere new each time it is shown, and keeps still under a slider', async () => {
    const phone = await openPhone({ ...GUARD_ON, pattern: { patternId: 'fineLines', density: 5 } });
    const offset = () => phone.state.scene.fill.pattern.offsetX;
    for (let i = 0; i < 20; i++) {
        const before = offset();
        await phone.act(() => phone.app.settings.adjust('dim', { intensity: 30 + i }));
        expect(offset()).toBe(before);
        await phone.act(() => (i % 2 ? phone.app.send('off') : phone.screenOff()));
        await phone.act(() => (i % 2 ? phone.app.send('on') : phone.unlock()));
        expect(offset()).not.toBe(before);
    }
});

describe('tiles', () => {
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

    /** Each pattern as an endless plane. Dots and Noise are whole shapes within the tile, checked below. */
    const PLANES = {
        lines: (x, _, size) => x % size < size / 2,
        fineLines: (x, _, size) => x % size < size * 0.375,
        grid: (x, y, size) => Math.min(x % size, y % size) < size * 0.3,
        diagonal: (x, y, size) => (x + y) % size < size / 2,
    };
    const atEachDensity = ids => ids.flatMap(id => [1, 2, 3, 4, 5].map(density => [id, density]));

    test.each(atEachDensity(Object.keys(PLANES)))('%s at density %d runs on across its edges', (id, density) => {
        const tile = patternTile(id, density);
        const wrong = points(3 * tile.size).filter(([x, y]) => marked(tile, x, y) !== PLANES[id](x, y, tile.size));
        expect(wrong).toEqual([]);
    });

    test.each(atEachDensity(['dots', 'noise', 'specks']))(
        '%s at density %d has no shape cut by an edge',
        (id, density) => {
            const { size, shapes } = patternTile(id, density);
            for (const { x, y, radius = 0, width = radius, height = radius } of shapes) {
                expect(Math.min(x, y) - radius).toBeGreaterThanOrEqual(0);
                expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(size);
            }
        },
    );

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

    test('marks are about the size of letters at density 3', () => {
        expect(Math.min(...patternTile('noise', 3).shapes.map(shape => shape.width))).toBe(8);
        for (const id of Object.keys(PLANES)) {
            expect(patternTile(id, 3).size).toBeGreaterThanOrEqual(16);
            expect(patternTile(id, 3).size).toBeLessThanOrEqual(28);
        }
    });

    test('Noise is the same in every process', () => {
        jest.isolateModules(() => {
            const again = require('../../src/engine/outputs/scene/patterns').patternTile('noise', 3);
            expect(again).not.toBe(patternTile('noise', 3));
            expect(again).toEqual(patternTile('noise', 3));
        });
    });
});
