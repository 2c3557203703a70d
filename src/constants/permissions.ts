export const PERMISSIONS = {
    overlay: {
        title: 'Draw over other apps',
        reason: 'Sidelong needs this permission to cover the screen.',
        how: 'Pick Sidelong in Android’s list and allow it.',
    },
    listener: {
        title: 'Notification access',
        reason: 'Sidelong needs this to hide notifications. It learns which app sent one, never its title or text.',
        how: 'Allow it for Sidelong on Android’s page.',
    },
    post: {
        title: 'Post notifications',
        reason: 'This puts Off and Pause in your shade, and lets “New notification” stand in for a hidden one.',
        how: 'Choose Allow when Android asks.',
    },
};

export const RESTRICTED = {
    title: 'Was the switch greyed out?',
    steps:
        'Android restricts apps that did not come from a store. Open App info, tap the three dots at the top, ' +
        'choose “Allow restricted settings”, then try again.',
    lowMemory: 'Android Go phones do not offer it at all.',
};

export const POST_BLOCKED = {
    title: 'Android may not ask again',
    steps: 'You can allow Sidelong’s notifications in Settings at any time.',
    action: 'Open Settings',
};
