import { type PropsWithChildren, useId } from 'react';
import type { Icon } from './icons';

interface SwitchProps {
    label: string;
    hint?: string;
    on: boolean;
    onChange(on: boolean): void;
}

export function Switch({ label, hint, on, onChange }: SwitchProps) {
    return (
        <label className="row">
            <span>
                {label}
                {hint && <small>{hint}</small>}
            </span>
            <input
                type="checkbox"
                role="switch"
                aria-label={label}
                checked={on}
                onChange={event => onChange(event.target.checked)}
            />
        </label>
    );
}

interface ChoiceProps<T> {
    label: string;
    value: T;
    options: readonly (readonly [value: T, label: string])[];
    onChange(value: T): void;
}

export function Choice<T>({ label, value, options, onChange }: ChoiceProps<T>) {
    const name = useId();
    return (
        <div className="row" role="radiogroup" aria-label={label}>
            <span>{label}</span>
            <div className="segments">
                {options.map(([option, text]) => (
                    <label key={text}>
                        <input type="radio" name={name} checked={option === value} onChange={() => onChange(option)} />
                        {text}
                    </label>
                ))}
            </div>
        </div>
    );
}

interface ActionProps {
    label: string;
    icon?: Icon;
    disabled?: boolean;
    onPress(): void;
}

export function Action({ label, icon: Glyph, disabled, onPress }: ActionProps) {
    return (
        <button className="action" disabled={disabled} onClick={() => onPress()}>
            {Glyph && <Glyph size={16} />}
            {label}
        </button>
    );
}

export function IconButton({ label, icon: Glyph, disabled, onPress }: ActionProps & { icon: Icon }) {
    return (
        <button
            type="button"
            className="icon-button"
            aria-label={label}
            title={label}
            disabled={disabled}
            onClick={() => onPress()}>
            <Glyph size={20} />
        </button>
    );
}

interface GroupProps extends PropsWithChildren {
    title: string;
    note?: string;
}

export function Group({ title, note, children }: GroupProps) {
    return (
        <section className="group">
            <h2>{title}</h2>
            <div className="card">{children}</div>
            {note && <p className="note">{note}</p>}
        </section>
    );
}
