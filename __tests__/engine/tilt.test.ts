import { PACKAGES, READING_PITCH } from '../../dev/phone';
import { TOASTS } from '../../src/constants/shell';
import { triggerStatus } from '../../src/engine/protection/triggers';
import { actionsOf, alphas, openPhone, tiltBy } from './phones';

async function shielded({ tilt, ...settings } = {}, options = {}) {
    const layers = { dim: { intensity: 30 }, pattern: { opacity: 10 } };
    const phone = await openPhone(
        { tilt: { enabled: true, baselinePitch: 40, ...tilt }, ...layers, ...settings },
        options,
    );
    phone.openApp(PACKAGES.messages);
    await phone.advance(1500);
    return phone;
}

test('covers another app on a tilt, with one haptic, and lifts on the way back, storing nothing', async () => {
    const phone = await shielded();
    const { stored } = phone.state;
    await tiltBy(phone, -40);
    expect(alphas(phone.state.scene)).toEqual([0.8, 0.8]);
    await tiltBy(phone, -25, 3000);
    expect(phone.state.scene).not.toBeNull();
    await tiltBy(phone, -20);
    expect(phone.state).toMatchObject({ scene: null, haptics: 1, stored });
});

describe('only adds cover', () => {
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

    test('Pattern keeps an opacity above 40', async () => {
        const phone = await shielded({ tilt: { action: 'pattern' }, pattern: { opacity: 55 } });
        await tiltBy(phone, -40);
        expect(alphas(phone.state.scene)).toEqual([0, 0.55]);
    });

    test.each(['guard', 'dimMax', 'pattern'])('%s closes the reading window', async action => {
        const phone = await shielded({ tilt: { action }, guard: { guardEnabled: true }, cover: { shape: 'window' } });
        const { surround } = phone.state.scene.band;
        await tiltBy(phone, -40);
        expect(phone.state.scene).toMatchObject({ band: null, fill: surround });
    });

    test('outranks Pause, and releases to the settings as they are by then', async () => {
        const phone = await shielded({ guard: { guardEnabled: true, mode: 'dim' } });
        await phone.act(() => phone.tapAction('pause'));
        await tiltBy(phone, -40);
        expect(alphas(phone.state.scene)).toEqual([0.8, 0.8]);
        phone.app.send('resume');
        phone.app.settings.save('dim', { intensity: 45 });
        await tiltBy(phone, 0);
        expect(alphas(phone.state.scene)).toEqual([0.45]);
    });
});

describe('the baseline', () => {
    test('is taken on enabling, and survives a restart', async () => {
        const phone = await openPhone({ tilt: { baselinePitch: 70 } });
        phone.hold(10);
        phone.app.tilt.setEnabled(true);
        await phone.advance(2000);
        expect(phone.storedDocument('tilt').baselinePitch).toBeCloseTo(10);
        expect(phone.state.scene).toBeNull();
        phone.hold(50);
        await phone.restart();
        await phone.advance(1500);
        expect(phone.state.scene).not.toBeNull();
    });

    test('is barely moved by the tap that enables it', async () => {
        const phone = await openPhone();
        phone.app.tilt.watch(() => {});
        await phone.advance(2000);
        await tiltBy(phone, -15, 100);
        await phone.act(() => phone.app.tilt.setEnabled(true));
        expect(Math.abs(phone.storedDocument('tilt').baselinePitch - READING_PITCH)).toBeLessThan(2);
    });

    test('is set again from the notification by someone who has lain down', async () => {
        const phone = await shielded();
        await tiltBy(phone, -60, 2000);
        expect(actionsOf(phone)).toEqual(['off', 'rebaseline']);
        phone.tapAction('rebaseline');
        await phone.advance(3000);
        expect(phone.state.scene).toBeNull();
        expect(phone.storedDocument('tilt').baselinePitch).toBeCloseTo(-20);
    });
});

test('Off lifts this tilt only, and leaves the shield armed', async () => {
    const phone = await shielded();
    await tiltBy(phone, -40);
    phone.tapAction('off');
    await phone.advance(3000);
    expect(phone.state.scene).toBeNull();
    await tiltBy(phone, 0);
    await tiltBy(phone, -40);
    expect(phone.state.scene).not.toBeNull();
});

test('turning to landscape is no tilt', async () => {
    const phone = await shielded();
    phone.configure({ rotation: 90 });
    await phone.advance(3000);
    expect(phone.state).toMatchObject({ scene: null, haptics: 0 });
});

test.each([false, true])('with sideways %s, rolling towards a neighbour counts or not', async sideways => {
    const phone = await shielded({ tilt: { sideways } });
    phone.hold(READING_PITCH, 50);
    await phone.advance(2000);
    expect(phone.state.scene !== null).toBe(sideways);
});

describe('the service and the sensor', () => {
    test('the notification says what is armed, and switches both off', async () => {
        const phone = await shielded({ panic: { enabled: true } });
        expect(phone.state.notice.body).toBe('Tilt Shield is armed · Shake to Panic is armed');
        expect(phone.state.sensorRate).toBe(50);
        await phone.act(() => phone.tapAction('disarm'));
        expect(phone.state).toMatchObject({ notice: null, sensorRate: null });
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
        expect(readings).toEqual([{ offset: 0, axis: 'pitch', hold: 0, baselinePitch: READING_PITCH }]);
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
        await tiltBy(phone, -40, 1500);
        expect(phone.state.scene).not.toBeNull();
    });

    test('a sensor that fails is told of, and tried again on the next visit', async () => {
        const phone = await shielded({}, { faults: { sensor: { fail: true } } });
        expect(phone.state).toMatchObject({ notice: null, toasts: [TOASTS.sensorFailed] });
        phone.setFault('sensor');
        await phone.act(() => phone.openApp());
        expect(phone.state.sensorRate).toBe(10);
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
