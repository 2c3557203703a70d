import {
    ACCESS_CONTROL,
    ERROR_CODE,
    STORAGE_TYPE,
    getGenericPassword,
    getSupportedBiometryType,
    hasGenericPassword,
    isPasscodeAuthAvailable,
    resetGenericPassword,
    setGenericPassword,
    type Result,
} from 'react-native-keychain';
import type { PromptResult, SecretStore } from '../engine/ports';
import { hashPin, matchesPin } from './pinHash';

const ACCOUNT = 'sidelong';
const PIN = { service: 'pin' };

/** Each method guards an entry of no value: being able to decrypt it is the proof. */
const METHODS = {
    device: { service: 'device', accessControl: ACCESS_CONTROL.DEVICE_PASSCODE },
    biometric: { service: 'biometric', accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE },
};

const OUTCOMES: Record<string, PromptResult> = {
    [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
    [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
    [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'lockedOut',
    [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'lockedOut',
    [ERROR_CODE.AUTH_INVALIDATED]: 'unavailable',
    [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
    [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
    [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

/** Keychain quietly replaces a key that Android has destroyed, and then reports only this, as an internal error. */
const WRONG_KEY = 'Authentication tag verification failed';

async function outcomeOf(attempt: Promise<Result | false>): Promise<PromptResult> {
    try {
        const entry = await attempt;
        // A missing entry resolves too, and any other storage opens without asking.
        return entry && entry.storage === STORAGE_TYPE.AES_GCM ? 'ok' : 'unavailable';
    } catch (error) {
        const { code = '', message } = error as Error & { code?: string };
        const outcome = message.includes(WRONG_KEY) ? 'unavailable' : OUTCOMES[code];
        if (!outcome) {
            throw error;
        }
        return outcome;
    }
}

export const secrets: SecretStore = {
    async availableMethods() {
        const [device, biometry] = await Promise.all([isPasscodeAuthAvailable(), getSupportedBiometryType()]);
        return { device, biometric: biometry !== null };
    },
    hasPin: () => hasGenericPassword(PIN),
    async setPin(pin) {
        await setGenericPassword(ACCOUNT, await hashPin(pin), { ...PIN, storage: STORAGE_TYPE.AES_GCM_NO_AUTH });
    },
    async verifyPin(pin) {
        const entry = await getGenericPassword(PIN);
        return entry && matchesPin(pin, entry.password);
    },
    async enrol(method, title) {
        if (!(await isPasscodeAuthAvailable())) {
            return 'unavailable';
        }
        // Otherwise the old key is used again, dead or not.
        await resetGenericPassword(METHODS[method]);
        const options = { ...METHODS[method], storage: STORAGE_TYPE.AES_GCM, authenticationPrompt: { title } };
        return outcomeOf(setGenericPassword(ACCOUNT, method, options));
    },
    async authenticate(method, title) {
        // With no screen lock, Keychain's error looks like any other failure.
        if (!(await isPasscodeAuthAvailable())) {
            return 'unavailable';
        }
        return outcomeOf(getGenericPassword({ ...METHODS[method], authenticationPrompt: { title } }));
    },
    async clear() {
        for (const entry of [METHODS.device, METHODS.biometric, PIN]) {
            await resetGenericPassword(entry);
        }
    },
};
