import { shallow } from 'zustand/vanilla/shallow';
import type { Cancel } from '../ports';

/** Readings for a gauge go straight to its one watcher, past the store, and only when they change. */
export function createLiveReadings<Reading>(onWatched: (watched: boolean) => void) {
    let watcher: ((reading: Reading) => void) | null = null;
    let last: Reading | undefined;

    function attach(next: typeof watcher) {
        watcher = next;
        last = undefined;
        onWatched(next !== null);
    }

    return {
        watch(onReading: (reading: Reading) => void): Cancel {
            attach(onReading);
            return () => attach(watcher === onReading ? null : watcher);
        },
        send(reading: Reading) {
            if (!shallow(reading, last)) {
                last = reading;
                watcher?.(reading);
            }
        },
    };
}
