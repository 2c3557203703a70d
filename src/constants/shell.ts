import type { Reason } from '../engine/protection/cover';
import type { Feature, Obstacle } from '../engine/protection/obstacles';
import type { Mode, ShortcutTool, StopReason } from '../storage/documents';
import { listed } from './common';

/* Wording that the engine shows outside the app. The screens share what they need of it. */

export const MODE_NAMES: Record<Mode, string> = { dim: 'Dim', pattern: 'Pattern', both: 'Dim + Pattern' };

export const TOOL_NAMES: Record<ShortcutTool, string> = {
    guard: 'Screen Guard',
    dim: 'Dim',
    pattern: 'Pattern',
    panicDim: 'Panic Dim',
};

export const STATE_NAMES = {
    on: 'On',
    off: 'Off',
    paused: 'Paused',
    stopped: 'Stopped',
    failed: 'Failed',
    needsPermission: 'Needs permission',
};

interface ReasonWords {
    /** Under Home's title. */
    home: string;
    /** On the notification. Without a body it names the mode, or what is armed. */
    title: string;
    body?: string;
    /** On the tile and the widget, in place of "On". */
    short?: string;
}

export const REASONS: Record<Reason, ReasonWords> = {
    panic: { home: 'A panic is covering the screen', title: 'Sidelong is running', body: '' },
    tilt: {
        home: 'Tilt Shield is covering the screen',
        title: 'Tilt Shield is covering the screen',
        body: 'Tip the phone back to read',
    },
    paused: {
        home: 'The guard is paused',
        title: 'Screen Guard is paused',
        body: 'It comes back by itself within two minutes',
        short: STATE_NAMES.paused,
    },
    privateApp: {
        home: 'Covered for a private app',
        title: 'A private app is guarded',
        body: 'Covered while it may be on the screen',
    },
    unknownApp: {
        home: 'Covered in case of a private app',
        title: 'Covered in case of a private app',
        body: 'Until Android says which app is in front. Off lifts it',
    },
    liftedHere: {
        home: 'Lifted in a private app',
        title: 'The cover is lifted in this app',
        body: 'It is covered again when you next open it or unlock',
        short: 'Lifted in this app',
    },
    neverApp: {
        home: 'Lifted for an app you never guard',
        title: 'Screen Guard is lifted in this app',
        body: 'It comes back when you leave',
        short: 'Lifted in this app',
    },
    guard: { home: 'Your screen is guarded', title: 'Screen Guard is on' },
    nothingToDraw: {
        home: 'The guard has nothing to draw',
        title: 'Screen Guard has nothing to draw',
        body: 'The dim is set to 0\u00a0%',
        short: 'Nothing to draw',
    },
    off: { home: 'Your screen is not guarded', title: 'Sidelong is ready' },
};

/** The notification shows the title, Home the body too, and the tile and the widget the short form. */
export const OBSTACLES: Record<Obstacle, { title: string; body: string; short: string }> = {
    permission: {
        title: 'Sidelong cannot cover the screen',
        body: 'It needs permission to draw over other apps.',
        short: STATE_NAMES.needsPermission,
    },
    show: {
        title: 'The screen is not covered',
        body: 'Android would not show the cover. Sidelong keeps trying.',
        short: 'No cover',
    },
    hide: {
        title: 'The cover is still showing',
        body: 'Android would not remove it. Sidelong keeps trying.',
        short: 'Stuck on',
    },
    unreadable: {
        title: 'Your settings could not be read',
        body: 'What you had on returns as soon as they are. Sidelong keeps trying.',
        short: 'Settings unread',
    },
    crashing: {
        title: 'Sidelong keeps crashing',
        body: 'It starts again when you unlock the phone or open the app.',
        short: 'Crashed',
    },
    service: {
        title: 'Sidelong cannot run in the background',
        body: 'Android refused, so the cover may not last and the triggers cannot work. Sidelong keeps trying.',
        short: 'May stop',
    },
    fullCoverOff: {
        title: 'Private apps are not guarded',
        body: 'Sidelong can tell which app is in front only while Full cover is on.',
        short: 'Needs Full cover',
    },
    fullCoverDead: {
        title: 'Full cover is not running',
        body: 'Until it is, your rules for apps do not apply. Switch it off and on again in Android’s Settings.',
        short: 'Full cover stopped',
    },
    fullCoverWindow: {
        title: 'Full cover is not drawing',
        body: 'The ordinary cover stands in, and some apps hide that. Sidelong keeps trying.',
        short: 'No Full cover',
    },
    sensor: {
        title: 'The motion sensor stopped',
        body: 'Tilt and shake cannot work without it. Sidelong keeps trying.',
        short: 'No sensor',
    },
    battery: {
        title: 'Battery use is restricted',
        body: 'Outside Sidelong the triggers get no readings, and Android may end the cover. In App info, open Battery and choose Optimised or Unrestricted.',
        short: 'Battery restricted',
    },
    leftOff: {
        title: 'Screen Guard is still off',
        body: 'It stopped without your asking.',
        short: STATE_NAMES.stopped,
    },
    unsaved: {
        title: 'Your latest changes are not saved',
        body: 'They are in use until Sidelong next stops. It keeps trying.',
        short: 'Not saved',
    },
    damaged: {
        title: 'Some settings were damaged',
        body: 'Open Sidelong to see what to set again.',
        short: 'Settings damaged',
    },
};

export const NOTICES = {
    inWindow: (mode: string) => `${mode} in a reading window`,
    tilt: 'Tilt Shield is armed',
    shake: 'Shake to Panic is armed',
    privateApps: 'Private apps are guarded',
    schedule: 'The schedule is set',
    snoozed: (time: string) => `Triggers are snoozed until ${time}`,
};

const FEATURES: Record<Feature, string> = {
    guard: 'Screen Guard',
    tilt: 'Tilt Shield',
    shake: 'Shake to Panic',
    privateApps: 'Private apps',
    schedule: 'Schedule',
};

const STOP_CAUSES: Record<StopReason, string> = {
    permission: 'Sidelong lost permission to draw over other apps.',
    service: 'Android would not let Sidelong keep running.',
    overlay: 'Android would not show the cover.',
};

export const stopMessage = (features: Feature[], reason: StopReason) =>
    `${listed(features.map(feature => FEATURES[feature]))} stopped: ${STOP_CAUSES[reason]}`;

export const TOASTS = {
    fullCoverDropped: 'Full cover is not running, so your private apps are not guarded.',
    pageFailed: 'That page would not open. Find it in Android’s Settings.',
};
