import { pass } from './support';
import { newService, notice, outcome } from './support/service';

let notifee, shell, native, service;

beforeEach(() => {
    ({ notifee, shell, native, service } = newService());
});

describe('starting', () => {
    test('resolves only once the runner has been called, and leaves no timer', async () => {
        const resolved = jest.fn();
        service.run(notice()).then(resolved);
        await pass(499);
        expect(resolved).not.toHaveBeenCalled();
        await pass(1);
        expect(resolved).toHaveBeenCalled();
        await pass(1);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('user report: ClipCascade: the service runs with no headless task, which would wake the app on every frame', async () => {
        await outcome(service.run(notice()));
        expect(notifee).toMatchObject({ foreground: true, liveTasks: 0 });
    });

    test('a second run updates the notification of the same service', async () => {
        await outcome(service.run(notice()));
        await outcome(service.run(notice('Paused')));
        expect(notifee).toMatchObject({ starts: 1, shown: { title: 'Paused' } });
    });

    test('takes over a service that outlived a reload of the JavaScript', async () => {
        // Its runner belongs to the runtime that has gone, so this one is never called.
        notifee.runnerDelay = 3_600_000;
        await outcome(notifee.module.displayNotification({ id: 'guard', android: { asForegroundService: true } }));
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(notifee).toMatchObject({ starts: 1, foreground: true, shown: { title: 'On' } });
        await outcome(service.stop());
        expect(notifee.foreground).toBe(false);
    });

    test('a refusal is tried again once the window has had time to count as visible', async () => {
        notifee.refuses = true;
        setTimeout(() => (notifee.refuses = false), 100);
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(native.SidelongService.openInvisibleActivity).not.toHaveBeenCalled();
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

    test.each(['neverStarts', 'staysInBackground'])(
        'a start that Android refuses in silence rejects, and a later one works: %s',
        async fault => {
            notifee[fault] = true;
            expect(await outcome(service.run(notice()))).toMatch('did not start');
            expect(shell.sticky).toBe(false);
            notifee[fault] = false;
            expect(await outcome(service.run(notice()))).toBe('done');
            expect(notifee).toMatchObject({ crashed: false, foreground: true });
        },
    );

    test('a service that runs is kept, however late its runner', async () => {
        notifee.runnerDelay = 8000;
        expect(await outcome(service.run(notice()))).toBe('done');
        expect(notifee).toMatchObject({ foreground: true, starts: 1, liveTasks: 0 });
    });

    test('after Android has stopped the service, the next run starts it again without a crash', async () => {
        await outcome(service.run(notice()));
        notifee.stopBySystem();
        await outcome(service.run(notice('Paused')));
        expect(notifee).toMatchObject({ crashed: false, foreground: true, starts: 2 });
    });
});

describe('stopping', () => {
    test('takes the service and its notification away', async () => {
        await outcome(service.run(notice()));
        await outcome(service.stop());
        expect(notifee).toMatchObject({ foreground: false, shown: null });
    });

    test('does nothing when the service is not running', async () => {
        await service.stop();
        expect(notifee.module.stopForegroundService).not.toHaveBeenCalled();
    });

    test('a start straight after a stop survives that stop', async () => {
        await outcome(service.run(notice()));
        await outcome(service.stop().then(() => service.run(notice())));
        expect(notifee).toMatchObject({ crashed: false, foreground: true, starts: 2 });
    });
});

describe('the sticky service', () => {
    test("starts once Notifee's has, and the notification that they share ends up with the engine's words", async () => {
        const running = service.run(notice());
        await pass(499);
        expect(shell.sticky).toBe(false);
        await outcome(running);
        expect([shell.sticky, notifee.shown.title]).toEqual([true, 'On']);
    });

    test("stops before Notifee's, which can then take the notification away", async () => {
        await outcome(service.run(notice()));
        let notifeeWasUp;
        native.SidelongService.stopSticky.mockImplementationOnce(async () => (notifeeWasUp = notifee.foreground));
        await outcome(service.stop());
        expect([notifeeWasUp, notifee.foreground]).toEqual([true, false]);
    });

    test('is stopped even when an earlier process started it', async () => {
        shell.sticky = true;
        await outcome(service.stop());
        expect(shell.sticky).toBe(false);
    });

    test.each([
        ['refused', { refuses: true }],
        ['never made', { neverStarts: true }],
    ])('outlasts a start that is %s', async (_, fault) => {
        shell.sticky = true;
        Object.assign(notifee, fault);
        expect(await outcome(service.run(notice()))).not.toBe('done');
        expect(shell.sticky).toBe(true);
    });

    test("when it cannot start, the run fails but keeps Notifee's service, and the next run starts it", async () => {
        native.SidelongService.startSticky.mockRejectedValueOnce(new Error('Not allowed'));
        expect(await outcome(service.run(notice()))).toBe('Not allowed');
        expect(notifee.foreground).toBe(true);
        expect(await outcome(service.run(notice()))).toBe('done');
        expect([shell.sticky, notifee.starts]).toEqual([true, 1]);
    });
});
