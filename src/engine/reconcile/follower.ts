import equal from 'fast-deep-equal';
import type { Context } from '../context';

const RETRY_MS = 5000;
const UNKNOWN = Symbol('unknown');

/**
 * Keeps one thing on the phone in step with what is wanted of it: one call at a time, skipping values that were
 * overtaken while it was busy. After a failure it no longer knows what is applied, and tries again. A refusal
 * leaves the thing as it was at first, and is not repeated unasked.
 */
export function createFollower<T>(
    { deadlines, ports, report }: Context,
    apply: (wanted: T) => Promise<'refused' | void> | void,
    initial: T | typeof UNKNOWN = UNKNOWN,
) {
    const retry = deadlines.alarm();
    let applied = initial;
    let wanted: T;
    let busy = false;
    let done = Promise.resolve();

    async function catchUp() {
        busy = true;
        retry.clear();
        try {
            while (!equal(wanted, applied)) {
                applied = wanted;
                if ((await apply(wanted)) === 'refused') {
                    const overtaken = !equal(wanted, applied);
                    applied = initial;
                    if (!overtaken) {
                        break;
                    }
                }
            }
        } catch (error) {
            report(error);
            applied = UNKNOWN;
            retry.set(ports.clock.now() + RETRY_MS, () => follow(wanted));
        }
        busy = false;
    }

    /** Resolves once the latest wanted value has been tried. */
    function follow(next: T): Promise<void> {
        wanted = next;
        if (!busy) {
            done = catchUp();
        }
        return done;
    }

    return {
        follow,
        /** The phone has changed the thing by itself. */
        forget() {
            applied = UNKNOWN;
        },
    };
}
