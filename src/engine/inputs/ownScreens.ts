import { SYSTEM_UI } from '../apps/packages';
import type { Context } from '../context';
import type { FrontWindow } from '../events';
import type { Cancel } from '../ports';

/** Android's prompt is itself a window of the system, and opens within this time. */
const PROMPT_OPENS_MS = 1500;

export interface OwnScreens {
    /** Counts Sidelong's returns to the front. */
    visits: number;
    sideCheck: boolean;
    /** The shade, or another window of the system, has come over the unlock prompt. */
    promptHidden: boolean;
}

/** Follows what Sidelong itself has on the screen. */
export function createOwnScreens({ get, writerOf, watch, ports }: Context) {
    const write = writerOf('screens');
    let promptDueBy = 0;

    watch(
        ({ launch, phone }) => launch.ready && phone.app === 'visible',
        visible => visible && write({ visits: get().screens.visits + 1 }),
    );
    watch(
        ({ lock }) => lock.prompting,
        () => {
            promptDueBy = ports.clock.now() + PROMPT_OPENS_MS;
            write({ promptHidden: false });
        },
    );

    return {
        onWindow({ packageName }: FrontWindow) {
            if (packageName === SYSTEM_UI && get().lock.prompting) {
                write({ promptHidden: ports.clock.now() > promptDueBy });
                promptDueBy = 0;
            }
        },
        beginSideCheck(): Cancel {
            write({ sideCheck: true });
            return () => write({ sideCheck: false });
        },
    };
}
