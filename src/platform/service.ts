import notifee, { EventType, type Event } from '@notifee/react-native';
import { COMMAND_IDS } from '../engine/protection/commands';
import type { Clock, GuardService, ServiceNotice } from '../engine/ports';
import { contained } from './report';
import { SERVICE_ID, toNotification, WARNING_ID } from './serviceNotification';
import NativeService from './specs/NativeService';

/** Android counts a window as visible a few frames after it is drawn. */
const RETRY_MS = 300;
const CONFIRM_MS = 5000;
/** Notifee's stop names no particular start, so it would also end one that followed at once. */
const REST_MS = 500;

/** Notifee's foreground service, with a sticky one beside it because Android does not restart Notifee's. */
export function createGuardService(clock: Clock): GuardService {
    /** Set from the start of a run until its stop. */
    let shown: ServiceNotice | null = null;
    let stoppedAt = -Infinity;
    let onRunner = () => {};
    let lastTurn: Promise<unknown> = Promise.resolve();

    const wait = (ms: number) => new Promise<void>(resolve => clock.delay(ms, resolve));
    const display = async (notice: ServiceNotice) => notifee.displayNotification(toNotification(SERVICE_ID, notice));

    // React Native wakes on every frame while a runner lasts, so Notifee is patched to keep its service without one.
    notifee.registerForegroundService(async () => onRunner());

    function ask(notice: ServiceNotice) {
        const again = () => display(notice);
        return display(notice)
            .catch(() => wait(RETRY_MS).then(again))
            .catch(refusal => NativeService.openInvisibleActivity().then(again, () => Promise.reject(refusal)));
    }

    async function startNotifee(notice: ServiceNotice) {
        const rest = stoppedAt + REST_MS - clock.now();
        if (rest > 0) {
            await wait(rest);
        }
        shown = notice;
        const runnerCalled = new Promise<void>(resolve => (onRunner = resolve));
        try {
            await ask(notice);
            await confirmStart(runnerCalled);
        } catch (error) {
            await stopNotifee();
            throw error;
        }
    }

    /**
     * A displayed notification means only that the start was asked for. Notifee calls the runner once it has tried,
     * even if Android has silently ignored it, as under Restricted battery use.
     */
    async function confirmStart(runnerCalled: Promise<void>) {
        await new Promise<void>(resolve => {
            const cancel = clock.delay(CONFIRM_MS, resolve);
            runnerCalled.then(cancel).then(resolve);
        });
        if (!(await NativeService.isRunning())) {
            throw new Error('The foreground service did not start');
        }
    }

    async function runNotifee(notice: ServiceNotice) {
        // Before the first stop it may be left from before a reload, and Notifee would call no runner for it.
        const mayBeUp = shown !== null || stoppedAt === -Infinity;
        if (mayBeUp && (await NativeService.isRunning())) {
            shown = notice;
            await display(notice);
            return;
        }
        // Notifee does not notice Android stopping its service, and would crash the next start unless reset.
        await stopNotifee();
        await startNotifee(notice);
    }

    async function stopNotifee() {
        if (shown) {
            shown = null;
            await notifee.stopForegroundService();
            stoppedAt = clock.now();
        }
    }

    async function run(notice: ServiceNotice) {
        await runNotifee(notice);
        if (await NativeService.startSticky()) {
            await display(notice);
        }
    }

    /** Nothing else stops the sticky service, so a refusal never ends Android's restarts. */
    async function stop() {
        await NativeService.stopSticky();
        await stopNotifee();
    }

    /** The engine never overlaps its own calls, but a swipe can come at any moment. */
    function inTurn(step: () => Promise<void>): Promise<void> {
        const turn = lastTurn.then(step, step);
        lastTurn = turn;
        return turn;
    }

    return {
        run: notice => inTurn(() => run(notice)),
        stop: () => inTurn(stop),
        async warn(notice) {
            await (notice
                ? notifee.displayNotification(toNotification(WARNING_ID, notice))
                : notifee.cancelDisplayedNotification(WARNING_ID));
        },
        onAction(handle) {
            async function onEvent({ type, detail }: Event) {
                const command = COMMAND_IDS.find(known => known === detail.pressAction?.id);
                if (type === EventType.ACTION_PRESS && command) {
                    await handle(command);
                } else if (type === EventType.DISMISSED && detail.notification?.id === SERVICE_ID) {
                    // From Android 14 it can be swiped away. That is not Off, and Off must stay within reach.
                    await inTurn(async () => (shown ? run(shown) : undefined));
                }
            }
            const listener = (event: Event) => contained(() => onEvent(event));
            notifee.onForegroundEvent(listener);
            notifee.onBackgroundEvent(listener);
        },
    };
}
