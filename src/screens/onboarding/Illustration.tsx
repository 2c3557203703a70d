import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { PALETTES, SAMPLE, usePalette } from '../../theme';

/* Drawn on a square of 300, about a phone at its centre. A covered screen is dark in either theme. */
const { dark, light } = PALETTES;
const LINE = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface BubbleProps {
    y: number;
    sent?: boolean;
    fill?: string;
}

const Bubble = ({ y, sent, fill = dark.line }: BubbleProps) => (
    <Rect x={sent ? 126 : 98} y={y} width={76} height={20} rx={10} fill={fill} />
);

interface PhoneProps extends PropsWithChildren {
    turn?: number;
    scale?: number;
}

const Phone = ({ turn = 0, scale = 1, children }: PhoneProps) => (
    <G transform={`translate(150 150) rotate(${turn}) scale(${scale}) translate(-150 -150)`}>
        <Rect x={84} y={20} width={132} height={260} rx={22} fill={dark.page} />
        {children}
        <Rect x={84} y={20} width={132} height={260} rx={22} fill="none" stroke={light.quiet} strokeWidth={3} />
    </G>
);

const ReadingWindow = () => (
    <>
        <Bubble y={48} />
        <Bubble y={78} sent />
        <Bubble y={108} />
        <Rect x={84} y={138} width={132} height={70} fill={SAMPLE.swatch} />
        <Bubble y={148} sent fill={light.brand} />
        <Bubble y={178} fill={SAMPLE.paper} />
        <Bubble y={216} sent />
        <Bubble y={246} />
    </>
);

const Covered = () => (
    <Phone turn={-8}>
        <ReadingWindow />
    </Phone>
);

function Tipped() {
    const { brand } = usePalette();
    return (
        <>
            <G transform="rotate(-14 150 150)">
                <Rect
                    x={97}
                    y={46}
                    width={106}
                    height={208}
                    rx={18}
                    {...LINE}
                    stroke={brand}
                    strokeWidth={2}
                    strokeDasharray={[2, 7]}
                />
            </G>
            <Phone turn={16} scale={0.84}>
                <Bubble y={48} />
                <Bubble y={78} sent />
                <Path d="M150 116q14 11 30 12v26q0 24-30 38q-30-14-30-38v-26q16-1 30-12z" fill={dark.brand} />
                <Path d="M138 153l9 9l16-18" {...LINE} stroke={dark.onBrand} strokeWidth={5} />
                <Bubble y={208} />
                <Bubble y={238} sent />
            </Phone>
            <Path
                d="M58 112q-14 30-6 62M38 116q-9 24-5 46M242 188q14-30 6-62M262 184q9-24 5-46"
                {...LINE}
                stroke={brand}
            />
        </>
    );
}

function Overlooked() {
    const { caution, quiet } = usePalette();
    return (
        <>
            <Path d="M58 150L100 84V216zM242 150L200 84V216z" fill={quiet} fillOpacity={0.18} />
            <Phone scale={0.78}>
                <ReadingWindow />
            </Phone>
            {[34, 266].map(x => (
                <G key={x}>
                    <Path d={`M${x - 20} 150q20-26 40 0q-20 26-40 0z`} {...LINE} stroke={caution} strokeWidth={3} />
                    <Circle cx={x < 150 ? x + 4 : x - 4} cy={150} r={6} fill={caution} />
                </G>
            ))}
        </>
    );
}

export const DRAWINGS = { cover: Covered, triggers: Tipped, limits: Overlooked };

interface IllustrationProps extends PropsWithChildren {
    size: number;
    tone?: 'brand' | 'good';
    /** Stands at the centre, in place of a drawing. */
    glyph?: LucideIcon;
}

export function Illustration({ size, tone = 'brand', glyph, children }: IllustrationProps) {
    const halo = { cx: 150, cy: 150, fill: usePalette()[tone], fillOpacity: 0.08 };
    return (
        <View aria-hidden style={styles.illustration}>
            <Svg width={size} height={size} viewBox="0 0 300 300">
                <Circle {...halo} r={150} />
                <Circle {...halo} r={112} />
                {children}
            </Svg>
            {glyph && (
                <View style={[StyleSheet.absoluteFill, styles.illustration]}>
                    <Icon glyph={glyph} ink={tone} size={size / 3} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center', justifyContent: 'center' } });
