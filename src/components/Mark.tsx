import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../theme';

const ENDS =
    'M12 2C9.6 3.7 6.9 4.7 4 4.8V6.2H20V4.8C17.1 4.7 14.4 3.7 12 2ZM5.67 17.3H18.33C16.9 19.3 14.7 20.8 12 22C9.3 20.8 7.1 19.3 5.67 17.3Z';
const SLATS = 'M4 7H20V8.9H4ZM4.33 14.6H19.67Q19.38 15.6 18.85 16.5H5.15Q4.62 15.6 4.33 14.6Z';
const BAND = 'M4 9.7H20V12Q20 12.9 19.85 13.8H4.15Q4 12.9 4 12Z';

interface MarkProps {
    size: number;
}

/** The launcher icon, which is dark in both themes. */
export function Mark({ size }: MarkProps) {
    const { surface, line, brand, text } = PALETTES.dark;
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 32 32">
                <Rect
                    x={0.25}
                    y={0.25}
                    width={31.5}
                    height={31.5}
                    rx={8}
                    fill={surface}
                    stroke={line}
                    strokeWidth={0.5}
                />
                <G transform="translate(4 4)">
                    <Path d={ENDS} fill={brand} fillOpacity={0.45} />
                    <Path d={SLATS} fill={brand} fillOpacity={0.7} />
                    <Path d={BAND} fill={text} />
                </G>
            </Svg>
        </View>
    );
}
