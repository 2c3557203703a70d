/** `alpha` is the pixel's own. What reaches the eye is that times the Scene's `windowAlpha`. */
export interface Paint {
    color: string;
    alpha: number;
}

export type Shape =
    | { kind: 'rect'; x: number; y: number; width: number; height: number }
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

/** A round, touchable window of its own; `x` and `y` are its top left corner. */
export interface Handle {
    x: number;
    y: number;
    size: number;
    /** For screen readers: its name, and one action for each `HandleMove`. */
    labels: { name: string; up: string; down: string; swap: string };
}

/** The reading window: the Scene's fill shows in this strip, and `surround` everywhere else. */
export interface Band {
    top: number;
    height: number;
    surround: Fill;
    handle: Handle;
}

export interface PanicFace {
    /** The name of the screen-reader action that ends the panic. */
    releaseLabel: string;
    /** Centred white text, shown while the release gesture is rehearsed. */
    hint: string | null;
    crash: { title: string; close: string; cardColor: string; textColor: string } | null;
}

export type Host = 'overlay' | 'accessibility';

/** Everything drawn over the screen. Lengths are dp from the display's top left corner; colours are `#rrggbb`. */
export interface Scene {
    host: Host;
    windowAlpha: number;
    fill: Fill;
    band: Band | null;
    /** When set, the window catches every touch. Otherwise it passes them all. */
    panic: PanicFace | null;
}
