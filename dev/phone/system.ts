import { PACKAGES } from './apps';
import type { Device } from './device';
import { launch } from './navigation';
import { notify, withdraw } from './notifications';
import type { Answer, Fault, Part, PhoneConfig } from './state';

const CALL_KEY = `0|${PACKAGES.dialer}|call`;

/** Settings, faults, the lock screen and calls. */
export function systemActions(device: Device) {
    function setFault(part: Part, fault: Fault = {}) {
        device.setFault(part, fault);
        if (part === 'events') {
            device.process?.drain();
        }
    }

    function beginCall() {
        withdraw(device, CALL_KEY);
        device.set({ call: 'active' });
        launch(device, PACKAGES.dialer);
    }

    return {
        configure(config: Partial<PhoneConfig>) {
            device.set(config);
            if (config.fullCoverStuck === false) {
                device.bind('fullCover');
            }
        },
        /** An empty fault mends the part. */
        setFault,
        /** The part fails this many times, and then works again. */
        failNext: (part: Exclude<Part, 'events'>, calls = 1) =>
            setFault(part, { ...device.state.faults[part], failNext: calls }),
        answerPrompt: (answer: Answer) => device.answer(answer),

        /** Taking away the screen lock destroys the keys for good. They outlast the fingerprints. */
        setSecurity: (change: { hasScreenLock?: boolean; hasFingerprint?: boolean }) =>
            device.set({ ...change, ...(change.hasScreenLock === false && { keys: [] }) }),
        destroyKeys: () => device.set({ keys: [] }),

        /** The phone locks and sleeps. */
        screenOff: () =>
            device.set({
                screenOn: false,
                keyguard: true,
                shadeOpen: false,
                keyboardOpen: false,
                invisibleActivity: false,
                afterUnlock: null,
            }),
        /** Shows the keyguard. */
        screenOn: () => device.set({ screenOn: true }),
        /** Turns the screen on too. */
        unlock() {
            const { awaitingUnlock, afterUnlock, keyguard, unlockLagMs } = device.state;
            device.set({ screenOn: true });
            if (keyguard && unlockLagMs > 0) {
                device.process?.missUnlock(unlockLagMs);
            }
            device.set({ keyguard: false, awaitingUnlock: false, afterUnlock: null });
            if (awaitingUnlock) {
                device.broadcastStart();
            }
            afterUnlock?.();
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
                beginCall();
            }
        },
        /** An outgoing call, which never rings. */
        placeCall: beginCall,
        endCall() {
            withdraw(device, CALL_KEY);
            device.set({ call: null });
        },
    };
}
