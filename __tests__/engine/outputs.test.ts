import { PACKAGES } from '../../dev/phone';
import { OBSTACLES } from '../../src/constants/shell';
import { GUARD_ON, openPhone, phoneIn, WITH_PIN } from './phones';
import { ALL_ON, expectRunning } from './running';

const { messages } = PACKAGES;

test('a service that Android demotes for only a moment is started again', async () => {
    const phone = await phoneIn(messages, ALL_ON);
    phone.configure({ batteryRestricted: true });
    phone.configure({ batteryRestricted: false });
    expect(phone.state.notice).toBeNull();
    await phone.advance(1000);
    expectRunning(phone);
});

test('the notification of a service that has started never says that it cannot', async () => {
    const phone = await phoneIn(messages, GUARD_ON, { faults: { service: { fail: true } } });
    const bodies = new Set();
    phone.store.subscribe(({ notice }) => notice && bodies.add(notice.body));
    phone.setFault('service');
    await phone.advance(1000);
    expect([...bodies]).toEqual(['Dim + Pattern']);
});

test('a warning that could not be posted is posted later', async () => {
    const phone = await phoneIn(messages, GUARD_ON);
    phone.setFault('warning', { fail: true });
    await phone.act(() => phone.revoke('overlay'));
    expect(phone.state.warning).toBeNull();
    phone.setFault('warning');
    await phone.advance(1000);
    expect(phone.state.warning.title).toBe(OBSTACLES.permission.title);
});

test('a widget that could not be redrawn is redrawn later', async () => {
    const phone = await phoneIn(messages, GUARD_ON);
    phone.setFault('shortcuts', { fail: true });
    await phone.act(() => phone.tapAction('off'));
    expect(phone.state.widget.active).toBe(true);
    phone.setFault('shortcuts');
    await phone.advance(1000);
    expect(phone.state.widget.active).toBe(false);
});

test('a cover that is lost in a redraw is no longer claimed', async () => {
    const phone = await phoneIn(messages, GUARD_ON);
    phone.setFault('overlay', { fail: true });
    await phone.act(() => phone.app.send('darker'));
    expect(phone.state).toMatchObject({
        scene: null,
        notice: { title: OBSTACLES.show.title },
        tile: { active: false },
    });
});

test.each([
    ['opens Sidelong itself when Off needs the PIN', WITH_PIN, true],
    ['opens nothing when there is no PIN', {}, false],
])('a lit tile %s', async (_, options, opensApp) => {
    const phone = await phoneIn(messages, GUARD_ON, options);
    expect(phone.state.tile).toMatchObject({ active: true, opensApp });
});

describe('with the guard off and a part that keeps failing', () => {
    async function failingPhone(part) {
        const phone = await phoneIn(messages, { tilt: ALL_ON.tilt }, { faults: { [part]: { fail: true } } });
        await phone.advance(1000);
        expect(phone.protection().obstacles).toEqual([part]);
        return phone;
    }

    test.each(['sensor', 'service'])('the tile still switches the guard on: %s', async part => {
        const phone = await failingPhone(part);
        await phone.act(() => phone.tapTile());
        expect(phone.visibleScene.fill.ground.alpha).toBeGreaterThan(0);
    });

    test('the tries at the sensor end when its trigger is switched off', async () => {
        const phone = await failingPhone('sensor');
        await phone.act(() => phone.app.tilt.setEnabled(false));
        expect([phone.pendingTimers, phone.state.alarmAt]).toEqual([0, null]);
    });
});

test.each([
    ['panic', 50],
    ['tilt', 10],
])('the %s readings run the sensor only while Sidelong is seen', async (trigger, rate) => {
    const phone = await openPhone();
    await phone.act(() => phone.app[trigger].watch(() => {}));
    expect(phone.state.sensorRate).toBe(rate);
    await phone.act(() => phone.goHome());
    expect(phone.state.sensorRate).toBeNull();
});

test.each([
    ['dark', false, true],
    ['light', true, false],
    ['system', true, true],
    ['system', false, false],
])('the navigation bar suits the %s appearance when the system’s dark theme is %s', async (appearance, dark, bar) => {
    const phone = await openPhone({ app: { appearance } }, { dark });
    expect(phone.state.appDark).toBe(bar);
});
