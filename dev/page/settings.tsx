import type { PhoneConfig } from '../phone';
import { phone, usePhone } from '../simulator';
import { Choice, Switch } from '../ui/controls';

type Flag = { [Name in keyof PhoneConfig]: PhoneConfig[Name] extends boolean ? Name : never }[keyof PhoneConfig];

interface PhoneSwitchProps {
    name: Flag;
    label: string;
    hint?: string;
}

/** A switch bound to one of the phone's settings. */
export function PhoneSwitch({ name, ...words }: PhoneSwitchProps) {
    const value = usePhone(state => state[name]);
    return <Switch {...words} on={value} onChange={on => phone.configure({ [name]: on })} />;
}

interface PhoneChoiceProps<Name extends keyof PhoneConfig> {
    name: Name;
    label: string;
    values: PhoneConfig[Name][];
    format?(value: PhoneConfig[Name]): string;
}

export function PhoneChoice<Name extends keyof PhoneConfig>(props: PhoneChoiceProps<Name>) {
    const { name, label, values, format = String } = props;
    const current = usePhone((state: PhoneConfig) => state[name]);
    return (
        <Choice
            label={label}
            value={current}
            options={values.map(value => [value, format(value)] as const)}
            onChange={value => phone.configure({ [name]: value })}
        />
    );
}
