export type Job = 'hide' | 'updateReplacement' | 'clearReplacements';

export interface FilterState {
    /** The jobs whose latest run failed. */
    failed: Job[];
    /** Something is left undone. For as long as it is, the recovery policy keeps calling the filter's `refresh`. */
    failing: boolean;
}

export const INITIAL_FILTER: FilterState = { failed: [], failing: false };
