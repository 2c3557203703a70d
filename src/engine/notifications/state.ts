export interface FilterState {
    /** Something is left undone. For as long as it is, the recovery policy keeps calling the filter's `refresh`. */
    failing: boolean;
}

export const INITIAL_FILTER: FilterState = { failing: false };
