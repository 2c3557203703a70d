import fc from 'fast-check';
import { PACKAGES, PERMISSIONS, TEST_PIN, WRONG_PIN } from '../../../dev/phone';
import { COMMANDS } from '../../../src/engine/events';
import { MODES, SHORTCUT_TOOLS, TILT_ACTIONS } from '../../../src/storage/documents';
import { doubleTap, shake, tiltBy } from '../phones';

export const SECRET_TEXT = 'The door code has changed';

const oneOf = options => fc.constantFrom(...options);
const none = fc.constant(null);
const anyApp = oneOf([PACKAGES.messages, PACKAGES.bank, PACKAGES.photos, PACKAGES.workChat, PACKAGES.launcher]);
const PARTS = ['storageRead', 'storageWrite', 'secrets', 'overlay', 'service', 'sensor', 'gate', 'shortcuts', 'events'];

/** Each move is what it takes, and what it does with it. */
const SHORTCUTS = {
    tile: [none, phone => phone.tapTile()],
    widget: [none, phone => phone.tapWidget()],
    action: [fc.nat(2), (phone, index) => phone.tapAction(phone.state.notice?.actions[index]?.command)],
    staleAction: [oneOf(COMMANDS), (phone, command) => phone.send({ type: 'command', command })],
};

const PHONE = {
    openSidelong: [none, phone => [phone.unlock(), phone.openApp()]],
    openOther: [anyApp, (phone, app) => phone.openApp(app)],
    system: [
        oneOf(['screenOff', 'screenOn', 'unlock', 'reboot', 'update', 'swipeAway', 'openShade', 'ring', 'endCall']),
        (phone, name) => phone[name](),
    ],
    kill: [fc.boolean(), (phone, landWrites) => phone.kill({ landWrites })],
    grant: [oneOf(PERMISSIONS), (phone, permission) => phone.grant(permission)],
    revoke: [oneOf(PERMISSIONS), (phone, permission) => phone.revoke(permission)],
    clock: [oneOf([-86_400_000, 45_000, 86_400_000]), (phone, ms) => phone.shiftClock(ms)],
    wait: [oneOf([3000, 31_000, 121_000]), (phone, ms) => phone.skip(ms)],
    configure: [
        oneOf([{ dark: true }, { rotation: 90 }, { rotation: 0 }, { serviceCrashes: true }, { serviceCrashes: false }]),
        (phone, change) => phone.configure(change),
    ],
    fault: [
        fc.tuple(oneOf(PARTS), oneOf([{ fail: true }, { lagMs: 40 }, { lagMs: 400 }, { fail: true, lagMs: 200 }])),
        (phone, [part, fault]) => phone.setFault(part, fault),
    ],
    mend: [none, phone => PARTS.forEach(part => phone.setFault(part))],
    tilt: [oneOf([0, -50]), (phone, degrees) => tiltBy(phone, degrees, 1200)],
    shake: [none, phone => shake(phone)],
    doubleTap: [none, phone => doubleTap(phone)],
    handle: [oneOf(['up', 'down', 'swap']), (phone, how) => phone.moveHandleByReader(how)],
    notify: [anyApp, (phone, app) => phone.notify(app, { title: SECRET_TEXT, text: SECRET_TEXT, key: SECRET_TEXT })],
};

const SCREENS = {
    guard: [fc.boolean(), (app, on) => app.send(on ? 'on' : 'off')],
    mode: [oneOf(MODES), (app, mode) => app.guard.setMode(mode)],
    clearStop: [none, app => app.send('dismissStop')],
    intensity: [
        fc.nat(90),
        (app, value, ledger) => ledger.track(value, app.settings.save('dim', { intensity: value })),
    ],
    opacity: [oneOf([5, 60]), (app, opacity) => app.settings.save('pattern', { opacity })],
    shape: [oneOf(['whole', 'window']), (app, shape) => app.settings.save('cover', { shape })],
    tool: [oneOf(SHORTCUT_TOOLS), (app, shortcutTool) => app.settings.save('app', { shortcutTool })],
    appRule: [fc.tuple(anyApp, oneOf(['always', 'never', null])), (app, rule) => app.cover.setAppRule(...rule)],
    tiltShield: [fc.boolean(), (app, on) => app.tilt.setEnabled(on)],
    shakeTrigger: [fc.boolean(), (app, on) => app.panic.setEnabled(on)],
    test: [none, app => app.panic.test()],
    filter: [fc.boolean(), (app, on) => app.filter.setEnabled(on)],
    setPin: [none, app => app.lock.setPin(TEST_PIN)],
    removePin: [none, app => app.lock.confirmPin(TEST_PIN).then(app.lock.removePin)],
    reset: [none, (app, _, ledger) => ledger.trackReset(app.settings.reset())],
};

const LOCK_SCREEN = {
    enterPin: [oneOf([TEST_PIN, TEST_PIN, WRONG_PIN]), (app, pin) => app.lock.unlock(pin)],
};

const anyOf = moves => fc.oneof(...Object.entries(moves).map(([name, [input]]) => fc.tuple(fc.constant(name), input)));

export const isShortcut = ([name]) => name in SHORTCUTS;

/** A screen's moves are made only while a user could reach that screen, and are not waited for. */
export async function play(phone, [name, input], ledger) {
    const outside = SHORTCUTS[name] ?? PHONE[name];
    if (outside) {
        await outside[1](phone, input);
    } else if (phone.status.app === 'visible' && phone.engineState().ready) {
        (phone.engineState().lock.locked ? LOCK_SCREEN : SCREENS)[name]?.[1](phone.app, input, ledger);
    }
}

const move = fc.oneof(
    { weight: 5, arbitrary: anyOf(PHONE) },
    { weight: 3, arbitrary: anyOf(SCREENS) },
    { weight: 2, arbitrary: anyOf(SHORTCUTS) },
    { weight: 1, arbitrary: anyOf(LOCK_SCREEN) },
    { weight: 1, arbitrary: fc.constant(['openSidelong', null]) },
);

/** The moves of one step follow each other too closely for the phone to settle in between. */
export const steps = fc.array(
    fc.record({ moves: fc.array(move, { minLength: 1, maxLength: 3 }), gapMs: oneOf([null, 0, 50, 300]) }),
    { maxLength: 24, size: 'max' },
);

export const startingSettings = fc.record({
    guard: fc.record({ guardEnabled: fc.boolean(), mode: oneOf(MODES) }),
    cover: fc.record({ shape: oneOf(['whole', 'window']) }),
    tilt: fc.record({ enabled: fc.boolean(), action: oneOf(TILT_ACTIONS), baselinePitch: fc.constant(40) }),
    panic: fc.record({ enabled: fc.boolean(), action: oneOf(['dim', 'fakeCrash']) }),
    appRules: oneOf([{}, { rules: { [PACKAGES.bank]: 'always', [PACKAGES.photos]: 'never' } }]),
    notifications: fc.record({ filterEnabled: fc.boolean() }),
    app: fc.record({ shortcutTool: oneOf(SHORTCUT_TOOLS) }),
});
