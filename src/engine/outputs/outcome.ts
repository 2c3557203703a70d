import type { Context } from '../context';
import { type Cover, NO_COVER } from '../protection/cover';

export type Failure = 'show' | 'hide' | 'fullCoverWindow' | 'service' | 'warning' | 'shortcuts' | 'sensor';

/** What the reconciler has really applied, and what the phone refused. */
export interface Outcome {
    shown: Cover;
    /** Full cover's window was refused, so the ordinary one is used until the next retry. */
    fallback: boolean;
    /** Counts the pattern's placings. Each lies somewhere new, against burn-in. */
    patternPlacing: number;
    serviceRunning: boolean;
    /** This process has drawn the tile and the widget as on. */
    shortcutLit: boolean;
    /** Each stays until the same thing has succeeded, or is no longer wanted. */
    failed: Failure[];
}

export const nothingApplied = (wall: number): Outcome => ({
    shown: NO_COVER,
    fallback: false,
    patternPlacing: Math.floor(wall) % 997,
    serviceRunning: false,
    shortcutLit: false,
    failed: [],
});

/** Changes the outcome and, in the same step, marks each of `failures` as failing or not. */
export function createRecorder({ get, writerOf }: Context) {
    const write = writerOf('outcome');
    return (fields: Partial<Outcome>, failures: Partial<Record<Failure, boolean>> = {}) => {
        const known = new Set([...get().outcome.failed, ...(Object.keys(failures) as Failure[])]);
        write({ ...fields, failed: [...known].filter(failure => failures[failure] ?? true) });
    };
}

export type Recorder = ReturnType<typeof createRecorder>;
