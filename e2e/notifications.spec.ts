import { expect, type Setup, test } from './fixtures';
import { appButton, appSwitch, appText, notices } from './support/steps';

const filtering: Setup = {
    granted: ['overlay', 'post', 'listener'],
    settings: { notifications: { filterEnabled: true }, app: { lastTab: 'Notifications' } },
};
const GENERIC = 'Sidelong New notification';

test('the filter works with the app dead, a tap opens the original, and no words are stored', async ({ sim }) => {
    await sim.start(filtering);
    await sim.act('System', 'Kill Sidelong');
    await sim.act('Alerts', 'Message');
    await sim.openShade();
    await expect(notices(sim)).toHaveText([GENERIC]);
    await notices(sim).click();
    await expect(sim.window('Messages')).toBeVisible();
    expect(JSON.stringify(await sim.phone(phone => phone.state.stored))).not.toMatch(/Landlord|two days late/);
});

test('calls, alarms, the system and ongoing notifications get through', async ({ sim }) => {
    await sim.start(filtering);
    for (const kind of ['Alarm', 'System', 'Ongoing', 'Call']) {
        await sim.act('Alerts', kind);
    }
    await sim.openShade();
    await expect(notices(sim)).toHaveText([/Incoming call/, /Backing up/, /Battery low/, /Alarm/]);
});

test('an alarm stays although its summary came first', async ({ sim }) => {
    await sim.start(filtering);
    await sim.act('Alerts', 'Alarm in a group');
    await sim.openShade();
    await expect(notices(sim)).toHaveText([/Leave for the station/, /1 ringing/]);
});

test('each app keeps one stand-in through a kill, and each message of a quiet chat counts', async ({ sim }) => {
    await sim.start(filtering);
    await sim.act('Alerts', 'Bank code');
    await sim.act('Alerts', 'Quiet chat');
    await sim.act('System', 'Kill Sidelong');
    await sim.act('Alerts', 'Quiet chat');
    await sim.openShade();
    await expect(notices(sim)).toHaveText([GENERIC, GENERIC]);
    await notices(sim).last().click();
    await expect(sim.window('Bank')).toBeVisible();
    await sim.open('Sidelong');
    await expect(appText(sim, /^3 hidden today/)).toBeVisible();
});

test('a group, repeated updates and a burst are counted once each, within Android’s limits', async ({ sim }) => {
    await sim.start(filtering);
    for (const kind of ['Group of two', 'Self-updating', 'Self-updating', 'Burst of 30']) {
        await sim.act('Alerts', kind);
    }
    await sim.act('Phone', '+30 s');
    await expect(appText(sim, /^33 hidden today/)).toBeVisible();
    expect(await sim.phone(({ state }) => [state.shade.length, state.droppedPosts])).toEqual([0, 0]);
    await sim.act('Phone', 'A day ahead');
    await expect(appText(sim, /^0 hidden today/)).toBeVisible();
});

test('an app with no launcher icon can be allowed once it has been hidden', async ({ sim }) => {
    await sim.start(filtering);
    await sim.act('Alerts', 'Work profile');
    await sim.app.getByPlaceholder(/^Search/).click();
    for (const name of 'work') {
        await sim.screen.getByRole('button', { name, exact: true }).click();
    }
    await expect(appSwitch(sim, /^Allow/)).toHaveCount(1);
    await sim.press('Back');
    await appSwitch(sim, 'Allow Work Chat').click();
    await sim.act('Alerts', 'Work profile');
    await sim.openShade();
    await expect(notices(sim)).toHaveText([GENERIC, /Manager/]);
});

test('a listener that Android has not bound shows as such, and hides what it missed on reconnecting', async ({
    sim,
}) => {
    await sim.start({ ...filtering, listenerStuck: true });
    await expect(appText(sim, 'Not connected yet')).toBeVisible();
    await sim.act('Alerts', 'Message');
    await sim.toggle('Faults', 'The listener will not bind again', false);
    await appButton(sim, 'Reconnect').click();
    await expect(sim.reading('Listener')).toHaveText('Connected');
    await expect(appText(sim, 'Not connected yet')).toBeHidden();
    await sim.openShade();
    await expect(notices(sim)).toHaveText([GENERIC]);
});

test('a restricted setting is explained, lifted in App info and then granted', async ({ sim }) => {
    await sim.start({ restricted: true, settings: { app: { lastTab: 'Notifications' } } });
    await appButton(sim, 'Open settings').click();
    await sim.screen.getByRole('switch', { name: 'Sidelong' }).click();
    await sim.prompt.getByRole('button', { name: 'OK' }).click();
    await sim.press('Back');
    await expect(appText(sim, /Allow restricted settings/)).toBeVisible();

    await appButton(sim, 'Open App info').click();
    await sim.screen.getByRole('button', { name: 'More options' }).click();
    await sim.screen.getByRole('button', { name: 'Allow restricted settings' }).click();
    await sim.press('Back');
    await appButton(sim, 'Open settings').click();
    await sim.allowInSettings();
    await expect(appSwitch(sim, 'Hide notifications')).toBeVisible();
});
