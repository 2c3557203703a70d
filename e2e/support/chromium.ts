import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

/** The system's own Chromium, so that Playwright downloads none. */
export function chromiumPath({ CHROMIUM_PATH, PATH = '' }: Partial<NodeJS.ProcessEnv> = process.env): string {
    if (CHROMIUM_PATH && !existsSync(CHROMIUM_PATH)) {
        throw new Error(`CHROMIUM_PATH is "${CHROMIUM_PATH}", but there is no such file.`);
    }
    const onPath = NAMES.flatMap(name => PATH.split(delimiter).map(folder => join(folder, name)));
    const found = CHROMIUM_PATH || onPath.find(existsSync);
    if (!found) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome program.');
    }
    return found;
}
