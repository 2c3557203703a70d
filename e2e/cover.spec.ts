import { PACKAGES, PERMISSIONS } from '../dev/phone';
import { openMessages } from './coverSteps';
import { expect, test } from './fixtures';
import { evenly, measureAlpha } from './support/pixels';
import { appButton, appRadio, appSwitch, drag, sendMessage, tapDigits } from './support/steps';

const guarded = { guard: { guardEnabled: true, mode: 'dim' }, dim: { intensity: 60 } } as const;

test('the reading window is dragged over Messages while typing still works', async ({ sim }) => {
    await sim.start({ settings: { ...guarded, cover: { shape: 'window' } } });
    await sim.open('Messages');
    const highAndMiddle = async () => [await measureAlpha(sim, [0.22, 0.26]), await measureAlpha(sim, [0.48, 0.52])];
    expect(await highAndMiddle()).toEqual([evenly(0.8), evenly(0.6)]);

    await sendMessage(sim, 'hi');
    await drag(sim.overlay.getByRole('button', { name: 'Reading window handle' }), 0, -200);
    expect(await highAndMiddle()).toEqual([evenly(0.6), evenly(0.8)]);
    await sim.page.keyboard.type('still typing\n');
    await expect(sim.window('Messages').getByRole('listitem').last()).toHaveText('still typing');

    await sim.reload();
    await sim.open('Messages');
    expect(await highAndMiddle()).toEqual([evenly(0.6), evenly(0.8)]);
});

test('the handle changes edge, obeys a screen reader and stays on a turned screen', async ({ sim }) => {
    await sim.start({ settings: { ...guarded, cover: { shape: 'window' } } });
    await sim.open('Messages');
    const handle = sim.overlay.getByRole('button', { name: 'Reading window handle' });
    const place = async () => {
        const box = (await handle.boundingBox())!;
        const screen = (await sim.screen.boundingBox())!;
        return {
            right: (box.x + box.width - screen.x) / screen.width,
            bottom: (box.y + box.height - screen.y) / screen.height,
        };
    };
    await drag(handle, -250, 0);
    const across = await place();
    expect(across.right).toBeLessThan(0.3);
    await sim.overlay.getByRole('button', { name: 'Move up' }).press('Enter');
    expect((await place()).bottom).toBeLessThan(across.bottom);

    await drag(handle, 280, 380);
    await sim.choose('Phone', 'Rotation', '90°');
    const turned = await place();
    expect(turned.right).toBeGreaterThan(0.75);
    expect(Math.max(turned.right, turned.bottom)).toBeLessThanOrEqual(1);
});

test('the Black surround takes a tap and brings the band there, and leaves navigation alone', async ({ sim }) => {
    await sim.start({ settings: { ...guarded, cover: { shape: 'blackout' } } });
    await openMessages(sim);
    expect(await measureAlpha(sim, [0.1, 0.3])).toEqual(evenly(0.92));
    expect(await measureAlpha(sim, [0.48, 0.52])).toEqual(evenly(0.6));

    const draft = sim.window('Messages').getByRole('textbox');
    // Forced, because the black lies over it.
    await draft.click({ force: true });
    await expect(draft).not.toBeFocused();
    expect(await measureAlpha(sim, [0.86, 0.93])).toEqual(evenly(0.6));
    expect(await measureAlpha(sim, [0.48, 0.52])).toEqual(evenly(0.92));
    await draft.click();
    await expect(draft).toBeFocused();

    await sim.press('Home');
    await expect(sim.window('Messages')).toBeHidden();
    await sim.openShade();
    await expect(sim.shade).toBeVisible();
});

test('a call can be answered and ended under the Black surround', async ({ sim }) => {
    await sim.start({ settings: { ...guarded, cover: { shape: 'blackout', bandPosition: 0 } } });
    await sim.press('Home');
    await sim.phone(phone => phone.ring());
    await sim.screen.getByRole('button', { name: 'Answer' }).click();
    await sim.screen.getByRole('button', { name: 'End call' }).click();
    await expect(sim.page.getByTestId('surround')).toHaveCount(2);
});

test('a bank that hides overlays hides the ordinary guard, but not Full cover', async ({ sim }) => {
    await sim.start({ settings: guarded });
    await sim.toggle('System', 'Bank hides overlays', true);
    await sim.open('Bank');
    expect(await measureAlpha(sim)).toEqual(evenly(0));

    await sim.open('Sidelong');
    await appButton(sim, /^Cover/).click();
    await appSwitch(sim, 'Full cover').click();
    await appButton(sim, 'Agree').click();
    await sim.allowInSettings();
    await sim.open('Bank');
    expect(await measureAlpha(sim)).toEqual(evenly(0.6));
    await tapDigits(sim.window('Bank'), '1397');
    await expect(sim.window('Bank')).toContainText('Current account');

    await sim.open('Sidelong');
    await appSwitch(sim, 'Full cover').click();
    await expect(sim.reading('Window')).toHaveText('App overlay');
    await sim.press('Home');
    expect(await measureAlpha(sim)).toEqual(evenly(0.6));
});

test('opening a private app turns the guard on, and leaving turns it off', async ({ sim }) => {
    await sim.start({ granted: PERMISSIONS });
    await appButton(sim, /^Cover/).click();
    await appButton(sim, /^Private apps/).click();
    await appButton(sim, /^Bank/).click();
    await appRadio(sim, /^Always guard/).click();
    await expect(sim.overlay).toBeHidden();
    await sim.open('Bank');
    expect((await measureAlpha(sim)).least).toBeGreaterThan(0.5);
    await sim.press('Home');
    await expect(sim.overlay).toBeHidden();
});

test('the keyboard, the shade and a dialog do not count as leaving a private app', async ({ sim }) => {
    const rules = { [PACKAGES.messages]: 'always', [PACKAGES.photos]: 'always' } as const;
    await sim.start({ granted: PERMISSIONS, settings: { appRules: { rules } } });
    const expectStillCovered = async () => {
        await sim.phone(phone => phone.skip(5000));
        await expect(sim.overlay).toBeVisible();
    };
    await sim.open('Messages');
    await sendMessage(sim, 'ok');
    await expectStillCovered();
    await sim.openShade();
    await expectStillCovered();
    await sim.open('Photos');
    await sim.screen.getByRole('button', { name: 'Photo 3' }).click();
    await sim.screen.getByRole('button', { name: 'Share' }).click();
    await expectStillCovered();

    await sim.toggle('System', 'Accessibility service', false);
    await expect(sim.toast).toHaveText(/private apps are not guarded/);
});

test('Full cover lifts for a Never guard app and for the phone’s lock screen', async ({ sim }) => {
    const appRules = { rules: { [PACKAGES.photos]: 'never' } } as const;
    await sim.start({ granted: PERMISSIONS, settings: { ...guarded, appRules } });
    await sim.open('Photos');
    await expect(sim.overlay).toBeHidden();
    await sim.press('Home');
    await expect(sim.overlay).toBeVisible();
    await sim.page.getByRole('button', { name: 'Power button' }).click();
    await sim.screen.getByRole('button', { name: 'Tap to wake' }).click();
    await expect(sim.overlay).toBeHidden();
    await sim.unlockPhone();
    await expect(sim.overlay).toBeVisible();
});
