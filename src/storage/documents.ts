import * as v from 'valibot';

export interface Range {
    min: number;
    max: number;
    step: number;
}

/** Shared by the schemas and the sliders. */
export const RANGES = {
    intensity: { min: 0, max: 90, step: 1 },
    density: { min: 1, max: 5, step: 1 },
    opacity: { min: 5, max: 60, step: 1 },
    angleDeg: { min: 20, max: 70, step: 1 },
    holdMs: { min: 300, max: 2000, step: 50 },
    bandHeight: { min: 72, max: 320, step: 4 },
} satisfies Record<string, Range>;

export const MODES = ['dim', 'pattern', 'both'] as const;
export const TINTS = ['black', 'warm'] as const;
export const PATTERN_IDS = ['lines', 'fineLines', 'grid', 'dots', 'noise', 'diagonal'] as const;
export const COVER_SHAPES = ['whole', 'window'] as const;
export const EDGES = ['left', 'right'] as const;
export const APP_RULES = ['always', 'never'] as const;
export const TILT_ACTIONS = ['guard', 'dimMax', 'pattern'] as const;
export const PANIC_ACTIONS = ['dim', 'fakeCrash'] as const;
export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export const RELEASES = ['doubleTap', 'longPress'] as const;
export const HIDDEN_MODES = ['suppress', 'generic'] as const;
export const LOCK_METHODS = ['none', 'device', 'biometric'] as const;
export const SHORTCUT_TOOLS = ['guard', 'dim', 'pattern', 'panicDim'] as const;
export const APPEARANCES = ['system', 'dark', 'light'] as const;
export const TABS = ['Home', 'Dim', 'Patterns', 'Triggers', 'Notifications', 'Settings'] as const;
const STOP_REASONS = ['permission', 'service', 'overlay'] as const;

export type Mode = (typeof MODES)[number];
export type Tint = (typeof TINTS)[number];
export type PatternId = (typeof PATTERN_IDS)[number];
export type AppRule = (typeof APP_RULES)[number];
export type PanicAction = (typeof PANIC_ACTIONS)[number];
export type Release = (typeof RELEASES)[number];
export type HiddenMode = (typeof HIDDEN_MODES)[number];
export type LockMethod = (typeof LOCK_METHODS)[number];
export type ShortcutTool = (typeof SHORTCUT_TOOLS)[number];
export type Tab = (typeof TABS)[number];
export type StopReason = (typeof STOP_REASONS)[number];

const flag = v.fallback(v.boolean(), false);
const count = v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0);
const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = ({ min, max }: Range, initial: number) => v.fallback(v.pipe(between(min, max), v.integer()), initial);
const oneOf = <T extends string>(options: readonly T[], initial: NoInfer<T>) =>
    v.fallback(v.picklist(options), initial);
const orNull = <T>(schema: v.GenericSchema<unknown, T>) => v.fallback(v.nullable(schema), null);

/** Keyed by package name. A bad entry is dropped alone. */
const perApp = <T>(entry: v.GenericSchema<unknown, T>) =>
    v.fallback(
        v.pipe(
            v.record(v.string(), orNull(entry)),
            v.transform(all =>
                Object.fromEntries(Object.entries(all).filter((pair): pair is [string, T] => pair[1] !== null)),
            ),
        ),
        {},
    );

const SCHEMAS = {
    guard: v.object({
        guardEnabled: flag,
        mode: oneOf(MODES, 'both'),
        /** The one layer that the tile or the widget turned on, in place of `mode`. */
        layer: orNull(v.picklist(['dim', 'pattern'])),
        stopReason: orNull(v.picklist(STOP_REASONS)),
        /** Set while the service starts. Found at launch, it means that the start may have crashed the process. */
        startUnconfirmed: flag,
    }),
    dim: v.object({ intensity: whole(RANGES.intensity, 63), tint: oneOf(TINTS, 'black') }),
    pattern: v.object({
        patternId: oneOf(PATTERN_IDS, 'noise'),
        density: whole(RANGES.density, 3),
        opacity: whole(RANGES.opacity, 8),
    }),
    cover: v.object({
        shape: oneOf(COVER_SHAPES, 'whole'),
        bandHeight: whole(RANGES.bandHeight, 140),
        /** 0 at the top and 1 at the bottom, so that it holds through rotation. */
        bandPosition: v.fallback(between(0, 1), 0.5),
        handleEdge: oneOf(EDGES, 'right'),
    }),
    appRules: v.object({ rules: perApp(v.picklist(APP_RULES)) }),
    tilt: v.object({
        enabled: flag,
        angleDeg: whole(RANGES.angleDeg, 30),
        holdMs: whole(RANGES.holdMs, 500),
        action: oneOf(TILT_ACTIONS, 'dimMax'),
        sideways: flag,
        baselinePitch: orNull(between(-90, 90)),
        baselineRoll: v.fallback(between(-180, 180), 0),
    }),
    panic: v.object({
        enabled: flag,
        action: oneOf(PANIC_ACTIONS, 'dim'),
        sensitivity: oneOf(SENSITIVITIES, 'medium'),
        release: oneOf(RELEASES, 'doubleTap'),
    }),
    notifications: v.object({
        filterEnabled: flag,
        hiddenMode: oneOf(HIDDEN_MODES, 'generic'),
        hiddenToday: count,
        counterDate: orNull(v.pipe(v.string(), v.isoDate())),
    }),
    notificationRules: v.object({
        rules: perApp(
            v.object({ allowed: flag, label: v.fallback(v.string(), ''), updatedAt: v.fallback(v.string(), '') }),
        ),
    }),
    lock: v.object({
        method: oneOf(LOCK_METHODS, 'none'),
        /** The Keystore is the truth. This copy decides only when the Keystore cannot be asked. */
        pinSet: flag,
        failedAttempts: count,
        /** When the wait began, in ms since boot. */
        waitFrom: orNull(v.pipe(v.number(), v.minValue(0))),
    }),
    app: v.object({
        onboardingDone: flag,
        shortcutTool: oneOf(SHORTCUT_TOOLS, 'guard'),
        lastTab: oneOf(TABS, 'Home'),
        appearance: oneOf(APPEARANCES, 'system'),
    }),
};

export type DocumentName = keyof typeof SCHEMAS;
export type Settings = { [Name in DocumentName]: v.InferOutput<(typeof SCHEMAS)[Name]> };

export const DOCUMENT_NAMES = Object.keys(SCHEMAS) as DocumentName[];

/** Each bad or missing field falls back to its default. */
export const checked = <Name extends DocumentName>(name: Name, fields: object) =>
    v.parse(SCHEMAS[name], fields) as Settings[Name];

export const DEFAULTS = Object.fromEntries(DOCUMENT_NAMES.map(name => [name, checked(name, {})])) as Settings;
