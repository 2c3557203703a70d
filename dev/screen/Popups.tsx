import { useEffect, useState } from 'react';
import type { PhoneState } from '../phone';
import { phone, useNotes, usePhone } from '../simulator';
import { Notice } from './Notice';

const SHOWN_MS = 3500;

/** Holds what `find` sees arrive in a change of the phone's state, for a few seconds. */
function useArrival<T>(find: (state: PhoneState, before: PhoneState) => T | undefined) {
    const [arrival, setArrival] = useState<T>();
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout>;
        return phone.store.subscribe((state, before) => {
            const found = find(state, before);
            if (found !== undefined) {
                setArrival(found);
                clearTimeout(timer);
                timer = setTimeout(() => setArrival(undefined), SHOWN_MS);
            }
        });
    }, [find]);
    return arrival;
}

const newToast = (state: PhoneState, before: PhoneState) =>
    state.toasts === before.toasts ? undefined : state.toasts.at(-1);

export function Toast() {
    const text = useArrival(newToast);
    return (
        text && (
            <p className="toast" role="status" data-testid="toast">
                {text}
            </p>
        )
    );
}

function newAlert({ shade: [latest] }: PhoneState, before: PhoneState) {
    if (latest && !before.shade.includes(latest) && !latest.facts.summary && !latest.facts.callStyle) {
        return useNotes.getState().silencedApps.includes(latest.facts.app.packageName) ? undefined : latest;
    }
}

/** A notification pops up before any listener hears of it, and goes when it is cancelled. */
export function HeadsUp() {
    const arrival = useArrival(newAlert);
    const posted = usePhone(state => state.shade.find(other => other === arrival));
    return (
        posted && (
            <div className="heads-up" data-testid="heads-up">
                <Notice
                    packageName={posted.facts.app.packageName}
                    title={posted.title}
                    text={posted.text}
                    onPress={() => phone.tapNotification(posted.facts.key)}
                />
            </div>
        )
    );
}
