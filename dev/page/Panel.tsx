import { useState } from 'react';
import { useFrame, usePhone } from '../simulator';
import { AlertControls } from './AlertControls';
import { AppControls } from './AppControls';
import { FaultControls, hasFaults } from './FaultControls';
import { MotionControls } from './MotionControls';
import { PhoneControls } from './PhoneControls';
import { SystemControls } from './SystemControls';

const SECTIONS = {
    Phone: PhoneControls,
    Motion: MotionControls,
    Alerts: AlertControls,
    Apps: AppControls,
    System: SystemControls,
    Faults: FaultControls,
};
type Section = keyof typeof SECTIONS;

export function Panel() {
    const [open, setOpen] = useState<Section>('Phone');
    const starting = useFrame(frame => !frame.app);
    const faulty = usePhone(hasFaults);
    const Controls = SECTIONS[open];
    return (
        <section className="panel" aria-label="Controls" inert={starting}>
            <div className="tabs" role="tablist">
                {(Object.keys(SECTIONS) as Section[]).map(name => (
                    <button key={name} role="tab" aria-selected={name === open} onClick={() => setOpen(name)}>
                        {name}
                        {name === 'Faults' && faulty && <i role="img" aria-label="active" />}
                    </button>
                ))}
            </div>
            <div className="panel-body" role="tabpanel" aria-label={open} key={open}>
                <Controls />
            </div>
        </section>
    );
}
