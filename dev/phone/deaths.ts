import { PACKAGES } from './apps';
import type { Device } from './device';
import { FRESH_BOOT } from './newPhone';
import { revoke } from './permissions';

const NOTHING_LEFT = { sticky: false, replacements: [], warning: null };

/** Every way for Sidelong's process to end. */
export function deathActions(device: Device) {
    function forceStop() {
        device.kill();
        const recents = device.state.recents.filter(name => name !== PACKAGES.sidelong);
        device.set({ ...NOTHING_LEFT, alarmAt: null, forceStopped: true, recents });
        revoke(device, 'fullCover');
    }
    return {
        /** As for want of memory. Writes still in flight are lost, unless `landWrites` is set. */
        kill: ({ landWrites = false } = {}) => device.kill(landWrites),
        /** A kill that Android lists among the app's crashes. */
        crash: () => device.crash(),
        /** Switches Full cover off too. Nothing starts the app again but the user. */
        forceStop,
        /** Ends at the keyguard. As on Android, apps hear of the boot only after `unlock`. */
        reboot() {
            device.kill();
            device.restartUptime();
            device.set({ ...FRESH_BOOT, keyguard: true, awaitingUnlock: true });
        },
        /** Installs a new version of Sidelong over this one. */
        update() {
            device.kill();
            device.set(NOTHING_LEFT);
            device.broadcastStart();
        },
        /** App info's Clear storage, which force-stops the app first. */
        clearAppStorage() {
            forceStop();
            device.set({ stored: {}, pinDigest: null, keys: [], widget: null });
        },
    };
}
