import { COMPUTER_ZONE, phone, usePhoneFields } from '../simulator';
import { Action, Group } from '../ui/controls';
import { PhoneChoice } from './settings';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const JUMPS = { '30 s': MINUTE_MS / 2, '2 min': 2 * MINUTE_MS, '1 hour': HOUR_MS, '1 day': DAY_MS };
const ZONES = [COMPUTER_ZONE, 'UTC', 'Europe/London', 'America/New_York', 'Asia/Kolkata', 'Australia/Sydney'];

export function ClockControls() {
    const { timeZone, nextOffsetAt } = usePhoneFields('timeZone', 'nextOffsetAt');
    return (
        <>
            <Group title="Move time forward">
                <div className="actions four">
                    {Object.entries(JUMPS).map(([label, ms]) => (
                        <Action key={label} label={`+${label}`} onPress={() => phone.skip(ms)} />
                    ))}
                </div>
            </Group>
            <Group title="Set the clock" note="These change the clock without letting any time pass.">
                <label className="row">
                    Time zone
                    <select value={timeZone ?? ''} onChange={event => phone.setTimeZone(event.target.value)}>
                        {timeZone === null && <option value="">Fixed offset</option>}
                        {[...new Set([...ZONES, timeZone ?? COMPUTER_ZONE])].map(zone => (
                            <option key={zone}>{zone}</option>
                        ))}
                    </select>
                </label>
                <PhoneChoice
                    name="uses24Hour"
                    label="Hours"
                    values={[false, true]}
                    format={uses24Hour => (uses24Hour ? '24' : '12')}
                />
                <div className="actions">
                    <Action label="A day back" onPress={() => phone.shiftClock(-DAY_MS)} />
                    <Action label="A day ahead" onPress={() => phone.shiftClock(DAY_MS)} />
                    <Action
                        label="A minute before the clocks change"
                        disabled={nextOffsetAt === null}
                        onPress={() => nextOffsetAt && phone.shiftClock(nextOffsetAt - MINUTE_MS - phone.wall())}
                    />
                </div>
            </Group>
        </>
    );
}
