import { TEST_PIN } from '../../../dev/phone';
import { openPhone, WITH_PIN } from '../phones';

export const PIN_SET = { lock: { pinSet: true } };
export const BIOMETRIC = { lock: { pinSet: true, method: 'biometric' } };
export const WITH_KEY = { ...WITH_PIN, keys: ['biometric'] };
export const FAILS = { fail: true };
export const HANGS = { lagMs: 1e9 };

export const lockState = phone => phone.engineState().lock;
export const locked = phone => lockState(phone).locked;
export const enter = (phone, pin = TEST_PIN) => phone.act(() => phone.app.lock.unlock(pin));
export const confirm = (phone, pin = TEST_PIN) => phone.act(() => phone.app.lock.confirmPin(pin));

export async function unlocked(settings = {}, options = {}) {
    const phone = await openPhone(settings, { ...WITH_PIN, ...options });
    await enter(phone);
    return phone;
}

/** What a call has resolved to after this long. */
export async function after(phone, ms, call) {
    let result = 'unanswered';
    call.then(value => (result = value));
    await phone.advance(ms);
    return result;
}
