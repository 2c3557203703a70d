import type { Setup } from '../fixtures';
import { expect, test } from './fixtures';

const onTab = ({ settings, ...setup }: Setup = {}): Setup => ({
    granted: ['overlay', 'post', 'listener'],
    ...setup,
    settings: { app: { lastTab: 'Notifications' }, ...settings },
});
const FILTERING = { notifications: { filterEnabled: true } };

test('user report: ad-silence: coming back without access explains restricted settings', async ({ sim, ui }) => {
    await sim.start(onTab({ granted: [], restricted: true }));
    await expect(ui.text('Allow restricted settings')).toBeHidden();
    await ui.tap('Open settings');
    await sim.press('Back');
    await expect(ui.text('Allow restricted settings')).toBeVisible();
    await ui.tap('Open App info');
    await expect.poll(() => sim.phone(phone => phone.state.page?.kind)).toBe('appInfo');
});

test('turning the filter on first says what it will hide', async ({ sim, ui }) => {
    await sim.start(onTab());
    await ui.toggle('Allow Bank').click();
    await ui.toggle('Hide notifications').click();
    await expect(ui.dialog).toContainText('except from the 1 app you have allowed');
    await ui.tap('Cancel');
    await expect(ui.toggle('Hide notifications')).not.toBeChecked();
    await ui.toggle('Hide notifications').click();
    await ui.tap('Turn on');
    await expect(ui.toggle('Allow Mail')).toContainText('Hidden');
    await ui.toggle('Hide notifications').click();
    await expect(ui.toggle('Allow Mail')).toContainText('Not allowed');
});

test('a double tap on Turn on does nothing to what lies beneath it', async ({ sim, ui }) => {
    await sim.start(onTab());
    const before = await ui.settings();
    const rows = await sim.app.getByRole('switch', { name: /^Allow/ }).all();
    const beneath = await Promise.all(rows.map(row => row.boundingBox()));
    await ui.toggle('Hide notifications').click();
    await ui.button('Turn on').hover();
    const button = (await ui.button('Turn on').boundingBox())!;
    const [x, y] = [button.x + button.width / 3, button.y + button.height - 5];
    expect(beneath.some(row => row && x < row.x + row.width && y > row.y && y < row.y + row.height)).toBe(true);

    await sim.page.mouse.dblclick(x, y, { delay: 60 });
    await expect(ui.dialog).toBeHidden();
    await expect(ui.toggle('Hide notifications')).toBeChecked();
    expect((await ui.settings()).notificationRules).toEqual(before.notificationRules);
});

test('Only while guarded: Home and the tab say that it waits, until the guard is on', async ({ sim, ui }) => {
    await sim.start(onTab());
    await expect(ui.radio('Always')).toBeChecked();
    await ui.radio('Only while guarded').click();
    await ui.toggle('Hide notifications').click();
    await expect(ui.dialog).toContainText('only while the guard is on');
    await ui.tap('Turn on');
    await expect(ui.text('Waiting for the guard')).toBeVisible();
    await expect(ui.toggle('Allow Bank')).toContainText('Not allowed');
    await ui.tab('Home').click();
    await expect(ui.button('Notifications, Waiting, Hides once the guard is on')).toBeVisible();
    await ui.toggle('Screen Guard').click();
    await ui.tap('Notifications, On');
    await expect(ui.toggle('Allow Bank')).toContainText('Hidden');
    await expect(ui.text('Waiting for the guard')).toBeHidden();
});

test('a damaged allow list hides nothing until it has been set again', async ({ sim, ui }) => {
    await sim.start(onTab({ settings: FILTERING, stored: { notificationRules: '{"version":1,"rul' } }));
    await expect(ui.text('No notification is hidden until you have')).toBeVisible();
    await ui.toggle('Allow Bank').click();
    await expect(ui.toggle('Allow Café')).toContainText('Not allowed');
    await ui.tap('I have set them again');
    await expect(ui.toggle('Allow Café')).toContainText('Hidden');
});

test('while Android refuses to hide, the tab says so, and stops once it works', async ({ sim, ui }) => {
    await sim.start(onTab({ settings: FILTERING }));
    await sim.phone(phone => [phone.setFault('gate', { fail: true }), phone.notify('com.example.mail')]);
    await expect(ui.text('Some notifications may still show')).toBeVisible();
    await expect(ui.button('Try again')).toBeVisible();
    await sim.phone(phone => [phone.setFault('gate'), phone.advance(20_000)]);
    await expect(ui.text('1 hidden today')).toBeVisible();
    await expect(ui.text('Some notifications may still show')).toBeHidden();
});

test('an uninstalled app is no longer listed, or counted as allowed', async ({ sim, ui }) => {
    await sim.start(onTab({ appCount: 20 }));
    await ui.search.fill('open fitness');
    await ui.toggle('Allow Open Fitness').click();
    await sim.press('Home');
    await sim.phone(phone => phone.configure({ appCount: 11 }));
    await sim.open('Sidelong');
    await expect(ui.heading('No app has that name')).toBeVisible();
    await ui.toggle('Hide notifications').click();
    await expect(ui.dialog).toContainText('You have allowed no apps yet');
});

test('“New notification” is refused without the permission to post', async ({ sim, ui }) => {
    await sim.start(onTab({ granted: ['listener'] }));
    await ui.toggle('Hide notifications').click();
    await ui.tap('Turn on');
    await expect(ui.button('Grant')).toBeInViewport();
    await ui.tap('Cancel');
    await ui.radio('Suppress fully').click();
    await ui.radio('“New notification”').click();
    await expect(ui.button('Grant')).toBeInViewport();
    expect((await ui.settings()).notifications).toMatchObject({ filterEnabled: false, hiddenMode: 'suppress' });
});

test('each thing that keeps the filter from working is named', async ({ sim, ui }) => {
    await sim.start(onTab({ settings: FILTERING, listenerStuck: true }));
    await expect(ui.text('Not connected yet')).toBeVisible();
    await sim.phone(phone => phone.resetCalls());
    await ui.tap('Reconnect');
    expect(await sim.phone(phone => phone.calls['gate.rebind'])).toBe(1);
    await sim.phone(phone => phone.revoke('listener'));
    await expect(ui.heading('Notification access was turned off')).toBeVisible();
    await sim.phone(phone => {
        phone.configure({ listenerStuck: false });
        phone.grant('listener');
        phone.revoke('post');
    });
    await sim.open('Sidelong');
    await expect(ui.text('hides nothing')).toBeVisible();
});

test('search ignores case, accents and stray spaces', async ({ sim, ui }) => {
    await sim.start(onTab());
    const rows = sim.app.getByRole('switch', { name: /^Allow/ });
    await ui.search.pressSequentially('  CAFE ');
    await expect(rows).toHaveCount(1);
    await expect(ui.toggle('Allow Café')).toBeInViewport();
    await ui.tap('Clear search');
    await expect(ui.toggle('Allow Bank')).toBeVisible();
    await ui.search.fill('phone');
    await expect(ui.text('Always allowed')).toHaveCount(1);
    await expect(rows).toHaveCount(0);
});

test('user report: Farhan: a hidden app with no launcher icon appears and can be allowed', async ({ sim, ui }) => {
    await sim.start(onTab({ settings: FILTERING }));
    await sim.phone(phone => phone.notify('com.example.workchat'));
    await expect(ui.text('1 hidden today')).toBeVisible();
    await ui.search.fill('work');
    await ui.toggle('Allow Work Chat').click();
    await expect(ui.toggle('Allow Work Chat')).toBeChecked();
});

test('each app links to its own notification settings', async ({ sim, ui }) => {
    await sim.start(onTab());
    await ui.tap('Notification settings for Bank');
    await expect
        .poll(() => sim.phone(phone => phone.state.page))
        .toEqual({ kind: 'notifications', packageName: 'com.example.bank' });
});

test('of 5,000 apps, only those near the screen are drawn or asked for icons', async ({ sim, ui }) => {
    await sim.start(onTab({ appCount: 5000 }));
    await expect(ui.toggle('Allow Bank').locator('img')).toBeAttached();
    expect(await sim.app.getByRole('switch').count()).toBeLessThan(40);
    expect(await sim.phone(phone => phone.calls['apps.icon'])).toBeLessThan(40);
});

test('a list that failed to load can be tried again', async ({ sim, ui }) => {
    await sim.start(onTab({ faults: { apps: { fail: true } } }));
    await expect(ui.heading('Apps could not be listed')).toBeVisible();
    await sim.phone(phone => phone.setFault('apps', { fail: false }));
    await ui.tap('Try again');
    await expect(ui.toggle('Allow Bank')).toBeVisible();
});
