import { PACKAGES } from '../../dev/phone';
import { alphas, EVERYTHING, GUARD_ON, openPhone, phoneIn, WITH_PIN } from './phones';

const FULL = { granted: EVERYTHING };

describe('Full cover', () => {
    const DARKEST = { guard: { guardEnabled: true, mode: 'dim' }, dim: { intensity: 90 } };
    const look = ({ state: { scene }, touches }) => [scene.host, alphas(scene), touches];

    test('takes the window over when it connects, and hands it back at one tap', async () => {
        const phone = await phoneIn(PACKAGES.messages, DARKEST);
        await phone.act(() => [phone.goHome(), phone.grant('fullCover')]);
        expect(look(phone)).toEqual(['accessibility', [0.9], 'passes']);
        await phone.act(() => phone.app.cover.switchOffFullCover());
        expect(look(phone)).toEqual(['overlay', [0.8], 'passes']);
    });

    test('gives way to the ordinary window when it drops before the engine hears of it', async () => {
        const phone = await phoneIn(PACKAGES.messages, DARKEST, FULL);
        phone.setFault('events', { lagMs: 1000 });
        await phone.act(() => [phone.revoke('fullCover'), phone.app.settings.save('dim', { intensity: 85 })]);
        expect(look(phone)).toEqual(['overlay', [0.8], 'passes']);
    });

    test('draws again after dropping and reconnecting at once', async () => {
        const phone = await phoneIn(PACKAGES.messages, DARKEST, FULL);
        await phone.act(() => [phone.revoke('fullCover'), phone.grant('fullCover')]);
        expect(look(phone)).toEqual(['accessibility', [0.9], 'passes']);
    });

    test('still needs the overlay permission', async () => {
        const phone = await phoneIn(PACKAGES.messages, DARKEST, FULL);
        await phone.act(() => phone.revoke('overlay'));
        expect(phone.state.scene).toBeNull();
    });
});

describe("over Sidelong's own screens", () => {
    const WINDOW = { ...GUARD_ON, cover: { shape: 'window' } };
    const look = ({ state: { scene } }) => [alphas(scene), scene.band !== null];

    test('the guard eases to 25 % of the whole screen', async () => {
        expect(look(await openPhone(WINDOW))).toEqual([[0.25], false]);
    });

    test.each([
        [{ dim: { intensity: 10 } }, [0.1, 0.15]],
        [{ guard: { guardEnabled: true, mode: 'pattern' } }, [0, 0.06]],
    ])('%j eases to %j', async (settings, expected) => {
        expect(look(await openPhone({ ...GUARD_ON, ...settings }))).toEqual([expected, false]);
    });

    test('the PIN pad has 40 %', async () => {
        expect(look(await openPhone(WINDOW, WITH_PIN))).toEqual([[0.4], false]);
    });

    test.each([{}, WITH_PIN])('the shade has the full cover', async options => {
        const phone = await openPhone(WINDOW, { ...FULL, ...options });
        await phone.act(phone.openShade);
        expect(look(phone)).toEqual([[0.72], true]);
    });

    test('a split screen has the full cover', async () => {
        const phone = await openPhone(WINDOW, WITH_PIN);
        await phone.act(() => phone.send({ type: 'status', status: { ...phone.status, multiWindow: true } }));
        expect(look(phone)).toEqual([[0.72], true]);
    });

    test('Side check has full strength over the whole screen, and leaves other apps their window', async () => {
        const phone = await openPhone(WINDOW);
        const end = await phone.act(phone.app.guard.beginSideCheck);
        expect(look(phone)).toEqual([[0.72], false]);
        await phone.act(phone.goHome);
        expect(look(phone)).toEqual([[0.72], true]);
        await phone.act(() => [phone.openApp(), end()]);
        expect(look(phone)).toEqual([[0.25], false]);
    });
});
