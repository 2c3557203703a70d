import { PIN_LENGTH } from '../../constants/lock';

export { PIN_LENGTH };

export type PinProblem = 'notDigits' | 'tooShort' | 'tooLong' | 'repeated';

export function pinProblem(pin: string): PinProblem | null {
    if (!/^\d*$/.test(pin)) {
        return 'notDigits';
    }
    if (pin.length < PIN_LENGTH.min) {
        return 'tooShort';
    }
    if (pin.length > PIN_LENGTH.max) {
        return 'tooLong';
    }
    return new Set(pin).size === 1 ? 'repeated' : null;
}
