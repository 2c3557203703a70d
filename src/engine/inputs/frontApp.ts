import { OWN_PACKAGE, SYSTEM_UI } from '../apps/packages';
import type { Context } from '../context';
import type { FrontWindow } from '../events';
import type { State } from '../state';
import { hasAppRules, privateApps, ruleOf } from './appRules';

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
    /** The apps left within the last `LATE_MS`. Null is one that was never named, and so could be any. */
    recent: (string | null)[];
    /** Those that are still on their way out. */
    leaving: string[];
    /** Those that have spoken again so soon that any of them may be the one in front. */
    rivals: FrontWindow[];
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

    const isPrivate = (app: string) => ruleOf(get(), app) === 'always';

    function update(change: Partial<Stay>) {
        stay = { ...stay, ...change };
        const { app, recent, leaving, beside, sheet } = stay;
        const rivals = stay.rivals.map(rival => rival.packageName);
        write({
            app,
            others: named(...leaving, ...rivals, beside, sheet).filter(other => other !== app),
            inDoubt: named(...rivals, rivals.length > 0 ? app : null, ...named(...recent).filter(isPrivate)),
        });
    }

    /** Android says nothing of an app that is already open, but Sidelong knows when that is itself. */
    function startAfresh() {
        transitionEnd.clear();
        lateEventsEnd.clear();
        stay = {
            app: get().phone.app === 'visible' ? OWN_PACKAGE : null,
            kind: 'activity',
            since: 0,
            recent: [],
            leaving: [],
            rivals: [],
        };
        update({});
        if (stay.app === null && followed(get())) {
            // The first event may be a late one, from the app that a private one has just replaced.
            expectLateEvents({ recent: privateApps(get()) });
        }
    }

    function expectLateEvents(change: Partial<Stay>) {
        const since = ports.clock.now();
        update({ ...change, since });
        lateEventsEnd.set(since + LATE_MS, () => update({ recent: [] }));
    }

    function arrive(app: string | null, kind: FrontWindow['kind'], rivals: FrontWindow[] = []) {
        const leaving = named(stay.app, ...get().front.others).filter(other => other !== app);
        const recent = [...new Set([stay.app, ...stay.recent])].filter(other => other !== app);
        const beside = kind === 'activity' && app !== stay.beside ? stay.beside : undefined;
        expectLateEvents({ app, kind, recent, leaving, rivals, beside, sheet: undefined });
        if (kind === 'recents') {
            transitionEnd.clear();
        } else {
            const mayBeRecents = kind === 'home' && leaving.some(isPrivate);
            transitionEnd.set(stay.since + (mayBeRecents ? RECENTS_MS : LEAVE_MS), () => update({ leaving: [] }));
        }
    }

    function onApp(window: FrontWindow) {
        const { packageName, kind } = window;
        const rivals = stay.rivals.filter(rival => rival.packageName !== packageName);
        if (packageName === stay.app) {
            update({ rivals: stay.recent.length > 0 ? rivals : [], sheet: undefined });
        } else if (!stay.recent.includes(packageName) && !stay.recent.includes(null)) {
            arrive(packageName, kind);
        } else if (isPrivate(packageName)) {
            // While in doubt, a private app is taken to be the one in front.
            arrive(packageName, kind, stay.app ? [...rivals, { packageName: stay.app, kind: stay.kind }] : rivals);
        } else {
            expectLateEvents({ rivals: [...rivals, window] });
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
            const rival = stay.rivals.find(({ packageName }) => packageName === app);
            if (rival) {
                arrive(app, rival.kind);
            } else {
                update(app === stay.app ? { rivals: [] } : { beside: app });
            }
        },
    };
}
