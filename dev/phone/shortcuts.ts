import type { AddResult, ShortcutFace, Shortcuts } from '../../src/engine/ports';
import { PACKAGES } from './apps';
import type { Device } from './device';
import { launch } from './navigation';
import type { AppProcess } from './process';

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

export function shortcutActions(device: Device) {
    const tap = (face: ShortcutFace | null) => {
        device.wake({ type: 'command', command: face?.command ?? 'shortcutOn' });
        if (face?.opensApp) {
            launch(device, PACKAGES.sidelong);
        }
    };
    return {
        addShortcut: (kind: 'tile' | 'widget') => add(device, kind),
        /** Unlike the widget, the tile does not let a background app start its service. */
        tapTile() {
            device.exempt('launch');
            tap(device.state.tile);
        },
        tapWidget() {
            device.exempt('launch', 'service');
            tap(device.state.widget);
        },
    };
}
