import { type ChangeEvent, useState } from 'react';
import { parseRecording } from '../motion/recording';
import { READING_PITCH } from '../phone';
import { phone, usePhone, usePhoneFields } from '../simulator';
import { Action, Group } from '../ui/controls';
import { CircleStop, Upload } from '../ui/icons';
import { PhoneSwitch } from './settings';

/** Peak acceleration in g. */
const SHAKES = { Nudge: 1.2, Light: 1.9, Firm: 2.6, Hard: 3.5 };

interface AngleProps {
    label: string;
    value: number;
    onChange(degrees: number): void;
}

function Angle({ label, value, onChange }: AngleProps) {
    return (
        <div className="row angle">
            <span>{label}</span>
            <input
                type="range"
                aria-label={label}
                min={-180}
                max={180}
                value={value}
                onChange={event => onChange(event.target.valueAsNumber)}
            />
            <b>{value}°</b>
        </div>
    );
}

function Recording() {
    const playing = usePhone(state => state.moving === 'recording');
    const [problem, setProblem] = useState('');
    const play = async ({ target }: ChangeEvent<HTMLInputElement>) => {
        const file = target.files?.[0];
        if (!file) {
            return;
        }
        try {
            phone.play(parseRecording(await file.text()));
            setProblem('');
        } catch (error) {
            setProblem(`${file.name}: ${(error as Error).message}`);
        }
        target.value = '';
    };
    return (
        <Group title="Recording" note="A CSV file with the columns t, x, y and z, in milliseconds and g.">
            <div className="actions">
                <label className="action">
                    <Upload size={16} />
                    Play a file
                    <input className="reader-only" type="file" accept=".csv,text/csv" onChange={play} />
                </label>
                <Action icon={CircleStop} label="Stop" disabled={!playing} onPress={phone.holdStill} />
            </div>
            {problem && (
                <p className="row problem" role="alert">
                    {problem}
                </p>
            )}
        </Group>
    );
}

export function MotionControls() {
    const { pitch, roll } = usePhoneFields('pitch', 'roll');
    return (
        <>
            <Group title="Tilt">
                <Angle label="Pitch" value={pitch} onChange={degrees => phone.hold(degrees, roll)} />
                <Angle label="Roll" value={roll} onChange={degrees => phone.hold(pitch, degrees)} />
                <div className="actions">
                    <Action label="Lay flat" onPress={() => phone.hold(0)} />
                    <Action label="Reading angle" onPress={() => phone.hold(READING_PITCH)} />
                    <Action label="Past upright" onPress={() => phone.hold(135)} />
                    <Action label="Face down" onPress={() => phone.hold(180)} />
                </div>
            </Group>
            <Group title="Shake for a second">
                <div className="actions four">
                    {Object.entries(SHAKES).map(([label, peak]) => (
                        <Action key={label} label={label} onPress={() => phone.shake(peak)} />
                    ))}
                </div>
            </Group>
            <Recording />
            <Group title="Hardware">
                <PhoneSwitch name="hasAccelerometer" label="Accelerometer" />
            </Group>
        </>
    );
}
