import { TEST_PIN, WRONG_PIN } from '../../dev/phone';
import type { Setup, Simulator } from '../fixtures';
import type { Controls } from './controls';

export interface Tour {
    setup: Setup;
    /** `stop` waits for some words that only that state shows, then has the screen inspected. */
    walk(sim: Simulator, ui: Controls, stop: (words: string) => Promise<void>): Promise<void>;
}

/** With `FAULT_TOURS`, these reach every screen and every state of one. */
export const TOURS: Record<string, Tour> = {
    'a new install': {
        setup: { fresh: true, hasFingerprint: false },
        async walk(sim, ui, stop) {
            for (const card of ['Your screen is for your eyes', 'with a tilt or a shake', 'so it has limits']) {
                await stop(card);
                await ui.tap('Next');
            }
            await stop('Not allowed yet');
            await ui.tap('Grant');
            await sim.press('Back');
            await stop('Allow restricted settings');
            await ui.tap('Skip');
            await ui.tap('Skip');
            await sim.phone(phone => phone.grant('post'));
            await ui.tap('Next');
            await stop('Pick your cover');
            await ui.tap('Finish');
            await stop('Your screen is not guarded');
            await ui.tab('Triggers').click();
            await stop('Off: needs permission');
            await ui.tab('Notifications').click();
            await stop('Notification access is needed');
            await ui.tab('Settings').click();
            await stop('Biometric needs a fingerprint');
        },
    },
    'the guard': {
        setup: {},
        async walk(sim, ui, stop) {
            await stop('Your screen is not guarded');
            await ui.tap(/^Mode/);
            await stop('An even, darker layer');
            await ui.tap('Cancel');
            await ui.tab('Patterns').click();
            await stop('Break up text for nearby eyes');
            await ui.tab('Dim').click();
            await stop('Darker than the system allows');
            await ui.slider('Intensity').press('End');
            await ui.tap(/^Side check/);
            await stop('New code');
            await ui.slider('Intensity').press('Home');
            await sim.press('Back');
            await ui.tab('Triggers').click();
            await stop('from your reading angle');
            await ui.tap('Try a shake');
            await stop('Shake back and forth');
            await ui.tab('Home').click();
            await ui.toggle('Screen Guard').click();
            await stop('Your screen is guarded');
            await ui.tap('Pause for 2 minutes');
            await stop('Comes back by itself');
        },
    },
    'cover and apps': {
        setup: { granted: ['overlay', 'post', 'listener'] },
        async walk(sim, ui, stop) {
            await ui.tap(/^Cover/);
            await stop('What is covered, and where');
            await ui.radio('Reading window').click();
            await stop('Drag to resize');
            await ui.radio('Black').click();
            await ui.toggle('Edge tab').click();
            await stop('Around the window');
            await ui.toggle('Full cover').click();
            await stop('What it learns');
            await ui.tap('No thanks');
            await ui.tap(/^Private apps/);
            await ui.search.fill('bank');
            await ui.search.press('Enter');
            await ui.tap('Bank');
            await stop('Covered whenever it is in front');
            await ui.radio('Always guard').click();
            await stop('Your private apps are not guarded');
            await ui.tap('Cover for Bank, Usual cover');
            await ui.radio('Its own cover').click();
            await stop('the quick controls adjust this cover');
            await ui.tap('Back');
            await ui.tap('Clear all rules');
            await stop('Clear all rules?');
            await ui.tap('Cancel');
            await sim.press('Back');
            await sim.press('Back');
            await ui.tab('Patterns').click();
            await stop('The reading window has no pattern');
            await ui.tab('Notifications').click();
            await stop('Allowed apps show as usual');
            await ui.toggle('Hide notifications').click();
            await stop('Hide notifications?');
            await ui.tap('Turn on');
            await ui.search.fill('o');
            await stop('Always allowed');
            await ui.search.fill('zzz');
            await stop('No app has that name');
        },
    },
    triggers: {
        setup: { settings: { app: { lastTab: 'Triggers' }, tilt: { enabled: true }, panic: { enabled: true } } },
        async walk(sim, ui, stop) {
            await ui.tap('Try a shake');
            await sim.phone(phone => phone.shake(1.2, 600));
            await stop('Too gentle');
            await ui.tap('Snooze');
            await stop('Triggers snoozed');
        },
    },
    schedule: {
        setup: { uses24Hour: false },
        async walk(sim, ui, stop) {
            const field = (name: string) => sim.app.getByRole('textbox', { name });
            await ui.tap(/^Schedule/);
            await stop('Never forget the guard');
            await ui.tap(/^Commute/);
            await ui.tap('Add a range');
            await field('End').fill('99');
            await ui.tap('Save');
            await stop('That is not a time');
            await ui.tap('Back');
            await stop('Discard your changes?');
            await ui.tap('Keep editing');
            await field('End').fill('6am');
            await ui.tap('Save');
            await stop('Add a range');
            await ui.tap(/^Edit 8:00/);
            await ui.tap('Delete range');
            await stop('Delete this range?');
        },
    },
    settings: {
        setup: { settings: { app: { lastTab: 'Settings' } }, android: 11 },
        async walk(sim, ui, stop) {
            await stop('No lock');
            for (const [row, words] of [
                [/^App PIN/, 'Choose a PIN'],
                [/^Shortcut tool/, 'Adds the dim'],
                [/^Appearance/, 'Follows your phone'],
                [/^Reset/, 'cannot be undone'],
            ] as const) {
                await ui.tap(row);
                await stop(words);
                await ui.tap('Cancel');
            }
            await ui.tap('Add tile or widget');
            await ui.tap('Add tile');
            await stop('tap the pencil');
            await sim.press('Back');
            await ui.tap('About Sidelong');
            await stop('Software only');
            await ui.tap('Licences');
            await ui.tap(/^@babel/);
            await stop('Permission is hereby granted');
        },
    },
    'the lock': {
        setup: {
            pin: TEST_PIN,
            autoAnswer: 'cancel',
            settings: { lock: { method: 'biometric', failedAttempts: 3 }, tilt: { enabled: true } },
        },
        async walk(sim, ui, stop) {
            await ui.tap('4');
            await stop('Use biometrics');
            await sim.phone(phone => phone.send({ type: 'command', command: 'snooze' }));
            await ui.text('Unlock to snooze').waitFor();
            await ui.tap('Confirm');
            await stop('Wrong PIN');
            await ui.enterPin(WRONG_PIN);
            await stop('Too many tries');
            await ui.tap('Forgot PIN');
            await stop('Set a new PIN');
            await sim.phone(phone => phone.destroyKeys());
            await ui.tap('Use biometrics');
            await stop('Clear Sidelong’s storage');
        },
    },
};
