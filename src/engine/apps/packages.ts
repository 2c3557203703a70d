import type { AppFacts } from '../events';

export const OWN_PACKAGE = 'app.sidelong';
export const SYSTEM_UI = 'com.android.systemui';

const CORE_PACKAGES = new Set([
    OWN_PACKAGE,
    'android',
    SYSTEM_UI,
    'com.android.settings',
    'com.android.phone',
    'com.android.server.telecom',
    // Emergency alerts go by name too, because Android may not let Sidelong look their packages up.
    'com.android.cellbroadcastreceiver',
    'com.android.cellbroadcastreceiver.module',
    'com.google.android.cellbroadcastreceiver',
]);

const EMERGENCY_ALERTS = /\.(cellbroadcast\w*|safetyhub|emergency)(\.|$)/;

/** Being preinstalled is not enough: mail and messaging apps often are, but they have a launcher icon. */
export const isAlwaysAllowed = ({ packageName, dialer, preinstalled, launchable }: AppFacts) =>
    CORE_PACKAGES.has(packageName) || dialer || (preinstalled && (!launchable || EMERGENCY_ALERTS.test(packageName)));
