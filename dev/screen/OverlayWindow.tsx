import type { PointerEvent } from 'react';
import { SceneView } from '../../src/components/SceneView';
import type { HandleMove, Touch } from '../../src/engine/events';
import type { Handle, Host, PanicFace } from '../../src/engine/outputs/scene/types';
import { displaySize, touchFate, visibleScene } from '../phone/rules';
import { phone, usePhone } from '../simulator';
import { MoveVertical, X } from '../ui/icons';
import { keepFocus } from './textFields';

const HANDLE_MOVES: HandleMove[] = ['up', 'down', 'swap'];

/** Offsets, unlike client coordinates, are still in dp while the phone is scaled and tipped. */
function locate({ nativeEvent }: PointerEvent): Partial<Touch> {
    let { offsetX: x, offsetY: y } = nativeEvent;
    for (let at = nativeEvent.target; at instanceof HTMLElement && !at.matches('.screen'); at = at.offsetParent) {
        x += at.offsetLeft;
        y += at.offsetTop;
    }
    const under = document.elementFromPoint(nativeEvent.clientX, nativeEvent.clientY);
    return { x, y, onClose: Boolean(under?.closest('.crash button')) };
}

/** As the native windows do, forwards the first finger and takes no focus. A second finger cancels it. */
function forwardTouches(send: (phase: Touch['phase'], at: Partial<Touch>) => void) {
    const whileDown = (phase: Touch['phase']) => (event: PointerEvent) => {
        if (event.currentTarget.hasPointerCapture(event.pointerId)) {
            send(phase, locate(event));
        }
    };
    return {
        onPointerDown(event: PointerEvent) {
            if (event.isPrimary) {
                event.currentTarget.setPointerCapture(event.pointerId);
            }
            send(event.isPrimary ? 'down' : 'cancel', locate(event));
        },
        onMouseDown: keepFocus,
        onPointerMove: whileDown('move'),
        onPointerUp: whileDown('up'),
        onPointerCancel: whileDown('cancel'),
    };
}

function HandleWindow({ x, y, size, labels }: Handle) {
    return (
        <div
            className="handle"
            role="group"
            aria-label={labels.name}
            style={{ left: x, top: y, width: size, height: size }}
            {...forwardTouches(phone.touchHandle)}>
            <MoveVertical size={20} />
            {HANDLE_MOVES.map(move => (
                <button key={move} className="reader-only" onClick={() => phone.moveHandleByReader(move)}>
                    {labels[move]}
                </button>
            ))}
        </div>
    );
}

function PanicWindow({ crash, hint, releaseLabel }: PanicFace) {
    return (
        <div className="layer panic" data-testid="panic" {...forwardTouches(phone.touchPanic)}>
            {crash && (
                <div
                    className="crash"
                    role="alertdialog"
                    aria-label={crash.title}
                    style={{ background: crash.cardColor, color: crash.textColor }}>
                    <p>{crash.title}</p>
                    <button>
                        <X size={20} />
                        {crash.close}
                    </button>
                </div>
            )}
            {hint && <p className="hint">{hint}</p>}
            <button className="reader-only" onClick={phone.releasePanicByReader}>
                {releaseLabel}
            </button>
        </div>
    );
}

interface OverlayWindowProps {
    host: Host;
}

/** Stands in for the native window on one host. */
export function OverlayWindow({ host }: OverlayWindowProps) {
    const scene = usePhone(state => (state.scene?.host === host ? visibleScene(state) : null));
    const touches = usePhone(touchFate);
    const size = usePhone(displaySize);
    return (
        scene && (
            <div className="layer overlay" data-testid="overlay" data-host={host} data-touches={touches}>
                <SceneView scene={scene} {...size} />
                {scene.band && <HandleWindow {...scene.band.handle} />}
                {scene.panic && <PanicWindow {...scene.panic} />}
            </div>
        )
    );
}
