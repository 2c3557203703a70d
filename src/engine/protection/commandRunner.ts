import type { Context } from '../context';
import type { State } from '../state';
import { type Command, COMMANDS, needsUnlock, type Targets } from './commands';
import { resolve } from './resolve';

/** A command carried out later than this would be a surprise. */
const WAIT_MS = 60_000;
const OPENING_MS = 3000;

interface Lock {
    /** Has the user unlock Sidelong, and then calls `run`. */
    hold(command: Command, run: () => void): void;
    actions: { dropPending(): void };
}

/** The one path that every command takes: wait for its settings, check that it applies, pass the lock, act. */
export function createCommandRunner(
    { get, store, watch, storage, deadlines, ports }: Context,
    targets: Targets,
    lock: Lock,
) {
    const expiry = deadlines.alarm();
    let waiting: Command | null = null;
    /** A button that needs the unlock opens Sidelong before its command arrives. It means the place where it was pressed. */
    let outside: State | undefined;
    let openedAt = -Infinity;

    store.subscribe(state => {
        if (state.launch.ready && state.phone.app !== 'visible') {
            outside = state;
        }
    });
    watch(
        ({ screens }) => screens.visits,
        () => (openedAt = ports.clock.now()),
    );

    function attempt(command: Command) {
        const { effect, needs = [] } = COMMANDS[command];
        const locked = needsUnlock(get(), command);
        const state = locked && ports.clock.now() < openedAt + OPENING_MS ? (outside ?? get()) : get();
        const now = resolve(state);
        const { unreadable } = get().storage;
        const applies = now.commands.includes(command);
        const run = () => effect({ ...targets, storage, ports, state, now, send: attempt });

        if (applies ? needs.some(name => unreadable.includes(name)) : unreadable.includes('guard')) {
            waiting = command;
        } else if (applies && locked) {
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
            targets.recovery.retryForUser();
        },
    };
}
