import { newPorts, pass } from './support';

const [DISMISSED, PRESS, ACTION_PRESS, DELIVERED] = [0, 1, 2, 3];
const notice = (title = 'On', actions = []) => ({ title, body: 'Dim', actions });
const pressed = (id, type = ACTION_PRESS) => ({ type, detail: { pressAction: { id } } });

let notifee, shell, native, service, handle;

beforeEach(() => {
    const made = newPorts();
    ({ notifee, shell, native } = made);
    service = made.ports.service;
    handle = jest.fn(async () => {});
    service.onAction(handle);
});

/** Lets every delay run out, and returns how the call ended. */
async function outcome(call) {
    const ended = call.then(
        () => 'done',
        error => error.message,
    );
    await pass(20_000);
    return ended;
}

describe('starting', () => {
    test('resolves only once the runner has been called, and leaves no timer', async () => {
        const resolved = jest.fn();
        service.run(notice()).then(resolved);
        await pass(499);
        expect(resolved).not.toHaveBeenCalled();
        await pass(1);
        expect(resolved).toHaveBeenCalled();
        expect(jest.getTimerCount()).toBe(0);
    });

    test('a second run updates the notification of the same service', async () => {
        await outcome(service.run(notice()));
        await outcome(service.run(notice('Paused')));
        expect(notifee).toMatchObject({ starts: 1, liveTasks: 1, shown: { title: 'Paused' } });
    });

    test('takes over a service that outlived a reload of the JavaScript', async () => {
        // Its runner belongs to the runtime that has gone, so this one is never called.
        notifee.runnerDelay = 3_600_000;
        await outcome(notifee.module.displayNotification({ id: 'guard' }));
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(notifee).toMatchObject({ starts: 1, foreground: true, shown: { title: 'On' } });
        await outcome(service.stop());
        expect(notifee.foreground).toBe(false);
    });

    test('a refusal is tried again once the window has had time to count as visible', async () => {
        notifee.refuses = true;
        setTimeout(() => (notifee.refuses = false), 100);
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(native.SidelongService.openFoothold).not.toHaveBeenCalled();
    });

    test('user report: Trail-Sense: a start refused after a tile tap goes through a brief activity', async () => {
        notifee.refuses = shell.tileTapped = true;
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(notifee.foreground).toBe(true);
    });

    test("a lasting refusal rejects with Android's reason, and a later start still works", async () => {
        notifee.refuses = true;
        expect(await outcome(service.run(notice()))).toBe('startForegroundService() not allowed');
        notifee.refuses = false;
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(notifee.foreground).toBe(true);
    });

    test('an unconfirmed start rejects, and its late runner does not live on', async () => {
        notifee.runnerDelay = 8000;
        expect(await outcome(service.run(notice()))).toMatch('did not start');
        expect(notifee).toMatchObject({ foreground: false, liveTasks: 0 });
    });

    test('a late runner from an earlier start does not end the next one', async () => {
        notifee.runnerDelay = 8000;
        service.run(notice()).catch(() => (notifee.runnerDelay = 0));
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(notifee.foreground).toBe(true);
    });

    test('after Android has stopped the service, the next run starts it again without a crash', async () => {
        await outcome(service.run(notice()));
        notifee.stopBySystem();
        await outcome(service.run(notice('Paused')));
        expect(notifee).toMatchObject({ crashed: false, foreground: true, starts: 2, liveTasks: 1 });
    });
});

describe('stopping', () => {
    test('ends the headless task too, which would otherwise cost a callback on every frame', async () => {
        await outcome(service.run(notice()));
        await outcome(service.stop());
        expect(notifee).toMatchObject({ foreground: false, liveTasks: 0 });
    });

    test('does nothing when the service is not running', async () => {
        await service.stop();
        expect(notifee.module.stopForegroundService).not.toHaveBeenCalled();
    });

    test('a start straight after a stop survives that stop', async () => {
        await outcome(service.run(notice()));
        await outcome(service.stop().then(() => service.run(notice())));
        expect(notifee).toMatchObject({ crashed: false, foreground: true, liveTasks: 1 });
    });
});

describe('the notification', () => {
    test('stays, alerts once, and opens the app only from the actions that need it', async () => {
        const actions = [
            { command: 'off', label: 'Off', opensApp: true },
            { command: 'resume', label: 'Resume', opensApp: false },
        ];
        await outcome(service.run(notice('On', actions)));
        const { android } = notifee.shown;
        expect(android).toMatchObject({ ongoing: true, autoCancel: false, onlyAlertOnce: true });
        expect(android.foregroundServiceTypes).toBeUndefined();
        expect(android.pressAction.launchActivity).toBe('default');
        expect(android.actions.map(action => action.pressAction)).toEqual([
            { id: 'off', launchActivity: 'default' },
            { id: 'resume' },
        ]);
    });

    test('text stays text, though Notifee renders HTML', async () => {
        const actions = [{ command: 'off', label: '<i>', opensApp: false }];
        await outcome(service.run({ title: '<b>Bank</b>', body: 'Q&amp;A', actions }));
        expect(notifee.shown).toMatchObject({
            title: '&#60;b&#62;Bank&#60;/b&#62;',
            body: 'Q&#38;amp;A',
            android: { actions: [{ title: '&#60;i&#62;' }] },
        });
    });

    test('an action arrives whether or not the app is in front', async () => {
        await notifee.inBackground(pressed('off'));
        notifee.inForeground(pressed('pause'));
        expect(handle.mock.calls).toEqual([['off'], ['pause']]);
    });

    test('other events and unknown actions send no command', async () => {
        await notifee.inBackground({ type: DELIVERED, detail: {} });
        await notifee.inBackground(pressed('off', PRESS));
        await notifee.inBackground(pressed('reset'));
        expect(handle).not.toHaveBeenCalled();
    });

    test('a failing handler is logged, and its headless task still finishes', async () => {
        handle.mockRejectedValue(new Error('Broken handler'));
        await expect(notifee.inBackground(pressed('off'))).resolves.toBeUndefined();
        expect(native.SidelongPhone.log).toHaveBeenCalledWith(expect.stringContaining('Broken handler'));
    });

    test('swiped away, it comes back and sends no Off', async () => {
        await outcome(service.run(notice()));
        notifee.shown = null;
        await outcome(notifee.inBackground({ type: DISMISSED, detail: {} }));
        expect(notifee.shown.title).toBe('On');
        expect(handle).not.toHaveBeenCalled();
    });

    test('a swipe that crosses with a stop does not start the service again', async () => {
        await outcome(service.run(notice()));
        await outcome(Promise.all([service.stop(), notifee.inBackground({ type: DISMISSED, detail: {} })]));
        expect(notifee).toMatchObject({ foreground: false, starts: 1 });
    });
});
