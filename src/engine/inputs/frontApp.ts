import { OWN_PACKAGE, SYSTEM_UI } from '../apps/packages';
import type { Context } from '../context';
import type { FrontWindow } from '../events';
import type { State } from '../state';
import { hasAppRules, privateApps, ruleOf } from './appRules';
import { inUse } from './phoneStatus';

/** The app just left stays on screen for the length of the transition. */
export const LEAVE_MS = 700;
/** Most launchers draw Recents in their own window, so arriving at one may mean that the app's card is on show. */
export const RECENTS_MS = 8000;
/** For this long after a switch, an event from the app just left may be a late one and not a return. */
export const LATE_MS = 3000;

/** Their windows lie over the app in front, which stays in view: permission dialogs, pickers, sign-in sheets. */
const SHEETS = new Set([
    'android',
    SYSTEM_UI,
    'com.android.intentresolver',
    'com.android.credentialmanager',
    'com.android.permissioncontroller',
    'com.google.android.permissioncontroller',
    'com.google.android.gms',
    'com.android.providers.media.module',
    'com.google.android.providers.media.module',
    'com.android.photopicker',
    'com.google.android.photopicker',
]);

/** Package names, in memory only. */
export interface FrontApp {
    /** Null until Android names it, and in Recents. */
    app: string | null;
    /** Whatever else may be on the screen. */
    others: string[];
    /** The apps whose signs of life would settle a doubt. */
    inDoubt: string[];
    /** Counts the times that the user has, or may have, moved to another app. */
    switches: number;
}

export const UNKNOWN_FRONT: FrontApp = { app: null, others: [], inDoubt: [], switches: 0 };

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
    /** A private app that may not have gone at all. Its signs of life count for the whole stay. */
    maybeBeside?: string;
    /** A private app that went on drawing after it was left, as the other half of a split screen does. */
    beside?: string;
    /** The owner of a window that lies over it. */
    sheet?: string;
}

const named = (...apps: (string | null | undefined)[]) => [...new Set(apps)].filter(app => typeof app === 'string');

const ownsScreen = ({ phone }: State) => phone.app === 'visible' && !phone.multiWindow;

const followed = (state: State) => state.phone.fullCover && hasAppRules(state);

/** Follows which apps may be on the screen. One counts from its first event until it has surely gone. */
export function createFrontApp({ get, writerOf, watch, deadlines, ports }: Context) {
    const write = writerOf('front');
    const transitionEnd = deadlines.alarm();
    const lateEventsEnd = deadlines.alarm();
    let stay: Stay;

    const isPrivate = (app: string) => ruleOf(get(), app) === 'always';

    function update(change: Partial<Stay>, switched = false) {
        stay = { ...stay, ...change };
        const { app, recent, leaving, maybeBeside, beside, sheet } = stay;
        const rivals = stay.rivals.map(rival => rival.packageName);
        write({
            app,
            others: named(...leaving, ...rivals, beside, sheet).filter(other => other !== app),
            inDoubt: named(
                ...rivals,
                rivals.length > 0 ? app : null,
                maybeBeside,
                ...named(...recent).filter(isPrivate),
            ),
            switches: get().front.switches + Number(switched),
        });
    }

    /** Android says nothing of an app that is already open, but Sidelong knows when that is itself. */
    function startAfresh() {
        transitionEnd.clear();
        lateEventsEnd.clear();
        stay = {
            app: ownsScreen(get()) ? OWN_PACKAGE : null,
            kind: 'activity',
            since: 0,
            recent: [],
            leaving: [],
            rivals: [],
        };
        update({}, true);
        if (stay.app === null && followed(get())) {
            // The first event may be a late one, from the app that a private one has just replaced.
            expectLateEvents({ recent: privateApps(get()) });
        }
    }

    function expectLateEvents(change: Partial<Stay>) {
        const since = ports.clock.now();
        update({ ...change, since }, true);
        lateEventsEnd.set(since + LATE_MS, () => update({ recent: [] }));
    }

    /** What comes up over the lock screen has not replaced the app beneath, so the wait begins at the unlock. */
    function awaitTransition() {
        const { app, kind, leaving } = stay;
        transitionEnd.clear();
        if (!inUse(get().phone)) {
            return;
        }
        if (app === OWN_PACKAGE && !ownsScreen(get())) {
            // Whatever replaced Sidelong may have spoken before anyone was listening.
            const ms = stay.rivals.length > 0 ? LATE_MS : LEAVE_MS;
            transitionEnd.set(ports.clock.now() + ms, () => update({ app: null, leaving: [] }, true));
        } else if (leaving.length > 0 && kind !== 'recents') {
            const ms = kind === 'home' && leaving.some(isPrivate) ? RECENTS_MS : LEAVE_MS;
            transitionEnd.set(ports.clock.now() + ms, () => update({ leaving: [] }));
        }
    }

    function arrive(app: string | null, kind: FrontWindow['kind'], rivals: FrontWindow[] = []) {
        const leaving = named(stay.app, ...get().front.others).filter(other => other !== app);
        const recent = [...new Set([stay.app, ...stay.recent])].filter(other => other !== app);
        const beside = kind === 'activity' && app !== OWN_PACKAGE && app !== stay.beside ? stay.beside : undefined;
        // Listening has a cost, so it goes on only where a split screen is likely or would leave everything bare.
        const maySplit =
            kind === 'activity' && app !== OWN_PACKAGE && (stay.kind === 'activity' || ruleOf(get(), app) === 'never');
        const maybeBeside = maySplit && !beside ? leaving.find(isPrivate) : undefined;
        expectLateEvents({ app, kind, recent, leaving, rivals, maybeBeside, beside, sheet: undefined });
        awaitTransition();
    }

    function onApp(window: FrontWindow) {
        const { packageName, kind } = window;
        const rivals = stay.rivals.filter(rival => rival.packageName !== packageName);
        if (packageName === stay.app) {
            update({ rivals: stay.recent.length > 0 ? rivals : [], sheet: undefined }, rivals.length > 0);
            awaitTransition();
        } else if (!stay.recent.includes(packageName) && !stay.recent.includes(null)) {
            arrive(packageName, kind);
        } else if (isPrivate(packageName)) {
            // While in doubt, a private app is taken to be the one in front.
            arrive(packageName, kind, stay.app ? [...rivals, { packageName: stay.app, kind: stay.kind }] : rivals);
        } else {
            expectLateEvents({ rivals: [...rivals, window] });
            awaitTransition();
        }
    }

    startAfresh();
    watch(followed, startAfresh);
    watch(({ phone }) => inUse(phone), awaitTransition);
    watch(ownsScreen, owns => {
        if (!followed(get())) {
            startAfresh();
        } else if (owns && stay.app !== OWN_PACKAGE) {
            arrive(OWN_PACKAGE, 'activity');
        } else {
            awaitTransition();
        }
    });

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
                update(app === stay.app ? { rivals: [] } : { beside: app, maybeBeside: undefined });
            }
        },
    };
}
