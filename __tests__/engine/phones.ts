import { createPhone, digestPin, READING_PITCH, TEST_PIN } from '../../dev/phone';
import { startEngine } from '../../src/engine';
import { resolve } from '../../src/engine/protection/resolve';

const made = [];

afterEach(() => {
    expect(made.splice(0).flatMap(phone => phone.state.misuse)).toEqual([]);
});

export const WITH_PIN = { pinDigest: digestPin(TEST_PIN) };
export const EVERYTHING = ['overlay', 'post', 'listener', 'fullCover'];
export const GUARD_ON = { guard: { guardEnabled: true } };

/** A phone with these settings stored, and no process yet. */
export function newPhone(settings = {}, options = {}) {
    const stored = Object.entries(settings).map(([name, fields]) => [name, JSON.stringify({ version: 1, ...fields })]);
    const phone = createPhone(startEngine, {
        granted: ['overlay', 'post'],
        stored: Object.fromEntries(stored),
        ...options,
    });
    return Object.assign(phone, {
        engineState: () => phone.app.store.getState(),
        protection: () => resolve(phone.app.store.getState()),
        storedDocument: name => JSON.parse(phone.state.stored[name]),
        /** Does something, and lets its effects land. */
        async act(action) {
            const result = action();
            await phone.settle();
            return result;
        },
        async restart() {
            phone.kill();
            phone.openApp();
            await phone.settle();
        },
    });
}

/** The same, checked after the test for breaches of the ports' contracts. */
export function coldPhone(settings, options) {
    made.push(newPhone(settings, options));
    return made.at(-1);
}

export async function openPhone(settings = {}, options = {}) {
    const phone = coldPhone(settings, options);
    await phone.act(() => phone.openApp());
    return phone;
}

/** Opens Sidelong and then another app, over which the guard has its full strength. */
export async function phoneIn(packageName, settings = {}, options = {}) {
    const phone = await openPhone(settings, options);
    await phone.act(() => phone.openApp(packageName));
    return phone;
}

/** The alphas that reach the eye: between the marks, and on them. */
export function alphas(scene, fill = scene.fill) {
    const seen = paint => Number((paint.alpha * scene.windowAlpha).toFixed(4));
    return fill.pattern ? [seen(fill.ground), seen(fill.pattern.mark)] : [seen(fill.ground)];
}

export const actionsOf = phone => phone.state.notice.actions.map(action => action.command);

export async function tap(phone, at) {
    phone.touchPanic('down', at);
    await phone.advance(60);
    phone.touchPanic('up', at);
    await phone.advance(100);
}

export async function doubleTap(phone) {
    await tap(phone);
    await tap(phone);
}

export async function shake(phone, peakG = 3.5) {
    phone.shake(peakG, 1000);
    await phone.advance(1100);
}

export async function tiltBy(phone, degrees, ms = 1000) {
    phone.hold(READING_PITCH + degrees);
    await phone.advance(ms);
}
