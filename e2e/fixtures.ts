import { test as base, expect } from '@playwright/test';
import { type Simulator, simulatorOn } from './support/simulator';

export { expect };
export type { Setup, Simulator } from './support/simulator';

/** What React's development build and Vite's dev server say to every page. */
const GREETINGS = /Download the React DevTools|^\[vite\] connect/;

/** The engine logs what it catches. A stand-in's failure is a plain Error, so these kinds are bugs. */
const BUGS = /^(Type|Reference|Range)Error/;

/** Every test fails on console noise, a request to another host or a breach of the ports' contracts. */
export const test = base.extend<{ sim: Simulator }>({
    sim: async ({ page, baseURL }, provide) => {
        const noise: string[] = [];
        page.on('pageerror', error => noise.push(`uncaught: ${error.stack}`));
        page.on('console', message => {
            if (!GREETINGS.test(message.text())) {
                noise.push(`console.${message.type()}: ${message.text()}`);
            }
        });
        page.on('request', request => {
            const { protocol, origin } = new URL(request.url());
            if (protocol !== 'data:' && origin !== baseURL) {
                noise.push(`request: ${request.url()}`);
            }
        });
        await provide(simulatorOn(page));
        const { misuse, logged } = await page.evaluate(() => ({
            misuse: window.phone?.state.misuse ?? [],
            logged: window.phone?.state.errors.map(String) ?? [],
        }));
        expect([...noise, ...misuse, ...logged.filter(error => BUGS.test(error))]).toEqual([]);
    },
});
