import { memo, useId } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import type { Fill, Scene, Shape, Tile } from '../engine/outputs/scene/types';

function outline(shape: Shape): string {
    switch (shape.kind) {
        case 'rect':
            return `M${shape.x} ${shape.y}h${shape.width}v${shape.height}h${-shape.width}z`;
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
    scene: Pick<Scene, 'fill' | 'band' | 'windowAlpha'>;
    width: number;
    height: number;
}

/** Paints a Scene as the overlay window does, without the handle or a panic's face. */
export function SceneView({ scene: { fill, band, windowAlpha }, width, height }: SceneViewProps) {
    const top = band ? PixelRatio.roundToNearestPixel(band.top) : 0;
    const bottom = band ? PixelRatio.roundToNearestPixel(band.top + band.height) : height;
    const shared = { windowAlpha, width };
    return (
        <Svg width={width} height={height}>
            <Strip {...shared} fill={fill} from={top} to={bottom} />
            {band && <Strip {...shared} fill={band.surround} from={0} to={top} />}
            {band && <Strip {...shared} fill={band.surround} from={bottom} to={height} />}
        </Svg>
    );
}
