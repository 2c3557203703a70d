import type { PhoneEvent } from '../../src/engine/events';
import type { Ports } from '../../src/engine/ports';
import { followAlarm } from './alarm';
import { deathActions } from './deaths';
import { Device } from './device';
import { fullCoverActions } from './fullCover';
import { motionActions } from './motion';
import { navigationActions } from './navigation';
import { NEW_PHONE } from './newPhone';
import { notificationActions } from './notifications';
import { touchActions } from './overlay';
import { permissionActions } from './permissions';
import { createPorts } from './ports';
import { statusOf, touchFate, visibleNotices, visibleScene } from './rules';
import { followBatteryUse, serviceActions } from './service';
import { shortcutActions } from './shortcuts';
import type { PhoneData } from './state';
import { systemActions } from './system';
import { manualTime, Timeline, type TimeSource } from './timeline';
import { clockActions, followZone } from './zone';

export { alarmTakes } from './alarm';
export { appFacts, PACKAGES } from './apps';
export { EXEMPTION_MS, REBIND_MS } from './device';
export { SIGN_GAP_MS } from './fullCover';
export { INVISIBLE_ACTIVITY_MS } from './invisibleActivity';
export { LATE_EVENT_MS } from './navigation';
export { WATCHDOG_MS } from './overlay';
export { DEVICE_PIN, OTHER_PIN, TEST_PIN, WRONG_PIN } from './pins';
export { digestPin } from './secrets';
export { TILE_FALLBACK_MS } from './service';
export { LAUNCHER_SHORTCUTS } from './shortcuts';
export { PERMISSIONS, READING_PITCH } from './state';
export type { Fault, Part, Permission, PhoneConfig, PhoneData, PhoneState } from './state';
export { realTime } from './timeline';

export interface PhoneOptions extends Partial<PhoneData> {
    time?: TimeSource;
    iconFor?: (packageName: string) => string | null;
}

/** An unlocked phone at its launcher. `main` runs each time Android starts Sidelong's process, and not before. */
export function createPhone<App>(main: (ports: Ports) => App, options: PhoneOptions = {}) {
    const { time = manualTime, iconFor = packageName => `icon://${packageName}`, ...data } = options;
    const timeline = new Timeline(time);
    let app: App;
    const device = new Device({ ...NEW_PHONE, ...data }, timeline, process => {
        app = main(createPorts(process, iconFor));
    });
    [followAlarm, followBatteryUse, followZone].forEach(follow => follow(device));
    const observations = {
        store: device.store,
        /** What `main` returned to the running process. */
        get app(): App {
            if (!device.process) {
                throw new Error('Sidelong is not running');
            }
            return app;
        },
        get running() {
            return device.process !== null;
        },
        get state() {
            return device.state;
        },
        get status() {
            return statusOf(device.state);
        },
        get visibleScene() {
            return visibleScene(device.state);
        },
        /** The service's notification and the warning, as far as the shade shows them. */
        get visibleNotices() {
            return visibleNotices(device.state);
        },
        get touches() {
            return touchFate(device.state);
        },
        /** The app's `delay` calls that have neither run nor been cancelled. */
        get pendingTimers() {
            return device.process?.timers.size ?? 0;
        },
        get pendingWrites() {
            return device.process?.writes.length ?? 0;
        },
        /** Counts by port method, such as `overlay.show`. Reading the clock is not counted. */
        get calls(): Readonly<Record<string, number>> {
            return { ...device.calls };
        },
    };
    return Object.assign(observations, {
        ...systemActions(device),
        ...permissionActions(device),
        ...deathActions(device),
        ...clockActions(device),
        ...fullCoverActions(device),
        ...navigationActions(device),
        ...notificationActions(device),
        ...serviceActions(device),
        ...shortcutActions(device),
        ...touchActions(device),
        ...motionActions(device),
        resetCalls() {
            device.calls = {};
        },
        /** Queues a raw event, starting the process if need be. */
        send: (event: PhoneEvent) => device.wake(event),
        now: () => device.uptime(),
        wall: () => device.wall(),
        /** Lets everything happen that needs no time. */
        settle: () => timeline.advance(0),
        /** Lets time pass, with every timer and sensor sample on the way. */
        advance: (ms: number) => timeline.advance(ms),
        /** As `advance`, but the sensor has a gap, so that hours cost no more than seconds. */
        async skip(ms: number) {
            await timeline.skip(ms);
            // Whatever shows the time looks again.
            device.set({});
        },
    });
}

export type SimulatedPhone<App> = ReturnType<typeof createPhone<App>>;
