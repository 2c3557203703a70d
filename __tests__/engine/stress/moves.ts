import fc from 'fast-check';
import { PACKAGES, PERMISSIONS, TEST_PIN, WRONG_PIN } from '../../../dev/phone';
import { COMMAND_IDS } from '../../../src/engine/protection/commands';
import { COVER_SHAPES, MODES, SHORTCUT_TOOLS, TILT_ACTIONS } from '../../../src/storage/documents';
import { doubleTap, shake, tiltBy } from '../phones';

export const SECRET_TEXT = 'The door code has changed';

const oneOf = options => fc.constantFrom(...options);
const none = fc.constant(null);
const anyApp = oneOf([PACKAGES.messages, PACKAGES.bank, PACKAGES.photos, PACKAGES.workChat, PACKAGES.launcher]);
const PARTS = [
    'storageRead',
    'storageWrite',
    'secrets',
    'overlay',
    'fullCoverWindow',
    'service',
    'warning',
    'sensor',
    'gate',
    'shortcuts',
];

/** Ways in which Android can be difficult for a while, each with its kind value first. */
const MOODS = {
    serviceCrashes: [false, true],
    strictStarts: [false, true],
    fullCoverStuck: [false, true],
    restarts: ['allowed', 'refused'],
    unlockLagMs: [0, 3000],
};

export function mend(phone) {
    [...PARTS, 'events'].forEach(part => phone.state.faults[part] && phone.setFault(part));
    phone.configure(Object.fromEntries(Object.entries(MOODS).map(([name, [kind]]) => [name, kind])));
}

/* Each move is what it takes, what it does with it, and which of the stored intents it may change. */

const SWITCHES = ['guard', 'snooze', 'schedule'];

const SHORTCUTS = {
    tile: [none, phone => phone.tapTile(), SWITCHES],
    widget: [none, phone => phone.tapWidget(), SWITCHES],
    action: [fc.nat(2), (phone, index) => phone.tapAction(phone.visibleNotices[0]?.actions[index]?.command), SWITCHES],
    launcher: [
        oneOf(['on', 'readingWindow', 'pause']),
        (phone, command) => phone.tapLauncherShortcut(command),
        ['guard'],
    ],
    anyCommand: [oneOf(COMMAND_IDS), (phone, command) => phone.send({ type: 'command', command }), SWITCHES],
};

const call = names => [oneOf(names), (phone, name) => phone[name]()];

const PHONE = {
    openSidelong: [none, phone => [phone.unlock(), phone.openApp()]],
    openOther: [anyApp, (phone, app) => phone.openApp(app)],
    navigate: call(['openRecents', 'openSettings', 'showSignInSheet', 'back', 'swipeAway', 'openShade']),
    power: call(['screenOff', 'screenOn', 'unlock', 'reboot']),
    phoneCall: call(['ring', 'answerCall', 'endCall']),
    death: call(['update', 'crash', 'reconnectFullCover']),
    kill: [fc.boolean(), (phone, landWrites) => phone.kill({ landWrites })],
    grant: [oneOf(PERMISSIONS), (phone, permission) => phone.grant(permission)],
    revoke: [oneOf(PERMISSIONS), (phone, permission) => phone.revoke(permission)],
    clock: [oneOf([-86_400_000, 45_000, 3_600_000, 86_400_000]), (phone, ms) => phone.shiftClock(ms)],
    wait: [oneOf([3000, 31_000, 121_000]), (phone, ms) => phone.skip(ms)],
    configure: [
        oneOf([{ dark: true }, { rotation: 90 }, { rotation: 0 }, { lateEvents: true }, { separateRecents: true }]),
        (phone, change) => phone.configure(change),
    ],
    mood: [oneOf(Object.keys(MOODS)), (phone, name) => phone.configure({ [name]: MOODS[name][1] })],
    fault: [
        fc.tuple(
            oneOf([...PARTS, 'events']),
            oneOf([{ fail: true }, { lagMs: 40 }, { lagMs: 400 }, { fail: true, lagMs: 200 }]),
        ),
        (phone, [part, fault]) => phone.setFault(part, fault),
    ],
    failOnce: [oneOf(PARTS), (phone, part) => phone.failNext(part)],
    mend: [none, mend],
    tilt: [oneOf([0, -50]), (phone, degrees) => tiltBy(phone, degrees, 1500)],
    shake: [none, phone => shake(phone)],
    doubleTap: [none, phone => doubleTap(phone)],
    handle: [oneOf(['up', 'down', 'swap']), (phone, how) => phone.moveHandleByReader(how)],
    notify: [anyApp, (phone, app) => phone.notify(app, { title: SECRET_TEXT, text: SECRET_TEXT, key: SECRET_TEXT })],
};

const withPin = (app, act) =>
    app.store.getState().lock.hasPin ? app.lock.confirmPin(TEST_PIN).then(() => act()) : act();

const SCREENS = {
    guard: [oneOf(['on', 'off', 'restore']), (app, command) => app.send(command), SWITCHES],
    mode: [oneOf(MODES), (app, mode) => app.guard.setMode(mode), ['guard']],
    intensity: [fc.nat(90), (app, value) => app.settings.save('dim', { intensity: value })],
    bandHeight: [
        fc.integer({ min: 72, max: 320 }),
        (app, value, ledger) => ledger.track(value, app.settings.save('cover', { bandHeight: value })),
    ],
    opacity: [oneOf([5, 60]), (app, opacity) => app.settings.save('pattern', { opacity })],
    shape: [oneOf(COVER_SHAPES), (app, shape) => app.settings.save('cover', { shape })],
    tool: [oneOf(SHORTCUT_TOOLS), (app, tool) => app.panic.setShortcutTool(tool)],
    appRule: [
        fc.tuple(anyApp, oneOf(['always', 'never', null])),
        (app, rule) => app.cover.setAppRule(...rule),
        ['appRules'],
    ],
    tiltShield: [fc.boolean(), (app, on) => app.tilt.setEnabled(on), ['tilt']],
    shakeTrigger: [fc.boolean(), (app, on) => app.panic.setEnabled(on), ['panic']],
    test: [none, app => app.panic.test()],
    filter: [fc.boolean(), (app, on) => app.filter.setEnabled(on), ['notifications']],
    setPin: [none, app => app.lock.setPin(TEST_PIN)],
    removePin: [none, app => withPin(app, app.lock.removePin)],
    reset: [
        none,
        (app, _, ledger) => ledger.trackReset(withPin(app, app.settings.reset)),
        [...SWITCHES, 'appRules', 'tilt', 'panic', 'notifications'],
    ],
};

const LOCK_SCREEN = {
    enterPin: [oneOf([TEST_PIN, TEST_PIN, WRONG_PIN]), (app, pin) => app.lock.unlock(pin), SWITCHES],
};

const anyOf = moves => fc.oneof(...Object.entries(moves).map(([name, [input]]) => fc.tuple(fc.constant(name), input)));

export const isShortcut = ([name]) => name in SHORTCUTS;

/** A screen's moves are made only while a user could reach that screen, and are not waited for. */
export async function play(phone, [name, input], ledger, intents) {
    const outside = SHORTCUTS[name] ?? PHONE[name];
    if (outside) {
        intents.allow(outside[2]);
        await outside[1](phone, input);
    } else if (phone.status.app === 'visible' && phone.engineState().launch.ready) {
        const move = (phone.engineState().lock.locked ? LOCK_SCREEN : SCREENS)[name];
        intents.allow(move?.[2]);
        move?.[1](phone.app, input, ledger);
    }
}

const anyMove = fc.oneof(
    { weight: 6, arbitrary: anyOf(PHONE) },
    { weight: 3, arbitrary: anyOf(SCREENS) },
    { weight: 2, arbitrary: anyOf(SHORTCUTS) },
    { weight: 1, arbitrary: anyOf(LOCK_SCREEN) },
    { weight: 1, arbitrary: fc.constant(['openSidelong', null]) },
);

/** The moves of one step follow each other too closely for the phone to settle in between. */
const stepsOf = move =>
    fc.array(fc.record({ moves: fc.array(move, { minLength: 1, maxLength: 3 }), gapMs: oneOf([null, 0, 50, 300]) }), {
        maxLength: 24,
        size: 'max',
    });

/** In one history of three, the user gives no command at all. */
export const steps = fc.oneof(
    { weight: 2, arbitrary: stepsOf(anyMove) },
    { weight: 1, arbitrary: stepsOf(anyOf(PHONE)) },
);

/** The simulated phone starts on a Monday at noon. */
const range = (start, end) => ({ ranges: [{ enabled: true, days: [0], start, end }] });

export const startingSettings = fc.record({
    guard: fc.record({ guardEnabled: fc.boolean(), mode: oneOf(MODES) }),
    dim: oneOf([{}, {}, { intensity: 0 }, { intensity: 90 }]),
    cover: fc.record({ shape: oneOf(COVER_SHAPES) }),
    schedule: oneOf([{}, {}, range(660, 780), range(722, 725)]),
    tilt: fc.record({
        enabled: fc.boolean(),
        action: oneOf(TILT_ACTIONS),
        keepAngle: fc.boolean(),
        baselinePitch: fc.constant(40),
    }),
    panic: fc.record({ enabled: fc.boolean(), action: oneOf(['dim', 'fakeCrash']) }),
    appRules: oneOf([{}, { rules: { [PACKAGES.bank]: 'always', [PACKAGES.photos]: 'never' } }]),
    notifications: fc.record({ filterEnabled: fc.boolean() }),
    app: fc.record({ shortcutTool: oneOf(SHORTCUT_TOOLS) }),
});
