/** `alpha` is the pixel's own. What reaches the eye is that times the Scene's `windowAlpha`. */
export interface Paint {
    color: string;
    alpha: number;
}

export type Shape =
    /** A pill is a rectangle, wider than it is high, with half circles for ends. */
    | { kind: 'rect' | 'pill'; x: number; y: number; width: number; height: number }
    | { kind: 'circle'; x: number; y: number; radius: number }
    | { kind: 'polygon'; points: [x: number, y: number][] };

/** A square that repeats. Shapes may overlap each other and its edges, where they are clipped. */
export interface Tile {
    size: number;
    shapes: Shape[];
}

export interface Pattern {
    tile: Tile;
    /** Replaces the ground under the shapes, so overlaps add nothing. Never more transparent than the ground. */
    mark: Paint;
    offsetX: number;
    offsetY: number;
}

export interface Fill {
    ground: Paint;
    pattern: Pattern | null;
}

/** What lies above and below the reading window's band. */
export interface Surround {
    surround: Fill;
    /** A line 1 dp high just inside each edge of the band. It replaces what is beneath. */
    hairline: Paint;
    /** The surround is two windows of its own that take touches. Their alpha is 1, whatever the Scene's `windowAlpha`. */
    takesTouches: boolean;
}

/** The part of a Scene that is only paint. */
export interface Painting {
    windowAlpha: number;
    fill: Fill;
    band: (Surround & { top: number; height: number }) | null;
}
