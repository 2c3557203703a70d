import { appFacts, PACKAGES } from '../phone';
import { AppFrame } from './AppFrame';

export type Entry = [title: string, detail: string, aside: string];

const ENTRIES: Record<string, Entry[]> = {
    [PACKAGES.mail]: [
        ['Payroll', 'Your payslip for this month', '09:12'],
        ['Solicitor', 'Draft contract, please keep private', 'Tue'],
        ['Recruiter', 'They would like a second interview', 'Mon'],
    ],
    [PACKAGES.calendar]: [
        ['Clinic', 'Follow-up, room 4', '10:30'],
        ['Interview', 'Second round, by video', '14:00'],
        ['Surprise party', 'Bring the cake', '19:30'],
    ],
    [PACKAGES.cafe]: [
        ['Flat white', 'Ready at the counter', '£3.40'],
        ['Cinnamon bun', 'Yesterday', '£2.90'],
    ],
    [PACKAGES.clock]: [
        ['06:45', 'Weekdays', 'On'],
        ['21:00', 'Evening tablets', 'On'],
    ],
    [PACKAGES.dialer]: [
        ['Clinic', 'Incoming', 'Today'],
        ['Landlord', 'Outgoing', 'Tue'],
        ['Bank', 'Missed', 'Mon'],
    ],
    [PACKAGES.workChat]: [
        ['Manager', 'The reorganisation is announced on Monday', 'Now'],
        ['Finance', 'Figures for the quarter', 'Tue'],
    ],
};

interface EntriesProps {
    entries: Entry[];
}

export function Entries({ entries }: EntriesProps) {
    return (
        <ul className="app-list">
            {entries.map(([title, detail, aside]) => (
                <li key={title} className="row">
                    <span>
                        {title}
                        <small>{detail}</small>
                    </span>
                    <small>{aside}</small>
                </li>
            ))}
        </ul>
    );
}

interface ListAppProps {
    packageName: string;
}

/** The apps that are there to send notifications and to be marked private. */
export function ListApp({ packageName }: ListAppProps) {
    return (
        <AppFrame title={appFacts(packageName).label}>
            <Entries entries={ENTRIES[packageName] ?? []} />
        </AppFrame>
    );
}
