import { PACKAGES } from '../../dev/phone';
import { alphas, GUARD_ON, shake, WITH_PIN } from './phones';
import { front, inApp, stayIn } from './ruledApps';

const { bank, messages, photos } = PACKAGES;
const STILL = { stillApps: true };

describe.each(['off', 'pause'])('%s does not outlive the place where it was pressed', command => {
    test('when Android left it in doubt which app that was', async () => {
        const phone = await inApp(photos, GUARD_ON, STILL);
        await phone.act(() => phone.openApp(bank));
        await stayIn(phone, photos);
        await phone.act(() => phone.tapAction(command));
        expect(phone.state.scene).toBeNull();
        await stayIn(phone, bank);
        expect(phone.state.scene).not.toBeNull();
    });

    test('when Android had not named it', async () => {
        const phone = await inApp(messages, {}, STILL);
        await phone.act(() => phone.reconnectFullCover(5000));
        await phone.act(() => phone.tapAction(command));
        await stayIn(phone, bank);
        expect(phone.state.scene).not.toBeNull();
    });
});

test('an Off that waited for the Keystore does not lie in wait for the private app', async () => {
    const phone = await inApp(bank, {}, { faults: { secrets: { lagMs: 30_000 } } });
    await phone.act(() => phone.tapAction('off'));
    phone.openApp(messages);
    await phone.skip(60_000);
    await stayIn(phone, bank);
    expect(phone.state.scene).not.toBeNull();
});

describe('a private app stays covered', () => {
    test('after two taps on the tile', async () => {
        const phone = await inApp(bank);
        await phone.act(phone.tapTile);
        await phone.act(phone.tapTile);
        expect([phone.state.tile.active, phone.state.notice.title]).toEqual([false, 'A private app is guarded']);
    });

    test('once it is touched in a split screen, however late', async () => {
        const phone = await inApp(bank, {}, STILL);
        phone.openBeside(photos);
        await phone.skip(60_000);
        await phone.act(() => phone.touchApp(bank));
        expect(phone.state.scene).not.toBeNull();
    });

    test('beside Sidelong, through an unlock and a reconnection', async () => {
        const phone = await inApp(PACKAGES.sidelong, {}, STILL);
        for (const step of [
            () => phone.openBeside(bank),
            phone.screenOff,
            phone.unlock,
            () => phone.reconnectFullCover(),
        ]) {
            step();
            await phone.advance(10_000);
            expect(phone.state.scene).not.toBeNull();
        }
    });

    test('beneath an alarm that came up over the lock screen', async () => {
        const phone = await inApp(bank);
        await phone.act(() => [phone.screenOff(), phone.screenOn(), phone.send(front(PACKAGES.clock))]);
        await phone.advance(20_000);
        phone.unlock();
        expect(phone.visibleScene).not.toBeNull();
    });

    test('when it is opened while Sidelong is still starting', async () => {
        const phone = await inApp(messages);
        phone.kill();
        phone.openApp();
        await stayIn(phone, bank);
        expect(phone.state.scene).not.toBeNull();
    });

    test('beneath the photo picker', async () => {
        const phone = await inApp(bank, {}, STILL);
        phone.showSignInSheet('com.google.android.providers.media.module');
        await phone.advance(10_000);
        expect(phone.state.scene).not.toBeNull();
    });

    test('when Recents is opened just before the wait at Home ends', async () => {
        const phone = await inApp(bank);
        phone.goHome();
        await phone.advance(7500);
        phone.openRecents();
        await phone.advance(7500);
        expect(phone.state.scene).not.toBeNull();
    });

    test.each([
        ['both', 0, [0.72, 0.77]],
        ['dim', 9, [0.72]],
        ['dim', 10, [0.1]],
    ])('in mode %s at %d %%', async (mode, intensity, expected) => {
        expect(alphas((await inApp(bank, { guard: { mode }, dim: { intensity } })).state.scene)).toEqual(expected);
    });
});

test.each([
    ['windowOn', 40, true],
    ['readingWindow', 40, true],
    ['windowOn', 10, false],
])('while locked, %s over a pattern of %d %% asks for the unlock: %s', async (command, opacity, asks) => {
    const phone = await inApp(bank, { dim: { intensity: 20 }, pattern: { opacity } }, WITH_PIN);
    await phone.act(() => phone.send({ type: 'command', command }));
    expect([phone.engineState().lock.pending, phone.engineState().settings.cover.shape]).toEqual(
        asks ? [command, 'whole'] : [null, 'window'],
    );
});

test('losing Full cover raises no toast over a Fake Crash', async () => {
    const phone = await inApp(bank, { panic: { enabled: true, action: 'fakeCrash' } });
    await shake(phone);
    await phone.act(() => phone.revoke('fullCover'));
    expect([phone.touches, phone.state.toasts]).toEqual(['caught', []]);
});

test('a switch that could not be saved is said outside the app, until it is', async () => {
    const phone = await inApp(messages, {}, { faults: { storageWrite: { fail: true } } });
    await phone.act(phone.tapWidget);
    expect([phone.state.notice.body, phone.state.widget.detail]).toEqual([
        'Your latest changes are not saved',
        'On · Not saved',
    ]);
    phone.setFault('storageWrite');
    await phone.advance(1000);
    expect(phone.state.widget.detail).toBe('On');
});

test('a window that crashes the process is held back too, in the end', async () => {
    const phone = await inApp(messages, GUARD_ON);
    for (let second = 0; second < 120; second++) {
        if (phone.state.scene) {
            phone.crash();
        }
        await phone.advance(1000);
    }
    expect([phone.state.crashTimes.length, phone.state.warning.title]).toEqual([6, 'Sidelong keeps crashing']);
    await phone.act(() => [phone.screenOff(), phone.unlock()]);
    expect(phone.state.scene).not.toBeNull();
});

test('a pattern too faint to matter gives a private app the default one', async () => {
    const phone = await inApp(bank, { guard: { mode: 'pattern' }, pattern: { soloOpacity: 5 } });
    expect(alphas(phone.state.scene)).toEqual([0, 0.4]);
});

test("while locked, the window asks before it drops the pattern from an app's own cover", async () => {
    const appRules = { rules: { [bank]: 'always' }, covers: { [bank]: { intensity: 20 } } };
    const phone = await inApp(bank, { appRules, guard: { mode: 'pattern' }, pattern: { opacity: 40 } }, WITH_PIN);
    await phone.act(() => phone.send({ type: 'command', command: 'windowOn' }));
    expect(phone.engineState().lock.pending).toBe('windowOn');
});

test('a split screen is over once Sidelong fills the display', async () => {
    const phone = await inApp(bank);
    phone.openBeside(messages);
    await phone.advance(5000);
    await stayIn(phone, PACKAGES.sidelong);
    expect(phone.state.scene).toBeNull();
});

test('a snooze that outlasts a kill ends with the angle taken anew', async () => {
    const phone = await inApp(messages, { appRules: {}, tilt: { enabled: true, baselinePitch: 40 } });
    await phone.act(() => phone.tapAction('snooze'));
    phone.kill();
    phone.hold(85);
    await phone.skip(3_600_000);
    await phone.advance(5000);
    expect(phone.state).toMatchObject({ scene: null, sensorRate: 10 });
});
