import { newPorts, pass } from './support';

const wake = { type: 'wake' };
const off = { type: 'command', command: 'off' };

describe('events', () => {
    test('those queued earlier are handed over before onEvents returns, and later ones as they come', async () => {
        const { ports, shell } = newPorts();
        const handle = jest.fn(async () => {});
        shell.post(wake);
        shell.post(off);
        ports.phone.onEvents(handle);
        expect(handle.mock.calls).toEqual([[[wake, off]]]);
        shell.post(wake);
        await pass();
        expect(handle.mock.calls).toEqual([[[wake, off]], [[wake]]]);
    });

    test('a batch is settled only once it has been applied, and does not hold up the next', async () => {
        const { ports, shell, native } = newPorts();
        shell.post(wake);
        ports.phone.onEvents(([event]) => new Promise(done => setTimeout(done, event === wake ? 1000 : 0)));
        shell.post(off);
        await pass(999);
        expect(native.SidelongPhone.settle.mock.calls).toEqual([[1]]);
        await pass(1);
        expect(native.SidelongPhone.settle.mock.calls).toEqual([[1], [0]]);
    });

    test('a failing handler is logged, and its broadcast is still let go', async () => {
        const { ports, shell, native } = newPorts();
        shell.post(wake);
        ports.phone.onEvents(() => Promise.reject(new Error('Broken handler')));
        await pass();
        expect(native.SidelongPhone.log).toHaveBeenCalledWith(expect.stringContaining('Broken handler'));
        expect(native.SidelongPhone.settle).toHaveBeenCalledWith(0);
    });
});

describe('the clock', () => {
    test('does not follow the date', () => {
        const { clock } = newPorts().ports;
        const before = clock.now();
        jest.setSystemTime(0);
        expect([clock.now(), clock.wall()]).toEqual([before, 0]);
    });

    test('its alarm is set, replaced and removed', () => {
        const { ports, shell } = newPorts();
        const after = inMs => {
            ports.clock.setAlarm(inMs);
            return shell.alarmIn;
        };
        expect([20_000, 0, null].map(after)).toEqual([20_000, 0, null]);
    });

    test('a delay never runs early, and one that throws does not stop the next', async () => {
        const { ports, native } = newPorts();
        const run = jest.fn();
        ports.clock.delay(50, () => JSON.parse('{'));
        ports.clock.delay(99.2, run);
        await pass(99);
        expect(run).not.toHaveBeenCalled();
        await pass(1);
        expect(run).toHaveBeenCalledTimes(1);
        expect(native.SidelongPhone.log).toHaveBeenCalledTimes(1);
    });

    test('a cancelled delay does not run, even when its event was already on the way', async () => {
        const { ports, native } = newPorts();
        const run = jest.fn();
        ports.clock.delay(100, run)();
        expect(jest.getTimerCount()).toBe(0);
        native.SidelongClock.cancel.mockImplementation(() => {});
        ports.clock.delay(100, run)();
        await pass(100);
        expect(run).not.toHaveBeenCalled();
    });
});

test.each([
    [36, 'granted', true, 'granted'],
    [36, 'denied', false, 'denied'],
    [36, 'never_ask_again', false, 'blocked'],
    [36, 'granted', false, 'blocked'],
    [30, null, true, 'granted'],
    [30, null, false, 'blocked'],
])('on API %d, the answer %s with canPost %s makes a request %s', async (apiLevel, answer, canPost, result) => {
    const { ports, shell, permissions, native } = newPorts({ apiLevel });
    permissions.requestPermission.mockResolvedValue(answer);
    shell.change({ canPost });
    expect(await ports.phone.requestPost()).toBe(result);
    expect(permissions.requestPermission).toHaveBeenCalledTimes(answer ? 1 : 0);
    expect(native.SidelongPhone.openPage).not.toHaveBeenCalled();
    expect(native.SidelongPhone.openNotificationSettings).not.toHaveBeenCalled();
});

test('a Scene crosses as JSON, with each tile as text of its own', async () => {
    const { ports, native } = newPorts();
    const tile = { size: 8, shapes: [{ kind: 'circle', x: 4, y: 4, radius: 2 }] };
    const sceneWith = shapes => ({
        fill: { pattern: { tile: shapes } },
        band: { surround: { pattern: { tile: shapes } } },
    });
    await ports.overlay.show(sceneWith(tile));
    expect(JSON.parse(native.SidelongOverlay.show.mock.lastCall[0])).toEqual(sceneWith(JSON.stringify(tile)));
});

test('replacements and faces reach Kotlin in the order of their specs', async () => {
    const { ports, native } = newPorts();
    await ports.gate.post({ packageName: 'org.mail', key: 'key', title: 'New', slot: '*' });
    await ports.shortcuts.publish({ opensApp: false, command: 'retry', detail: 'On', label: 'Dim', active: true });
    expect(native.SidelongNotifications.post).toHaveBeenCalledWith('*', 'New', 'key', 'org.mail');
    expect(native.SidelongShortcuts.publish).toHaveBeenCalledWith(true, 'Dim', 'On', 'retry', false);
});

test('Kotlin is told to look at the shade again only when a summary is among those to cancel', async () => {
    const { ports, native } = newPorts();
    const child = { key: 'a', summary: false };
    await ports.gate.cancel([child]);
    await ports.gate.cancel([child, { key: 'b', summary: true }]);
    expect(native.SidelongNotifications.cancel.mock.calls).toEqual([
        [['a'], false],
        [['a', 'b'], true],
    ]);
});

test.each([
    ['phone', 'openPage', 'Phone', ['battery']],
    ['phone', 'openNotificationSettings', 'Phone', ['org.mail']],
    ['phone', 'openApp', 'Phone', []],
    ['phone', 'closeShade', 'Phone', []],
    ['phone', 'setAppDark', 'Phone', [true]],
    ['phone', 'setAppPrivate', 'Phone', [true]],
    ['phone', 'haptic', 'Phone', []],
    ['overlay', 'repeatTouch', 'Overlay', []],
    ['fullCover', 'watchFrontWindow', 'Overlay', [true]],
    ['fullCover', 'watchSignsOfLife', 'Overlay', [['org.bank']]],
    ['gate', 'watch', 'Notifications', [false]],
    ['gate', 'rebind', 'Notifications', []],
])('%s.%s reaches the Kotlin method of that name', async (port, method, module, args) => {
    const { ports, native } = newPorts();
    await ports[port][method](...args);
    expect(native[`Sidelong${module}`][method].mock.calls).toEqual([args]);
});

test('each kind of shortcut has its own request', async () => {
    const { ports, native } = newPorts();
    native.SidelongShortcuts.requestTile.mockResolvedValue('added');
    native.SidelongShortcuts.requestWidget.mockResolvedValue('asked');
    expect(await Promise.all(['tile', 'widget'].map(ports.shortcuts.requestAdd))).toEqual(['added', 'asked']);
});

test('settings go to the named database, and its failures are passed on', async () => {
    const { ports, native, rows } = newPorts();
    await ports.settings.set('dim', '{}');
    expect([...rows]).toEqual([['settings/dim', '{}']]);
    expect(await ports.settings.get('dim')).toBe('{}');
    await ports.settings.clear();
    expect(await ports.settings.get('dim')).toBeNull();
    native.RNAsyncStorage.setValues = () => Promise.reject(new Error('Disk full'));
    await expect(ports.settings.set('dim', '{}')).rejects.toThrow('Disk full');
});
