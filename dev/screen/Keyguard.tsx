import { phone, usePhone } from '../simulator';
import { FingerprintPattern, Lock } from '../ui/icons';
import { Time } from './Time';

export function Keyguard() {
    const restarted = usePhone(state => state.awaitingUnlock);
    const tapWaits = usePhone(state => state.afterUnlock !== null);
    return (
        <section className="layer keyguard" aria-label="Phone lock screen">
            <Lock size={20} />
            <header className="big-clock">
                <Time show="time" />
                <Time show="date" />
            </header>
            {restarted && <p>Apps start after the first unlock</p>}
            {tapWaits && <p role="status">Unlock to continue</p>}
            <button onClick={phone.unlock}>
                <span className="round">
                    <FingerprintPattern size={32} strokeWidth={1.5} />
                </span>
                Unlock
            </button>
        </section>
    );
}
