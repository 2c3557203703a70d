import type { Plain } from '../engine/actions';
import { useEngine, useEngineState } from '../hooks/useEngine';
import { RANGES } from '../storage/documents';
import { Slider } from './Slider';

type Ranged = keyof typeof RANGES;

interface SettingSliderProps<Name extends keyof Plain> {
    document: Name;
    field: keyof Plain[Name] & Ranged;
    label: string;
    format?: (value: number) => string;
    limit?: number;
}

/** Bound to one setting: each step of a drag takes effect at once, and only its end is written. */
export function SettingSlider<Name extends keyof Plain>(props: SettingSliderProps<Name>) {
    const { document, field, format = String, ...rest } = props;
    const { settings } = useEngine();
    const value = useEngineState(state => Number((state.settings as Plain)[document][field]));
    const edit = (next: number) => ({ [field]: next }) as Partial<Plain[Name]>;
    return (
        <Slider
            {...rest}
            range={RANGES[field]}
            value={value}
            format={format}
            onSlide={next => settings.adjust(document, edit(next))}
            onCommit={next => settings.save(document, edit(next))}
        />
    );
}
