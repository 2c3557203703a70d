import { appFacts, PACKAGES } from '../../dev/phone';
import { ACCESS, count, filtering, ON, post, shade, status } from './filtering';
import { coldPhone, openPhone } from './phones';

test('hides all but allowed apps, with the app closed', async () => {
    const phone = coldPhone({ ...ON, notificationRules: { rules: { [PACKAGES.mail]: { allowed: true } } } }, ACCESS);
    await phone.act(() => [phone.notify(PACKAGES.mail), phone.notify(PACKAGES.messages)]);
    expect(shade(phone)).toEqual([PACKAGES.mail]);
    expect(phone.state.replacements.map(({ title }) => title)).toEqual(['New notification']);
    expect(count(phone)).toBe(1);
});

test('user report: NotiFilter: the stand-in opens what was hidden', async () => {
    const phone = await filtering();
    const key = await phone.act(() => phone.notify(PACKAGES.bank));
    expect(phone.state.replacements).toMatchObject([{ key, packageName: PACKAGES.bank }]);
});

test('Suppress leaves nothing but the count', async () => {
    const phone = await filtering({ notifications: { filterEnabled: true, hiddenMode: 'suppress' } });
    await phone.act(() => phone.notify(PACKAGES.messages));
    expect([shade(phone), phone.state.replacements, count(phone)]).toEqual([[], [], 1]);
});

test('turning it on leaves what is in the shade', async () => {
    const phone = await openPhone({}, ACCESS);
    await phone.act(() => phone.notify(PACKAGES.messages));
    expect(await phone.act(() => phone.app.filter.setEnabled(true))).toBe(true);
    expect(shade(phone)).toEqual([PACKAGES.messages]);
});

describe('always allowed', () => {
    const ALERTS = 'com.example.cellbroadcastreceiver';
    test.each([
        ['the system', PACKAGES.system, {}],
        ['Settings', PACKAGES.settings, {}],
        ['a built-in service', PACKAGES.keyboard, {}],
        ['the dialer', PACKAGES.dialer, {}],
        ['Sidelong', PACKAGES.sidelong, {}],
        ['emergency alerts', ALERTS, { app: { ...appFacts(ALERTS), preinstalled: true, launchable: true } }],
        ['emergency alerts that cannot be looked up', 'com.google.android.cellbroadcastreceiver', {}],
        ['a call in any app', PACKAGES.messages, { category: 'call' }],
        ['a call by its style', PACKAGES.messages, { callStyle: true }],
        ['an alarm', PACKAGES.clock, { category: 'alarm' }],
        ['a full-screen alert', PACKAGES.clock, { fullScreen: true }],
        ['a player', PACKAGES.cafe, { media: true }],
        ['what cannot be cleared', PACKAGES.mail, { clearable: false }],
    ])('%s', async (_, packageName, facts) => {
        const phone = await filtering();
        await phone.act(() => phone.notify(packageName, facts));
        expect([shade(phone), count(phone)]).toEqual([[packageName], 0]);
    });

    test('an alarm is not taken away with its summary', async () => {
        const phone = await filtering();
        phone.notify(PACKAGES.clock, { category: 'alarm', groupKey: 'alarms' });
        await phone.act(() => phone.notify(PACKAGES.clock, { summary: true, groupKey: 'alarms' }));
        expect(phone.state.shade.map(({ facts }) => facts.category)).toContain('alarm');
    });

    test('but not a downloaded app with an official-sounding name', async () => {
        const phone = await filtering();
        await phone.act(() => phone.notify('com.example.emergency'));
        expect(shade(phone)).toEqual([]);
    });
});

describe('hides nothing, and says why', () => {
    test('while the allow list cannot be read', async () => {
        const phone = await filtering({ notificationRules: { version: 2 } });
        await phone.act(() => phone.notify(PACKAGES.messages));
        expect([status(phone), shade(phone)]).toEqual(['unreadable', [PACKAGES.messages]]);
    });

    test('while the allow list is damaged, which it leaves as it is, until the user has set it again', async () => {
        const notificationRules = '{"version":1,"rules":{"com.example.mail":{"allo';
        const stored = { notifications: JSON.stringify(ON.notifications), notificationRules };
        const phone = await filtering({}, { stored });
        await post(phone, PACKAGES.mail);
        await post(phone, PACKAGES.workChat);
        await phone.restart();
        expect([status(phone), shade(phone)]).toEqual(['damaged', [PACKAGES.workChat, PACKAGES.mail]]);
        expect(phone.state.stored.notificationRules).toBe(notificationRules);

        await phone.act(() => phone.app.filter.setAllowed(appFacts(PACKAGES.mail), true));
        expect([status(phone), shade(phone).length]).toEqual(['damaged', 2]);
        await phone.act(phone.app.settings.acceptDamage);
        expect([status(phone), shade(phone)]).toEqual(['on', [PACKAGES.mail]]);
    });

    test('while it could not post the stand-in', async () => {
        const phone = await filtering();
        await phone.act(() => [phone.revoke('post'), phone.notify(PACKAGES.messages)]);
        expect([status(phone), shade(phone)]).toEqual(['needsPost', [PACKAGES.messages]]);
        expect(phone.app.filter.setEnabled(false)).toBe(true);
    });

    test('while access is revoked or not connected, and asks to be bound again', async () => {
        const phone = await filtering();
        phone.resetCalls();
        await phone.act(() => [phone.configure({ listenerStuck: true }), phone.unbindListener()]);
        expect([status(phone), phone.calls['gate.rebind']]).toEqual(['notConnected', 1]);
        await phone.act(() => [phone.configure({ listenerStuck: false }), phone.app.filter.rebind()]);
        expect(status(phone)).toBe('on');
        await phone.act(() => phone.revoke('listener'));
        expect(status(phone)).toBe('needsAccess');
    });
});

test('generic mode cannot be turned on without the permission to post', async () => {
    const { filter } = (await openPhone({}, { granted: ['listener'] })).app;
    expect(filter.setEnabled(true)).toBe(false);
    expect([filter.setHiddenMode('suppress'), filter.setEnabled(true)]).toEqual([true, true]);
    expect(filter.setHiddenMode('generic')).toBe(false);
});

test('while it is off, the listener sends nothing and the shade is not read', async () => {
    const phone = await openPhone({}, ACCESS);
    expect(phone.calls['gate.readShade']).toBeUndefined();
    phone.setFault('events', { fail: true });
    await post(phone, PACKAGES.mail);
    await phone.act(() => phone.app.filter.setEnabled(true));
    await phone.act(() => phone.setFault('events'));
    await post(phone, PACKAGES.bank);
    expect(shade(phone)).toEqual([PACKAGES.mail]);
});

test('neither words nor keys are stored or logged', async () => {
    const SECRET = '+447700900123';
    const phone = await filtering();
    phone.setFault('gate', { fail: true });
    await post(phone, PACKAGES.workChat, { key: SECRET, groupKey: SECRET, title: SECRET, text: SECRET });
    phone.setFault('gate');
    await phone.advance(10_000);
    expect(count(phone)).toBe(1);
    expect(JSON.stringify([phone.state.stored, phone.state.errors.map(String)])).not.toContain('7700900123');
});
