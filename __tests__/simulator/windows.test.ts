import { PACKAGES, WATCHDOG_MS } from '../../dev/phone';
import { openPhone, scene } from './helpers';

const PANIC = scene({ windowAlpha: 1, panic: { releaseLabel: 'Release', hint: null, crash: null } });
const BLACK = scene({ band: { top: 300, height: 140, takesTouches: true } });

describe('the overlay window', () => {
    test.each([
        [16, 'overlay', 0.8, PACKAGES.messages, 'passes'],
        [16, 'overlay', 0.81, PACKAGES.messages, 'blocked'],
        [16, 'overlay', 0.81, PACKAGES.sidelong, 'passes'],
        [16, 'accessibility', 1, PACKAGES.messages, 'passes'],
        [11, 'overlay', 1, PACKAGES.messages, 'passes'],
    ])('on Android %i, as %s at %d over %s: a touch %s', async (android, host, windowAlpha, front, fate) => {
        const phone = openPhone({ android, granted: ['overlay', 'fullCover'] });
        await phone.app.overlay.show(scene({ host, windowAlpha }));
        phone.openApp(front);
        expect(phone.touches).toBe(fate);
    });

    test.each([
        ['Settings', phone => phone.openSettings()],
        ['an app that hides overlays', phone => phone.openApp(PACKAGES.bank)],
        ['the keyguard', phone => phone.screenOff()],
        ['a permission prompt', phone => phone.app.phone.requestPost()],
    ])('is hidden by %s, unless it is an accessibility window', async (_, cover) => {
        const phone = openPhone({ bankHidesOverlays: true, granted: ['overlay', 'fullCover'] });
        cover(phone);
        await phone.app.overlay.show(scene());
        expect(phone.visibleScene).toBeNull();
        await phone.app.overlay.show(scene({ host: 'accessibility' }));
        expect(phone.visibleScene.host).toBe('accessibility');
    });

    test('is refused on a host that is not there, which leaves the ordinary one as it was', async () => {
        const phone = openPhone();
        await phone.app.overlay.show(BLACK);
        await expect(phone.app.overlay.show(scene({ host: 'accessibility' }))).rejects.toThrow('BadToken');
        expect(phone.state.scene).toBe(BLACK);
    });

    test.each(['overlay', 'accessibility'])('a refused ordinary one leaves nothing on the %s host', async host => {
        const phone = openPhone({ granted: ['overlay', 'fullCover'] });
        await phone.app.overlay.show(scene({ host }));
        phone.setFault('overlay', { fail: true });
        await expect(phone.app.overlay.show(scene())).rejects.toThrow();
        expect(phone.state.scene).toBeNull();
    });

    describe.each([
        ['a panic', PANIC, phone => phone.touchPanic('down')],
        ['a black surround', BLACK, phone => phone.touchSurround('down')],
    ])('with a touch on %s', (_, held, touch) => {
        test.each([
            [true, held, 0],
            [false, null, 1],
        ])('acknowledged: %s', async (acknowledged, left, abandoned) => {
            const phone = openPhone();
            await phone.app.overlay.show(held);
            touch(phone);
            await phone.advance(WATCHDOG_MS - 1);
            touch(phone);
            expect(phone.state.scene).toBe(held);
            if (acknowledged) {
                phone.app.overlay.acknowledgeTouch();
            }
            await phone.advance(1);
            expect(phone.state.scene).toBe(left);
            expect(phone.app.heard('windowsAbandoned')).toHaveLength(abandoned);
        });
    });

    test('repeats a finger only while it is on the panic window', async () => {
        const phone = openPhone();
        await phone.app.overlay.show(PANIC);
        const start = phone.now();
        for (const phase of ['down', 'up']) {
            phone.touchPanic(phase);
            await phone.advance(1000);
            phone.app.overlay.repeatTouch();
        }
        await phone.settle();
        const heard = phone.app.heard('panicTouch').map(({ touch }) => `${touch.phase} ${touch.t - start}`);
        expect(heard).toEqual(['down 0', 'move 1000', 'up 1000']);
    });

    test('sends the command of a button only if it is there and enabled', async () => {
        const phone = openPhone();
        const buttons = [
            { command: 'lighter', enabled: false },
            { command: 'darker', enabled: true },
        ];
        await phone.app.overlay.show(scene({ panel: { buttons } }));
        ['lighter', 'darker', 'off'].forEach(command => phone.tapControl(command));
        await phone.settle();
        expect(phone.app.heard('command')).toEqual([{ type: 'command', command: 'darker' }]);
    });
});

test('window events come only while watched, and a keyboard sends none on closing', async () => {
    const phone = openPhone({ granted: ['fullCover'] });
    phone.openApp(PACKAGES.photos);
    phone.app.fullCover.watchFrontWindow(true);
    phone.openApp(PACKAGES.bank);
    phone.setKeyboard(true);
    phone.setKeyboard(false);
    phone.openShade();
    await phone.settle();
    expect(phone.app.heard('frontWindow').map(event => event.window)).toEqual([
        { packageName: PACKAGES.bank, kind: 'activity' },
        { packageName: PACKAGES.keyboard, kind: 'keyboard' },
        { packageName: PACKAGES.systemUi, kind: 'other' },
    ]);
});

test('swiping the app away ends its Activity but not its process', async () => {
    const phone = openPhone();
    phone.openRecents();
    phone.swipeAway();
    await phone.settle();
    expect(phone.app.heard('status').map(event => event.status.app)).toEqual(['hidden', 'closed']);
});

test('a private app stays blank after a return until it reveals itself', () => {
    const phone = openPhone();
    phone.app.phone.setAppPrivate(true);
    phone.goHome();
    phone.openApp();
    expect(phone.state.veiled).toBe(true);
    phone.app.phone.revealApp();
    expect(phone.state.veiled).toBe(false);
});

test('Back walks out of Settings to the app that opened it', async () => {
    const phone = openPhone();
    await phone.app.phone.openPage('appInfo');
    phone.openSettings({ kind: 'overlay', packageName: PACKAGES.sidelong });
    phone.back();
    expect(phone.state).toMatchObject({ front: PACKAGES.settings, page: { kind: 'appInfo' } });
    phone.back();
    expect(phone.status.app).toBe('visible');
});
