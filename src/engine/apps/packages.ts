import type { AppFacts } from '../events';

export const OWN_PACKAGE = 'app.sidelong';

const CORE_PACKAGES = new Set([
    OWN_PACKAGE,
    'android',
    'com.android.systemui',
    'com.android.settings',
    'com.android.phone',
    'com.android.server.telecom',
]);

const EMERGENCY_ALERTS = /\.(cellbroadcast\w*|safetyhub|emergency)(\.|$)/;

/** Being preinstalled is not enough: mail and messaging apps often are, but they have a launcher icon. */
export const isAlwaysAllowed = ({ packageName, dialer, preinstalled, launchable }: AppFacts) =>
    CORE_PACKAGES.has(packageName) || dialer || (preinstalled && (!launchable || EMERGENCY_ALERTS.test(packageName)));
