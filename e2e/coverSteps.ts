import { PACKAGES } from '../dev/phone';
import type { Simulator } from './fixtures';

/** A button above the cover. */
export const control = (sim: Simulator, name: string) => sim.overlay.getByRole('button', { name, exact: true });

/** Not by way of the launcher, whose icons may lie under a surround that takes touches. */
export const openMessages = (sim: Simulator) => sim.page.evaluate(app => window.phone.openApp(app), PACKAGES.messages);
