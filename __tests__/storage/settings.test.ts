import { PACKAGES, TEST_PIN } from '../../dev/phone';
import { DEFAULTS } from '../../src/storage/documents';
import { EVERYTHING, GUARD_ON, openPhone, WITH_PIN } from '../engine/phones';

const WARM = { dim: { intensity: 20, tint: 'warm' } };
const UNREADABLE = { faults: { storageRead: { fail: true } } };

describe('a failed read', () => {
    test('gives defaults and overwrites nothing, even after a change', async () => {
        const phone = await openPhone(WARM, UNREADABLE);
        expect(phone.engineState().settings).toEqual(DEFAULTS);
        expect(await phone.app.settings.save('dim', { intensity: 70 })).toBe(false);
        expect(phone.calls['settings.set']).toBeUndefined();
        expect(phone.engineState().storage).toEqual({ saveFailed: true, unreadable: Object.keys(DEFAULTS) });
    });

    test('is tried again, and changes made meanwhile go on top of what was stored', async () => {
        const phone = await openPhone({ ...WARM, ...GUARD_ON, appRules: { rules: { 'a.b': 'never' } } }, UNREADABLE);
        phone.app.settings.save('dim', { intensity: 70 });
        phone.app.cover.setAppRule('c.d', 'never');
        await phone.act(() => phone.app.guard.setOn(false));
        phone.setFault('storageRead');
        await phone.advance(60_000);
        expect(phone.storedDocument('dim')).toMatchObject({ intensity: 70, tint: 'warm' });
        expect(phone.storedDocument('appRules').rules).toEqual({ 'a.b': 'never', 'c.d': 'never' });
        expect(phone.storedDocument('guard').guardEnabled).toBe(false);
        expect([phone.engineState().storage, phone.pendingTimers]).toEqual([{ saveFailed: false, unreadable: [] }, 0]);
    });
});

describe('writes', () => {
    test('are coalesced behind a slow one, and the last wins', async () => {
        const phone = await openPhone({}, { faults: { storageWrite: { lagMs: 1000 } } });
        for (let intensity = 1; intensity <= 50; intensity++) {
            phone.app.settings.save('dim', { intensity });
            await phone.advance(10);
        }
        await phone.advance(5000);
        expect([phone.calls['settings.set'], phone.storedDocument('dim').intensity]).toEqual([2, 50]);
    });

    test('that fail are shown, and tried again', async () => {
        const phone = await openPhone({}, { faults: { storageWrite: { fail: true } } });
        await phone.app.settings.save('dim', { intensity: 5 });
        await phone.advance(10_000);
        expect(phone.engineState().storage.saveFailed).toBe(true);
        phone.setFault('storageWrite');
        await phone.advance(60_000);
        expect([phone.engineState().storage.saveFailed, phone.storedDocument('dim').intensity]).toEqual([false, 5]);
    });
});

describe('a reset', () => {
    const BUSY = { ...WARM, ...GUARD_ON, tilt: { enabled: true }, notifications: { filterEnabled: true } };

    test('stops everything and clears storage and the Keystore', async () => {
        const phone = await openPhone(BUSY, { ...WITH_PIN, keys: ['device'], granted: EVERYTHING });
        await phone.act(() => [phone.notify(PACKAGES.mail), phone.app.lock.unlock(TEST_PIN)]);
        expect(await phone.act(phone.app.settings.reset)).toBe(true);
        await phone.act(() => phone.notify(PACKAGES.mail));
        expect(phone.state).toMatchObject({
            scene: null,
            notice: null,
            sensorRate: null,
            appPrivate: false,
            pinDigest: null,
            keys: [],
            replacements: [],
            shade: [{}],
            tile: { active: false },
            widget: { active: false },
        });
        expect([phone.state.stored, phone.engineState().settings]).toEqual([{}, DEFAULTS]);
    });

    test('keeps everything if the Keystore cannot be cleared', async () => {
        const phone = await openPhone(WARM, { faults: { secrets: { fail: true } } });
        expect(await phone.act(phone.app.settings.reset)).toBe(false);
        expect(phone.storedDocument('dim').tint).toBe('warm');
    });

    test.each([{ lagMs: 500 }, { fail: true }])(
        'with storage at %j, drops earlier changes and keeps later ones',
        async fault => {
            const phone = await openPhone(WARM, { faults: { storageWrite: fault } });
            phone.app.settings.save('dim', { intensity: 1 });
            phone.app.settings.save('pattern', { density: 1 });
            await phone.act(phone.app.settings.reset);
            phone.app.settings.save('pattern', { opacity: 50 });
            await phone.advance(5000);
            phone.setFault('storageWrite');
            await phone.advance(60_000);
            await phone.restart();
            expect(phone.engineState().settings).toEqual({
                ...DEFAULTS,
                pattern: { ...DEFAULTS.pattern, opacity: 50 },
            });
        },
    );
});
