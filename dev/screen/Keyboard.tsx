import { useLayoutEffect, useState } from 'react';
import { usePhone } from '../simulator';
import { ArrowBigUp, CornerDownLeft, Delete } from '../ui/icons';
import { focusedField, keepFocus, useNumberPad } from './textFields';

/** Only `execCommand` edits a field as typing does, with its caret, undo history and input events. */
const edit = (command: 'insertText' | 'delete', text?: string) =>
    focusedField()?.ownerDocument.execCommand(command, false, text);

const enter = () => focusedField()?.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));

const BACKSPACE = (
    <button tabIndex={-1} aria-label="Backspace" onClick={() => edit('delete')}>
        <Delete size={20} />
    </button>
);

const ENTER = (
    <button tabIndex={-1} aria-label="Enter" onClick={enter}>
        <CornerDownLeft size={18} />
    </button>
);

export function Keyboard() {
    const open = usePhone(state => state.keyboardOpen);
    const numberPad = useNumberPad();
    const [shifted, setShifted] = useState(false);
    useLayoutEffect(() => {
        if (!open) {
            focusedField()?.blur();
        }
    }, [open]);

    const type = (text: string) => {
        edit('insertText', text);
        setShifted(false);
    };
    const keys = (row: string) =>
        [...(shifted ? row.toUpperCase() : row)].map((key, index) => (
            <button key={index} tabIndex={-1} onClick={() => type(key)}>
                {key}
            </button>
        ));

    const digits = (
        <>
            <div>{keys('123')}</div>
            <div>{keys('456')}</div>
            <div>
                {keys('789')}
                {BACKSPACE}
            </div>
            <div>
                {keys(',0.')}
                {ENTER}
            </div>
        </>
    );
    const letters = (
        <>
            <div>{keys('qwertyuiop')}</div>
            <div>{keys('asdfghjkl')}</div>
            <div>
                <button tabIndex={-1} aria-label="Shift" aria-pressed={shifted} onClick={() => setShifted(!shifted)}>
                    <ArrowBigUp size={20} />
                </button>
                {keys('zxcvbnm')}
                {BACKSPACE}
            </div>
            <div>
                {keys('?,')}
                <button tabIndex={-1} aria-label="Space" onClick={() => type(' ')} />
                {keys('.')}
                {ENTER}
            </div>
        </>
    );

    return (
        open && (
            <div
                className="keyboard"
                data-number-pad={numberPad}
                role="group"
                aria-label="Keyboard"
                onMouseDown={keepFocus}>
                {numberPad ? digits : letters}
            </div>
        )
    );
}
