const EVENT = 'app.notifee.notification-event';
const RUNNER = 'app.notifee.foreground-service-headless-task';

/** Notifee's native half, with its one static notification id and its stop that names no start. */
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
            notifee.foreground = true;
            notifee.starts++;
            setTimeout(runTask, notifee.runnerDelay, notification);
        }
        notifee.crashed ||= !notifee.foreground;
        if (currentId === notification.id) {
            notifee.shown = notification;
        }
    }

    async function runTask(notification) {
        notifee.liveTasks++;
        await tasks[RUNNER]()({ notification });
        notifee.liveTasks--;
        currentId = null;
        takeDown();
    }

    const notifee = {
        refuses: false,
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
                setTimeout(onStartCommand, 0, notification);
            },
            cancelAllNotificationsWithIds: async ids => ids.forEach(id => notifee.ordinary.delete(id)),
            stopForegroundService: jest.fn(async () => {
                setTimeout(() => (currentId = null));
                setTimeout(takeDown, 200);
            }),
        },
    };
    return notifee;
}
