import type { Cancel, Clock } from './ports';

/** Holds one deadline at a time: setting it again replaces the last. */
export interface Alarm {
    set(at: number, run: () => void): void;
    clear(): void;
}

/** A native delay stalls while the phone sleeps, so every wait is kept as a time that can be checked again. */
export function createDeadlines(clock: Clock, safely: (work: () => void) => void) {
    const waiting = new Map<Alarm, { at: number; run(): void; cancel: Cancel }>();

    function ring(alarm: Alarm) {
        const run = waiting.get(alarm)?.run;
        alarm.clear();
        if (run) {
            safely(run);
        }
    }

    return {
        alarm(): Alarm {
            const alarm: Alarm = {
                set(at, run) {
                    alarm.clear();
                    const cancel = clock.delay(Math.max(0, at - clock.now()), () => ring(alarm));
                    waiting.set(alarm, { at, run, cancel });
                },
                clear() {
                    waiting.get(alarm)?.cancel();
                    waiting.delete(alarm);
                },
            };
            return alarm;
        },
        ringDue() {
            for (const [alarm, { at }] of waiting) {
                if (at <= clock.now()) {
                    ring(alarm);
                }
            }
        },
        /** Takes the time slept off the delays that are still running. */
        rearm() {
            [...waiting].forEach(([alarm, { at, run }]) => alarm.set(at, run));
        },
    };
}
