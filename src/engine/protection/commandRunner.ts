import type { Context } from '../context';
import { type Command, COMMANDS, needsUnlock, type Targets } from './commands';
import { resolve } from './resolve';

/** A command carried out later than this would be a surprise. */
const WAIT_MS = 60_000;

interface Lock {
    /** Has the user unlock Sidelong, and then calls `run`. */
    hold(command: Command, run: () => void): void;
    actions: { dropPending(): void };
}

/** The one path that every command takes: wait for its settings, check that it applies, pass the lock, act. */
export function createCommandRunner({ get, watch, storage, deadlines, ports }: Context, targets: Targets, lock: Lock) {
    const expiry = deadlines.alarm();
    let waiting: Command | null = null;

    function attempt(command: Command) {
        const { effect, needs = [] } = COMMANDS[command];
        const state = get();
        const now = resolve(state);
        const { unreadable } = state.storage;
        const applies = now.commands.includes(command);
        const run = () => effect({ ...targets, storage, ports, state, now, send: attempt });

        if (applies ? needs.some(name => unreadable.includes(name)) : unreadable.includes('guard')) {
            waiting = command;
        } else if (applies && needsUnlock(state, command)) {
            targets.intent.closeControls();
            lock.hold(command, () => resolve(get()).panicking || run());
        } else if (applies) {
            run();
        }
    }

    function takeWaiting() {
        const command = waiting;
        waiting = null;
        return command;
    }

    watch(
        state => state.storage.unreadable.length,
        () => {
            deadlines.ringDue();
            const command = takeWaiting();
            if (command) {
                attempt(command);
            }
            if (!waiting) {
                expiry.clear();
            }
        },
    );

    return {
        send(command: Command) {
            // The newest command replaces any that still waits.
            takeWaiting();
            lock.actions.dropPending();
            expiry.clear();
            attempt(command);
            if (waiting) {
                expiry.set(ports.clock.now() + WAIT_MS, takeWaiting);
            }
            // Android allows after a tap much that it refuses otherwise.
            targets.recovery.restart();
        },
    };
}
