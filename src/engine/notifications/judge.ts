import type { Settings } from '../../storage/documents';
import { isAlwaysAllowed } from '../apps/packages';
import type { NotificationFacts } from './ports';

export const isAllowed = (settings: Settings, { app }: NotificationFacts) =>
    settings.notificationRules.rules[app.packageName]?.allowed === true;

export const mustShow = (settings: Settings, facts: NotificationFacts) =>
    isAllowed(settings, facts) ||
    isAlwaysAllowed(facts.app) ||
    facts.category === 'call' ||
    facts.category === 'alarm' ||
    facts.callStyle ||
    facts.fullScreen ||
    facts.media ||
    !facts.clearable;

/** A moment that lies in the future was noted before the clock was set back, so it is earlier than anything new. */
export const isOlderThan = ({ postedAt }: NotificationFacts, moment: number, wall: number) =>
    postedAt < moment && moment <= wall;

/** It came after hiding began, and after its app was last taken off the allow list. */
export function cameWhileHiding(
    { notifications, notificationRules }: Settings,
    facts: NotificationFacts,
    wall: number,
) {
    const ruledAt = Date.parse(notificationRules.rules[facts.app.packageName]?.updatedAt ?? '') || 0;
    return facts.postedAt > (notifications.hidingSince ?? Infinity) && !isOlderThan(facts, ruledAt, wall);
}

/**
 * What to remove from a shade. A summary holds its children's text, and takes them with it when it goes: so it goes
 * with the whole of its group, or is `spared` for as long as one of them must show.
 */
export function judgeShade(
    settings: Settings,
    shade: NotificationFacts[],
    isNew: (facts: NotificationFacts) => boolean,
) {
    const groupsOf = (members: NotificationFacts[]) => new Set(members.map(facts => facts.groupKey));
    const isDue = (facts: NotificationFacts) => !mustShow(settings, facts) && isNew(facts);

    const showing = groupsOf(shade.filter(facts => mustShow(settings, facts)));
    const summaries = shade.filter(facts => facts.summary && isDue(facts));
    const going = groupsOf(summaries.filter(facts => !showing.has(facts.groupKey)));
    return {
        remove: shade.filter(facts => going.has(facts.groupKey) || (!facts.summary && isDue(facts))),
        spared: summaries.filter(facts => showing.has(facts.groupKey)),
    };
}
