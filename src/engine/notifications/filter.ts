import type { HiddenMode, HideWhen } from '../../storage/documents';
import type { Context } from '../context';
import type { Handlers } from '../events';
import { createAllowList } from './allowList';
import { createHider } from './hider';
import { createJobs } from './jobs';
import { isAllowed } from './judge';
import type { NotificationEvent } from './ports';
import { hidingWanted, isHiding } from './select';
import { createTally } from './tally';

/** Hide Notifications: keeps the listener, the shade and the count in step with the settings. */
export function createFilter(context: Context) {
    const { get, watch, storage, ports } = context;
    const jobs = createJobs(context);
    const tally = createTally(context);
    const allowList = createAllowList(context);
    const hider = createHider(context, jobs, removed => {
        tally.add(removed);
        allowList.meet(removed.map(facts => facts.app));
    });
    let started = false;

    /** Stores when hiding began, so that a later process can tell what it missed from what was there before. */
    function noteStartOfHiding() {
        const state = get();
        const { filterEnabled, hidingSince } = state.settings.notifications;
        if (hidingWanted(state)) {
            // A clock that has been set back must not leave the start in the future.
            const since = Math.min(hidingSince ?? Infinity, ports.clock.wall());
            if (since !== hidingSince) {
                storage.save('notifications', { hidingSince: since });
            }
        } else if (filterEnabled && hidingSince !== null && state.storage.unreadable.length === 0) {
            storage.save('notifications', { hidingSince: null });
        }
    }

    /** Not before the first `refresh`: until the schedule has been worked out, the guard only seems to be off. */
    function start() {
        started = true;
        const listen = () => ports.gate.watch(get().settings.notifications.filterEnabled);
        watch(({ settings }) => settings.notifications.filterEnabled, listen);
        watch(hidingWanted, noteStartOfHiding);
        watch(isHiding, hider.askForSweep);
        watch(({ phone }) => phone.utcOffsetMs, tally.checkDate);
        watch(
            ({ phone }) => phone.listener,
            (now, before) => now === 'granted' && before === 'connected' && ports.gate.rebind(),
        );
        listen();
        hider.askForSweep();
    }

    const cannotReplace = (mode: HiddenMode) => mode === 'generic' && !get().phone.canPost;

    return {
        /** A setter that returns false has refused, because its mode needs the permission to post. */
        actions: {
            setAllowed: allowList.setAllowed,
            setEnabled(on: boolean): boolean {
                const { filterEnabled, hiddenMode } = get().settings.notifications;
                const refused = on && cannotReplace(hiddenMode);
                if (!refused) {
                    storage.save('notifications', { filterEnabled: on, ...(!filterEnabled && { hidingSince: null }) });
                }
                return !refused;
            },
            setHiddenMode(hiddenMode: HiddenMode): boolean {
                const refused = cannotReplace(hiddenMode);
                if (!refused) {
                    storage.save('notifications', { hiddenMode });
                }
                return !refused;
            },
            setHideWhen(hideWhen: HideWhen) {
                storage.save('notifications', { hideWhen });
            },
            rebind: () => ports.gate.rebind(),
            retry: jobs.retry,
        },
        events: {
            notification({ facts }) {
                hider.onPosted(facts);
                if (isHiding(get()) && isAllowed(get().settings, facts)) {
                    allowList.meet([facts.app]);
                }
            },
            groupShrank: ({ groupKey }) => hider.onGroupShrank(groupKey),
        } satisfies Handlers<NotificationEvent>,
        /** Leaves nothing behind, for a reset, even of work that is under way. */
        clear() {
            hider.clear();
            tally.forget();
            allowList.forget();
        },
        /** Called at each chance to catch up: a start, an unlock, a visit, a change of date, a retry. */
        refresh() {
            noteStartOfHiding();
            if (!started) {
                start();
            }
            tally.checkDate();
            jobs.retry();
            if (get().phone.listener === 'granted') {
                ports.gate.rebind();
            }
        },
    };
}
