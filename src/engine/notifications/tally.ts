import type { Context } from '../context';
import { localMs } from '../time/clockTime';
import { createNewsJudge, fingerprint } from './news';
import type { NotificationFacts } from './ports';

const DAY_MS = 86_400_000;
const STORED_FINGERPRINTS = 64;

/** Keeps the count of what was hidden today. */
export function createTally({ get, storage, ports }: Context) {
    let isNews = createNewsJudge();

    const localDate = (daysAhead = 0) =>
        new Date(localMs(ports.clock.wall(), get().phone) + daysAhead * DAY_MS).toISOString().slice(0, 10);

    /** Travelling west brings yesterday back, and that is no new day. */
    const isCurrent = (date: string | null) => date === localDate() || date === localDate(1);

    const newDay = () => ({ hiddenToday: 0, counterDate: localDate(), fingerprints: [] as number[] });

    return {
        add(removed: NotificationFacts[]) {
            const childrenFirst = [...removed].sort(
                (a, b) => Number(a.summary) - Number(b.summary) || a.postedAt - b.postedAt,
            );
            const judged = childrenFirst.map(facts => ({ print: fingerprint(facts), news: isNews(facts) }));
            storage.save('notifications', stored => {
                const day = isCurrent(stored.counterDate) ? stored : newDay();
                const seen = new Set(day.fingerprints);
                let { hiddenToday } = day;
                for (const { print, news } of judged) {
                    hiddenToday += Number(news && !seen.has(print));
                    seen.add(print);
                }
                const fingerprints = [...seen].slice(-STORED_FINGERPRINTS);
                const changed = seen.size > day.fingerprints.length;
                return changed ? { hiddenToday, fingerprints, counterDate: day.counterDate } : {};
            });
        },
        checkDate() {
            const { hiddenToday, counterDate } = get().settings.notifications;
            if (hiddenToday > 0 && !isCurrent(counterDate)) {
                storage.save('notifications', newDay());
            }
        },
        forget() {
            isNews = createNewsJudge();
        },
    };
}
