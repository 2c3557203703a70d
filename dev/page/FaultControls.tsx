import type { Fault, Part, PhoneState } from '../phone';
import { phone, usePhoneFields } from '../simulator';
import { Action, Choice, Group, Switch } from '../ui/controls';
import { KeyRound, RefreshCw, Unplug } from '../ui/icons';
import { PhoneChoice, PhoneSwitch } from './settings';

const PARTS: Record<Part, string> = {
    storageRead: 'Storage reads',
    storageWrite: 'Storage writes',
    secrets: 'Keystore',
    overlay: 'Overlay window',
    fullCoverWindow: 'Full cover window',
    service: 'Foreground service',
    warning: 'Warning',
    sensor: 'Sensor',
    gate: 'Notification listener',
    apps: 'App list',
    shortcuts: 'Tile and widget',
    pages: 'Settings pages',
    events: 'Event queue',
};

const CONDITIONS = { Works: {}, Lags: { lagMs: 2000 }, Fails: { fail: true }, Once: { failNext: 1 } } satisfies Record<
    string,
    Fault
>;
type Condition = keyof typeof CONDITIONS;

/** The event queue has no calls to count. */
const optionsFor = (part: Part) =>
    (Object.keys(CONDITIONS) as Condition[])
        .filter(name => part !== 'events' || name !== 'Once')
        .map(name => [name, name] as const);

function conditionOf({ fail, failNext, lagMs }: Fault = {}): Condition {
    if (fail || failNext) {
        return fail ? 'Fails' : 'Once';
    }
    return lagMs ? 'Lags' : 'Works';
}

const MISCHIEF = [
    'serviceCrashes',
    'strictStarts',
    'listenerStuck',
    'fullCoverStuck',
    'promptHangs',
    'unlockLagMs',
] as const;

export const hasFaults = (state: PhoneState) =>
    MISCHIEF.some(name => state[name]) || Object.values(state.faults).some(fault => conditionOf(fault) !== 'Works');

export function FaultControls() {
    const { faults, listenerBound, fullCoverBound, fullCoverStuck, keys } = usePhoneFields(
        'faults',
        'listenerBound',
        'fullCoverBound',
        'fullCoverStuck',
        'keys',
    );
    return (
        <>
            <Group title="Stand-ins" note="Once fails only the next call.">
                {(Object.keys(PARTS) as Part[]).map(part => (
                    <Choice
                        key={part}
                        label={PARTS[part]}
                        value={conditionOf(faults[part])}
                        options={optionsFor(part)}
                        onChange={condition => phone.setFault(part, CONDITIONS[condition])}
                    />
                ))}
            </Group>
            <Group title="Android at its worst">
                <PhoneSwitch name="serviceCrashes" label="Starting the service crashes the app" />
                <PhoneSwitch
                    name="strictStarts"
                    label="Background starts are refused"
                    hint="The tile falls back on an invisible Activity"
                />
                <Switch
                    label="Full cover stays dead"
                    on={fullCoverStuck}
                    onChange={on => (on ? phone.killFullCover() : phone.configure({ fullCoverStuck: false }))}
                />
                <PhoneSwitch name="promptHangs" label="The unlock prompt never appears" />
                <PhoneSwitch name="listenerStuck" label="The listener will not bind again" />
                <PhoneChoice
                    name="unlockLagMs"
                    label="An unlock is heard"
                    values={[0, 500, 5000]}
                    format={ms => (ms ? `+${ms / 1000} s` : 'At once')}
                />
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
                    <Action
                        icon={RefreshCw}
                        label="Reconnect Full cover"
                        disabled={!fullCoverBound}
                        onPress={phone.reconnectFullCover}
                    />
                </div>
            </Group>
        </>
    );
}
