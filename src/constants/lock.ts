import type { Command } from '../engine/events';
import { counted } from './common';

export const PIN_LENGTH = { min: 4, max: 8 };

const LENGTH = `${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`;

/** What to say of each result of a PIN check, a change to the lock, a reset or one of Android's prompts. */
export const LOCK_PROBLEMS = {
    ok: null,
    cancelled: null,
    waiting: null,
    needsPin: null,
    wrong: 'Wrong PIN. Try again.',
    error: 'Android’s storage did not answer. Try again.',
    lockedOut: 'Android has stopped accepting tries for now.',
    unavailable: 'Android cannot use that method now.',
    needsProof: 'That took too long. Confirm again that it is you.',
    busy: 'An earlier change has not finished. Try again shortly.',
    settingsKept: 'Nothing was reset: the phone’s storage did not answer. Try again.',
    pinKept: 'Nothing was reset: Android’s secure storage did not answer. Try again.',
    notDigits: 'Use digits only.',
    tooShort: `Too short. Use ${LENGTH}.`,
    tooLong: `Too long. Use ${LENGTH}.`,
    repeated: 'One repeated digit is too easy to guess.',
    mismatch: 'The two PINs did not match. Start again.',
};

export type LockResult = keyof typeof LOCK_PROBLEMS;

export const PIN = {
    current: {
        title: 'Enter your current PIN',
        set: 'Then choose a new one',
        remove: 'This turns Privacy Lock off',
        method: 'To change how Sidelong unlocks',
        reset: 'This resets all settings',
    },
    choose: { title: 'Choose a PIN', subtitle: `Use ${LENGTH}` },
    backup: { title: 'Choose a backup PIN', subtitle: `${LENGTH}, for when the quicker way in fails` },
    repeat: { title: 'Enter it again', subtitle: 'To be sure that you have it' },
    entered: (digits: number) => `${counted(digits, 'digit')} entered`,
    checking: 'One moment',
    wait: (seconds: number) => `Too many tries. Wait ${seconds}\u00a0s.`,
    delete: 'Delete',
    confirm: 'Confirm',
};

export const LOCK = {
    title: 'Sidelong is locked',
    subtitle: 'Enter your PIN',
    opening: { title: 'Opening Sidelong', subtitle: 'Waiting for Android’s secure storage' },
    fellBack: 'Biometrics are not available',
    pending: {
        off: 'Unlock to turn the guard off',
        switchOff: 'Unlock to turn the guard off',
        windowOn: 'Unlock to use the reading window',
        readingWindow: 'Unlock to use the reading window',
        pause: 'Unlock to pause the guard',
        lighter: 'Unlock to lighten the cover',
        windowOff: 'Unlock to leave the reading window',
        snooze: 'Unlock to snooze the triggers',
        removeLayer: 'Unlock to take that layer off',
    } as Partial<Record<Command, string>>,
    use: { biometric: 'Use biometrics', device: 'Use screen lock' },
    forgot: 'Forgot PIN',
    recover: {
        title: 'Set a new PIN',
        biometric: 'Confirm with your biometrics, then choose a new PIN. Your settings stay.',
        device: 'Confirm with your phone’s screen lock, then choose a new PIN. Your settings stay.',
    },
    faults: {
        keystore: 'Android’s secure storage did not answer',
        storage: 'Sidelong’s settings could not be read',
        body: 'Your PIN and your settings are kept. This usually passes. If it does not, restart the phone.',
    },
    startAgain: {
        subtitle: 'Nobody can look it up for you',
        title: 'Clear Sidelong’s storage',
        body:
            'In App info, choose Storage, then Clear storage. That removes the PIN, and with it all your settings, ' +
            'allowed apps and private apps. Nothing else on the phone is touched.',
    },
};

export const LOCK_SETTINGS = {
    caption: 'Privacy Lock',
    on: 'Lock is on',
    off: 'No lock',
    method: 'Lock method',
    pinOnly: 'PIN only',
    methods: { none: 'None', device: 'Device', biometric: 'Biometric' },
    meanings: {
        open: 'Anyone can open Sidelong.',
        pin: 'Sidelong opens with your PIN.',
        device: 'Sidelong opens with your screen lock or your PIN.',
        biometric: 'Sidelong opens with your biometrics or your PIN.',
    },
    noScreenLock: 'Device and Biometric need a screen lock, set in Android’s Settings.',
    noBiometrics: 'Biometric needs a fingerprint or face, added in Android’s Settings.',
    fellBack: 'Biometrics are not available, so your screen lock stands in.',
    keyLost: {
        title: 'Only your PIN works for now',
        body: 'Android has removed the key behind this method, as it does when the screen lock is taken off.',
        action: 'Set it up again',
    },
    pin: 'App PIN',
    pinSet: 'Set',
    pinNotSet: 'Not set',
    remove: { title: 'Remove PIN', detail: 'Turns Privacy Lock off' },
};

export const PROMPT_TITLES = {
    unlock: 'Unlock Sidelong',
    enrol: 'Confirm to use this for Sidelong',
    recover: 'Confirm to set a new PIN',
};
