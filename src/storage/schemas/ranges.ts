export interface Range {
    min: number;
    max: number;
    step: number;
}

/** Shared by the schemas and the sliders. */
export const RANGES = {
    intensity: { min: 0, max: 90, step: 1 },
    density: { min: 1, max: 5, step: 1 },
    opacity: { min: 5, max: 60, step: 1 },
    soloOpacity: { min: 5, max: 60, step: 1 },
    angleDeg: { min: 20, max: 70, step: 1 },
    holdMs: { min: 300, max: 2000, step: 50 },
    bandHeight: { min: 72, max: 320, step: 4 },
} satisfies Record<string, Range>;
