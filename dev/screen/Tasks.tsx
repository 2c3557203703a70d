import { type ComponentType, type CSSProperties, type PropsWithChildren, useRef } from 'react';
import { Bank } from '../apps/Bank';
import { ListApp } from '../apps/ListApp';
import { Messages } from '../apps/Messages';
import { Photos } from '../apps/Photos';
import { SystemSettings } from '../apps/SystemSettings';
import { appFacts, PACKAGES } from '../phone';
import { appsOnScreen, displaySize } from '../phone/rules';
import { phone, usePhone, usePhoneFields } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { IconButton } from '../ui/controls';
import { X } from '../ui/icons';
import { SidelongWindow } from './SidelongWindow';

const SWIPE_PX = 40;

const APPS: Record<string, ComponentType<{ packageName: string }>> = {
    [PACKAGES.messages]: Messages,
    [PACKAGES.bank]: Bank,
    [PACKAGES.photos]: Photos,
    [PACKAGES.settings]: SystemSettings,
};

interface TaskProps extends PropsWithChildren {
    packageName: string;
}

/** An open app: the whole screen or half of it when in front, and a card in Recents. */
function Task({ packageName, children }: TaskProps) {
    const { split, recents, recentsOpen } = usePhoneFields('split', 'recents', 'recentsOpen');
    const onScreen = usePhone(state => appsOnScreen(state).includes(packageName));
    const pressedAt = useRef({ x: 0, y: 0 });
    const { label } = appFacts(packageName);
    const order = recents.indexOf(packageName);
    const close = () => phone.swipeAway(packageName);
    return (
        <section
            className="task"
            aria-label={label}
            data-shown={recentsOpen ? order >= 0 : onScreen}
            data-half={onScreen ? split?.indexOf(packageName) : undefined}
            style={{ order }}>
            {recentsOpen && (
                <header>
                    <AppIcon packageName={packageName} size={22} />
                    <b>{label}</b>
                    <IconButton icon={X} label={`Close ${label}`} onPress={close} />
                </header>
            )}
            <div className="task-card">
                <div className="task-window" inert={!onScreen} onPointerDown={() => phone.touchApp(packageName)}>
                    {children}
                </div>
                {recentsOpen && (
                    <button
                        className="layer"
                        aria-label={`Open ${label}`}
                        onPointerDown={event => {
                            pressedAt.current = { x: event.clientX, y: event.clientY };
                            event.currentTarget.setPointerCapture(event.pointerId);
                        }}
                        onClick={({ clientX, clientY, detail }) => {
                            const { x, y } = pressedAt.current;
                            const swiped = detail > 0 && Math.hypot(clientX - x, clientY - y) > SWIPE_PX;
                            return swiped ? close() : phone.openApp(packageName);
                        }}
                    />
                )}
            </div>
        </section>
    );
}

export function Tasks() {
    const { recents, recentsOpen } = usePhoneFields('recents', 'recentsOpen');
    const { width, height } = usePhone(displaySize);
    const others = recents.filter(name => name !== PACKAGES.sidelong).sort();
    const size = { '--width': `${width}px`, '--height': `${height}px` } as CSSProperties;
    return (
        <div className="layer tasks" data-recents={recentsOpen} style={size}>
            <Task packageName={PACKAGES.sidelong}>
                <SidelongWindow />
            </Task>
            {others.map(packageName => {
                const App = APPS[packageName] ?? ListApp;
                return (
                    <Task key={packageName} packageName={packageName}>
                        <App packageName={packageName} />
                    </Task>
                );
            })}
            {recentsOpen && recents.length === 0 && <p className="empty">No recent apps</p>}
        </div>
    );
}
