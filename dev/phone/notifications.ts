import type { NotificationEvent, NotificationFacts, NotificationGate } from '../../src/engine/ports';
import { appFacts, PACKAGES } from './apps';
import type { Device } from './device';
import { launch } from './navigation';
import type { AppProcess } from './process';
import type { Posted } from './state';

const MAX_PER_APP = 50;
const MAX_UPDATES_A_SECOND = 5;

/** The processes that have turned notification events off. */
const notWatching = new WeakSet<AppProcess>();

export interface Draft extends Partial<NotificationFacts> {
    title?: string;
    text?: string;
}

/** Android keeps nothing for a listener that is not bound. */
function tellListener(device: Device, event: NotificationEvent) {
    const { process, state } = device;
    if (process && state.listenerBound && !notWatching.has(process)) {
        process.post(event);
    }
}

/** Every key and package in a shade. Each post hands the set on, so that a burst from new apps needs no searching. */
const namesIn = new WeakMap<readonly Posted[], Set<string>>();

/** The shade with this on top, or null if its app already has as many as Android allows. */
function withPosted(shade: readonly Posted[], posted: Posted) {
    const { key, app } = posted.facts;
    const names = namesIn.get(shade) ?? new Set(shade.flatMap(({ facts }) => [facts.key, facts.app.packageName]));
    const others = names.has(key) ? shade.filter(({ facts }) => facts.key !== key) : shade;
    const isSibling = ({ facts }: Posted) => facts.app.packageName === app.packageName;
    if (names.has(app.packageName) && others.filter(isSibling).length >= MAX_PER_APP) {
        return null;
    }
    const next = [posted].concat(others);
    namesIn.set(next, names.add(key).add(app.packageName));
    return next;
}

/** Returns its key. Posting a key again updates it. */
export function notify(device: Device, packageName: string, draft: Draft = {}): string {
    const { title = 'Clinic', text = 'Your results are ready', ...given } = draft;
    const key = given.key ?? `0|${packageName}|${device.newId()}`;
    const facts: NotificationFacts = {
        key,
        app: appFacts(packageName),
        category: null,
        groupKey: key,
        postedAt: device.wall(),
        when: device.wall(),
        summary: false,
        clearable: true,
        alertsOnce: false,
        fullScreen: false,
        callStyle: false,
        messagingStyle: packageName === PACKAGES.messages,
        progressBar: false,
        media: false,
        ...given,
    };
    const shade = withPosted(device.state.shade, { facts, title, text });
    if (shade) {
        device.set({ shade });
        tellListener(device, { type: 'notification', facts });
        // A dead app's listener is bound again too late to hear of this one.
        if (!device.process) {
            device.bind('listener');
        }
    }
    return key;
}

function remove(device: Device, goes: (facts: NotificationFacts) => boolean) {
    const { shade } = device.state;
    device.set({ shade: shade.filter(({ facts }) => !goes(facts)) });
    for (const { facts } of shade) {
        if (facts.groupKey !== facts.key && goes(facts)) {
            tellListener(device, { type: 'groupShrank', groupKey: facts.groupKey });
        }
    }
}

/** Its own app takes it back, which works on any notification. */
export const withdraw = (device: Device, key: string) => remove(device, facts => facts.key === key);

const shadeOf = (device: Device) => device.state.shade.map(({ facts }) => facts);
const groupsWith = (device: Device, test: (facts: NotificationFacts) => boolean) =>
    new Set(shadeOf(device).flatMap(facts => (test(facts) ? facts.groupKey : [])));

/** What cannot be cleared stays, and a summary takes its children with it. */
function dismiss(device: Device, keys: Set<string>) {
    const groups = groupsWith(device, facts => facts.summary && keys.has(facts.key));
    remove(device, facts => facts.clearable && (keys.has(facts.key) || groups.has(facts.groupKey)));
}

/** As `GateService.cancel`. */
function cancel(device: Device, keys: Set<string>): string[] {
    const staying = groupsWith(device, facts => !keys.has(facts.key));
    const left = shadeOf(device).filter(facts => facts.summary && keys.has(facts.key) && staying.has(facts.groupKey));
    left.forEach(({ key }) => keys.delete(key));
    dismiss(device, keys);
    return left.map(({ key }) => key);
}

export function gatePort(process: AppProcess): NotificationGate {
    const { device } = process;
    let recentPosts: number[] = [];
    const askListener = <Answer>(method: string, effect: () => Answer) =>
        process.request(method, 'gate', () => {
            if (!device.state.listenerBound) {
                throw new Error('The notification listener is not connected');
            }
            return effect();
        });
    return {
        watch: on => process.call('gate.watch', () => (on ? notWatching.delete(process) : notWatching.add(process))),
        readShade: () => askListener('gate.readShade', () => shadeOf(device).map(facts => ({ ...facts }))),
        cancel: notifications =>
            askListener('gate.cancel', () => cancel(device, new Set(notifications.map(({ key }) => key)))),
        filledSlots: () =>
            process.request('gate.filledSlots', 'gate', () => device.state.replacements.map(({ slot }) => slot)),
        post: replacement =>
            process.request('gate.post', 'gate', () => {
                const { slot } = replacement;
                const { replacements, granted, droppedPosts } = device.state;
                const others = replacements.filter(other => other.slot !== slot);
                const now = device.timeline.now();
                recentPosts = [...recentPosts.slice(-MAX_UPDATES_A_SECOND), now].filter(at => now - at < 1000);
                const isUpdate = others.length < replacements.length;
                if (isUpdate ? recentPosts.length > MAX_UPDATES_A_SECOND : others.length >= MAX_PER_APP) {
                    device.set({ droppedPosts: droppedPosts + 1 });
                } else if (granted.includes('post')) {
                    device.set({ replacements: [replacement, ...others] });
                }
            }),
        clearReplacements: () =>
            process.request('gate.clearReplacements', 'gate', () => device.set({ replacements: [] })),
        rebind: () => process.call('gate.rebind', () => process.enqueue('gate', () => device.bind('listener'))),
    };
}

/** Other apps posting, and the user's taps in the shade. */
export function notificationActions(device: Device) {
    const dismissReplacement = (slot: string) =>
        device.set({ replacements: device.state.replacements.filter(other => other.slot !== slot) });
    return {
        notify: (packageName: string, draft?: Draft) => notify(device, packageName, draft),
        withdraw: (key: string) => withdraw(device, key),
        clearShade() {
            device.set({ replacements: [] });
            remove(device, facts => facts.clearable);
        },
        tapNotification(key: string) {
            const posted = device.state.shade.find(({ facts }) => facts.key === key);
            if (posted) {
                dismiss(device, new Set([key]));
                launch(device, posted.facts.app.packageName);
            }
        },
        tapReplacement(slot: string) {
            const replacement = device.state.replacements.find(other => other.slot === slot);
            if (replacement) {
                dismissReplacement(slot);
                launch(device, replacement.packageName);
            }
        },
        /** Leaves access granted. The app's `rebind` mends it, unless `listenerStuck` is set. */
        unbindListener: () => device.set({ listenerBound: false }),
    };
}
