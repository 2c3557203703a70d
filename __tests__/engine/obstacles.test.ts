import { PACKAGES } from '../../dev/phone';
import { OBSTACLES } from '../../src/constants/shell';
import { CONNECT_MS } from '../../src/engine/inputs/fullCover';
import { GUARD_ON, openPhone, phoneIn } from './phones';
import { FULL } from './ruledApps';

const { messages } = PACKAGES;
const TILT_ON = { tilt: { enabled: true, baselinePitch: 40 } };

test.each(['guard', 'appRules', 'schedule', 'tilt', 'panic', 'notifications', 'notificationRules'])(
    'damage to the %s settings is said in the shade',
    async name => {
        const phone = await phoneIn(messages, {}, { stored: { [name]: '{"version":1,"' } });
        expect(phone.state.warning.title).toBe(OBSTACLES.damaged.title);
    },
);

describe('nothing is said', () => {
    test('of a Full cover that dies while nothing is on', async () => {
        const phone = await phoneIn(messages, {}, FULL);
        phone.killFullCover();
        await phone.advance(2 * CONNECT_MS);
        expect(phone.state).toMatchObject({ warning: null, toasts: [], tile: { detail: 'Off' } });
    });

    test('of crashes while nothing is on', async () => {
        const phone = await phoneIn(messages, {}, FULL);
        for (let crashes = 0; crashes < 3; crashes++) {
            phone.crash();
            await phone.advance(5000);
        }
        expect(phone.state).toMatchObject({ warning: null, tile: { detail: 'Off' } });
    });

    test('of running in the background when it is only the stop that fails', async () => {
        const phone = await phoneIn(messages, {}, { faults: { service: { fail: true } } });
        expect(phone.state.errors).not.toEqual([]);
        expect(phone.state).toMatchObject({ warning: null, tile: { detail: 'Off' } });
    });

    test('in the shade of a sensor that only the gauge wants', async () => {
        const phone = await openPhone({}, { faults: { sensor: { fail: true } } });
        phone.app.tilt.watch(() => {});
        await phone.advance(1000);
        expect(phone.state.errors).not.toEqual([]);
        expect(phone.state).toMatchObject({ warning: null, tile: { detail: 'Off' } });
    });

    test('of a released panic that left only a clear window', async () => {
        const phone = await phoneIn(messages, { app: { shortcutTool: 'panicDim' } });
        await phone.act(() => phone.tapWidget());
        phone.failNext('overlay');
        await phone.act(() => phone.releasePanicByReader());
        expect(phone.visibleScene).toMatchObject({ panic: null, fill: { ground: { alpha: 0 } } });
        expect(phone.state).toMatchObject({ warning: null, tile: { detail: 'Off' } });
    });

    test('of a failing Full cover window once Full cover is switched off', async () => {
        const phone = await phoneIn(messages, GUARD_ON, { ...FULL, faults: { fullCoverWindow: { fail: true } } });
        expect(phone.state.notice.body).toBe(OBSTACLES.fullCoverWindow.title);
        await phone.act(() => phone.revoke('fullCover'));
        expect([phone.state.notice.body, phone.pendingTimers]).toEqual(['Dim + Pattern', 0]);
    });
});

test('a trigger returns with the overlay permission, though the process died long before that', async () => {
    const phone = await phoneIn(messages, TILT_ON);
    phone.revoke('overlay');
    await phone.advance(3_600_000);
    phone.kill();
    phone.grant('overlay');
    await phone.skip(3_600_000);
    expect(phone.state).toMatchObject({ sensorRate: 10, notice: { body: 'Tilt Shield is armed' }, warning: null });
});

test('a trigger reads as stopped while its service is refused', async () => {
    const phone = await phoneIn(messages, TILT_ON, { faults: { service: { fail: true } } });
    expect(phone.protection().tilt).toBe('stopped');
});

test('Turn on again is offered only once the permission is back', async () => {
    const phone = await phoneIn(messages, GUARD_ON);
    await phone.act(() => phone.revoke('overlay'));
    expect(phone.protection().commands).not.toContain('restore');
    await phone.act(() => phone.grant('overlay'));
    expect(phone.protection().commands).toContain('restore');
});

describe('three crashes', () => {
    async function crashedPhone() {
        const phone = await phoneIn(messages, TILT_ON);
        phone.configure({ serviceCrashes: true });
        phone.crash();
        await phone.advance(10_000);
        phone.configure({ serviceCrashes: false });
        expect(phone.state).toMatchObject({ notice: null, warning: { title: OBSTACLES.crashing.title } });
        return phone;
    }

    test('do not keep a guard that is then switched on from its service', async () => {
        const phone = await crashedPhone();
        await phone.act(() => phone.tapLauncherShortcut('on'));
        expect(phone.state).toMatchObject({ notice: { title: 'Screen Guard is on' }, warning: null });
    });

    test('leave the trigger reading as stopped', async () => {
        expect((await crashedPhone()).protection().tilt).toBe('stopped');
    });

    test('do not outlast the next unlock, though the idle process was killed before it', async () => {
        const phone = await crashedPhone();
        phone.kill();
        await phone.skip(600_000);
        await phone.act(() => phone.screenOff());
        await phone.act(() => phone.unlock());
        expect(phone.state).toMatchObject({ notice: { body: 'Tilt Shield is armed' }, warning: null });
    });

    test('do not count once the clock has been set back past them', async () => {
        const phone = await crashedPhone();
        phone.store.setState({ clockOffsetMs: -86_400_000 });
        await phone.act(() => phone.update());
        expect(phone.state).toMatchObject({ notice: { body: 'Tilt Shield is armed' }, warning: null });
    });
});
