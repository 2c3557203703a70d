import type { AppFacts } from '../../src/engine/events';

export const PACKAGES = {
    sidelong: 'app.sidelong',
    messages: 'com.example.messages',
    bank: 'com.example.bank',
    photos: 'com.example.photos',
    mail: 'com.example.mail',
    calendar: 'com.example.calendar',
    cafe: 'com.example.cafe',
    clock: 'com.example.clock',
    dialer: 'com.example.dialer',
    settings: 'com.android.settings',
    /** In the work profile, so it has no launcher icon in this one. */
    workChat: 'com.example.workchat',
    launcher: 'com.example.launcher',
    keyboard: 'com.example.keyboard',
    systemUi: 'com.android.systemui',
    system: 'android',
    signIn: 'com.android.credentialmanager',
    permissions: 'com.android.permissioncontroller',
} as const;

function app(packageName: string, label: string, facts?: Partial<AppFacts>): AppFacts {
    return { packageName, label, dialer: false, preinstalled: false, launchable: true, ...facts };
}

const PREINSTALLED = { preinstalled: true };
const BUILT_IN = { preinstalled: true, launchable: false };

const NAMED = [
    app(PACKAGES.sidelong, 'Sidelong'),
    app(PACKAGES.messages, 'Messages', PREINSTALLED),
    app(PACKAGES.bank, 'Bank'),
    app(PACKAGES.photos, 'Photos', PREINSTALLED),
    app(PACKAGES.mail, 'Mail', PREINSTALLED),
    app(PACKAGES.calendar, 'Calendar', PREINSTALLED),
    app(PACKAGES.cafe, 'Café'),
    app(PACKAGES.clock, 'Clock', PREINSTALLED),
    app(PACKAGES.dialer, 'Phone', { ...PREINSTALLED, dialer: true }),
    app(PACKAGES.settings, 'Settings', PREINSTALLED),
    app(PACKAGES.workChat, 'Work Chat', { launchable: false }),
    app(PACKAGES.launcher, 'Launcher', BUILT_IN),
    app(PACKAGES.keyboard, 'Keyboard', BUILT_IN),
    app(PACKAGES.systemUi, 'System UI', BUILT_IN),
    app(PACKAGES.system, 'Android System', BUILT_IN),
    app(PACKAGES.signIn, 'Credential Manager', BUILT_IN),
    app(PACKAGES.permissions, 'Permission Controller', BUILT_IN),
];
const WITH_ICONS = NAMED.filter(facts => facts.launchable);

export const MIN_APPS = WITH_ICONS.length;

const EXTRA_PREFIX = 'com.example.extra';
const QUALITIES = ['Daily', 'Pocket', 'Quick', 'Open', 'Tiny', 'Urban', 'Éco', 'Smart', 'Night', 'Local', 'Zen'];
const SUBJECTS = ['Notes', 'Radio', 'Maps', 'Fitness', 'Recipes', 'Weather', 'Chess', 'Tickets', 'News', 'Budget'];

function extra(index: number): AppFacts {
    const edition = Math.floor(index / (QUALITIES.length * SUBJECTS.length));
    const name = `${QUALITIES[index % QUALITIES.length]} ${SUBJECTS[index % SUBJECTS.length]}`;
    return app(EXTRA_PREFIX + index, edition ? `${name} ${edition + 1}` : name);
}

/** The named apps, then made-up ones until there are `count`. */
export function launchableApps(count: number): AppFacts[] {
    return [...WITH_ICONS, ...Array.from({ length: count - MIN_APPS }, (_, index) => extra(index))];
}

export function appFacts(packageName: string): AppFacts {
    if (packageName.startsWith(EXTRA_PREFIX)) {
        return extra(Number(packageName.slice(EXTRA_PREFIX.length)));
    }
    const named = NAMED.find(facts => facts.packageName === packageName);
    return named ?? app(packageName, packageName, { launchable: false });
}
