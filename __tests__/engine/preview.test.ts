import { PACKAGES } from '../../dev/phone';
import { intensityLimit, opacityLimit, previewPainting } from '../../src/engine/outputs/scene/preview';
import { guardProfile } from '../../src/engine/protection/resting';
import { alphas, GUARD_ON, openPhone } from './phones';

const PLACE = { x: 17, y: 203, band: { top: 40, height: 80 } };
const NOTHING = { color: '#000000', alpha: 0 };

const previewOn = phone => previewPainting(phone.engineState(), guardProfile(phone.engineState()), PLACE);

/** Each tone of a painting as it reaches the eye: gaps and marks, in the band and around it, then the hairline. */
function tones({ fill, band, windowAlpha }) {
    const seen = (paint, alpha = windowAlpha) => ({ ...paint, alpha: paint.alpha * alpha });
    const pair = ({ ground, pattern }, alpha) => [seen(ground, alpha), seen(pattern?.mark ?? ground, alpha)];
    const around = band ? [...pair(band.surround, band.takesTouches ? 1 : windowAlpha), seen(band.hairline)] : [];
    return [...pair(fill, windowAlpha), ...around];
}

/** Red, green and blue over a black app and over a white one, through these paints from the lowest up. */
const through = (...paints) =>
    [0, 255].flatMap(app =>
        [1, 3, 5].map(at =>
            paints.reduce(
                (level, { color, alpha }) => level * (1 - alpha) + parseInt(color.slice(at, at + 2), 16) * alpha,
                app,
            ),
        ),
    );

describe.each([true, false])('with the guard on: %s', guardEnabled => {
    test.each([
        ['the default', 'both', {}],
        ['a warm dim', 'dim', { dim: { tint: 'warm' } }],
        ['a dim past the limit', 'both', { dim: { intensity: 90 } }],
        ['a dim that needs no easing', 'both', { dim: { intensity: 10 } }],
        ['a faint dim under bold marks', 'both', { dim: { intensity: 15 }, pattern: { opacity: 50 } }],
        ['a pattern alone', 'pattern', { pattern: { opacity: 40 } }],
        ['the Textured window', 'both', { cover: { shape: 'window' } }],
        ['the Black window', 'both', { cover: { shape: 'blackout' } }],
    ])('a preview of %s looks as it does over another app', async (_, mode, settings) => {
        const phone = await openPhone({ guard: { guardEnabled, mode }, ...settings });
        const [gaps, marks] = guardEnabled ? tones(phone.state.scene) : [NOTHING, NOTHING];
        const previewed = tones(previewOn(phone)).flatMap((tone, i) => through(tone, i === 1 ? marks : gaps));

        await phone.act(() => phone.app.send('on'));
        await phone.act(() => phone.openApp(PACKAGES.messages));
        const real = tones(phone.state.scene).flatMap(tone => through(tone));
        expect(previewed).toEqual(real.map(level => expect.closeTo(level, 0)));
    });
});

test('a preview’s marks lie under those of the real cover', async () => {
    const phone = await openPhone({ guard: { guardEnabled: true, mode: 'pattern' }, pattern: { opacity: 40 } });
    const { tile, offsetX, offsetY } = previewOn(phone).fill.pattern;
    expect(phone.state.scene.fill.pattern).toMatchObject({ tile, offsetX: offsetX + 17, offsetY: offsetY + 203 });
});

test('a preview shows the layer that the shortcut added', async () => {
    const phone = await openPhone({ guard: { guardEnabled: true, mode: 'dim' }, app: { shortcutTool: 'pattern' } });
    expect(previewOn(phone).fill.pattern).toBeNull();
    await phone.act(() => phone.tapTile());
    expect(previewOn(phone).fill.pattern).not.toBeNull();
});

test('during Side check the real cover is the band’s, everywhere, and a preview adds nothing', async () => {
    const phone = await openPhone({ ...GUARD_ON, cover: { shape: 'window' } });
    const end = await phone.act(() => phone.app.guard.beginSideCheck());
    expect([alphas(phone.state.scene), phone.state.scene.band]).toEqual([[0.72], null]);
    expect(alphas(previewOn(phone))).toEqual([0]);
    await phone.act(end);
    expect(alphas(phone.state.scene)).toEqual([0.25]);
});

test.each([
    [16, 'both', 80, 20],
    [16, 'pattern', 80, 80],
    [11, 'both', 92, 32],
])('on Android %d in %s the sliders clip at %d and %d', async (android, mode, intensity, opacity) => {
    const state = (await openPhone({ guard: { mode }, dim: { intensity: 60 } }, { android })).engineState();
    expect([intensityLimit(state), opacityLimit(state)]).toEqual([intensity, opacity]);
});
