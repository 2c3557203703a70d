import { useState } from 'react';
import { PhoneChoice } from '../page/settings';
import { appFacts, PACKAGES } from '../phone';
import type { SettingsPage } from '../phone/state';
import { phone, useNotes, usePhone } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { Choice, IconButton, Switch } from '../ui/controls';
import { Dialog } from '../ui/Dialog';
import { ChevronRight, EllipsisVertical } from '../ui/icons';
import { AppFrame } from './AppFrame';

type Kind = SettingsPage['kind'];

const TITLES: Record<Kind, string> = {
    overlay: 'Display over other apps',
    listener: 'Notification access',
    fullCover: 'Accessibility',
    notifications: 'Notifications',
    battery: 'Battery',
    appInfo: 'App info',
};

const ACCESS = {
    overlay: 'An app with this permission can draw on top of the apps that you are using.',
    listener: 'An app with this access can see every notification, and dismiss it.',
    fullCover: 'An accessibility service can draw over the whole screen and learn which app is in front.',
    post: 'Notifications from this app appear in the shade.',
};

function Links({ kinds }: { kinds: Kind[] }) {
    return kinds.map(kind => (
        <button key={kind} className="row" onClick={() => phone.openSettings({ kind, packageName: PACKAGES.sidelong })}>
            {TITLES[kind]}
            <ChevronRight size={18} />
        </button>
    ));
}

function Intro({ packageName }: { packageName: string }) {
    return (
        <div className="app-intro">
            <AppIcon packageName={packageName} size={56} />
            <b>{appFacts(packageName).label}</b>
        </div>
    );
}

function Access({ permission }: { permission: keyof typeof ACCESS }) {
    const allowed = usePhone(state => state.granted.includes(permission));
    const [refused, setRefused] = useState(false);
    return (
        <>
            <p className="app-note">{ACCESS[permission]}</p>
            <div className="access">
                <AppIcon packageName={PACKAGES.sidelong} size={40} />
                <Switch
                    label="Sidelong"
                    hint={allowed ? 'Allowed' : 'Not allowed'}
                    on={allowed}
                    onChange={on => (on ? setRefused(!phone.grant(permission)) : phone.revoke(permission))}
                />
            </div>
            {refused && (
                <Dialog title="Restricted setting" actions={{ OK: () => setRefused(false) }}>
                    <p>For your security, this setting is currently unavailable.</p>
                </Dialog>
            )}
        </>
    );
}

function AlertStyle({ packageName }: { packageName: string }) {
    const silenced = useNotes(notes => notes.silencedApps);
    const others = silenced.filter(name => name !== packageName);
    return (
        <>
            <Intro packageName={packageName} />
            <Choice
                label="Alerts"
                value={silenced.includes(packageName)}
                options={[
                    [false, 'Pop up'],
                    [true, 'Silent'],
                ]}
                onChange={silent => useNotes.setState({ silencedApps: silent ? [...others, packageName] : others })}
            />
        </>
    );
}

function Battery() {
    return (
        <>
            <Intro packageName={PACKAGES.sidelong} />
            <PhoneChoice
                name="batteryRestricted"
                label="Battery use"
                values={[false, true]}
                format={restricted => (restricted ? 'Restricted' : 'Optimised')}
            />
            <p className="app-note">A restricted app cannot work in the background.</p>
        </>
    );
}

function AppInfo() {
    const [asking, setAsking] = useState(false);
    const forceStopped = usePhone(state => state.forceStopped);
    const clear = () => {
        phone.clearAppStorage();
        setAsking(false);
    };
    return (
        <>
            <Intro packageName={PACKAGES.sidelong} />
            <Links kinds={['notifications', 'overlay', 'battery']} />
            <button className="row" disabled={forceStopped} onClick={phone.forceStop}>
                Force stop
            </button>
            <button className="row" onClick={() => setAsking(true)}>
                Clear storage
            </button>
            {asking && (
                <Dialog title="Delete app data?" actions={{ Cancel: () => setAsking(false), Delete: clear }}>
                    <p>All of this app’s settings and keys will be deleted for good.</p>
                </Dialog>
            )}
        </>
    );
}

function RestrictedMenu() {
    const [open, setOpen] = useState(false);
    return open ? (
        <button className="menu" onClick={() => phone.configure({ restricted: false })}>
            Allow restricted settings
        </button>
    ) : (
        <IconButton icon={EllipsisVertical} label="More options" onPress={() => setOpen(true)} />
    );
}

function Page({ kind, packageName }: SettingsPage) {
    if (kind === 'notifications') {
        return packageName === PACKAGES.sidelong ? (
            <Access permission="post" />
        ) : (
            <AlertStyle packageName={packageName} />
        );
    }
    if (kind === 'battery') {
        return <Battery />;
    }
    return kind === 'appInfo' ? <AppInfo /> : <Access permission={kind} />;
}

/** The pages of Android's Settings that concern Sidelong. */
export function SystemSettings() {
    const page = usePhone(state => state.page);
    const restricted = usePhone(state => state.restricted);
    return (
        <AppFrame
            title={page ? TITLES[page.kind] : 'Settings'}
            action={page?.kind === 'appInfo' && restricted && <RestrictedMenu />}>
            <div className="app-list">
                {page ? <Page key={page.kind} {...page} /> : <Links kinds={Object.keys(TITLES) as Kind[]} />}
            </div>
        </AppFrame>
    );
}
