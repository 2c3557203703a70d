import { OTHER_PIN, TEST_PIN, WRONG_PIN } from '../../dev/phone';
import { quickMethod } from '../../src/engine/lock/select';
import { alphas, GUARD_ON, openPhone, WITH_PIN } from './phones';

const BIOMETRIC = { lock: { method: 'biometric' } };
const WITH_KEY = { ...WITH_PIN, keys: ['biometric'] };

const locked = phone => phone.engineState().lock.locked;
const enter = (phone, pin) => phone.act(() => phone.app.lock.unlock(pin));

async function unlocked(settings = {}, options = {}) {
    const phone = await openPhone(settings, { ...WITH_PIN, ...options });
    await enter(phone, TEST_PIN);
    return phone;
}

async function failFiveTimes() {
    const phone = await openPhone({}, WITH_PIN);
    await phone.advance(3_600_000);
    for (const expected of ['wrong', 'wrong', 'wrong', 'wrong', 'waiting']) {
        await phone.restart();
        expect(await enter(phone, WRONG_PIN)).toBe(expected);
    }
    return phone;
}

describe('the PIN', () => {
    test.each([
        ['1'.repeat(4), 'repeated'],
        [TEST_PIN.slice(1), 'tooShort'],
        [OTHER_PIN + TEST_PIN, 'tooLong'],
        [`${TEST_PIN}x`, 'notDigits'],
    ])('%s is refused as %s', async (pin, problem) => {
        const phone = await openPhone();
        expect([await phone.app.lock.setPin(pin), phone.state.pinDigest]).toEqual([problem, null]);
    });

    test('once set, locks the next launch, blanks Recents and stays out of storage', async () => {
        const phone = await openPhone();
        expect(await phone.act(() => phone.app.lock.setPin(OTHER_PIN))).toBe('ok');
        expect([locked(phone), phone.state.appPrivate]).toEqual([false, true]);
        await phone.restart();
        expect(locked(phone)).toBe(true);
        expect(JSON.stringify(phone.state.stored)).not.toContain(OTHER_PIN);
    });

    test('is changed or removed only after the current one, once', async () => {
        const phone = await unlocked();
        const { lock } = phone.app;
        expect([await lock.confirmPin(WRONG_PIN), await lock.setPin(OTHER_PIN)]).toEqual(['wrong', 'needsCurrent']);
        expect([await lock.confirmPin(TEST_PIN), await lock.setPin(OTHER_PIN)]).toEqual(['ok', 'ok']);
        expect(await lock.removePin()).toBe('needsCurrent');
        expect([await lock.confirmPin(OTHER_PIN), await lock.removePin()]).toEqual(['ok', 'ok']);
        await phone.restart();
        expect(locked(phone)).toBe(false);
    });
});

describe('after five failures', () => {
    test.each([
        ['leaving and returning', phone => [phone.goHome(), phone.openApp()]],
        ['a restart', phone => phone.restart()],
        ['setting the clock forward', phone => phone.shiftClock(86_400_000)],
        ['setting the clock back', phone => phone.shiftClock(-86_400_000)],
    ])('user report: breadwallet-android: the wait is 30 s despite %s', async (_, dodge) => {
        const phone = await failFiveTimes();
        await phone.act(() => dodge(phone));
        await phone.advance(29_999);
        expect(await enter(phone, TEST_PIN)).toBe('waiting');
        await phone.advance(1);
        expect(phone.engineState().lock.waitUntil).toBeNull();
        expect(await enter(phone, TEST_PIN)).toBe('ok');
    });

    test('a reboot takes off only the time since boot', async () => {
        const phone = await failFiveTimes();
        await phone.act(() => [phone.reboot(), phone.unlock(), phone.openApp()]);
        expect(await enter(phone, TEST_PIN)).toBe('waiting');
        await phone.advance(30_000 - phone.now());
        expect(await enter(phone, TEST_PIN)).toBe('ok');
    });

    test('killing the app during each check earns no extra guess', async () => {
        const phone = await openPhone({}, WITH_PIN);
        for (let i = 0; i < 5; i++) {
            phone.setFault('secrets', { lagMs: 500 });
            phone.app.lock.unlock(WRONG_PIN);
            await phone.advance(100);
            phone.setFault('secrets');
            await phone.restart();
        }
        expect(await enter(phone, TEST_PIN)).toBe('waiting');
    });
});

describe('locking again', () => {
    test.each([
        [29_999, false],
        [30_000, true],
    ])('after %d ms asleep: %s', async (ms, expected) => {
        const phone = await unlocked();
        phone.screenOff();
        await phone.advance(ms);
        await phone.act(phone.unlock);
        expect(locked(phone)).toBe(expected);
    });

    test('is at once when the app was swiped away, and never while it is in view', async () => {
        const phone = await unlocked();
        await phone.advance(600_000);
        expect(locked(phone)).toBe(false);
        await phone.act(() => [phone.swipeAway(), phone.openApp()]);
        expect(locked(phone)).toBe(true);
    });
});

describe('when the Keystore fails', () => {
    const FAILING = { faults: { secrets: { fail: true } } };

    test('the app stays locked and the attempt is not counted', async () => {
        const phone = await openPhone({ lock: { pinSet: true, method: 'biometric' } }, { ...WITH_KEY, ...FAILING });
        expect([await enter(phone, TEST_PIN), await phone.app.lock.unlockQuickly()]).toEqual(['error', 'error']);
        expect(phone.engineState().lock).toMatchObject({ locked: true, storeFailed: true });
        expect(phone.storedDocument('lock').failedAttempts).toBe(0);
        phone.setFault('secrets');
        expect(await enter(phone, TEST_PIN)).toBe('ok');
    });

    test('someone who never set a PIN is not locked out', async () => {
        expect(locked(await openPhone({}, FAILING))).toBe(false);
    });

    test('with storage failing too, it locks until the Keystore can say there is no PIN', async () => {
        const phone = await openPhone({}, { faults: { ...FAILING.faults, storageRead: { fail: true } } });
        expect(locked(phone)).toBe(true);
        phone.setFault('secrets');
        await phone.app.lock.refresh();
        expect(locked(phone)).toBe(false);
    });
});

describe('the quicker way in', () => {
    test('needs a backup PIN, and a method that the phone has', async () => {
        expect(await (await openPhone()).app.lock.setMethod('device')).toBe('needsPin');
        const phone = await unlocked({}, { hasFingerprint: false, autoAnswer: 'accept' });
        expect(await phone.app.lock.setMethod('biometric')).toBe('unavailable');
        expect(quickMethod(phone.engineState())).toBeNull();
        expect(await phone.app.lock.setMethod('device')).toBe('ok');
        expect(quickMethod(phone.engineState())).toBe('device');
    });

    test('Biometric falls back to the device credential', async () => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_KEY, hasFingerprint: false });
        expect(quickMethod(phone.engineState())).toBe('device');
    });

    test.each([
        ['accept', false],
        ['cancel', true],
        ['lockOut', true],
    ])('after %s the app is locked: %s', async (autoAnswer, expected) => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_KEY, autoAnswer });
        await phone.app.lock.unlockQuickly();
        expect(locked(phone)).toBe(expected);
    });

    test('user report: Aegis: the PIN works when Android has destroyed the key, and mends it', async () => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_PIN, autoAnswer: 'accept' });
        expect([await phone.app.lock.unlockQuickly(), await enter(phone, TEST_PIN)]).toEqual(['unavailable', 'ok']);
        await phone.restart();
        expect(await phone.app.lock.unlockQuickly()).toBe('ok');
    });

    test('sets a new PIN for someone who forgot theirs, and nothing else does', async () => {
        const without = (await openPhone({}, WITH_PIN)).app.lock;
        expect([await without.recoverPin(), await without.setPin(OTHER_PIN)]).toEqual(['unavailable', 'needsCurrent']);
        const phone = await openPhone(BIOMETRIC, { ...WITH_KEY, autoAnswer: 'accept' });
        expect([await phone.app.lock.recoverPin(), await phone.app.lock.setPin(OTHER_PIN)]).toEqual(['ok', 'ok']);
        expect(locked(phone)).toBe(false);
    });
});

test('the guard over the lock screen is whole and at most 40 %, and lifts for the prompt', async () => {
    const phone = await openPhone({ ...GUARD_ON, ...BIOMETRIC, cover: { shape: 'window' } }, WITH_KEY);
    expect([alphas(phone.state.scene), phone.state.scene.band]).toEqual([[0.4, 0.4], null]);
    phone.app.lock.unlockQuickly();
    await phone.settle();
    expect(phone.state.scene).toBeNull();
    await phone.act(phone.goHome);
    expect(alphas(phone.state.scene, phone.state.scene.band.surround)).toEqual([0.8, 0.8]);
});
