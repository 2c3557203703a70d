import { PACKAGES } from '../../dev/phone';
import { alphas, EVERYTHING, GUARD_ON, phoneIn } from './phones';

const FULL = { granted: EVERYTHING };

const covered = (settings = {}, options = {}) => phoneIn(PACKAGES.messages, { ...GUARD_ON, ...settings }, options);
const guarded = (mode, intensity, opacity, options) =>
    covered(
        { guard: { guardEnabled: true, mode }, dim: { intensity }, pattern: { patternId: 'grid', opacity } },
        options,
    );

describe('alphas', () => {
    test.each([
        [11, 'both', 60, 10, [0.6, 0.7]],
        [16, 'both', 60, 10, [0.6, 0.7]],
        [16, 'dim', 60, 10, [0.6]],
        [16, 'dim', 90, 10, [0.8]],
        [16, 'pattern', 60, 35, [0, 0.35]],
        [11, 'both', 90, 60, [0.9, 0.92]],
        [16, 'both', 70, 60, [0.7, 0.8]],
    ])('Android %d, %s, dim %d, opacity %d shows %j', async (android, mode, intensity, opacity, expected) => {
        expect(alphas((await guarded(mode, intensity, opacity, { android })).state.scene)).toEqual(expected);
    });

    test.each([78, 79, 80, 85, 90])('at intensity %d the gaps give way just enough to show the pattern', async dim => {
        expect(alphas((await guarded('both', dim, 5)).state.scene)).toEqual([0.78, 0.8]);
    });

    test('user report: red-moon: one window within the limit leaves the home screen touchable', async () => {
        const phone = await guarded('both', 90, 60);
        await phone.act(() => phone.openApp(PACKAGES.launcher));
        expect(phone.state.scene.windowAlpha).toBe(0.8);
        expect(phone.touches).toBe('passes');
    });

    test('a pattern alone has an opacity of its own', async () => {
        const phone = await covered();
        await phone.act(() => phone.app.guard.setMode('pattern'));
        expect(alphas(phone.state.scene)).toEqual([0, 0.4]);
        await phone.act(() => phone.app.settings.save('pattern', { soloOpacity: 20 }));
        expect(alphas(phone.state.scene)).toEqual([0, 0.2]);
        await phone.act(() => phone.app.guard.setMode('both'));
        expect(alphas(phone.state.scene)).toEqual([0.72, 0.77]);
    });

    test('a dim of nothing leaves no window', async () => {
        expect((await guarded('dim', 0, 10)).state.scene).toBeNull();
    });
});

describe('colours', () => {
    test('Warm is #1a0d00', async () => {
        const { ground, pattern } = (await covered({ dim: { tint: 'warm' } })).state.scene.fill;
        expect([ground.color, pattern.mark.color]).toEqual(['#1a0d00', '#1a0d00']);
    });

    test('the default only darkens, and is the same under either system theme', async () => {
        const phone = await covered({}, { dark: false });
        const { fill } = phone.state.scene;
        expect([fill.ground.color, fill.pattern.mark.color]).toEqual(['#000000', '#000000']);
        await phone.act(() => phone.configure({ dark: true }));
        expect(phone.state.scene.fill).toEqual(fill);
    });
});

describe('the reading window', () => {
    const sceneOf = async (shape, options = {}, settings = {}) =>
        (await covered({ cover: { shape }, ...settings }, options)).state.scene;

    test('the band is the dim alone, between lighter hairlines', async () => {
        const scene = await sceneOf('window');
        expect(alphas(scene)).toEqual([0.72]);
        expect(scene.band.hairline).toEqual({ color: '#8a919c', alpha: 1 });
    });

    test('in Pattern mode the band keeps the pattern', async () => {
        const settings = { guard: { guardEnabled: true, mode: 'pattern' }, pattern: { opacity: 30 } };
        expect(alphas(await sceneOf('window', {}, settings))).toEqual([0, 0.3]);
    });

    test('Textured is staggered grey dashes at the limit, and passes touches', async () => {
        const scene = await sceneOf('window');
        const { surround, takesTouches } = scene.band;
        expect([alphas(scene, surround), takesTouches]).toEqual([[0.8, 0.8], false]);
        expect(surround.pattern.mark.color).toBe('#383838');
        const { size, shapes } = surround.pattern.tile;
        const [first] = shapes;
        expect([size, first.kind, first.width, first.height]).toEqual([20, 'pill', 12, 5]);
        expect(shapes.map(({ x, y }) => `${x - first.x} ${y - first.y}`)).toEqual(['0 0', '-10 10', '10 10']);
    });

    test('Black takes touches in order to reach 0.92 under the limit', async () => {
        const scene = await sceneOf('blackout');
        expect(scene.band.takesTouches).toBe(true);
        expect(scene.band.surround).toEqual({ ground: { color: '#000000', alpha: 0.92 }, pattern: null });
        expect(alphas(scene)).toEqual([0.72]);
    });

    test.each([
        ['window', { android: 11 }],
        ['blackout', { android: 11 }],
        ['window', FULL],
        ['blackout', FULL],
    ])('with a cap of 0.92, %s is plain black and passes touches (%j)', async (shape, options) => {
        const scene = await sceneOf(shape, options);
        expect([alphas(scene, scene.band.surround), scene.band.takesTouches]).toEqual([[0.92], false]);
    });
});

test('the pattern lies somewhere new each time it is shown, and keeps still under a slider', async () => {
    const phone = await phoneIn(PACKAGES.messages, { ...GUARD_ON, pattern: { patternId: 'fineLines', density: 5 } });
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
