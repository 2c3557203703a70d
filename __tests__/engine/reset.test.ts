import { PACKAGES, TEST_PIN } from '../../dev/phone';
import { DEFAULTS } from '../../src/storage/documents';
import { EVERYTHING, GUARD_ON, openPhone, WITH_PIN } from './phones';

const WARM = { dim: { intensity: 20, tint: 'warm' } };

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
