import { PACKAGES, TEST_PIN } from '../../dev/phone';
import { alphas, coldPhone, GUARD_ON, openPhone, tiltBy, WITH_PIN } from './phones';

const TILT = { tilt: { enabled: true, baselinePitch: 40 } };

async function lockedPhone(settings) {
    const phone = await openPhone(settings, WITH_PIN);
    await phone.act(() => phone.openApp(PACKAGES.messages));
    return phone;
}

const unlock = phone => phone.act(() => phone.app.lock.unlock(TEST_PIN));

function protection(phone) {
    const { settings, pausedUntil } = phone.engineState();
    return [settings.guard, settings.tilt, settings.cover, pausedUntil];
}

describe.each([
    ['Off', GUARD_ON, phone => phone.tapAction('off')],
    ['Pause', GUARD_ON, phone => phone.tapAction('pause')],
    ['disarming', TILT, phone => phone.tapAction('disarm')],
    ['a new baseline', TILT, phone => tiltBy(phone, -50, 2000).then(() => phone.tapAction('rebaseline'))],
    ['leaving the window', { ...GUARD_ON, cover: { shape: 'window' } }, phone => phone.tapAction('windowOff')],
    ['the tile', GUARD_ON, phone => phone.tapTile()],
    ['the widget', GUARD_ON, phone => phone.tapWidget()],
    ['the widget of a dead process', GUARD_ON, phone => [phone.kill(), phone.tapWidget()]],
    [
        'a tile that would swap the dim for a pattern',
        { guard: { guardEnabled: true, mode: 'dim' }, app: { shortcutTool: 'pattern' } },
        phone => phone.tapTile(),
    ],
])('while locked, %s', (_, settings, command) => {
    async function ask() {
        const phone = await lockedPhone(settings);
        const before = protection(phone);
        await command(phone);
        await phone.advance(20_000);
        expect([phone.status.app, protection(phone)]).toEqual(['visible', before]);
        return { phone, before };
    }

    test('opens the lock screen and completes on success', async () => {
        const { phone, before } = await ask();
        await unlock(phone);
        expect(protection(phone)).not.toEqual(before);
    });

    test.each([
        ['Cancel', phone => phone.app.lock.dropPending()],
        ['Back', phone => [phone.back(), phone.openApp()]],
    ])('is dropped on %s', async (__, cancel) => {
        const { phone, before } = await ask();
        await phone.act(() => cancel(phone));
        await unlock(phone);
        expect(protection(phone)).toEqual(before);
    });
});

test('a command whose lock screen never opened does not run when the owner unlocks later', async () => {
    const phone = await lockedPhone(GUARD_ON);
    phone.screenOff();
    phone.tapTile();
    await phone.advance(60_000);
    await phone.act(() => [phone.unlock(), phone.openApp()]);
    await unlock(phone);
    expect(phone.state.scene).not.toBeNull();
});

test('raising protection never asks', async () => {
    const phone = coldPhone({}, WITH_PIN);
    await phone.act(phone.tapTile);
    await phone.act(() => phone.tapAction('windowOn'));
    expect(alphas(phone.state.scene, phone.state.scene.band.surround)).toEqual([0.8, 0.8]);
    expect(phone.status.app).toBe('closed');
});

test.each([
    [29_000, 'hidden', false],
    [31_000, 'visible', true],
])('Off %d ms after leaving the unlocked app leaves it %s, and the guard on: %s', async (ms, app, on) => {
    const phone = await openPhone(GUARD_ON, WITH_PIN);
    await unlock(phone);
    phone.goHome();
    await phone.advance(ms);
    expect(phone.state.notice.actions[0].opensApp).toBe(on);
    await phone.act(() => phone.tapAction('off'));
    expect([phone.status.app, phone.state.tile.active]).toEqual([app, on]);
});
