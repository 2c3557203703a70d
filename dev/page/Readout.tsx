import type { PhoneState } from '../phone';
import { appState, touchFate, visibleScene } from '../phone/rules';
import { usePhone } from '../simulator';

const APP = { visible: 'On screen', hidden: 'In the background', closed: 'No Activity' };
const TOUCHES = { passes: 'Pass through', blocked: 'Blocked', caught: 'Caught' };

function binding(granted: boolean, bound: boolean): string {
    if (!granted) {
        return 'No access';
    }
    return bound ? 'Connected' : 'Not bound';
}

function windowOf(state: PhoneState): string {
    if (!state.scene) {
        return 'None';
    }
    if (!visibleScene(state)) {
        return 'Hidden by Android';
    }
    return state.scene.host === 'overlay' ? 'App overlay' : 'Accessibility';
}

function processOf(state: PhoneState): string {
    if (state.pid === null) {
        return state.forceStopped ? 'Force-stopped' : 'Not running';
    }
    return state.invisibleActivity ? 'Invisible Activity' : APP[appState(state)];
}

function serviceOf({ notice, restarting }: PhoneState): string {
    if (restarting) {
        return 'Restarting';
    }
    return notice ? 'Running' : 'Stopped';
}

const readings = (state: PhoneState) => ({
    Process: processOf(state),
    Window: windowOf(state),
    Touches: visibleScene(state)?.band?.takesTouches ? 'Pass in the band only' : TOUCHES[touchFate(state)],
    Backlight: visibleScene(state)?.backlight ? 'Lowest' : 'Phone’s own',
    Service: serviceOf(state),
    Alarm: state.alarmAt === null ? 'None' : 'Set',
    Sensor: state.sensorRate ? `${state.sensorRate} Hz` : 'Off',
    Listener: binding(state.granted.includes('listener'), state.listenerBound),
    'Full cover': binding(state.granted.includes('fullCover'), state.fullCoverBound),
});

export type Reading = keyof ReturnType<typeof readings>;

export function Readout() {
    const values = usePhone(readings);
    const problem = usePhone(state => state.misuse.at(-1) ?? String(state.errors.at(-1) ?? ''));
    return (
        <section className="group readout" aria-label="What Android sees">
            <h2>What Android sees</h2>
            <dl className="card">
                {Object.entries(values).map(([name, value]) => (
                    <div key={name}>
                        <dt>{name}</dt>
                        <dd data-testid={`reading-${name}`}>{value}</dd>
                    </div>
                ))}
            </dl>
            {problem && <p className="note problem">Last in the log: {problem}</p>}
        </section>
    );
}
