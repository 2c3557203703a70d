import { guardStatus } from '../../src/engine/protection/resolve';
import { alphas, coldPhone, GUARD_ON, openPhone } from './phones';

const tool = shortcutTool => ({ app: { shortcutTool }, dim: { intensity: 50 }, pattern: { opacity: 10 } });

describe.each(['tapTile', 'tapWidget'])('%s', tap => {
    test.each([
        ['guard', [0.5, 0.6]],
        ['dim', [0.5]],
        ['pattern', [0, 0.4]],
    ])('user report: red-moon: toggles %s from a dead process, and goes dark after Off', async (name, expected) => {
        const phone = coldPhone(tool(name));
        await phone.act(phone[tap]);
        expect(alphas(phone.state.scene)).toEqual(expected);
        expect(phone.state).toMatchObject({ tile: { active: true }, widget: { active: true } });
        expect([guardStatus(phone.engineState()), phone.storedDocument('guard').mode]).toEqual(['on', 'both']);
        await phone.act(phone[tap]);
        expect(phone.state).toMatchObject({ scene: null, notice: null, tile: { active: false } });
    });

    test('Panic Dim starts a dim panic, with its service, whatever the shake action', async () => {
        const phone = coldPhone({ ...tool('panicDim'), panic: { action: 'fakeCrash' } });
        await phone.act(phone[tap]);
        expect([phone.touches, alphas(phone.state.scene)]).toEqual(['caught', [0.9]]);
        expect(phone.state.notice).not.toBeNull();
    });

    test('a tap on Off cannot undo the restore that it sets going', async () => {
        const phone = coldPhone({ ...GUARD_ON, ...tool('dim') });
        await phone.act(phone[tap]);
        expect(alphas(phone.state.scene)).toEqual([0.5, 0.6]);
    });

    test('opens Home when the permission is missing', async () => {
        const phone = coldPhone({ app: { lastTab: 'Settings' } }, { granted: [] });
        await phone.act(phone[tap]);
        expect([phone.status.app, phone.engineState().settings.app.lastTab]).toEqual(['visible', 'Home']);
        expect(phone.state.tile).toMatchObject({ active: false, detail: 'Needs permission', opensApp: true });
    });
});

test('user report: Trail-Sense: a cold tile tap shows the window first, so the service may start', async () => {
    const phone = coldPhone({}, { faults: { overlay: { lagMs: 400 } } });
    phone.tapTile();
    await phone.advance(399);
    expect([phone.calls['service.run'], phone.state.tile]).toEqual([undefined, null]);
    await phone.advance(1);
    expect(phone.state).toMatchObject({ notice: { title: 'Screen Guard is on' }, errors: [] });
});

test('a widget left showing On by a dead process turns the guard off without a flash', async () => {
    const phone = await openPhone(GUARD_ON);
    phone.kill();
    phone.resetCalls();
    await phone.act(phone.tapWidget);
    expect([phone.calls['overlay.show'], phone.state.widget.active]).toEqual([undefined, false]);
});

test("the shortcut's layer outlasts a restart, and ends with a change of mode", async () => {
    const phone = await openPhone(tool('dim'));
    await phone.act(phone.tapTile);
    await phone.restart();
    expect(alphas(phone.state.scene)).toEqual([0.5]);
    await phone.act(() => phone.app.guard.setMode('both'));
    expect(alphas(phone.state.scene)).toEqual([0.5, 0.6]);
});

test('a paused guard shows as paused, and a tap resumes it', async () => {
    const phone = await openPhone(GUARD_ON);
    await phone.act(() => phone.tapAction('pause'));
    expect(phone.state.tile).toMatchObject({ active: false, detail: 'Paused' });
    await phone.act(phone.tapTile);
    expect(guardStatus(phone.engineState())).toBe('on');
});
