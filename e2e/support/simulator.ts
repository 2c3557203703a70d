import { expect, type Locator, type Page } from '@playwright/test';
import type {} from '../../dev/activity/contract';
import type { Reading } from '../../dev/page/Readout';
import { digestPin, type PhoneData, type SimulatedPhone } from '../../dev/phone';
import { SCREEN_HEIGHTS } from '../../dev/phone/state';
import { PHONE_KEY } from '../../dev/saved';
import type { Engine } from '../../src/engine';
import { checked, type DocumentName, type Settings } from '../../src/storage/documents';
import { encode } from '../../src/storage/format';

export interface Setup extends Partial<PhoneData> {
    /** A new install: nothing granted and onboarding to come. Otherwise it is done, and overlay and post are granted. */
    fresh?: boolean;
    settings?: { [Name in DocumentName]?: Partial<Settings[Name]> };
    /** Sets Privacy Lock's PIN, so the app opens locked. */
    pin?: string;
}

function phoneData({ fresh, settings = {}, pin, ...data }: Setup): Partial<PhoneData> {
    const documents = {
        ...settings,
        ...(!fresh && { app: { onboardingDone: true, ...settings.app } }),
        ...(pin && { lock: { pinSet: true, ...settings.lock } }),
    };
    const stored = Object.entries(documents).map(([name, fields]) => [
        name,
        encode(checked(name as DocumentName, fields)),
    ]);
    const method = settings.lock?.method ?? 'none';
    return {
        dark: false,
        timeZone: null,
        granted: fresh ? [] : ['overlay', 'post'],
        pinDigest: pin ? digestPin(pin) : null,
        keys: method === 'none' ? [] : [method],
        height: SCREEN_HEIGHTS[data.width ?? 0],
        ...data,
        stored: { ...Object.fromEntries(stored), ...data.stored },
    };
}

type Section = 'Phone' | 'Motion' | 'Alerts' | 'Apps' | 'System' | 'Faults';

/** The simulator as a person uses it. */
export function simulatorOn(page: Page) {
    const region = (name: string) => page.getByRole('region', { name, exact: true });
    const button = (within: Locator, name: string) => within.getByRole('button', { name, exact: true });
    const screen = region('Phone screen');
    const shade = region('Shade');
    const app = page.frameLocator('iframe[name="sidelong"]');
    const press = (key: 'Back' | 'Home' | 'Recents') => button(screen.getByRole('navigation'), key).click();

    async function controls(section: Section) {
        await region('Controls').getByRole('tab', { name: section }).click();
        return region('Controls').getByRole('tabpanel');
    }

    async function ready() {
        await expect(app.locator('#root').getByRole('button').or(app.getByRole('tab')).first()).toBeVisible({
            timeout: 30_000,
        });
    }

    return {
        page,
        /** Sidelong's own screens. */
        app,
        screen,
        shade,
        overlay: page.getByTestId('overlay'),
        panic: page.getByTestId('panic'),
        tile: page.getByTestId('tile'),
        widget: page.getByTestId('widget'),
        toast: page.getByTestId('toast'),
        /** A dialog of Android's or of a sample app. */
        prompt: screen.getByRole('dialog'),
        /** An open app's window, by the app's name. */
        window: (name: string) => screen.getByRole('region', { name, exact: true }),
        reading: (name: Reading) => page.getByTestId(`reading-${name}`),
        press,
        controls,

        /** Loads the page with Sidelong open. Once for each test. */
        async start(setup: Setup = {}) {
            await page.addInitScript(
                ({ key, data }) => {
                    if (!sessionStorage.getItem(key)) {
                        sessionStorage.setItem(key, 'set up');
                        localStorage.setItem(key, data);
                    }
                },
                { key: PHONE_KEY, data: JSON.stringify(phoneData(setup)) },
            );
            await page.goto('/');
            await ready();
        },
        async reload() {
            await page.reload();
            await ready();
        },
        /** Opens an app from the launcher. */
        async open(name: string) {
            await press('Home');
            await button(region('Launcher'), name).click();
        },
        /** Presses one of the shortcuts under a long press on Sidelong's icon. */
        async launcherShortcut(name: string) {
            await press('Home');
            await button(region('Launcher'), 'Sidelong').hover();
            await page.mouse.down();
            await expect(screen.getByRole('menu')).toBeVisible();
            await page.mouse.up();
            await screen.getByRole('menuitem', { name }).click();
        },
        async openShade() {
            if (!(await shade.isVisible())) {
                await button(screen, 'Notification shade').click();
            }
        },
        unlockPhone: () => button(region('Phone lock screen'), 'Unlock').click(),
        /** On the page of Android's Settings that is open: switches Sidelong on and goes back. */
        async allowInSettings() {
            await screen.getByRole('switch', { name: 'Sidelong' }).check();
            await press('Back');
        },
        /** Presses a button of the control panel. */
        act: async (section: Section, name: string) => button(await controls(section), name).click(),
        toggle: async (section: Section, name: string, on: boolean) =>
            (await controls(section)).getByRole('switch', { name, exact: true }).setChecked(on),
        choose: async (section: Section, name: string, option: string) =>
            (await controls(section))
                .getByRole('radiogroup', { name, exact: true })
                .getByRole('radio', { name: option, exact: true })
                .check(),
        /** Runs in the page, on the phone's model, for what the control panel does not offer. */
        async phone<Result>(run: (phone: SimulatedPhone<Engine>) => Result | Promise<Result>): Promise<Result> {
            return (await page.evaluateHandle(() => window.phone)).evaluate(run);
        },
    };
}

export type Simulator = ReturnType<typeof simulatorOn>;
