import { PACKAGES } from '../../dev/phone';
import { armed, longPress } from './panics';
import { doubleTap, openPhone, shake } from './phones';

test.each([false, true])('Test shows the real window for 3 s with the trigger %s', async enabled => {
    const phone = await openPhone({ panic: { enabled, action: 'fakeCrash' } });
    phone.app.panic.test();
    await phone.advance(2999);
    expect(phone.state.scene.panic.crash).not.toBeNull();
    await phone.advance(1);
    expect(phone.state.scene).toBeNull();
});

test.each([
    ['a test', panic => panic.test()],
    ['a rehearsal', panic => panic.setEnabled(true)],
])('%s ends when the screen goes off or a call rings', async (_, begin) => {
    for (const interrupt of ['screenOff', 'ring']) {
        const phone = await openPhone();
        const released = begin(phone.app.panic);
        await phone.advance(1000);
        await phone.act(phone[interrupt]);
        expect([phone.state.scene, phone.engineState().panic.current]).toEqual([null, null]);
        expect(await released).toBe(false);
    }
});

test('a real shake during a test does not end with it', async () => {
    const phone = await armed();
    phone.app.panic.test();
    await shake(phone);
    await phone.advance(5000);
    expect(phone.touches).toBe('caught');
});

test.each([
    ['Shake to Panic', panic => panic.setEnabled(true), 'double-tap', doubleTap, { panic: { enabled: true } }],
    ['a new release', panic => panic.setRelease('longPress'), 'hold', longPress, { panic: { release: 'longPress' } }],
    [
        'Panic Dim',
        panic => panic.setShortcutTool('panicDim'),
        'double-tap',
        doubleTap,
        { app: { shortcutTool: 'panicDim' } },
    ],
])('%s takes effect only once the gesture has been made', async (_, choose, hint, gesture, changed) => {
    const phone = await openPhone();
    const missed = choose(phone.app.panic);
    await phone.advance(15_000);
    expect([await missed, phone.state.scene, phone.state.stored]).toEqual([false, null, {}]);

    const made = choose(phone.app.panic);
    await phone.settle();
    expect(phone.state.scene.panic.hint).toContain(hint);
    await gesture(phone);
    expect([await made, phone.state.scene]).toEqual([true, null]);
    expect(phone.engineState().settings).toMatchObject(changed);
});

test('a real panic in the middle of a rehearsal has the gesture that is known', async () => {
    const phone = await armed();
    const changed = phone.app.panic.setRelease('longPress');
    await doubleTap(phone);
    await shake(phone);
    expect([await changed, phone.state.scene.panic.hint]).toEqual([false, null]);
    await doubleTap(phone);
    expect(phone.state.scene).toBeNull();
});

describe('user report: ParanoidsPal-PrivacyLock: the 50 Hz meter', () => {
    async function metering(enabled) {
        const phone = await openPhone({ panic: { enabled } });
        const attempts = [];
        const stop = phone.app.panic.watch(({ attempt }) => attempt && attempts.push(attempt));
        await phone.advance(1000);
        return { phone, attempts, stop };
    }

    test.each([false, true])('gives each attempt’s result and force, and no panic, with the trigger %s', async on => {
        const { phone, attempts } = await metering(on);
        for (const [peakG, ms] of [
            [3.5, 500],
            [3.5, 500],
            [1.6, 1000],
            [3.5, 150],
        ]) {
            phone.shake(peakG, ms);
            await phone.advance(ms + 700);
        }
        expect(attempts.map(({ result }) => result)).toEqual(['counted', 'counted', 'tooGentle', 'irregular']);
        expect(attempts.slice(1, 3).map(({ force }) => force.toFixed(1))).toEqual(['3.6', '1.9']);
        expect(phone.state).toMatchObject({ scene: null, sensorRate: 50 });
    });

    test.each([
        ['it is closed', ({ stop }) => stop()],
        ['another app is in front', ({ phone }) => phone.openApp(PACKAGES.messages)],
        ['the other half of a split screen is in use', ({ phone }) => phone.openBeside(PACKAGES.messages)],
    ])('leaves a shake real as soon as %s', async (_, leave) => {
        const trial = await metering(true);
        await shake(trial.phone);
        await trial.phone.act(() => leave(trial));
        await shake(trial.phone);
        expect(trial.phone.touches).toBe('caught');
    });
});
