import type { Context } from './context';
import { createFrontApp } from './inputs/frontApp';
import { followFullCover } from './inputs/fullCover';
import { createOwnScreens } from './inputs/ownScreens';
import { createPermissions } from './inputs/permissions';
import { createPhoneStatus } from './inputs/phoneStatus';
import { createSchedule } from './inputs/schedule';
import { createShake } from './inputs/shake';
import { createSnooze } from './inputs/snooze';
import { createTilt } from './inputs/tilt';
import { createLock } from './lock/lock';
import { createFilter } from './notifications/filter';
import { createReconciler } from './outputs/reconciler';
import { createHandle } from './outputs/scene/handle';
import { createCommandRunner } from './protection/commandRunner';
import { createIntent } from './protection/intent';
import { followLostAccess } from './protection/lostAccess';
import { createPanic } from './protection/panic';
import { createRecovery } from './protection/recovery';

/** Builds each module of the engine, after those it depends on. */
export function createModules(context: Context) {
    const phoneStatus = createPhoneStatus(context);
    const ownScreens = createOwnScreens(context);
    const permissions = createPermissions(context);
    const frontApp = createFrontApp(context);
    const schedule = createSchedule(context);
    const snooze = createSnooze(context);
    const intent = createIntent(context);
    const panic = createPanic(context);
    const tilt = createTilt(context);
    const shake = createShake(context, panic);
    followFullCover(context);
    followLostAccess(context);

    const filter = createFilter(context);
    const reconciler = createReconciler(context, [tilt, shake]);
    const recovery = createRecovery(context, { outputs: reconciler.retry, filter: filter.refresh });
    const lock = createLock(context);
    const commands = createCommandRunner(context, { intent, panic, tilt, schedule, recovery }, lock);
    const handle = createHandle(context, commands.send);

    return {
        phoneStatus,
        ownScreens,
        permissions,
        frontApp,
        schedule,
        snooze,
        intent,
        panic,
        tilt,
        shake,
        filter,
        reconciler,
        recovery,
        lock,
        commands,
        handle,
    };
}

export type Modules = ReturnType<typeof createModules>;
