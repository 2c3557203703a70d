import { renderToStaticMarkup } from 'react-dom/server';
import { appFacts, PACKAGES } from '../phone';
import * as icons from './icons';
import mark from './mark.svg';

const LOOKS: Record<string, [icons.Icon, string]> = {
    [PACKAGES.messages]: [icons.MessageCircle, '#1273de'],
    [PACKAGES.bank]: [icons.Landmark, '#5b4bd6'],
    [PACKAGES.photos]: [icons.Image, '#c27a12'],
    [PACKAGES.mail]: [icons.Mail, '#cc3a30'],
    [PACKAGES.calendar]: [icons.Calendar, '#dc5420'],
    [PACKAGES.cafe]: [icons.Coffee, '#8a5a3c'],
    [PACKAGES.clock]: [icons.Clock, '#34507e'],
    [PACKAGES.dialer]: [icons.Phone, '#178c48'],
    [PACKAGES.settings]: [icons.Settings, '#59626f'],
    [PACKAGES.workChat]: [icons.Briefcase, '#0e8585'],
    [PACKAGES.system]: [icons.Smartphone, '#59626f'],
};

const hueOf = (text: string) => [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 360, 0);

interface AppIconProps {
    packageName: string;
    size: number;
}

export function AppIcon({ packageName, size }: AppIconProps) {
    if (packageName === PACKAGES.sidelong) {
        return <img src={mark} width={size} height={size} alt="" draggable={false} />;
    }
    const { label } = appFacts(packageName);
    const [Glyph, colour] = LOOKS[packageName] ?? [null, `hsl(${hueOf(label)} 50% 40%)`];
    return (
        <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width={size} height={size} aria-hidden>
            <circle cx={24} cy={24} r={24} fill={colour} />
            {Glyph ? (
                <g transform="translate(12 12)">
                    <Glyph color="#fff" />
                </g>
            ) : (
                <text x={24} y={32} fill="#fff" fontFamily="sans-serif" fontSize={22} textAnchor="middle">
                    {label[0]}
                </text>
            )}
        </svg>
    );
}

export function iconUri(packageName: string): string {
    return packageName === PACKAGES.sidelong
        ? mark
        : `data:image/svg+xml,${encodeURIComponent(renderToStaticMarkup(<AppIcon packageName={packageName} size={96} />))}`;
}
