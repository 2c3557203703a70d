import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { appButton, appSlider, drag, guardSwitch, sendMessage, tapAction } from './support/steps';

test('the stand-in window blocks touches above Android’s limit', async ({ sim }) => {
    await sim.start({ android: 11, settings: { guard: { guardEnabled: true } } });
    await sim.open('Bank');
    // With its events held back, the app keeps the opaque window that Android 11 allowed.
    await sim.choose('Faults', 'Event queue', 'Fails');
    await sim.choose('Phone', 'Android', '16');
    await expect(sim.reading('Touches')).toHaveText('Blocked');
    const key = sim.window('Bank').getByRole('button', { name: '5' });
    await key.click({ force: true });
    await sim.choose('Faults', 'Event queue', 'Works');
    await key.click();
    await expect(sim.window('Bank').getByLabel('1 of 4 digits')).toBeVisible();
});

test('the phone’s data survives a reload, but not a factory reset', async ({ sim }) => {
    await sim.start();
    await sim.choose('Phone', 'Android', '11');
    await sim.open('Messages');
    await sendMessage(sim, 'kept');
    await sim.reload();
    await expect((await sim.controls('Phone')).getByRole('radio', { name: '11' })).toBeChecked();
    await sim.open('Messages');
    await expect(sim.window('Messages')).toContainText('kept');

    await sim.act('System', 'Factory reset');
    await sim.act('System', 'Erase everything');
    await expect(appButton(sim, 'Skip')).toBeVisible();
    await expect((await sim.controls('Phone')).getByRole('radio', { name: '16' })).toBeChecked();
    await sim.open('Messages');
    await expect(sim.window('Messages')).not.toContainText('kept');
});

test('in a small laptop window the whole phone shows, and drags follow the pointer', async ({ sim, page }) => {
    await page.setViewportSize({ width: 1280, height: 640 });
    await sim.start({
        settings: { guard: { guardEnabled: true }, cover: { shape: 'window' }, app: { lastTab: 'Dim' } },
    });
    await expect(sim.screen).toBeInViewport({ ratio: 1 });

    await sim.open('Messages');
    const handle = sim.overlay.getByRole('button', { name: 'Reading window handle' });
    const before = (await handle.boundingBox())!;
    await drag(handle, 0, -150);
    expect(Math.abs(before.y - 150 - (await handle.boundingBox())!.y)).toBeLessThan(3);

    await sim.open('Sidelong');
    await drag(appSlider(sim, 'Intensity'), 1, 0);
    await expect(appSlider(sim, 'Intensity')).toHaveAttribute('aria-valuenow', /^4[4-6]$/);
});

test('in a narrow window the phone and the controls both work', async ({ sim, page }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await sim.start();
    await guardSwitch(sim).click();
    await sim.choose('Phone', 'Rotation', '90°');
    await sim.overlay.scrollIntoViewIfNeeded();
    await expect(sim.overlay).toBeInViewport({ ratio: 0.99 });
});

test('an untouched page with the guard on runs no timer, frame or port call', async ({ sim, page }) => {
    await sim.start({ settings: { guard: { guardEnabled: true } } });
    await sim.open('Messages');
    const session = await page.context().newCDPSession(page);
    await session.send('Performance.enable');
    const work = async () => {
        const { metrics } = await session.send('Performance.getMetrics');
        return JSON.stringify(
            metrics.filter(({ name }) => /^(ScriptDuration|LayoutCount|RecalcStyleCount)$/.test(name)),
        );
    };
    await sim.phone(phone => phone.resetCalls());
    // The status bar's clock ticks once a minute, so one quiet stretch is the proof.
    await expect(async () => {
        const before = await work();
        await page.waitForTimeout(1500);
        expect(await work()).toBe(before);
    }).toPass({ timeout: 15_000 });
    expect(await sim.phone(phone => [phone.calls, phone.pendingTimers])).toEqual([{}, 0]);
});

test('the phone’s clock follows its zone, its hours and a change of the clocks', async ({ sim, page }) => {
    await page.clock.install({ time: Date.UTC(2026, 5, 15, 12) });
    await sim.start();
    const clock = sim.screen.getByRole('button', { name: 'Notification shade' });
    await expect(clock).toHaveText(/^12:0\d$/);
    const zone = (await sim.controls('Phone')).getByRole('combobox', { name: 'Time zone' });
    await zone.selectOption('Asia/Kolkata');
    await expect(clock).toHaveText(/^17:3\d$/);
    await sim.choose('Phone', 'Hours', '12');
    await expect(clock).toHaveText(/^5:3\d$/);
    await zone.selectOption('Europe/London');
    await sim.act('Phone', 'A minute before the clocks change');
    await expect(clock).toHaveText('1:59');
    await sim.act('Phone', '+2 min');
    await expect(clock).toHaveText('1:01');
});

test.describe('on a computer in Tokyo', () => {
    test.use({ timezoneId: 'Asia/Tokyo' });
    test('a new phone takes the computer’s zone', async ({ sim }) => {
        await sim.start({ timeZone: undefined });
        expect(await sim.phone(phone => phone.status.utcOffsetMs)).toBe(9 * 3_600_000);
    });
});

test('both halves of a split screen can be used, and a sign-in sheet lies over an app', async ({ sim }) => {
    await sim.start();
    await sim.act('Apps', 'Bank beside');
    await sim.window('Bank').getByRole('button', { name: '5' }).click();
    await guardSwitch(sim).click();
    await expect(sim.overlay).toBeVisible();
    await expect(sim.window('Bank').getByLabel('1 of 4 digits')).toBeVisible();
    await sim.act('Apps', 'Leave split');
    await expect(sim.window('Bank')).toBeHidden();

    await sim.act('Apps', 'Sign-in sheet');
    await sim.prompt.getByRole('button', { name: 'Not now' }).click();
    await expect(sim.prompt).toBeHidden();
});

test('the navigation bar’s buttons follow the app’s own theme', async ({ sim }) => {
    await sim.start({ settings: { app: { appearance: 'dark' } } });
    const bar = sim.screen.getByRole('navigation');
    await expect(bar).toHaveCSS('color', 'rgb(238, 240, 243)');
    await sim.press('Home');
    await expect(bar).toHaveCSS('color', 'rgb(27, 30, 35)');
});

test('the bars keep their dark icons over the light cover of Sidelong’s light theme', async ({ sim }) => {
    await sim.start({ settings: { guard: { guardEnabled: true } } });
    await expect(sim.overlay).toBeVisible();
    await expect(sim.screen.getByRole('navigation')).toHaveCSS('color', 'rgb(27, 30, 35)');
});

test('the guide ticks off each step as it is done', async ({ sim, page }) => {
    await sim.start();
    const step = page.getByRole('region', { name: 'Try it' }).locator('[aria-current="step"]');
    await expect(step).toContainText('Turn Screen Guard on');
    await guardSwitch(sim).click();
    await sim.open('Messages');
    await sendMessage(sim, 'hi');
    await expect(step).toContainText('Turn it off from the shade');
    await tapAction(sim, 'Off');
    await expect(step).toContainText('Tip or shake the phone');
});

for (const dark of [false, true]) {
    test(`axe finds nothing serious in the ${dark ? 'dark' : 'light'} simulator`, async ({ sim, page }) => {
        await sim.start({ dark, tileAdded: true });
        await sim.press('Home');
        await sim.openShade();
        await expect(sim.shade).toHaveCSS('opacity', '1');
        for (const section of ['Phone', 'Motion', 'Apps', 'Faults'] as const) {
            await sim.controls(section);
            const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
            expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
        }
    });
}
