import { PACKAGES, TEST_PIN, WRONG_PIN } from '../../dev/phone';
import { chromiumPath } from '../../e2e/support/chromium';
import { NOTICE, openPhone } from './helpers';

describe('the sensor', () => {
    const listening = (hz, options?) => {
        const phone = openPhone(options);
        const samples = [];
        const onError = jest.fn();
        const cancel = phone.app.sensors.listen(hz, sample => samples.push(sample), onError);
        return { phone, samples, onError, cancel };
    };

    test.each([10, 50])('delivers %i samples a second until cancelled', async hz => {
        const { phone, samples, cancel } = listening(hz);
        await phone.advance(1000);
        cancel();
        await phone.advance(1000);
        expect(samples).toHaveLength(hz);
    });

    test('is silent in the background without the service, and in sleep', async () => {
        const { phone, samples } = listening(10);
        phone.goHome();
        await phone.advance(1000);
        expect(samples).toHaveLength(0);
        await phone.app.service.run(NOTICE);
        await phone.advance(1000);
        phone.screenOff();
        await phone.advance(1000);
        expect(samples).toHaveLength(10);
    });

    test('has a gap when time is skipped', async () => {
        const { phone, samples } = listening(50);
        await phone.skip(86_400_000);
        expect(samples.map(sample => sample.t - samples[0].t)).toEqual([0, 86_400_000 - 20]);
    });

    test('reads a recording at its own rate, then the still phone again', async () => {
        const { phone, samples } = listening(10);
        phone.play(Array.from({ length: 13 }, (_, index) => ({ x: index, y: 0, z: 1, t: 5000 + index * 20 })));
        await phone.advance(300);
        expect(samples.map(sample => Math.abs(sample.x))).toEqual([5, 10, 0]);
    });

    test('reports that it is missing', async () => {
        const { phone, samples, onError } = listening(10, { hasAccelerometer: false });
        await phone.advance(1000);
        expect([samples.length, onError.mock.calls.length, phone.state.sensorRate]).toEqual([0, 1, null]);
    });
});

describe('notifications', () => {
    const granted = ['post', 'listener'];

    test('the listener hears facts, never words', async () => {
        const phone = openPhone({ granted });
        phone.notify(PACKAGES.mail, { title: 'Secret title', text: 'Secret text' });
        await phone.settle();
        expect(phone.app.heard('notification')).toHaveLength(1);
        expect(JSON.stringify(phone.app.heard('notification'))).not.toContain('Secret');
    });

    test('a summary is left while a child would go with it, and an ongoing notification stays', async () => {
        const phone = openPhone({ granted });
        const child = { key: phone.notify(PACKAGES.mail, { groupKey: 'inbox' }) };
        const summary = { key: phone.notify(PACKAGES.mail, { groupKey: 'inbox', summary: true }), summary: true };
        const ongoing = { key: phone.notify(PACKAGES.photos, { key: 'backup', clearable: false }) };
        expect(await phone.app.gate.cancel([summary])).toEqual([summary.key]);
        expect(await phone.app.gate.cancel([summary, child, ongoing])).toEqual([]);
        expect(phone.state.shade.map(posted => posted.facts.key)).toEqual(['backup']);
    });

    test('one that starts a dead process is not delivered to it', async () => {
        const phone = openPhone({ granted });
        phone.kill();
        phone.notify(PACKAGES.mail);
        await phone.settle();
        expect(phone.app.heard('notification')).toEqual([]);
    });

    test('updates beyond five a second are dropped, and so are posts beyond fifty', async () => {
        const phone = openPhone();
        for (let count = 1; count <= 60; count++) {
            await phone.app.gate.post({ slot: 'a', title: String(count), key: 'a', packageName: PACKAGES.mail });
            phone.notify(PACKAGES.mail);
        }
        expect(phone.state).toMatchObject({ replacements: [{ title: '5' }], droppedPosts: 55 });
        expect(phone.state.shade).toHaveLength(50);
    });

    test.each([
        [false, 'connected'],
        [true, 'granted'],
    ])('an unbound listener hears nothing; stuck %s, a rebind leaves it %s', async (listenerStuck, listener) => {
        const phone = openPhone({ granted, listenerStuck });
        phone.unbindListener();
        phone.notify(PACKAGES.mail);
        phone.app.gate.rebind();
        await phone.settle();
        expect(phone.app.heard('notification')).toEqual([]);
        expect(phone.status.listener).toBe(listener);
    });
});

describe('permissions', () => {
    test.each([
        [16, false],
        [11, true],
    ])('on Android %i a restricted app can be granted access: %s', (android, allowed) => {
        const phone = openPhone({ android, restricted: true, granted: [] });
        expect([phone.grant('overlay'), phone.status.canOverlay]).toEqual([allowed, allowed]);
    });

    test('the prompt to post is blocked from the second refusal on', async () => {
        const { requestPost } = openPhone({ granted: [], autoAnswer: 'cancel' }).app.phone;
        expect([await requestPost(), await requestPost(), await requestPost()]).toEqual([
            'denied',
            'blocked',
            'blocked',
        ]);
    });

    test('a first prompt that is dismissed reads as blocked, yet Android asks again', async () => {
        const phone = openPhone({ granted: [] });
        const first = phone.app.phone.requestPost();
        await phone.settle();
        phone.back();
        expect(await first).toBe('blocked');
        phone.configure({ autoAnswer: 'accept' });
        expect(await phone.app.phone.requestPost()).toBe('granted');
    });
});

describe('the Keystore', () => {
    test('checks a PIN that it does not hold', async () => {
        const phone = openPhone();
        const { secrets } = phone.app;
        await secrets.setPin(TEST_PIN);
        expect([await secrets.verifyPin(TEST_PIN), await secrets.verifyPin(WRONG_PIN)]).toEqual([true, false]);
        expect(JSON.stringify(phone.state)).not.toContain(TEST_PIN);
    });

    test('loses a key for good when the screen lock is removed', async () => {
        const phone = openPhone({ autoAnswer: 'accept' });
        const { secrets } = phone.app;
        await secrets.enrol('biometric', 'Enrol');
        expect(await secrets.authenticate('biometric', 'Unlock')).toBe('ok');
        phone.setSecurity({ hasScreenLock: false });
        phone.setSecurity({ hasScreenLock: true });
        expect(await secrets.authenticate('biometric', 'Unlock')).toBe('unavailable');
    });

    test('cancels its prompt when the app is left', async () => {
        const phone = openPhone({ keys: ['device'] });
        const result = phone.app.secrets.authenticate('device', 'Unlock');
        await phone.settle();
        expect(phone.state.prompt).toEqual({ kind: 'device', title: 'Unlock' });
        phone.goHome();
        expect(await result).toBe('cancelled');
    });
});

test('5,000 installed apps all differ in name and package', async () => {
    const apps = await openPhone({ appCount: 5000 }).app.apps.list();
    expect(new Set(apps.map(app => app.label)).size).toBe(5000);
    expect(new Set(apps.map(app => app.packageName)).size).toBe(5000);
});

test('a missing Chromium is explained', () => {
    expect(() => chromiumPath({ PATH: __dirname })).toThrow('set CHROMIUM_PATH');
    expect(() => chromiumPath({ CHROMIUM_PATH: 'nowhere' })).toThrow('no such file');
    expect(chromiumPath({ CHROMIUM_PATH: __filename })).toBe(__filename);
});
