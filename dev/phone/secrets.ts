import type { PromptResult, QuickMethod, SecretStore } from '../../src/engine/ports';
import type { AppProcess } from './process';
import type { Answer, PhoneState } from './state';

const RESULTS: Record<Answer, PromptResult> = { accept: 'ok', cancel: 'cancelled', lockOut: 'lockedOut' };

/** Keeps the digits themselves out of the browser's storage. It is no protection: the real hash is the adapter's. */
export function digestPin(pin: string): string {
    return [...pin].reduce((sum, digit) => (sum * 48271 + digit.charCodeAt(0)) % 2147483647, 7).toString(36);
}

function availableMethods(state: PhoneState) {
    return { device: state.hasScreenLock, biometric: state.hasScreenLock && state.hasFingerprint };
}

export function secretsPort(process: AppProcess): SecretStore {
    const { device } = process;
    const request = <R>(method: string, effect: () => R | Promise<R>) =>
        process.request(`secrets.${method}`, 'secrets', effect);

    /** With no fingerprint, a prompt that accepts either asks for the screen lock. */
    async function prompt(method: QuickMethod, title: string): Promise<PromptResult> {
        const available = availableMethods(device.state);
        if (!available.device) {
            return 'unavailable';
        }
        if (device.state.promptHangs) {
            return new Promise(() => {});
        }
        return RESULTS[await device.ask({ kind: available[method] ? method : 'device', title })];
    }

    return {
        hasPin: () => request('hasPin', () => device.state.pinDigest !== null),
        setPin: pin => request('setPin', () => device.set({ pinDigest: digestPin(pin) })),
        verifyPin: pin => request('verifyPin', () => device.state.pinDigest === digestPin(pin)),
        availableMethods: () => request('availableMethods', () => availableMethods(device.state)),
        enrol: (method, title) =>
            request('enrol', async () => {
                const result = await prompt(method, title);
                const others = device.state.keys.filter(key => key !== method);
                device.set({ keys: result === 'ok' ? [...others, method] : others });
                return result;
            }),
        authenticate: (method, title) =>
            request<PromptResult>('authenticate', () =>
                device.state.keys.includes(method) ? prompt(method, title) : 'unavailable',
            ),
        clear: () => request('clear', () => device.set({ keys: [], pinDigest: null })),
    };
}
