import type { Settings } from '../../../storage/documents';
import type { Context } from '../../context';
import type { Command, Handlers } from '../../events';
import { distance, type Touch } from '../../inputs/touch';
import { bandLayout, movedBand } from './band';
import { buildScene } from './build';
import type { HandleEvent, HandleMove } from './ports';

/** A finger that stays within this many dp has tapped. */
const TAP_SLOP = 8;

interface Gesture {
    from: Touch;
    /** As it was when the finger came down. */
    cover: Settings['cover'];
    moved: boolean;
}

const ends = ({ phase }: Touch) => phase === 'up' || phase === 'cancel';

/**
 * Dragging the grip moves the band, or its top edge while typing, and a drag across the middle changes the handle's
 * edge. A tap on the grip opens the quick controls, and a tap on a black surround brings the band there.
 */
export function createHandle({ get, storage, ports }: Context, send: (command: Command) => void) {
    /** Follows one window's finger. Gives the gesture that a touch belongs to, if its start was seen. */
    function followFinger() {
        let current: Gesture | null = null;
        return (touch: Touch) => {
            const gesture =
                touch.phase === 'down' ? { from: touch, cover: get().settings.cover, moved: false } : current;
            if (gesture) {
                gesture.moved ||= touch.phase !== 'cancel' && distance(touch, gesture.from) > TAP_SLOP;
            }
            current = ends(touch) ? null : gesture;
            return gesture;
        };
    }
    const gripGesture = followFinger();
    const surroundGesture = followFinger();

    function move(how: HandleMove) {
        const { settings, phone, intent } = get();
        const { cover } = settings;
        if (how === 'swap') {
            storage.save('cover', { handleEdge: cover.handleEdge === 'left' ? 'right' : 'left' });
        } else {
            const step = (how === 'up' ? -0.5 : 0.5) * cover.bandHeight;
            storage.save('cover', movedBand(cover, phone, intent.typing, step));
        }
    }

    function onGripTouch(touch: Touch) {
        const { phone, intent } = get();
        const gesture = gripGesture(touch);
        if (gesture?.moved && touch.phase !== 'cancel') {
            storage.change('cover', {
                ...movedBand(gesture.cover, phone, intent.typing, touch.y - gesture.from.y),
                handleEdge: touch.x < phone.width / 2 ? 'left' : 'right',
            });
        } else if (gesture && touch.phase === 'up') {
            send('adjust');
        }
        if (ends(touch)) {
            storage.sync();
        }
    }

    function onSurroundTouch(touch: Touch) {
        // Left unacknowledged, a touch on a window that should have gone makes the shell remove it.
        if (!buildScene(get())?.band?.takesTouches) {
            return;
        }
        ports.overlay.acknowledgeTouch();
        if (surroundGesture(touch)?.moved === false && touch.phase === 'up') {
            const { phone, settings, intent } = get();
            const { top, height } = bandLayout(settings.cover, phone);
            storage.save('cover', movedBand(settings.cover, phone, false, touch.y - top - height / 2));
            if (intent.typing) {
                send('typingOff');
            }
        }
    }

    return {
        events: {
            handleTouch: ({ touch }) => onGripTouch(touch),
            handleMove: event => move(event.move),
            surroundTouch: ({ touch }) => onSurroundTouch(touch),
        } satisfies Handlers<HandleEvent>,
    };
}
