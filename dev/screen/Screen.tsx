import type { CSSProperties } from 'react';
import { BARS } from '../activity/contract';
import { PACKAGES } from '../phone';
import { displaySize } from '../phone/rules';
import { phone, useFrame, usePhone, usePhoneFields } from '../simulator';
import { AppIcon } from '../ui/AppIcon';
import { Bars } from './Bars';
import { Call } from './Call';
import { Keyboard } from './Keyboard';
import { Keyguard } from './Keyguard';
import { Launcher } from './Launcher';
import { OverlayWindow } from './OverlayWindow';
import { HeadsUp, Toast } from './Popups';
import { Prompts, SignInSheet } from './Prompts';
import { Shade } from './Shade';
import { Tasks } from './Tasks';

/** The phone's display. Its windows are listed from the bottom up, in Android's order. */
export function Screen() {
    const size = usePhone(displaySize);
    const { screenOn, keyguard, call, shadeOpen, prompt, sheet } = usePhoneFields(
        'screenOn',
        'keyguard',
        'call',
        'shadeOpen',
        'prompt',
        'sheet',
    );
    const starting = useFrame(frame => !frame.app);
    const failed = useFrame(frame => frame.failed);
    const style = { ...size, '--top': `${BARS.top}px`, '--bottom': `${BARS.bottom}px` } as CSSProperties;
    return (
        <section className="screen" aria-label="Phone screen" style={style}>
            <div className="layer" inert={!screenOn || starting}>
                <div className="layer apps" inert={keyguard || shadeOpen || call !== null || prompt !== null}>
                    <div className="desktop" inert={sheet !== null}>
                        <Launcher />
                        <Tasks />
                    </div>
                    <Keyboard />
                    {sheet && <SignInSheet />}
                </div>
                {call && <Call ringing={call === 'ringing'} />}
                <OverlayWindow host="overlay" />
                {keyguard && !call && <Keyguard />}
                {prompt && <Prompts prompt={prompt} />}
                {shadeOpen ? <Shade /> : <HeadsUp />}
                <Bars />
                <Toast />
                <OverlayWindow host="accessibility" />
            </div>
            {!screenOn && (
                <button className="layer blackout" onClick={phone.screenOn}>
                    Tap to wake
                </button>
            )}
            {starting && (
                <div className="layer blackout" role="status">
                    <AppIcon packageName={PACKAGES.sidelong} size={72} />
                    {failed ? 'Sidelong did not load. The browser’s console says why.' : 'Starting the phone'}
                </div>
            )}
        </section>
    );
}
