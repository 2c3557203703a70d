import { PACKAGES } from '../../dev/phone';
import { COMMAND_IDS } from '../../src/engine/protection/commands';
import { GUARD_ON, openPhone, phoneIn, WITH_PIN } from './phones';

async function expectIdle(phone, ms) {
    const updates = jest.fn();
    phone.app.store.subscribe(updates);
    phone.resetCalls();
    await phone.advance(ms);
    expect([phone.calls, phone.pendingTimers, updates.mock.calls.length]).toEqual([{}, 0, 0]);
}

test('an untouched guard costs no timer, sensor, update or call', async () => {
    const phone = await openPhone(GUARD_ON, WITH_PIN);
    await phone.act(() => phone.openApp(PACKAGES.messages));
    expect([phone.state.sensorRate, phone.pendingTimers]).toEqual([null, 0]);
    await expectIdle(phone, 3_600_000);
});

test('a sample that changes nothing costs no update or call', async () => {
    const phone = await openPhone({ tilt: { enabled: true, baselinePitch: 40 }, panic: { enabled: true } });
    phone.shake(0.3, 10_000);
    await expectIdle(phone, 10_000);
});

test.each(COMMAND_IDS)('%s costs at most one show or hide, and does not wait for storage', async command => {
    for (const guardEnabled of [false, true]) {
        const phone = await openPhone({ guard: { guardEnabled } });
        await phone.act(phone.goHome);
        phone.setFault('storageWrite', { lagMs: 5000 });
        phone.resetCalls();
        await phone.act(() => phone.send({ type: 'command', command }));
        const { scene, notice, tile } = phone.state;
        await phone.advance(5500);
        expect(phone.state).toMatchObject({ scene, notice, tile });
        expect((phone.calls['overlay.show'] ?? 0) + (phone.calls['overlay.hide'] ?? 0)).toBeLessThanOrEqual(1);
    }
});

test('a 200-step drag moves the overlay at each step and is written once', async () => {
    const phone = await phoneIn(PACKAGES.messages, GUARD_ON);
    phone.resetCalls();
    for (let step = 0; step < 200; step++) {
        await phone.act(() => phone.app.settings.adjust('dim', { intensity: 1 + (step % 50) }));
    }
    await phone.act(() => phone.app.settings.save('dim', { intensity: 50 }));
    expect(phone.calls).toEqual({ 'overlay.show': 200, 'settings.set': 1 });
    expect(phone.storedDocument('dim').intensity).toBe(50);
});
