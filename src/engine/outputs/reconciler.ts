import type { Context } from '../context';
import { hasAppRules } from '../inputs/appRules';
import { appIsDark, inUse } from '../inputs/phoneStatus';
import type { ServiceNotice, ShortcutFace } from '../ports';
import { resolve } from '../protection/resolve';
import { createRecorder, type Failure, type Outcome } from './outcome';
import { createOutput } from './output';
import { buildScene, clearScene } from './scene/build';
import { createSensorOutput, type SampleReader, sensorRate } from './sensorRate';
import { serviceNotice, warningNotice } from './serviceNotification';
import { shortcutFace } from './shortcutState';
import { createWindowOutput } from './window';

/** `canPost` is part of it so that the notification is posted again once Android will show it. */
type Posting = { notice: ServiceNotice; canPost: boolean } | null;

/** Applies the difference between what the Protection calls for and what the phone was last told. */
export function createReconciler(context: Context, sampleReaders: SampleReader[]) {
    const { get, store, watch, ports, report } = context;
    const record = createRecorder(context);

    /** A call that Android can refuse. */
    const refusable = <T>(
        name: Failure,
        call: (wanted: T) => Promise<void>,
        applied?: (wanted: T) => Partial<Outcome>,
    ) =>
        createOutput<T>({
            apply: wanted => call(wanted).then(() => record(applied?.(wanted) ?? {}, { [name]: false })),
            onFailure(error) {
                report(error);
                record({}, { [name]: true });
                reconcileSoon();
            },
        });
    const plain = <T>(apply: (wanted: T) => void, initial?: T) => createOutput({ apply, initial, onFailure: report });

    const window = createWindowOutput(context, record);
    const sensor = createSensorOutput(context, record, sampleReaders);
    const service = refusable<Posting>(
        'service',
        wanted => (wanted ? ports.service.run(wanted.notice) : ports.service.stop()),
        wanted => ({ serviceRunning: wanted !== null }),
    );
    const warning = refusable<Posting>('warning', wanted => ports.service.warn(wanted && wanted.notice));
    const shortcuts = refusable<ShortcutFace>(
        'shortcuts',
        face => ports.shortcuts.publish(face),
        face => ({ shortcutLit: face.active }),
    );
    const frontWindow = plain<boolean>(on => ports.fullCover.watchFrontWindow(on), false);
    const signsOfLife = plain<string[]>(apps => ports.fullCover.watchSignsOfLife(apps), []);
    const appPrivacy = plain<boolean>(on => ports.phone.setAppPrivate(on));
    const appTheme = plain<boolean>(dark => ports.phone.setAppDark(dark));
    let queued = false;
    let done = Promise.resolve();

    const posting = (notice: ServiceNotice | null): Posting => notice && { notice, canPost: get().phone.canPost };

    /** From the background, Android 15 starts a service only for an app with a window up, so a clear one stands in. */
    function wantedScene() {
        const state = get();
        const starting = !state.outcome.serviceRunning && !service.awaitsRetry() && serviceNotice(state) !== null;
        const inBackground = state.phone.app !== 'visible' && inUse(state.phone);
        return buildScene(state) ?? (starting && inBackground ? clearScene(state) : null);
    }

    async function reconcile() {
        queued = false;
        sensor.set(sensorRate(get()));
        const drawing = window.set({ scene: wantedScene(), cover: resolve(get()).cover });
        frontWindow.set(hasAppRules(get()) || get().lock.prompting);
        signsOfLife.set(get().front.inDoubt);
        appPrivacy.set(get().lock.hasPin);
        appTheme.set(appIsDark(get()));

        // The window goes first: the service may need it in order to start, and the words describe it.
        await drawing;
        const notice = serviceNotice(get());
        // Unread settings may well want the service, and a stop would end Android's restarts.
        const undecided =
            !notice &&
            !get().outcome.serviceRunning &&
            !get().recovery.crashing &&
            resolve(get()).obstacles.includes('unreadable');
        await Promise.all([
            undecided || service.set(posting(notice)),
            warning.set(posting(warningNotice(get()))),
            shortcuts.set(shortcutFace(get())),
        ]);
    }

    /** All the changes that one command makes are applied together. */
    function reconcileSoon() {
        if (get().launch.ready && !queued) {
            queued = true;
            done = Promise.resolve().then(reconcile).catch(report);
        }
    }

    store.subscribe(reconcileSoon);
    watch(
        ({ phone }) => phone.fullCover,
        () => {
            // An accessibility service takes its windows with it, even if it is back a moment later.
            if (window.isOnFullCover()) {
                window.forget();
            }
            record({ fallback: false }, { fullCoverWindow: false });
        },
    );
    // Android stops or demotes a service without ending the process, and does not put it back.
    watch(
        ({ phone }) => phone.serviceRunning,
        running => {
            if (!running && get().outcome.serviceRunning) {
                service.forget();
                record({ serviceRunning: false });
            }
        },
    );
    // A guard that stays on all day moves its pattern while nobody is looking.
    watch(
        ({ phone }) => phone.screenOn,
        on => on || record({ patternPlacing: get().outcome.patternPlacing + 1 }),
    );

    return {
        /** Resolves once the changes made so far have been applied. */
        applied: () => done,
        /** Tries again whatever has failed. */
        retry() {
            [window, sensor, service, warning, shortcuts].forEach(output => output.retry());
            record({ fallback: false });
            reconcileSoon();
        },
        redraw() {
            window.forget();
            reconcileSoon();
        },
    };
}
