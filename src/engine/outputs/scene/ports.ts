import type { Touch } from '../../inputs/touch';
import type { Scene } from './types';

export interface OverlayController {
    /**
     * Resolves once the Scene is drawn, or waits beneath a dark or locked screen. Only then do the other host's windows
     * go. A rejection leaves no window, except that ordinary ones outlast a refused Scene for Full cover.
     */
    show(scene: Scene): Promise<void>;
    hide(): Promise<void>;
    /** Proves that the engine is alive; see the `windowsAbandoned` event. */
    acknowledgeTouch(): void;
    /** If a finger is still on the panic window, sends a `move` where it is, with the present time. */
    repeatTouch(): void;
}

export type HandleMove = 'up' | 'down' | 'swap';

/** A finger, or a screen reader's action, on the reading window's grip or its black surround. */
export type HandleEvent =
    | { type: 'handleTouch'; touch: Touch }
    | { type: 'handleMove'; move: HandleMove }
    | { type: 'surroundTouch'; touch: Touch };
