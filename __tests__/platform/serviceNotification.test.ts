import { newService, notice, outcome } from './support/service';

const [DISMISSED, PRESS, ACTION_PRESS, DELIVERED] = [0, 1, 2, 3];
const pressed = (id, type = ACTION_PRESS) => ({ type, detail: { pressAction: { id } } });
const swiped = id => ({ type: DISMISSED, detail: { notification: { id } } });

let notifee, native, service, handle;

beforeEach(() => {
    ({ notifee, native, service, handle } = newService());
});

describe("the service's notification", () => {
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

    test("a panic's notice, which has no body and no buttons, is accepted", async () => {
        expect(await outcome(service.run({ title: 'Sidelong', body: '', actions: [] }))).toBe('done');
        expect(notifee.shown.title).toBe('Sidelong');
    });

    test('text stays text, though Notifee renders HTML', async () => {
        const actions = [{ command: 'off', label: '<i>', opensApp: false }];
        await outcome(service.run({ title: '<b>Bank</b>', body: 'Q&amp;A', actions }));
        expect(notifee.shown).toMatchObject({
            title: '&#60;b&#62;Bank&#60;/b&#62;',
            body: 'Q&#38;amp;A',
            android: { actions: [{ title: '&#60;i&#62;' }], style: { text: 'Q&#38;amp;A' } },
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
        await outcome(notifee.inBackground(swiped('guard')));
        expect(notifee.shown.title).toBe('On');
        expect(handle).not.toHaveBeenCalled();
    });

    test('a swipe that crosses with a stop does not start the service again', async () => {
        await outcome(service.run(notice()));
        await outcome(Promise.all([service.stop(), notifee.inBackground(swiped('guard'))]));
        expect(notifee).toMatchObject({ foreground: false, starts: 1 });
    });
});

describe('the warning', () => {
    const warning = notice('Down', [{ command: 'retry', label: 'Try again', opensApp: false }]);

    test('shows while the service is refused, in full, and stays off the lock screen', async () => {
        notifee.refuses = true;
        await service.warn(warning);
        const { AndroidVisibility } = require('@notifee/react-native');
        expect([...notifee.ordinary.values()]).toMatchObject([
            {
                title: 'Down',
                android: { ongoing: false, visibility: AndroidVisibility.SECRET, style: { text: 'Dim' } },
            },
        ]);
    });

    test('its button works in a later process, which can also remove it', async () => {
        await service.warn(warning);
        const [posted] = notifee.ordinary.values();
        const later = newService();
        later.notifee.ordinary.set(posted.id, posted);
        await later.notifee.inBackground(pressed(posted.android.actions[0].pressAction.id));
        expect(later.handle.mock.calls).toEqual([['retry']]);
        await later.service.warn(null);
        expect(later.notifee.ordinary.size).toBe(0);
    });

    test('a new one replaces the last, and neither removing it nor swiping it touches the service', async () => {
        await outcome(service.run(notice()));
        await service.warn(warning);
        await service.warn(notice('Still down'));
        const [posted, ...others] = notifee.ordinary.values();
        expect([posted.title, others]).toEqual(['Still down', []]);
        const before = notifee.shown;
        await outcome(Promise.all([notifee.inBackground(swiped(posted.id)), service.warn(null)]));
        expect(notifee.shown).toBe(before);
    });
});
