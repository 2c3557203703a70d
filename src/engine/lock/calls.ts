import type { Context } from '../context';

/** Reports a rejection, and resolves to `error` in its place. */
export const orError = <T>({ report }: Context, call: Promise<T>) =>
    call.catch(error => {
        report(error);
        return 'error' as const;
    });

/** Resolves to `late` if the call takes longer than this. It is not stopped. */
export function within<T>({ deadlines, ports }: Context, ms: number, call: Promise<T>): Promise<T | 'late'> {
    const limit = deadlines.alarm();
    const late = new Promise<'late'>(resolve => limit.set(ports.clock.now() + ms, () => resolve('late')));
    return Promise.race([call, late]).finally(limit.clear);
}
