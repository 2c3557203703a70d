import { View, type ViewProps } from 'react-native';
import { useShown } from '../context/shown';
import type { Range } from '../storage/documents';

const KEY_STEPS: Record<string, number> = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    Home: -Infinity,
    End: Infinity,
};
/** A screen reader crosses the whole range in at most this many swipes. */
const SWIPES = 20;

/** The nearest value that the range allows. */
export const snap = (value: number, { min, max, step }: Range) =>
    Math.min(max, Math.max(min, min + Math.round((value - min) / step) * step));

interface KeyPress {
    nativeEvent: { key: string };
    preventDefault(): void;
}

interface AdjustableProps extends ViewProps {
    label: string;
    range: Range;
    value: number;
    valueText: string;
    onChange: (value: number) => void;
}

/** Lets a screen reader or a keyboard set what a finger would drag. */
export function Adjustable({ label, range, value, valueText, onChange, ...rest }: AdjustableProps) {
    const move = (steps: number) => onChange(snap(value + steps * range.step, range));
    const swipe = Math.ceil((range.max - range.min) / range.step / SWIPES);
    // Spread, because React Native's TypeScript types do not list the key events that its View takes.
    const keys = {
        onKeyDown(event: KeyPress) {
            const steps = KEY_STEPS[event.nativeEvent.key];
            if (steps) {
                event.preventDefault();
                move(steps);
            }
        },
    };
    return (
        <View
            {...rest}
            {...keys}
            accessible
            tabIndex={useShown() ? 0 : -1}
            role="slider"
            aria-label={label}
            aria-valuemin={range.min}
            aria-valuemax={range.max}
            aria-valuenow={value}
            aria-valuetext={valueText}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName === 'increment' ? swipe : -swipe)}
        />
    );
}
