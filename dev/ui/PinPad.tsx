import { useState } from 'react';
import { Delete } from './icons';

const LENGTH = 4;

interface PinPadProps {
    onComplete(pin: string): void;
}

export function PinPad({ onComplete }: PinPadProps) {
    const [pin, setPin] = useState('');
    const add = (digit: string) => {
        const next = pin + digit;
        setPin(next.length < LENGTH ? next : '');
        if (next.length === LENGTH) {
            onComplete(next);
        }
    };
    return (
        <div className="pin-pad">
            <div className="pin-dots" role="img" aria-label={`${pin.length} of ${LENGTH} digits`}>
                {Array.from({ length: LENGTH }, (_, index) => (
                    <i key={index} data-filled={index < pin.length} />
                ))}
            </div>
            {[...'1234567890'].map(digit => (
                <button key={digit} data-digit={digit} onClick={() => add(digit)}>
                    {digit}
                </button>
            ))}
            <button aria-label="Delete" onClick={() => setPin(pin.slice(0, -1))}>
                <Delete size={22} />
            </button>
        </div>
    );
}
