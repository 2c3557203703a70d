import type { AddResult } from '../engine/ports';

export const SETTINGS = {
    title: 'Settings',
    subtitle: 'Everything stays on this phone',
    shortcuts: 'Shortcuts',
    tool: 'Shortcut tool',
    toolDetails: {
        guard: 'Turns your saved mode on and off',
        dim: 'Adds the dim to whatever shows',
        pattern: 'Adds the pattern to whatever shows',
    },
    tryFirst: 'You will try that first.',
    toolRefused: {
        title: 'Not changed',
        missed: 'Panic Dim is set only once you have tried the way out. Choose it again.',
        needsOverlay: 'Panic Dim needs permission to draw over other apps.',
    },
    app: 'App',
    appearance: 'Appearance',
    appearances: { system: 'System', dark: 'Dark', light: 'Light' },
    appearanceDetails: { system: 'Follows your phone’s theme' },
    tour: 'Re-run onboarding',
    reset: 'Reset all settings',
    resetting: {
        title: 'Reset all settings?',
        body:
            'This turns off the guard, the triggers, Full cover and notification hiding, removes your PIN and ' +
            'forgets your schedule and your choices for each app. It cannot be undone.',
        confirm: 'Reset',
    },
};

const outcomes = (steps: string): Record<AddResult, string> => ({
    added: 'Added.',
    alreadyAdded: 'It is already there.',
    declined: `Not added. To do it yourself: ${steps}`,
    asked: `If it has not appeared: ${steps}`,
    unsupported: `Android cannot add it for you. To do it yourself: ${steps}`,
});

export const SHORTCUTS = {
    title: 'Add tile or widget',
    subtitle: 'One tap, without opening Sidelong',
    tile: {
        title: 'Quick Settings tile',
        detail: 'In the shade, over any app',
        add: 'Add tile',
        outcomes: outcomes('pull the shade fully down, tap the pencil and drag Sidelong in.'),
    },
    widget: {
        title: 'Home screen widget',
        detail: 'Shows On or Off at a glance',
        add: 'Add widget',
        outcomes: outcomes('press and hold the home screen, tap Widgets and pick Sidelong.'),
    },
};

export const ABOUT = {
    title: 'About Sidelong',
    version: (version: string) => `Version ${version}`,
    tagline: 'Keeps your screen from the people nearby',
    software: {
        title: 'Software only',
        detail: 'Sidelong does not replace a physical privacy protector or change your screen’s viewing angle.',
    },
    privacy: {
        title: 'Nothing leaves this phone',
        detail: 'There is no account and no internet permission. Sidelong collects no data and shares none.',
    },
    limitsCaption: 'Limits',
    limits: [
        {
            title: 'Some screens stay uncovered',
            detail:
                'Without Full cover, the shade, Android’s Settings, system dialogs, some password screens and ' +
                'sometimes the keyboard stay clear. The phone’s lock screen always does.',
        },
        {
            title: 'Some apps ignore taps under a cover',
            detail: 'Password managers often do, and a fingerprint reader in the screen can fail. Use Pause.',
        },
        { title: 'Screenshots include the cover', detail: 'Pause the guard before you take one.' },
        {
            title: 'A notification can show for a moment',
            detail: 'Android posts it before Sidelong can hide it. Make the app silent to prevent that.',
        },
        {
            title: 'Privacy Lock is a deterrent',
            detail: 'Someone with your unlocked phone can still stop Sidelong from Android’s Settings.',
        },
    ],
    licences: { title: 'Licences', subtitle: 'The open-source work in Sidelong' },
};
