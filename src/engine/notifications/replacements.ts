import { REPLACEMENT_TITLE } from '../../constants/notifications';
import type { Context } from '../context';
import type { Jobs } from './jobs';
import { isOlderThan } from './judge';
import { createPacer } from './pacer';
import type { NotificationFacts, Replacement } from './ports';

/** Android keeps as few as 25 notifications from one app, so any further apps share one. */
const OWN_SLOTS = 19;
const SHARED_SLOT = '*';
/** Android drops an update, though never a new notification, once an app has posted five times in a second. */
const UPDATE_GAP_MS = 500;
const RATE_WINDOW_MS = 1000;

/** Sorts the best target for a tap last: the latest message, and a summary only for want of one. */
const byTarget = (a: NotificationFacts, b: NotificationFacts) =>
    Number(b.summary) - Number(a.summary) || a.postedAt - b.postedAt;

/** Keeps one "New notification" for each source app. */
export function createReplacements(context: Context, jobs: Jobs) {
    const { clock, gate } = context.ports;
    /** Each only points a replacement that already shows at a later message, so it can wait, or even be lost. */
    const updates = new Map<string, Replacement>();
    /** By slot, when the message that it opens was posted. */
    let targetTimes = new Map<string, number>();
    const pacer = createPacer(context, UPDATE_GAP_MS, jobs.define('updateReplacement', updateNext));
    const clearShade = jobs.define('clearReplacements', () => gate.clearReplacements());

    function askForUpdate() {
        if (updates.size > 0) {
            pacer.ask();
        }
    }

    async function updateNext() {
        const [next] = updates.values();
        if (next) {
            await gate.post(next);
            if (updates.get(next.slot) === next) {
                updates.delete(next.slot);
            }
            askForUpdate();
        }
    }

    return {
        /** Resolves once each of these has a replacement in the shade, where `filled` are already. */
        async provide(originals: NotificationFacts[], filled: string[]) {
            const owners = new Set(filled.filter(slot => slot !== SHARED_SLOT));
            const missing = new Map<string, Replacement>();
            targetTimes = new Map([...targetTimes].filter(([slot]) => filled.includes(slot)));
            for (const facts of [...originals].sort(byTarget)) {
                const { key, summary, postedAt } = facts;
                const { packageName } = facts.app;
                if (owners.size < OWN_SLOTS) {
                    owners.add(packageName);
                }
                const slot = owners.has(packageName) ? packageName : SHARED_SLOT;
                const replacement = { slot, key, packageName, title: REPLACEMENT_TITLE };
                const isLatest = !summary && !isOlderThan(facts, targetTimes.get(slot) ?? 0, clock.wall());
                if (isLatest) {
                    targetTimes.set(slot, postedAt);
                }
                if (!filled.includes(slot)) {
                    missing.set(slot, replacement);
                    updates.delete(slot);
                    pacer.holdOff(RATE_WINDOW_MS);
                } else if (isLatest) {
                    updates.set(slot, replacement);
                }
            }
            await Promise.all([...missing.values()].map(replacement => gate.post(replacement)));
            askForUpdate();
        },
        clear() {
            pacer.cancel();
            updates.clear();
            clearShade();
        },
    };
}
