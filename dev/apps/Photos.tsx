import { useId, useState } from 'react';
import { PACKAGES } from '../phone';
import { useBack } from '../screen/back';
import { phone } from '../simulator';
import { IconButton } from '../ui/controls';
import { Dialog } from '../ui/Dialog';
import { Share2 } from '../ui/icons';
import { AppFrame } from './AppFrame';

/** The hues of each picture's sky, horizon and land. */
const PALETTES = [
    [215, 30, 225],
    [195, 170, 150],
    [280, 15, 300],
    [205, 45, 25],
    [235, 320, 245],
    [185, 55, 110],
    [20, 45, 5],
    [210, 200, 205],
    [255, 25, 180],
    [200, 60, 85],
    [330, 30, 265],
    [220, 185, 170],
] as const;

function ridge(seed: number, depth: number): string {
    const heights = Array.from({ length: 41 }, (_, step) => {
        const swell = Math.sin(step / (4 + depth * 2) + seed * 2.1 + depth * 4) * 7;
        const crags = Math.abs(Math.sin(step / 2.3 + seed + depth)) * (seed % 3) * (3 - depth);
        return `${step * 3},${62 + depth * 15 + swell + crags}`;
    });
    return `0,120 ${heights.join(' ')} 120,120`;
}

interface LandscapeProps {
    index: number;
}

function Landscape({ index }: LandscapeProps) {
    const id = useId();
    const [sky, horizon, land] = PALETTES[index] ?? PALETTES[0];
    return (
        <svg viewBox="0 0 120 120" preserveAspectRatio="xMidYMid slice" role="img" aria-label={`Photo ${index + 1}`}>
            <linearGradient id={id} x2={0} y2={0.7}>
                <stop stopColor={`hsl(${sky} 60% 52%)`} />
                <stop offset={1} stopColor={`hsl(${horizon} 90% 80%)`} />
            </linearGradient>
            <rect width={120} height={120} fill={`url(#${id})`} />
            <circle cx={25 + ((index * 37) % 70)} cy={28 + ((index * 13) % 26)} r={9} fill="#fff8e6" />
            {[0, 1, 2, 3].map(depth => (
                <polygon key={depth} points={ridge(index, depth)} fill={`hsl(${land} 32% ${60 - depth * 14}%)`} />
            ))}
        </svg>
    );
}

export function Photos() {
    const [open, setOpen] = useState<number | null>(null);
    const [sharing, setSharing] = useState(false);
    useBack(PACKAGES.photos, () => {
        setSharing(false);
        setOpen(sharing ? open : null);
        return open !== null;
    });
    const share = () => {
        setSharing(true);
        phone.showDialog();
    };
    return open === null ? (
        <AppFrame title="Photos">
            <div className="photo-grid">
                {PALETTES.map((_, index) => (
                    <button key={index} onClick={() => setOpen(index)}>
                        <Landscape index={index} />
                    </button>
                ))}
            </div>
        </AppFrame>
    ) : (
        <AppFrame title={`Photo ${open + 1}`} action={<IconButton icon={Share2} label="Share" onPress={share} />}>
            <div className="photo">
                <Landscape index={open} />
            </div>
            {sharing && (
                <Dialog sheet title="Share" actions={{ Cancel: () => setSharing(false) }}>
                    <p>There is nobody nearby to share with.</p>
                </Dialog>
            )}
        </AppFrame>
    );
}
