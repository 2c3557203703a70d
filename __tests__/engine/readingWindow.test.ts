import { alphas, EVERYTHING, GUARD_ON, openPhone } from './phones';

const FULL = { granted: EVERYTHING };
const WINDOW = { ...GUARD_ON, dim: { intensity: 50 }, pattern: { opacity: 10 }, cover: { shape: 'window' } };

describe('the reading window', () => {
    async function drag(phone, dx, dy) {
        const { x, y } = phone.state.scene.band.handle;
        await phone.act(() => phone.touchHandle('down', { x, y }));
        for (let step = 1; step <= 20; step++) {
            await phone.act(() => phone.touchHandle('move', { x: x + (dx * step) / 20, y: y + (dy * step) / 20 }));
        }
        await phone.act(() => phone.touchHandle('up', { x: x + dx, y: y + dy }));
    }

    test.each([
        ['two-tone noise at 0.80', {}, [0.8, 0.8]],
        ['plain black at 0.92', FULL, [0.92]],
    ])('shows the usual layers in the band, and %s round it', async (_, options, expected) => {
        const { scene } = (await openPhone(WINDOW, options)).state;
        expect(alphas(scene)).toEqual([0.5, 0.6]);
        expect(alphas(scene, scene.band.surround)).toEqual(expected);
    });

    test('follows its handle, with one write, and is remembered', async () => {
        const phone = await openPhone(WINDOW);
        const { top } = phone.state.scene.band;
        phone.resetCalls();
        await drag(phone, 0, -150);
        expect(phone.calls['settings.set']).toBe(1);
        await phone.restart();
        expect(phone.state.scene.band.top).toBe(top - 150);
    });

    test.each([
        ['a drag across', phone => drag(phone, -250, 0)],
        ['a tap', phone => drag(phone, 2, 2)],
        ['a screen reader', phone => phone.act(() => phone.moveHandleByReader('swap'))],
    ])('%s sends the handle to the other edge and leaves the band', async (_, move) => {
        const phone = await openPhone(WINDOW);
        const { top } = phone.state.scene.band;
        await move(phone);
        expect(phone.state.scene.band).toMatchObject({ top, handle: { x: 8 } });
    });

    test('a screen reader moves the band by half its height', async () => {
        const phone = await openPhone(WINDOW);
        const { top, height } = phone.state.scene.band;
        await phone.act(() => phone.moveHandleByReader('up'));
        expect(phone.state.scene.band.top).toBe(top - height / 2);
    });

    test.each([-2000, 0, 2000])('dragged by %d, band and handle stay on screen through rotation', async dy => {
        const phone = await openPhone({ ...WINDOW, cover: { shape: 'window', bandHeight: 320 } });
        await drag(phone, 0, dy);
        for (const rotation of [90, 0]) {
            await phone.act(() => phone.configure({ rotation }));
            const { top, height, handle } = phone.state.scene.band;
            expect(Math.min(top, handle.x, handle.y)).toBeGreaterThanOrEqual(0);
            expect(Math.max(top + height, handle.y + handle.size)).toBeLessThanOrEqual(phone.status.height);
            expect(handle.x + handle.size).toBeLessThanOrEqual(phone.status.width);
        }
    });

    test("is switched by the notification's third action", async () => {
        const phone = await openPhone(GUARD_ON);
        await phone.act(() => phone.tapAction(phone.state.notice.actions[2].command));
        expect(phone.state.scene.band).not.toBeNull();
        await phone.act(() => phone.tapAction(phone.state.notice.actions[2].command));
        expect(phone.state.scene.band).toBeNull();
    });
});
