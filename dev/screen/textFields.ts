import type { MouseEvent } from 'react';
import { create } from 'zustand';
import { phone } from '../simulator';

const FIELD = 'textarea, input:not([type="checkbox"], [type="radio"], [type="range"], [type="file"])';

/** The text field with the focus, in the page or in Sidelong's frame. */
export function focusedField(): HTMLElement | null {
    const outer = document.activeElement;
    const element = outer instanceof HTMLIFrameElement ? outer.contentDocument?.activeElement : outer;
    return element?.closest(FIELD) ?? null;
}

/** For `onMouseDown` on controls that must not take the focus from a text field. */
export const keepFocus = (event: MouseEvent) => event.preventDefault();

/** Whether the field with the focus asks for a number pad. */
export const useNumberPad = create(() => false);

function followFocus() {
    const field = focusedField();
    const open = field !== null;
    useNumberPad.setState(field?.inputMode === 'decimal' || field?.inputMode === 'numeric');
    if (open !== phone.state.keyboardOpen) {
        phone.setKeyboard(open);
    }
}

/** The keyboard closes after a click, not when the focus leaves, so that nothing moves under a pressed finger. */
export function watchTextFields(target: Document) {
    target.addEventListener('focusin', () => focusedField() && followFocus());
    for (const type of ['click', 'keyup']) {
        target.addEventListener(type, () => setTimeout(followFocus), true);
    }
}
