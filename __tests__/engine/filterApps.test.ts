import { appFacts, PACKAGES } from '../../dev/phone';
import { MIN_APPS } from '../../dev/phone/apps';
import { listApps, searchApps, withHiddenApps, withMarkedApps } from '../../src/engine/apps/list';
import { count, filtering, post, rules, shade } from './filtering';

const EXTRA = 'com.example.extra3';
const allowList = async phone => withHiddenApps(await phone.app.apps.list(), rules(phone));
const listedAs = async (phone, packageName) => (await allowList(phone)).find(app => app.packageName === packageName);

test('user report: Farhan: a hidden app with no launcher icon is listed and can be allowed', async () => {
    const phone = await filtering();
    await phone.act(() => [phone.notify(PACKAGES.workChat), phone.notify(PACKAGES.bank)]);
    await phone.restart();
    expect(Object.keys(rules(phone))).toEqual([PACKAGES.workChat]);
    const [app] = searchApps(await allowList(phone), 'work');
    await phone.act(() => [phone.app.filter.setAllowed(app, true), phone.notify(PACKAGES.workChat)]);
    expect(shade(phone)).toEqual([PACKAGES.workChat]);
});

test('an uninstalled app leaves the list, and is still allowed if it comes back', async () => {
    const phone = await filtering({}, { appCount: 20 });
    const app = await listedAs(phone, EXTRA);
    await phone.act(() => phone.app.filter.setAllowed(app, true));
    phone.configure({ appCount: MIN_APPS });
    await phone.restart();
    expect(await listedAs(phone, EXTRA)).toBeUndefined();
    phone.configure({ appCount: 20 });
    await post(phone, EXTRA);
    expect(shade(phone)).toEqual([EXTRA]);
});

test('a rule from release 1.0 for an app that is not found stays listed as unknown, until the app posts', async () => {
    const phone = await filtering({ notificationRules: { rules: { [PACKAGES.workChat]: { allowed: true } } } });
    expect(await listedAs(phone, PACKAGES.workChat)).toHaveProperty('launchable', undefined);
    await post(phone, PACKAGES.workChat);
    expect(await listedAs(phone, PACKAGES.workChat)).toMatchObject({ label: 'Work Chat', launchable: false });
    expect(rules(phone)[PACKAGES.workChat].allowed).toBe(true);
});

describe('apps with no launcher icon', () => {
    const iconless = index => `com.example.iconless${index}`;

    test('a burst costs one cancel and one write of each document, and pushes out no allowed app', async () => {
        const phone = await filtering();
        await phone.act(() => phone.app.filter.setAllowed(appFacts(PACKAGES.workChat), true));
        phone.resetCalls();
        await phone.act(() => Array.from({ length: 1000 }, (_, index) => phone.notify(iconless(index))));
        expect([count(phone), phone.calls['gate.cancel'], phone.calls['settings.set']]).toEqual([1000, 1, 2]);
        const remembered = Object.keys(rules(phone));
        expect(remembered).toHaveLength(101);
        expect([remembered[0], remembered.at(-1)]).toEqual([PACKAGES.workChat, iconless(999)]);
    });

    test('arriving singly for 10 s, they are written three times', async () => {
        const phone = await filtering();
        const versions = new Set();
        phone.store.subscribe(({ stored }) => stored.notificationRules && versions.add(stored.notificationRules));
        for (let index = 0; index < 200; index++) {
            await post(phone, iconless(index), {}, 50);
        }
        expect(versions.size).toBe(3);
        expect(Object.keys(phone.storedDocument('notificationRules').rules).at(-1)).toBe(iconless(199));
    });

    test('a choice made before the write is kept', async () => {
        const phone = await filtering();
        await post(phone, iconless(0));
        await post(phone, iconless(1));
        phone.app.filter.setAllowed(appFacts(iconless(1)), true);
        await phone.advance(10_000);
        expect(rules(phone)[iconless(1)].allowed).toBe(true);
    });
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
