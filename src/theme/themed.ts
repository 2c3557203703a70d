import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES, type Scheme } from './palettes';

export const SchemeContext = createContext<Scheme>('dark');

export const usePalette = () => PALETTES[useContext(SchemeContext)];

/** Makes a hook for styles that use colours. Each scheme's sheet is built once, when first needed. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(build: (palette: Palette) => Styles) {
    const sheets: Partial<Record<Scheme, Styles>> = {};
    return function useStyles(): Styles {
        const scheme = useContext(SchemeContext);
        return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
    };
}
