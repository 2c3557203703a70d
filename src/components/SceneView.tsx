import { memo, useId } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import type { Fill, Painting, Shape, Tile } from '../engine/outputs/scene/paint';

function outline(shape: Shape): string {
    switch (shape.kind) {
        case 'rect':
            return `M${shape.x} ${shape.y}h${shape.width}v${shape.height}h${-shape.width}z`;
        case 'pill': {
            const { x, y, width, height } = shape;
            const end = `a${height / 2} ${height / 2} 0 0 1 0`;
            return `M${x + height / 2} ${y}h${width - height}${end} ${height}h${height - width}${end} ${-height}z`;
        }
        case 'circle': {
            const { x, y, radius } = shape;
            const half = `a${radius} ${radius} 0 0 1`;
            return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
        }
        case 'polygon':
            return `M${shape.points.join('L')}z`;
    }
}

interface MarksProps {
    id: string;
    tile: Tile;
    color: string;
}

/** One path for the whole tile, so that shapes which touch leave no seam. */
const Marks = memo(({ id, tile, color }: MarksProps) => (
    <Defs>
        <Pattern id={id} patternUnits="userSpaceOnUse" x={0} y={0} width={tile.size} height={tile.size}>
            <Path d={tile.shapes.map(outline).join('')} fill={color} />
        </Pattern>
    </Defs>
));

interface StripProps {
    fill: Fill;
    windowAlpha: number;
    width: number;
    from: number;
    to: number;
}

/** Opaque marks in a group that has their alpha, so that they replace the ground rather than add to it. */
function Strip({ fill: { ground, pattern }, windowAlpha, width, from, to }: StripProps) {
    const id = useId();
    const size = { width, height: Math.max(0, to - from) };
    if (!pattern || pattern.mark.alpha === 0) {
        return <Rect y={from} {...size} fill={ground.color} fillOpacity={ground.alpha * windowAlpha} />;
    }
    const { tile, mark, offsetX, offsetY } = pattern;
    return (
        <>
            <Marks id={id} tile={tile} color={mark.color} />
            <G opacity={mark.alpha * windowAlpha}>
                <Rect y={from} {...size} fill={ground.color} fillOpacity={ground.alpha / mark.alpha} />
                {/* Android ignores a pattern's own x and y. */}
                <G transform={`translate(${offsetX} ${offsetY})`}>
                    <Rect x={-offsetX} y={from - offsetY} {...size} fill={`url(#${id})`} />
                </G>
            </G>
        </>
    );
}

interface SceneViewProps {
    scene: Painting;
    width: number;
    height: number;
}

/** Paints a Scene as the overlay's windows do, without their controls or a panic's face. */
export function SceneView({ scene: { fill, band, windowAlpha }, width, height }: SceneViewProps) {
    const inside = { windowAlpha, width };
    if (!band) {
        return (
            <Svg width={width} height={height}>
                <Strip {...inside} fill={fill} from={0} to={height} />
            </Svg>
        );
    }
    const top = PixelRatio.roundToNearestPixel(band.top);
    const bottom = PixelRatio.roundToNearestPixel(band.top + band.height);
    const line = PixelRatio.roundToNearestPixel(1);
    const hairline = { ...inside, fill: { ground: band.hairline, pattern: null } };
    const outside = { width, fill: band.surround, windowAlpha: band.takesTouches ? 1 : windowAlpha };
    return (
        <Svg width={width} height={height}>
            <Strip {...outside} from={0} to={top} />
            <Strip {...hairline} from={top} to={top + line} />
            <Strip {...inside} fill={fill} from={top + line} to={bottom - line} />
            <Strip {...hairline} from={bottom - line} to={bottom} />
            <Strip {...outside} from={bottom} to={height} />
        </Svg>
    );
}
