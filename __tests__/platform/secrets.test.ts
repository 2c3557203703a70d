import { Buffer } from 'node:buffer';
import { pbkdf2Sync } from 'node:crypto';
import { TEST_PIN, WRONG_PIN } from '../../dev/phone/pins';
import { newPorts } from './support';

let keychain, secrets;

beforeEach(() => {
    const made = newPorts();
    keychain = made.keychain;
    secrets = made.ports.secrets;
});

const hashOf = (salt, rounds) => pbkdf2Sync(TEST_PIN, Buffer.from(salt, 'hex'), rounds, 32, 'sha256').toString('hex');
const storedPin = () => JSON.parse(keychain.entries.get('pin').password);

function storePin(fields = {}) {
    const salt = 'ab'.repeat(16);
    const record = { digest: 'sha256', rounds: 10, salt, hash: hashOf(salt, 10), ...fields };
    keychain.entries.set('pin', { password: JSON.stringify(record) });
}

describe('the PIN', () => {
    test('is kept as PBKDF2-SHA256 at 600,000 rounds, with a new salt each time, and needs no prompt', async () => {
        await secrets.setPin(TEST_PIN);
        const { salt } = storedPin();
        expect(storedPin()).toEqual({ digest: 'sha256', rounds: 600_000, salt, hash: hashOf(salt, 600_000) });
        await secrets.setPin(TEST_PIN);
        expect(storedPin().salt).not.toBe(salt);
        expect(await secrets.verifyPin(TEST_PIN)).toBe(true);
        expect(keychain.prompts).toEqual([]);
    });

    test('is verified with the parameters stored beside it, and compared in constant time', async () => {
        const compare = jest.spyOn(require('react-native-quick-crypto'), 'timingSafeEqual');
        storePin();
        expect(await secrets.hasPin()).toBe(true);
        expect(await secrets.verifyPin(TEST_PIN)).toBe(true);
        expect(await secrets.verifyPin(WRONG_PIN)).toBe(false);
        expect(compare).toHaveBeenCalledTimes(2);
    });

    test('matches nothing when none is set', async () => {
        expect(await secrets.hasPin()).toBe(false);
        expect(await secrets.verifyPin('')).toBe(false);
    });

    test.each([{ hash: '' }, { salt: 'zz' }, { rounds: 0 }, { digest: 'md5' }])(
        'a record damaged to %j is an error, not a match or a wrong PIN',
        async damage => {
            storePin(damage);
            await expect(secrets.verifyPin(TEST_PIN)).rejects.toBeDefined();
        },
    );

    test('a failing Keystore rejects', async () => {
        keychain.brokenFor = ['pin'];
        await expect(secrets.hasPin()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
        await expect(secrets.verifyPin(TEST_PIN)).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
    });
});

describe('the quick methods', () => {
    test.each([
        ['device', 'DevicePasscode'],
        ['biometric', 'BiometryAnyOrDevicePasscode'],
    ])('%s prompts with its own policy', async (method, accessControl) => {
        expect(await secrets.enrol(method, 'Confirm')).toBe('ok');
        expect(await secrets.authenticate(method, 'Unlock')).toBe('ok');
        expect(keychain.prompts).toEqual(['Confirm', 'Unlock'].map(title => ({ accessControl, title })));
    });

    test('with the fingerprints removed, the biometric entry still opens and can be made anew', async () => {
        await secrets.enrol('biometric', 'Confirm');
        keychain.biometry = null;
        expect(await secrets.availableMethods()).toEqual({ device: true, biometric: false });
        expect(await secrets.authenticate('biometric', 'Unlock')).toBe('ok');
        expect(await secrets.enrol('biometric', 'Confirm')).toBe('ok');
    });

    test('with no screen lock, a method is refused before anything is stored', async () => {
        keychain.screenLock = false;
        expect(await secrets.enrol('biometric', 'Confirm')).toBe('unavailable');
        expect(keychain.entries.size).toBe(0);
    });

    test('an entry that Keychain stored without authentication never counts', async () => {
        keychain.failsOpen = true;
        expect(await secrets.enrol('device', 'Confirm')).toBe('unavailable');
        expect(await secrets.authenticate('device', 'Unlock')).toBe('unavailable');
    });

    test('a missing entry or a removed screen lock does not unlock', async () => {
        expect(await secrets.authenticate('device', 'Unlock')).toBe('unavailable');
        await secrets.enrol('device', 'Confirm');
        keychain.screenLock = false;
        expect(await secrets.authenticate('device', 'Unlock')).toBe('unavailable');
    });

    test.each([
        ['E_AUTH_CANCELED', 'cancelled'],
        ['E_BIOMETRIC_TIMEOUT', 'cancelled'],
        ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
        ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
        ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
        ['E_AUTH_INVALIDATED', 'unavailable'],
        ['E_INTERNAL_ERROR', 'a rejection'],
        ['E_AUTH_ERROR', 'a rejection'],
    ])('%s becomes %s', async (code, result) => {
        await secrets.enrol('biometric', 'Confirm');
        keychain.promptError = code;
        expect(await secrets.authenticate('biometric', 'Unlock').catch(() => 'a rejection')).toBe(result);
    });

    test('cancelling the change to one method leaves the other working', async () => {
        await secrets.enrol('device', 'Confirm');
        keychain.promptError = 'E_AUTH_CANCELED';
        expect(await secrets.enrol('biometric', 'Confirm')).toBe('cancelled');
        keychain.promptError = null;
        expect(await secrets.authenticate('device', 'Unlock')).toBe('ok');
    });

    test('user report: Aegis: when Android destroys the key, the PIN still works and a new key can be made', async () => {
        storePin();
        await secrets.enrol('biometric', 'Confirm');
        keychain.entries.get('biometric').keyLost = true;
        expect(await secrets.authenticate('biometric', 'Unlock')).toBe('unavailable');
        expect(await secrets.verifyPin(TEST_PIN)).toBe(true);
        expect(await secrets.enrol('biometric', 'Confirm')).toBe('ok');
        expect(await secrets.authenticate('biometric', 'Unlock')).toBe('ok');
    });
});

test('clearing removes the PIN last, so a failure leaves the app locked', async () => {
    storePin();
    await secrets.enrol('device', 'Confirm');
    await secrets.enrol('biometric', 'Confirm');
    keychain.brokenFor = ['biometric'];
    await expect(secrets.clear()).rejects.toThrow();
    expect(await secrets.hasPin()).toBe(true);
    keychain.brokenFor = [];
    await secrets.clear();
    expect(keychain.entries.size).toBe(0);
});
