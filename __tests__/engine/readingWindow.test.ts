import { PACKAGES, WATCHDOG_MS } from '../../dev/phone';
import { alphas, EVERYTHING, GUARD_ON, phoneIn, WITH_PIN } from './phones';

const reading = (cover = {}, options = {}) =>
    phoneIn(PACKAGES.messages, { ...GUARD_ON, dim: { intensity: 50 }, cover: { shape: 'window', ...cover } }, options);

const band = phone => phone.state.scene.band;
const handle = phone => phone.state.scene.handle.frame;
const press = (phone, command) => phone.act(() => phone.tapControl(command));
const turn = (phone, rotation) => phone.act(() => phone.configure({ rotation }));

async function drag(phone, dx, dy, end = 'up') {
    const [x, y] = [handle(phone).x + 72, handle(phone).y + 24];
    await phone.act(() => phone.touchHandle('down', { x, y }));
    for (let step = 1; step <= 20; step++) {
        await phone.act(() => phone.touchHandle('move', { x: x + (dx * step) / 20, y: y + (dy * step) / 20 }));
    }
    await phone.act(() => phone.touchHandle(end, { x: x + dx, y: y + dy }));
}

async function touchBlack(phone, from, to = from, end = 'up') {
    await phone.act(() => phone.touchSurround('down', { y: from }));
    await phone.act(() => phone.touchSurround(end, { y: to }));
}

describe('the reading window', () => {
    test.each([
        ['Textured', 'window', {}, [0.8, 0.8]],
        ['Textured, with Full cover', 'window', { granted: EVERYTHING }, [0.92]],
        ['Black, with Full cover', 'blackout', { granted: EVERYTHING }, [0.92]],
        ['Black, on Android 11', 'blackout', { android: 11 }, [0.92]],
    ])('%s has a clean band, and passes every touch', async (_, shape, options, surround) => {
        const { scene } = (await reading({ shape }, options)).state;
        expect(alphas(scene)).toEqual([0.5]);
        expect(alphas(scene, scene.band.surround)).toEqual(surround);
        expect(scene.band.takesTouches).toBe(false);
    });

    test.each(['up', 'cancel'])('follows a drag that ends in %s, with one write, and is remembered', async end => {
        const phone = await reading();
        const { top } = band(phone);
        phone.resetCalls();
        await drag(phone, 0, -150, end);
        expect(phone.calls['settings.set']).toBe(1);
        expect(phone.state.scene.panel).toBeNull();
        await phone.restart();
        await phone.act(() => phone.openApp(PACKAGES.messages));
        expect(band(phone).top).toBe(top - 150);
    });

    test.each([
        ['a drag across', phone => drag(phone, -250, 0)],
        ['a screen reader', phone => phone.act(() => phone.moveHandleByReader('swap'))],
    ])('%s sends the handle to the other edge and leaves the band', async (_, move) => {
        const phone = await reading();
        const { top } = band(phone);
        await move(phone);
        expect([band(phone).top, handle(phone).x]).toEqual([top, 8]);
    });

    test('a screen reader moves the band by half its height', async () => {
        const phone = await reading();
        const { top, height } = band(phone);
        await phone.act(() => phone.moveHandleByReader('up'));
        expect(band(phone).top).toBe(top - height / 2);
    });

    test('the handle sits above the band, and below only where the status bar would take its touches', async () => {
        const phone = await reading({ bandPosition: 1 });
        expect(handle(phone).y + handle(phone).height).toBe(band(phone).top - 8);
        await drag(phone, 0, -2000);
        expect(handle(phone).y).toBe(band(phone).height + 8);
    });

    test.each([-2000, 0, 2000])('dragged by %d, band and handle stay on screen through rotation', async dy => {
        const phone = await reading({ bandHeight: 320 });
        await drag(phone, 0, dy);
        for (const rotation of [90, 0]) {
            await turn(phone, rotation);
            const [{ top, height }, at] = [band(phone), handle(phone)];
            expect(Math.min(top, at.x, at.y)).toBeGreaterThanOrEqual(0);
            expect(Math.max(top + height, at.y + at.height)).toBeLessThanOrEqual(phone.status.height);
            expect(at.x + at.width).toBeLessThanOrEqual(phone.status.width);
        }
    });
});

describe('typing', () => {
    async function typing(cover, options) {
        const phone = await reading(cover, options);
        const before = band(phone);
        await press(phone, 'typingOn');
        return { phone, before };
    }

    test.each([
        ['a second tap', phone => press(phone, 'typingOff')],
        ['locking the phone', phone => phone.act(phone.screenOff).then(() => phone.act(phone.unlock))],
    ])('opens the band to the foot of the screen with no unlock, until %s', async (_, end) => {
        const { phone, before } = await typing({}, WITH_PIN);
        expect(band(phone).top + band(phone).height).toBe(phone.status.height);
        expect(phone.state.scene.handle.keyboard).toMatchObject({ selected: true, label: 'Stop typing' });
        await end(phone);
        expect(band(phone)).toMatchObject({ top: before.top, height: before.height });
    });

    test('remembers its top edge for each way up, and leaves the reading place alone', async () => {
        const { phone, before } = await typing();
        const upright = band(phone).top - 60;
        await drag(phone, 0, -60);
        await turn(phone, 90);
        const onItsSide = band(phone).top + 20;
        await drag(phone, 0, 20);

        await phone.restart();
        await phone.act(() => phone.openApp(PACKAGES.messages));
        await press(phone, 'typingOn');
        expect(band(phone).top).toBe(onItsSide);
        await turn(phone, 0);
        expect(band(phone).top).toBe(upright);
        await press(phone, 'typingOff');
        expect(band(phone).top).toBe(before.top);
    });

    test.each([
        [0, -2000],
        [0, 2000],
        [90, -2000],
        [90, 2000],
    ])('at %i° and dragged by %d, keeps a band with the handle above it', async (rotation, dy) => {
        const { phone } = await typing({}, { rotation });
        await drag(phone, 0, dy);
        expect(band(phone).height).toBeGreaterThanOrEqual(72);
        expect(handle(phone).y).toBeGreaterThanOrEqual(32);
        expect(handle(phone).y + handle(phone).height).toBeLessThan(band(phone).top);
    });
});

describe('the Black surround', () => {
    const black = () => reading({ shape: 'blackout' });

    test('takes its touches at 0.92, and a tap centres the band there', async () => {
        const phone = await black();
        expect(band(phone)).toMatchObject({ takesTouches: true, surround: { ground: { alpha: 0.92 }, pattern: null } });
        await touchBlack(phone, 200);
        await phone.advance(2 * WATCHDOG_MS);
        expect(band(phone).top + band(phone).height / 2).toBe(200);
        expect(phone.storedDocument('cover').bandPosition).toBeLessThan(0.5);
    });

    test.each([
        ['a swipe', 200, 100, 'up'],
        ['a gesture that Android takes over', 200, 200, 'cancel'],
    ])('%s on it moves nothing', async (_, ...gesture) => {
        const phone = await black();
        const { top } = band(phone);
        await touchBlack(phone, ...gesture);
        expect(band(phone).top).toBe(top);
    });

    test('a tap on it while typing goes back to reading there', async () => {
        const phone = await black();
        await press(phone, 'typingOn');
        await touchBlack(phone, 200);
        expect(band(phone)).toMatchObject({ top: 130, height: 140 });
    });

    test('passes touches from the first ring to the end of the call', async () => {
        const phone = await black();
        const taken = [];
        for (const step of [phone.ring, phone.answerCall, phone.endCall]) {
            await phone.act(step);
            taken.push(band(phone).takesTouches);
        }
        expect(taken).toEqual([false, false, true]);
    });

    test('leaves nothing touchable on a locked phone', async () => {
        const phone = await black();
        await press(phone, 'adjust');
        await phone.act(phone.screenOff);
        expect(phone.state.scene).toMatchObject({ band: { takesTouches: false }, handle: null, panel: null });
    });

    test('goes when the engine stops answering, and is back when it answers again', async () => {
        const phone = await black();
        phone.setFault('events', { lagMs: 2 * WATCHDOG_MS });
        phone.touchSurround('down');
        await phone.advance(WATCHDOG_MS);
        expect(phone.state.scene).toBeNull();
        await phone.advance(WATCHDOG_MS);
        expect(band(phone).takesTouches).toBe(true);
    });

    test('stays, with its handle, through each retry of a Full cover window that fails', async () => {
        const phone = await black();
        const seen = new Set();
        phone.store.subscribe(({ scene }) => seen.add(Boolean(scene?.band.takesTouches && scene.handle)));
        phone.setFault('fullCoverWindow', { fail: true });
        phone.grant('fullCover', { force: true });
        await phone.advance(60_000);
        expect(phone.protection().obstacles).toContain('fullCoverWindow');
        expect([...seen]).toEqual([true]);
    });

    test('lets touches go after Off even when hiding it fails', async () => {
        const phone = await black();
        await press(phone, 'adjust');
        phone.setFault('overlay', { fail: true });
        await press(phone, 'off');
        expect(phone.state.scene).toBeNull();
    });
});
