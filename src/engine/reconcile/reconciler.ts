import type { Context } from '../context';
import { wantsFrontWindow } from '../cover/select';
import type { Guard } from '../guard/guard';
import { serviceNotice } from '../guard/notice';
import { switchedMode } from '../guard/select';
import { shortcutFace } from '../guard/shortcut';
import type { SensorRate, ServiceNotice, ShortcutFace } from '../ports';
import { buildScene, wholeScene } from '../outputs/scene/build';
import type { Fill, Scene } from '../outputs/scene/types';
import { inUse, type State } from '../state';
import { sensorRate } from '../triggers/select';
import type { Sensing } from '../triggers/sensing';
import { createFollower } from './follower';

const CLEAR: Fill = { ground: { color: '#000000', alpha: 0 }, pattern: null };

/** `canPost` is part of it so that the notification is posted again once Android will show it. */
type WantedService = { notice: ServiceNotice; canPost: boolean } | null;

const startPending = (state: State) => !state.serviceRunning && serviceNotice(state) !== null;

/** From the background, Android 15 starts a service only for an app with a window up, so a clear one stands in. */
function wantedScene(state: State): Scene | null {
    const inBackground = state.phone.app !== 'visible' && inUse(state.phone);
    return buildScene(state) ?? (inBackground && startPending(state) ? wholeScene(state, CLEAR) : null);
}

function wantedService(state: State): WantedService {
    const notice = serviceNotice(state);
    return notice && { notice, canPost: state.phone.canPost };
}

/** Applies the difference between what the state calls for and what the phone was last told. */
export function createReconciler(context: Context, guard: Guard, sensing: Sensing) {
    const { get, set, store, storage, ports, report } = context;

    function halt(reason: 'overlay' | 'service', error: unknown) {
        report(error);
        if (!ports.phone.status().canOverlay) {
            guard.stop('permission');
        } else if (inUse(get().phone)) {
            guard.stop(reason);
        }
        // Behind the lock screen a refusal is expected, so the guard stays switched on and returns with the unlock.
        set({ haltedUntil: 'nextChance', panic: null });
    }

    async function applyScene(scene: Scene | null) {
        if (!scene) {
            await ports.overlay.hide();
            return set({ covering: false, shift: get().shift + 1 });
        }
        try {
            await ports.overlay.show(scene);
            set({ covering: scene.fill !== CLEAR });
        } catch (error) {
            set({ covering: false });
            if (scene.host === 'accessibility') {
                report(error);
                set({ fullCoverFailed: true });
            } else {
                halt('overlay', error);
            }
            return 'refused';
        }
    }

    async function applyService(wanted: WantedService) {
        if (!wanted) {
            await ports.service.stop();
            return set({ serviceRunning: false });
        }
        if (get().serviceRunning) {
            return ports.service.run(wanted.notice);
        }
        // A refused start can crash the process. Unless that is on record first, a restore would repeat it.
        if (restoring) {
            await storage.sync();
        }
        try {
            await ports.service.run(wanted.notice);
            set({ serviceRunning: true });
        } catch (error) {
            halt('service', error);
            return 'refused';
        }
    }

    const overlay = createFollower<Scene | null>(context, applyScene, null);
    const service = createFollower<WantedService>(context, applyService, null);
    const shortcuts = createFollower<ShortcutFace>(context, face => ports.shortcuts.publish(face));
    const sensor = createFollower<SensorRate | null>(context, sensing.setRate, null);
    const frontWindow = createFollower<boolean>(context, on => ports.fullCover.watchFrontWindow(on), false);
    const appPrivacy = createFollower<boolean>(context, on => ports.phone.setAppPrivate(on));
    let restoring = true;
    let queued = false;
    let done = Promise.resolve();

    async function reconcile() {
        queued = false;
        if (!get().phone.canOverlay && switchedMode(get()) !== null) {
            guard.stop('permission');
        }
        const startUnconfirmed = startPending(get());
        if (startUnconfirmed !== get().settings.guard.startUnconfirmed) {
            storage.save('guard', { startUnconfirmed });
        }
        sensor.follow(sensorRate(get()));
        frontWindow.follow(wantsFrontWindow(get()));
        appPrivacy.follow(get().lock.hasPin);
        // The window goes first: the service may need it in order to start, and the tile must not say On early.
        await overlay.follow(wantedScene(get()));
        await Promise.all([service.follow(wantedService(get())), shortcuts.follow(shortcutFace(get()))]);
    }

    store.subscribe((state, before) => {
        // An accessibility service takes its windows with it, even if it is back a moment later.
        if (state.covering && before.phone.fullCover && !state.phone.fullCover) {
            overlay.forget();
        }
        // All the changes that one command makes are applied together.
        if (state.ready && !queued) {
            queued = true;
            done = Promise.resolve().then(reconcile).catch(report);
        }
    });

    return {
        /** Resolves once the changes made so far have been applied. */
        applied: () => done,
        /** The user has acted, so a start no longer waits on storage. */
        userActed() {
            restoring = false;
        },
    };
}
