import { PACKAGES } from '../phone';
import { visibleNotices } from '../phone/rules';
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
    const { shadeOpen, keyguard, overSidelong, appDark } = usePhone(state => ({
        shadeOpen: state.shadeOpen,
        keyguard: state.keyguard,
        overSidelong:
            state.front === PACKAGES.sidelong && !(state.shadeOpen || state.keyguard || state.call || state.split),
        appDark: state.appDark ?? state.dark,
    }));
    const senders = usePhone(state => {
        const ours = visibleNotices(state).length + state.replacements.length > 0 ? [PACKAGES.sidelong] : [];
        return [...new Set([...ours, ...state.shade.map(({ facts }) => facts.app.packageName)])].slice(0, MAX_ICONS);
    });
    const buttonStyle = appDark ? 'light-content' : 'dark-content';
    return (
        <>
            <button
                className="status-bar"
                data-ink={overSidelong ? barStyle : undefined}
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
            <nav
                className="nav-bar"
                data-ink={overSidelong ? buttonStyle : undefined}
                aria-label="System navigation"
                onMouseDown={keepFocus}>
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
