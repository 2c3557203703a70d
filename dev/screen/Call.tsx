import { phone } from '../simulator';
import { Phone, PhoneOff } from '../ui/icons';

interface CallProps {
    ringing: boolean;
}

export function Call({ ringing }: CallProps) {
    return (
        <section className="layer call" aria-label="Call">
            <span className="avatar">C</span>
            <h3>Clinic</h3>
            <p>{ringing ? 'Incoming call' : 'Connected'}</p>
            <footer>
                <button onClick={phone.endCall}>
                    <span className="round decline">
                        <PhoneOff />
                    </span>
                    {ringing ? 'Decline' : 'End call'}
                </button>
                {ringing && (
                    <button onClick={phone.answerCall}>
                        <span className="round answer">
                            <Phone />
                        </span>
                        Answer
                    </button>
                )}
            </footer>
        </section>
    );
}
