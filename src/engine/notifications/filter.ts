import type { HiddenMode } from '../../storage/documents';
import { isAlwaysAllowed } from '../apps/packages';
import type { Context } from '../context';
import type { Handlers } from '../events';
import type { NotificationEvent, NotificationFacts } from './ports';
import { createReplacements } from './replacements';
import { filterStatus } from './select';
import { createTally, ECHO_MS } from './tally';

const mustPass = (facts: NotificationFacts) =>
    isAlwaysAllowed(facts.app) ||
    facts.category === 'call' ||
    facts.category === 'alarm' ||
    facts.callStyle ||
    facts.fullScreen ||
    facts.media ||
    !facts.clearable;

function localDate(wall: number): string {
    const offsetMs = new Date(wall).getTimezoneOffset() * 60_000;
    return new Date(wall - offsetMs).toISOString().slice(0, 10);
}

/** Decides what becomes of each posted notification. */
export function createFilter(context: Context) {
    const { get, storage, ports, report } = context;
    const replacements = createReplacements(context);
    const judge = createTally();
    let lastSpared: { groupKey: string; at: number } | null = null;

    function count(more: number) {
        const today = localDate(ports.clock.wall());
        storage.save('notifications', ({ hiddenToday, counterDate }) => ({
            hiddenToday: (counterDate === today ? hiddenToday : 0) + more,
            counterDate: today,
        }));
    }

    function setAllowed({ packageName, label }: { packageName: string; label: string }, allowed: boolean) {
        const rule = { label, allowed, updatedAt: new Date(ports.clock.wall()).toISOString() };
        storage.save('notificationRules', ({ rules }) => ({ rules: { ...rules, [packageName]: rule } }));
    }

    /** Cancelling a summary takes its children with it, so one that comes with a call or an alarm is spared too. */
    function spares(facts: NotificationFacts): boolean {
        const now = ports.clock.now();
        if (mustPass(facts)) {
            lastSpared = facts.clearable ? { groupKey: facts.groupKey, at: now } : lastSpared;
            return true;
        }
        return facts.summary && lastSpared?.groupKey === facts.groupKey && now - lastSpared.at < ECHO_MS;
    }

    async function hide(facts: NotificationFacts) {
        await ports.gate.cancel(facts.key);
        const { notifications, notificationRules } = get().settings;
        if (!facts.app.launchable && !notificationRules.rules[facts.app.packageName]) {
            setAllowed(facts.app, false);
        }
        const verdict = judge(facts, ports.clock.now());
        if (verdict === 'news') {
            count(1);
        }
        if (verdict !== 'echo' && notifications.hiddenMode === 'generic') {
            replacements.add(facts.key, facts.app.packageName);
        }
    }

    /** Refuses, and returns false, if the result would be generic mode with no permission to post. */
    function configure(change: { filterEnabled: boolean } | { hiddenMode: HiddenMode }): boolean {
        const { settings, phone } = get();
        const { filterEnabled, hiddenMode } = { ...settings.notifications, ...change };
        const turnsGenericOn = hiddenMode === 'generic' && (filterEnabled || 'hiddenMode' in change);
        if (turnsGenericOn && !phone.canPost) {
            return false;
        }
        storage.save('notifications', change);
        return true;
    }

    context.watch(
        ({ phone }) => phone.listener,
        (now, before) => now === 'granted' && before === 'connected' && ports.gate.rebind(),
    );

    return {
        actions: {
            setAllowed,
            setEnabled: (filterEnabled: boolean) => configure({ filterEnabled }),
            setHiddenMode: (hiddenMode: HiddenMode) => configure({ hiddenMode }),
            rebind: () => ports.gate.rebind(),
        },
        events: {
            notification({ facts }) {
                const state = get();
                const allowed = state.settings.notificationRules.rules[facts.app.packageName]?.allowed;
                if (filterStatus(state) === 'on' && !allowed && !spares(facts)) {
                    hide(facts).catch(report);
                }
            },
        } satisfies Handlers<NotificationEvent>,
        /** Leaves nothing behind, for a reset. */
        clear: replacements.clear,
        /** Called at each chance to catch up: a start, an unlock, a visit, a change of date, a retry. */
        refresh() {
            const { hiddenToday, counterDate } = get().settings.notifications;
            if (hiddenToday > 0 && counterDate !== localDate(ports.clock.wall())) {
                count(0);
            }
            if (get().phone.listener === 'granted') {
                ports.gate.rebind();
            }
        },
    };
}
