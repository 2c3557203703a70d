import { useState } from 'react';
import { DEVICE_PIN, PACKAGES } from '../phone';
import type { Prompt } from '../phone/state';
import { phone } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { Dialog } from '../ui/Dialog';
import { FingerprintPattern, KeyRound } from '../ui/icons';
import { PinPad } from '../ui/PinPad';

const TRIES_BEFORE_LOCKOUT = 5;

const QUESTIONS = {
    post: { title: 'Allow Sidelong to send you notifications?', no: 'Don’t allow', yes: 'Allow' },
    tile: { title: 'Add Sidelong’s tile to Quick Settings?', no: 'Do not add tile', yes: 'Add tile' },
    widget: { title: 'Add Sidelong’s widget to the home screen?', no: 'Cancel', yes: 'Add to home screen' },
};

const accept = () => phone.answerPrompt('accept');
const cancel = () => phone.answerPrompt('cancel');
const mark = <AppIcon packageName={PACKAGES.sidelong} size={40} />;

function Authentication({ kind, title }: Prompt) {
    const [byFinger, setByFinger] = useState(kind === 'biometric');
    const [failures, setFailures] = useState(0);
    const fail = () =>
        failures + 1 < TRIES_BEFORE_LOCKOUT ? setFailures(failures + 1) : phone.answerPrompt('lockOut');
    const switchToPin = () => {
        setByFinger(false);
        setFailures(0);
    };
    return byFinger ? (
        <Dialog
            sheet
            title={title}
            picture={mark}
            actions={{ Cancel: cancel, 'Wrong finger': fail, 'Use PIN': switchToPin }}>
            <button className="round" aria-label="Touch the fingerprint sensor" onClick={accept}>
                <FingerprintPattern size={34} strokeWidth={1.5} />
            </button>
            <p role="status">{failures ? 'Not recognised. Try again.' : 'Touch the fingerprint sensor'}</p>
        </Dialog>
    ) : (
        <Dialog sheet title={title} picture={mark} actions={{ Cancel: cancel }}>
            <p role="status">
                {failures > 0 && 'Wrong PIN. '}This phone’s PIN is {DEVICE_PIN}
            </p>
            <PinPad onComplete={pin => (pin === DEVICE_PIN ? accept() : fail())} />
        </Dialog>
    );
}

/** Another app's Activity, which leaves the app in front in view beneath it. */
export function SignInSheet() {
    return (
        <Dialog
            sheet
            title="Use your saved password?"
            picture={<KeyRound size={28} />}
            actions={{ 'Not now': phone.closeSheet, Continue: phone.closeSheet }}>
            <p>sam@example.com</p>
        </Dialog>
    );
}

interface PromptsProps {
    prompt: Prompt;
}

/** What Android asks on Sidelong's behalf. */
export function Prompts({ prompt }: PromptsProps) {
    if (prompt.kind === 'biometric' || prompt.kind === 'device') {
        return <Authentication {...prompt} />;
    }
    const { title, no, yes } = QUESTIONS[prompt.kind];
    return <Dialog title={title} picture={mark} actions={{ [no]: cancel, [yes]: accept }} />;
}
