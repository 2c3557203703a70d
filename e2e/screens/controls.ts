import type { Locator } from '@playwright/test';
import type { Simulator } from '../fixtures';
import { enterPin } from '../support/steps';

type Name = string | RegExp;

/** Sidelong's controls, found as a screen reader finds them. */
export function controlsOf(sim: Simulator) {
    const by = (role: Parameters<Locator['getByRole']>[0]) => (name: Name) =>
        sim.app.getByRole(role, { name, exact: true });
    const button = by('button');
    return {
        button,
        heading: by('heading'),
        picture: by('img'),
        radio: by('radio'),
        slider: by('slider'),
        tab: by('tab'),
        toggle: by('switch'),
        dialog: sim.app.getByRole('dialog'),
        search: sim.app.getByRole('searchbox'),
        text: (words: Name) => sim.app.getByText(words).filter({ visible: true }),
        /** A part with no role, on the screen in front. */
        part: (id: string) => sim.app.locator(`[data-testid="${id}"]:not([aria-hidden="true"] *)`),
        tap: (name: Name) => button(name).click(),
        enterPin: (pin: string) => enterPin(sim, pin),
        /** Presses in the middle of `target` and moves, without letting go. */
        async pull(target: Locator, dx: number, dy: number, steps = 10) {
            await target.hover();
            const { x, y, width, height } = (await target.boundingBox())!;
            await sim.page.mouse.down();
            await sim.page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps });
        },
        letGo: () => sim.page.mouse.up(),
        settings: () => sim.phone(phone => phone.app.store.getState().settings),
    };
}

export type Controls = ReturnType<typeof controlsOf>;
