import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { READING_PITCH } from '../phone';
import { displaySize } from '../phone/rules';
import { Screen } from '../screen/Screen';
import { phone, usePhone, usePhoneFields } from '../simulator';

const BEZEL = 10;
/** The picture tips less than the phone does, so that the screen stays usable at every angle. */
const tip = (degrees: number) => Math.max(-50, Math.min(50, 0.6 * degrees));

const screen = <Screen />;

/** The phone's body: scaled to fit the window, and tipped as it is held. */
export function Handset() {
    const display = usePhone(displaySize);
    const { pitch, roll, moving, screenOn, haptics } = usePhoneFields('pitch', 'roll', 'moving', 'screenOn', 'haptics');
    const stage = useRef<HTMLDivElement>(null);
    const body = useRef<HTMLDivElement>(null);
    const [room, setRoom] = useState({ width: 0, height: 0 });

    useLayoutEffect(() => {
        const element = stage.current!;
        const measure = () => setRoom({ width: element.clientWidth, height: element.clientHeight });
        const observer = new ResizeObserver(measure);
        observer.observe(element);
        measure();
        return () => observer.disconnect();
    }, []);

    useEffect(() => {
        if (haptics > 0) {
            body.current?.animate({ outlineColor: ['#66a3ff', 'transparent'], outlineOffset: ['0', '8px'] }, 350);
        }
    }, [haptics]);

    const width = display.width + 2 * BEZEL;
    const height = display.height + 2 * BEZEL;
    const scale = Math.min(1, room.width / width, room.height / height);
    const transforms = [
        scale < 1 && `scale(${scale})`,
        pitch !== READING_PITCH && `rotateX(${tip(READING_PITCH - pitch)}deg)`,
        roll !== 0 && `rotateY(${tip(roll)}deg)`,
    ];
    const style = {
        padding: BEZEL,
        left: Math.round((room.width - width) / 2),
        top: Math.round((room.height - height) / 2),
        transform: transforms.filter(Boolean).join(' '),
    };
    return (
        <div className="stage" ref={stage}>
            <div className="handset" ref={body} data-moving={moving} style={style}>
                {screen}
                <button
                    className="power"
                    aria-label="Power button"
                    title="Power button"
                    onClick={screenOn ? phone.screenOff : phone.screenOn}
                />
            </div>
        </div>
    );
}
