import { TOASTS } from '../../src/constants/shell';
import { alphas, EVERYTHING, openPhone, WITH_PIN } from './phones';

test('a reading window with a clear band eases to a light dim, and not to nothing', async () => {
    const phone = await openPhone({
        guard: { guardEnabled: true, mode: 'dim' },
        dim: { intensity: 0 },
        cover: { shape: 'window' },
    });
    expect(alphas(phone.visibleScene)).toEqual([0.25]);
});

test('Full cover makes way for a new prompt, though the shade hid the last one', async () => {
    const options = { ...WITH_PIN, granted: EVERYTHING, keys: ['biometric'] };
    const phone = await openPhone({ guard: { guardEnabled: true }, lock: { method: 'biometric' } }, options);
    phone.app.lock.unlockQuickly();
    await phone.advance(2000);
    await phone.act(() => phone.openShade());
    expect(phone.visibleScene.host).toBe('accessibility');
    phone.closeShade();
    await phone.act(() => phone.answerPrompt('cancel'));

    // This one announces no window.
    phone.configure({ promptHangs: true });
    phone.app.lock.unlockQuickly();
    await phone.settle();
    expect(phone.visibleScene.host).toBe('overlay');
});

describe('a permission counts as not granted', () => {
    async function askAndReturn(options) {
        const phone = await openPhone({}, options);
        await phone.act(() => phone.app.permissions.request('listener'));
        await phone.act(() => phone.goHome());
        await phone.act(() => phone.openApp());
        return phone;
    }

    test('after a return without it, and until it is', async () => {
        const phone = await askAndReturn({});
        expect(phone.engineState().permissions.ungranted).toEqual(['listener']);
        await phone.act(() => phone.grant('listener'));
        expect(phone.engineState().permissions.ungranted).toEqual([]);
    });

    test('only if its page opened', async () => {
        const phone = await askAndReturn({ faults: { pages: { fail: true } } });
        expect([phone.state.toasts, phone.engineState().permissions.ungranted]).toEqual([[TOASTS.pageFailed], []]);
    });
});

test('a reset ends the notice of damage, and the damaged text does not come back', async () => {
    const phone = await openPhone({}, { stored: { guard: '{"version":1,"' } });
    expect(await phone.act(() => phone.app.settings.reset())).toBe('ok');
    expect(phone.state.warning).toBeNull();
    await phone.act(() => phone.app.send('on'));
    expect(Object.keys(phone.state.stored)).toEqual(['guard']);
});
