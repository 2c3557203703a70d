import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme';

export const DIAL = { width: 240, height: 128 };

const CENTRE = DIAL.width / 2;
const RING = 108;
const HOLD_RING = 93;
const END = 90;
/** Half of the space between two zones, in degrees. */
const GAP = 0.8;

/** Degrees run clockwise from the top. */
function pointAt(angle: number, radius: number) {
    const radians = (angle * Math.PI) / 180;
    return { cx: CENTRE + radius * Math.sin(radians), cy: CENTRE - radius * Math.cos(radians) };
}

function arc(from: number, to: number, radius = RING) {
    const [start, end] = [pointAt(from, radius), pointAt(to, radius)];
    return `M${start.cx} ${start.cy}A${radius} ${radius} 0 0 ${to > from ? 1 : 0} ${end.cx} ${end.cy}`;
}

interface DialProps {
    triggerAt: number;
    releaseAt: number;
    /** Null while the reading angle is being taken. */
    offset: number | null;
    hold: number;
}

export function Dial({ triggerAt, releaseAt, offset, hold }: DialProps) {
    const palette = usePalette();
    const zone = { fill: 'none', strokeWidth: 9 };
    return (
        <Svg {...DIAL}>
            <Path {...zone} d={arc(-triggerAt - GAP, -END)} stroke={palette.zone.alert} />
            <Path {...zone} d={arc(triggerAt + GAP, END)} stroke={palette.zone.alert} />
            <Path {...zone} d={arc(-releaseAt - GAP, GAP - triggerAt)} stroke={palette.zone.caution} />
            <Path {...zone} d={arc(releaseAt + GAP, triggerAt - GAP)} stroke={palette.zone.caution} />
            <Path {...zone} d={arc(GAP - releaseAt, releaseAt - GAP)} stroke={palette.zone.good} />
            <Path {...zone} d={arc(-END, END, HOLD_RING)} stroke={palette.raised} strokeWidth={4} />
            {hold > 0 && (
                <Path
                    {...zone}
                    testID="tilt-hold"
                    d={arc(-END, END * (2 * hold - 1), HOLD_RING)}
                    stroke={palette.brand}
                    strokeWidth={4}
                />
            )}
            {offset !== null && (
                <Circle
                    {...pointAt(Math.max(-END, Math.min(END, offset)), RING)}
                    r={9}
                    fill={palette.text}
                    stroke={palette.surface}
                    strokeWidth={3}
                />
            )}
        </Svg>
    );
}
