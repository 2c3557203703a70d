import { captures, read } from '../../../scripts/android/project';

/** Each method of a spec, doing nothing. */
function methodsOf(spec) {
    const names = captures(read(`src/platform/specs/Native${spec}.ts`), /^ {4}(\w+)\(/gm);
    return Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));
}

/** The app's own native modules. Like the real emitters, these drop what nobody is listening for. */
export function shellStandIn(notifee) {
    const timers = new Map();
    const queue = [];
    let batch = 0;
    let onRing;
    let onDue;

    const shell = {
        tileTapped: false,
        sticky: false,
        alarmIn: null,
        crashTimes: [],
        status: {
            ...{ app: 'closed', focused: false, multiWindow: false, canOverlay: true, canPost: true },
            ...{ listener: 'denied', fullCover: false, fullCoverEnabled: false },
            ...{ serviceRunning: false, batteryRestricted: false, screenOn: true, keyguard: false },
            ...{ ringing: false, inCall: false, dark: false, hasAccelerometer: true },
            ...{ touchLimit: 0.8, rotation: 0, width: 412, height: 892 },
            ...{ uses24Hour: true, utcOffsetMs: 0, nextOffsetAt: null, nextOffsetMs: 0 },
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
                ...methodsOf('Phone'),
                onRing: listener => (onRing = listener),
                status: () => shell.status,
                drain: () => ({ id: batch++, events: queue.splice(0) }),
                crashTimes: () => shell.crashTimes,
            },
            SidelongClock: {
                onDue: listener => (onDue = listener),
                now: () => performance.now(),
                schedule: (id, ms) => timers.set(id, setTimeout(onDue, ms, id)),
                cancel: jest.fn(id => clearTimeout(timers.get(id))),
                setAlarm: inMs => (shell.alarmIn = inMs),
                cancelAlarm: () => (shell.alarmIn = null),
            },
            SidelongService: {
                isRunning: async () => notifee.foreground,
                openInvisibleActivity: jest.fn(async () => {
                    if (!shell.tileTapped) {
                        throw new Error('No tile tap');
                    }
                    notifee.refuses = false;
                }),
                // At its worst: Android has not listed Notifee's notification yet, so the service posts its own.
                startSticky: jest.fn(async () => {
                    const started = !shell.sticky;
                    shell.sticky = true;
                    if (started) {
                        notifee.shown = { title: 'Sidelong is starting' };
                    }
                    return started;
                }),
                stopSticky: jest.fn(async () => (shell.sticky = false)),
            },
            SidelongOverlay: methodsOf('Overlay'),
            SidelongNotifications: {
                ...methodsOf('Notifications'),
                readShade: jest.fn(async () => []),
                cancel: jest.fn(async () => []),
                filledSlots: jest.fn(async () => []),
                listApps: jest.fn(async () => []),
            },
            SidelongShortcuts: methodsOf('Shortcuts'),
        },
    };
    return shell;
}
