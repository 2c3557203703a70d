import type { Command } from '../../protection/commands';
import type { Host } from '../../protection/surface';
import type { Fill, Surround } from './paint';

export type { Host };
export type * from './paint';

/** The reading window: the Scene's fill shows in this strip, and `surround` everywhere else. */
export interface Band extends Surround {
    top: number;
    height: number;
}

export interface PanicFace {
    /** The name of the screen-reader action that ends the panic. */
    releaseLabel: string;
    /** Centred white text, shown while the release gesture is rehearsed. */
    hint: string | null;
    crash: { title: string; close: string; cardColor: string; textColor: string } | null;
}

/** Where a window lies; `x` and `y` are its top left corner. */
export interface Frame {
    x: number;
    y: number;
    width: number;
    height: number;
}

export type ButtonIcon = 'lighter' | 'darker' | 'window' | 'pause' | 'off' | 'keyboard' | 'grip' | 'eye';

/** A tap sends its command. */
export interface CommandButton {
    command: Command;
    label: string;
    icon: ButtonIcon;
    enabled: boolean;
    /** What it switches is on. */
    selected: boolean;
}

/** The keyboard button and the grip, side by side. */
export interface Handle {
    frame: Frame;
    keyboard: CommandButton;
    /** It reports a finger as `handleTouch`, and sends its command only for a screen reader. */
    grip: CommandButton;
    /** A screen reader's action for each `HandleMove`. */
    moves: { up: string; down: string; swap: string };
}

/** The quick controls. */
export interface Panel {
    frame: Frame;
    title: string;
    value: string;
    buttons: CommandButton[];
    /** Sent for a touch anywhere else, which still reaches what it landed on. */
    outside: Command;
}

/** A slim bar, drawn along one side of a full-sized target. */
export interface EdgeTab {
    frame: Frame;
    edge: 'left' | 'right';
    command: Command;
    label: string;
}

/** The one button above a tilt's cover. */
export interface WayOut {
    frame: Frame;
    button: CommandButton;
}

/** Each is a touchable window of its own, above the cover and so never dimmed by it. */
export interface Controls {
    handle: Handle | null;
    edgeTab: EdgeTab | null;
    wayOut: WayOut | null;
    panel: Panel | null;
}

/** Everything drawn over the screen. Lengths are dp from the display's top left corner; colours are `#rrggbb`. */
export interface Scene extends Controls {
    host: Host;
    windowAlpha: number;
    /** The display's brightness while the cover shows, from 0 to 1. Null leaves it to the phone. */
    backlight: number | null;
    fill: Fill;
    band: Band | null;
    /** When set, the cover catches every touch. Otherwise it passes them all. */
    panic: PanicFace | null;
}
