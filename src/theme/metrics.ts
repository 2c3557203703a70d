import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { inner: 8, control: 10, card: 14, round: 999 };
export const TARGET = 48;
/** Keeps lines short on tablets and in landscape. */
export const COLUMN_WIDTH = 600;

/** Android finds a bundled font by its file name, and would fake the bold if given a weight as well. */
export const FONTS = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const TYPE = {
    figure: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38 },
    title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
    subtitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
    label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
    tab: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
