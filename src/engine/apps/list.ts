import type { Settings } from '../../storage/documents';
import type { AppFacts } from '../events';
import { isAlwaysAllowed, OWN_PACKAGE } from './packages';

export interface ListedApp {
    packageName: string;
    label: string;
    /** Its notifications are never hidden. */
    alwaysAllowed: boolean;
    /** Has a launcher icon. Not known for an app that is listed only because of an old rule. */
    launchable?: boolean;
    /** The label as it is sorted and searched. */
    folded: string;
}

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };

/** Drops case, accents, spaces, invisible marks and the punctuation that people leave out when typing. */
const fold = (text: string) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]|[\s\u00ad\u200b-\u200f'’.\-ßæœøđłıς]/g, found => PLAIN[found] ?? '');

export type KnownApp = Pick<ListedApp, 'packageName' | 'label' | 'launchable'>;

function listed({ packageName, label, launchable }: KnownApp, alwaysAllowed = false): ListedApp {
    const name = label || packageName;
    return { packageName, label: name, launchable, alwaysAllowed, folded: fold(name) };
}

const byName = (a: ListedApp, b: ListedApp) => (a.folded < b.folded ? -1 : a.folded > b.folded ? 1 : 0);

/** Sorted by name, without Sidelong itself. */
export const listApps = (apps: AppFacts[]): ListedApp[] =>
    apps
        .filter(app => app.packageName !== OWN_PACKAGE)
        .map(app => listed(app, isAlwaysAllowed(app)))
        .sort(byName);

function withKnown(apps: ListedApp[], known: KnownApp[]): ListedApp[] {
    const present = new Set(apps.map(app => app.packageName));
    const extra = known.filter(app => !present.has(app.packageName)).map(app => listed(app));
    return extra.length === 0 ? apps : [...apps, ...extra].sort(byName);
}

/**
 * Adds the apps that the filter has met but the launcher does not show, so that they can be allowed. One that had an
 * icon and is no longer listed has been uninstalled.
 */
export const withHiddenApps = (apps: ListedApp[], rules: Settings['notificationRules']['rules']) =>
    withKnown(
        apps,
        Object.entries(rules).flatMap(([packageName, rule]) => (rule.launchable ? [] : { packageName, ...rule })),
    );

/** Adds marked apps that have since been uninstalled, so that their marks can be taken off. */
export const withMarkedApps = (apps: ListedApp[], rules: Settings['appRules']['rules']) =>
    withKnown(
        apps,
        Object.keys(rules).map(packageName => ({ packageName, label: packageName })),
    );

/** Every typed word must be somewhere in the name. */
export function searchApps(apps: ListedApp[], query: string): ListedApp[] {
    const words = query.split(/\s+/).map(fold).filter(Boolean);
    return words.length === 0 ? apps : apps.filter(app => words.every(word => app.folded.includes(word)));
}
