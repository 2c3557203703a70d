import { counted } from './common';

export const REPLACEMENT_TITLE = 'New notification';

const GENERIC = `“${REPLACEMENT_TITLE}”`;

export const FILTER = {
    badges: { notConnected: 'Not connected', notHiding: 'Not hiding', waiting: 'Waiting', retrying: 'Retrying' },
    waitingForGuard: 'Hides once the guard is on',
    title: 'Notifications',
    subtitle: 'Choose who may interrupt you',
    toggle: 'Hide notifications',
    counter: (count: number) => `${count} hidden today. Counts\u00a0only.`,
    when: 'When to hide',
    whens: { always: 'Always', guarded: 'Only while guarded' },
    guarded: 'Hides while Screen Guard, a shortcut or the schedule is on, even during a pause.',
    waiting: 'Waiting for the guard to turn on',
    mode: 'Hidden content',
    modes: { suppress: 'Suppress fully', generic: GENERIC },
    flash:
        'Android can let a notification sound or flash before it is hidden. To stop that, make the app silent ' +
        'with the button beside it.',
    access: { missing: 'Notification access is needed', revoked: 'Notification access was turned off' },
    openSettings: 'Open settings',
    needsPost: `Without this permission, ${GENERIC} hides nothing. Grant it, or use Suppress fully.`,
    notConnected: {
        title: 'Not connected yet',
        body:
            'Access is granted, but Android has not connected Sidelong, so nothing is hidden. If reconnecting ' +
            'does not help, turn the access off and on.',
    },
    reconnect: 'Reconnect',
    unreadable: { title: 'Nothing is being hidden', body: 'Your allow list could not be read, so every app shows.' },
    retrying: {
        title: 'Some notifications may still show',
        body: 'Android did not let Sidelong hide them. Sidelong keeps trying.',
    },
    caption: 'Allowed apps show as usual',
    allow: (app: string) => `Allow ${app}`,
    allowed: 'Allowed',
    hidden: 'Hidden',
    notAllowed: 'Not allowed',
    notFound: 'Not in the launcher',
    alwaysAllowed: 'Always allowed',
    appSettings: (app: string) => `Notification settings for ${app}`,
    consent: {
        title: 'Hide notifications?',
        scope: (allowed: number) =>
            allowed === 0
                ? 'You have allowed no apps yet, so new notifications from all of them will be hidden.'
                : `New notifications will be hidden, except from the ${counted(allowed, 'app')} you have allowed.`,
        guarded: 'This happens only while the guard is on.',
        fates: {
            suppress: 'They leave no trace in the shade and cannot be brought back.',
            generic: `A silent ${GENERIC} takes their place.`,
        },
        spared:
            'Calls, alarms, emergency alerts and the system always show. What is already in the shade stays, ' +
            'unless a new one joins its group.',
        caution: 'Allow any app you rely on for medicine, reminders or sign-in approvals.',
        confirm: 'Turn on',
    },
};
