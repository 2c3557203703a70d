import { type SyntheticEvent, useEffect, useRef } from 'react';
import { BARS } from '../activity/contract';
import type { Activity } from '../activity/contract';
import { PACKAGES } from '../phone';
import { boot, phone, useFrame, usePhoneFields } from '../simulator';
import { useBack } from './back';
import { focusedField, watchTextFields } from './textFields';

/** Keeps `--keyboard` in the frame at the height that the keyboard hides of it. */
function watchKeyboard(frame: HTMLIFrameElement) {
    const room = frame.parentElement!;
    new ResizeObserver(() => {
        const hidden = Math.max(0, frame.offsetHeight - room.offsetHeight - BARS.bottom);
        frame.contentDocument?.documentElement.style.setProperty('--keyboard', `${hidden}px`);
        focusedField()?.scrollIntoView({ block: 'nearest' });
    }).observe(room);
}

function onLoad({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>) {
    const { contentWindow } = frame;
    if (contentWindow) {
        watchKeyboard(frame);
        watchTextFields(contentWindow.document);
        contentWindow.addEventListener('pointerdown', () => phone.touchApp(PACKAGES.sidelong), true);
        boot(contentWindow.sidelong);
    }
}

/** The frame holds Sidelong's code for good. The app is mounted in it only while it has an Activity. */
export function SidelongWindow() {
    const { pid, activity, fontScale, veiled } = usePhoneFields('pid', 'activity', 'fontScale', 'veiled');
    const app = useFrame(frame => frame.app);
    const open = useRef<Activity>(null);

    // As on Android, a change of font size makes a new Activity.
    useEffect(() => {
        if (app && pid !== null && activity !== null && phone.running) {
            open.current = app.openActivity(phone.app, {
                fontScale,
                onBarStyle: barStyle => useFrame.setState({ barStyle }),
            });
            return open.current.close;
        }
    }, [app, pid, activity, fontScale]);
    useBack(PACKAGES.sidelong, () => open.current?.pressBack() ?? false);

    return (
        <>
            <iframe name="sidelong" title="Sidelong" src="./app.html" onLoad={onLoad} />
            {veiled && <div className="layer veil" data-testid="veil" />}
        </>
    );
}
