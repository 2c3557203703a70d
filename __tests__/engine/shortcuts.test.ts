import { PACKAGES } from '../../dev/phone';
import { alphas, coldPhone, EVERYTHING, GUARD_ON, openPhone, phoneIn } from './phones';

const tool = shortcutTool => ({ app: { shortcutTool }, dim: { intensity: 50 }, pattern: { opacity: 10 } });

describe.each(['tapTile', 'tapWidget'])('%s', tap => {
    test.each([
        ['guard', [0.5, 0.6], 'Dim + Pattern'],
        ['dim', [0.5], 'Dim'],
        ['pattern', [0, 0.4], 'Pattern'],
    ])(
        'user report: red-moon: toggles %s from a dead process, and goes dark after Off',
        async (name, expected, words) => {
            const phone = coldPhone(tool(name));
            await phone.act(phone[tap]);
            expect(alphas(phone.state.scene)).toEqual(expected);
            expect(phone.state).toMatchObject({ tile: { active: true }, widget: { active: true } });
            expect([phone.state.notice.body, phone.storedDocument('guard').mode]).toEqual([words, 'both']);
            await phone.act(phone[tap]);
            expect(phone.state).toMatchObject({ scene: null, notice: null, tile: { active: false } });
        },
    );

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

test("the shortcut's layer outlasts a restart, and ends with a change of mode", async () => {
    const phone = await openPhone(tool('dim'));
    await phone.act(phone.tapTile);
    await phone.restart();
    await phone.act(phone.goHome);
    expect(alphas(phone.state.scene)).toEqual([0.5]);
    await phone.act(() => phone.app.guard.setMode('both'));
    expect(alphas(phone.state.scene)).toEqual([0.5, 0.6]);
});

test('a paused guard shows as paused, and a tap resumes it', async () => {
    const phone = await openPhone(GUARD_ON);
    await phone.act(() => phone.tapAction('pause'));
    expect(phone.state.tile).toMatchObject({ active: false, detail: 'Paused' });
    await phone.act(phone.tapTile);
    expect(phone.state.scene).not.toBeNull();
});

describe("the shortcut's layer", () => {
    const BANK = { appRules: { rules: { [PACKAGES.bank]: 'always' } } };

    test("is added to a private app's cover", async () => {
        const phone = await openPhone(
            { guard: { mode: 'pattern' }, app: { shortcutTool: 'dim' }, ...BANK },
            { granted: EVERYTHING },
        );
        await phone.act(() => [phone.tapTile(), phone.openApp(PACKAGES.bank)]);
        expect([alphas(phone.state.scene), phone.state.tile.detail]).toEqual([[0.72, 0.77], 'On']);
    });

    test('is added to the guard, and a second tap takes away only that', async () => {
        const phone = await phoneIn(PACKAGES.messages, {
            ...tool('pattern'),
            guard: { guardEnabled: true, mode: 'dim' },
        });
        expect(phone.state.widget).toMatchObject({ active: false, detail: 'Off' });
        await phone.act(phone.tapWidget);
        expect([alphas(phone.state.scene), phone.state.notice.body]).toEqual([[0.5, 0.6], 'Dim + Pattern']);
        await phone.act(phone.tapWidget);
        expect([alphas(phone.state.scene), phone.state.notice.body]).toEqual([[0.5], 'Dim']);
    });

    test('never lightens a pattern that it puts a faint dim beneath', async () => {
        const settings = {
            guard: { guardEnabled: true, mode: 'pattern' },
            dim: { intensity: 10 },
            app: { shortcutTool: 'dim' },
        };
        const phone = await phoneIn(PACKAGES.messages, settings);
        await phone.act(phone.tapWidget);
        expect(alphas(phone.state.scene)).toEqual([0.1, 0.4]);
    });

    test("does not take the place of a private app's default dim", async () => {
        const settings = { guard: { mode: 'dim' }, dim: { intensity: 0 }, app: { shortcutTool: 'pattern' }, ...BANK };
        const phone = await phoneIn(PACKAGES.bank, settings, { granted: EVERYTHING });
        await phone.act(phone.tapTile);
        expect(alphas(phone.state.scene)).toEqual([0.72, 0.77]);
    });
});
