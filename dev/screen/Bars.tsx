import { PACKAGES } from '../phone';
import { phone, useFrame, usePhone } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { BatteryFull, ChevronDown, ChevronLeft, Circle, Square, Wifi } from '../ui/icons';
import { pressBack } from './back';
import { keepFocus } from './textFields';
import { Time } from './Time';

const MAX_ICONS = 4;

/** The status bar, which opens the shade, and the three navigation buttons. */
export function Bars() {
    const barStyle = useFrame(frame => frame.barStyle);
    const { shadeOpen, keyguard, overSidelong } = usePhone(state => ({
        shadeOpen: state.shadeOpen,
        keyguard: state.keyguard,
        overSidelong: state.front === PACKAGES.sidelong && !state.shadeOpen && !state.keyguard && !state.call,
    }));
    const senders = usePhone(({ notice, replacements, granted, shade }) => {
        const ours = granted.includes('post') && (notice || replacements.length > 0) ? [PACKAGES.sidelong] : [];
        return [...new Set([...ours, ...shade.map(({ facts }) => facts.app.packageName)])].slice(0, MAX_ICONS);
    });
    const ink = overSidelong ? barStyle : undefined;
    return (
        <>
            <button
                className="status-bar"
                data-ink={ink}
                aria-label="Notification shade"
                aria-expanded={shadeOpen}
                onClick={shadeOpen ? phone.closeShade : phone.openShade}
                onPointerDown={event => event.currentTarget.setPointerCapture(event.pointerId)}>
                <span>
                    <Time show="time" />
                    {senders.map(name => (
                        <AppIcon key={name} packageName={name} size={15} />
                    ))}
                </span>
                <ChevronDown size={16} />
                <span>
                    <Wifi size={14} />
                    <BatteryFull size={17} />
                </span>
            </button>
            <nav className="nav-bar" data-ink={ink} aria-label="System navigation" onMouseDown={keepFocus}>
                <button aria-label="Back" title="Back" onClick={pressBack}>
                    <ChevronLeft size={20} />
                </button>
                <button aria-label="Home" title="Home" disabled={keyguard} onClick={phone.goHome}>
                    <Circle size={16} />
                </button>
                <button aria-label="Recents" title="Recents" disabled={keyguard} onClick={phone.openRecents}>
                    <Square size={15} />
                </button>
            </nav>
        </>
    );
}
