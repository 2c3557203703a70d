const EVENT = 'app.notifee.notification-event';
const RUNNER = 'app.notifee.foreground-service-headless-task';

/** Notifee's native half as patched, with its one static notification id and its stop that names no start. */
export function notifeeStandIn({ AppRegistry, DeviceEventEmitter }) {
    const tasks = {};
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) => (tasks[name] = provider));
    let currentId = null;

    function takeDown() {
        notifee.foreground = false;
        notifee.shown = null;
    }

    function onStartCommand(notification) {
        if (currentId === null) {
            currentId = notification.id;
            notifee.foreground = !notifee.staysInBackground;
            notifee.starts++;
            setTimeout(runTask, notifee.runnerDelay, notification);
        } else {
            notifee.crashed ||= !notifee.foreground;
        }
        if (notifee.foreground && currentId === notification.id) {
            notifee.shown = notification;
        }
    }

    async function runTask(notification) {
        notifee.liveTasks++;
        await tasks[RUNNER]()({ notification });
        notifee.liveTasks--;
    }

    const notifee = {
        refuses: false,
        /** Two ways in which Android refuses without an error. */
        neverStarts: false,
        staysInBackground: false,
        runnerDelay: 500,
        foreground: false,
        crashed: false,
        shown: null,
        ordinary: new Map(),
        starts: 0,
        liveTasks: 0,
        stopBySystem: takeDown,
        inBackground: event => tasks[EVENT]()(event),
        inForeground: event => DeviceEventEmitter.emit(EVENT, event),
        module: {
            addListener() {},
            removeListeners() {},
            async displayNotification(notification) {
                if (!notification.android.asForegroundService) {
                    notifee.ordinary.set(notification.id, notification);
                    return;
                }
                if (notifee.refuses) {
                    throw new Error('startForegroundService() not allowed');
                }
                if (!notifee.neverStarts) {
                    setTimeout(onStartCommand, 0, notification);
                }
            },
            cancelAllNotificationsWithIds: async ids => ids.forEach(id => notifee.ordinary.delete(id)),
            stopForegroundService: jest.fn(async () => {
                currentId = null;
                takeDown();
                setTimeout(takeDown, 200);
            }),
        },
    };
    return notifee;
}
