import { PACKAGES } from '../../dev/phone';
import { COMMAND_IDS, COMMANDS } from '../../src/engine/protection/commands';
import { LOCK } from '../../src/constants/lock';
import { enter, lockState } from './lock/steps';
import { coldPhone, EVERYTHING, GUARD_ON, openPhone, phoneIn, tiltBy, WITH_PIN } from './phones';

const TILT = { tilt: { enabled: true, keepAngle: true, baselinePitch: 40 } };
const LAYER = { guard: { guardEnabled: true, mode: 'dim', layer: 'pattern' }, app: { shortcutTool: 'pattern' } };
const BOLD_PATTERN = { ...GUARD_ON, pattern: { opacity: 40 } };

/** Each command that lowers protection, with settings under which it applies. */
const LOWERING = {
    off: GUARD_ON,
    switchOff: GUARD_ON,
    windowOn: BOLD_PATTERN,
    readingWindow: BOLD_PATTERN,
    pause: GUARD_ON,
    lighter: GUARD_ON,
    windowOff: { ...GUARD_ON, cover: { shape: 'window' } },
    snooze: TILT,
    removeLayer: LAYER,
};

const lockedPhone = settings => phoneIn(PACKAGES.messages, settings, WITH_PIN);
const send = command => phone => phone.send({ type: 'command', command });

function protection(phone) {
    const { settings, intent } = phone.engineState();
    return [settings.guard, settings.dim, settings.cover, settings.snooze, intent.pause];
}

test('these are all the commands that ask, and the lock screen names each', () => {
    const names = Object.keys(LOWERING).sort();
    expect(COMMAND_IDS.filter(id => COMMANDS[id].lowers).sort()).toEqual(names);
    expect(Object.keys(LOCK.pending).sort()).toEqual(names);
});

describe.each([
    ['Off', LOWERING.off, phone => phone.tapAction('off')],
    ['Pause', LOWERING.pause, phone => phone.tapAction('pause')],
    ['Snooze', LOWERING.snooze, phone => phone.tapAction('snooze')],
    ['Lighter', LOWERING.lighter, send('lighter')],
    ['a window that drops a bold pattern', LOWERING.windowOn, send('windowOn')],
    ['the same from the launcher', LOWERING.readingWindow, phone => phone.tapLauncherShortcut('readingWindow')],
    ['leaving the window', LOWERING.windowOff, send('windowOff')],
    ['a tile that takes its layer off', LOWERING.removeLayer, phone => phone.tapTile()],
    ['the tile', GUARD_ON, phone => phone.tapTile()],
    ['the widget', GUARD_ON, phone => phone.tapWidget()],
    ['a Pause that starts the process', GUARD_ON, phone => [phone.kill(), phone.tapLauncherShortcut('pause')]],
])('while locked, %s', (_, settings, command) => {
    async function ask() {
        const phone = await lockedPhone(settings);
        const before = protection(phone);
        command(phone);
        await phone.advance(59_000);
        expect([phone.status.app, protection(phone)]).toEqual(['visible', before]);
        return { phone, before };
    }

    test('opens the lock screen and completes on success', async () => {
        const { phone, before } = await ask();
        await enter(phone);
        expect(protection(phone)).not.toEqual(before);
    });

    test.each([
        ['Cancel', phone => phone.app.lock.dropPending()],
        ['Back', phone => [phone.back(), phone.openApp()]],
        ['the phone’s lock', phone => [phone.screenOff(), phone.unlock()]],
        ['the end of its minute', phone => phone.advance(1000)],
    ])('is dropped on %s', async (__, cancel) => {
        const { phone, before } = await ask();
        await cancel(phone);
        await phone.settle();
        expect([lockState(phone).pending, await enter(phone), protection(phone)]).toEqual([null, 'ok', before]);
    });
});

test('a command whose lock screen never opened does not run when the owner unlocks later', async () => {
    const phone = await lockedPhone(GUARD_ON);
    await phone.act(() => [phone.screenOff(), send('off')(phone)]);
    expect(lockState(phone).pending).toBe('off');
    await phone.advance(10_000);
    await phone.act(() => [phone.unlock(), phone.openApp()]);
    await enter(phone);
    expect(phone.state.scene).not.toBeNull();
});

test('raising protection never asks', async () => {
    const phone = coldPhone({ dim: { intensity: 40 } }, WITH_PIN);
    for (const raise of [phone.tapTile, () => send('darker')(phone), () => send('windowOn')(phone)]) {
        const before = phone.state.scene;
        await phone.act(raise);
        expect(phone.state.scene).not.toEqual(before);
    }
    expect([phone.status.app, lockState(phone).pending]).toEqual(['closed', null]);
});

test('Read at this angle does not ask', async () => {
    const phone = await lockedPhone(TILT);
    await phone.advance(5000);
    await tiltBy(phone, -50, 3000);
    expect(phone.state.scene).not.toBeNull();
    await phone.act(() => phone.tapAction('rebaseline'));
    expect([phone.state.scene, phone.status.app]).toEqual([null, 'hidden']);
});

describe.each([
    ['the notification', (phone, command) => phone.tapAction(command)],
    ['the quick controls', (phone, command) => send(command)(phone)],
])('asked for in a private app, from %s', (_, give) => {
    const RULES = { appRules: { rules: { [PACKAGES.bank]: 'always', [PACKAGES.photos]: 'always' } } };

    async function returnTo(app, command) {
        const phone = await phoneIn(PACKAGES.bank, RULES, { ...WITH_PIN, granted: EVERYTHING });
        await phone.advance(10_000);
        give(phone, command);
        await phone.advance(10_000);
        expect([phone.status.app, await enter(phone)]).toEqual(['visible', 'ok']);
        phone.openApp(app);
        await phone.advance(60_000);
        return phone;
    }

    test.each(['off', 'pause'])('%s holds on returning to it after the unlock', async command => {
        expect((await returnTo(PACKAGES.bank, command)).state.scene).toBeNull();
    });

    test.each(['off', 'pause'])('%s uncovers no other private app', async command => {
        expect((await returnTo(PACKAGES.photos, command)).state.scene).not.toBeNull();
    });
});

test.each([
    [29_000, 'hidden', false],
    [31_000, 'visible', true],
])('Off %d ms after leaving the unlocked app leaves it %s, and the guard on: %s', async (ms, app, on) => {
    const phone = await openPhone(GUARD_ON, WITH_PIN);
    await enter(phone);
    phone.goHome();
    await phone.advance(ms);
    expect(phone.state.notice.actions[0].opensApp).toBe(on);
    await phone.act(() => phone.tapAction('off'));
    expect([phone.status.app, phone.state.tile.active]).toEqual([app, on]);
});
