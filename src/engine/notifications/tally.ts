import type { NotificationFacts } from '../events';

/** Posts of one key, or of one group, this close together are a single piece of news. */
export const ECHO_MS = 3000;
const REMEMBERED = 500;

/** Sets a key as the newest, and forgets the oldest when there are too many. */
function remember<Value>(map: Map<string, Value>, key: string, value: Value) {
    map.delete(key);
    map.set(key, value);
    for (const oldest of map.keys()) {
        if (map.size <= REMEMBERED) {
            break;
        }
        map.delete(oldest);
    }
}

/** `more` is not counted, but may be a new message or a better tap target, so it must still leave a trace. */
export type Verdict = 'news' | 'more' | 'echo';

/** Tells news from its echoes: one message often arrives as a summary, a child and an update or two. */
export function createTally() {
    const posts = new Map<string, { at: number; when: number }>();
    /** `standsIn`: the summary came first and was counted in place of its child. */
    const groups = new Map<string, { at: number; standsIn: boolean }>();

    return function judge({ key, groupKey, when, summary, alertsOnce }: NotificationFacts, at: number): Verdict {
        const earlier = posts.get(key);
        remember(posts, key, { at, when });
        const quick = earlier !== undefined && at - earlier.at < ECHO_MS;
        const unchanged = when === earlier?.when;
        const repeated = quick || unchanged || (earlier !== undefined && alertsOnce);

        const group = groups.get(groupKey);
        const withGroup = group !== undefined && at - group.at < ECHO_MS;
        const news = !repeated && !(withGroup && (summary || group.standsIn));
        if (news || !summary) {
            remember(groups, groupKey, { at, standsIn: summary });
        }
        if (news) {
            return 'news';
        }
        return (quick && unchanged) || (summary && withGroup) ? 'echo' : 'more';
    };
}
