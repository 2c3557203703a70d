const resolving = (...names) => Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));

/** The app's own native modules. Like the real emitters, these drop what nobody is listening for. */
export function shellStandIn(notifee) {
    const timers = new Map();
    const queue = [];
    let batch = 0;
    let onRing;
    let onDue;

    const shell = {
        tileTapped: false,
        status: {
            ...{ app: 'closed', canOverlay: true, canPost: true, listener: 'denied', fullCover: false },
            ...{ screenOn: true, keyguard: false, ringing: false, dark: false, hasAccelerometer: true },
            ...{ touchLimit: 0.8, rotation: 0, width: 412, height: 892 },
        },
        post(event) {
            if (queue.push(event) === 1 && batch > 0) {
                Promise.resolve().then(onRing);
            }
        },
        change(fields) {
            shell.status = { ...shell.status, ...fields };
            shell.post({ type: 'status', status: shell.status });
        },
        modules: {
            SidelongPhone: {
                ...resolving('settle', 'openPage', 'openNotificationSettings', 'openApp', 'setAppPrivate'),
                ...resolving('revealApp', 'toast', 'haptic', 'log'),
                onRing: listener => (onRing = listener),
                status: () => shell.status,
                drain: () => ({ id: batch++, events: queue.splice(0) }),
            },
            SidelongClock: {
                onDue: listener => (onDue = listener),
                now: () => performance.now(),
                schedule: (id, ms) => timers.set(id, setTimeout(onDue, ms, id)),
                cancel: jest.fn(id => clearTimeout(timers.get(id))),
            },
            SidelongService: {
                isRunning: async () => notifee.foreground,
                openFoothold: jest.fn(async () => {
                    if (!shell.tileTapped) {
                        throw new Error('No tile tap');
                    }
                    notifee.refuses = false;
                }),
            },
            SidelongOverlay: resolving('show', 'hide', 'acknowledgeTouch', 'watchFrontWindow', 'switchOffFullCover'),
            SidelongNotifications: resolving('cancel', 'post', 'clearReplacements', 'rebind', 'listApps', 'appIcon'),
            SidelongShortcuts: resolving('publish', 'requestTile', 'requestWidget'),
        },
    };
    return shell;
}
