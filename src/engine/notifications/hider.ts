import type { Context } from '../context';
import type { Jobs } from './jobs';
import { cameWhileHiding, judgeShade, mustShow } from './judge';
import type { NotificationFacts } from './ports';
import { createReplacements } from './replacements';
import { hidingWanted, isHiding } from './select';

/** Takes notifications out of the shade, each only once its replacement is there. */
export function createHider(context: Context, jobs: Jobs, onRemoved: (removed: NotificationFacts[]) => void) {
    const { get } = context;
    const { clock, gate } = context.ports;
    const replacements = createReplacements(context, jobs);
    /** The latest post of each key that should go and may still show. Work under way drops whatever leaves this. */
    const marked = new Map<string, NotificationFacts>();
    /** Summaries aside, a new post can be removed without a look at the shade. */
    const arrivals: NotificationFacts[] = [];
    let sweepDue = false;
    /** The groups whose summaries the latest sweep wanted gone. Each may have been spared for a child's sake. */
    let summarised = new Set<string>();

    const stillMarked = (posts: NotificationFacts[]) => posts.filter(({ key }) => marked.has(key));
    const stillDue = (posts: NotificationFacts[]) => (isHiding(get()) ? stillMarked(posts) : []);
    const unmark = (posts: NotificationFacts[]) =>
        posts.forEach(facts => marked.get(facts.key) === facts && marked.delete(facts.key));

    async function remove(posts: NotificationFacts[]) {
        if (get().settings.notifications.hiddenMode === 'generic' && stillDue(posts).length > 0) {
            const filled = await gate.filledSlots();
            await replacements.provide(stillDue(posts), filled);
        }
        const due = stillDue(posts);
        const left = new Set(due.length > 0 ? await gate.cancel(due) : []);
        const removed = stillMarked(due).filter(({ key }) => !left.has(key));
        unmark(removed);
        if (removed.length > 0) {
            onRemoved(removed);
        }
    }

    async function sweep() {
        const known = [...marked.values()];
        const shade = await gate.readShade();
        const [{ settings }, wall] = [get(), clock.wall()];
        const verdict = judgeShade(
            settings,
            shade,
            facts => marked.has(facts.key) || cameWhileHiding(settings, facts, wall),
        );
        const unwanted = isHiding(get()) ? [...verdict.remove, ...verdict.spared] : [];
        unmark(known);
        unwanted.forEach(facts => marked.set(facts.key, marked.get(facts.key) ?? facts));
        summarised = new Set(unwanted.filter(facts => facts.summary).map(facts => facts.groupKey));
        await remove(verdict.remove);
    }

    const hide = jobs.define('hide', async () => {
        // Lets the rest of a batch of events arrive, so that they share the calls to Android.
        await Promise.resolve();
        if (!hidingWanted(get())) {
            marked.clear();
        }
        try {
            await remove(arrivals.splice(0));
            if (sweepDue && isHiding(get())) {
                sweepDue = false;
                await sweep();
            }
        } catch (error) {
            sweepDue = true;
            throw error;
        }
    });

    /** Looks at the shade for whatever should not be there. */
    function askForSweep() {
        sweepDue = true;
        hide();
    }

    return {
        askForSweep,
        onPosted(facts: NotificationFacts) {
            if (!isHiding(get()) || mustShow(get().settings, facts)) {
                marked.delete(facts.key);
                return;
            }
            marked.set(facts.key, facts);
            if (facts.summary) {
                askForSweep();
            } else {
                arrivals.push(facts);
                hide();
            }
        },
        onGroupShrank(groupKey: string) {
            if (summarised.delete(groupKey)) {
                askForSweep();
            }
        },
        clear() {
            marked.clear();
            replacements.clear();
        },
    };
}
