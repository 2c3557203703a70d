import type { Fault, Part, PhoneState } from '../phone';
import { phone, usePhoneFields } from '../simulator';
import { Action, Choice, Group } from '../ui/controls';
import { KeyRound, Unplug } from '../ui/icons';
import { PhoneSwitch } from './settings';

const PARTS: Record<Part, string> = {
    storageRead: 'Storage reads',
    storageWrite: 'Storage writes',
    secrets: 'Keystore',
    overlay: 'Overlay window',
    service: 'Foreground service',
    sensor: 'Sensor',
    gate: 'Notification listener',
    apps: 'App list',
    shortcuts: 'Tile and widget',
    pages: 'Settings pages',
    events: 'Event queue',
};

const CONDITIONS = { Works: {}, Lags: { lagMs: 2000 }, Fails: { fail: true } } satisfies Record<string, Fault>;
type Condition = keyof typeof CONDITIONS;

const OPTIONS = (Object.keys(CONDITIONS) as Condition[]).map(name => [name, name] as const);

const conditionOf = (fault?: Fault): Condition => (fault?.fail ? 'Fails' : fault?.lagMs ? 'Lags' : 'Works');

export const hasFaults = ({ faults, serviceCrashes, listenerStuck }: PhoneState) =>
    serviceCrashes || listenerStuck || Object.values(faults).some(fault => conditionOf(fault) !== 'Works');

export function FaultControls() {
    const { faults, listenerBound, keys } = usePhoneFields('faults', 'listenerBound', 'keys');
    return (
        <>
            <Group title="Stand-ins">
                {(Object.keys(PARTS) as Part[]).map(part => (
                    <Choice
                        key={part}
                        label={PARTS[part]}
                        value={conditionOf(faults[part])}
                        options={OPTIONS}
                        onChange={condition => phone.setFault(part, CONDITIONS[condition])}
                    />
                ))}
            </Group>
            <Group title="Android at its worst">
                <PhoneSwitch name="serviceCrashes" label="Starting the service crashes the app" />
                <PhoneSwitch name="listenerStuck" label="The listener will not bind again" />
                <div className="actions">
                    <Action
                        icon={Unplug}
                        label="Unbind listener"
                        disabled={!listenerBound}
                        onPress={phone.unbindListener}
                    />
                    <Action
                        icon={KeyRound}
                        label="Destroy keys"
                        disabled={keys.length === 0}
                        onPress={phone.destroyKeys}
                    />
                </div>
            </Group>
        </>
    );
}
