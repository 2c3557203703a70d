import { createCommands } from './commands';
import type { Core } from './core';
import { createFrontApp } from './cover/frontApp';
import { createHandle } from './cover/handle';
import { createFilter } from './filter/filter';
import { createGuard } from './guard/guard';
import { createLock } from './lock/lock';
import { createSession } from './lock/session';
import { createPermissions } from './permissions';
import { createReconciler } from './reconcile/reconciler';
import { createPanic } from './triggers/panic';
import { createSensing } from './triggers/sensing';

/** Builds each part of the engine, after those it depends on. */
export function createParts(core: Core) {
    const guard = createGuard(core);
    const panic = createPanic(core);
    const sensing = createSensing(core, panic);
    const commands = createCommands(core, guard, sensing, panic);
    const session = createSession(core, command => commands[command]());
    return {
        guard,
        panic,
        sensing,
        commands,
        session,
        lock: createLock(core, session),
        frontApp: createFrontApp(core),
        handle: createHandle(core),
        filter: createFilter(core),
        permissions: createPermissions(core),
        reconciler: createReconciler(core, guard, sensing),
    };
}

export type Parts = ReturnType<typeof createParts>;
