import type { PhoneState } from '../phone';
import { appState, statusOf, touchFate, visibleScene } from '../phone/rules';
import { usePhone } from '../simulator';

const APP = { visible: 'On screen', hidden: 'In the background', closed: 'No Activity' };
const TOUCHES = { passes: 'Pass through', blocked: 'Blocked', caught: 'Caught' };
const LISTENER = { denied: 'No access', granted: 'Not bound', connected: 'Connected' };

function windowOf(state: PhoneState): string {
    if (!state.scene) {
        return 'None';
    }
    if (!visibleScene(state)) {
        return 'Hidden by Android';
    }
    return state.scene.host === 'overlay' ? 'App overlay' : 'Accessibility';
}

const readings = (state: PhoneState) => ({
    Process: state.pid === null ? 'Not running' : APP[appState(state)],
    Window: windowOf(state),
    Touches: TOUCHES[touchFate(state)],
    Service: state.notice ? 'Running' : 'Stopped',
    Sensor: state.sensorRate ? `${state.sensorRate} Hz` : 'Off',
    Listener: LISTENER[statusOf(state).listener],
});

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
