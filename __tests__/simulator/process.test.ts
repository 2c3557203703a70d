import { EXEMPTION_MS, PACKAGES, REBIND_MS } from '../../dev/phone';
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

describe('time', () => {
    test('a delay stalls in sleep while now() runs on', async () => {
        const phone = openPhone();
        const { clock } = phone.app;
        const run = jest.fn();
        const start = clock.now();
        clock.delay(1000, run);
        await phone.advance(400);
        phone.screenOff();
        await phone.advance(60_000);
        phone.unlock();
        await phone.advance(599);
        expect([run.mock.calls.length, phone.pendingTimers, clock.now() - start]).toEqual([0, 1, 60_999]);
        await phone.advance(1);
        expect([run.mock.calls.length, phone.pendingTimers]).toEqual([1, 0]);
    });

    test('setting the date moves only the wall clock', () => {
        const phone = openPhone();
        const [now, wall] = [phone.now(), phone.wall()];
        phone.shiftClock(-5000);
        expect([phone.app.clock.now(), phone.app.clock.wall()]).toEqual([now, wall - 5000]);
    });

    test('a reboot restarts now(), and apps hear of it after the first unlock', async () => {
        const phone = openPhone();
        await phone.skip(3_600_000);
        phone.reboot();
        phone.tapTile();
        expect(phone.running).toBe(false);
        phone.unlock();
        expect(phone.app.heard('wake')).toHaveLength(1);
        expect(phone.app.clock.now()).toBeLessThan(60_000);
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

describe('starting the service from the background', () => {
    test.each([
        ['nothing', false, () => {}],
        ['a widget tap', true, phone => phone.tapWidget()],
        ['an update', true, phone => phone.update()],
        ['a visible overlay', true, phone => phone.app.overlay.show(scene())],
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
