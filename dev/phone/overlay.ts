import type { Command, HandleMove, PhoneEvent, Touch } from '../../src/engine/events';
import type { Host, Scene } from '../../src/engine/outputs/scene/types';
import type { OverlayController } from '../../src/engine/ports';
import type { Device } from './device';
import type { AppProcess } from './process';
import { visibleScene } from './rules';

export const WATCHDOG_MS = 5000;

const holdsTouches = (scene: Scene | null) => Boolean(scene?.panic || scene?.band?.takesTouches);

const leftAfterRefusal = (shown: Scene | null, refused: Host) =>
    refused === 'accessibility' && shown?.host === 'overlay' ? shown : null;

function calmWatchdog(process: AppProcess) {
    process.stopWatchdog?.();
    process.stopWatchdog = undefined;
}

function setWindows(process: AppProcess, scene: Scene | null) {
    if (!holdsTouches(scene)) {
        calmWatchdog(process);
    }
    if (!scene?.panic) {
        process.finger = undefined;
    }
    process.device.set({ scene });
}

/** Sends an event that the engine must acknowledge. The wait runs from the oldest one unanswered. */
function postWatched(process: AppProcess, event: PhoneEvent) {
    process.post(event);
    process.stopWatchdog ??= process.after(WATCHDOG_MS, () => {
        setWindows(process, null);
        process.post({ type: 'windowsAbandoned' });
    });
}

export function overlayPort(process: AppProcess): OverlayController {
    const { device } = process;

    function add(scene: Scene) {
        const { granted, fullCoverBound } = device.state;
        const fullCoverWorks = fullCoverBound && !process.fails('fullCoverWindow');
        if (!(scene.host === 'overlay' ? granted.includes('overlay') : fullCoverWorks)) {
            throw new Error(`BadTokenException: the ${scene.host} window is not permitted`);
        }
        setWindows(process, scene);
    }

    function repeatTouch() {
        if (process.finger) {
            const touch: Touch = { ...process.finger, phase: 'move', t: device.uptime() };
            postWatched(process, { type: 'panicTouch', touch });
        }
    }

    return {
        show: scene =>
            process.request(
                'overlay.show',
                'overlay',
                () => add(scene),
                () => setWindows(process, leftAfterRefusal(device.state.scene, scene.host)),
            ),
        hide: () => process.request('overlay.hide', 'overlay', () => setWindows(process, null)),
        acknowledgeTouch: () => process.call('overlay.acknowledgeTouch', () => calmWatchdog(process)),
        repeatTouch: () => process.call('overlay.repeatTouch', repeatTouch),
    };
}

/** The commands of the buttons that can be pressed. */
function commandsOn({ handle, edgeTab, wayOut, panel }: Scene) {
    const buttons = [handle?.keyboard, handle?.grip, wayOut?.button, ...(panel?.buttons ?? [])];
    return [edgeTab, ...buttons.filter(button => button?.enabled)].map(button => button?.command);
}

/** Fingers and screen readers on Sidelong's touchable windows. Each does nothing while its window is not seen. */
export function touchActions(device: Device) {
    /** The process, if the window that `has` looks for is on the screen. */
    function behind(has: (scene: Scene) => unknown) {
        const scene = visibleScene(device.state);
        return scene && has(scene) ? device.process : null;
    }
    const touch = (phase: Touch['phase'], at?: Partial<Touch>): Touch => ({
        phase,
        x: 100,
        y: 200,
        t: device.uptime(),
        onClose: false,
        ...at,
    });
    return {
        touchPanic(phase: Touch['phase'], at?: Partial<Touch>) {
            const process = behind(scene => scene.panic);
            if (process) {
                process.finger = phase === 'down' || phase === 'move' ? touch(phase, at) : undefined;
                postWatched(process, { type: 'panicTouch', touch: touch(phase, at) });
            }
        },
        releasePanicByReader() {
            const process = behind(scene => scene.panic);
            if (process) {
                postWatched(process, { type: 'panicRelease' });
            }
        },
        touchSurround(phase: Touch['phase'], at?: Partial<Touch>) {
            const process = behind(scene => scene.band?.takesTouches);
            if (process) {
                postWatched(process, { type: 'surroundTouch', touch: touch(phase, at) });
            }
        },
        touchHandle(phase: Touch['phase'], at?: Partial<Touch>) {
            behind(scene => scene.handle)?.post({ type: 'handleTouch', touch: touch(phase, at) });
        },
        moveHandleByReader(move: HandleMove) {
            behind(scene => scene.handle)?.post({ type: 'handleMove', move });
        },
        /** Presses the button above the cover that sends this command. */
        tapControl(command: Command) {
            behind(scene => commandsOn(scene).includes(command))?.post({ type: 'command', command });
        },
        touchOutsidePanel() {
            const panel = visibleScene(device.state)?.panel;
            if (panel) {
                device.process?.post({ type: 'command', command: panel.outside });
            }
        },
    };
}
