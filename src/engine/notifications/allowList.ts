import type { Settings } from '../../storage/documents';
import type { KnownApp } from '../apps/list';
import type { Context } from '../context';
import type { AppFacts } from '../events';
import { createPacer } from './pacer';

type Rules = Settings['notificationRules']['rules'];

const REMEMBERED_APPS = 100;
const SAVE_GAP_MS = 5000;

/** Forgets the oldest of the rules that do nothing but keep an app listed. */
function trimmed(rules: Rules): Rules {
    const entries = Object.entries(rules);
    const surplus = new Set(entries.filter(([, rule]) => !rule.allowed && !rule.launchable).slice(0, -REMEMBERED_APPS));
    return Object.fromEntries(entries.filter(entry => !surplus.has(entry)));
}

/** Stores the user's choices, and the apps that Android does not list, so that they can be allowed too. */
export function createAllowList(context: Context) {
    const { get, storage, ports } = context;
    /** Labels by package. One that a kill loses is met again with its next notification. */
    const unsaved = new Map<string, string>();

    const pacer = createPacer(context, SAVE_GAP_MS, () => {
        const met = [...unsaved].slice(-REMEMBERED_APPS);
        unsaved.clear();
        storage.save('notificationRules', stored => {
            const rules = { ...stored.rules };
            for (const [packageName, label] of met) {
                rules[packageName] = { allowed: false, updatedAt: '', ...rules[packageName], label, launchable: false };
            }
            return { rules: trimmed(rules) };
        });
    });

    return {
        setAllowed({ packageName, label, launchable }: KnownApp, allowed: boolean) {
            const rule = { label, launchable, allowed, updatedAt: new Date(ports.clock.wall()).toISOString() };
            storage.save('notificationRules', ({ rules }) => ({ rules: { ...rules, [packageName]: rule } }));
        },
        /** These apps have posted. */
        meet(apps: AppFacts[]) {
            const { rules } = get().settings.notificationRules;
            for (const { packageName, label, launchable } of apps) {
                if (!launchable && rules[packageName]?.launchable !== false) {
                    unsaved.set(packageName, label);
                }
            }
            if (unsaved.size > 0) {
                pacer.ask();
            }
        },
        forget() {
            pacer.cancel();
            unsaved.clear();
        },
    };
}
