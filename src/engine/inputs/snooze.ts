import type { Context } from '../context';

export const SNOOZE_MS = 3_600_000;

/** Works out from the clock whether the triggers are snoozed. */
export function createSnooze({ get, writerOf, watch, deadlines, ports }: Context) {
    const write = writerOf('snooze');
    const end = deadlines.alarm();
    /** The snooze that has ended, which no change of the clock may bring back. */
    let over: number | null = null;

    function refresh() {
        const { until } = get().settings.snooze;
        const left = (until ?? 0) - ports.clock.wall();
        // More than a whole snooze is left only when the clock has been set back.
        const active = until !== over && left > 0 && left <= SNOOZE_MS;
        over = active ? null : until;
        end.clear();
        if (active) {
            end.set(ports.clock.now() + left, refresh);
        }
        write({ active });
    }

    watch(({ settings }) => settings.snooze, refresh);
    return { refresh };
}
