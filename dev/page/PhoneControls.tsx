import { MIN_APPS } from '../phone/apps';
import { SCREEN_HEIGHTS } from '../phone/state';
import { phone, usePhoneFields } from '../simulator';
import { Choice, Group, Switch } from '../ui/controls';
import { ClockControls } from './ClockControls';
import { PhoneChoice, PhoneSwitch } from './settings';

export function PhoneControls() {
    const { screenOn, width } = usePhoneFields('screenOn', 'width');
    return (
        <>
            <Group title="Device">
                <PhoneChoice name="android" label="Android" values={[11, 16]} />
                <PhoneChoice
                    name="appCount"
                    label="Installed apps"
                    values={[MIN_APPS, 80, 500, 5000]}
                    format={count => count.toLocaleString('en-GB')}
                />
            </Group>
            <Group title="Display">
                <Switch label="Screen on" on={screenOn} onChange={on => (on ? phone.screenOn() : phone.screenOff())} />
                <PhoneSwitch name="dark" label="Dark mode" />
                <PhoneChoice name="rotation" label="Rotation" values={[0, 90, 180, 270]} format={turn => `${turn}°`} />
                <Choice
                    label="Width in dp"
                    value={width}
                    options={Object.keys(SCREEN_HEIGHTS).map(dp => [Number(dp), dp] as const)}
                    onChange={dp => phone.configure({ width: dp, height: SCREEN_HEIGHTS[dp] })}
                />
                <PhoneChoice name="fontScale" label="Text size" values={[1, 1.3, 2]} format={by => `${by * 100} %`} />
            </Group>
            <ClockControls />
        </>
    );
}
