import { test as base } from '../fixtures';
import { type Controls, controlsOf } from './controls';

export { expect } from '../fixtures';

export const test = base.extend<{ ui: Controls }>({ ui: ({ sim }, provide) => provide(controlsOf(sim)) });
