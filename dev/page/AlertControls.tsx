import { PACKAGES } from '../phone';
import type { Draft } from '../phone/notifications';
import { phone, usePhoneFields } from '../simulator';
import { Action, Group } from '../ui/controls';
import * as icons from '../ui/icons';

const { messages, mail, bank, workChat, clock, system, cafe } = PACKAGES;
const BURST = 30;

const from = (packageName: string, title: string, text: string, facts?: Draft) => () =>
    phone.notify(packageName, { title, text, ...facts });

function sendGroup() {
    const groupKey = `0|${mail}|inbox`;
    phone.notify(mail, { groupKey, title: 'Payroll', text: 'Your payslip for this month' });
    phone.notify(mail, { groupKey, title: 'Solicitor', text: 'Draft contract, please keep private' });
    phone.notify(mail, { groupKey, key: groupKey, summary: true, title: '2 new emails', text: 'Payroll, Solicitor' });
}

function sendGroupedAlarm() {
    const groupKey = `0|${clock}|alarms`;
    phone.notify(clock, { groupKey, key: groupKey, summary: true, title: 'Alarms', text: '1 ringing' });
    phone.notify(clock, { groupKey, category: 'alarm', title: 'Alarm', text: 'Leave for the station' });
}

function sendBurst() {
    for (let count = 1; count <= BURST; count++) {
        phone.notify(messages, { title: 'Family', text: `Message ${count} of ${BURST}`, category: 'msg' });
    }
}

const withdrawAll = () => phone.state.shade.forEach(({ facts }) => phone.withdraw(facts.key));

type Sender = [label: string, icon: icons.Icon, send: () => void];

const EVERYDAY: Sender[] = [
    ['Message', icons.MessageCircle, from(messages, 'Landlord', 'The rent is two days late', { category: 'msg' })],
    [
        'Quiet chat',
        icons.MessageCircle,
        from(messages, 'Sam', 'Are you nearly here?', { key: `0|${messages}|sam`, alertsOnce: true }),
    ],
    ['Bank code', icons.Landmark, from(bank, 'Sign-in code', 'Your code is 604 117')],
    ['Group of two', icons.Layers, sendGroup],
    [`Burst of ${BURST}`, icons.Zap, sendBurst],
    ['Work profile', icons.Briefcase, from(workChat, 'Manager', 'The reorganisation is announced on Monday')],
    [
        'Self-updating',
        icons.RefreshCw,
        from(cafe, 'Your order', 'Nearly ready', { key: `0|${cafe}|order`, when: 1, alertsOnce: true }),
    ],
];

const SPECIAL: Sender[] = [
    ['Call', icons.Phone, phone.ring],
    ['Alarm', icons.AlarmClock, from(clock, 'Alarm', 'Evening tablets', { category: 'alarm' })],
    ['Alarm in a group', icons.Layers, sendGroupedAlarm],
    ['System', icons.Smartphone, from(system, 'Battery low', '15 % left')],
    [
        'Ongoing',
        icons.Upload,
        from(PACKAGES.photos, 'Backing up', '12 photos left', { key: 'backup', clearable: false }),
    ],
];

const buttons = (senders: Sender[]) => (
    <div className="actions">
        {senders.map(([label, icon, send]) => (
            <Action key={label} label={label} icon={icon} onPress={send} />
        ))}
    </div>
);

export function AlertControls() {
    const { shadeOpen, screenOn } = usePhoneFields('shadeOpen', 'screenOn');
    return (
        <>
            <Group title="Send a notification">{buttons(EVERYDAY)}</Group>
            <Group title="Send one that must get through">{buttons(SPECIAL)}</Group>
            <Group title="Shade" note="A click on the phone’s status bar opens it too.">
                <div className="actions">
                    <Action
                        icon={icons.Bell}
                        label={shadeOpen ? 'Close the shade' : 'Open the shade'}
                        disabled={!screenOn}
                        onPress={shadeOpen ? phone.closeShade : phone.openShade}
                    />
                    <Action icon={icons.Trash} label="Withdraw all" onPress={withdrawAll} />
                </div>
            </Group>
        </>
    );
}
