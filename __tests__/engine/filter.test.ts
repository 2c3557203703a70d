import { appFacts, PACKAGES } from '../../dev/phone';
import { listApps, searchApps, withHiddenApps, withMarkedApps } from '../../src/engine/apps/list';
import { filterStatus } from '../../src/engine/notifications/select';
import { coldPhone, openPhone } from './phones';

const ACCESS = { granted: ['post', 'listener'] };
const ON = { notifications: { filterEnabled: true } };

const filtering = (settings = {}, options = {}) => openPhone({ ...ON, ...settings }, { ...ACCESS, ...options });
const count = phone => phone.engineState().settings.notifications.hiddenToday;
const shade = phone => phone.state.shade.map(({ facts }) => facts.app.packageName);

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

describe('counting', () => {
    const SUMMARY = { key: 'summary', groupKey: 'inbox', summary: true };
    const child = key => ({ key, groupKey: 'inbox' });

    test.each([
        ['a summary, then its child', [SUMMARY, child('a')], 1],
        ['a child, then its summary', [child('a'), SUMMARY], 1],
        ['a summary alone', [SUMMARY], 1],
        ['two messages, each with the summary', [SUMMARY, child('a'), SUMMARY, child('b')], 2],
    ])('%s', async (_, posts, expected) => {
        const phone = await filtering();
        await phone.act(() => posts.forEach(facts => phone.notify(PACKAGES.mail, facts)));
        expect([shade(phone), count(phone)]).toEqual([[], expected]);
    });

    test.each([
        ['every second', 1000, {}],
        ['every minute with the same time', 60_000, { when: 5 }],
        ['every minute, asking to alert once', 60_000, { alertsOnce: true }],
    ])('user report: NotiFilter: a notification that updates itself %s counts once', async (_, gap, facts) => {
        const phone = await filtering();
        for (let i = 0; i < 100; i++) {
            phone.notify(PACKAGES.cafe, { key: 'order', ...facts });
            await phone.advance(gap);
        }
        expect([shade(phone), phone.state.replacements.length, count(phone)]).toEqual([[], 1, 1]);
    });

    test('a later message in the same conversation counts again', async () => {
        const phone = await filtering();
        phone.notify(PACKAGES.messages, { key: 'chat' });
        await phone.advance(20_000);
        await phone.act(() => phone.notify(PACKAGES.messages, { key: 'chat' }));
        expect(count(phone)).toBe(2);
    });

    test('starts again at local midnight', async () => {
        const phone = await filtering();
        await phone.act(() => phone.notify(PACKAGES.messages));
        await phone.act(() => phone.shiftClock(12 * 3_600_000 - 1));
        expect(count(phone)).toBe(1);
        await phone.act(() => phone.shiftClock(1));
        expect(count(phone)).toBe(0);
    });

    test('a notification that could not be cancelled is neither counted nor replaced', async () => {
        const phone = await filtering({}, { faults: { gate: { fail: true } } });
        await phone.act(() => phone.notify(PACKAGES.messages));
        expect([count(phone), phone.calls['gate.post'], phone.state.errors.length]).toEqual([0, undefined, 1]);
    });
});

test("a burst stays under Android's limits, and the latest is never lost", async () => {
    const phone = await filtering();
    let key;
    for (let i = 0; i < 600; i++) {
        key = phone.notify(`com.example.extra${i % 60}`);
        await phone.advance(10);
    }
    await phone.advance(15_000);
    expect([count(phone), phone.state.droppedPosts, phone.pendingTimers]).toEqual([600, 0, 0]);
    expect(phone.state.replacements).toHaveLength(20);
    expect(phone.state.replacements.map(each => each.key)).toContain(key);
});

describe('hides nothing, and says why', () => {
    test('while the allow list cannot be read', async () => {
        const phone = await filtering({ notificationRules: { version: 2 } });
        await phone.act(() => phone.notify(PACKAGES.messages));
        expect([filterStatus(phone.engineState()), shade(phone)]).toEqual(['unreadable', [PACKAGES.messages]]);
    });

    test('while it could not post the stand-in', async () => {
        const phone = await filtering();
        await phone.act(() => [phone.revoke('post'), phone.notify(PACKAGES.messages)]);
        expect([filterStatus(phone.engineState()), shade(phone)]).toEqual(['needsPost', [PACKAGES.messages]]);
        expect(phone.app.filter.setEnabled(false)).toBe(true);
    });

    test('while access is revoked or not connected, and asks to be bound again', async () => {
        const phone = await filtering();
        await phone.act(() => [phone.configure({ listenerStuck: true }), phone.unbindListener()]);
        expect([filterStatus(phone.engineState()), phone.calls['gate.rebind']]).toEqual(['notConnected', 2]);
        await phone.act(() => [phone.configure({ listenerStuck: false }), phone.app.filter.rebind()]);
        expect(filterStatus(phone.engineState())).toBe('on');
        await phone.act(() => phone.revoke('listener'));
        expect(filterStatus(phone.engineState())).toBe('needsAccess');
    });
});

test('generic mode cannot be turned on without the permission to post', async () => {
    const { filter } = (await openPhone({}, { granted: ['listener'] })).app;
    expect(filter.setEnabled(true)).toBe(false);
    expect([filter.setHiddenMode('suppress'), filter.setEnabled(true)]).toEqual([true, true]);
    expect(filter.setHiddenMode('generic')).toBe(false);
});

describe('the app list', () => {
    test('user report: Farhan: a hidden app with no launcher icon is listed and can be allowed', async () => {
        const phone = await filtering();
        await phone.act(() => [phone.notify(PACKAGES.workChat), phone.notify(PACKAGES.bank)]);
        await phone.restart();
        const { rules } = phone.engineState().settings.notificationRules;
        expect(Object.keys(rules)).toEqual([PACKAGES.workChat]);
        const [app] = searchApps(withHiddenApps(await phone.app.apps.list(), rules), 'work');
        await phone.act(() => [phone.app.filter.setAllowed(app, true), phone.notify(PACKAGES.workChat)]);
        expect(shade(phone)).toEqual([PACKAGES.workChat]);
    });

    const LABELS = ['Zoo', 'Café', 'Éco Maps', 'Straße', 'İş Bankası', 'Wi-Fi', 'Chef’s', '微信', 'C++ (beta)'];
    const APPS = listApps(LABELS.map((label, i) => ({ ...appFacts(`com.example.n${i}`), label })));

    test.each([
        ['  CAFE ', ['Café']],
        ['cafe\u0301', ['Café']],
        ['maps\u00a0 eco', ['Éco Maps']],
        ['ecomaps', ['Éco Maps']],
        ['strasse', ['Straße']],
        ['is bankasi', ['İş Bankası']],
        ['wifi', ['Wi-Fi']],
        ["chef's", ['Chef’s']],
        ['微', ['微信']],
        ['++ (', ['C++ (beta)']],
        ['nothing', []],
    ])('searching for %j finds %j', (query, labels) => {
        expect(searchApps(APPS, query).map(app => app.label)).toEqual(labels);
    });

    test('is sorted without regard to accents, and blank searches keep it whole', () => {
        expect(APPS.slice(1, 4).map(app => app.label)).toEqual(['Café', 'Chef’s', 'Éco Maps']);
        expect(searchApps(APPS, '  ')).toBe(APPS);
    });

    test('keeps a private app that has been uninstalled', () => {
        expect(withMarkedApps([], { 'com.example.gone': 'always' })).toMatchObject([{ label: 'com.example.gone' }]);
    });
});
