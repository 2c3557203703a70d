import { PACKAGES, TEST_PIN } from '../../dev/phone';
import { overlap } from '../../src/engine/outputs/scene/frames';
import { CONTROLS_MS } from '../../src/engine/protection/intent';
import { alphas, EVERYTHING, GUARD_ON, phoneIn, tiltBy, WITH_PIN } from './phones';

const WINDOW = { cover: { shape: 'window' } };

const guarded = (settings = {}, options = {}) => phoneIn(PACKAGES.messages, { ...GUARD_ON, ...settings }, options);
const panel = phone => phone.state.scene?.panel ?? null;
const heading = phone => `${panel(phone).title} ${panel(phone).value}`.replace('\u00a0', ' ');
const button = (phone, label) => panel(phone).buttons.find(each => each.label === label);
const dim = phone => alphas(phone.state.scene)[0];

async function press(phone, ...commands) {
    for (const command of commands) {
        await phone.act(() => phone.tapControl(command));
    }
}

async function adjusting(settings, options) {
    const phone = await guarded(settings, options);
    await phone.act(() => phone.tapAction('adjust'));
    return phone;
}

describe('opening and closing', () => {
    test.each([
        ['the notification’s third action', {}, phone => phone.tapAction(phone.state.notice.actions[2].command)],
        ['a tap on the handle', WINDOW, phone => [phone.touchHandle('down'), phone.touchHandle('up', { x: 103 })]],
        ['a screen reader on the handle', WINDOW, phone => phone.tapControl('adjust')],
        ['the edge tab', { cover: { edgeTab: true } }, phone => phone.tapControl('adjust')],
    ])('%s opens them over the app in front', async (_, settings, open) => {
        const phone = await guarded(settings, WITH_PIN);
        await phone.act(() => open(phone));
        expect([phone.state.front, heading(phone)]).toEqual([PACKAGES.messages, 'Dim 72 %']);
        expect(panel(phone).buttons.map(each => each.label)).toEqual(['Lighter', 'Darker', 'Window', 'Pause', 'Off']);
    });

    test.each([
        ['a few seconds', phone => phone.advance(CONTROLS_MS)],
        ['a tap outside', phone => phone.act(phone.touchOutsidePanel)],
        ['locking the phone', phone => phone.act(phone.screenOff).then(() => phone.act(phone.unlock))],
    ])('after %s they are closed, a run of steps is one write, and no timer runs', async (_, close) => {
        const phone = await adjusting();
        phone.resetCalls();
        const seen = [];
        for (const step of ['lighter', 'lighter', 'lighter', 'darker']) {
            await phone.advance(CONTROLS_MS - 1);
            await press(phone, step);
            seen.push(dim(phone));
        }
        expect(seen).toEqual([0.64, 0.56, 0.48, 0.56]);
        await close(phone);
        expect([panel(phone), phone.calls['settings.set'], phone.pendingTimers]).toEqual([null, 1, 0]);
        expect(phone.storedDocument('dim').intensity).toBe(56);
    });

    test.each([
        ['pause', 'paused'],
        ['off', 'off'],
    ])('%s lifts the cover and keeps the steps before it', async (command, reason) => {
        const phone = await adjusting();
        await press(phone, 'lighter', command);
        expect([phone.state.scene, phone.protection().cover.reason]).toEqual([null, reason]);
        expect(phone.storedDocument('dim').intensity).toBe(64);
    });

    test('the edge tab is there only when asked for, over other apps, and while there is no handle', async () => {
        expect((await guarded()).state.scene.edgeTab).toBeNull();
        expect((await guarded({ cover: { edgeTab: true, shape: 'window' } })).state.scene.edgeTab).toBeNull();
        const phone = await guarded({ cover: { edgeTab: true, handleEdge: 'left' } });
        expect(phone.state.scene.edgeTab).toMatchObject({ edge: 'left', frame: { x: 0, width: 48, height: 48 } });
        await phone.act(phone.screenOff);
        expect(phone.state.scene.edgeTab).toBeNull();
        await phone.act(() => [phone.unlock(), phone.openApp()]);
        expect(phone.state.scene.edgeTab).toBeNull();
    });
});

describe('the steps', () => {
    test.each([
        ['lighter', 'Lighter', {}, 0.1],
        ['darker', 'Darker', {}, 0.8],
        ['darker', 'Darker', { granted: EVERYTHING }, 0.9],
    ])('%s stops at its end, and its button says so', async (command, label, options, end) => {
        const phone = await adjusting({ guard: { guardEnabled: true, mode: 'dim' } }, options);
        await press(phone, ...Array(12).fill(command));
        expect([dim(phone), heading(phone)]).toEqual([end, `Dim ${end * 100} %`]);
        expect(button(phone, label).enabled).toBe(false);
    });

    test('in Pattern mode they are the pattern’s opacity', async () => {
        const phone = await adjusting({ guard: { guardEnabled: true, mode: 'pattern' } });
        await press(phone, 'darker');
        expect([heading(phone), alphas(phone.state.scene)]).toEqual(['Pattern 48 %', [0, 0.48]]);
    });

    test('Window brings back the surround that it last had', async () => {
        const phone = await adjusting({ cover: { shape: 'blackout' } });
        await press(phone, 'windowOff');
        expect([phone.state.scene.band, button(phone, 'Window').selected]).toEqual([null, false]);
        await press(phone, 'windowOn');
        expect([phone.state.scene.band.takesTouches, button(phone, 'Window').selected]).toEqual([true, true]);
    });

    test('in an app with its own cover they change only that, and say so', async () => {
        const appRules = {
            rules: { [PACKAGES.messages]: 'always' },
            covers: { [PACKAGES.messages]: { shape: 'whole', intensity: 50 } },
        };
        const phone = await adjusting({ appRules }, { granted: EVERYTHING });
        await press(phone, 'darker', 'windowOn');
        expect(heading(phone)).toBe('Dim for this app only 58 %');
        await phone.act(() => phone.openApp(PACKAGES.photos));
        await phone.advance(60_000);
        expect(phone.storedDocument('appRules').covers[PACKAGES.messages]).toEqual({ shape: 'window', intensity: 58 });
        expect([dim(phone), phone.state.scene.band]).toEqual([0.72, null]);
    });
});

describe('with Privacy Lock', () => {
    const chosen = phone => {
        const { settings, intent } = phone.engineState();
        return [settings.guard, settings.dim, settings.cover, intent.pause];
    };

    test.each(['lighter', 'windowOff', 'pause', 'off'])('%s waits for the unlock', async command => {
        const phone = await adjusting(WINDOW, WITH_PIN);
        const before = chosen(phone);
        await press(phone, command);
        expect([phone.status.app, panel(phone), chosen(phone)]).toEqual(['visible', null, before]);
        await phone.act(() => phone.app.lock.unlock(TEST_PIN));
        expect(chosen(phone)).not.toEqual(before);
    });

    test('Darker and Window need none', async () => {
        const phone = await adjusting({}, WITH_PIN);
        await press(phone, 'darker', 'windowOn');
        expect([phone.state.front, dim(phone), phone.state.scene.band.height]).toEqual([PACKAGES.messages, 0.8, 140]);
    });
});

describe.each([
    [320, 568],
    [360, 780],
    [411.43, 914.29],
])('on a screen of %d by %d', (width, height) => {
    test.each([0, 90])('at %i° the panel fits, is clear of the handle and keeps still for Window', async rotation => {
        for (let tenths = 0; tenths <= 10; tenths++) {
            const cover = { shape: 'window', bandPosition: tenths / 10 };
            const phone = await adjusting({ cover }, { width, height, rotation });
            const { frame, buttons } = panel(phone);
            expect(overlap(frame, phone.state.scene.handle.frame)).toBe(false);
            expect(frame.width / buttons.length).toBeGreaterThan(48);
            expect(frame.x).toBeGreaterThan(0);
            expect(frame.y).toBeGreaterThanOrEqual(32);
            expect(frame.y + frame.height).toBeLessThanOrEqual(phone.status.height - 48);
            await press(phone, 'windowOff');
            expect(panel(phone).frame).toEqual(frame);
        }
    });
});

describe('under a tilt or a panic', () => {
    const TILT = { tilt: { enabled: true, action: 'dimMax' }, cover: { shape: 'blackout', edgeTab: true } };
    const NO_CONTROLS = { band: null, handle: null, edgeTab: null, panel: null };

    async function tilted(app) {
        const phone = await phoneIn(app, { ...GUARD_ON, ...TILT }, WITH_PIN);
        await phone.advance(3000);
        await phone.act(() => phone.tapAction('adjust'));
        await tiltBy(phone, -60, 2000);
        return phone;
    }

    test.each([PACKAGES.messages, PACKAGES.sidelong])(
        'in %s one button lifts the tilt and the backlight',
        async app => {
            const phone = await tilted(app);
            expect(phone.state.scene).toMatchObject({ ...NO_CONTROLS, backlight: 0.01 });
            expect(phone.state.scene.wayOut.button.label).toBe('Read at this angle');
            await press(phone, 'rebaseline');
            expect(phone.state).toMatchObject({ front: app, scene: { wayOut: null, backlight: null } });
        },
    );

    test('a panic has no button, and is never brighter than the tilt beneath it', async () => {
        const phone = await tilted(PACKAGES.messages);
        await phone.act(() => phone.app.send('panicDim'));
        expect(phone.touches).toBe('caught');
        expect(phone.state.scene).toMatchObject({ ...NO_CONTROLS, wayOut: null, backlight: 0.01 });
    });
});
