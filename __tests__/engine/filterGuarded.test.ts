import { PACKAGES } from '../../dev/phone';
import { count, HOUR, keys, post, rebind, status, step, unbind } from './filtering';
import { EVERYTHING, GUARD_ON, phoneIn } from './phones';

const { mail, messages, photos } = PACKAGES;
const WHILE_GUARDED = { notifications: { filterEnabled: true, hideWhen: 'guarded' } };
/** From 13:00 to 14:00. The phone starts at noon. */
const AFTER_LUNCH = { schedule: { ranges: [{ enabled: true, days: [0, 1, 2, 3, 4, 5, 6], start: 780, end: 840 }] } };

const guardedPhone = settings =>
    phoneIn(messages, { ...WHILE_GUARDED, ...settings }, { granted: EVERYTHING, tileAdded: true });

test('Always is the default, and the choice is stored', async () => {
    const phone = await guardedPhone({ notifications: { filterEnabled: true } });
    expect(status(phone)).toBe('on');
    await phone.act(() => phone.app.filter.setHideWhen('guarded'));
    await phone.restart();
    expect(status(phone)).toBe('waiting');
});

test.each([
    ['the master switch', {}, phone => phone.app.send('on'), phone => phone.app.send('off')],
    ['a shortcut', { app: { shortcutTool: 'pattern' } }, phone => phone.tapTile(), phone => phone.tapTile()],
    ['the schedule', AFTER_LUNCH, phone => phone.advance(HOUR), phone => phone.advance(HOUR)],
])('it hides only while %s has the guard on', async (_, settings, turnOn, turnOff) => {
    const phone = await guardedPhone(settings);
    const statuses = [];
    for (const [key, change] of Object.entries({ before: () => {}, during: turnOn, after: turnOff })) {
        await change(phone);
        await phone.advance(1000);
        await post(phone, mail, { key });
        statuses.push(status(phone));
    }
    expect(statuses).toEqual(['waiting', 'on', 'waiting']);
    expect([keys(phone), count(phone)]).toEqual([['after', 'before'], 1]);
});

test.each([
    ['Pause', phone => phone.app.send('pause')],
    ['a Never app', phone => phone.openApp(photos)],
])('%s does not end it', async (_, lift) => {
    const phone = await guardedPhone({ ...GUARD_ON, appRules: { rules: { [photos]: 'never' } } });
    lift(phone);
    await phone.advance(5000);
    await post(phone, mail);
    expect([phone.visibleScene, status(phone), keys(phone)]).toEqual([null, 'on', []]);
});

test('a range that begins while the phone sleeps hides the first message', async () => {
    const phone = await guardedPhone(AFTER_LUNCH);
    phone.screenOff();
    await phone.advance(1.5 * HOUR);
    await post(phone, mail);
    expect([keys(phone), count(phone)]).toEqual([[], 1]);
});

test('of what the listener missed, only what came while guarded is hidden', async () => {
    const phone = await guardedPhone();
    await unbind(phone);
    await post(phone, mail, { key: 'at home' });
    await step(phone, () => phone.app.send('on'));
    await post(phone, mail, { key: 'on the train' });
    await rebind(phone);
    expect(keys(phone)).toEqual(['at home']);
});

test.each([
    ['the master switch', GUARD_ON],
    ['the schedule', AFTER_LUNCH],
])('a new process hides what came while it was dead and %s had the guard on', async (_, settings) => {
    const phone = await guardedPhone(settings);
    await phone.advance(1.5 * HOUR);
    phone.kill();
    await post(phone, mail, {}, 5000);
    expect([keys(phone), count(phone)]).toEqual([[], 1]);
});
