import type { AppRule } from '../../storage/documents';
import { OWN_PACKAGE } from '../apps/packages';
import type { Context } from '../context';
import type { FrontWindow } from '../events';

/** The app just left stays on screen, and sends stray events, for the length of the transition. */
export const LEAVE_MS = 700;

/** These show Activities that lie over the app in front: permission dialogs, the share sheet, our own relays. */
const PASSING = new Set([
    'android',
    'com.android.systemui',
    'com.android.intentresolver',
    'com.android.credentialmanager',
    'com.android.permissioncontroller',
    'com.google.android.permissioncontroller',
    'com.google.android.gms',
    OWN_PACKAGE,
]);

const strength = (rule: AppRule | null) => (rule === 'always' ? 1 : rule === 'never' ? -1 : 0);

/** Follows which app is in front, in memory only. More cover comes at once, and less only after a moment. */
export function createFrontApp({ get, set, storage, deadlines, ports }: Context) {
    const lowering = deadlines.alarm();
    let front: string | null = null;
    let left: { packageName: string | null; at: number } | null = null;

    const ruleOf = (packageName: string) => get().settings.appRules.rules[packageName] ?? null;

    function arrive(packageName: string) {
        const rule = ruleOf(packageName);
        const now = ports.clock.now();
        const stray = rule === 'never' && left?.packageName === packageName && now - left.at < LEAVE_MS;
        if (packageName === front || stray) {
            return;
        }
        left = { packageName: front, at: now };
        front = packageName;
        if (strength(rule) < strength(get().frontRule)) {
            lowering.set(now + LEAVE_MS, () => set({ frontRule: rule }));
        } else {
            lowering.clear();
            set({ frontRule: rule });
        }
    }

    function forget() {
        lowering.clear();
        front = left = null;
        set({ frontRule: null });
    }

    return {
        forget,
        onSidelong: () => arrive(OWN_PACKAGE),
        onWindow({ packageName, kind }: FrontWindow) {
            // A private app can come back with a dialog on top, and then that is the only event it sends.
            const counts = kind === 'activity' || (kind === 'other' && ruleOf(packageName) === 'always');
            if (counts && get().phone.fullCover && !PASSING.has(packageName)) {
                arrive(packageName);
            }
        },
        setRule(packageName: string, rule: AppRule | null) {
            storage.save('appRules', ({ rules }) => {
                const others = Object.entries(rules).filter(([name]) => name !== packageName);
                return { rules: Object.fromEntries(rule ? [...others, [packageName, rule]] : others) };
            });
            forget();
        },
        clearRules() {
            storage.save('appRules', { rules: {} });
            forget();
        },
    };
}
