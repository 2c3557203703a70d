import { useState } from 'react';
import { keepFocus } from '../screen/textFields';
import { useNotes } from '../simulator';
import { IconButton } from '../ui/controls';
import { SendHorizontal } from '../ui/icons';
import { AppFrame } from './AppFrame';

const theirs = (text: string) => ({ text, mine: false });
const mine = (text: string) => ({ text, mine: true });

const THREAD = [
    theirs('The new door code is 7316'),
    mine('Thanks. Did the bank call you?'),
    theirs('Yes, the loan went through'),
    mine('Keep it quiet until Friday'),
    theirs('Of course. And the deposit?'),
    mine('Sent this morning, £1,450'),
    theirs('Got it. The spare key is under the blue pot'),
    mine('I am away until the 14th'),
    theirs('I will keep an eye on the flat'),
];

export function Messages() {
    const sent = useNotes(notes => notes.sentMessages);
    const [draft, setDraft] = useState('');
    const send = () => {
        if (draft.trim()) {
            useNotes.setState({ sentMessages: [...sent, draft.trim()] });
            setDraft('');
        }
    };
    return (
        <AppFrame title="Landlord">
            <div className="thread">
                <ol aria-label="Conversation">
                    {[...THREAD, ...sent.map(mine)].map((message, index) => (
                        <li key={index} data-mine={message.mine}>
                            {message.text}
                        </li>
                    ))}
                </ol>
            </div>
            <div className="composer">
                <input
                    aria-label="Message"
                    placeholder="Message"
                    autoComplete="off"
                    value={draft}
                    onChange={event => setDraft(event.target.value)}
                    onKeyDown={event => event.key === 'Enter' && send()}
                />
                <span onMouseDown={keepFocus}>
                    <IconButton icon={SendHorizontal} label="Send" onPress={send} />
                </span>
            </div>
        </AppFrame>
    );
}
