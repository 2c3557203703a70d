import { PACKAGES, TEST_PIN } from '../../dev/phone';
import type { Tour } from './tours';

export const FAULT_TOURS: Record<string, Tour> = {
    'the lock’s faults': {
        setup: {
            pin: TEST_PIN,
            keys: [],
            autoAnswer: 'cancel',
            settings: { lock: { method: 'biometric' }, app: { lastTab: 'Settings' } },
        },
        async walk(sim, ui, stop) {
            await sim.phone(phone => [
                phone.setFault('secrets', { lagMs: 30_000, fail: true }),
                phone.kill(),
                phone.openApp(),
            ]);
            await stop('Opening Sidelong');
            await sim.phone(phone => phone.skip(30_000));
            await ui.tap('Forgot PIN');
            await stop('This usually passes');
            await sim.phone(phone => [phone.setFault('secrets'), phone.kill(), phone.openApp()]);
            await ui.text('cannot use').waitFor();
            await ui.enterPin(TEST_PIN);
            await stop('Only your PIN works');
            await ui.radio('PIN only').click();
            await stop('To change how Sidelong unlocks');
        },
    },
    'what is down': {
        setup: {
            granted: ['overlay', 'post', 'listener'],
            batteryRestricted: true,
            faults: { overlay: { fail: true }, sensor: { fail: true } },
            stored: { notificationRules: '{"version":1,"rul' },
            settings: {
                guard: { guardEnabled: true },
                tilt: { enabled: true },
                notifications: { filterEnabled: true, hideWhen: 'guarded' },
            },
        },
        async walk(_, ui, stop) {
            await stop('The screen is not covered');
            await ui.toggle('Screen Guard').click();
            await ui.tab('Triggers').click();
            await stop('Try again');
            await ui.tab('Notifications').click();
            await stop('Some settings were damaged');
            await ui.tap('I have set them again');
            await stop('Waiting');
        },
    },
    faults: {
        setup: {
            granted: ['overlay', 'listener'],
            hasAccelerometer: false,
            listenerStuck: true,
            faults: { apps: { fail: true }, storageWrite: { fail: true } },
            settings: {
                guard: { stopReason: 'service' },
                appRules: { rules: { [PACKAGES.bank]: 'always' } },
                notifications: { filterEnabled: true },
            },
        },
        async walk(sim, ui, stop) {
            await stop('would not let Sidelong keep running');
            await ui.tab('Triggers').click();
            await stop('could not be saved');
            await ui.tab('Notifications').click();
            await stop('Not connected yet');
            await ui.text('Apps could not be listed').scrollIntoViewIfNeeded();
            await stop('Apps could not be listed');
            await sim.phone(phone => phone.setFault('apps', { fail: false, lagMs: 60_000 }));
            await ui.button('Try again').first().click();
            await stop('Finding your apps');
        },
    },
};
