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

test('the widget waits for its tool when that document alone cannot be read', async () => {
    const phone = coldPhone({ app: { version: 2, shortcutTool: 'panicDim' } });
    await phone.act(() => phone.tapWidget());
    expect(phone.visibleScene).toBeNull();
    phone.store.setState({ stored: { app: JSON.stringify({ version: 1, shortcutTool: 'panicDim' }) } });
    await phone.advance(1000);
    expect(phone.touches).toBe('caught');
});
