import type { Touch } from '../../inputs/touch';
import type { Scene } from './types';

export interface OverlayController {
    /** Replaces whatever is shown, on either host, and resolves once drawn. A rejection leaves no window on its host. */
    show(scene: Scene): Promise<void>;
    hide(): Promise<void>;
    /** Proves that the engine is alive; see the `windowsAbandoned` event. */
    acknowledgeTouch(): void;
    /** If a finger is still on the panic window, sends a `move` where it is, with the present time. */
    repeatTouch(): void;
}

export type HandleMove = 'up' | 'down' | 'swap';

/** A finger, or a screen reader's action, on the reading window. */
export type HandleEvent = { type: 'handleTouch'; touch: Touch } | { type: 'handleMove'; move: HandleMove };
