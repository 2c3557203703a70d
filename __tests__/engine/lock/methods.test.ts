import { OTHER_PIN, PACKAGES, TEST_PIN } from '../../../dev/phone';
import { fellBack, quickMethod } from '../../../src/engine/lock/select';
import { alphas, EVERYTHING, GUARD_ON, openPhone, phoneIn, WITH_PIN } from '../phones';
import { after, BIOMETRIC, confirm, enter, locked, lockState, unlocked, WITH_KEY } from './steps';

const method = phone => phone.storedDocument('lock').method;

async function choose(phone, choice) {
    await confirm(phone);
    return phone.act(() => phone.app.lock.setMethod(choice));
}

describe('a method', () => {
    test('needs a sound backup PIN, and does not then ask for it again', async () => {
        const phone = await openPhone({}, { autoAnswer: 'accept' });
        const { setMethod } = phone.app.lock;
        expect([await setMethod('device'), await setMethod('device', '12')]).toEqual(['needsPin', 'tooShort']);
        expect(await phone.act(() => setMethod('device', TEST_PIN))).toBe('ok');
        expect([method(phone), phone.state.pinDigest]).toEqual(['device', WITH_PIN.pinDigest]);
        expect(await setMethod('device', OTHER_PIN)).toBe('needsProof');
    });

    test('must be one that the phone has', async () => {
        const phone = await unlocked({}, { hasFingerprint: false, autoAnswer: 'accept' });
        expect([await choose(phone, 'biometric'), method(phone)]).toEqual(['unavailable', 'none']);
        expect([await choose(phone, 'device'), method(phone)]).toEqual(['ok', 'device']);
    });

    test('stays as it was when Android’s prompt for another is cancelled', async () => {
        const phone = await unlocked(BIOMETRIC, { ...WITH_KEY, autoAnswer: 'cancel' });
        expect([await choose(phone, 'device'), method(phone), phone.state.keys]).toEqual([
            'cancelled',
            'biometric',
            ['biometric'],
        ]);
    });

    test.each([
        ['accept', false],
        ['cancel', true],
        ['lockOut', true],
    ])('after %s leaves Sidelong locked: %s', async (autoAnswer, expected) => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_KEY, autoAnswer });
        await phone.app.lock.unlockQuickly();
        expect(locked(phone)).toBe(expected);
    });
});

describe('with Biometric chosen and the fingerprints removed', () => {
    async function withoutFingerprints() {
        const phone = await openPhone(BIOMETRIC, WITH_KEY);
        await phone.act(() => [phone.goHome(), phone.setSecurity({ hasFingerprint: false }), phone.openApp()]);
        expect([quickMethod(phone.engineState()), fellBack(phone.engineState())]).toEqual(['device', true]);
        return phone;
    }

    test.each(['unlockQuickly', 'recoverPin'])('%s takes the screen lock', async wayIn => {
        const phone = await withoutFingerprints();
        const asking = phone.app.lock[wayIn]();
        await phone.settle();
        expect(phone.state.prompt.kind).toBe('device');
        phone.answerPrompt('accept');
        expect(await asking).toBe('ok');
    });

    test('the PIN leaves the method alone, and a new fingerprint is used again', async () => {
        const phone = await withoutFingerprints();
        await enter(phone);
        await phone.act(() => [phone.goHome(), phone.setSecurity({ hasFingerprint: true }), phone.openApp()]);
        expect([method(phone), quickMethod(phone.engineState())]).toEqual(['biometric', 'biometric']);
    });
});

describe('user report: Aegis: when Android has destroyed the key', () => {
    test.each([true, false])('the PIN works and mends it (fingerprints: %s)', async hasFingerprint => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_PIN, hasFingerprint, autoAnswer: 'accept' });
        expect([await phone.app.lock.unlockQuickly(), await enter(phone)]).toEqual(['unavailable', 'ok']);
        expect(lockState(phone).keyLost).toBe(false);
        await phone.restart();
        expect([await phone.app.lock.unlockQuickly(), method(phone)]).toEqual(['ok', 'biometric']);
    });

    test('cancelling the new key keeps the method, and the loss stays known', async () => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_PIN, autoAnswer: 'cancel' });
        await phone.app.lock.unlockQuickly();
        await enter(phone);
        expect([method(phone), lockState(phone).keyLost]).toEqual(['biometric', true]);
    });

    test('a screen lock that someone sets afterwards opens nothing', async () => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_KEY, autoAnswer: 'accept' });
        [false, true].forEach(hasScreenLock => phone.setSecurity({ hasScreenLock }));
        const { lock } = phone.app;
        expect([await lock.unlockQuickly(), await lock.recoverPin()]).toEqual(['unavailable', 'unavailable']);
    });
});

describe('the guard under Android’s prompt', () => {
    async function offAtThePrompt(options) {
        const settings = { guard: { guardEnabled: true, mode: 'dim' }, dim: { intensity: 70 }, ...BIOMETRIC };
        const phone = await phoneIn(PACKAGES.messages, settings, { ...WITH_KEY, granted: EVERYTHING, ...options });
        await phone.act(() => phone.tapAction('off'));
        phone.app.lock.unlockQuickly();
        await phone.settle();
        return phone;
    }
    const cover = ({ state: { scene } }) => [scene.host, ...alphas(scene)];

    test('moves beneath it, and goes once the finger is accepted', async () => {
        const phone = await offAtThePrompt();
        expect(cover(phone)).toEqual(['overlay', 0.4]);
        await phone.act(() => phone.answerPrompt('accept'));
        expect(phone.state.scene).toBeNull();
    });

    test('goes too when Android’s credential screen has stopped the Activity meanwhile', async () => {
        const phone = await offAtThePrompt();
        await phone.act(() => phone.send({ type: 'status', status: { ...phone.status, app: 'hidden' } }));
        await phone.act(() => phone.answerPrompt('accept'));
        expect(phone.state.scene).toBeNull();
    });

    test.each([300, 5000])('covers a shade that is opened after %d ms', async ms => {
        const phone = await offAtThePrompt();
        await phone.advance(ms);
        await phone.act(phone.openShade);
        expect(cover(phone)).toEqual(['accessibility', 0.7]);
    });

    test('is back over another app at once, though the prompt never answers', async () => {
        const phone = await offAtThePrompt({ promptHangs: true });
        await phone.act(() => phone.openApp(PACKAGES.messages));
        expect(cover(phone)).toEqual(['accessibility', 0.7]);
    });

    test('is back on top after a minute, though the prompt never answers', async () => {
        const phone = await offAtThePrompt({ promptHangs: true });
        await phone.advance(60_000);
        expect(cover(phone)).toEqual(['accessibility', 0.4]);
    });
});

describe('a prompt that never answers', () => {
    const HANGING = { ...WITH_KEY, promptHangs: true };

    test('does not hold up the PIN, which ends it', async () => {
        const phone = await openPhone(BIOMETRIC, HANGING);
        phone.app.lock.unlockQuickly();
        expect([await enter(phone), lockState(phone).prompting]).toEqual(['ok', false]);
    });

    test('does not hold off the relock', async () => {
        const phone = await unlocked(BIOMETRIC, HANGING);
        await confirm(phone);
        const choosing = phone.app.lock.setMethod('device');
        phone.goHome();
        expect([await after(phone, 30_000, choosing), locked(phone)]).toEqual(['cancelled', true]);
    });

    test('makes way for another soon after the user returns', async () => {
        const phone = await openPhone(BIOMETRIC, HANGING);
        const first = phone.app.lock.unlockQuickly();
        await phone.act(() => [phone.goHome(), phone.openApp()]);
        expect(await after(phone, 3000, first)).toBe('cancelled');
        phone.configure({ promptHangs: false, autoAnswer: 'accept' });
        expect(await phone.app.lock.unlockQuickly()).toBe('ok');
    });
});

test('a prompt that is accepted after its minute changes nothing', async () => {
    const phone = await unlocked();
    await confirm(phone);
    expect(await after(phone, 60_000, phone.app.lock.setMethod('device'))).toBe('cancelled');
    await phone.act(() => phone.answerPrompt('accept'));
    expect(method(phone)).toBe('none');
});

test('a late answer to one prompt is not taken for the next', async () => {
    const phone = await openPhone(BIOMETRIC, WITH_KEY);
    await after(phone, 60_000, phone.app.lock.unlockQuickly());
    phone.configure({ promptHangs: true });
    const recovering = phone.app.lock.recoverPin();
    phone.answerPrompt('accept');
    expect([await after(phone, 1000, recovering), lockState(phone).proof]).toEqual(['unanswered', null]);
});

test('a double tap opens one prompt, whose answer counts', async () => {
    const phone = await openPhone(BIOMETRIC, WITH_KEY);
    await phone.act(() => [phone.app.lock.unlockQuickly(), phone.app.lock.unlockQuickly()]);
    await phone.act(() => phone.answerPrompt('accept'));
    expect([phone.calls['secrets.authenticate'], locked(phone)]).toEqual([1, false]);
});

test('the guard over the lock screen is whole and at most 40 %', async () => {
    const { scene } = (await openPhone({ ...GUARD_ON, cover: { shape: 'window' } }, WITH_PIN)).state;
    expect([Math.max(...alphas(scene)), scene.band]).toEqual([0.4, null]);
});
