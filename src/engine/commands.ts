import type { Context } from './context';
import type { Command } from './events';
import type { Guard } from './guard/guard';
import { includesTool } from './guard/shortcut';
import type { PanicControl } from './triggers/panic';
import type { Sensing } from './triggers/sensing';

/** What each command from the notification, the tile and the widget does, once the lock has let it through. */
export function createCommands(
    { get, set, storage, ports }: Context,
    guard: Guard,
    sensing: Sensing,
    panic: PanicControl,
): Record<Command, () => void> {
    function showBanner() {
        storage.save('app', { lastTab: 'Home' });
        set({ homeCalls: get().homeCalls + 1 });
        ports.phone.openApp();
    }

    return {
        off: guard.turnOff,
        pause: guard.pause,
        resume: guard.resume,
        rebaseline: sensing.rebaseline,
        disarm() {
            sensing.setTiltEnabled(false);
            storage.save('panic', { enabled: false });
        },
        windowOn: () => storage.save('cover', { shape: 'window' }),
        windowOff: () => storage.save('cover', { shape: 'whole' }),
        shortcutOn() {
            const tool = get().settings.app.shortcutTool;
            if (!get().phone.canOverlay) {
                return showBanner();
            }
            guard.clearStop();
            if (tool === 'panicDim') {
                panic.start('dim');
            } else if (includesTool(get())) {
                guard.resume();
            } else {
                guard.turnOn(tool === 'guard' ? null : tool);
            }
        },
        shortcutOff() {
            if (!get().phone.canOverlay) {
                showBanner();
            } else if (get().settings.app.shortcutTool !== 'panicDim') {
                guard.turnOff();
            }
        },
    };
}
