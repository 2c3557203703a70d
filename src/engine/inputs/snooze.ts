import type { Context } from '../context';

export const SNOOZE_MS = 3_600_000;

/** Works out from the clock whether the triggers are snoozed. */
export function createSnooze({ get, writerOf, watch, deadlines, ports }: Context) {
    const write = writerOf('snooze');
    const end = deadlines.alarm();

    function refresh() {
        const left = (get().settings.snooze.until ?? 0) - ports.clock.wall();
        // More than a whole snooze is left only when the clock has been set back.
        const active = left > 0 && left <= SNOOZE_MS;
        end.clear();
        if (active) {
            end.set(ports.clock.now() + left, refresh);
        }
        write({ active });
    }

    watch(({ settings }) => settings.snooze, refresh);
    return { refresh };
}
