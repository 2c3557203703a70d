import type { Settings } from '../storage/documents';
import type { Edit } from '../storage/settings';
import { listApps } from './apps/list';
import type { Context } from './context';
import type { Modules } from './modules';
import { createAppRuleActions, createModeActions } from './protection/choices';
import { createReset } from './reset';

/** The fields that a screen may set as they are, because no rule hangs on the change. */
export interface Plain {
    dim: Settings['dim'];
    pattern: Settings['pattern'];
    cover: Settings['cover'];
    tilt: Pick<Settings['tilt'], 'angleDeg' | 'holdMs' | 'action' | 'sideways' | 'keepAngle'>;
    panic: Pick<Settings['panic'], 'action' | 'sensitivity'>;
    app: Omit<Settings['app'], 'shortcutTool'>;
}

/** Everything that the screens can do. */
export function createActions(context: Context, modules: Modules) {
    const { storage, ports } = context;
    return {
        /** The same commands, down the same path, as the tile and the notification send. */
        send: modules.commands.send,
        settings: {
            save: <Name extends keyof Plain>(name: Name, fields: Partial<Plain[Name]>) =>
                storage.save(name, fields as Edit<Name>),
            /** For the steps of a drag: takes effect without a write. End the drag with `save`. */
            adjust: <Name extends keyof Plain>(name: Name, fields: Partial<Plain[Name]>) =>
                storage.change(name, fields as Edit<Name>),
            retry: storage.sync,
            /** The user has set again what was in the damaged documents. */
            acceptDamage: storage.acceptDamage,
            reset: createReset(context, modules),
        },
        guard: { ...createModeActions(context), beginSideCheck: modules.ownScreens.beginSideCheck },
        cover: { ...createAppRuleActions(context), switchOffFullCover: () => ports.fullCover.switchOff() },
        schedule: modules.schedule.actions,
        tilt: modules.tilt.actions,
        panic: { ...modules.panic.actions, ...modules.shake.actions },
        filter: modules.filter.actions,
        apps: {
            list: () => ports.apps.list().then(listApps),
            icon: (packageName: string) => ports.apps.icon(packageName),
        },
        lock: modules.lock.actions,
        permissions: modules.permissions.actions,
        addShortcut: (kind: 'tile' | 'widget') => ports.shortcuts.requestAdd(kind),
        haptic: () => ports.phone.haptic(),
        /** Call once the screen for the latest of `screens.visits` is mounted. */
        reveal: () => ports.phone.revealApp(),
        report: context.report,
        /** For countdowns: the time since boot, and the date. */
        now: () => ports.clock.now(),
        wall: () => ports.clock.wall(),
    };
}
