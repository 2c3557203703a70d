import type { CSSProperties } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface Point {
    x: number;
    y: number;
}

interface GradientProps extends ViewProps {
    colors: readonly (string | number)[];
    start?: Point;
    end?: Point;
}

/** Stands in for react-native-linear-gradient, which does not load in a browser. */
export function Gradient({ colors, start = { x: 0.5, y: 0 }, end = { x: 0.5, y: 1 }, style, ...rest }: GradientProps) {
    const angle = Math.atan2(end.x - start.x, start.y - end.y);
    const paint: CSSProperties = { backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})` };
    return <View {...rest} style={[style, paint as ViewStyle]} />;
}
