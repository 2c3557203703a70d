import type { Host } from '../../protection/surface';
import type { Fill, Surround } from './paint';

export type { Host };
export type * from './paint';

/** A round, touchable window of its own; `x` and `y` are its top left corner. */
export interface Handle {
    x: number;
    y: number;
    size: number;
    /** For screen readers: its name, and one action for each `HandleMove`. */
    labels: { name: string; up: string; down: string; swap: string };
}

/** The reading window: the Scene's fill shows in this strip, and `surround` everywhere else. */
export interface Band extends Surround {
    top: number;
    height: number;
    handle: Handle;
}

export interface PanicFace {
    /** The name of the screen-reader action that ends the panic. */
    releaseLabel: string;
    /** Centred white text, shown while the release gesture is rehearsed. */
    hint: string | null;
    crash: { title: string; close: string; cardColor: string; textColor: string } | null;
}

/** Everything drawn over the screen. Lengths are dp from the display's top left corner; colours are `#rrggbb`. */
export interface Scene {
    host: Host;
    windowAlpha: number;
    fill: Fill;
    band: Band | null;
    /** When set, the window catches every touch. Otherwise it passes them all. */
    panic: PanicFace | null;
}
