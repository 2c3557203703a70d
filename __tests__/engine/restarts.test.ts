import { PACKAGES, REBIND_MS } from '../../dev/phone';
import { CRASH_WINDOW_MS } from '../../src/engine/protection/recovery';
import { coldPhone, GUARD_ON, openPhone, phoneIn, WITH_PIN } from './phones';
import { ALL_ON, expectRunning } from './running';

const guarded = options => phoneIn(PACKAGES.messages, ALL_ON, options);

describe('with no listener or Full cover, protection is back by itself after', () => {
    test.each([
        ['being swiped away', phone => phone.swipeAway()],
        ['an update', phone => phone.update()],
        ['a reboot', phone => [phone.reboot(), phone.unlock()]],
        ['a kill under a heavy app (user report: red-moon)', phone => phone.kill()],
        ['a crash', phone => phone.crash()],
        ['a restart that may not start the service', phone => [phone.configure({ restarts: 'refused' }), phone.kill()]],
    ])('%s', async (_, disturb) => {
        const phone = await guarded();
        disturb(phone);
        await phone.advance(REBIND_MS);
        expectRunning(phone);
    });

    test.each([
        ['a kill', phone => phone.kill()],
        ['an update', phone => phone.update()],
        ['a reboot', phone => [phone.reboot(), phone.unlock()]],
    ])('%s at any moment of a start', async (_, disturb) => {
        for (let ms = 0; ms <= 800; ms += 50) {
            const slow = { lagMs: 200 };
            const phone = coldPhone(ALL_ON, { faults: { storageRead: slow, overlay: slow, service: slow } });
            phone.update();
            await phone.advance(ms);
            disturb(phone);
            await phone.skip(60_000);
            expectRunning(phone);
        }
    });

    test.each([0, 1100, 1300, 30_000])('an unlock %d ms into a refused restart', async ms => {
        const phone = await guarded({ restarts: 'refused', unlockLagMs: 2000 });
        phone.setFault('service', { lagMs: 200 });
        phone.screenOff();
        phone.kill();
        await phone.advance(ms);
        phone.unlock();
        await phone.skip(5000);
        expectRunning(phone);
    });

    test.each([
        ['Settings', phone => [phone.openSettings(), phone.kill()]],
        ['an app that hides overlays', phone => [phone.openApp(PACKAGES.bank), phone.kill(), phone.openShade()]],
        [
            'Settings, by revoking notifications',
            phone => [phone.openSettings(), phone.revoke('post'), phone.grant('post')],
        ],
    ])('a restart behind %s', async (_, disturb) => {
        const phone = await guarded({ restarts: 'refused', bankHidesOverlays: true, tileAdded: true });
        disturb(phone);
        await phone.skip(3_600_000);
        expect(phone.state).toMatchObject({ notice: null, warning: { body: 'Sidelong cannot run in the background' } });
        phone.openApp(PACKAGES.messages);
        expect(phone.visibleScene).not.toBeNull();
        await phone.skip(20_000);
        expectRunning(phone);
    });
});

test('triggers alone are restored from the background, and leave no window', async () => {
    const phone = coldPhone({ panic: { enabled: true } });
    await phone.act(() => phone.send({ type: 'wake' }));
    expect(phone.state).toMatchObject({ scene: null, sensorRate: 50, notice: { body: 'Shake to Panic is armed' } });
});

test('a launch that finds nothing wanted ends the restarts', async () => {
    const phone = await phoneIn(PACKAGES.messages, GUARD_ON);
    phone.setFault('service', { lagMs: 500 });
    await phone.act(() => phone.tapAction('off'));
    phone.kill();
    await phone.advance(5000);
    expect(phone.state).toMatchObject({ sticky: false, restarting: false, alarmAt: null, scene: null });
});

describe('a widget left lit by a dead process', () => {
    test.each([
        ['guard', { guardEnabled: true }],
        ['dim', { layer: 'dim' }],
    ])('protects when it is tapped, with the tool %s', async (shortcutTool, guard) => {
        const phone = await phoneIn(PACKAGES.launcher, { guard, app: { shortcutTool } }, { restarts: 'never' });
        phone.kill();
        expect(phone.state.widget.active).toBe(true);
        await phone.act(phone.tapWidget);
        expect([phone.state.notice.title, phone.storedDocument('guard')]).toMatchObject(['Screen Guard is on', guard]);
    });

    test('starts a panic, even after a kill during one', async () => {
        const phone = coldPhone({ app: { shortcutTool: 'panicDim' } }, { restarts: 'never' });
        await phone.act(phone.tapWidget);
        phone.kill();
        await phone.act(phone.tapWidget);
        expect(phone.touches).toBe('caught');
    });
});

describe('three crashes in a few minutes', () => {
    async function crashing(faults = {}) {
        const phone = coldPhone(ALL_ON, { granted: ['overlay', 'post', 'listener'], serviceCrashes: true, faults });
        phone.update();
        await phone.skip(3_600_000);
        phone.configure({ serviceCrashes: false });
        return phone;
    }

    test.each([{}, { storageWrite: { fail: true } }])(
        'stop the restarts, keep the cover and say so, with %j',
        async faults => {
            const phone = await crashing(faults);
            await phone.act(() => phone.send({ type: 'wake' }));
            expect([phone.state.crashTimes.length, phone.pendingTimers]).toEqual([3, 0]);
            expect(phone.state).toMatchObject({
                notice: null,
                sticky: false,
                scene: { panic: null },
                warning: { body: 'Sidelong keeps crashing' },
                tile: { detail: 'Crashed · Try again' },
            });
        },
    );

    test.each([
        ['an unlock', phone => [phone.screenOff(), phone.unlock()]],
        ['a visit', phone => phone.openApp()],
        ['Try again', phone => phone.tapAction('retry')],
    ])('are forgiven at %s', async (_, comeBack) => {
        const phone = await crashing();
        await phone.act(() => comeBack(phone));
        expectRunning(phone);
    });

    test.each([
        ['kills', phone => phone.kill(), 2000],
        ['crashes far apart', phone => phone.crash(), CRASH_WINDOW_MS / 2],
    ])('are not the same as many %s', async (_, die, gapMs) => {
        const phone = await guarded();
        for (let count = 0; count < 6; count++) {
            die(phone);
            await phone.skip(gapMs);
            expectRunning(phone);
        }
    });
});

describe('nothing slow holds protection up', () => {
    test.each([
        ['the Keystore', { faults: { secrets: { lagMs: 30_000 } } }],
        ['the Keystore, with a PIN', { ...WITH_PIN, faults: { secrets: { lagMs: 30_000 } } }],
        ['a hung write', { faults: { storageWrite: { lagMs: 3_600_000 } } }],
    ])('%s', async (_, options) => {
        const phone = coldPhone({ ...GUARD_ON, pattern: { opacity: 8 } }, options);
        await phone.act(phone.update);
        expect(phone.state).toMatchObject({ scene: { panic: null }, notice: { title: 'Screen Guard is on' } });
    });

    test('an idle guard leaves no alarm', async () => {
        expect((await openPhone(GUARD_ON)).state).toMatchObject({ alarmAt: null, sticky: true });
    });
});
