import { HANDLE_LABELS } from '../../../constants/controls';
import type { Settings } from '../../../storage/documents';
import type { Band, Surround } from './types';

const HANDLE_SIZE = 48;
const HANDLE_GAP = 8;
/** Keeps the handle out from under the system's bars, which take touches first. */
const BAR_MARGIN = 56;
/** Leaves some surround in landscape, however tall the band is set. */
const MAX_SHARE = 0.6;

type Cover = Settings['cover'];

export interface Size {
    width: number;
    height: number;
}

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);
const bandHeight = (cover: Cover, screen: Size) => Math.min(cover.bandHeight, Math.round(screen.height * MAX_SHARE));

/** Where the band and its handle lie. The handle sits below the band, or above it near the foot of the screen. */
export function bandLayout(cover: Cover, screen: Size): Omit<Band, keyof Surround> {
    const height = bandHeight(cover, screen);
    const top = Math.round(cover.bandPosition * (screen.height - height));
    const lowest = screen.height - BAR_MARGIN - HANDLE_SIZE;
    const below = top + height + HANDLE_GAP;
    const inset = screen.width > screen.height ? BAR_MARGIN : HANDLE_GAP;
    return {
        top,
        height,
        handle: {
            x: cover.handleEdge === 'left' ? inset : screen.width - inset - HANDLE_SIZE,
            y: clamp(below <= lowest ? below : top - HANDLE_GAP - HANDLE_SIZE, BAR_MARGIN, lowest),
            size: HANDLE_SIZE,
            labels: HANDLE_LABELS,
        },
    };
}

/** The `bandPosition` after moving the band down by `distance` dp. */
export const movedPosition = (cover: Cover, screen: Size, distance: number) =>
    clamp(cover.bandPosition + distance / (screen.height - bandHeight(cover, screen)), 0, 1);
