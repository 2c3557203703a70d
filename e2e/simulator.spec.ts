import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { appButton, appSlider, drag, guardSwitch, sendMessage } from './support/steps';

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

    const handle = sim.overlay.getByRole('group', { name: 'Reading window handle' });
    const before = (await handle.boundingBox())!;
    await drag(handle, 0, -150);
    expect(Math.abs(before.y - 150 - (await handle.boundingBox())!.y)).toBeLessThan(3);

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

for (const dark of [false, true]) {
    test(`axe finds nothing serious in the ${dark ? 'dark' : 'light'} simulator`, async ({ sim, page }) => {
        await sim.start({ dark, tileAdded: true });
        await sim.press('Home');
        await sim.openShade();
        await expect(sim.shade).toHaveCSS('opacity', '1');
        for (const section of ['Motion', 'Faults'] as const) {
            await sim.controls(section);
            const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
            expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
        }
    });
}
