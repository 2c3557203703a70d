import type { Settings } from '../../../storage/documents';
import { clamp, highestUnderHandle, isLandscape, type Size, type Strip } from './frames';

/** Leaves some surround in landscape, however tall the band is set. */
const MAX_SHARE = 0.6;
/** Android does not tell an overlay where another app's keyboard is. These fit a usual one and a line of draft. */
const TYPING = { share: 0.46, least: 350, landscapeShare: 0.72 };

type Cover = Settings['cover'];

const bandHeight = (cover: Cover, screen: Size) => Math.min(cover.bandHeight, Math.round(screen.height * MAX_SHARE));

const typingField = (screen: Size) => (isLandscape(screen) ? 'typingHeightLandscape' : 'typingHeight');

/** It stays a band, and leaves the handle its room above. */
const fitTyping = (height: number, screen: Size) =>
    Math.round(clamp(height, screen.height / 4, screen.height - highestUnderHandle(screen)));

function typingHeight(cover: Cover, screen: Size) {
    const usual = isLandscape(screen)
        ? screen.height * TYPING.landscapeShare
        : Math.max(screen.height * TYPING.share, TYPING.least);
    return fitTyping(cover[typingField(screen)] ?? usual, screen);
}

/** Where the band lies. For typing it reaches the foot of the screen. */
export function bandLayout(cover: Cover, screen: Size, typing = false): Strip {
    const height = typing ? typingHeight(cover, screen) : bandHeight(cover, screen);
    const spare = screen.height - height;
    return { top: typing ? spare : Math.round(cover.bandPosition * spare), height };
}

/** The setting that puts the band's top edge `distance` dp lower. */
export const movedBand = (cover: Cover, screen: Size, typing: boolean, distance: number): Partial<Cover> =>
    typing
        ? { [typingField(screen)]: fitTyping(typingHeight(cover, screen) - distance, screen) }
        : { bandPosition: clamp(cover.bandPosition + distance / (screen.height - bandHeight(cover, screen)), 0, 1) };
