import type { DocumentName, Mode } from '../storage/documents';
import { listed, percent } from './common';

const DOCUMENTS: Partial<Record<DocumentName, string>> = {
    guard: 'Screen Guard',
    dim: 'the dim',
    pattern: 'the pattern',
    cover: 'the cover’s shape',
    appRules: 'your private apps',
    schedule: 'the schedule',
    tilt: 'Tilt Shield',
    panic: 'Shake to Panic',
    snooze: 'any snooze',
    notifications: 'Hide notifications',
    notificationRules: 'the apps that may notify',
    lock: 'the Privacy Lock method',
    app: 'the shortcut tool',
};

export const HOME = {
    mode: 'Mode',
    modeDetails: {
        dim: 'An even, darker layer',
        pattern: 'Marks that break up text',
        both: 'The pattern on top of the dim',
    } satisfies Record<Mode, string>,
    eased: 'Your screen is guarded, more lightly in here',
    pause: 'Pause for 2 minutes',
    pauseDetail: 'For screenshots, and for apps that ignore taps under a cover.',
    resumesIn: (seconds: number) =>
        `Comes back by itself in ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    cannotPost: 'The guard works without this permission, but your shade has no Off or Pause button.',
    nothingShown: {
        title: `The dim is set to ${percent(0)}`,
        body: 'The guard is on, but has nothing to draw.',
        action: 'Open Dim',
    },
    battery: 'Open battery settings',
    damaged: {
        body: (names: DocumentName[]) => `Set these again: ${listed(names.flatMap(name => DOCUMENTS[name] ?? []))}.`,
        allowList: 'No notification is hidden until you have.',
        done: 'I have set them again',
    },
    statuses: { noSensor: 'No sensor', snoozed: 'Snoozed' },
};
