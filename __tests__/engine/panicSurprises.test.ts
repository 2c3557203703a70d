import { PACKAGES, WATCHDOG_MS } from '../../dev/phone';
import { armed, longPress, panicking } from './panics';
import { alphas, doubleTap, EVERYTHING, GUARD_ON, phoneIn, shake, tap, tiltBy } from './phones';

const PANIC_TILE = { app: { shortcutTool: 'panicDim' } };

describe('a call', () => {
    test('that is answered keeps the panic aside until it ends', async () => {
        const phone = await panicking();
        await phone.act(phone.ring);
        phone.answerCall();
        await phone.advance(60_000);
        expect(phone.state.scene).toBeNull();
        await phone.act(phone.endCall);
        expect(phone.touches).toBe('caught');
    });

    test('is covered by a new shake, and one release ends both', async () => {
        const phone = await panicking();
        await phone.act(() => [phone.ring(), phone.answerCall()]);
        await phone.advance(2000);
        await shake(phone);
        expect(phone.touches).toBe('caught');
        await doubleTap(phone);
        await phone.act(phone.endCall);
        expect(phone.state.scene).toBeNull();
    });

    test.each([
        ['after', phone => phone.endCall()],
        ['during', () => {}],
    ])('that comes %s the one in which the panic began is left clear', async (_, between) => {
        const phone = await armed();
        await phone.act(phone.placeCall);
        await shake(phone);
        await phone.act(() => between(phone));
        expect(phone.touches).toBe('caught');
        // Android goes on reporting the first call while a second one rings.
        const { status } = phone;
        await phone.act(() => phone.send({ type: 'status', status: { ...status, ringing: true } }));
        await phone.act(() => phone.send({ type: 'status', status: { ...status, inCall: true } }));
        expect(phone.state.scene).toBeNull();
    });

    test('that is ringing ignores a shake for good', async () => {
        const phone = await armed();
        await phone.act(phone.ring);
        await shake(phone);
        for (const next of [phone.answerCall, phone.endCall]) {
            next();
            await phone.advance(1000);
            expect(phone.state.scene).toBeNull();
        }
    });
});

describe('the Panic Dim tile', () => {
    test('starts nothing on the lock screen', async () => {
        const phone = await phoneIn(PACKAGES.messages, PANIC_TILE);
        await phone.act(() => [phone.screenOff(), phone.screenOn()]);
        await phone.act(phone.tapTile);
        await phone.skip(8 * 3_600_000);
        await phone.act(phone.unlock);
        expect(phone.state.scene).toBeNull();
    });

    test.each([11, 16])('closes the shade on Android %d', async android => {
        const phone = await phoneIn(PACKAGES.messages, PANIC_TILE, { android });
        await phone.act(phone.openShade);
        await phone.act(phone.tapTile);
        expect([phone.touches, phone.state.shadeOpen]).toEqual(['caught', false]);
    });
});

describe('Panic Dim is never lighter than', () => {
    const darkest = scene => Math.max(...alphas(scene), ...(scene.band ? alphas(scene, scene.band.surround) : []));

    test.each([
        ['a 92 % cover', { dim: { intensity: 90 }, pattern: { opacity: 60 } }],
        ['a textured surround', { cover: { shape: 'window' } }],
        ['a black surround', { cover: { shape: 'blackout' } }],
    ])('%s', async (_, settings) => {
        const phone = await armed({}, { ...GUARD_ON, ...settings }, { granted: EVERYTHING });
        const before = darkest(phone.state.scene);
        await shake(phone);
        expect(before).toBeGreaterThan(0.9);
        expect([phone.touches, alphas(phone.state.scene)]).toEqual(['caught', [before]]);
    });

    test('a tilt’s cover, whose backlight it keeps', async () => {
        const phone = await armed({}, { ...PANIC_TILE, tilt: { enabled: true } }, { granted: EVERYTHING });
        await tiltBy(phone, -40);
        await phone.act(phone.tapTile);
        expect([phone.touches, alphas(phone.state.scene), phone.state.scene.backlight]).toEqual([
            'caught',
            [0.92],
            0.01,
        ]);
    });
});

describe('a released panic holds no touches', () => {
    test.each([
        ['once', phone => phone.failNext('overlay')],
        ['for good', phone => phone.setFault('overlay', { fail: true })],
    ])('when hiding it fails %s', async (_, fail) => {
        for (const options of [{}, { granted: EVERYTHING }]) {
            for (const settings of [{}, GUARD_ON]) {
                const phone = await panicking({}, settings, options);
                fail(phone);
                await doubleTap(phone);
                expect(phone.touches).toBe('passes');
            }
        }
    });

    test('when hiding it hangs, because the watchdog then removes it', async () => {
        const phone = await panicking();
        phone.setFault('overlay', { lagMs: 60_000 });
        await doubleTap(phone);
        await tap(phone);
        await phone.advance(WATCHDOG_MS);
        expect(phone.touches).toBe('passes');
    });
});

describe('a long press', () => {
    test('is not an 80 ms tap whose end arrives late', async () => {
        const phone = await panicking({ release: 'longPress' });
        phone.touchPanic('down');
        await phone.advance(80);
        phone.setFault('events', { fail: true });
        phone.touchPanic('up');
        await phone.advance(3000);
        await phone.act(() => phone.setFault('events'));
        expect(phone.touches).toBe('caught');
    });

    test('is a 2.2 s press whose start and end arrive together', async () => {
        const phone = await panicking({ release: 'longPress' });
        phone.setFault('events', { fail: true });
        await longPress(phone);
        await phone.act(() => phone.setFault('events'));
        expect(phone.state.scene).toBeNull();
    });

    test('on Fake Crash’s Close never ends it', async () => {
        const phone = await panicking({ release: 'longPress', action: 'fakeCrash' });
        await longPress(phone, { onClose: true });
        expect(phone.touches).toBe('caught');
        await longPress(phone);
        expect(phone.state.scene).toBeNull();
    });
});

test.each(['guard', 'dim', 'panicDim'])(
    'neither Off nor a shortcut set to %s ends a panic or changes a setting',
    async shortcutTool => {
        const phone = await panicking({}, { ...GUARD_ON, app: { shortcutTool } });
        const { stored } = phone.state;
        for (const attempt of [phone.tapTile, phone.tapWidget, () => phone.send({ type: 'command', command: 'off' })]) {
            await phone.act(attempt);
            expect(phone.touches).toBe('caught');
        }
        await doubleTap(phone);
        expect(phone.state).toMatchObject({ stored, scene: { panic: null } });
    },
);

test.each([
    ['it shows', () => {}],
    ['a call rings', phone => phone.ring()],
    ['an app hides it', phone => phone.openSettings()],
])('while %s, the notification claims nothing and offers nothing', async (_, happen) => {
    const phone = await panicking({ action: 'fakeCrash' }, GUARD_ON);
    await phone.act(() => happen(phone));
    const { title, body, actions } = phone.state.notice;
    expect(`${title} ${body}`).not.toMatch(/cover|panic|crash|guard|shake/i);
    expect(actions).toEqual([]);
});

test.each([
    ['the ordinary overlay', {}],
    ['Full cover', { granted: EVERYTHING }],
])('unlocking during a panic shows no bare frame with %s', async (_, options) => {
    const phone = await panicking({}, {}, { ...options, unlockLagMs: 500 });
    await phone.act(phone.screenOff);
    await phone.act(phone.screenOn);
    phone.setFault('overlay', { lagMs: 200 });
    phone.unlock();
    for (let frame = 0; frame < 60; frame++) {
        expect(alphas(phone.visibleScene)[0]).toBeGreaterThanOrEqual(0.8);
        await phone.advance(16);
    }
    expect(phone.touches).toBe('caught');
});
