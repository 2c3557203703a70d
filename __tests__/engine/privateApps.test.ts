import { PACKAGES } from '../../dev/phone';
import { TOASTS } from '../../src/constants/shell';
import { LEAVE_MS } from '../../src/engine/inputs/frontApp';
import { actionsOf, alphas, GUARD_ON, openPhone, shake, tiltBy } from './phones';
import { front, FULL, inApp, RULES, stayIn } from './ruledApps';

describe('private apps', () => {
    test('are covered at once and uncovered shortly after, with the switch and storage untouched', async () => {
        const phone = await openPhone(RULES, FULL);
        const { stored } = phone.state;
        await phone.act(() => phone.openApp(PACKAGES.bank));
        expect(phone.protection().shown).toMatchObject({ reason: 'privateApp', switchedOn: null });
        await phone.act(() => phone.openApp(PACKAGES.messages));
        expect(phone.state.scene).not.toBeNull();
        await phone.advance(LEAVE_MS);
        expect(phone.state.scene).toBeNull();
        expect(phone.state.stored).toBe(stored);
    });

    test.each([
        ['the keyboard', phone => phone.setKeyboard(true)],
        ['the shade', phone => phone.openShade()],
        ["another app's dialog", phone => phone.showDialog(PACKAGES.photos)],
        ['a permission prompt', phone => phone.send(front('com.google.android.permissioncontroller'))],
        ["Sidelong's own invisible Activity", phone => phone.send(front(PACKAGES.sidelong))],
        ['a quick trip through Recents', phone => [phone.openRecents(), phone.openApp(PACKAGES.bank)]],
    ])('%s does not count as leaving', async (_, interrupt) => {
        const phone = await inApp(PACKAGES.bank);
        phone.resetCalls();
        interrupt(phone);
        await phone.advance(5000);
        expect(phone.calls['overlay.hide']).toBeUndefined();
        expect(phone.state.scene).not.toBeNull();
    });

    test('one that returns with a dialog on top is covered', async () => {
        const phone = await inApp(PACKAGES.messages);
        await phone.act(() => phone.showDialog(PACKAGES.bank));
        expect(phone.state.scene).not.toBeNull();
    });

    test('Off lifts the cover until that app is left', async () => {
        const phone = await inApp(PACKAGES.bank);
        await phone.act(() => phone.tapAction('off'));
        await phone.act(() => phone.send(front(PACKAGES.bank)));
        expect(phone.state.scene).toBeNull();
        await phone.act(() => [phone.goHome(), phone.openApp(PACKAGES.bank)]);
        expect(phone.state.scene).not.toBeNull();
    });

    test('Off says that the cover is lifted here, and offers it back', async () => {
        const phone = await inApp(PACKAGES.bank);
        await phone.act(() => phone.tapAction('off'));
        expect([phone.state.notice.title, actionsOf(phone)]).toEqual([
            'The cover is lifted in this app',
            ['coverAgain'],
        ]);
        await phone.act(() => phone.tapAction('coverAgain'));
        expect(phone.state.scene).not.toBeNull();
    });

    test('Off ends when the phone locks', async () => {
        const phone = await inApp(PACKAGES.bank);
        await phone.act(() => phone.tapAction('off'));
        phone.screenOff();
        await phone.skip(3 * 3_600_000);
        phone.unlock();
        expect(phone.visibleScene).not.toBeNull();
    });

    test('a Pause begun elsewhere does not lift the cover, and goes on outside', async () => {
        const phone = await inApp(PACKAGES.messages, GUARD_ON);
        await phone.act(() => phone.tapAction('pause'));
        await stayIn(phone, PACKAGES.bank);
        expect(alphas(phone.state.scene)).toEqual([0.72, 0.77]);
        await stayIn(phone, PACKAGES.messages);
        expect(phone.state).toMatchObject({ scene: null, tile: { detail: 'Paused' } });
    });

    test('a Pause begun in one promises nothing outside it while the switch is off', async () => {
        const phone = await inApp(PACKAGES.bank);
        await phone.act(() => phone.tapAction('pause'));
        expect(phone.state).toMatchObject({ scene: null, notice: { title: 'Screen Guard is paused' } });
        phone.resetCalls();
        await stayIn(phone, PACKAGES.messages);
        expect([phone.state.notice.title, actionsOf(phone), phone.calls['overlay.show']]).toEqual([
            'Sidelong is ready',
            [],
            undefined,
        ]);
    });

    test('have the default dim when the guard has nothing to draw', async () => {
        const phone = await inApp(PACKAGES.bank, { guard: { mode: 'dim' }, dim: { intensity: 0 } });
        expect(alphas(phone.state.scene)).toEqual([0.72]);
    });

    test('in a Never guard app the tile is on, and says that the guard is lifted', async () => {
        const phone = await inApp(PACKAGES.photos, GUARD_ON);
        await phone.act(phone.openShade);
        expect(phone.state).toMatchObject({ scene: null, tile: { active: true, detail: 'Lifted in this app' } });
    });

    test('the warning stays while the guard is on and an app may be hiding it', async () => {
        const phone = await inApp(PACKAGES.bank, GUARD_ON, { bankHidesOverlays: true });
        phone.revoke('fullCover');
        await phone.advance(60_000);
        expect([phone.visibleScene, phone.state.notice.body, phone.state.tile.detail]).toEqual([
            null,
            'Private apps are not guarded',
            'On · Needs Full cover',
        ]);
    });

    test('Never guard lifts the guard in that app only, whatever it sends on its way out', async () => {
        const phone = await inApp(PACKAGES.photos, GUARD_ON);
        await phone.advance(LEAVE_MS);
        expect(phone.state.scene).toBeNull();
        await phone.act(() => [phone.openApp(PACKAGES.messages), phone.send(front(PACKAGES.photos))]);
        expect(phone.state.scene).not.toBeNull();
        await phone.advance(5000);
        expect(phone.state.scene).not.toBeNull();
    });

    test('tilt and panic work in a Never guard app', async () => {
        const triggers = { tilt: { enabled: true, baselinePitch: 40 }, panic: { enabled: true } };
        const phone = await inApp(PACKAGES.photos, triggers);
        await tiltBy(phone, -40, 2000);
        expect(alphas(phone.state.scene)).toEqual([0.92]);
        await shake(phone);
        expect(phone.touches).toBe('caught');
    });

    test('the user is told when Full cover drops', async () => {
        const phone = await inApp(PACKAGES.bank);
        await phone.act(() => phone.revoke('fullCover'));
        expect(phone.state.toasts).toEqual([TOASTS.fullCoverDropped]);
        expect(phone.state.notice.title).toContain('not guarded');
    });

    test('the front app is watched only while some app has a rule', async () => {
        const phone = await openPhone({}, FULL);
        expect(phone.state.watchingFront).toBe(false);
        await phone.act(() => phone.app.cover.setAppRule(PACKAGES.bank, 'always'));
        expect(phone.state).toMatchObject({ watchingFront: true, notice: { body: 'Private apps are guarded' } });
        await phone.act(() => phone.app.cover.setAppRule(PACKAGES.bank, null));
        expect(phone.state).toMatchObject({ watchingFront: false, notice: null });
    });
});
