import { PACKAGES } from '../../dev/phone';
import { DEFAULTS } from '../../src/storage/documents';
import { after, BIOMETRIC, confirm, FAILS, HANGS, locked, unlocked, WITH_KEY } from './lock/steps';
import { EVERYTHING, GUARD_ON, openPhone, WITH_PIN } from './phones';

const WARM = { dim: { intensity: 20, tint: 'warm' } };
const BUSY = { ...WARM, ...GUARD_ON, ...BIOMETRIC, notifications: { filterEnabled: true } };

const reset = (phone, ms = 0) => after(phone, ms, phone.app.settings.reset());

async function confirmed(settings = BUSY) {
    const phone = await unlocked(settings, { ...WITH_KEY, granted: EVERYTHING });
    await phone.act(() => phone.notify(PACKAGES.mail));
    await phone.advance(10_000);
    await confirm(phone);
    return phone;
}

describe('a reset', () => {
    test('stops everything and clears storage and the Keystore', async () => {
        const phone = await confirmed({ ...BUSY, tilt: { enabled: true } });
        expect(await reset(phone)).toBe('ok');
        await phone.act(() => phone.notify(PACKAGES.mail));
        expect(phone.state).toMatchObject({
            scene: null,
            notice: null,
            sensorRate: null,
            appPrivate: false,
            fullCoverBound: false,
            pinDigest: null,
            keys: [],
            replacements: [],
            shade: [{}],
            tile: { active: false },
            widget: { active: false },
        });
        expect([phone.state.stored, phone.engineState().settings, locked(phone)]).toEqual([{}, DEFAULTS, false]);
    });

    test.each([
        ['since the start', { secrets: FAILS }],
        ['just now', {}],
    ])('with no PIN needs no Keystore, broken %s', async (_, faults) => {
        const phone = await openPhone(WARM, { faults });
        phone.setFault('secrets', FAILS);
        expect([await reset(phone), phone.state.stored]).toEqual(['ok', {}]);
    });

    test.each(['pause', 'panicDim'])('ends a %s that began while it was under way', async command => {
        const phone = await openPhone(GUARD_ON, { faults: { storageWrite: { lagMs: 500 } } });
        const resetting = phone.app.settings.reset();
        phone.send({ type: 'command', command });
        expect(await after(phone, 5000, resetting)).toBe('ok');
        expect([phone.state.scene, phone.engineState().intent.pause]).toEqual([null, null]);
    });

    test('with no PIN is the way out of settings that cannot be read', async () => {
        const phone = await openPhone(WARM, { faults: { storageRead: FAILS } });
        expect([await reset(phone), phone.state.stored, phone.engineState().storage.unreadable]).toEqual([
            'ok',
            {},
            [],
        ]);
    });

    test('with slow storage, drops the changes made before it ends and keeps later ones', async () => {
        const phone = await openPhone(WARM, { faults: { storageWrite: { lagMs: 500 } } });
        phone.app.settings.save('dim', { intensity: 1 });
        const resetting = phone.app.settings.reset();
        await phone.advance(750);
        phone.app.settings.save('app', { appearance: 'dark' });
        expect(await after(phone, 250, resetting)).toBe('ok');
        phone.app.settings.save('dim', { intensity: 50 });
        await phone.advance(5000);
        await phone.restart();
        expect(phone.engineState().settings).toEqual({ ...DEFAULTS, dim: { ...DEFAULTS.dim, intensity: 50 } });
    });

    test.each([250, 750, 1250])('killed after %d ms never leaves the settings without the PIN', async ms => {
        const phone = await confirmed();
        ['storageWrite', 'secrets'].forEach(part => phone.setFault(part, { lagMs: 500 }));
        await reset(phone, ms);
        phone.kill();
        expect(['dim' in phone.state.stored, phone.state.pinDigest !== null]).toEqual([ms < 500, ms < 1000]);
    });
});

describe.each([
    ['writes fail', 'storageWrite', 'settingsKept'],
    ['the Keystore fails', 'secrets', 'pinKept'],
])('a reset while %s', (_, part, failure) => {
    const everything = phone => {
        const { pinDigest, keys, granted, replacements } = phone.state;
        return { settings: phone.engineState().settings, pinDigest, keys, granted, replacements };
    };

    test('says so and loses nothing, even if Sidelong is killed at once', async () => {
        const phone = await confirmed();
        const before = everything(phone);
        phone.setFault(part, FAILS);
        expect([await reset(phone), everything(phone)]).toEqual([failure, before]);
        expect(phone.state.scene).not.toBeNull();
        phone.setFault(part);
        await phone.restart();
        expect([everything(phone), locked(phone)]).toEqual([before, true]);
    });

    test('does not happen later by itself, and works when asked for again', async () => {
        const phone = await confirmed();
        phone.setFault(part, FAILS);
        await reset(phone);
        phone.setFault(part);
        phone.app.settings.save('app', { appearance: 'dark' });
        await phone.advance(600_000);
        expect(phone.storedDocument('dim').tint).toBe('warm');
        await confirm(phone);
        expect([await reset(phone), phone.state.stored, phone.state.pinDigest]).toEqual(['ok', {}, null]);
    });
});

test('settings that cannot be put back at once are put back when storage works again', async () => {
    const phone = await confirmed();
    phone.setFault('secrets', { ...FAILS, lagMs: 500 });
    const resetting = phone.app.settings.reset();
    await phone.advance(100);
    phone.setFault('storageWrite', FAILS);
    expect([await after(phone, 400, resetting), phone.engineState().storage.saveFailed]).toEqual(['pinKept', true]);
    phone.setFault('storageWrite');
    await phone.advance(60_000);
    expect([phone.storedDocument('dim').tint, phone.storedDocument('lock').pinSet]).toEqual(['warm', true]);
});

test('a reset behind a write that hangs gives up, and does not run when that ends', async () => {
    const phone = await openPhone(WARM, { faults: { storageWrite: HANGS } });
    phone.app.settings.save('app', { appearance: 'dark' });
    expect(await reset(phone, 10_000)).toBe('settingsKept');
    await phone.skip(3 * HANGS.lagMs);
    expect([phone.storedDocument('app').appearance, phone.storedDocument('dim').tint]).toEqual(['dark', 'warm']);
});

test('with a PIN, a reset wipes no document that it could not put back', async () => {
    const stored = { dim: '{"version":2}' };
    const phone = await unlocked({}, { ...WITH_PIN, stored });
    await confirm(phone);
    phone.setFault('secrets', FAILS);
    expect([await reset(phone), phone.state.stored.dim]).toEqual(['settingsKept', stored.dim]);
});
