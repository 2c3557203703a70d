import { PACKAGES } from '../../dev/phone';
import { FIRST_RETRY_MS, LONGEST_RETRY_MS } from '../../src/engine/protection/recovery';
import { coldPhone, EVERYTHING, GUARD_ON, phoneIn } from './phones';
import { inApp } from './ruledApps';
import { ALL_ON, expectRunning } from './running';

const guarded = options => phoneIn(PACKAGES.messages, ALL_ON, options);
const FAIL = { fail: true };

test.each([
    ['a change of setting', phone => phone.app.settings.save('dim', { tint: 'warm' })],
    ['a tilt', phone => phone.hold(-10)],
    ['a panic Test', phone => phone.app.panic.test()],
])('one failed window at %s is shown again, and switches nothing off', async (_, redraw) => {
    const phone = await guarded();
    await phone.advance(2000);
    phone.failNext('overlay');
    redraw(phone);
    await phone.advance(1500);
    expect([phone.state.errors.length, phone.state.scene !== null]).toEqual([1, true]);
    phone.hold(40);
    await phone.advance(3000);
    expectRunning(phone);
});

describe.each([
    ['overlay', 'show', 'No cover'],
    ['service', 'service', 'May stop'],
    ['sensor', 'sensor', 'No sensor'],
    ['fullCoverWindow', 'fullCoverWindow', 'No Full cover'],
])('while the %s fails', (part, obstacle, words) => {
    async function failing() {
        const phone = await guarded({ granted: EVERYTHING, faults: { [part]: FAIL } });
        await phone.skip(3_600_000);
        return phone;
    }

    test('every surface says so and offers Try again, and the tries are spaced out', async () => {
        const phone = await failing();
        expect(phone.protection().obstacles).toContain(obstacle);
        expect(phone.state.widget).toMatchObject({ detail: `${words} · Try again`, command: 'retry' });
        expect(phone.visibleNotices.map(notice => notice.actions[1].command)).toEqual(['retry']);
        expect(phone.state.errors.length).toBeLessThan((2.2 * 3_600_000) / LONGEST_RETRY_MS);
    });

    test('whatever still works is kept', async () => {
        const { scene, notice, sensorRate } = (await failing()).state;
        expect([scene, notice, sensorRate].map(Boolean)).toEqual([
            part !== 'overlay',
            part !== 'service',
            part !== 'sensor',
        ]);
    });

    test.each([
        ['waiting', () => {}, LONGEST_RETRY_MS],
        ['an unlock', phone => [phone.screenOff(), phone.unlock()], 0],
        ['a visit', phone => phone.openApp(), 0],
        ['the tile', phone => phone.tapTile(), 0],
        ['the notification', phone => phone.tapAction('retry'), 0],
    ])('it is mended by %s', async (_, chance, ms) => {
        const phone = await failing();
        phone.setFault(part);
        chance(phone);
        await phone.advance(ms + 100);
        expectRunning(phone);
    });
});

test('a new front app is a chance too', async () => {
    const phone = await inApp(PACKAGES.messages, {}, { faults: { service: FAIL } });
    await phone.advance(100_000);
    phone.setFault('service');
    await phone.act(() => phone.openApp(PACKAGES.mail));
    expect(phone.state).toMatchObject({ notice: { title: 'Sidelong is ready' }, warning: null });
});

test('between tries at the service, no clear window is left over other apps', async () => {
    const phone = await phoneIn(PACKAGES.messages, { panic: { enabled: true } }, { faults: { service: FAIL } });
    await phone.skip(100_000);
    expect(phone.state).toMatchObject({ scene: null, warning: { title: 'Sidelong cannot run in the background' } });
});

test('a try at Full cover never takes away the ordinary window', async () => {
    const phone = await guarded({ granted: EVERYTHING, faults: { fullCoverWindow: FAIL } });
    const hosts = new Set();
    phone.store.subscribe(({ scene }) => hosts.add(scene?.host));
    await phone.skip(60_000);
    expect([...hosts]).toEqual(['overlay']);
});

test.each(['fullCoverWindow', 'overlay'])('a clear window that the %s refuses does not hurry the tries', async part => {
    const phone = await phoneIn(
        PACKAGES.messages,
        { panic: { enabled: true } },
        { granted: EVERYTHING, faults: { service: FAIL, [part]: FAIL } },
    );
    await phone.skip(60_000);
    phone.resetCalls();
    await phone.skip(10 * LONGEST_RETRY_MS);
    expect(phone.calls['service.run']).toBe(10);
});

test('a window is tried again soon, however long something else has been failing', async () => {
    const phone = await guarded({ faults: { storageWrite: FAIL } });
    for (const intensity of [40, 50]) {
        phone.failNext('overlay');
        phone.app.settings.save('dim', { intensity });
        await phone.advance(FIRST_RETRY_MS);
        expect(phone.state.scene).not.toBeNull();
        await phone.skip(100_000);
    }
});

test('Full cover is tried again for a cover that follows its refusal of a clear window', async () => {
    const phone = coldPhone({ panic: { enabled: true } }, { granted: EVERYTHING, faults: { service: { lagMs: 500 } } });
    phone.failNext('fullCoverWindow');
    await phone.act(phone.update);
    phone.tapWidget();
    await phone.advance(2000);
    expect([phone.state.errors.length, phone.state.scene.host]).toEqual([1, 'accessibility']);
});

test('the wait starts short again for each new failure', async () => {
    const phone = await guarded({ faults: { storageWrite: FAIL } });
    phone.app.settings.save('dim', { intensity: 40 });
    await phone.skip(100_000);
    phone.setFault('storageWrite');
    await phone.skip(LONGEST_RETRY_MS);
    phone.failNext('storageWrite');
    phone.app.settings.save('dim', { intensity: 50 });
    await phone.advance(FIRST_RETRY_MS);
    expect(phone.storedDocument('dim').intensity).toBe(50);
});

describe('settings that cannot be read', () => {
    test('at a start with the screen off are read by the unlock, and the restarts are kept meanwhile', async () => {
        const phone = await guarded();
        phone.screenOff();
        phone.setFault('storageRead', FAIL);
        phone.kill();
        await phone.advance(5000);
        expect(phone.state).toMatchObject({ sticky: true, warning: { title: 'Your settings could not be read' } });
        phone.setFault('storageRead');
        await phone.act(phone.screenOn);
        expect(phone.state.scene).not.toBeNull();
        await phone.act(phone.unlock);
        expectRunning(phone);
    });

    test.each([
        [5000, 'caught'],
        [61_000, 'passes'],
    ])('keep the Panic Dim widget waiting; read after %d ms, touches are: %s', async (ms, touches) => {
        const phone = coldPhone({ app: { shortcutTool: 'panicDim' } }, { faults: { storageRead: FAIL } });
        phone.tapWidget();
        await phone.advance(ms);
        expect(phone.state.scene).toBeNull();
        phone.setFault('storageRead');
        await phone.advance(LONGEST_RETRY_MS);
        expect([phone.touches, phone.state.stored.guard, phone.pendingTimers]).toEqual([touches, undefined, 0]);
    });
});

test('Restricted battery use is said, and the service returns once it is lifted', async () => {
    const phone = await guarded();
    phone.configure({ batteryRestricted: true });
    await phone.advance(1000);
    expect(phone.protection()).toMatchObject({ obstacles: ['battery'], tilt: 'stopped', shake: 'stopped' });
    expect(phone.visibleNotices).toMatchObject([{ body: 'Battery use is restricted' }]);
    expect([phone.state.tile.detail, phone.pendingTimers]).toEqual(['On · Battery restricted', 0]);
    await phone.act(() => phone.configure({ batteryRestricted: false }));
    expectRunning(phone);
});

test('with Restricted battery use, the guard can still be switched off from the shade', async () => {
    const phone = await phoneIn(PACKAGES.messages, GUARD_ON, { batteryRestricted: true });
    await phone.act(() => phone.tapAction('off'));
    expect([phone.state.scene, phone.visibleNotices]).toEqual([null, []]);
});
