import { appFacts, PACKAGES } from '../phone';
import { isInUse } from '../phone/rules';
import { phone, usePhone, usePhoneFields } from '../simulator';
import { Action, Group } from '../ui/controls';
import { ArrowDownUp, KeyRound, Maximize, RotateCcw, Rows2 } from '../ui/icons';
import { PhoneSwitch } from './settings';

const { messages, bank, photos, sidelong, launcher } = PACKAGES;

/** What makes it hard to know which app is on the screen. */
export function AppControls() {
    const { front, split, sheet, left } = usePhoneFields('front', 'split', 'sheet', 'left');
    const inApp = usePhone(state => isInUse(state) && state.front !== launcher);
    return (
        <>
            <Group title="Split screen" note="Open an app first. Android names only the one that joins it.">
                <div className="actions">
                    {[messages, bank, photos, sidelong].map(app => (
                        <Action
                            key={app}
                            icon={Rows2}
                            label={`${appFacts(app).label} beside`}
                            disabled={!inApp || split !== null || app === front}
                            onPress={() => phone.openBeside(app)}
                        />
                    ))}
                    <Action icon={ArrowDownUp} label="Switch half" disabled={!split} onPress={phone.focusOtherHalf} />
                    <Action icon={Maximize} label="Leave split" disabled={!split} onPress={phone.leaveSplit} />
                </div>
            </Group>
            <Group title="Window events" note="Sidelong hears these only through Full cover.">
                <div className="actions">
                    <Action
                        icon={KeyRound}
                        label="Sign-in sheet"
                        disabled={!inApp || sheet !== null}
                        onPress={phone.showSignInSheet}
                    />
                    <Action icon={RotateCcw} label="Late event" disabled={!left} onPress={phone.sendLateEvent} />
                </div>
                <PhoneSwitch name="lateEvents" label="Late events" hint="Each app speaks again just after it is left" />
                <PhoneSwitch name="separateRecents" label="Separate Recents" hint="Otherwise the launcher draws it" />
                <PhoneSwitch name="stillApps" label="Still apps" hint="Only a touch is a sign of life" />
            </Group>
        </>
    );
}
