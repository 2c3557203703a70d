import { READING_PITCH } from '../../dev/phone';
import { triggerStatus } from '../../src/engine/protection/triggers';
import { DEFAULTS } from '../../src/storage/documents';
import { alphas, EVERYTHING, openPhone, shake, tiltBy } from './phones';
import { coveredAt, shielded } from './tilts';

const AT_MAXIMUM = { band: null, backlight: 0.01, fill: { pattern: null, ground: { color: '#000000', alpha: 1 } } };

test('covers another app on a tilt, with one haptic, and lifts on the way back, storing nothing', async () => {
    const phone = await shielded();
    const { stored } = phone.state;
    await tiltBy(phone, -40);
    expect(alphas(phone.state.scene)).toEqual([0.8]);
    await tiltBy(phone, -25, 3000);
    expect(phone.state.scene).not.toBeNull();
    await tiltBy(phone, -20);
    expect(phone.state).toMatchObject({ scene: null, haptics: 1, stored });
});

describe('always adds cover', () => {
    test.each([
        ['guard', { guardEnabled: false }, [0.3, 0.4]],
        ['guard', { layer: 'pattern' }, [0.3, 0.7]],
        ['pattern', { guardEnabled: false }, [0, 0.4]],
        ['pattern', { guardEnabled: true, mode: 'dim' }, [0.3, 0.7]],
    ])('%s over %j shows %j', async (action, guard, expected) => {
        const phone = await shielded({ tilt: { action }, guard });
        await tiltBy(phone, -40);
        expect(alphas(phone.state.scene)).toEqual(expected);
    });

    test('Pattern has the opacity of a pattern on its own', async () => {
        const phone = await shielded({ tilt: { action: 'pattern' }, pattern: { soloOpacity: 55 } });
        await tiltBy(phone, -40);
        expect(alphas(phone.state.scene)).toEqual([0, 0.55]);
    });

    test.each(['guard', 'dimMax', 'pattern'])('%s closes the reading window', async action => {
        const phone = await shielded({ tilt: { action }, guard: { guardEnabled: true }, cover: { shape: 'window' } });
        expect(phone.state.scene.band).not.toBeNull();
        await tiltBy(phone, -40);
        expect(phone.state.scene).toMatchObject(AT_MAXIMUM);
    });

    test.each([
        ['Guard on with the guard already on', 'guard', {}],
        ['Pattern over a dim at the cap', 'pattern', { dim: { intensity: 80 } }],
        ['Dim to max over a warm dim and a pattern', 'dimMax', { dim: { tint: 'warm' } }],
    ])('%s is plain black at the cap and the lowest backlight, until the release', async (_, action, settings) => {
        const phone = await shielded({ tilt: { action }, guard: { guardEnabled: true }, ...settings });
        const before = phone.state.scene;
        await tiltBy(phone, -40);
        expect(phone.state.scene).toMatchObject(AT_MAXIMUM);
        await tiltBy(phone, 0);
        expect(phone.state.scene).toEqual({ ...before, backlight: null });
    });

    test('Dim to max reaches 92 % with Full cover', async () => {
        const phone = await shielded({}, { granted: EVERYTHING });
        await tiltBy(phone, -40);
        expect(alphas(phone.state.scene)).toEqual([0.92]);
    });

    test('Guard on with a dim of 0 % uses the default dim', async () => {
        const phone = await shielded({ tilt: { action: 'guard' }, guard: { mode: 'dim' }, dim: { intensity: 0 } });
        await tiltBy(phone, -40);
        expect(alphas(phone.state.scene)).toEqual([DEFAULTS.dim.intensity / 100]);
    });

    test('outranks Pause, and releases to the settings as they are by then', async () => {
        const phone = await shielded({ guard: { guardEnabled: true, mode: 'dim' } });
        await phone.act(() => phone.tapAction('pause'));
        await tiltBy(phone, -40);
        expect(alphas(phone.state.scene)).toEqual([0.8]);
        phone.app.send('on');
        phone.app.settings.save('dim', { intensity: 45 });
        await tiltBy(phone, 0);
        expect(alphas(phone.state.scene)).toEqual([0.45]);
    });
});

test('steps aside for a ringing call', async () => {
    const phone = await shielded();
    await tiltBy(phone, -40);
    await phone.act(phone.ring);
    expect(phone.state.scene).toBeNull();
    await phone.act(phone.endCall);
    expect(phone.state.scene).toMatchObject(AT_MAXIMUM);
});

test('covers Sidelong too, with the way out above it', async () => {
    const phone = await shielded();
    phone.openApp();
    await tiltBy(phone, -40);
    expect(phone.state.scene).toMatchObject({ ...AT_MAXIMUM, wayOut: { button: { label: 'Read at this angle' } } });
});

test.each([false, true])('with sideways %s, rolling towards a neighbour counts or not', async sideways => {
    const phone = await shielded({ tilt: { sideways } });
    phone.hold(READING_PITCH, 50);
    await phone.advance(2000);
    expect(phone.state.scene !== null).toBe(sideways);
});

describe('the service and the sensor', () => {
    test('the notification says what is armed', async () => {
        const phone = await shielded({ panic: { enabled: true } });
        expect(phone.state.notice.body).toBe('Tilt Shield is armed · Shake to Panic is armed');
        expect(phone.state.sensorRate).toBe(50);
    });

    test('the sensor stops until the phone is unlocked, and starts afresh', async () => {
        const phone = await shielded();
        await tiltBy(phone, -40);
        await phone.act(() => phone.screenOff());
        await phone.act(() => phone.screenOn());
        expect(phone.state.sensorRate).toBeNull();
        await phone.act(() => phone.unlock());
        expect(phone.state).toMatchObject({ sensorRate: 10, scene: null });
    });

    test('a gauge runs the sensor only while it is seen, and covers nothing', async () => {
        const phone = await openPhone();
        const readings = [];
        const stop = phone.app.tilt.watch(reading => readings.push(reading));
        await phone.advance(5000);
        expect(readings).toEqual([null, { offset: 0, axis: 'pitch', hold: 0 }]);
        await tiltBy(phone, -40, 2000);
        expect(readings.at(-1).offset).toBe(-40);
        expect(phone.state).toMatchObject({ scene: null, stored: {} });
        await phone.act(() => phone.goHome());
        expect(phone.state.sensorRate).toBeNull();
        await phone.act(() => phone.openApp());
        expect(phone.state.sensorRate).toBe(10);
        await phone.act(stop);
        expect(phone.state.sensorRate).toBeNull();
    });

    test('losing the permission suspends the shield and keeps its settings', async () => {
        const phone = await shielded();
        await phone.act(() => phone.revoke('overlay'));
        expect(phone.state).toMatchObject({ notice: null, sensorRate: null });
        await phone.act(() => phone.grant('overlay'));
        expect(await coveredAt(phone, 40, 0)).toEqual([false, true]);
    });

    test('a sensor error keeps the cover and is told of, and both triggers come back by themselves', async () => {
        const phone = await shielded({ panic: { enabled: true } });
        await tiltBy(phone, -40);
        phone.setFault('sensor', { fail: true });
        await phone.advance(60_000);
        expect(phone.state.scene).toMatchObject(AT_MAXIMUM);
        expect(phone.state.notice.body).toContain('sensor');

        phone.setFault('sensor');
        await phone.advance(60_000);
        expect(await coveredAt(phone, 0, 40, 0, 40)).toEqual([true, false, true, false]);
        expect(phone.state.notice.body).not.toContain('sensor');
        await shake(phone);
        expect(phone.touches).toBe('caught');
    });

    test.each([
        [{ hasAccelerometer: false }, 'noSensor'],
        [{ granted: [] }, 'needsPermission'],
    ])('with %j neither trigger turns on', async (options, status) => {
        const phone = await openPhone({}, options);
        await phone.act(() => phone.app.tilt.setEnabled(true));
        expect(await phone.app.panic.setEnabled(true)).toBe(false);
        expect(triggerStatus(phone.engineState(), 'tilt')).toBe(status);
        expect(phone.state.stored).toEqual({});
    });
});
