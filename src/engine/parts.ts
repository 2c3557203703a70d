import { createCommands } from './commands';
import type { Context } from './context';
import { createFrontApp } from './cover/frontApp';
import { createHandle } from './outputs/scene/handle';
import { createFilter } from './notifications/filter';
import { createGuard } from './guard/guard';
import { createLock } from './lock/lock';
import { createSession } from './lock/session';
import { createPermissions } from './permissions';
import { createReconciler } from './reconcile/reconciler';
import { createPanic } from './triggers/panic';
import { createSensing } from './triggers/sensing';

/** Builds each part of the engine, after those it depends on. */
export function createParts(context: Context) {
    const guard = createGuard(context);
    const panic = createPanic(context);
    const sensing = createSensing(context, panic);
    const commands = createCommands(context, guard, sensing, panic);
    const session = createSession(context, command => commands[command]());
    return {
        guard,
        panic,
        sensing,
        commands,
        session,
        lock: createLock(context, session),
        frontApp: createFrontApp(context),
        handle: createHandle(context),
        filter: createFilter(context),
        permissions: createPermissions(context),
        reconciler: createReconciler(context, guard, sensing),
    };
}

export type Parts = ReturnType<typeof createParts>;
