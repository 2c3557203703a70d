import { appFacts, PACKAGES } from '../phone';
import { phone, usePhone, usePhoneFields } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { ShortcutButton } from './ShortcutButton';
import { SidelongIcon } from './SidelongIcon';
import { Time } from './Time';

const { mail, calendar, cafe, clock, dialer, settings, messages, bank, photos } = PACKAGES;

const icon = (packageName: string) => (
    <button
        key={packageName}
        onClick={() => (packageName === settings ? phone.openSettings() : phone.openApp(packageName))}>
        <AppIcon packageName={packageName} size={52} />
        {appFacts(packageName).label}
    </button>
);

export function Launcher() {
    const shown = usePhone(state => state.front === PACKAGES.launcher && !state.recentsOpen);
    const { widget, widgetAdded } = usePhoneFields('widget', 'widgetAdded');
    return (
        shown && (
            <section className="layer launcher" aria-label="Launcher">
                <header className="big-clock">
                    <Time show="time" />
                    <Time show="date" />
                </header>
                <ShortcutButton kind="widget" added={widgetAdded} face={widget} onPress={phone.tapWidget} />
                <div className="app-grid">{[dialer, mail, calendar, clock, cafe, settings].map(icon)}</div>
                <div className="app-grid dock">
                    {[messages, bank, photos].map(icon)}
                    <SidelongIcon />
                </div>
            </section>
        )
    );
}
