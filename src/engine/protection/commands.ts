import type { DocumentName, Layer } from '../../storage/documents';
import type { Context } from '../context';
import { inUse } from '../inputs/phoneStatus';
import { SNOOZE_MS } from '../inputs/snooze';
import type { State } from '../state';
import type { IntentWriter } from './intent';
import { isRetried } from './obstacles';
import type { PanicControl } from './panic';
import { includesTool, NOTICEABLE } from './profile';
import type { Protection } from './resolve';
import { inPrivateApp } from './resting';
import { listens, mayPanic } from './triggers';

export type Command =
    | 'on'
    | 'off'
    | 'switchOff'
    | 'restore'
    | 'dismissStop'
    | 'pause'
    | 'resume'
    | 'coverAgain'
    | 'adjust'
    | 'closeControls'
    | 'lighter'
    | 'darker'
    | 'windowOn'
    | 'windowOff'
    | 'readingWindow'
    | 'typingOn'
    | 'typingOff'
    | 'rebaseline'
    | 'snooze'
    | 'endSnooze'
    | 'panicDim'
    | 'retry'
    | 'addLayer'
    | 'removeLayer'
    | 'showHome'
    | 'shortcutOn'
    | 'shortcutOff';

type Situation = Omit<Protection, 'commands'>;

/** The modules that commands act through. */
export interface Targets {
    intent: IntentWriter;
    panic: Pick<PanicControl, 'start'>;
    tilt: { rebaseline(): void };
    schedule: { skipPresentRange(): void };
    recovery: { retryForUser(): void };
}

/** `state` and `now` are as they were when the command was given, which may be before an unlock. */
interface Given extends Targets, Pick<Context, 'storage' | 'ports'> {
    state: State;
    now: Protection;
    send(command: Command): void;
}

interface Definition {
    label: string;
    applies(now: Situation, state: State): boolean;
    /** It lowers protection, so a locked Sidelong asks for the unlock first. */
    lowers?(state: State): boolean;
    /** No other command applies during a panic. */
    inPanic?: true;
    /** It waits until these have been read, because they give it its meaning. */
    needs?: DocumentName[];
    effect(given: Given): void;
}

const always = () => true;

const toolLayer = ({ settings: { app } }: State): Layer | null =>
    app.shortcutTool === 'dim' || app.shortcutTool === 'pattern' ? app.shortcutTool : null;

/** What a tap on an unlit tile or widget means. */
function shortcutOn({ phone, settings }: State, { cover }: Protection): Command {
    const tool = settings.app.shortcutTool;
    if (!phone.canOverlay || tool === 'panicDim') {
        return phone.canOverlay ? 'panicDim' : 'showHome';
    }
    if (includesTool(cover.switchedOn, tool)) {
        return 'resume';
    }
    return tool === 'guard' ? 'on' : 'addLayer';
}

function switchOff({ intent, schedule, tilt, state, now }: Given, liftHere: boolean) {
    intent.switchOff(liftHere ? { app: state.front.app } : null);
    schedule.skipPresentRange();
    if (now.cover.reason === 'tilt') {
        tilt.rebaseline();
    }
}

/** A reading window's band leaves the pattern out, which matters once that is more than faint. */
const windowDropsPattern = ({ settings: { guard, pattern } }: State) =>
    guard.mode !== 'dim' && pattern.opacity > NOTICEABLE;

/** Everything that any control can ask for: a screen, the notification, the tile, the widget or the quick controls. */
export const COMMANDS: Record<Command, Definition> = {
    on: {
        label: 'Guard on',
        applies: always,
        effect: ({ intent, state, send }) =>
            state.phone.canOverlay ? intent.switchOn({ guardEnabled: true }) : send('showHome'),
    },
    off: {
        label: 'Off',
        applies: ({ cover }) => cover.switchedOn !== null || !['off', 'liftedHere'].includes(cover.reason),
        lowers: always,
        effect: given => switchOff(given, inPrivateApp(given.state)),
    },
    // The tile takes away no more than it gave, so a private app keeps its cover.
    switchOff: {
        label: 'Off',
        applies: ({ cover }) => cover.switchedOn !== null,
        lowers: always,
        effect: given => switchOff(given, false),
    },
    restore: {
        label: 'Turn on again',
        applies: (_, { phone, settings }) => phone.canOverlay && settings.guard.stopReason !== null,
        effect: ({ intent, state }) => intent.switchOn(state.settings.guard.beforeStop ?? { guardEnabled: true }),
    },
    dismissStop: {
        label: 'Dismiss',
        applies: (_, { settings }) => settings.guard.stopReason !== null,
        effect: ({ storage }) => storage.save('guard', { stopReason: null, beforeStop: null }),
    },
    pause: {
        label: 'Pause',
        applies: ({ level }) => level !== null,
        lowers: always,
        effect: ({ intent, state: { front } }) =>
            intent.pause(front.inDoubt.some(app => app === front.app) ? null : front.app),
    },
    resume: {
        label: 'Resume',
        applies: ({ cover }) => cover.reason === 'paused',
        effect: ({ intent }) => intent.clear(),
    },
    coverAgain: {
        label: 'Cover again',
        applies: ({ cover }) => cover.reason === 'liftedHere',
        effect: ({ intent }) => intent.clear(),
    },

    adjust: {
        label: 'Adjust',
        applies: ({ level }, { phone }) => level !== null && inUse(phone),
        effect({ intent, ports }) {
            intent.openControls();
            ports.phone.closeShade();
        },
    },
    closeControls: {
        label: 'Close',
        applies: (_, { intent }) => intent.controlsOpen,
        effect: ({ intent }) => intent.closeControls(),
    },
    lighter: {
        label: 'Lighter',
        applies: ({ level }) => level !== null && level.lighter < level.value,
        lowers: always,
        needs: ['dim', 'pattern'],
        effect: ({ intent, now: { level } }) => level && intent.setLevel(level, level.lighter),
    },
    darker: {
        label: 'Darker',
        applies: ({ level }) => level !== null && level.darker > level.value,
        needs: ['dim', 'pattern'],
        effect: ({ intent, now: { level } }) => level && intent.setLevel(level, level.darker),
    },
    windowOn: {
        label: 'Window',
        applies: ({ level }) => level?.window === false,
        lowers: windowDropsPattern,
        needs: ['cover', 'guard', 'pattern'],
        effect: ({ intent, now }) => intent.setWindow(true, now.level?.app),
    },
    windowOff: {
        label: 'Whole screen',
        applies: ({ level }) => level?.window === true,
        lowers: always,
        effect: ({ intent, now }) => intent.setWindow(false, now.level?.app),
    },
    readingWindow: {
        label: 'Reading window',
        applies: always,
        lowers: windowDropsPattern,
        needs: ['cover', 'guard', 'pattern'],
        effect({ intent, send }) {
            intent.setWindow(true);
            send('on');
        },
    },
    // Neither this nor the handle asks for the unlock: the band is there to be moved over what the holder reads.
    typingOn: {
        label: 'Open for typing',
        applies: ({ level }, { intent }) => level?.window === true && !intent.typing,
        effect: ({ intent }) => intent.setTyping(true),
    },
    typingOff: {
        label: 'Stop typing',
        applies: (_, { intent }) => intent.typing,
        effect: ({ intent }) => intent.setTyping(false),
    },

    // It asks for no unlock, since anyone could tip the phone back.
    rebaseline: {
        label: 'Read at this angle',
        applies: ({ cover }, { tilt, phone }) => cover.reason === 'tilt' || (tilt.watched && phone.focused),
        effect: ({ tilt }) => tilt.rebaseline(),
    },
    snooze: {
        label: 'Snooze triggers',
        applies: ({ tilt, shake }) => listens(tilt) || listens(shake),
        lowers: always,
        effect: ({ storage, ports }) => storage.save('snooze', { until: ports.clock.wall() + SNOOZE_MS }),
    },
    endSnooze: {
        label: 'Resume triggers',
        applies: ({ tilt, shake }) => [tilt, shake].includes('snoozed'),
        effect: ({ storage }) => storage.save('snooze', { until: null }),
    },
    panicDim: {
        label: 'Panic Dim',
        applies: (_, state) => mayPanic(state),
        inPanic: true,
        effect({ panic, ports }) {
            panic.start('dim');
            ports.phone.closeShade();
        },
    },
    retry: {
        label: 'Try again',
        applies: ({ obstacles }) => obstacles.some(isRetried),
        inPanic: true,
        effect: ({ recovery }) => recovery.retryForUser(),
    },

    addLayer: {
        label: 'Add the layer',
        applies: (_, state) => state.phone.canOverlay && toolLayer(state) !== null,
        effect: ({ intent, state }) => intent.switchOn({ layer: toolLayer(state) }),
    },
    removeLayer: {
        label: 'Off',
        applies: (_, { settings }) => settings.guard.layer === settings.app.shortcutTool,
        lowers: always,
        effect: ({ storage }) => storage.save('guard', { layer: null }),
    },
    showHome: { label: 'Open Sidelong', applies: always, effect: ({ intent }) => intent.showHome() },
    shortcutOn: {
        label: 'On',
        applies: always,
        inPanic: true,
        needs: ['app', 'guard'],
        effect: ({ send, state, now }) => send(shortcutOn(state, now)),
    },
    shortcutOff: {
        label: 'Off',
        applies: always,
        inPanic: true,
        effect({ send, state, now }) {
            // A widget outlives the process that lit it. Such a tap must not switch off what was not running.
            const off = now.commands.includes('removeLayer') ? 'removeLayer' : 'switchOff';
            send(state.outcome.shortcutLit ? off : 'shortcutOn');
        },
    },
};

export const COMMAND_IDS = Object.keys(COMMANDS) as Command[];

export const needsUnlock = (state: State, command: Command) =>
    state.lock.locked && COMMANDS[command].lowers?.(state) === true;

/** While the Keystore has yet to answer, a command waits for it, but opens the app only if a PIN is expected. */
export const opensLockScreen = (state: State, command: Command) => state.lock.hasPin && needsUnlock(state, command);
