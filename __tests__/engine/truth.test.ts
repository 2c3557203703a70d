import { PACKAGES } from '../../dev/phone';
import { actionsOf, EVERYTHING, GUARD_ON, phoneIn } from './phones';

const ARMED = { tilt: { enabled: true, baselinePitch: 40 } };

/** Whether each of these says, or shows, that the guard is on. */
const claims = phone => ({
    screen: phone.state.scene !== null,
    switch: phone.protection().cover.switchedOn !== null,
    home: phone.protection().shown.reason === 'guard',
    tile: phone.state.tile.active,
    notification: phone.state.notice?.title === 'Screen Guard is on',
});
const all = value => ({ screen: value, switch: value, home: value, tile: value, notification: value });

test.each([
    ['on', {}, true],
    ['off', GUARD_ON, false],
])('while a slow window turns %s, the switch moves at once and the words wait', async (command, settings, on) => {
    const phone = await phoneIn(PACKAGES.messages, { ...ARMED, ...settings });
    phone.setFault('overlay', { lagMs: 3000 });
    phone.app.send(command);
    await phone.advance(2999);
    expect(claims(phone)).toEqual({ ...all(!on), switch: on });
    await phone.advance(1);
    expect(claims(phone)).toEqual(all(on));
});

test('a window that will not go is said to be there, until a later try removes it', async () => {
    const phone = await phoneIn(PACKAGES.messages, GUARD_ON);
    phone.setFault('overlay', { fail: true });
    await phone.act(() => phone.tapAction('off'));
    expect(claims(phone)).toMatchObject({ screen: true, switch: false, home: true, tile: true });
    expect(phone.state).toMatchObject({
        warning: { title: 'The cover is still showing', actions: [{ command: 'retry' }] },
        tile: { command: 'retry' },
    });
    phone.setFault('overlay');
    await phone.advance(1000);
    expect([claims(phone), phone.state.warning]).toEqual([all(false), null]);
});

test('a Full cover window that was refused just before Off is not said to be there', async () => {
    const phone = await phoneIn(PACKAGES.messages, GUARD_ON, { granted: EVERYTHING });
    phone.setFault('overlay', { fail: true, lagMs: 100 });
    await phone.act(() => phone.app.settings.adjust('dim', { intensity: 50 }));
    phone.tapAction('off');
    await phone.advance(5000);
    expect(claims(phone)).toEqual(all(false));
});

test('with a dim of nothing, every surface says that there is nothing to draw', async () => {
    const phone = await phoneIn(PACKAGES.messages, {
        guard: { guardEnabled: true, mode: 'dim' },
        dim: { intensity: 0 },
    });
    expect(phone.state).toMatchObject({
        scene: null,
        notice: { title: 'Screen Guard has nothing to draw' },
        widget: { detail: 'Nothing to draw' },
    });
    expect([phone.protection().shown.reason, actionsOf(phone)]).toEqual(['nothingToDraw', ['off']]);
});

test('a reading window with a dim of nothing still has its surround to draw', async () => {
    const settings = { guard: { guardEnabled: true, mode: 'dim' }, dim: { intensity: 0 }, cover: { shape: 'window' } };
    const { scene, notice } = (await phoneIn(PACKAGES.messages, settings)).state;
    expect([scene.band !== null, notice.body]).toEqual([true, 'Dim in a reading window']);
});
