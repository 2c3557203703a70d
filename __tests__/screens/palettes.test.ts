import { PALETTES } from '../../src/theme/palettes';

function luminance(hex) {
    const [r, g, b] = [1, 3, 5]
        .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(pair) {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))('text keeps a contrast of 4.5 on each of its grounds in %s', (_, palette) => {
    const { page, surface, raised, text, brand, wash } = palette;
    const pairs = Object.keys(wash).flatMap(tone => [
        ...[page, surface, raised, wash[tone], palette.onBrand].map(ground => [palette[tone], ground]),
        [text, wash[tone]],
        [brand, wash[tone]],
    ]);
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
