import type { Command } from '../engine/events';
import type { Mode, Release, ShortcutTool, StopReason } from '../storage/documents';

/* Wording that the engine shows outside the app. The screens share what they need of it. */

export const MODE_NAMES: Record<Mode, string> = { dim: 'Dim', pattern: 'Pattern', both: 'Dim + Pattern' };

export const TOOL_NAMES: Record<ShortcutTool, string> = {
    guard: 'Screen Guard',
    dim: 'Dim',
    pattern: 'Pattern',
    panicDim: 'Panic Dim',
};

export const STATE_NAMES = { on: 'On', off: 'Off', paused: 'Paused', needsPermission: 'Needs permission' };

export const STOP_MESSAGES: Record<StopReason, string> = {
    permission: 'Guard off: Sidelong lost permission to draw over other apps.',
    service: 'Guard off: Android would not let Sidelong keep running.',
    overlay: 'Guard off: Android would not show the cover.',
};

export const TOASTS = {
    fullCoverDropped: 'Full cover is off, so your private apps are not guarded.',
    sensorFailed: 'The motion sensor stopped, so tilt and shake are off.',
    pageFailed: 'That page would not open. Find it in Android’s Settings.',
};

export const COMMAND_LABELS = {
    off: 'Off',
    pause: 'Pause',
    resume: 'Resume',
    disarm: 'Switch triggers off',
    rebaseline: 'Use this angle',
    windowOn: 'Reading window',
    windowOff: 'Whole screen',
} satisfies Partial<Record<Command, string>>;

export const NOTICES = {
    guard: { title: 'Screen Guard is on', withWindow: (mode: string) => `${mode} in a reading window` },
    paused: { title: 'Screen Guard is paused', body: 'It comes back by itself within two minutes' },
    never: { title: 'Screen Guard is on', body: 'Lifted while this app is in front' },
    privateApp: { title: 'A private app is guarded', body: 'The cover lifts when you leave it' },
    tilt: { title: 'Tilt Shield is covering the screen', body: 'Tip the phone back to read' },
    panic: { title: 'The screen is covered', body: 'Your release gesture uncovers it' },
    armed: {
        title: 'Sidelong is ready',
        tilt: 'Tilt Shield is armed',
        shake: 'Shake to Panic is armed',
        privateApps: 'Private apps are guarded',
        privateAppsExposed: 'Private apps are not guarded: Full cover is off',
    },
};

export const HANDLE_LABELS = {
    name: 'Reading window handle',
    up: 'Move up',
    down: 'Move down',
    swap: 'Move to the other edge',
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

export const PROMPT_TITLES = {
    unlock: 'Unlock Sidelong',
    enrol: 'Confirm to use this for Sidelong',
    recover: 'Confirm to set a new PIN',
};

export const REPLACEMENT_TITLE = 'New notification';
