import type { FullCoverService, OverlayController } from '../engine/ports';
import NativeOverlay from './specs/NativeOverlay';

/** A tile can have hundreds of shapes. As a string it is Kotlin's cache key, and is parsed only when it is new. */
const tilesAsText = (key: string, value: unknown) => (key === 'tile' ? JSON.stringify(value) : value);

export const overlay: OverlayController = {
    show: scene => NativeOverlay.show(JSON.stringify(scene, tilesAsText)),
    hide: () => NativeOverlay.hide(),
    acknowledgeTouch: () => NativeOverlay.acknowledgeTouch(),
    repeatTouch: () => NativeOverlay.repeatTouch(),
};

export const fullCover: FullCoverService = {
    watchFrontWindow: on => NativeOverlay.watchFrontWindow(on),
    watchSignsOfLife: packageNames => NativeOverlay.watchSignsOfLife(packageNames),
    switchOff: () => NativeOverlay.switchOffFullCover(),
};
