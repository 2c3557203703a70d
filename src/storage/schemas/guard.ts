import * as v from 'valibot';
import { between, flag, oneOf, orNull, perApp, whole } from './fields';
import { RANGES } from './ranges';

export const MODES = ['dim', 'pattern', 'both'] as const;
export const TINTS = ['black', 'warm'] as const;
export const PATTERN_IDS = ['lines', 'fineLines', 'grid', 'dots', 'noise', 'diagonal'] as const;
/** The reading window's two surrounds: one that passes touches, and a black one that takes them. */
export const WINDOW_SHAPES = ['window', 'blackout'] as const;
export const COVER_SHAPES = ['whole', ...WINDOW_SHAPES] as const;
export const EDGES = ['left', 'right'] as const;
export const APP_RULES = ['always', 'never'] as const;
const LAYERS = ['dim', 'pattern'] as const;
/** Only release 1.0 stores the last two. */
const STOP_REASONS = ['permission', 'service', 'overlay'] as const;

export type Mode = (typeof MODES)[number];
export type Layer = (typeof LAYERS)[number];
export type Tint = (typeof TINTS)[number];
export type PatternId = (typeof PATTERN_IDS)[number];
export type CoverShape = (typeof COVER_SHAPES)[number];
export type AppRule = (typeof APP_RULES)[number];
export type StopReason = (typeof STOP_REASONS)[number];

const intensity = whole(RANGES.intensity, 72);
const shape = oneOf(COVER_SHAPES, 'whole');
/** `layer` is the one that the tile or the widget added to whatever shows. */
const switches = { guardEnabled: flag, layer: orNull(v.picklist(LAYERS)) };

const AppCover = v.object({ shape, intensity });
export type AppCover = v.InferOutput<typeof AppCover>;

export const GUARD_SCHEMAS = {
    guard: v.object({
        ...switches,
        mode: oneOf(MODES, 'both'),
        /** What "Start dim with guard" goes back to from Pattern. */
        modeWithDim: oneOf(['dim', 'both'] as const, 'both'),
        /** Why the guard was switched off unasked, and how its switches stood. */
        stopReason: orNull(v.picklist(STOP_REASONS)),
        beforeStop: orNull(v.object(switches)),
        /** Part of format 1. Nothing depends on it. */
        startUnconfirmed: flag,
    }),
    dim: v.object({ intensity, tint: oneOf(TINTS, 'black') }),
    pattern: v.object({
        patternId: oneOf(PATTERN_IDS, 'fineLines'),
        density: whole(RANGES.density, 3),
        /** On top of a dim, and with none beneath. */
        opacity: whole(RANGES.opacity, 5),
        soloOpacity: whole(RANGES.soloOpacity, 40),
    }),
    cover: v.object({
        shape,
        /** The shape that switching the reading window on gives. */
        windowShape: oneOf(WINDOW_SHAPES, 'window'),
        bandHeight: whole(RANGES.bandHeight, 140),
        /** 0 at the top and 1 at the bottom, so that it holds through rotation. */
        bandPosition: v.fallback(between(0, 1), 0.5),
        /** The band's height in dp while typing, upright and on its side. Null until its edge has been dragged. */
        typingHeight: orNull(between(0, 4000)),
        typingHeightLandscape: orNull(between(0, 4000)),
        handleEdge: oneOf(EDGES, 'right'),
        /** A slim tab on the handle's edge opens the quick controls. */
        edgeTab: flag,
    }),
    appRules: v.object({
        rules: perApp(v.picklist(APP_RULES)),
        /** An Always guard app with no entry here has the usual cover. */
        covers: perApp(AppCover),
    }),
};
