import { useEffect, useRef, useState } from 'react';
import { LAUNCHER_SHORTCUTS, PACKAGES } from '../phone';
import type { LauncherShortcut } from '../phone/shortcuts';
import { phone } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { type Icon, Pause, ScanLine, ShieldCheck } from '../ui/icons';
import { useBack } from './back';

const LONG_PRESS_MS = 400;
const GLYPHS: Record<LauncherShortcut, Icon> = { on: ShieldCheck, readingWindow: ScanLine, pause: Pause };

/** Sidelong on the launcher. A long press, or a right click, shows its shortcuts. */
export function SidelongIcon() {
    const [menuOpen, setMenuOpen] = useState(false);
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
    const letGo = () => clearTimeout(timer.current);
    useEffect(() => letGo, []);
    useBack(PACKAGES.launcher, () => {
        setMenuOpen(false);
        return menuOpen;
    });

    function item(command: LauncherShortcut) {
        const Glyph = GLYPHS[command];
        return (
            <button key={command} role="menuitem" onClick={() => phone.tapLauncherShortcut(command)}>
                <span className="round">
                    <Glyph size={18} />
                </span>
                {LAUNCHER_SHORTCUTS[command]}
            </button>
        );
    }

    return (
        <div className="has-shortcuts">
            {menuOpen && (
                <div className="shortcuts" role="menu" aria-label="Shortcuts" onClick={() => setMenuOpen(false)}>
                    {(Object.keys(LAUNCHER_SHORTCUTS) as LauncherShortcut[]).map(item)}
                </div>
            )}
            <button
                aria-haspopup="menu"
                onPointerDown={() => (timer.current = setTimeout(() => setMenuOpen(true), LONG_PRESS_MS))}
                onPointerUp={letGo}
                onPointerLeave={letGo}
                onContextMenu={event => {
                    event.preventDefault();
                    letGo();
                    setMenuOpen(true);
                }}
                onClick={() => menuOpen || phone.openApp()}>
                <AppIcon packageName={PACKAGES.sidelong} size={52} />
                Sidelong
            </button>
        </div>
    );
}
