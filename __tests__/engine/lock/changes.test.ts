import { digestPin, OTHER_PIN, TEST_PIN, WRONG_PIN } from '../../../dev/phone';
import { openPhone, WITH_PIN } from '../phones';
import { after, BIOMETRIC, confirm, enter, FAILS, locked, unlocked, WITH_KEY } from './steps';

const ACCEPTING = { ...WITH_KEY, autoAnswer: 'accept' };

const CHANGES = [
    ['a new PIN', app => app.lock.setPin(OTHER_PIN)],
    ['removing the PIN', app => app.lock.removePin()],
    ['choosing Device', app => app.lock.setMethod('device')],
    ['choosing None', app => app.lock.setMethod('none')],
    ['a reset', app => app.settings.reset()],
];

const RELOCKS = [
    ['30 s away', phone => phone.act(phone.goHome).then(() => phone.advance(30_000))],
    ['the phone’s lock', phone => phone.act(phone.screenOff).then(() => phone.act(phone.unlock))],
    ['closing Sidelong', phone => phone.act(() => phone.swipeAway())],
];

const theLock = phone => [phone.state.pinDigest, phone.state.keys, phone.engineState().settings.lock.method];

describe.each(CHANGES)('in an open Sidelong, %s', (_, change) => {
    let phone, before;
    const make = () => phone.act(() => change(phone.app));
    const expectRefusal = async () => expect([await make(), theLock(phone)]).toEqual(['needsProof', before]);

    beforeEach(async () => {
        phone = await unlocked(BIOMETRIC, ACCEPTING);
        before = theLock(phone);
    });

    test('takes the right PIN', async () => {
        await expectRefusal();
        await confirm(phone, WRONG_PIN);
        await expectRefusal();
        await confirm(phone);
        await phone.advance(59_999);
        expect(await make()).toBe('ok');
        expect(theLock(phone)).not.toEqual(before);
    });

    test.each([['a minute', () => phone.advance(60_000)], ['Cancel', () => phone.app.lock.dropProof()], ...RELOCKS])(
        'needs it again after %s',
        async (__, lapse) => {
            await confirm(phone);
            await lapse(phone);
            await phone.act(() => phone.openApp());
            await enter(phone);
            await expectRefusal();
        },
    );

    test('is called off by Cancel during a slow check', async () => {
        phone.setFault('secrets', { lagMs: 2000 });
        const check = phone.app.lock.confirmPin(TEST_PIN);
        await phone.advance(1000);
        phone.app.lock.dropProof();
        expect(await after(phone, 1000, check)).toBe('cancelled');
        await expectRefusal();
    });
});

describe('one entry of the PIN', () => {
    test('allows one change', async () => {
        const phone = await unlocked(BIOMETRIC, ACCEPTING);
        await confirm(phone);
        expect([await phone.app.lock.setMethod('none'), await phone.app.lock.removePin()]).toEqual([
            'ok',
            'needsProof',
        ]);
    });

    test('is not spent twice while the first change is slow', async () => {
        const phone = await unlocked();
        await confirm(phone);
        phone.setFault('secrets', { lagMs: 2000 });
        const both = Promise.all([phone.app.lock.setPin(OTHER_PIN), phone.app.lock.removePin()]);
        expect([await after(phone, 5000, both), phone.state.pinDigest]).toEqual([['ok', 'busy'], digestPin(OTHER_PIN)]);
    });

    test.each([
        [29_999, 'ok'],
        [30_000, 'needsProof'],
    ])('outlasts a Keystore failure at 30 s, but gains no time: %d ms later, %s', async (ms, expected) => {
        const phone = await unlocked();
        await confirm(phone);
        await phone.advance(30_000);
        phone.setFault('secrets', FAILS);
        expect(await phone.app.lock.setPin(OTHER_PIN)).toBe('error');
        phone.setFault('secrets');
        await phone.advance(ms);
        expect(await phone.app.lock.setPin(OTHER_PIN)).toBe(expected);
    });
});

test('removing the PIN takes the method with it, for good', async () => {
    const phone = await unlocked(BIOMETRIC, ACCEPTING);
    await confirm(phone);
    await phone.act(phone.app.lock.removePin);
    await phone.restart();
    expect([locked(phone), ...theLock(phone)]).toEqual([false, null, [], 'none']);
});

describe('Forgot PIN', () => {
    async function passed() {
        const phone = await openPhone(BIOMETRIC, ACCEPTING);
        expect([await phone.app.lock.recoverPin(), locked(phone)]).toEqual(['ok', true]);
        return phone;
    }

    test('needs a method', async () => {
        const { lock } = (await openPhone({}, WITH_PIN)).app;
        expect([await lock.recoverPin(), await lock.setPin(OTHER_PIN)]).toEqual(['unavailable', 'needsProof']);
    });

    test('allows a new PIN, which unlocks, and nothing else', async () => {
        const phone = await passed();
        for (const [, change] of CHANGES.slice(1)) {
            expect(await change(phone.app)).toBe('needsProof');
        }
        expect([await phone.app.lock.setPin(OTHER_PIN), locked(phone)]).toEqual(['ok', false]);
        expect(theLock(phone)).toEqual([digestPin(OTHER_PIN), ['biometric'], 'biometric']);
    });

    test.each([['a minute', phone => phone.advance(60_000)], ...RELOCKS])('ends with %s', async (_, lapse) => {
        const phone = await passed();
        await lapse(phone);
        await phone.act(() => phone.openApp());
        expect([await phone.app.lock.setPin(OTHER_PIN), locked(phone)]).toEqual(['needsProof', true]);
    });

    test('does not unlock if the phone was locked while the new PIN was being stored', async () => {
        const phone = await passed();
        phone.setFault('secrets', { lagMs: 2000 });
        const setting = phone.app.lock.setPin(OTHER_PIN);
        await phone.act(phone.screenOff);
        await phone.act(phone.unlock);
        expect([await after(phone, 5000, setting), locked(phone)]).toEqual(['ok', true]);
    });
});
