import type { Settings } from '../storage/documents';
import type { Edit } from '../storage/settings';
import { listApps } from './apps/list';
import type { Context } from './context';
import type { Parts } from './parts';

/** The fields that a screen may set as they are, because no rule hangs on the change. */
export interface Plain {
    dim: Settings['dim'];
    pattern: Settings['pattern'];
    cover: Settings['cover'];
    tilt: Pick<Settings['tilt'], 'angleDeg' | 'holdMs' | 'action' | 'sideways'>;
    panic: Omit<Settings['panic'], 'enabled'>;
    app: Settings['app'];
}

/** Everything that the screens can do. */
export function createActions({ set, storage, ports }: Context, parts: Parts) {
    const { filter, frontApp, guard, lock, panic, permissions, sensing } = parts;
    return {
        settings: {
            save: <Name extends keyof Plain>(name: Name, fields: Partial<Plain[Name]>) =>
                storage.save(name, fields as Edit<Name>),
            /** For the steps of a drag: takes effect without a write. End the drag with `save`. */
            adjust: <Name extends keyof Plain>(name: Name, fields: Partial<Plain[Name]>) =>
                storage.change(name, fields as Edit<Name>),
            retry: storage.sync,
            /** Resolves to false, with every setting kept, if the Keystore cannot be cleared. */
            async reset(): Promise<boolean> {
                if ((await lock.erase()) === 'error') {
                    return false;
                }
                guard.turnOff();
                frontApp.forget();
                filter.clear();
                set({ panic: null, haltedUntil: null, ungranted: [] });
                storage.clear();
                ports.fullCover.switchOff();
                return true;
            },
        },
        guard: {
            setOn: (on: boolean) => (on ? guard.turnOn() : guard.turnOff()),
            setMode: guard.setMode,
            setDimWithGuard: (on: boolean) => guard.setMode(on ? 'both' : 'pattern'),
            pause: guard.pause,
            resume: guard.resume,
            clearStop: guard.clearStop,
        },
        cover: {
            setAppRule: frontApp.setRule,
            clearAppRules: frontApp.clearRules,
            switchOffFullCover: () => ports.fullCover.switchOff(),
        },
        tilt: { setEnabled: sensing.setTiltEnabled, rebaseline: sensing.rebaseline, watch: sensing.watchTilt },
        panic: {
            setEnabled: panic.setShakeEnabled,
            test: panic.test,
            rehearse: panic.rehearse,
            watch: sensing.watchShake,
        },
        filter: filter.actions,
        apps: {
            list: () => ports.apps.list().then(listApps),
            icon: (packageName: string) => ports.apps.icon(packageName),
        },
        lock: lock.actions,
        permissions: permissions.actions,
        addShortcut: (kind: 'tile' | 'widget') => ports.shortcuts.requestAdd(kind),
        haptic: () => ports.phone.haptic(),
        /** Call once the screen for the latest of `state.visits` is mounted. */
        reveal: () => ports.phone.revealApp(),
        /** For countdowns to `pausedUntil` and `lock.waitUntil`. */
        now: () => ports.clock.now(),
    };
}
