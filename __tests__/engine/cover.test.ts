import { PACKAGES } from '../../dev/phone';
import { TOASTS } from '../../src/constants/shell';
import { LEAVE_MS } from '../../src/engine/cover/frontApp';
import { coverReason, guardStatus } from '../../src/engine/guard/select';
import { alphas, EVERYTHING, GUARD_ON, openPhone, shake, tiltBy } from './phones';

const FULL = { granted: EVERYTHING };
const WINDOW = { ...GUARD_ON, dim: { intensity: 50 }, pattern: { opacity: 10 }, cover: { shape: 'window' } };

describe('the reading window', () => {
    async function drag(phone, dx, dy) {
        const { x, y } = phone.state.scene.band.handle;
        await phone.act(() => phone.touchHandle('down', { x, y }));
        for (let step = 1; step <= 20; step++) {
            await phone.act(() => phone.touchHandle('move', { x: x + (dx * step) / 20, y: y + (dy * step) / 20 }));
        }
        await phone.act(() => phone.touchHandle('up', { x: x + dx, y: y + dy }));
    }

    test.each([
        ['two-tone noise at 0.80', {}, [0.8, 0.8]],
        ['plain black at 0.92', FULL, [0.92]],
    ])('shows the usual layers in the band, and %s round it', async (_, options, expected) => {
        const { scene } = (await openPhone(WINDOW, options)).state;
        expect(alphas(scene)).toEqual([0.5, 0.6]);
        expect(alphas(scene, scene.band.surround)).toEqual(expected);
    });

    test('follows its handle, with one write, and is remembered', async () => {
        const phone = await openPhone(WINDOW);
        const { top } = phone.state.scene.band;
        phone.resetCalls();
        await drag(phone, 0, -150);
        expect(phone.calls['settings.set']).toBe(1);
        await phone.restart();
        expect(phone.state.scene.band.top).toBe(top - 150);
    });

    test.each([
        ['a drag across', phone => drag(phone, -250, 0)],
        ['a tap', phone => drag(phone, 2, 2)],
        ['a screen reader', phone => phone.act(() => phone.moveHandleByReader('swap'))],
    ])('%s sends the handle to the other edge and leaves the band', async (_, move) => {
        const phone = await openPhone(WINDOW);
        const { top } = phone.state.scene.band;
        await move(phone);
        expect(phone.state.scene.band).toMatchObject({ top, handle: { x: 8 } });
    });

    test('a screen reader moves the band by half its height', async () => {
        const phone = await openPhone(WINDOW);
        const { top, height } = phone.state.scene.band;
        await phone.act(() => phone.moveHandleByReader('up'));
        expect(phone.state.scene.band.top).toBe(top - height / 2);
    });

    test.each([-2000, 0, 2000])('dragged by %d, band and handle stay on screen through rotation', async dy => {
        const phone = await openPhone({ ...WINDOW, cover: { shape: 'window', bandHeight: 320 } });
        await drag(phone, 0, dy);
        for (const rotation of [90, 0]) {
            await phone.act(() => phone.configure({ rotation }));
            const { top, height, handle } = phone.state.scene.band;
            expect(Math.min(top, handle.x, handle.y)).toBeGreaterThanOrEqual(0);
            expect(Math.max(top + height, handle.y + handle.size)).toBeLessThanOrEqual(phone.status.height);
            expect(handle.x + handle.size).toBeLessThanOrEqual(phone.status.width);
        }
    });

    test("is switched by the notification's third action", async () => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.tapAction(phone.state.notice.actions[2].command));
        expect(phone.state.scene.band).not.toBeNull();
        await phone.act(() => phone.tapAction(phone.state.notice.actions[2].command));
        expect(phone.state.scene.band).toBeNull();
    });
});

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
