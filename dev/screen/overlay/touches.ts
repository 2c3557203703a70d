import type { PointerEvent } from 'react';
import type { Touch } from '../../../src/engine/events';
import { keepFocus } from '../textFields';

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
export function forwardTouches(send: (phase: Touch['phase'], at: Partial<Touch>) => void) {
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
