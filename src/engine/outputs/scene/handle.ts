import type { Settings } from '../../../storage/documents';
import type { Context } from '../../context';
import type { Command, Handlers } from '../../events';
import { distance, type Touch } from '../../inputs/touch';
import type { HandleEvent, HandleMove } from './ports';
import { movedPosition } from './band';

/** A finger that stays within this many dp has tapped. */
const TAP_SLOP = 8;

/** Dragging the handle moves the band. A tap, or a drag across the middle, sends the handle to the other edge. */
export function createHandle({ get, storage }: Context, send: (command: Command) => void) {
    let drag: { from: Touch; cover: Settings['cover']; moved: boolean } | null = null;

    function move(how: HandleMove) {
        const { settings, phone } = get();
        const { cover } = settings;
        if (how === 'swap') {
            storage.save('cover', { handleEdge: cover.handleEdge === 'left' ? 'right' : 'left' });
        } else {
            const step = (how === 'up' ? -0.5 : 0.5) * cover.bandHeight;
            storage.save('cover', { bandPosition: movedPosition(cover, phone, step) });
        }
    }

    function onTouch(touch: Touch) {
        const { settings, phone } = get();
        if (touch.phase === 'down') {
            drag = { from: touch, cover: settings.cover, moved: false };
        }
        if (!drag) {
            return;
        }
        drag.moved ||= distance(touch, drag.from) > TAP_SLOP;
        if (drag.moved && touch.phase !== 'cancel') {
            storage.change('cover', {
                bandPosition: movedPosition(drag.cover, phone, touch.y - drag.from.y),
                handleEdge: touch.x < phone.width / 2 ? 'left' : 'right',
            });
        } else if (touch.phase === 'up') {
            send('adjust');
        }
        if (touch.phase === 'up' || touch.phase === 'cancel') {
            drag = null;
            storage.sync();
        }
    }

    return {
        events: {
            handleTouch: ({ touch }) => onTouch(touch),
            handleMove: event => move(event.move),
        } satisfies Handlers<HandleEvent>,
    };
}
