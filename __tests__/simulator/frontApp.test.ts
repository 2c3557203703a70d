import { LATE_EVENT_MS, PACKAGES, REBIND_MS } from '../../dev/phone';
import { openPhone, scene } from './helpers';

const { bank, photos, launcher, signIn, systemUi } = PACKAGES;

/** In Bank, with Full cover watching from now on. */
async function watching(options = {}) {
    const phone = openPhone({ granted: ['overlay', 'fullCover'], ...options });
    phone.openApp(bank);
    await phone.advance(1000);
    phone.app.fullCover.watchFrontWindow(true);
    return phone;
}

const windows = phone => phone.app.heard('frontWindow').map(({ window }) => `${window.kind} ${window.packageName}`);
const signs = phone => phone.app.heard('signOfLife').map(event => event.packageName);

test.each([
    ['Recents', {}, phone => phone.openRecents(), [`home ${launcher}`]],
    ['a separate Recents', { separateRecents: true }, phone => phone.openRecents(), [`recents ${launcher}`]],
    [
        'a sign-in sheet',
        {},
        phone => [phone.showSignInSheet(), phone.back()],
        [`activity ${signIn}`, `activity ${bank}`],
    ],
    ['late events', { lateEvents: true }, phone => phone.goHome(), [`home ${launcher}`, `activity ${bank}`]],
    ['one late event', {}, phone => [phone.goHome(), phone.sendLateEvent()], [`home ${launcher}`, `activity ${bank}`]],
    [
        'a split screen',
        {},
        phone => [phone.openBeside(photos), phone.focusOtherHalf(), phone.leaveSplit()],
        [`activity ${photos}`],
    ],
])('the windows announced for %s', async (_, options, act, expected) => {
    const phone = await watching(options);
    act(phone);
    await phone.advance(LATE_EVENT_MS);
    expect(windows(phone)).toEqual(expected);
});

test('an unlock prompt takes the focus, and announces itself as the shade does', async () => {
    const phone = await watching({ keys: ['device'] });
    phone.openApp();
    expect(phone.status.focused).toBe(true);
    phone.app.secrets.authenticate('device', 'Unlock');
    await phone.settle();
    expect([phone.status.focused, windows(phone).at(-1)]).toEqual([false, `other ${systemUi}`]);
});

describe('in a split screen', () => {
    test('Sidelong stays visible, has the focus once touched, and leaves the other app at its death', () => {
        const phone = openPhone();
        phone.openBeside(bank);
        expect(phone.status).toMatchObject({ app: 'visible', multiWindow: true, focused: false });
        phone.touchApp(PACKAGES.sidelong);
        expect(phone.status.focused).toBe(true);
        phone.kill();
        expect(phone.state).toMatchObject({ front: bank, split: null });
    });

    test('either half can hide the overlay', async () => {
        const phone = await watching({ bankHidesOverlays: true });
        await phone.app.overlay.show(scene());
        phone.openBeside(photos);
        expect(phone.visibleScene).toBeNull();
        phone.leaveSplit();
        expect(phone.visibleScene).not.toBeNull();
    });
});

describe('signs of life', () => {
    test.each([
        ['in front', () => {}, 4],
        ['in the other half', phone => phone.openBeside(photos), 4],
        ['on its way out', phone => phone.openApp(photos), 1],
        ['behind the lock screen', phone => [phone.screenOff(), phone.screenOn()], 0],
        ['that is no longer watched', phone => phone.app.fullCover.watchSignsOfLife([]), 0],
    ])('in two seconds from an app %s', async (_, act, count) => {
        const phone = await watching();
        phone.app.fullCover.watchSignsOfLife([bank]);
        act(phone);
        await phone.advance(2000);
        expect(signs(phone)).toEqual(Array(count).fill(bank));
    });

    test('a still app gives one only when touched, and none for a touch just after', async () => {
        const phone = await watching({ stillApps: true });
        phone.app.fullCover.watchSignsOfLife([bank]);
        phone.touchApp();
        phone.touchApp();
        await phone.advance(2000);
        expect(signs(phone)).toEqual([bank]);
    });
});

describe('Full cover', () => {
    const FULL = scene({ host: 'accessibility' });

    test('reconnects without its window or word of the app in front', async () => {
        const phone = await watching();
        await phone.app.overlay.show(FULL);
        phone.reconnectFullCover();
        expect(phone.status).toMatchObject({ fullCover: false, fullCoverEnabled: true });
        await phone.advance(REBIND_MS);
        expect([phone.status.fullCover, phone.state.scene, windows(phone)]).toEqual([true, null, []]);
    });

    test('stays dead through a restart, until it is switched off and on', async () => {
        const phone = await watching();
        phone.killFullCover();
        phone.update();
        await phone.advance(60_000);
        expect(phone.status).toMatchObject({ fullCover: false, fullCoverEnabled: true });
        phone.revoke('fullCover');
        phone.grant('fullCover');
        expect(phone.status.fullCover).toBe(true);
    });

    test('can have its window refused while the ordinary one works', async () => {
        const phone = await watching({ faults: { fullCoverWindow: { fail: true } } });
        await expect(phone.app.overlay.show(FULL)).rejects.toThrow();
        await phone.app.overlay.show(scene());
        expect(phone.visibleScene.host).toBe('overlay');
    });
});
