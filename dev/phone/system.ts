import { PACKAGES } from './apps';
import type { Device } from './device';
import { launch } from './navigation';
import { notify, withdraw } from './notifications';
import { availableMethods } from './secrets';
import { FRESH_BOOT, type Answer, type Fault, type Part, type Permission, type PhoneConfig } from './state';

const CALL_KEY = `0|${PACKAGES.dialer}|call`;

/** Power, the process, permissions, calls and faults. */
export function systemActions(device: Device) {
    const broadcastStart = () => {
        device.exempt('service');
        device.wake({ type: 'wake' });
        device.bindServices();
    };
    return {
        configure: (config: Partial<PhoneConfig>) => device.set(config),
        /** An empty fault mends the part. */
        setFault(part: Part, fault: Fault = {}) {
            device.set({ faults: { ...device.state.faults, [part]: fault } });
            if (part === 'events') {
                device.process?.drain();
            }
        },
        answerPrompt: (answer: Answer) => device.answer(answer),

        /** False when Android refuses it as a restricted setting. `force` goes round that, as adb does. */
        grant(permission: Permission, { force = false } = {}): boolean {
            const { granted, restricted, android } = device.state;
            if (granted.includes(permission)) {
                return true;
            }
            if (restricted && !force && android === 16 && permission !== 'post') {
                return false;
            }
            device.set({ granted: [...granted, permission] });
            if (permission === 'listener' || permission === 'fullCover') {
                device.bind(permission);
            }
            return true;
        },
        revoke: (permission: Permission) => revoke(device, permission),
        /** Taking away the screen lock or the fingerprint destroys the keys behind it for good. */
        setSecurity(change: { hasScreenLock?: boolean; hasFingerprint?: boolean }) {
            const available = availableMethods({ ...device.state, ...change });
            device.set({ ...change, keys: device.state.keys.filter(method => available[method]) });
        },
        destroyKeys: () => device.set({ keys: [] }),

        /** The phone locks and sleeps. */
        screenOff: () => device.set({ screenOn: false, keyguard: true, shadeOpen: false, keyboardOpen: false }),
        /** Shows the keyguard. */
        screenOn: () => device.set({ screenOn: true }),
        /** Turns the screen on too. */
        unlock() {
            const { awaitingUnlock } = device.state;
            device.set({ screenOn: true });
            device.set({ keyguard: false, awaitingUnlock: false });
            if (awaitingUnlock) {
                broadcastStart();
            }
        },
        /** Writes still in flight are lost, unless `landWrites` is set. */
        kill: ({ landWrites = false } = {}) => device.kill(landWrites),
        /** Ends at the keyguard. As on Android, apps hear of the boot only after `unlock`. */
        reboot() {
            device.kill();
            device.restartUptime();
            device.set({ ...FRESH_BOOT, keyguard: true, awaitingUnlock: true });
        },
        /** Installs a new version of Sidelong over this one. */
        update() {
            device.kill();
            device.set({ replacements: [] });
            broadcastStart();
        },
        /** App info's Clear storage. */
        clearAppStorage() {
            device.kill();
            device.set({ stored: {}, pinDigest: null, keys: [], replacements: [], widget: null });
        },
        /** Sets the date forward or back. Time since boot does not move. */
        shiftClock(ms: number) {
            device.set({ clockOffsetMs: device.state.clockOffsetMs + ms });
            device.process?.post({ type: 'wake' });
        },

        ring() {
            device.set({ call: 'ringing', screenOn: true });
            notify(device, PACKAGES.dialer, {
                key: CALL_KEY,
                title: 'Clinic',
                text: 'Incoming call',
                category: 'call',
                callStyle: true,
                fullScreen: true,
                clearable: false,
            });
        },
        answerCall() {
            if (device.state.call === 'ringing') {
                withdraw(device, CALL_KEY);
                device.set({ call: 'active' });
                launch(device, PACKAGES.dialer);
            }
        },
        endCall() {
            withdraw(device, CALL_KEY);
            device.set({ call: null });
        },
    };
}

export function revoke(device: Device, permission: Permission) {
    const { granted, scene } = device.state;
    const consequences = {
        overlay: {},
        post: { replacements: [] },
        listener: { listenerBound: false },
        fullCover: { fullCoverBound: false, scene: scene?.host === 'accessibility' ? null : scene },
    };
    device.set({ granted: granted.filter(other => other !== permission), ...consequences[permission] });
}
