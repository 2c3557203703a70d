import { useEffect } from 'react';
import { PACKAGES, type PhoneState } from '../phone';
import { phone, useNotes } from '../simulator';
import { Check } from '../ui/icons';

interface Step {
    title: string;
    how: string;
    isDone(state: PhoneState, before: PhoneState): boolean;
}

const STEPS: Step[] = [
    {
        title: 'Let it draw over other apps',
        how: 'Click the phone as you would tap it. When Sidelong opens Android’s settings, switch it on and go back.',
        isDone: state => state.granted.includes('overlay'),
    },
    {
        title: 'Turn Screen Guard on',
        how: 'Use the large switch on Sidelong’s Home tab.',
        isDone: state => state.scene !== null && !state.scene.panic,
    },
    {
        title: 'Type under the cover',
        how: 'Press the circle at the foot of the phone, open Messages and write a reply.',
        isDone: state => state.scene !== null && state.front === PACKAGES.messages && state.keyboardOpen,
    },
    {
        title: 'Turn it off from the shade',
        how: 'Click the phone’s status bar, then Off on Sidelong’s notification. It shows only if you let Sidelong post.',
        isDone: (state, before) => state.lastAction === 'off' && before.scene !== null && state.scene === null,
    },
    {
        title: 'Tip or shake the phone',
        how: 'Switch a trigger on in Sidelong’s Triggers tab, then open Motion in the controls.',
        isDone: (state, before) => state.sensorRate !== null && (state.moving !== null || state.pitch !== before.pitch),
    },
];

function tickOff(state: PhoneState, before: PhoneState) {
    const { stepsDone } = useNotes.getState();
    const fresh = STEPS.filter(step => !stepsDone.includes(step.title) && step.isDone(state, before));
    if (fresh.length > 0) {
        useNotes.setState({ stepsDone: [...stepsDone, ...fresh.map(step => step.title)] });
    }
}

/** A newcomer's first steps, ticked off as the phone sees them happen. */
export function Guide() {
    const done = useNotes(notes => notes.stepsDone);
    useEffect(() => phone.store.subscribe(tickOff), []);
    const next = STEPS.find(step => !done.includes(step.title));
    return (
        <section className="group guide" aria-label="Try it">
            <h2>Try it</h2>
            <ol className="card">
                {STEPS.map((step, index) => {
                    const isDone = done.includes(step.title);
                    return (
                        <li key={step.title} aria-current={step === next && 'step'} data-done={isDone}>
                            <i>
                                {isDone ? <Check size={13} strokeWidth={3} role="img" aria-label="Done" /> : index + 1}
                            </i>
                            <span>
                                {step.title}
                                {step === next && <small>{step.how}</small>}
                            </span>
                        </li>
                    );
                })}
            </ol>
        </section>
    );
}
