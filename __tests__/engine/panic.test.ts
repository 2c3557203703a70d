import { WATCHDOG_MS } from '../../dev/phone';
import { armed, panicking } from './panics';
import { alphas, doubleTap, EVERYTHING, GUARD_ON, shake, tap } from './phones';

test('a shake dims to 90 in place of the guard and its handle, which return on release', async () => {
    const phone = await panicking({}, { ...GUARD_ON, cover: { shape: 'window' } });
    expect(alphas(phone.state.scene)).toEqual([0.9]);
    expect(phone.state.scene).toMatchObject({ band: null, windowAlpha: 1 });
    await doubleTap(phone);
    expect(phone.state.scene).toMatchObject({ panic: null, band: { height: 140 } });
});

test('Fake Crash is opaque and names no app', async () => {
    const { scene } = (await panicking({ action: 'fakeCrash' })).state;
    expect(alphas(scene)).toEqual([1]);
    expect(scene.panic.crash).toMatchObject({ title: 'App has stopped', close: 'Close' });
});

test('a shake within 2 s of the release does nothing, and a later one works', async () => {
    const phone = await panicking();
    await phone.advance(5000);
    await doubleTap(phone);
    await phone.advance(700);
    await shake(phone);
    await phone.advance(300);
    expect(phone.state.scene).toBeNull();
    await shake(phone);
    expect(phone.touches).toBe('caught');
});

describe('the double tap is not', () => {
    const CLOSE = { onClose: true };
    test.each([
        ['two taps on Close', CLOSE, 0, CLOSE],
        ['Close, then the screen', CLOSE, 0, {}],
        ['the screen, then Close', {}, 0, CLOSE],
        ['two slow taps', {}, 400, {}],
        ['two taps far apart', { y: 100 }, 0, { y: 600 }],
    ])('%s', async (_, first, wait, second) => {
        const phone = await panicking({ action: 'fakeCrash' });
        await tap(phone, first);
        await phone.advance(wait);
        await tap(phone, second);
        expect(phone.touches).toBe('caught');
    });

    test('a long press followed by a tap', async () => {
        const phone = await panicking();
        phone.touchPanic('down');
        await phone.advance(2500);
        phone.touchPanic('up');
        await tap(phone);
        expect(phone.touches).toBe('caught');
    });
});

describe('the long press', () => {
    test('releases after 2 s of a trembling finger, and a double tap does not', async () => {
        const phone = await panicking({ release: 'longPress' });
        await doubleTap(phone);
        phone.touchPanic('down', { x: 100 });
        await phone.advance(1000);
        phone.touchPanic('move', { x: 108 });
        await phone.advance(999);
        expect(phone.touches).toBe('caught');
        await phone.advance(1);
        expect(phone.state.scene).toBeNull();
    });

    test.each([
        ['lifting', phone => phone.touchPanic('up')],
        ['sliding away', phone => phone.touchPanic('move', { x: 200 })],
        ['a second finger', phone => phone.touchPanic('cancel')],
        ['a call', phone => [phone.ring(), phone.endCall()]],
    ])('is broken by %s', async (_, interrupt) => {
        const phone = await panicking({ release: 'longPress' });
        phone.touchPanic('down');
        await phone.advance(1500);
        interrupt(phone);
        await phone.advance(3000);
        expect(phone.touches).toBe('caught');
    });
});

describe('never traps the phone', () => {
    test.each([
        ['the screen is off', phone => phone.screenOff(), phone => phone.unlock()],
        ['the phone is locked', phone => [phone.screenOff(), phone.screenOn()], phone => phone.unlock()],
        ['a call rings', phone => phone.ring(), phone => phone.endCall()],
    ])('steps aside while %s', async (_, begin, end) => {
        const phone = await panicking({}, {}, { granted: EVERYTHING });
        await phone.act(() => begin(phone));
        expect([phone.visibleScene, phone.state.scene?.panic ?? null]).toEqual([null, null]);
        await phone.act(() => end(phone));
        expect(phone.touches).toBe('caught');
    });

    test.each([
        ['with the process', phone => phone.restart()],
        ['with the permission', phone => [phone.revoke('overlay'), phone.grant('overlay')]],
        ["at a screen reader's action", phone => phone.releasePanicByReader()],
    ])('ends %s', async (_, end) => {
        const phone = await panicking();
        await phone.act(() => end(phone));
        expect(phone.state.scene).toBeNull();
    });

    test('stays while touches are acknowledged, and stays gone once the shell has given up on a stuck engine', async () => {
        const phone = await panicking();
        await tap(phone);
        await phone.advance(WATCHDOG_MS);
        expect(phone.touches).toBe('caught');
        phone.setFault('events', { fail: true });
        await tap(phone);
        await phone.advance(WATCHDOG_MS);
        await phone.act(() => phone.setFault('events'));
        expect([phone.state.scene, phone.engineState().panic.current]).toEqual([null, null]);
    });
});

test.each([
    ['high', 'caught'],
    ['low', 'passes'],
])('at %s, touches after a light shake: %s', async (sensitivity, touches) => {
    const phone = await armed({ sensitivity });
    await shake(phone, 2);
    expect(phone.touches).toBe(touches);
});

test('user report: TapAndTurn: the accelerometer stops with the screen, and half a shake is forgotten', async () => {
    const phone = await armed();
    phone.shake(3.5, 200);
    await phone.advance(200);
    await phone.act(() => phone.screenOff());
    expect(phone.state.sensorRate).toBeNull();
    await phone.act(() => phone.unlock());
    phone.shake(3.5, 200);
    await phone.advance(1000);
    expect(phone.state).toMatchObject({ scene: null, sensorRate: 50 });
});
