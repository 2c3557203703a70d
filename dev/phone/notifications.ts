import type { NotificationFacts } from '../../src/engine/events';
import type { NotificationGate } from '../../src/engine/ports';
import { appFacts } from './apps';
import type { Device } from './device';
import { launch } from './navigation';
import type { AppProcess } from './process';

const MAX_PER_APP = 50;
const MAX_UPDATES_A_SECOND = 5;
const SLOTS = 20;

export interface Draft extends Partial<NotificationFacts> {
    title?: string;
    text?: string;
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
        when: device.wall(),
        summary: false,
        clearable: true,
        alertsOnce: false,
        fullScreen: false,
        callStyle: false,
        media: false,
        ...given,
    };
    const others = device.state.shade.filter(posted => posted.facts.key !== key);
    if (others.filter(posted => posted.facts.app.packageName === packageName).length < MAX_PER_APP) {
        device.set({ shade: [{ facts, title, text }, ...others] });
        if (!device.process) {
            device.bind('listener');
        }
        if (device.state.listenerBound) {
            device.wake({ type: 'notification', facts });
        }
    }
    return key;
}

/** Its own app takes it back, which works on any notification. */
export function withdraw(device: Device, key: string) {
    device.set({ shade: device.state.shade.filter(({ facts }) => facts.key !== key) });
}

/** What cannot be cleared stays, and a summary takes its children with it. */
function dismiss(device: Device, key: string) {
    const { shade } = device.state;
    const target = shade.find(({ facts }) => facts.key === key)?.facts;
    if (target) {
        const goes = (facts: NotificationFacts) =>
            facts.clearable && (target.summary ? facts.groupKey === target.groupKey : facts === target);
        device.set({ shade: shade.filter(({ facts }) => !goes(facts)) });
    }
}

export function gatePort(process: AppProcess): NotificationGate {
    const { device } = process;
    let recentPosts: number[] = [];
    return {
        cancel: key =>
            process.request('gate.cancel', 'gate', () => {
                if (!device.state.listenerBound) {
                    throw new Error('The notification listener is not connected');
                }
                dismiss(device, key);
            }),
        post: replacement =>
            process.request('gate.post', 'gate', () => {
                const { slot } = replacement;
                const { replacements, granted, droppedPosts } = device.state;
                const others = replacements.filter(other => other.slot !== slot);
                const now = device.timeline.now();
                device.require(Number.isInteger(slot) && slot >= 0 && slot < SLOTS, `gate.post: slot ${slot}`);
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
    const dismissReplacement = (slot: number) =>
        device.set({ replacements: device.state.replacements.filter(other => other.slot !== slot) });
    return {
        notify: (packageName: string, draft?: Draft) => notify(device, packageName, draft),
        withdraw: (key: string) => withdraw(device, key),
        clearShade: () =>
            device.set({ shade: device.state.shade.filter(({ facts }) => !facts.clearable), replacements: [] }),
        tapNotification(key: string) {
            const posted = device.state.shade.find(({ facts }) => facts.key === key);
            if (posted) {
                dismiss(device, key);
                launch(device, posted.facts.app.packageName);
            }
        },
        tapReplacement(slot: number) {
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
