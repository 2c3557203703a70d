import type { Phone } from '../../src/engine/ports';
import type { Device } from './device';
import type { Permission } from './state';

const DENIALS_BEFORE_BLOCKED = 2;

/** As React Native does, it reports `blocked` for the second refusal and for a first prompt that was dismissed. */
export async function requestPost(device: Device): ReturnType<Phone['requestPost']> {
    const { granted, android, postDenials } = device.state;
    if (granted.includes('post')) {
        return 'granted';
    }
    if (android === 11 || postDenials >= DENIALS_BEFORE_BLOCKED) {
        return 'blocked';
    }
    if ((await device.ask({ kind: 'post', title: '' })) === 'accept') {
        grant(device, 'post');
        return 'granted';
    }
    const denials = device.promptDismissed ? postDenials : postDenials + 1;
    device.set({ postDenials: denials });
    return denials === 1 ? 'denied' : 'blocked';
}

function grant(device: Device, permission: Permission, { force = false } = {}): boolean {
    const { granted, restricted, android } = device.state;
    if (granted.includes(permission)) {
        return true;
    }
    if (restricted && !force && android === 16 && permission !== 'post') {
        return false;
    }
    device.set({ granted: [...granted, permission] });
    if (permission === 'listener' || permission === 'fullCover') {
        device.set({ forceStopped: false });
        device.bind(permission);
    }
    return true;
}

export function revoke(device: Device, permission: Permission, { restart = true } = {}) {
    const { granted, android } = device.state;
    if (!granted.includes(permission)) {
        return;
    }
    const without = { granted: granted.filter(other => other !== permission) };
    if (permission === 'fullCover') {
        device.unbindFullCover({ ...without, fullCoverStuck: false });
    } else {
        const consequences = {
            overlay: {},
            post: { replacements: [], warning: null },
            listener: { listenerBound: false },
        };
        device.set({ ...without, ...consequences[permission] });
    }
    if (permission === 'post' && android === 16) {
        device.kill();
        if (restart) {
            device.broadcast();
        }
    }
}

export function permissionActions(device: Device) {
    return {
        /** False when Android refuses it as a restricted setting. `force` goes round that, as adb does. */
        grant: (permission: Permission, options?: { force?: boolean }) => grant(device, permission, options),
        /**
         * On Android 16, losing `post` kills the process. Notifee's receiver starts it again at once, with no leave to
         * start a service, unless `restart` is false.
         */
        revoke: (permission: Permission, options?: { restart?: boolean }) => revoke(device, permission, options),
    };
}
