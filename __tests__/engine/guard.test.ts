import { PACKAGES, REBIND_MS } from '../../dev/phone';
import { STOP_MESSAGES } from '../../src/constants/shell';
import { guardStatus } from '../../src/engine/protection/resolve';
import { actionsOf, coldPhone, GUARD_ON, openPhone } from './phones';

const expectStopped = (phone, reason) => {
    expect(phone.state).toMatchObject({ scene: null, notice: null, tile: { active: false } });
    expect(phone.state.toasts).toEqual([STOP_MESSAGES[reason]]);
    expect(phone.storedDocument('guard')).toMatchObject({ guardEnabled: false, stopReason: reason });
};

const expectRunning = phone => {
    expect(phone.state.scene.fill.ground.alpha).toBeGreaterThan(0);
    expect(phone.state).toMatchObject({ notice: { title: 'Screen Guard is on' }, tile: { active: true } });
};

describe('the master switch', () => {
    test('stays off without the overlay permission', async () => {
        const phone = await openPhone({}, { granted: [] });
        await phone.act(() => phone.app.send('on'));
        await phone.act(() => phone.grant('overlay'));
        expect(guardStatus(phone.engineState())).toBe('off');
        expect(phone.state.scene).toBeNull();
    });

    test('covers other apps with a notification, whose Off ends both', async () => {
        const phone = await openPhone();
        await phone.act(() => phone.app.send('on'));
        await phone.act(() => phone.openApp(PACKAGES.messages));
        expectRunning(phone);
        expect(actionsOf(phone)).toEqual(['off', 'pause', 'windowOn']);
        await phone.act(() => phone.tapAction('off'));
        expect(phone.state).toMatchObject({ scene: null, notice: null });
        expect(guardStatus(phone.engineState())).toBe('off');
    });

    test('"Start dim with guard" gives Pattern when off, and Dim + Pattern when on again', async () => {
        const phone = await openPhone({ guard: { mode: 'dim' } });
        await phone.act(() => phone.app.guard.setDimWithGuard(false));
        expect(phone.storedDocument('guard').mode).toBe('pattern');
        await phone.act(() => phone.app.guard.setDimWithGuard(true));
        expect(phone.storedDocument('guard').mode).toBe('both');
    });

    test('ends on the last of many quick flips, however slow the phone', async () => {
        const phone = await openPhone({}, { faults: { overlay: { lagMs: 300 }, service: { lagMs: 700 } } });
        for (const on of [true, false, true, false, true]) {
            phone.app.send(on ? 'on' : 'off');
            await phone.advance(200);
        }
        await phone.advance(3000);
        expectRunning(phone);
    });

    test('posts its notification again once posting is allowed', async () => {
        const phone = await openPhone(GUARD_ON, { granted: ['overlay'] });
        phone.resetCalls();
        await phone.act(() => phone.grant('post'));
        expect(phone.calls).toEqual({ 'service.run': 1 });
    });
});

describe('Pause', () => {
    test('user report: red-moon: one tap lifts the overlay for a frozen app, and it returns by itself', async () => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.tapAction('pause'));
        await phone.advance(119_999);
        expect(phone.state).toMatchObject({ scene: null, notice: { body: expect.stringContaining('two minutes') } });
        await phone.advance(1);
        expectRunning(phone);
    });

    test('user report: red-moon: leaves no window to tint a screenshot, until Resume', async () => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.tapAction('pause'));
        expect(phone.state.scene).toBeNull();
        await phone.act(() => phone.tapAction('resume'));
        expectRunning(phone);
        expect(phone.pendingTimers).toBe(0);
    });

    test.each([
        [180_000, 0],
        [100_000, 20_000],
    ])('counts %d ms asleep, and ends %d ms after waking', async (asleep, left) => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.tapAction('pause'));
        phone.screenOff();
        await phone.advance(asleep);
        phone.unlock();
        await phone.advance(left);
        expectRunning(phone);
    });

    test('is cleared by Off', async () => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.tapAction('pause'));
        await phone.act(() => phone.tapAction('off'));
        expect(phone.state.notice).toBeNull();
        expect(phone.pendingTimers).toBe(0);
    });
});

describe('coming back', () => {
    test.each([
        ['being swiped away', phone => phone.swipeAway()],
        ['an update', phone => phone.update()],
        ['a reboot', phone => [phone.reboot(), phone.unlock()]],
        ['process death, when the tile comes into view', phone => [phone.kill(), phone.openShade()]],
    ])('the guard is there after %s', async (_, disturb) => {
        const phone = await openPhone({}, { tileAdded: true });
        await phone.act(() => phone.app.send('on'));
        await phone.act(() => disturb(phone));
        expectRunning(phone);
    });

    test('user report: red-moon: a guard killed under a heavy app is restored when Android rebinds', async () => {
        const phone = await openPhone(GUARD_ON, { granted: ['overlay', 'post', 'listener'] });
        phone.kill();
        await phone.advance(REBIND_MS);
        expectRunning(phone);
    });

    test('a restore refused behind the lock screen is made again on unlocking', async () => {
        const phone = await openPhone(GUARD_ON, { granted: ['overlay', 'post', 'listener'] });
        phone.screenOff();
        phone.kill();
        await phone.advance(60_000);
        expect(phone.state).toMatchObject({ scene: null, notice: null, toasts: [] });
        await phone.act(() => phone.unlock());
        expectRunning(phone);
    });

    test('triggers alone are restored from the background, and leave no window', async () => {
        const phone = coldPhone({ panic: { enabled: true } });
        await phone.act(() => phone.send({ type: 'wake' }));
        expect(phone.state).toMatchObject({ scene: null, sensorRate: 50, notice: { body: 'Shake to Panic is armed' } });
    });

    test("a crash on the user's own tap is not repeated by opening the app", async () => {
        const phone = await openPhone({}, { serviceCrashes: true });
        await phone.act(() => phone.app.send('on'));
        await phone.act(() => phone.openApp());
        expectStopped(phone, 'service');
    });

    test('a start that crashed the process is not repeated until the user asks', async () => {
        const options = { granted: ['overlay', 'post', 'listener'], serviceCrashes: true };
        const phone = coldPhone({ ...GUARD_ON, tilt: { enabled: true } }, options);
        phone.update();
        await phone.advance(10 * REBIND_MS);
        await phone.act(() => phone.openApp());
        expect(phone.calls['service.run']).toBe(1);
        expectStopped(phone, 'service');
        phone.configure({ serviceCrashes: false });
        await phone.act(() => phone.app.send('on'));
        expectRunning(phone);
    });
});

describe('when Android says no', () => {
    test('a revoked permission turns the guard off, and the reason outlasts a restart', async () => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.revoke('overlay'));
        await phone.restart();
        await phone.act(() => phone.grant('overlay'));
        expectStopped(phone, 'permission');
        await phone.act(() => phone.app.send('on'));
        expect(phone.storedDocument('guard').stopReason).toBeNull();
    });

    test('a permission revoked while the process was dead is noticed at launch', async () => {
        expectStopped(await openPhone(GUARD_ON, { granted: ['post'] }), 'permission');
    });

    test('revoking the permission with nothing on says nothing', async () => {
        const phone = await openPhone();
        await phone.act(() => phone.revoke('overlay'));
        expect(phone.state.toasts).toEqual([]);
    });

    test.each(['service', 'overlay'])('a refused %s turns the guard off and says so', async part => {
        const phone = await openPhone({}, { faults: { [part]: { fail: true } } });
        await phone.act(() => phone.app.send('on'));
        expectStopped(phone, part);
        expect(phone.pendingTimers).toBe(0);
    });

    test('a window that would not go is removed on a later try', async () => {
        const phone = await openPhone(GUARD_ON);
        phone.setFault('overlay', { fail: true });
        await phone.act(() => phone.app.send('off'));
        phone.setFault('overlay');
        await phone.advance(5000);
        expect(phone.state.scene).toBeNull();
    });
});

test('one event that fails is reported, and the next is still handled', async () => {
    const phone = await openPhone(GUARD_ON);
    phone.send({ type: 'command', command: 'unheardOf' });
    await phone.act(() => phone.send({ type: 'command', command: 'off' }));
    expect(phone.state.errors).toHaveLength(1);
    expect(phone.state.scene).toBeNull();
});
