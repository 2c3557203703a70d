import { digestPin, OTHER_PIN, TEST_PIN, WRONG_PIN } from '../../../dev/phone';
import { openPhone, WITH_PIN } from '../phones';
import { after, confirm, enter, FAILS, HANGS, locked, lockState, PIN_SET, unlocked } from './steps';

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

    test('with a ninth digit does not unlock, and costs no try', async () => {
        const eight = TEST_PIN.repeat(2);
        const phone = await openPhone({}, { pinDigest: digestPin(eight) });
        expect([await enter(phone, `${eight}5`), locked(phone)]).toEqual(['tooLong', true]);
        expect(phone.storedDocument('lock').failedAttempts).toBe(0);
        expect(await enter(phone, eight)).toBe('ok');
    });

    test('is noted in the settings before the Keystore has it, and the note is taken back if that fails', async () => {
        const phone = await openPhone({}, { faults: { storageWrite: { lagMs: 500 } } });
        phone.setFault('secrets', { ...FAILS, lagMs: 100 });
        const setting = phone.app.lock.setPin(TEST_PIN);
        expect([await after(phone, 550, setting), phone.storedDocument('lock').pinSet]).toEqual(['unanswered', true]);
        expect([await after(phone, 1000, setting), phone.storedDocument('lock').pinSet]).toEqual(['error', false]);
    });

    test('is guessed no faster in Settings', async () => {
        const phone = await unlocked();
        for (const expected of ['wrong', 'wrong', 'wrong', 'wrong', 'waiting']) {
            expect(await confirm(phone, WRONG_PIN)).toBe(expected);
        }
        expect(await confirm(phone)).toBe('waiting');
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

    test('a restart shows the wait before any guess', async () => {
        const phone = await failFiveTimes();
        await phone.restart();
        expect(lockState(phone).waitUntil).toBe(phone.now() + 30_000);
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

describe.each([
    ['writes fail', { storageWrite: FAILS }],
    ['a write hangs', { storageWrite: HANGS }],
    ['reads fail', { storageRead: FAILS }],
])('while %s', (_, faults) => {
    const guess = (phone, pin, ms = 3000) => after(phone, ms, phone.app.lock.unlock(pin));

    test('the right PIN unlocks', async () => {
        const phone = await openPhone(PIN_SET, { ...WITH_PIN, faults });
        expect([await guess(phone, TEST_PIN), locked(phone)]).toEqual(['ok', false]);
    });

    test('every wrong guess costs the whole wait, after a restart too', async () => {
        const phone = await openPhone(PIN_SET, { ...WITH_PIN, faults });
        for (let restarts = 0; restarts < 3; restarts++) {
            await phone.restart();
            expect(await guess(phone, WRONG_PIN)).toBe('waiting');
            await phone.advance(29_999);
            expect(await guess(phone, TEST_PIN, 0)).toBe('waiting');
        }
        await phone.advance(1);
        expect(await guess(phone, TEST_PIN)).toBe('ok');
    });

    test('a restart cannot skip the 3 s before the check', async () => {
        const phone = await openPhone(PIN_SET, { ...WITH_PIN, faults });
        expect(await guess(phone, TEST_PIN, 2999)).toBe('unanswered');
        expect(phone.calls['secrets.verifyPin']).toBeUndefined();
    });

    test('a first PIN is refused, since a Keystore failure would then open the app', async () => {
        const phone = await openPhone({}, { faults });
        expect(await after(phone, 3000, phone.app.lock.setPin(TEST_PIN))).toBe('error');
        await phone.restart();
        expect([locked(phone), phone.state.pinDigest]).toEqual([false, null]);
    });
});
