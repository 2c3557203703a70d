import equal from 'fast-deep-equal';

const UNKNOWN = Symbol('unknown');

interface Options<T> {
    apply(wanted: T): Promise<void> | void;
    onFailure(error: unknown, wanted: T): void;
    /** What a new process can count on. Without it, the first value is always applied. */
    initial?: T;
}

/**
 * Keeps one thing on the phone in step with what is wanted of it: one call at a time, skipping values that were
 * overtaken while it was busy. A value that failed is not tried again until `retry`.
 */
export function createOutput<T>({ apply, onFailure, initial }: Options<T>) {
    let tried: T | typeof UNKNOWN = initial === undefined ? UNKNOWN : initial;
    let failed = false;
    let wanted: T;
    let busy = false;
    let done = Promise.resolve();

    async function applyLatest() {
        busy = true;
        while (!equal(wanted, tried)) {
            const value = (tried = wanted);
            failed = false;
            try {
                await apply(value);
            } catch (error) {
                failed = true;
                onFailure(error, value);
            }
        }
        busy = false;
    }

    /** The next `set` applies its value, whatever came before. */
    function forget() {
        tried = UNKNOWN;
        failed = false;
    }

    return {
        /** Resolves once the latest wanted value has been tried. */
        set(next: T): Promise<void> {
            wanted = next;
            if (!busy) {
                done = applyLatest();
            }
            return done;
        },
        forget,
        retry: () => failed && forget(),
        awaitsRetry: () => failed,
    };
}
