import type { Command } from '../../src/engine/events';
import type { AddResult, ShortcutFace, Shortcuts } from '../../src/engine/ports';
import { PACKAGES } from './apps';
import type { Device } from './device';
import { openInvisibleActivity } from './invisibleActivity';
import { launch } from './navigation';
import type { AppProcess } from './process';
import { isInUse } from './rules';

/** As res/xml/shortcuts.xml declares them. */
export const LAUNCHER_SHORTCUTS = { on: 'Guard on', readingWindow: 'Reading window', pause: 'Pause' } as const;
export type LauncherShortcut = keyof typeof LAUNCHER_SHORTCUTS;

/** What the shell lets through from the lock screen. */
const NEVER_LOWERING: Command[] = ['shortcutOn', 'retry'];

type Tap = Pick<ShortcutFace, 'command' | 'opensApp'>;

function add(device: Device, kind: 'tile' | 'widget') {
    device.set(kind === 'tile' ? { tileAdded: true } : { widgetAdded: true });
    device.wake({ type: 'wake' });
}

async function offer(device: Device, kind: 'tile' | 'widget'): Promise<AddResult> {
    if ((await device.ask({ kind, title: '' })) !== 'accept') {
        return 'declined';
    }
    add(device, kind);
    return 'added';
}

export function shortcutsPort(process: AppProcess): Shortcuts {
    const { device } = process;
    return {
        publish: face =>
            process.request('shortcuts.publish', 'shortcuts', () => device.set({ tile: face, widget: face })),
        requestAdd: kind =>
            process.request<AddResult>('shortcuts.requestAdd', 'shortcuts', () => {
                if (kind === 'widget') {
                    offer(device, kind);
                    return 'asked';
                }
                if (device.state.android === 11) {
                    return 'unsupported';
                }
                return device.state.tileAdded ? 'alreadyAdded' : offer(device, kind);
            }),
    };
}

/** Android 11 lets any app close the shade. Later ones close it only for a tile that starts an Activity. */
export function collapseShade(process: AppProcess) {
    const { device } = process;
    const { android, shadeOpen, keyguard } = device.state;
    if (android === 11) {
        device.set({ shadeOpen: false });
    } else if (shadeOpen && !keyguard && process.tileJustTapped()) {
        device.set({ shadeOpen: false });
        openInvisibleActivity(process);
    }
}

export function shortcutActions(device: Device) {
    const tapOn = (face: ShortcutFace | null): Tap =>
        face ?? { command: 'shortcutOn', opensApp: !device.state.granted.includes('overlay') };
    const needsUnlock = ({ command, opensApp }: Tap) =>
        device.state.keyguard && (opensApp || !NEVER_LOWERING.includes(command));

    function send({ command, opensApp }: Tap) {
        device.exempt('launch');
        const process = device.wake({ type: 'command', command });
        if (opensApp) {
            launch(device, PACKAGES.sidelong);
        }
        return process;
    }

    function sendFromTile(tap: Tap) {
        const process = send(tap);
        if (process && !tap.opensApp) {
            process.tileTappedAt = device.timeline.now();
        }
    }

    return {
        addShortcut: (kind: 'tile' | 'widget') => add(device, kind),
        /**
         * Unlike the widget, the tile does not let a background app start its service. On the lock screen, a tap that
         * could lower protection waits for `unlock`.
         */
        tapTile() {
            const tap = tapOn(device.state.tile);
            if (needsUnlock(tap)) {
                device.set({ shadeOpen: false, afterUnlock: () => sendFromTile(tap) });
            } else {
                sendFromTile(tap);
            }
        },
        /** From Android 15, a force-stop leaves the widget dead until the app next runs. */
        tapWidget() {
            const { widget, forceStopped, android } = device.state;
            if (!needsUnlock(tapOn(widget)) && !(forceStopped && android === 16)) {
                device.exempt('service');
                send(tapOn(widget));
            }
        },
        /** One of the entries under a long press on Sidelong's icon. */
        tapLauncherShortcut(command: LauncherShortcut) {
            const process = isInUse(device.state) && send({ command, opensApp: false });
            if (process) {
                device.exempt('service');
                openInvisibleActivity(process);
            }
        },
    };
}
