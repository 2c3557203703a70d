import { type ButtonHTMLAttributes, useEffect, useRef } from 'react';
import type { HandleMove } from '../../../src/engine/events';
import type { CommandButton, EdgeTab, Frame, Handle, Panel, WayOut } from '../../../src/engine/outputs/scene/types';
import { phone } from '../../simulator';
import { keepFocus } from '../textFields';
import { BUTTON_ICONS } from './buttonIcons';
import { forwardTouches } from './touches';

const HANDLE_MOVES: HandleMove[] = ['up', 'down', 'swap'];

/** As a native control's window does, lies where it is told and leaves the focus with the app beneath. */
const windowAt = (kind: string, { x, y, width, height }: Frame) => ({
    className: `control-window ${kind}`,
    style: { left: x, top: y, width, height },
    onMouseDown: keepFocus,
});

interface ButtonProps extends ButtonHTMLAttributes<HTMLButtonElement> {
    button: CommandButton;
    captioned?: boolean;
}

function Button({ button: { command, label, icon, enabled, selected }, captioned, ...rest }: ButtonProps) {
    const Glyph = BUTTON_ICONS[icon];
    return (
        <button
            aria-label={label}
            aria-disabled={!enabled}
            aria-pressed={selected || undefined}
            onClick={() => phone.tapControl(command)}
            {...rest}>
            <Glyph size={22} />
            {captioned && label}
        </button>
    );
}

export function HandleWindow({ frame, keyboard, grip, moves }: Handle) {
    return (
        <div data-testid="handle" {...windowAt('handle', frame)}>
            <Button button={keyboard} />
            <Button
                button={grip}
                className="grip"
                {...forwardTouches(phone.touchHandle)}
                // A click with no finger behind it stands for a screen reader's.
                onClick={({ detail }) => detail === 0 && phone.tapControl(grip.command)}
            />
            {HANDLE_MOVES.map(move => (
                <button key={move} className="reader-only" onClick={() => phone.moveHandleByReader(move)}>
                    {moves[move]}
                </button>
            ))}
        </div>
    );
}

export function EdgeTabWindow({ frame, edge, command, label }: EdgeTab) {
    return (
        <button
            {...windowAt('edge-tab', frame)}
            data-edge={edge}
            aria-label={label}
            onClick={() => phone.tapControl(command)}
        />
    );
}

export function WayOutWindow({ frame, button }: WayOut) {
    return <Button {...windowAt('way-out', frame)} button={button} captioned />;
}

export function PanelWindow({ frame, title, value, buttons }: Panel) {
    const panel = useRef<HTMLDivElement>(null);
    useEffect(() => {
        const screen = panel.current?.closest('.screen');
        const watching = new AbortController();
        const onTouch = ({ target }: Event) => panel.current?.contains(target as Node) || phone.touchOutsidePanel();
        for (const surface of [screen, screen?.querySelector('iframe')?.contentDocument]) {
            surface?.addEventListener('pointerdown', onTouch, { capture: true, signal: watching.signal });
        }
        return () => watching.abort();
    }, []);
    return (
        <div ref={panel} data-testid="quick-controls" {...windowAt('quick-controls', frame)}>
            <p aria-live="polite">
                {title} <b>{value}</b>
            </p>
            <div>
                {buttons.map(button => (
                    <Button key={button.icon} button={button} captioned />
                ))}
            </div>
        </div>
    );
}
