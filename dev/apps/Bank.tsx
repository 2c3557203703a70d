import { useState } from 'react';
import { PACKAGES } from '../phone';
import { AppIcon } from '../ui/AppIcon';
import { IconButton } from '../ui/controls';
import { Lock } from '../ui/icons';
import { PinPad } from '../ui/PinPad';
import { AppFrame } from './AppFrame';
import { Entries, type Entry } from './ListApp';

const PAYMENTS: Entry[] = [
    ['Deposit', 'To Landlord', '−£1,450.00'],
    ['Loan', 'Paid in', '+£6,000.00'],
    ['Pharmacy', 'Card payment', '−£18.40'],
    ['Salary', 'Paid in', '+£2,730.15'],
];

export function Bank() {
    const [signedIn, setSignedIn] = useState(false);
    return signedIn ? (
        <AppFrame title="Bank" action={<IconButton icon={Lock} label="Sign out" onPress={() => setSignedIn(false)} />}>
            <p className="balance">
                Current account <b>£8,214.62</b>
            </p>
            <Entries entries={PAYMENTS} />
        </AppFrame>
    ) : (
        <AppFrame title="Bank">
            <div className="sign-in">
                <div className="app-intro">
                    <AppIcon packageName={PACKAGES.bank} size={56} />
                    <b>Enter your PIN</b>
                    <small>Any four digits will do</small>
                </div>
                <PinPad onComplete={() => setSignedIn(true)} />
            </div>
        </AppFrame>
    );
}
