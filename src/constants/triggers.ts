import type { Attempt } from '../engine/motion/attempt';
import type { Release } from '../storage/documents';
import { counted, degrees } from './common';

export const TRIGGERS = {
    title: 'Triggers',
    subtitle: 'Protection that follows your hand',
    statuses: {
        noSensor: 'Off: no motion sensor is working',
        needsPermission: 'Off: needs permission to draw over other apps',
        snoozed: 'Snoozed for now',
        stopped: 'On, but not working for now',
    },
    fullCover: {
        title: 'Full cover is off',
        detail: 'Without it, Android’s Settings and some other apps hide the covers of both triggers',
    },
};

export const SNOOZE = {
    offer: { title: 'Snooze triggers', detail: 'For one hour' },
    running: (seconds: number) => ({
        title: 'Triggers snoozed',
        detail: `${counted(Math.max(1, Math.ceil(seconds / 60)), 'minute')} left`,
    }),
    start: 'Snooze',
    resume: 'Resume',
};

export const TILT = {
    title: 'Tilt Shield',
    detail: 'Covers when you tip it',
    gauge: 'Tilt gauge',
    waiting: 'Hold it as you read',
    noReadings: 'No readings',
    fromBaseline: { pitch: 'from your reading angle', roll: 'sideways from your angle' },
    covered: 'Covered: tip it back',
    releasesAt: (angle: number) => `Lifts within ${degrees(angle)}`,
    coversAt: (angle: number) => `Covers from ${degrees(angle)}`,
    angle: 'Angle',
    hold: 'Hold time',
    action: 'When tilted',
    actions: { guard: 'Guard on', dimMax: 'Dim to max', pattern: 'Pattern' },
    sideways: { title: 'Sideways tilt too', detail: 'Also when the screen rolls towards a neighbour' },
    keepAngle: { title: 'Keep one angle', detail: 'Otherwise it is taken at each unlock and follows your hand' },
};

export const SHAKE = {
    title: 'Shake to Panic',
    detail: 'Covers everything at once',
    notRehearsed: 'Still off: switch it on again and try the way out',
    action: 'When shaken',
    actions: { dim: 'Dim Screen', fakeCrash: 'Fake Crash' },
    sensitivity: 'Sensitivity',
    sensitivities: { low: 'Low', medium: 'Medium', high: 'High' },
    release: 'Panic release',
    releases: { doubleTap: 'Double tap', longPress: 'Long press' },
    tryFirst: 'You try a new way out once before it takes effect.',
    releaseKept: (name: string) => `Not changed: choose ${name} again, and do it while the screen is dark.`,
    wayOut: {
        doubleTap: 'A panic takes every touch until you double-tap the screen.',
        longPress: 'A panic takes every touch until you press and hold for 2 seconds.',
    },
    test: 'Test',
    testHint: 'Try a shake measures it and covers nothing. Test shows your panic for 3 seconds.',
    meter: {
        label: 'Shake meter',
        start: 'Try a shake',
        stop: 'Stop',
        prompt: 'Shake back and forth, past the mark three times. Here it is only measured, and starts no panic.',
        attempt: (number: number) => `Try ${number}`,
        results: {
            counted: 'That is a shake',
            tooGentle: 'Too gentle',
            irregular: 'Too brief or uneven',
        } satisfies Record<Attempt['result'], string>,
        force: (g: number) => `${g.toFixed(1)}\u00a0g`,
    },
};

export const PANIC_WORDS = {
    release: 'Uncover the screen',
    crashTitle: 'App has stopped',
    crashClose: 'Close',
    hints: {
        doubleTap: 'Try the way out:\ndouble-tap anywhere',
        longPress: 'Try the way out:\npress and hold for 2 seconds',
    } satisfies Record<Release, string>,
};
