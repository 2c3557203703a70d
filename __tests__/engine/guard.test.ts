import { PACKAGES } from '../../dev/phone';
import { actionsOf, alphas, GUARD_ON, openPhone, phoneIn } from './phones';

const expectRunning = phone => {
    expect(phone.state.scene.fill.ground.alpha).toBeGreaterThan(0);
    expect(phone.state).toMatchObject({ notice: { title: 'Screen Guard is on' }, tile: { active: true } });
};

describe('the master switch', () => {
    test('stays off without the overlay permission', async () => {
        const phone = await openPhone({}, { granted: [] });
        await phone.act(() => phone.app.send('on'));
        await phone.act(() => phone.grant('overlay'));
        expect(phone.protection().cover.switchedOn).toBeNull();
        expect(phone.state.scene).toBeNull();
    });

    test('covers other apps with a notification, whose Off ends both', async () => {
        const phone = await openPhone();
        await phone.act(() => phone.app.send('on'));
        await phone.act(() => phone.openApp(PACKAGES.messages));
        expectRunning(phone);
        expect(actionsOf(phone)).toEqual(['off', 'pause', 'adjust']);
        await phone.act(() => phone.tapAction('off'));
        expect(phone.state).toMatchObject({ scene: null, notice: null });
        expect(phone.protection().cover.switchedOn).toBeNull();
    });

    test.each(['dim', 'both'])('"Start dim with guard" gives Pattern when off, and %s again when on', async mode => {
        const phone = await openPhone({ guard: { mode } });
        await phone.act(() => phone.app.guard.setDimWithGuard(false));
        expect(phone.storedDocument('guard').mode).toBe('pattern');
        await phone.restart();
        await phone.act(() => phone.app.guard.setMode('pattern'));
        await phone.act(() => phone.app.guard.setDimWithGuard(true));
        expect(phone.storedDocument('guard').mode).toBe(mode);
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

describe('losing the overlay permission', () => {
    const LOST = 'stopped: Sidelong lost permission to draw over other apps.';

    test('turns the guard off, and the reason outlasts a restart', async () => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.revoke('overlay'));
        expect(phone.state.warning.body).toBe(`Screen Guard ${LOST}`);
        await phone.restart();
        await phone.act(() => phone.grant('overlay'));
        expect(phone.state).toMatchObject({
            scene: null,
            notice: null,
            warning: {
                title: 'Screen Guard is still off',
                actions: [{ command: 'restore' }, { command: 'dismissStop' }],
            },
            toasts: [`Screen Guard ${LOST}`],
        });
        expect(phone.storedDocument('guard')).toMatchObject({ guardEnabled: false, stopReason: 'permission' });
        await phone.act(() => phone.app.send('dismissStop'));
        expect([phone.storedDocument('guard').stopReason, phone.state.scene]).toEqual([null, null]);
    });

    test('is noticed at launch if the process was dead', async () => {
        const phone = await openPhone(GUARD_ON, { granted: ['post'] });
        expect([phone.state.toasts, phone.storedDocument('guard').guardEnabled]).toEqual([
            [`Screen Guard ${LOST}`],
            false,
        ]);
    });

    test('says nothing when nothing was on', async () => {
        const phone = await openPhone();
        await phone.act(() => phone.revoke('overlay'));
        expect(phone.state).toMatchObject({ toasts: [], warning: null });
    });

    test.each([
        ['Tilt Shield', { tilt: { enabled: true } }],
        ['Shake to Panic', { panic: { enabled: true } }],
        ['Private apps', { appRules: { rules: { [PACKAGES.bank]: 'always' } } }],
        ['Tilt Shield and Shake to Panic', { tilt: { enabled: true }, panic: { enabled: true } }],
    ])('names %s, which returns with it, and starts no guard that was never on', async (names, settings) => {
        const phone = await openPhone(settings);
        const { notice, sensorRate } = phone.state;
        await phone.act(() => phone.revoke('overlay'));
        expect(phone.state).toMatchObject({ notice: null, sensorRate: null, toasts: [`${names} ${LOST}`] });
        await phone.act(() => phone.grant('overlay'));
        await phone.act(() => phone.app.send('restore'));
        expect(phone.state).toMatchObject({ scene: null, warning: null, notice, sensorRate });
    });

    test.each([
        [{ guardEnabled: true }, [0.72, 0.77]],
        [{ layer: 'pattern' }, [0, 0.4]],
    ])('"Turn on again" brings back %j', async (guard, expected) => {
        const phone = await phoneIn(PACKAGES.messages, { guard });
        await phone.act(() => phone.revoke('overlay'));
        await phone.act(() => phone.grant('overlay'));
        await phone.act(() => phone.app.send('restore'));
        expect([alphas(phone.state.scene), phone.storedDocument('guard').stopReason]).toEqual([expected, null]);
    });
});

test('one event that fails is reported, and the next is still handled', async () => {
    const phone = await openPhone(GUARD_ON);
    phone.send({ type: 'command', command: 'unheardOf' });
    await phone.act(() => phone.send({ type: 'command', command: 'off' }));
    expect(phone.state.errors).toHaveLength(1);
    expect(phone.state.scene).toBeNull();
});
