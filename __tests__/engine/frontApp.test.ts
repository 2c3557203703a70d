import { PACKAGES, REBIND_MS } from '../../dev/phone';
import { TOASTS } from '../../src/constants/shell';
import { LEAVE_MS, RECENTS_MS } from '../../src/engine/inputs/frontApp';
import { CONNECT_MS } from '../../src/engine/inputs/fullCover';
import { alphas, GUARD_ON } from './phones';
import { inApp, stayIn } from './ruledApps';

const { bank, messages, photos, mail } = PACKAGES;
const covered = phone => (phone.visibleScene?.fill.ground.alpha ?? 0) > 0;

/** Whether the unlocked screen was bare at any moment. */
async function everBare(phone, steps, ms = 60_000) {
    let bare = false;
    const stop = phone.store.subscribe(state => (bare ||= !state.keyguard && !covered(phone)));
    await steps();
    await phone.advance(ms);
    stop();
    return bare || !covered(phone);
}

describe('an unknown front app counts as private', () => {
    test.each([
        ['a kill', phone => phone.kill()],
        ['an update', phone => phone.update()],
        ['Full cover reconnecting', phone => phone.reconnectFullCover()],
    ])('after %s, until Android names it', async (_, disturb) => {
        const phone = await inApp(bank, {}, { stillApps: true });
        disturb(phone);
        await phone.advance(REBIND_MS);
        expect(await everBare(phone, () => {})).toBe(false);
        expect(phone.state.notice.title).toBe('Covered in case of a private app');
        await stayIn(phone, messages);
        expect(phone.state.scene).toBeNull();
    });

    test('while Full cover connects; if it stays dead, the user is told instead', async () => {
        const phone = await inApp(bank);
        phone.configure({ fullCoverStuck: true });
        phone.killFullCover();
        await phone.advance(CONNECT_MS - 1);
        expect([covered(phone), phone.state.toasts]).toEqual([true, []]);
        await phone.advance(1);
        expect(phone.state).toMatchObject({
            scene: null,
            toasts: [TOASTS.fullCoverDropped],
            notice: { title: 'Full cover is not running' },
            tile: { detail: 'Off · Full cover stopped' },
        });
        await phone.act(() => phone.configure({ fullCoverStuck: false }));
        expect([covered(phone), phone.state.tile.detail]).toEqual([true, 'Off']);
    });

    test('and never as one that lifts the guard', async () => {
        const phone = await inApp(photos, { ...GUARD_ON, appRules: { rules: { [photos]: 'never' } } });
        phone.update();
        await phone.advance(5000);
        expect(phone.state.notice.title).toBe('Screen Guard is on');
    });

    test('but not when no app is private', async () => {
        const phone = await inApp(messages, { appRules: { rules: { [photos]: 'never' } } });
        await phone.act(phone.update);
        expect(phone.state.scene).toBeNull();
    });
});

describe('Recents', () => {
    test('that the launcher draws is covered for some seconds', async () => {
        const phone = await inApp(bank);
        expect(await everBare(phone, phone.openRecents, RECENTS_MS - 1)).toBe(false);
        await phone.advance(1);
        expect([phone.state.scene, phone.pendingTimers]).toEqual([null, 0]);
    });

    test.each([bank, messages])('that can be told apart is covered for as long as it is open, from %s', async app => {
        const phone = await inApp(app, {}, { separateRecents: true });
        await phone.act(phone.openRecents);
        expect(await everBare(phone, () => {})).toBe(false);
        await stayIn(phone, mail);
        expect(phone.state.scene).toBeNull();
    });

    test('does not hold up the next app', async () => {
        const phone = await inApp(bank);
        await phone.act(phone.goHome);
        phone.openApp(messages);
        await phone.advance(LEAVE_MS);
        expect(phone.state.scene).toBeNull();
    });
});

describe('a late event', () => {
    test.each([
        [messages, 100],
        [photos, 600],
        [PACKAGES.launcher, 2500],
    ])('from %s, %d ms after opening a private app, leaves it covered', async (app, ms) => {
        for (const stillApps of [false, true]) {
            const phone = await inApp(app, {}, { stillApps });
            phone.openApp(bank);
            await phone.advance(ms);
            expect(await everBare(phone, phone.sendLateEvent)).toBe(false);
        }
    });

    test('from each of several apps passed on the way leaves it covered', async () => {
        const phone = await inApp(messages, {}, { lateEvents: true });
        await phone.act(() => [mail, photos, bank].forEach(app => phone.openApp(app)));
        expect([await everBare(phone, () => {}), phone.pendingTimers]).toEqual([false, 0]);
    });

    test('from an app that Android never named leaves it covered', async () => {
        const phone = await inApp(photos, {}, { stillApps: true });
        phone.reconnectFullCover();
        await phone.advance(10_000);
        await phone.act(() => phone.openApp(bank));
        expect(await everBare(phone, phone.sendLateEvent)).toBe(false);
    });

    test('from a private app does not keep the next one covered', async () => {
        const phone = await inApp(bank, {}, { lateEvents: true });
        await stayIn(phone, messages);
        expect(phone.state.scene).toBeNull();
    });

    test('from a Never app that was only glanced at does not lift the guard', async () => {
        const phone = await inApp(messages, GUARD_ON, { lateEvents: true });
        await phone.advance(5000);
        expect(await everBare(phone, () => [phone.openApp(photos), phone.openApp(messages)])).toBe(false);
    });
});

describe('a quick return', () => {
    test('to a Never app lifts the cover, and Off there leaves the private app its own', async () => {
        const phone = await inApp(photos, GUARD_ON);
        phone.openApp(bank);
        await phone.advance(300);
        await stayIn(phone, photos);
        expect(phone.state.scene).toBeNull();
        await phone.act(() => phone.tapAction('off'));
        await phone.act(() => phone.openApp(bank));
        expect(covered(phone)).toBe(true);
    });

    test('from Sidelong to the app before it covers nothing', async () => {
        const phone = await inApp(messages);
        await phone.act(() => phone.openApp());
        phone.resetCalls();
        await stayIn(phone, messages);
        expect([phone.state.scene, phone.calls['overlay.show']]).toEqual([null, undefined]);
    });

    test('to an app that draws nothing is believed at its first touch', async () => {
        const phone = await inApp(messages, {}, { stillApps: true });
        await phone.act(() => phone.openApp(bank));
        await stayIn(phone, messages);
        expect(covered(phone)).toBe(true);
        phone.touchApp();
        await phone.advance(LEAVE_MS);
        expect(phone.state.scene).toBeNull();
    });

    test('to a private app is not lifted by a Pause begun in the other, and nor is its way out', async () => {
        const phone = await inApp(messages, GUARD_ON);
        await phone.act(() => phone.tapAction('pause'));
        await stayIn(phone, bank);
        expect(
            await everBare(phone, async () => {
                phone.openApp(messages);
                await phone.advance(300);
                phone.openApp(bank);
            }),
        ).toBe(false);
    });

    test('to a private app is not lifted by an Off pressed in between', async () => {
        const phone = await inApp(bank);
        await phone.act(phone.goHome);
        await phone.act(() => phone.tapAction('off'));
        expect(phone.state.scene).toBeNull();
        await phone.act(() => phone.openApp(bank));
        expect(covered(phone)).toBe(true);
    });
});

test.each([
    ["the system's sign-in sheet", phone => phone.showSignInSheet()],
    ["a password manager's sheet", phone => phone.showSignInSheet('com.example.vault')],
    ["another app's dialog", phone => phone.showDialog('com.example.vault')],
])('%s over a Never app has the guard, until it closes', async (_, open) => {
    const phone = await inApp(photos, GUARD_ON);
    await phone.act(() => open(phone));
    expect(await everBare(phone, () => {})).toBe(false);
    phone.closeSheet();
    await phone.advance(LEAVE_MS);
    expect(phone.state.scene).toBeNull();
});

test.each([0, 4000])('no frame is bare on an unlock that is heard %d ms late', async unlockLagMs => {
    const phone = await inApp(bank, {}, { unlockLagMs });
    phone.setFault('overlay', { lagMs: 200 });
    phone.screenOff();
    await phone.advance(1000);
    await phone.act(phone.screenOn);
    expect([phone.visibleScene, phone.state.scene.host]).toEqual([null, 'overlay']);
    expect(await everBare(phone, phone.unlock)).toBe(false);
    expect(phone.state.scene.host).toBe('accessibility');
});

describe('in a split screen', () => {
    test.each([photos, messages])('a private app that goes on drawing stays covered beside %s', async app => {
        const phone = await inApp(bank);
        phone.openBeside(app);
        await phone.advance(60_000);
        expect([alphas(phone.state.scene), phone.pendingTimers]).toEqual([[0.72, 0.77], 0]);
        await stayIn(phone, PACKAGES.launcher);
        expect(phone.state.scene).toBeNull();
    });

    test('a still one is covered again at its next window', async () => {
        const phone = await inApp(bank, {}, { stillApps: true });
        phone.openBeside(photos);
        await phone.advance(10_000);
        await phone.act(() => phone.showDialog(bank));
        expect(covered(phone)).toBe(true);
    });
});
