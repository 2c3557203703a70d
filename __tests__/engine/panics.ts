import { PACKAGES } from '../../dev/phone';
import { phoneIn, shake } from './phones';

/** In Messages, with Shake to Panic on. */
export async function armed(panic = {}, settings = {}, options = {}) {
    const phone = await phoneIn(PACKAGES.messages, { panic: { enabled: true, ...panic }, ...settings }, options);
    await phone.advance(1000);
    return phone;
}

export async function panicking(...args) {
    const phone = await armed(...args);
    await shake(phone);
    expect(phone.touches).toBe('caught');
    return phone;
}

export async function longPress(phone, at) {
    phone.touchPanic('down', at);
    await phone.advance(2200);
    await phone.act(() => phone.touchPanic('up', at));
}
