import { PACKAGES } from '../phone';
import { visibleNotices } from '../phone/rules';
import { phone, usePhone, usePhoneFields } from '../simulator';
import { Moon, RotateCw, Settings } from '../ui/icons';
import { Notice } from './Notice';
import { ShortcutButton, Tile } from './ShortcutButton';
import { Time } from './Time';

function QuickSettings() {
    const { tile, tileAdded, dark, rotation } = usePhoneFields('tile', 'tileAdded', 'dark', 'rotation');
    return (
        <div className="tiles">
            <Time show="date" />
            <ShortcutButton kind="tile" added={tileAdded} face={tile} onPress={phone.tapTile} />
            <Tile
                icon={Moon}
                label="Dark theme"
                detail={dark ? 'On' : 'Off'}
                active={dark}
                onPress={() => phone.configure({ dark: !dark })}
            />
            <Tile
                icon={RotateCw}
                label="Rotate"
                detail={rotation % 180 ? 'Landscape' : 'Portrait'}
                onPress={() => phone.configure({ rotation: rotation ? 0 : 90 })}
            />
            <Tile icon={Settings} label="Settings" detail="Permissions" onPress={() => phone.openSettings()} />
        </div>
    );
}

export function Shade() {
    const { shade, replacements } = usePhoneFields('shade', 'replacements');
    const ours = usePhone(visibleNotices);
    const clearable = replacements.length > 0 || shade.some(({ facts }) => facts.clearable);
    return (
        <section
            className="layer shade"
            aria-label="Shade"
            onClick={event => event.target === event.currentTarget && phone.closeShade()}>
            <QuickSettings />
            <div className="notices">
                {ours.map((notice, index) => (
                    <Notice
                        key={index}
                        packageName={PACKAGES.sidelong}
                        title={notice.title}
                        text={notice.body}
                        onPress={() => phone.openApp()}>
                        {notice.actions.map(({ command, label }) => (
                            <button key={command} className="text-button" onClick={() => phone.tapAction(command)}>
                                {label}
                            </button>
                        ))}
                    </Notice>
                ))}
                {replacements.map(({ slot, title }) => (
                    <Notice
                        key={slot}
                        packageName={PACKAGES.sidelong}
                        title={title}
                        onPress={() => phone.tapReplacement(slot)}
                    />
                ))}
                {shade.map(({ facts: { key, app }, ...words }) => (
                    <Notice
                        key={key}
                        packageName={app.packageName}
                        {...words}
                        onPress={() => phone.tapNotification(key)}
                    />
                ))}
                {clearable && (
                    <button className="text-button clear-all" onClick={phone.clearShade}>
                        Clear all
                    </button>
                )}
                {!clearable && ours.length + shade.length === 0 && <p className="empty">No notifications</p>}
            </div>
        </section>
    );
}
