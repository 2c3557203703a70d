import { DEFAULTS, TABS } from '../../src/storage/documents';
import { encode } from '../../src/storage/format';
import { newProcess, pass } from './support';

const INTERFACE = new RegExp(
    [
        '/App\\.tsx$',
        '(?<!node_modules.*)/src/(screens|components|navigation|context|hooks|theme)/',
        '@react-navigation|lucide|flash-list',
        'react-native-(reanimated|worklets|gesture-handler|screens|svg|linear-gradient|nitro-modules)',
    ].join('|'),
);

/** Evaluates the real index.js, as Android does for an event that finds the process dead. */
async function coldStart(event, stored = {}, prepare = _ => {}) {
    const rows = new Map(
        Object.entries(stored).map(([name, fields]) => [`settings/${name}`, encode({ ...DEFAULTS[name], ...fields })]),
    );
    const phone = newProcess({ apiLevel: 35, rows });
    const loadCrypto = jest.fn();
    jest.doMock('react-native-quick-crypto', loadCrypto);

    // Android 15 starts a service from the background only once an overlay has been visible for a moment.
    let scene = null;
    phone.notifee.refuses = true;
    phone.native.SidelongOverlay.hide.mockImplementation(async () => (scene = null));
    phone.native.SidelongOverlay.show.mockImplementation(async json => {
        scene = JSON.parse(json);
        setTimeout(() => (phone.notifee.refuses = false), 50);
    });

    prepare(phone);
    phone.shell.post(event);
    require('../../index');
    await pass(3000);
    return { ...phone, loadCrypto, scene: () => scene };
}

const wake = { type: 'wake' };
const tileTap = { type: 'command', command: 'shortcutOn' };
const panicTile = { app: { shortcutTool: 'panicDim' } };

test('user report: red-moon: a tile tap with the process dead covers the screen and lights the tile', async () => {
    const { scene, notifee, native } = await coldStart(tileTap);
    expect(scene()).toMatchObject({ host: 'overlay', windowAlpha: 0.8, panic: null });
    expect(notifee.foreground).toBe(true);
    expect(native.SidelongShortcuts.publish.mock.lastCall[0]).toBe(true);
    expect(native.SidelongPhone.settle).toHaveBeenCalledWith(0);
    expect(native.SidelongPhone.log).not.toHaveBeenCalled();
});

test('a cold tile tap evaluates no screen, navigation, animation or crypto module', async () => {
    const { rn, loadCrypto } = await coldStart(tileTap, {}, ({ keychain }) => keychain.entries.set('pin', {}));
    const evaluated = Object.keys(require.cache).map(file => file.replaceAll('\\', '/'));
    expect(evaluated).toContainEqual(expect.stringContaining('src/engine/scene/build.ts'));
    expect(evaluated.filter(file => INTERFACE.test(file))).toEqual([]);
    expect(loadCrypto).not.toHaveBeenCalled();
    expect(rn.AppRegistry.getAppKeys()).toContain('Sidelong');
});

test('opened, the app renders each tab with its native components, and reveals itself', async () => {
    jest.doMock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
    const { rn, native } = await coldStart(wake, { app: { onboardingDone: true } }, phone => {
        jest.spyOn(phone.rn.AppRegistry, 'registerComponent');
        phone.shell.change({ app: 'visible' });
    });
    const { act, fireEvent, render } = require('@testing-library/react-native/pure');
    const Root = rn.AppRegistry.registerComponent.mock.lastCall[1]();
    const app = render(require('react').createElement(Root));
    await act(() => pass(1000));
    for (const name of TABS.slice(1)) {
        fireEvent.press(app.getByRole('tab', { name }));
        await act(() => pass(1000));
        expect(app.getByRole('heading', { name })).toBeTruthy();
    }
    expect(native.SidelongPhone.revealApp).toHaveBeenCalled();
    expect(native.SidelongPhone.log).not.toHaveBeenCalled();
    app.unmount();
});

test('with the guard on and untouched, no timer or sensor is left running', async () => {
    const { sensor } = await coldStart(tileTap);
    expect([jest.getTimerCount(), sensor.runningAt]).toEqual([0, null]);
});

test("a boot restores the guard, and the notification's Off ends it", async () => {
    const { scene, notifee } = await coldStart(wake, { guard: { guardEnabled: true } });
    expect(scene()).not.toBeNull();
    notifee.inBackground({ type: 2, detail: { pressAction: notifee.shown.android.actions[0].pressAction } });
    await pass(1000);
    expect([scene(), notifee.foreground, notifee.liveTasks]).toEqual([null, false, 0]);
});

test('with no Activity, a trigger alone gets its service, and a tilt then covers the screen', async () => {
    const { scene, notifee, sensor } = await coldStart(wake, { tilt: { enabled: true, baselinePitch: 45 } });
    expect([scene(), notifee.foreground, sensor.runningAt]).toEqual([null, true, 100]);
    for (let sample = 0; sample < 15; sample++) {
        sensor.emit(0, 0, 9.81);
        await pass(100);
    }
    expect(scene().fill.ground.alpha).toBeGreaterThan(0.9);
});

test('revoking the permission takes down the window and the service, and says why', async () => {
    const { scene, notifee, shell, native } = await coldStart(tileTap);
    shell.change({ canOverlay: false });
    await pass(1000);
    expect([scene(), notifee.foreground]).toEqual([null, false]);
    expect(native.SidelongPhone.toast).toHaveBeenCalledTimes(1);
});

test('a panic lasts through a rotation, steps aside for a call, and acknowledges its touches', async () => {
    const { scene, shell, native } = await coldStart(tileTap, panicTile);
    const panicAfter = async change => {
        shell.change(change);
        await pass(100);
        return Boolean(scene()?.panic);
    };
    expect(await panicAfter({ rotation: 90, width: 892, height: 412 })).toBe(true);
    expect(await panicAfter({ ringing: true })).toBe(false);
    expect(await panicAfter({ ringing: false })).toBe(true);
    shell.post({ type: 'panicTouch', touch: { phase: 'down', x: 9, y: 9, t: 0, onClose: false } });
    await pass();
    expect(native.SidelongOverlay.acknowledgeTouch).toHaveBeenCalledTimes(1);
});

test('the cover is shown again when Full cover drops and reconnects within one batch', async () => {
    const { scene, shell, native } = await coldStart(tileTap, {}, phone => phone.shell.change({ fullCover: true }));
    await native.SidelongOverlay.hide();
    shell.change({ fullCover: false });
    shell.change({ fullCover: true });
    await pass(100);
    expect(scene()).toMatchObject({ host: 'accessibility' });
});
