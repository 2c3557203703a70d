import { OTHER_PIN, PACKAGES, WRONG_PIN } from '../../../dev/phone';
import { lockFault } from '../../../src/engine/lock/select';
import { coldPhone, GUARD_ON, openPhone, WITH_PIN } from '../phones';
import { BIOMETRIC, enter, FAILS, HANGS, locked, lockState, PIN_SET, WITH_KEY } from './steps';

describe('while the Keystore is slow', () => {
    const SLOW = { faults: { secrets: { lagMs: 30_000 } } };

    async function coldCommand(command, settings, options) {
        const phone = coldPhone({ ...GUARD_ON, ...settings }, { ...SLOW, ...options });
        await phone.act(() => [phone.openApp(PACKAGES.messages), phone.send({ type: 'command', command })]);
        return phone;
    }

    test.each([
        ['no PIN', {}, false],
        ['a PIN', WITH_PIN, true],
    ])('with %s, Sidelong covers at once and is locked until the answer', async (_, options, stays) => {
        const phone = await openPhone(GUARD_ON, { ...SLOW, ...options });
        expect(phone.state.scene).not.toBeNull();
        await phone.advance(29_999);
        expect(lockState(phone)).toMatchObject({ locked: true, keystore: 'asking' });
        expect([await phone.app.lock.setPin(OTHER_PIN), await phone.app.settings.reset()]).toEqual([
            'needsProof',
            'needsProof',
        ]);
        await phone.advance(1);
        expect(lockState(phone)).toMatchObject({ locked: stays, keystore: 'answered' });
    });

    test('with no PIN, a cold Pause waits for the answer and never opens Sidelong', async () => {
        const phone = await coldCommand('pause');
        expect(phone.state.scene).not.toBeNull();
        await phone.advance(30_000);
        expect([phone.state.scene, phone.calls['phone.openApp']]).toEqual([null, undefined]);
    });

    test.each([
        ['notification', phone => phone.tapAction('off')],
        ['tile', phone => phone.tapTile()],
    ])('with no PIN, Off on the %s does not open it either', async (_, off) => {
        const phone = await coldCommand('on');
        off(phone);
        await phone.advance(30_000);
        expect([phone.state.scene, phone.status.app]).toEqual([null, 'closed']);
    });

    test('with no PIN, a look into Sidelong meanwhile does not lose the command', async () => {
        const phone = await coldCommand('off');
        await phone.act(() => [phone.openApp(), phone.goHome()]);
        await phone.advance(30_000);
        expect(phone.state.scene).toBeNull();
    });

    test('with no PIN, an On that follows an Off stands', async () => {
        const phone = await coldCommand('off');
        phone.send({ type: 'command', command: 'on' });
        await phone.advance(30_000);
        expect(phone.state.scene).not.toBeNull();
    });

    test('with a PIN noted in the settings, the lock screen is asked for at once', async () => {
        const phone = await coldCommand('pause', PIN_SET, WITH_PIN);
        expect(phone.calls['phone.openApp']).toBe(1);
    });

    test('with a PIN that only the Keystore knows of, it opens on the answer', async () => {
        const phone = await coldCommand('pause', {}, WITH_PIN);
        await phone.advance(30_000);
        expect([phone.status.app, lockState(phone).pending]).toEqual(['visible', 'pause']);
        expect(phone.state.scene).not.toBeNull();
    });

    test.each([
        [{}, {}, false],
        [PIN_SET, WITH_PIN, true],
    ])('45 s of silence is a failure, and the settings %j decide', async (settings, options, stays) => {
        const phone = await openPhone(settings, { ...options, faults: { secrets: HANGS } });
        await phone.advance(45_000);
        expect(lockState(phone)).toMatchObject({ locked: stays, keystore: 'failed' });
    });

    test('an answer that comes later still overrules them', async () => {
        const phone = await openPhone({}, { ...WITH_PIN, faults: { secrets: { lagMs: 50_000 } } });
        await phone.advance(50_000);
        expect(lockState(phone)).toMatchObject({ locked: true, keystore: 'answered' });
    });
});

describe('when the Keystore fails', () => {
    const FAILING = { faults: { secrets: FAILS } };

    test('Sidelong stays locked and the attempt is not counted', async () => {
        const phone = await openPhone(BIOMETRIC, { ...WITH_KEY, ...FAILING });
        expect([await enter(phone), await phone.app.lock.unlockQuickly()]).toEqual(['error', 'error']);
        expect(lockState(phone)).toMatchObject({ locked: true, keystore: 'failed' });
        expect(phone.storedDocument('lock').failedAttempts).toBe(0);
        phone.setFault('secrets');
        expect([await enter(phone), lockState(phone).keystore]).toEqual(['ok', 'answered']);
    });

    test('someone who never set a PIN is not locked out', async () => {
        expect(locked(await openPhone({}, FAILING))).toBe(false);
    });

    test('and the lock’s document is damaged, it is locked with the error, after a restart too', async () => {
        const phone = await openPhone({}, { ...WITH_PIN, ...FAILING, stored: { lock: '{"version":1,"pinS' } });
        for (let start = 0; start < 2; start++) {
            expect([locked(phone), lockFault(phone.engineState())]).toEqual([true, 'keystore']);
            await enter(phone, WRONG_PIN);
            await phone.restart();
        }
        phone.setFault('secrets');
        expect([await phone.app.lock.setPin(OTHER_PIN), await enter(phone)]).toEqual(['needsProof', 'ok']);
    });

    test('a PIN that the settings do not know of cannot be written over', async () => {
        const phone = await openPhone({}, { ...WITH_PIN, ...FAILING });
        phone.setFault('secrets');
        phone.failNext('secrets');
        expect([await phone.app.lock.setPin(OTHER_PIN), await phone.app.lock.setPin(OTHER_PIN)]).toEqual([
            'error',
            'error',
        ]);
        expect([locked(phone), phone.state.pinDigest]).toEqual([true, WITH_PIN.pinDigest]);
    });

    test.each([
        ['Try again', 'secrets', phone => phone.app.lock.retry()],
        ['a visit', 'secrets', phone => [phone.goHome(), phone.openApp()]],
        ['any PIN', 'secrets', phone => phone.app.lock.unlock(WRONG_PIN)],
        ['waiting', 'storageRead', () => {}],
    ])('with storage too, %s lets in someone with no PIN once %s is back', async (_, part, step) => {
        const phone = await openPhone({}, { faults: { secrets: FAILS, storageRead: FAILS } });
        expect(locked(phone)).toBe(true);
        phone.setFault(part);
        step(phone);
        await phone.advance(5000);
        expect(locked(phone)).toBe(false);
    });
});

test.each([
    ['secrets', 'keystore'],
    ['storageRead', 'storage'],
])('while %s fails, the fault is named, and Try again brings Forgot PIN back', async (part, fault) => {
    const phone = await openPhone(BIOMETRIC, { ...WITH_KEY, autoAnswer: 'accept', faults: { [part]: FAILS } });
    expect(lockFault(phone.engineState())).toBe(fault);
    phone.setFault(part);
    await phone.app.lock.retry();
    expect([lockFault(phone.engineState()), await phone.app.lock.recoverPin()]).toEqual([null, 'ok']);
});

test('a Keystore that fails only after the start is named too', async () => {
    const phone = coldPhone(BIOMETRIC, WITH_KEY);
    await phone.act(() => phone.send({ type: 'wake' }));
    await phone.act(() => [phone.setFault('secrets', FAILS), phone.openApp()]);
    expect([lockState(phone).keystore, lockFault(phone.engineState())]).toEqual(['answered', 'keystore']);
});
