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
const guardOn = { guard: { guardEnabled: true } };
const withPin = ({ keychain }) => keychain.entries.set('pin', {});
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
    const { rn, loadCrypto } = await coldStart(tileTap, {}, withPin);
    const evaluated = Object.keys(require.cache).map(file => file.replaceAll('\\', '/'));
    expect(evaluated).toContainEqual(expect.stringContaining('src/engine/outputs/scene/build.ts'));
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

test('with the guard on and untouched, no timer, alarm or sensor is left running', async () => {
    const { sensor, shell } = await coldStart(tileTap);
    expect([jest.getTimerCount(), shell.alarmIn, sensor.runningAt]).toEqual([0, null, null]);
});

test("a boot restores the guard, and the notification's Off ends it", async () => {
    const { scene, notifee, shell } = await coldStart(wake, guardOn);
    expect([scene() !== null, shell.sticky]).toEqual([true, true]);
    notifee.inBackground({ type: 2, detail: { pressAction: notifee.shown.android.actions[0].pressAction } });
    await pass(1000);
    expect([scene(), notifee.foreground, notifee.liveTasks, shell.sticky]).toEqual([null, false, 0, false]);
});

test('a restart that finds nothing wanted ends the restarts', async () => {
    const { shell, notifee } = await coldStart(wake, {}, phone => (phone.shell.sticky = true));
    expect([shell.sticky, shell.alarmIn, notifee.starts]).toEqual([false, null, 0]);
});

test('a restart that is refused its service covers, warns and keeps trying until Android gives way', async () => {
    let refuses = true;
    const { scene, shell, notifee } = await coldStart(wake, guardOn, phone => {
        phone.shell.sticky = true;
        Object.defineProperty(phone.notifee, 'refuses', { get: () => refuses, set() {} });
    });
    expect([scene() !== null, shell.sticky, shell.alarmIn > 0, notifee.ordinary.size]).toEqual([true, true, true, 1]);
    refuses = false;
    await pass(60_000);
    expect([notifee.foreground, shell.alarmIn, notifee.ordinary.size]).toEqual([true, null, 0]);
});

test("after three crashes the restarts end, and the warning's Try again brings the service back", async () => {
    const { shell, notifee } = await coldStart(wake, guardOn, phone => {
        phone.shell.sticky = true;
        phone.shell.crashTimes = [1000, 20_000, 40_000].map(ago => Date.now() - ago);
    });
    expect([shell.sticky, notifee.foreground]).toEqual([false, false]);
    const [warning] = notifee.ordinary.values();
    const { pressAction } = warning.android.actions.find(({ title }) => title === 'Try again');
    notifee.refuses = false;
    notifee.inBackground({ type: 2, detail: { pressAction } });
    await pass(3000);
    expect([shell.sticky, notifee.foreground, notifee.ordinary.size]).toEqual([true, true, 0]);
});

test('a service that Android has stopped is started again', async () => {
    const { shell, notifee } = await coldStart(wake, guardOn);
    shell.change({ serviceRunning: true });
    notifee.stopBySystem();
    shell.sticky = false;
    shell.change({ serviceRunning: false });
    await pass(3000);
    expect([notifee.foreground, notifee.crashed, shell.sticky]).toEqual([true, false, true]);
});

test('a cold tap on the Panic Dim tile starts the panic and closes the shade', async () => {
    const { scene, native } = await coldStart(tileTap, panicTile);
    expect(scene().panic).not.toBeNull();
    expect(native.SidelongPhone.closeShade).toHaveBeenCalledTimes(1);
});

describe('with the process dead, the launcher shortcut', () => {
    const tap = command => ({ type: 'command', command });

    test('Guard on covers the screen, and Reading window gives the cover its band', async () => {
        expect((await coldStart(tap('on'))).scene()).toMatchObject({ band: null });
        expect((await coldStart(tap('readingWindow'))).scene()).toMatchObject({ band: expect.anything() });
    });

    test('Pause lifts the cover and opens nothing', async () => {
        const { scene, native } = await coldStart(tap('pause'), guardOn);
        expect(scene()).toBeNull();
        expect(native.SidelongPhone.openApp).not.toHaveBeenCalled();
    });

    test('Pause opens a locked Sidelong while its Activity is still in front, and the cover stays', async () => {
        const { scene, native } = await coldStart(tap('pause'), guardOn, withPin);
        const firstCall = method => native.SidelongPhone[method].mock.invocationCallOrder[0];
        expect(firstCall('openApp')).toBeLessThan(firstCall('settle'));
        expect(scene()).not.toBeNull();
    });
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
