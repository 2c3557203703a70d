import type { Layer, PatternId, Tint } from '../storage/documents';
import { percent } from './common';

export const PREVIEW = {
    sides: {
        bare: { left: 'Off', right: 'Guarded' },
        covered: { left: 'In Sidelong', right: 'Guarded' },
    },
    divider: 'Preview divider',
    share: (guarded: number) => `${percent(guarded)} guarded`,
    chat: [
        'Door code is 6093, come up',
        'On my way. Did the bank call?',
        'Yes, the loan went through',
        'Keep it quiet until Friday',
        'Of course. Results came too',
        'And?',
        'All clear. I will tell you tonight',
        'That is a huge relief',
        'Table for two at eight?',
        'Booked, under my name',
    ],
};

const layerNotices = (layer: Layer, otherMode: string) => ({
    missing: { title: `The guard has no ${layer}`, body: `Its mode is ${otherMode} alone.` },
    leftOut: { title: `The guard has no ${layer}`, body: `Your shortcut turned on ${otherMode} alone.` },
    added: { title: `Your shortcut added the ${layer}`, body: 'Tap the tile or the widget again to take it away.' },
    action: `Add the ${layer}`,
});

export const LAYER_NOTICES = {
    dim: layerNotices('dim', 'Pattern'),
    pattern: layerNotices('pattern', 'Dim'),
    cleanBand: {
        title: 'The reading window has no pattern',
        body: 'Its band is kept clean, with the dim alone.',
        action: 'Cover the whole screen',
    },
};

export const DIM = {
    title: 'Dim',
    subtitle: 'Darker than the system allows',
    intensity: 'Intensity',
    tint: 'Tint',
    tints: { black: 'Black', warm: 'Warm' } satisfies Record<Tint, string>,
    limit: (limit: number) => `Android limits an ordinary cover to ${percent(limit)}.`,
    goDarker: 'Go darker with Full cover',
    withGuard: { title: 'Start dim with guard', detail: 'Dims whenever the guard turns on' },
};

export const PATTERNS = {
    title: 'Patterns',
    subtitle: 'Break up text for nearby eyes',
    pattern: 'Pattern',
    names: {
        lines: 'Lines',
        fineLines: 'Fine lines',
        grid: 'Grid',
        dots: 'Dots',
        noise: 'Noise',
        diagonal: 'Diagonal',
    } satisfies Record<PatternId, string>,
    density: 'Density',
    opacity: 'Opacity',
    limit: (cap: number) => `Dim and pattern together stop at ${percent(cap)}. Lower the dim to go past the mark.`,
    floor: (marks: number) => `With your shortcut’s layer on, the marks stay at ${percent(marks)} or darker.`,
};

export const SIDE_CHECK = {
    title: 'Side check',
    subtitle: 'See how your screen looks from the side',
    strength: 'This page has the guard’s full strength',
    steps: [
        'Hold the phone at arm’s length.',
        'Turn it to the angle a neighbour would see.',
        'Raise the intensity until the code is hard to read there, but you can still read it up close.',
    ],
    split: { title: 'Leave split screen first', body: 'Here the reading window stays up, and may hide the code.' },
    another: 'New code',
    caveat: 'Light, brightness and eyesight all change the result. Sidelong does not change your screen’s viewing angle.',
    sentences: [
        'The spare key is under the blue pot.',
        'The interview has moved to Thursday.',
        'Your results are ready to collect.',
        'The rent goes out on the ninth.',
        'Meet me by the north gate at six.',
        'The parcel is in locker fourteen.',
        'They accepted the offer this morning.',
        'The present is behind the winter coats.',
    ],
};
