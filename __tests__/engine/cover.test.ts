import { PACKAGES } from '../../dev/phone';
import { TOASTS } from '../../src/constants/shell';
import { LEAVE_MS } from '../../src/engine/inputs/frontApp';
import { coverReason, guardStatus } from '../../src/engine/protection/resolve';
import { alphas, EVERYTHING, GUARD_ON, openPhone, shake, tiltBy } from './phones';

const FULL = { granted: EVERYTHING };
describe('Full cover', () => {
    const DARKEST = { ...GUARD_ON, dim: { intensity: 90 }, pattern: { opacity: 60 } };
    const look = ({ state: { scene }, touches }) => [scene.host, alphas(scene), touches];

    test('takes the window over when it connects, and hands it back at one tap', async () => {
        const phone = await openPhone(DARKEST);
        await phone.act(() => [phone.goHome(), phone.grant('fullCover')]);
        expect(look(phone)).toEqual(['accessibility', [0.9, 0.92], 'passes']);
        await phone.act(() => phone.app.cover.switchOffFullCover());
        expect(look(phone)).toEqual(['overlay', [0.8, 0.8], 'passes']);
    });

    test('gives way to the ordinary window when it drops before the engine hears of it', async () => {
        const phone = await openPhone(DARKEST, FULL);
        phone.setFault('events', { lagMs: 1000 });
        await phone.act(() => [phone.revoke('fullCover'), phone.app.guard.setMode('dim')]);
        expect(look(phone)).toEqual(['overlay', [0.8], 'passes']);
    });

    test('draws again after dropping and reconnecting at once', async () => {
        const phone = await openPhone(DARKEST, FULL);
        await phone.act(() => [phone.revoke('fullCover'), phone.grant('fullCover')]);
        expect(look(phone)).toEqual(['accessibility', [0.9, 0.92], 'passes']);
    });

    test('draws nothing until the phone is unlocked', async () => {
        const phone = await openPhone(DARKEST, FULL);
        for (const step of [phone.screenOff, phone.screenOn]) {
            await phone.act(step);
            expect(phone.state.scene).toBeNull();
        }
        await phone.act(phone.unlock);
        expect(phone.state.scene.host).toBe('accessibility');
    });

    test('still needs the overlay permission', async () => {
        const phone = await openPhone(DARKEST, FULL);
        await phone.act(() => phone.revoke('overlay'));
        expect(phone.state.scene).toBeNull();
    });
});

describe('private apps', () => {
    const RULES = { appRules: { rules: { [PACKAGES.bank]: 'always', [PACKAGES.photos]: 'never' } } };
    const front = (packageName, kind = 'activity') => ({ type: 'frontWindow', window: { packageName, kind } });

    async function inApp(packageName, settings = {}) {
        const phone = await openPhone({ ...RULES, ...settings }, FULL);
        await phone.act(() => phone.openApp(packageName));
        return phone;
    }

    test('are covered at once and uncovered shortly after, with the switch and storage untouched', async () => {
        const phone = await openPhone(RULES, FULL);
        const { stored } = phone.state;
        await phone.act(() => phone.openApp(PACKAGES.bank));
        expect([coverReason(phone.engineState()), guardStatus(phone.engineState())]).toEqual(['privateApp', 'off']);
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
        expect(phone.state.notice.body).toContain('not guarded');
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
