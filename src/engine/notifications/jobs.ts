import type { Context } from '../context';
import type { Job } from './state';

/** Runs the filter's calls to Android, and keeps what failed for the recovery policy to try again. */
export function createJobs({ writerOf, report }: Context) {
    const write = writerOf('filter');
    const failed = new Map<Job, () => void>();

    return {
        /** Runs of one job never overlap: calls made during a run share the next. */
        define(job: Job, work: () => Promise<void>): () => void {
            let running = false;
            let due = false;
            return async function run() {
                due = true;
                while (due && !running) {
                    [running, due] = [true, false];
                    try {
                        await work();
                        failed.delete(job);
                    } catch (error) {
                        report(error);
                        failed.set(job, run);
                    }
                    running = false;
                    write({ failed: [...failed.keys()], failing: failed.size > 0 });
                }
            };
        },
        retry: () => failed.forEach(run => run()),
    };
}

export type Jobs = ReturnType<typeof createJobs>;
