import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/support/chromium';

const port = process.env.SIMULATOR_PORT ?? '4173';
const url = `http://localhost:${port}`;

export default defineConfig({
    testDir: 'e2e',
    outputDir: `test-results/${port}`,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 60_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        baseURL: url,
        // Room for the largest phone, either way up, at one pixel to the dp.
        viewport: { width: 1720, height: 960 },
        // Emulation would override the theme that the simulated phone gives the app's frame.
        colorScheme: null,
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: chromiumPath() },
    },
    webServer: {
        // A bundle loads several times faster than the dev server's modules. This one keeps React's warnings.
        command: 'vite build --mode development --minify false --logLevel warn && vite preview --strictPort',
        env: { SIMULATOR_PORT: port, NODE_ENV: 'development' },
        url,
    },
});
