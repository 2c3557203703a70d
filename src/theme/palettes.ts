const dark = {
    page: '#0D0F12',
    surface: '#171A1F',
    raised: '#21252C',
    line: '#2D323B',
    text: '#EEF0F3',
    quiet: '#98A0AC',
    brand: '#66A3FF',
    onBrand: '#08152A',
    good: '#54C28A',
    caution: '#E8B04F',
    alert: '#F2726F',
    scrim: '#000000B3',
    /** The ground for text of each tone. Each pair keeps a contrast of 4.5. */
    wash: { brand: '#202F47', good: '#1D302A', caution: '#302A1F', alert: '#352326', quiet: '#262A32' },
    /** For gauges: shapes need less contrast than text, so they can be told apart more easily. */
    zone: { good: '#54C28A', caution: '#E8B04F', alert: '#F2726F' },
};

const light: Palette = {
    page: '#F4F5F7',
    surface: '#FFFFFF',
    raised: '#ECEEF2',
    line: '#D5D9E0',
    text: '#1B1E23',
    quiet: '#59626F',
    brand: '#0F66CC',
    onBrand: '#FFFFFF',
    good: '#13763F',
    caution: '#8A5300',
    alert: '#C23A2B',
    scrim: '#0D0F1280',
    wash: { brand: '#E1EDFC', good: '#E2F3E9', caution: '#FCF1DC', alert: '#FDEEEC', quiet: '#ECEEF2' },
    zone: { good: '#1F9D57', caution: '#C98500', alert: '#E5594B' },
};

export type Palette = typeof dark;
export type Tone = keyof Palette['wash'];
export type Ink = Tone | 'text' | 'onBrand';
export type Scheme = keyof typeof PALETTES;

export const PALETTES = { dark, light };

/** Previews show another app, which does not follow Sidelong's theme. */
export const SAMPLE = {
    paper: '#FFFFFF',
    ink: '#1B1E23',
    received: '#E8EAEE',
    sent: '#CFE2FF',
    swatch: '#DFE4EE',
};
