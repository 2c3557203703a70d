import type { AppCover, Settings } from '../../storage/documents';
import type { Context } from '../context';
import { inUse } from '../inputs/phoneStatus';
import type { Level } from './level';

export const PAUSE_MS = 120_000;
export const CONTROLS_MS = 6000;

/** The app that was in front; null if Android had not named it. */
interface Place {
    app: string | null;
}

/** What the user has asked for that is not stored, so that a new process starts with more cover and never less. */
export interface Intent {
    /** `until` is a `Clock.now` value. `stillThere`: no other app has come to the front since it began. */
    pause: (Place & { until: number; stillThere: boolean }) | null;
    /** Off was pressed in this private app. */
    lifted: Place | null;
    typing: boolean;
    controlsOpen: boolean;
    /** Counts requests to show Home. */
    homeRequests: number;
}

export const NO_INTENT: Intent = { pause: null, lifted: null, typing: false, controlsOpen: false, homeRequests: 0 };

/** Records what commands ask for, and ends each exception when its time or its place is over. */
export function createIntent({ get, writerOf, watch, storage, deadlines, ports }: Context) {
    const write = writerOf('intent');
    const pauseEnd = deadlines.alarm();
    const controlsEnd = deadlines.alarm();

    function closeControls() {
        controlsEnd.clear();
        write({ controlsOpen: false });
        storage.sync();
    }

    function openControls() {
        write({ controlsOpen: true });
        controlsEnd.set(ports.clock.now() + CONTROLS_MS, closeControls);
    }

    /** A run of steps on the quick controls keeps them open, and is written once, when they close. */
    const afterStep = () => (get().intent.controlsOpen ? openControls() : storage.sync());

    const changeAppCover = (app: string, change: Partial<AppCover>) =>
        storage.change('appRules', ({ covers }) =>
            covers[app] ? { covers: { ...covers, [app]: { ...covers[app], ...change } } } : {},
        );

    function setException(exception: Partial<Pick<Intent, 'pause' | 'lifted'>>) {
        pauseEnd.clear();
        closeControls();
        write({ pause: null, lifted: null, ...exception });
    }

    watch(
        ({ phone }) => inUse(phone),
        unlocked => {
            if (!unlocked) {
                write({ lifted: null, typing: false });
                closeControls();
            }
        },
    );
    watch(
        ({ front }) => front,
        ({ switches }, left) => {
            const { pause, lifted } = get().intent;
            if (switches !== left.switches) {
                write({
                    pause: pause && { ...pause, stillThere: false },
                    lifted: lifted?.app === left.app ? null : lifted,
                });
            }
        },
    );
    // An Off that needed the unlock is carried out in Sidelong. It waits for the return to its app until the relock.
    watch(
        ({ intent, front, lock }) =>
            (lock.locked || !lock.hasPin) && intent.lifted !== null && intent.lifted.app !== front.app,
        missed => missed && write({ lifted: null }),
    );

    return {
        openControls,
        closeControls,
        /** Ends Pause, and Off in a private app. */
        clear: () => setException({}),
        switchOn(switches: Partial<Pick<Settings['guard'], 'guardEnabled' | 'layer'>>) {
            setException({});
            storage.save('guard', { ...switches, stopReason: null, beforeStop: null });
        },
        switchOff(lifted: Place | null) {
            setException({ lifted });
            write({ typing: false });
            storage.save('guard', { guardEnabled: false, layer: null });
        },
        pause(app: string | null) {
            const until = ports.clock.now() + PAUSE_MS;
            setException({ pause: { app, until, stillThere: true } });
            pauseEnd.set(until, () => write({ pause: null }));
        },
        setTyping: (typing: boolean) => write({ typing }),
        setLevel({ app, layer }: Level, value: number) {
            if (app) {
                changeAppCover(app, { intensity: value });
            } else if (layer === 'dim') {
                storage.change('dim', { intensity: value });
            } else {
                storage.change('pattern', { soloOpacity: value });
            }
            afterStep();
        },
        /** In the usual cover, or in an app's own. The window comes back with the surround that it last had. */
        setWindow(on: boolean, app?: string) {
            const { cover } = get().settings;
            const windowShape = cover.shape === 'whole' ? cover.windowShape : cover.shape;
            const shape = on ? windowShape : 'whole';
            if (app) {
                changeAppCover(app, { shape });
            } else {
                storage.change('cover', { shape, windowShape });
            }
            write({ typing: false });
            afterStep();
        },
        showHome() {
            storage.save('app', { lastTab: 'Home' });
            write({ homeRequests: get().intent.homeRequests + 1 });
            ports.phone.openApp();
        },
    };
}

export type IntentWriter = ReturnType<typeof createIntent>;
