import { TEST_PIN } from '../../../dev/phone';
import { openPhone, WITH_PIN } from '../phones';
import { after, locked, unlocked } from './steps';

test.each([
    [29_999, false],
    [30_000, true],
])('after %d ms in another app, Sidelong is locked: %s', async (ms, expected) => {
    const phone = await unlocked();
    phone.goHome();
    await phone.advance(ms);
    phone.openApp();
    await phone.advance(600_000);
    expect(locked(phone)).toBe(expected);
});

test('it locks with the phone, however soon that is unlocked', async () => {
    const phone = await unlocked();
    await phone.act(() => [phone.screenOff(), phone.unlock()]);
    expect(locked(phone)).toBe(true);
});

test('it locks at once when swiped away', async () => {
    const phone = await unlocked();
    await phone.act(() => [phone.swipeAway(), phone.openApp()]);
    expect(locked(phone)).toBe(true);
});

test('a right PIN that was still being checked when the phone locked opens nothing', async () => {
    const phone = await openPhone({}, WITH_PIN);
    phone.setFault('secrets', { lagMs: 2000 });
    const check = phone.app.lock.unlock(TEST_PIN);
    await phone.act(() => [phone.screenOff(), phone.unlock()]);
    expect([await after(phone, 5000, check), locked(phone)]).toEqual(['cancelled', true]);
});

test('a right PIN that is answered after the user has left lasts only 30 s', async () => {
    const phone = await openPhone({}, WITH_PIN);
    phone.setFault('secrets', { lagMs: 2000 });
    const check = phone.app.lock.unlock(TEST_PIN);
    phone.goHome();
    expect([await after(phone, 32_000, check), locked(phone)]).toEqual(['ok', true]);
});

test('with no PIN, nothing locks it', async () => {
    const phone = await openPhone();
    await phone.act(() => [phone.screenOff(), phone.unlock(), phone.swipeAway()]);
    expect([locked(phone), phone.pendingTimers]).toEqual([false, 0]);
});

test('once locked, it keeps no timer', async () => {
    const phone = await openPhone({}, WITH_PIN);
    await phone.act(phone.goHome);
    expect(phone.pendingTimers).toBe(0);
});
