import { PACKAGES, TEST_PIN } from '../../dev/phone';
import { coldPhone, doubleTap, GUARD_ON, phoneIn, shake, WITH_PIN } from './phones';
import { inApp, stayIn } from './ruledApps';

const { bank, messages, sidelong } = PACKAGES;

const unlockSidelong = phone => phone.act(() => phone.app.lock.unlock(TEST_PIN));

test('an Off that waits for the unlock is dropped if a panic has begun meanwhile', async () => {
    const phone = await phoneIn(messages, { ...GUARD_ON, panic: { enabled: true } }, WITH_PIN);
    await phone.act(() => phone.tapAction('off'));
    await shake(phone);
    expect(phone.touches).toBe('caught');
    await unlockSidelong(phone);
    await doubleTap(phone);
    expect([phone.touches, phone.storedDocument('guard').guardEnabled]).toEqual(['passes', true]);
});

test('an Off given in Sidelong does not uncover the private app that was open before it', async () => {
    const phone = await inApp(bank, GUARD_ON, WITH_PIN);
    await stayIn(phone, sidelong);
    await phone.act(() => phone.tapAction('off'));
    await unlockSidelong(phone);
    expect(phone.visibleScene).toBeNull();
    await stayIn(phone, bank);
    expect(phone.visibleScene).not.toBeNull();
});

test('an Off given in a private app is forgotten if Sidelong relocks before the return to it', async () => {
    const phone = await inApp(bank, {}, WITH_PIN);
    expect(await phone.act(() => phone.tapAction('off'))).toBe(true);
    await unlockSidelong(phone);
    await stayIn(phone, messages);
    await phone.advance(30_000);
    await stayIn(phone, bank);
    expect(phone.visibleScene).not.toBeNull();
});

describe('while one document cannot be read', () => {
    const LATER_FORMAT = { version: 2 };

    function mend(phone, name, fields) {
        phone.store.setState({ stored: { ...phone.state.stored, [name]: JSON.stringify({ version: 1, ...fields }) } });
    }

    test('the widget waits for its tool', async () => {
        const phone = coldPhone({ app: LATER_FORMAT });
        await phone.act(() => phone.tapWidget());
        expect(phone.visibleScene).toBeNull();
        mend(phone, 'app', { shortcutTool: 'panicDim' });
        await phone.advance(1000);
        expect(phone.touches).toBe('caught');
    });

    test('a newer command takes the place of the one that waits', async () => {
        const phone = coldPhone({ app: LATER_FORMAT });
        await phone.act(() => phone.tapWidget());
        await phone.act(() => phone.tapLauncherShortcut('on'));
        mend(phone, 'app', { shortcutTool: 'panicDim' });
        await phone.advance(1000);
        expect([phone.state.widget.label, phone.touches]).toEqual(['Panic Dim', 'passes']);
    });

    test('the wait runs out even while the phone sleeps', async () => {
        const phone = await phoneIn(messages, { app: LATER_FORMAT });
        phone.setFault('storageRead', { lagMs: 120_000 });
        mend(phone, 'app', { shortcutTool: 'dim' });
        await phone.act(() => phone.tapWidget());
        phone.screenOff();
        await phone.advance(120_000);
        expect(phone.state).toMatchObject({ scene: null, widget: { label: 'Dim', active: false } });
    });

    test('Darker starts from the stored dim, and not from the default', async () => {
        const phone = await phoneIn(messages, { ...GUARD_ON, dim: LATER_FORMAT });
        await phone.act(() => phone.app.send('darker'));
        mend(phone, 'dim', { intensity: 40 });
        await phone.advance(1000);
        expect(phone.storedDocument('dim').intensity).toBe(48);
    });
});
