import { DEFAULTS } from '../../src/storage/documents';
import { GUARD_ON, openPhone } from '../engine/phones';

const WARM = { dim: { intensity: 20, tint: 'warm' } };
const UNREADABLE = { faults: { storageRead: { fail: true } } };

describe('a failed read', () => {
    test('gives defaults and overwrites nothing, even after a change', async () => {
        const phone = await openPhone(WARM, UNREADABLE);
        expect(phone.engineState().settings).toEqual(DEFAULTS);
        expect(await phone.app.settings.save('dim', { intensity: 70 })).toBe(false);
        expect(phone.calls['settings.set']).toBeUndefined();
        expect(phone.engineState().storage).toEqual({
            saveFailed: true,
            damaged: [],
            unreadable: Object.keys(DEFAULTS),
        });
    });

    test('is tried again, and changes made meanwhile go on top of what was stored', async () => {
        const phone = await openPhone({ ...WARM, ...GUARD_ON, appRules: { rules: { 'a.b': 'never' } } }, UNREADABLE);
        phone.app.settings.save('dim', { intensity: 70 });
        phone.app.cover.setAppRule('c.d', 'never');
        await phone.act(() => phone.app.send('off'));
        phone.setFault('storageRead');
        await phone.advance(60_000);
        expect(phone.storedDocument('dim')).toMatchObject({ intensity: 70, tint: 'warm' });
        expect(phone.storedDocument('appRules').rules).toEqual({ 'a.b': 'never', 'c.d': 'never' });
        expect(phone.storedDocument('guard').guardEnabled).toBe(false);
        expect([phone.engineState().storage, phone.pendingTimers]).toEqual([
            { saveFailed: false, damaged: [], unreadable: [] },
            0,
        ]);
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
