import type { Cancel } from '../../src/engine/ports';

/** What moves a timeline when nobody calls `advance`. */
export interface TimeSource {
    /** Epoch milliseconds at the moment `read` gave 0. */
    epoch: number;
    read(): number;
    /** Replaces the previous alarm; null leaves none. */
    setAlarm(inMs: number | null, ring: () => void): void;
    /** Resolves once every promise that can run has run. */
    flush(): Promise<void>;
}

/** Time that stands still, from noon UTC on a Monday, far from a change of date. Node only. */
export const manualTime: TimeSource = {
    epoch: Date.UTC(2026, 5, 15, 12),
    read: () => 0,
    setAlarm: () => {},
    flush: () => new Promise(resolve => setImmediate(resolve)),
};

/** A longer timeout would fire at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export function realTime(): TimeSource {
    const start = performance.now();
    let alarm: ReturnType<typeof setTimeout> | undefined;
    return {
        epoch: Date.now(),
        read: () => Math.floor(performance.now() - start),
        setAlarm(inMs, ring) {
            clearTimeout(alarm);
            alarm = inMs === null ? undefined : setTimeout(ring, Math.min(inMs, LONGEST_TIMEOUT_MS));
        },
        flush: () => new Promise(resolve => setTimeout(resolve, 0)),
    };
}

interface Task {
    at: number;
    run: () => void;
}

/** The world's time, which no sleep, reboot or change of date disturbs. */
export class Timeline {
    /** The end of the latest `skip`, before which the sensor has nothing to say. */
    skippedUntil = 0;
    private added = 0;
    private tasks: Task[] = [];

    constructor(readonly source: TimeSource) {}

    now(): number {
        return this.source.read() + this.added;
    }

    at(at: number, run: () => void): Cancel {
        const task = { at, run };
        const later = this.tasks.findIndex(other => other.at > at);
        this.tasks.splice(later < 0 ? this.tasks.length : later, 0, task);
        this.arm();
        return () => {
            this.tasks = this.tasks.filter(other => other !== task);
            this.arm();
        };
    }

    async advance(ms: number): Promise<void> {
        const end = this.now() + ms;
        await this.source.flush();
        for (let next = this.tasks[0]; next && next.at <= end; next = this.tasks[0]) {
            this.moveTo(next.at);
            this.runNext();
            await this.source.flush();
        }
        this.moveTo(end);
        this.arm();
    }

    skip(ms: number): Promise<void> {
        this.skippedUntil = this.now() + ms;
        return this.advance(ms);
    }

    private moveTo(time: number) {
        this.added += Math.max(0, time - this.now());
    }

    private runNext() {
        this.tasks.shift()?.run();
    }

    private arm() {
        const next = this.tasks[0];
        this.source.setAlarm(next ? next.at - this.now() : null, () => {
            const now = this.now();
            while (this.tasks[0] && this.tasks[0].at <= now) {
                this.runNext();
            }
            this.arm();
        });
    }
}
