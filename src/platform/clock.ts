import type { Clock } from '../engine/ports';
import { contained } from './report';
import NativeClock from './specs/NativeClock';

export function createClock(): Clock {
    const waiting = new Map<number, () => void>();
    let lastId = 0;

    NativeClock.onDue(id => {
        // It can be gone: a cancel may cross with the event on its way here.
        const run = waiting.get(id);
        if (run) {
            waiting.delete(id);
            contained(run);
        }
    });

    return {
        now: () => NativeClock.now(),
        wall: () => Date.now(),
        setAlarm: inMs => (inMs === null ? NativeClock.cancelAlarm() : NativeClock.setAlarm(inMs)),
        delay(ms, run) {
            const id = ++lastId;
            waiting.set(id, run);
            NativeClock.schedule(id, Math.ceil(ms));
            return () => {
                if (waiting.delete(id)) {
                    NativeClock.cancel(id);
                }
            };
        },
    };
}
