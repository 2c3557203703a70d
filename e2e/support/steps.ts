import { expect, type Locator } from '@playwright/test';
import type { Simulator } from './simulator';

type Name = string | RegExp;

export const appButton = (sim: Simulator, name: Name) => sim.app.getByRole('button', { name, exact: true });
export const appSwitch = (sim: Simulator, name: Name) => sim.app.getByRole('switch', { name });
export const appRadio = (sim: Simulator, name: Name) => sim.app.getByRole('radio', { name, exact: true });
export const appSlider = (sim: Simulator, name: Name) => sim.app.getByRole('slider', { name, exact: true });
export const appText = (sim: Simulator, text: Name) => sim.app.getByText(text).filter({ visible: true }).first();
export const guardSwitch = (sim: Simulator) => appSwitch(sim, 'Screen Guard');
export const lockScreen = (sim: Simulator) => sim.app.getByRole('heading', { name: 'Sidelong is locked' });
export const notices = (sim: Simulator) => sim.shade.getByRole('article');

export const openTab = (sim: Simulator, name: string) => sim.app.getByRole('tab', { name }).click();

/** Moves a slider with the arrow keys. */
export async function slide(sim: Simulator, name: string, value: number) {
    const slider = appSlider(sim, name);
    const distance = value - Number(await slider.getAttribute('aria-valuenow'));
    await slider.focus();
    for (let step = 0; step < Math.abs(distance); step++) {
        await sim.page.keyboard.press(distance > 0 ? 'ArrowRight' : 'ArrowLeft');
    }
    await expect(slider).toHaveAttribute('aria-valuenow', String(value));
}

export async function tapDigits(pad: Pick<Locator, 'getByRole'>, digits: string) {
    for (const name of digits) {
        await pad.getByRole('button', { name, exact: true }).click();
    }
}

export async function enterPin(sim: Simulator, pin: string) {
    await tapDigits(sim.app, pin);
    await appButton(sim, 'Confirm').click();
}

/** Taps a button on Sidelong's notification. On Android 16 that closes the shade. */
export async function tapAction(sim: Simulator, name: string) {
    await sim.openShade();
    await notices(sim).getByRole('button', { name, exact: true }).click();
}

/** Proves that touches reach Messages, by writing a word on the on-screen keyboard and sending it. */
export async function sendMessage(sim: Simulator, word: string) {
    const messages = sim.window('Messages');
    await messages.getByRole('textbox').click();
    for (const name of [...word, 'Enter']) {
        await sim.screen.getByRole('group', { name: 'Keyboard' }).getByRole('button', { name, exact: true }).click();
    }
    await expect(messages.getByRole('listitem').last()).toHaveText(word);
}

export async function drag(target: Locator, right: number, down: number) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    const { mouse } = target.page();
    await mouse.down();
    await mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 6 });
    await mouse.up();
}

export async function swipeAway(sim: Simulator) {
    await sim.press('Recents');
    await drag(sim.screen.getByRole('button', { name: 'Open Sidelong' }), 0, -120);
    await expect(sim.reading('Process')).toHaveText('No Activity');
}

export const doubleTapPanic = (sim: Simulator) => sim.panic.dblclick({ position: { x: 60, y: 90 } });

/**
 * Stops time, so that a slow machine cannot spoil a test of timing; `page.clock.runFor` then moves it.
 * Call `page.clock.install` before `start`.
 */
export async function stopTime({ page }: Simulator) {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}
