import { EXEMPTION_MS, REBIND_MS } from '../../dev/phone';
import { FACE, NOTICE, openPhone, scene } from './helpers';

describe('a killed process', () => {
    test('loses its window, service, sensor and tile, while the widget keeps its picture', async () => {
        const phone = openPhone();
        const { overlay, service, sensors, shortcuts } = phone.app;
        await Promise.all([overlay.show(scene()), service.run(NOTICE), shortcuts.publish(FACE)]);
        sensors.listen(10, jest.fn(), jest.fn());
        phone.kill();
        expect(phone.state).toMatchObject({ scene: null, notice: null, sensorRate: null, tile: null, widget: FACE });
    });

    test('is never answered and changes nothing', async () => {
        const phone = openPhone();
        const { overlay, settings, clock } = phone.app;
        const heard = jest.fn();
        clock.delay(10, heard);
        settings.get('a').then(heard, heard);
        phone.kill();
        overlay.show(scene()).then(heard, heard);
        await phone.advance(100);
        expect(heard).not.toHaveBeenCalled();
        expect(phone.state.scene).toBeNull();
    });

    test.each([
        [false, {}],
        [true, { a: '1' }],
    ])('with landWrites %s leaves %j', async (landWrites, stored) => {
        const phone = openPhone();
        phone.app.settings.set('a', '1');
        phone.kill({ landWrites });
        await phone.settle();
        expect(phone.state.stored).toEqual(stored);
    });

    test.each([
        ['the tile', phone => phone.tapTile(), 'command'],
        ['the widget', phone => phone.tapWidget(), 'command'],
        ['the tile coming into view', phone => phone.openShade(), 'wake'],
        ['an update', phone => phone.update(), 'wake'],
    ])('is started by %s, and hears why', async (_, act, type) => {
        const phone = openPhone({ granted: ['listener'], tileAdded: true });
        phone.kill();
        act(phone);
        await phone.settle();
        expect(phone.app.heard(type)).toHaveLength(1);
    });

    test.each([
        [['listener'], true],
        [['fullCover'], true],
        [['overlay'], false],
    ])('with %j granted comes back by itself: %s', async (granted, running) => {
        const phone = openPhone({ granted });
        phone.kill();
        await phone.advance(REBIND_MS);
        expect(phone.running).toBe(running);
    });
});

describe('storage', () => {
    test('writes that are not awaited land out of order', async () => {
        const phone = openPhone();
        await Promise.all([phone.app.settings.set('a', 'first'), phone.app.settings.set('a', 'second')]);
        expect(phone.state.stored.a).toBe('first');
    });

    test('reads and writes fail and lag separately', async () => {
        const phone = openPhone({ faults: { storageRead: { fail: true }, storageWrite: { lagMs: 500 } } });
        await expect(phone.app.settings.get('a')).rejects.toThrow('settings.get');
        phone.app.settings.set('a', '1');
        await phone.advance(499);
        expect(phone.state.stored).toEqual({});
        await phone.advance(1);
        expect(phone.state.stored).toEqual({ a: '1' });
        expect(phone.calls).toMatchObject({ 'settings.get': 1, 'settings.set': 1 });
    });
});

test('failNext fails that many calls of one part', async () => {
    const phone = openPhone();
    const { settings, service } = phone.app;
    phone.failNext('storageRead', 2);
    const results = await Promise.allSettled([service.warn(null), ...['a', 'b', 'c'].map(settings.get)]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
});

describe('starting the service from the background', () => {
    test.each([
        ['nothing', false, () => {}],
        ['a widget tap', true, phone => phone.tapWidget()],
        ['an update', true, phone => phone.update()],
        ['a visible overlay', true, phone => phone.app.overlay.show(scene())],
        ['a launcher shortcut', true, phone => phone.tapLauncherShortcut('on')],
        ['Android 11', true, phone => phone.configure({ android: 11 })],
    ])('with %s is allowed: %s', async (_, allowed, prepare) => {
        const phone = openPhone();
        phone.goHome();
        await phone.advance(EXEMPTION_MS);
        await prepare(phone);
        const [{ status }] = await Promise.allSettled([phone.app.service.run(NOTICE)]);
        expect([status, phone.state.notice]).toEqual(allowed ? ['fulfilled', NOTICE] : ['rejected', null]);
    });

    test('can crash the process', async () => {
        const phone = openPhone({ serviceCrashes: true });
        const heard = jest.fn();
        phone.app.service.run(NOTICE).then(heard, heard);
        await phone.settle();
        expect(phone.running).toBe(false);
        expect(heard).not.toHaveBeenCalled();
    });

    test('overlapping calls are noted as misuse', () => {
        const phone = openPhone();
        phone.app.service.run(NOTICE);
        phone.app.service.stop();
        expect(phone.state.misuse).toEqual(['service.stop: overlaps another call']);
    });
});
