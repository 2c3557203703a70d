import type { HandleMove, PhoneEvent, Touch } from '../../src/engine/events';
import type { OverlayController } from '../../src/engine/ports';
import type { Scene } from '../../src/engine/outputs/scene/types';
import type { Device } from './device';
import type { AppProcess } from './process';
import { visibleScene } from './rules';

export const WATCHDOG_MS = 5000;

function calmWatchdog(process: AppProcess) {
    process.stopWatchdog?.();
    process.stopWatchdog = undefined;
}

function setWindow(process: AppProcess, scene: Scene | null) {
    if (!scene?.panic) {
        calmWatchdog(process);
    }
    process.device.set({ scene });
}

export function overlayPort(process: AppProcess): OverlayController {
    const remove = () => setWindow(process, null);
    const add = (scene: Scene) => {
        const { granted, fullCoverBound } = process.device.state;
        if (!(scene.host === 'overlay' ? granted.includes('overlay') : fullCoverBound)) {
            throw new Error(`BadTokenException: the ${scene.host} window is not permitted`);
        }
        setWindow(process, scene);
    };
    return {
        show: scene => process.request('overlay.show', 'overlay', () => add(scene), remove),
        hide: () => process.request('overlay.hide', 'overlay', remove),
        acknowledgeTouch: () => process.call('overlay.acknowledgeTouch', () => calmWatchdog(process)),
        repeatTouch: () =>
            process.call(
                'overlay.repeatTouch',
                () =>
                    process.finger &&
                    process.post({
                        type: 'panicTouch',
                        touch: { ...process.finger, phase: 'move', t: process.device.uptime() },
                    }),
            ),
    };
}

/** Fingers and screen readers on Sidelong's two touchable windows. Each does nothing while its window is not seen. */
export function touchActions(device: Device) {
    const sendTo = (window: 'panic' | 'band', event: PhoneEvent) => {
        const process = visibleScene(device.state)?.[window] ? device.process : null;
        process?.post(event);
        return process;
    };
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
            const process = sendTo('panic', { type: 'panicTouch', touch: touch(phase, at) });
            if (process) {
                process.finger = phase === 'down' || phase === 'move' ? touch(phase, at) : undefined;
                process.stopWatchdog ??= process.after(WATCHDOG_MS, () => {
                    setWindow(process, null);
                    process.post({ type: 'windowsAbandoned' });
                });
            }
        },
        touchHandle(phase: Touch['phase'], at?: Partial<Touch>) {
            sendTo('band', { type: 'handleTouch', touch: touch(phase, at) });
        },
        releasePanicByReader() {
            sendTo('panic', { type: 'panicRelease' });
        },
        moveHandleByReader(move: HandleMove) {
            sendTo('band', { type: 'handleMove', move });
        },
    };
}
