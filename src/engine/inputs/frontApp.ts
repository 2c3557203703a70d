import { OWN_PACKAGE, SYSTEM_UI } from '../apps/packages';
import type { Context } from '../context';
import type { FrontWindow } from '../events';
import type { State } from '../state';
import { hasAppRules, ruleOf } from './appRules';

/** The app just left stays on screen for the length of the transition. */
export const LEAVE_MS = 700;
/** Most launchers draw Recents in their own window, so arriving at one may mean that the app's card is on show. */
export const RECENTS_MS = 8000;
/** For this long after a switch, an event from the app just left may be a late one and not a return. */
export const LATE_MS = 3000;

/** Their windows lie over the app in front, which stays in view: permission dialogs, share and sign-in sheets. */
const SHEETS = new Set([
    'android',
    SYSTEM_UI,
    'com.android.intentresolver',
    'com.android.credentialmanager',
    'com.android.permissioncontroller',
    'com.google.android.permissioncontroller',
    'com.google.android.gms',
]);

/** Package names, in memory only. */
export interface FrontApp {
    /** Null until Android names it, and in Recents. */
    app: string | null;
    /** Whatever else may be on the screen. */
    others: string[];
    /** The apps whose signs of life would settle a doubt. */
    inDoubt: string[];
}

export const UNKNOWN_FRONT: FrontApp = { app: null, others: [], inDoubt: [] };

/** What is known of one app's stay in front. */
interface Stay {
    app: string | null;
    kind: FrontWindow['kind'];
    since: number;
    /** The app before it, for `LATE_MS`. */
    previous?: string | null;
    /** Apps that are still on their way out. */
    leaving: string[];
    /** The previous app, when it has spoken again so soon that either of the two may be in front. */
    rival?: FrontWindow;
    /** A private app that went on drawing after it was left, as the other half of a split screen does. */
    beside?: string;
    /** The owner of a window that lies over it. */
    sheet?: string;
}

const named = (...apps: (string | null | undefined)[]) => [...new Set(apps)].filter(app => typeof app === 'string');

const followed = (state: State) => state.phone.fullCover && hasAppRules(state);

/** Follows which apps may be on the screen. One counts from its first event until it has surely gone. */
export function createFrontApp({ get, writerOf, watch, deadlines, ports }: Context) {
    const write = writerOf('front');
    const transitionEnd = deadlines.alarm();
    const lateEventsEnd = deadlines.alarm();
    let stay: Stay;

    const isPrivate = (app: string | null = null) => ruleOf(get(), app) === 'always';

    function update(change: Partial<Stay>) {
        stay = { ...stay, ...change };
        const { app, previous, leaving, rival, beside, sheet } = stay;
        write({
            app,
            others: named(...leaving, rival?.packageName, beside, sheet).filter(other => other !== app),
            inDoubt: rival ? named(app, rival.packageName) : named(previous).filter(isPrivate),
        });
    }

    /** Android says nothing of an app that is already open, but Sidelong knows when that is itself. */
    function startAfresh() {
        transitionEnd.clear();
        lateEventsEnd.clear();
        stay = { app: get().phone.app === 'visible' ? OWN_PACKAGE : null, kind: 'activity', since: 0, leaving: [] };
        update({});
    }

    function arrive(app: string | null, kind: FrontWindow['kind']) {
        const since = ports.clock.now();
        const leaving = named(stay.app, ...get().front.others);
        const beside = kind === 'activity' && app !== stay.beside ? stay.beside : undefined;
        stay = { app, kind, since, leaving, beside, previous: stay.app };
        update({});
        lateEventsEnd.set(since + LATE_MS, () => update({ previous: null }));
        if (kind === 'recents') {
            transitionEnd.clear();
        } else {
            const mayBeRecents = kind === 'home' && leaving.some(isPrivate);
            transitionEnd.set(since + (mayBeRecents ? RECENTS_MS : LEAVE_MS), () => update({ leaving: [] }));
        }
    }

    function onApp(window: FrontWindow) {
        const { packageName, kind } = window;
        if (packageName === stay.app) {
            update({ rival: undefined, sheet: undefined });
        } else if (packageName !== stay.previous) {
            arrive(packageName, kind);
        } else if (isPrivate(packageName)) {
            // Of the two, a private app is taken to be in front.
            const rival = stay.app ? { packageName: stay.app, kind: stay.kind } : undefined;
            arrive(packageName, kind);
            update({ rival });
        } else {
            update({ rival: window, since: ports.clock.now() });
        }
    }

    startAfresh();
    watch(followed, startAfresh);
    watch(
        ({ phone }) => phone.app === 'visible',
        visible => {
            if (!followed(get())) {
                startAfresh();
            } else if (visible && stay.app !== OWN_PACKAGE) {
                arrive(OWN_PACKAGE, 'activity');
            }
        },
    );

    return {
        onWindow({ packageName, kind }: FrontWindow) {
            const shade = packageName === SYSTEM_UI && kind === 'other';
            // Sidelong's own events come from its windows over other apps as well as from its screens.
            if (!followed(get()) || shade || kind === 'keyboard' || packageName === OWN_PACKAGE) {
                return;
            }
            // A private app can come back with a dialog on top, and then that is the only event it sends.
            const dialog = kind === 'other' && packageName !== stay.app && !isPrivate(packageName);
            if (kind === 'recents') {
                arrive(null, kind);
            } else if (dialog || SHEETS.has(packageName)) {
                update({ sheet: packageName });
            } else {
                onApp({ packageName, kind });
            }
        },
        onSignOfLife(app: string) {
            // Both apps draw during a transition.
            if (!get().front.inDoubt.includes(app) || ports.clock.now() - stay.since < LEAVE_MS) {
                return;
            }
            if (stay.rival?.packageName === app) {
                arrive(app, stay.rival.kind);
            } else {
                update(app === stay.app ? { rival: undefined } : { beside: app });
            }
        },
    };
}
