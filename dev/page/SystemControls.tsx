import { useState } from 'react';
import { type Permission, PERMISSIONS } from '../phone';
import { factoryReset, phone, usePhoneFields } from '../simulator';
import { Action, Group, Switch } from '../ui/controls';
import { Bug, Download, OctagonX, Power, Trash, X } from '../ui/icons';
import { PhoneChoice, PhoneSwitch } from './settings';

const PERMISSION_NAMES: Record<Permission, string> = {
    overlay: 'Display over other apps',
    post: 'Post notifications',
    listener: 'Notification access',
    fullCover: 'Accessibility service',
};

const RESTARTS = { allowed: 'Allowed', refused: 'Refused', never: 'Never' };

export function SystemControls() {
    const { granted, pid, forceStopped, hasScreenLock, hasFingerprint } = usePhoneFields(
        'granted',
        'pid',
        'forceStopped',
        'hasScreenLock',
        'hasFingerprint',
    );
    const [resetting, setResetting] = useState(false);
    return (
        <>
            <Group title="Process">
                <div className="actions">
                    <Action icon={X} label="Kill Sidelong" disabled={pid === null} onPress={phone.kill} />
                    <Action icon={Bug} label="Crash Sidelong" disabled={pid === null} onPress={phone.crash} />
                    <Action icon={OctagonX} label="Force stop" disabled={forceStopped} onPress={phone.forceStop} />
                    <Action icon={Download} label="Update Sidelong" onPress={phone.update} />
                    <Action icon={Power} label="Reboot" onPress={phone.reboot} />
                    <Action
                        icon={Trash}
                        label="Factory reset"
                        disabled={resetting}
                        onPress={() => setResetting(true)}
                    />
                </div>
                {resetting && (
                    <div className="actions danger">
                        <Action label="Keep everything" onPress={() => setResetting(false)} />
                        <Action label="Erase everything" onPress={factoryReset} />
                    </div>
                )}
                <PhoneChoice
                    name="restarts"
                    label="Sticky restart"
                    values={['allowed', 'refused', 'never']}
                    format={value => RESTARTS[value]}
                />
                <PhoneSwitch
                    name="batteryRestricted"
                    label="Restricted battery use"
                    hint="No service or alarm in the background"
                />
            </Group>
            <Group title="Sidelong’s permissions">
                {PERMISSIONS.map(permission => (
                    <Switch
                        key={permission}
                        label={PERMISSION_NAMES[permission]}
                        hint={permission === 'post' ? 'On Android 16, losing it kills the process' : undefined}
                        on={granted.includes(permission)}
                        onChange={on => (on ? phone.grant(permission, { force: true }) : phone.revoke(permission))}
                    />
                ))}
                <PhoneSwitch
                    name="restricted"
                    label="Restricted settings"
                    hint="As for a sideloaded app on Android 16"
                />
            </Group>
            <Group title="Security">
                <Switch
                    label="Screen lock"
                    on={hasScreenLock}
                    onChange={on => phone.setSecurity({ hasScreenLock: on })}
                />
                <Switch
                    label="Fingerprint enrolled"
                    on={hasFingerprint}
                    onChange={on => phone.setSecurity({ hasFingerprint: on })}
                />
                <PhoneSwitch name="bankHidesOverlays" label="Bank hides overlays" hint="Not possible on Android 11" />
            </Group>
        </>
    );
}
