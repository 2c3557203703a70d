import type { NotificationFacts } from './ports';

/** A notification that does not say what it is, and comes again this soon, is updating itself. */
const UPDATE_MS = 2000;
/** A summary and a child this close together are one piece of news. */
const GROUP_MS = 5000;
const REMEMBERED = 500;

const MESSAGE_CATEGORIES = ['msg', 'email', 'social'];
const PROGRESS_CATEGORIES = ['progress', 'status', 'service', 'navigation', 'stopwatch', 'workout'];

function kindOf({ category, messagingStyle, progressBar, alertsOnce }: NotificationFacts) {
    if (!progressBar && (messagingStyle || MESSAGE_CATEGORIES.includes(category ?? ''))) {
        return 'message';
    }
    return progressBar || alertsOnce || PROGRESS_CATEGORIES.includes(category ?? '') ? 'progress' : 'unknown';
}

/** A 32-bit checksum that a notification shares with its updates. Unlike its key, it may be stored. */
export function fingerprint(facts: NotificationFacts): number {
    const text = `${kindOf(facts) === 'progress' ? '' : facts.when} ${facts.key}`;
    let sum = 0;
    for (let index = 0; index < text.length; index++) {
        sum = (sum * 1_000_003 + text.charCodeAt(index)) % 4_294_967_291;
    }
    return sum + 1;
}

/** Sets a key as the newest, and forgets the oldest when there are too many. */
function remember<Value>(map: Map<string, Value>, key: string, value: Value) {
    map.delete(key);
    map.set(key, value);
    if (map.size > REMEMBERED) {
        const [oldest = key] = map.keys();
        map.delete(oldest);
    }
}

/** Tells news from the echoes that a fingerprint cannot: one message often comes as a summary, a child and an update. */
export function createNewsJudge() {
    const posts = new Map<string, { postedAt: number; when: number }>();
    /** `bySummary`: the summary came first, and was counted in place of its child. */
    const groups = new Map<string, { postedAt: number; bySummary: boolean }>();

    return function isNews(facts: NotificationFacts): boolean {
        const { key, groupKey, postedAt, when, summary } = facts;
        const within = (ms: number, other?: { postedAt: number }) =>
            other !== undefined && Math.abs(postedAt - other.postedAt) < ms;

        const earlier = posts.get(key);
        remember(posts, key, { postedAt, when });
        const update = when === earlier?.when || (kindOf(facts) !== 'message' && within(UPDATE_MS, earlier));

        const group = groups.get(groupKey);
        const news = !update && !(within(GROUP_MS, group) && (summary || group?.bySummary));
        if (news || !summary) {
            remember(groups, groupKey, { postedAt, bySummary: summary });
        }
        return news;
    };
}
