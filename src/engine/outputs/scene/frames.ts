import type { Band, EdgeTab, Frame } from './types';

/* Where each control lies on the screen. */

const TARGET = 48;
const GAP = 8;
/** These keep controls out from under the system's bars, which take touches first. */
const BAR_MARGIN = 56;
const LANDSCAPE_STATUS_BAR = 32;
const HANDLE_WIDTH = 2 * TARGET;
const PANEL = { width: 360, height: 96, margin: 16 };
const WAY_OUT_WIDTH = 208;
/** As shares of the screen's height: where a thumb rests, and a place clear of toolbars and keyboards. */
const THUMB_LINE = 0.73;
const EDGE_TAB_LINE = 0.3;

export type Size = Pick<Frame, 'width' | 'height'>;
export type Strip = Pick<Band, 'top' | 'height'>;
type Edge = EdgeTab['edge'];

export const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);
export const isLandscape = (screen: Size) => screen.width > screen.height;

const highest = (screen: Size) => (isLandscape(screen) ? LANDSCAPE_STATUS_BAR : BAR_MARGIN);
const betweenBars = (y: number, height: number, screen: Size) =>
    Math.round(clamp(y, highest(screen), screen.height - BAR_MARGIN - height));

/** The highest that a band can start with the handle still above it. */
export const highestUnderHandle = (screen: Size) => highest(screen) + TARGET + GAP;

/** The `y` just above a strip, or just below it where there is no room. */
function beside(strip: Strip, height: number, screen: Size) {
    const above = strip.top - GAP - height;
    return betweenBars(Math.round(above) >= highest(screen) ? above : strip.top + strip.height + GAP, height, screen);
}

const underThumb = (width: number, height: number, screen: Size): Frame => ({
    x: Math.round((screen.width - width) / 2),
    y: betweenBars(screen.height * THUMB_LINE - height / 2, height, screen),
    width,
    height,
});

export const overlap = (a: Frame, b: Frame) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Above the band, so that it lies on neither the keys nor Send. */
export function handleFrame(band: Strip, edge: Edge, screen: Size): Frame {
    const inset = isLandscape(screen) ? BAR_MARGIN : GAP;
    const x = edge === 'left' ? inset : screen.width - inset - HANDLE_WIDTH;
    return { x, y: beside(band, TARGET, screen), width: HANDLE_WIDTH, height: TARGET };
}

/** Never on the handle, where the second tap of a double tap would press Off. */
export function panelFrame(handle: Frame, screen: Size): Frame {
    const margin = isLandscape(screen) ? BAR_MARGIN + HANDLE_WIDTH : PANEL.margin;
    const frame = underThumb(Math.min(PANEL.width, screen.width - 2 * margin), PANEL.height, screen);
    return overlap(frame, handle)
        ? { ...frame, y: beside({ top: handle.y, height: handle.height }, frame.height, screen) }
        : frame;
}

export const wayOutFrame = (screen: Size) => underThumb(WAY_OUT_WIDTH, TARGET, screen);

export const edgeTabFrame = (edge: Edge, screen: Size): Frame => ({
    x: edge === 'left' ? 0 : screen.width - TARGET,
    y: Math.round(screen.height * EDGE_TAB_LINE) - TARGET,
    width: TARGET,
    height: TARGET,
});
