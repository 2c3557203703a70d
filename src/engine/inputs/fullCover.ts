import type { Context } from '../context';
import type { State } from '../state';

/** Android binds the service some seconds after a start, an update or a boot. */
export const CONNECT_MS = 15_000;

export interface FullCoverFacts {
    /** It is switched on, but has had its time to connect and has not. */
    dead: boolean;
}

const connecting = ({ phone }: State) => phone.fullCoverEnabled && !phone.fullCover;

/** Android names the app in front, or is about to. */
export const fullCoverExpected = (state: State) =>
    state.phone.fullCover || (connecting(state) && !state.fullCover.dead);

/** Notices a Full cover that Settings lists as on and that never connects. */
export function followFullCover({ get, writerOf, watch, deadlines, ports }: Context) {
    const write = writerOf('fullCover');
    const patience = deadlines.alarm();

    function follow(waiting: boolean) {
        patience.clear();
        write({ dead: false });
        if (waiting) {
            patience.set(ports.clock.now() + CONNECT_MS, () => write({ dead: true }));
        }
    }

    follow(connecting(get()));
    watch(connecting, follow);
}
