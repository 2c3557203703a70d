const GUARDED = 'KeystoreAESGCM';
const OPEN = 'KeystoreAESGCM_NoAuth';

const failure = (code, message = code) => Object.assign(new Error(message), { code });

/** Keychain's native half: it fails open, reuses a key until it is reset, and hides a lost key in an internal error. */
export function keychainStandIn() {
    function prompt({ accessControl, authenticationPrompt }) {
        if (!keychain.screenLock) {
            throw failure('E_INTERNAL_ERROR', 'Could not start biometric Authentication. No permissions granted.');
        }
        keychain.prompts.push({ accessControl, title: authenticationPrompt.title });
        if (keychain.promptError) {
            throw failure(keychain.promptError);
        }
    }

    function entryOf({ service }) {
        if (keychain.brokenFor.includes(service)) {
            throw failure('E_STORAGE_ACCESS_ERROR');
        }
        return keychain.entries.get(service);
    }

    const keychain = {
        screenLock: true,
        biometry: 'Fingerprint',
        failsOpen: false,
        promptError: null,
        brokenFor: [],
        prompts: [],
        entries: new Map(),
        module: {
            isPasscodeAuthAvailable: async () => keychain.screenLock,
            getSupportedBiometryType: async () => keychain.biometry,
            hasGenericPasswordForOptions: async options => entryOf(options) !== undefined,
            async setGenericPasswordForOptions(options, username, password) {
                if (entryOf(options)?.keyLost) {
                    throw failure('E_AUTH_INVALIDATED');
                }
                const storage = keychain.failsOpen ? OPEN : options.storage;
                if (storage === GUARDED) {
                    prompt(options);
                }
                keychain.entries.set(options.service, { username, password, storage });
                return { service: options.service, storage };
            },
            async getGenericPasswordForOptions(options) {
                const entry = entryOf(options);
                if (entry?.storage === GUARDED) {
                    prompt(options);
                }
                if (entry?.keyLost) {
                    throw failure('E_INTERNAL_ERROR', 'Decryption failed: Authentication tag verification failed.');
                }
                return entry ?? false;
            },
            async resetGenericPasswordForOptions(options) {
                entryOf(options);
                keychain.entries.delete(options.service);
                return true;
            },
        },
    };
    return keychain;
}
