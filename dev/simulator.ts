import { create, useStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import type { BarStyle, InstalledApp } from './activity/contract';
import { createPhone, type PhoneState, realTime } from './phone';
import { keepPhoneData, loadPhoneData, NOTES_KEY, PHONE_KEY } from './saved';
import { iconUri } from './ui/AppIcon';

let installed: InstalledApp;

export const COMPUTER_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The page's one phone. */
export const phone = createPhone(ports => installed.startProcess(ports), {
    dark: matchMedia('(prefers-color-scheme: dark)').matches,
    timeZone: COMPUTER_ZONE,
    ...loadPhoneData(),
    time: realTime(),
    iconFor: iconUri,
});
window.phone = phone;

const stopKeeping = keepPhoneData(phone.store);

export const usePhone = <T>(select: (state: PhoneState) => T) => useStore(phone.store, useShallow(select));

export const usePhoneFields = <Key extends keyof PhoneState>(...keys: Key[]) =>
    usePhone(state => Object.fromEntries(keys.map(key => [key, state[key]])) as Pick<PhoneState, Key>);

/** What the page knows of Sidelong's frame. */
export const useFrame = create<{ app?: InstalledApp; failed?: boolean; barStyle?: BarStyle }>(() => ({}));

interface Notes {
    sentMessages: string[];
    silencedApps: string[];
    stepsDone: string[];
}

/** What the sample apps and the guide remember. */
export const useNotes = create(
    persist<Notes>(() => ({ sentMessages: [], silencedApps: [], stepsDone: [] }), { name: NOTES_KEY }),
);

/** Loading the page is a restart of the phone, after which its owner unlocks it and opens Sidelong. */
export function boot(app: InstalledApp | undefined) {
    useFrame.setState({ app, failed: !app });
    if (app) {
        installed = app;
        phone.reboot();
        phone.unlock();
        phone.openApp();
    }
}

export function factoryReset() {
    stopKeeping();
    [PHONE_KEY, NOTES_KEY].forEach(key => localStorage.removeItem(key));
    location.reload();
}
