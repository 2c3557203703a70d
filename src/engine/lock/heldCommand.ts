import type { Context } from '../context';
import type { Command } from '../events';
import type { State } from '../state';
import type { WriteLock } from './state';

/** Whoever unlocks later than this may not be the one who gave the command. */
const HELD_MS = 60_000;
/** Android may ignore the request to open Sidelong, and then nobody has seen that a command waits. */
const UNSEEN_MS = 10_000;

/** Android's credential screen stops the Activity, which does not count as leaving. */
const inSight = ({ phone, lock }: State) => phone.app === 'visible' || lock.prompting;

/** The command that waits for the unlock. */
export function createHeldCommand({ get, watch, deadlines, ports }: Context, write: WriteLock) {
    const expiry = deadlines.alarm();
    const unseenEnd = deadlines.alarm();
    let carryOut: (() => void) | null = null;

    function drop() {
        carryOut = null;
        expiry.clear();
        unseenEnd.clear();
        write({ pending: null });
    }

    /** With no sign of a PIN, the command waits only for the Keystore, and needs no screen. */
    function showLockScreen() {
        if (carryOut && get().lock.hasPin && !inSight(get())) {
            unseenEnd.set(ports.clock.now() + UNSEEN_MS, drop);
            ports.phone.openApp();
        }
    }

    watch(({ lock }) => lock.hasPin, showLockScreen);
    watch(inSight, seen => (seen ? unseenEnd.clear() : get().lock.hasPin && drop()));

    return {
        drop,
        hold(command: Command, run: () => void) {
            carryOut = run;
            write({ pending: command });
            expiry.set(ports.clock.now() + HELD_MS, drop);
            showLockScreen();
        },
        release() {
            const run = carryOut;
            drop();
            run?.();
        },
    };
}
