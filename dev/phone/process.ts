import { shallow } from 'zustand/vanilla/shallow';
import type { Command, PhoneEvent, PhoneStatus, Touch } from '../../src/engine/events';
import type { SensorSample } from '../../src/engine/motion/sample';
import type { Cancel } from '../../src/engine/ports';
import type { Device } from './device';
import { statusOf } from './rules';
import type { Answer, Part } from './state';

/** How long a tap on the tile justifies an invisible Activity. */
const TILE_TAP_MS = 15_000;

interface Timer {
    /** The timeline's time while it runs, and the time left while the phone sleeps. */
    due: number;
    run: () => void;
    stop?: Cancel;
}

/** One life of Sidelong's process. Once it has ended, nothing it asked for happens and nothing answers it. */
export class AppProcess {
    alive = true;
    /** The status it last heard of; null until it has asked. */
    status: PhoneStatus | null = null;
    onAction?: (command: Command) => Promise<void>;
    onSample?: (sample: SensorSample) => void;
    onAnswer?: (answer: Answer) => void;
    stopWatchdog?: Cancel;
    /** For each app whose signs of life are wanted, when the next may be sent. */
    quietUntil = new Map<string, number>();
    tileTappedAt = -Infinity;
    /** The finger that is on the panic window. */
    finger?: Touch;
    readonly timers = new Set<Timer>();
    /** Writes on their way to the disk, oldest first. */
    readonly writes: (() => void)[] = [];
    private handler?: (events: PhoneEvent[]) => Promise<void>;
    private unlockUnheard = false;
    private inbox: PhoneEvent[] = [];
    private readonly busyUntil: Partial<Record<Part, number>> = {};

    constructor(readonly device: Device) {}

    after(ms: number, run: () => void): Cancel {
        return this.device.after(ms, () => this.alive && run());
    }

    tileJustTapped(): boolean {
        return this.device.timeline.now() - this.tileTappedAt < TILE_TAP_MS;
    }

    /** Runs after the part's lag, and never ahead of earlier work for the same part. */
    enqueue(part: Part, run: () => void) {
        const now = this.device.timeline.now();
        const due = Math.max(now + (this.device.state.faults[part]?.lagMs ?? 0), this.busyUntil[part] ?? 0);
        this.busyUntil[part] = due;
        if (due > now) {
            this.after(due - now, run);
        } else {
            Promise.resolve().then(() => this.alive && run());
        }
    }

    /** Whether this call fails. Asking uses up one of the part's `failNext`. */
    fails(part: Part): boolean {
        const fault = this.device.state.faults[part];
        if (fault?.failNext) {
            this.device.setFault(part, { ...fault, failNext: fault.failNext - 1 });
            return true;
        }
        return fault?.fail ?? false;
    }

    /** A port method that returns nothing. */
    call(method: string, effect: () => void) {
        if (this.alive) {
            this.device.calls[method] = (this.device.calls[method] ?? 0) + 1;
            effect();
        }
    }

    /** A port method that returns a promise. */
    request<R>(method: string, part: Part, effect: () => R | Promise<R>, onFailure?: () => void): Promise<R> {
        return new Promise((resolve, reject) => {
            const land = () => {
                try {
                    if (this.fails(part)) {
                        throw new Error(`Simulated failure of ${method}`);
                    }
                    const result = effect();
                    if (result instanceof Promise) {
                        result.then(
                            value => this.alive && resolve(value),
                            error => this.alive && reject(error),
                        );
                    } else if (this.alive) {
                        resolve(result);
                    }
                } catch (error) {
                    if (this.alive) {
                        onFailure?.();
                        reject(error);
                    }
                }
            };
            this.call(method, () => (part === 'storageWrite' ? this.write(land) : this.enqueue(part, land)));
        });
    }

    /** Writes that are in flight together land newest first, the worst order Android allows. */
    private write(land: () => void) {
        this.writes.push(land);
        this.enqueue('storageWrite', () => this.writes.pop()?.());
    }

    delay(ms: number, run: () => void): Cancel {
        const timer: Timer = { due: ms, run };
        this.call('clock.delay', () => {
            this.timers.add(timer);
            if (this.device.state.screenOn) {
                this.wind(timer);
            }
        });
        return () => {
            this.timers.delete(timer);
            timer.stop?.();
        };
    }

    setAsleep(asleep: boolean) {
        this.timers.forEach(timer => {
            if (asleep) {
                timer.stop?.();
                timer.due -= this.device.timeline.now();
            } else {
                this.wind(timer);
            }
        });
    }

    private wind(timer: Timer) {
        timer.stop = this.after(timer.due, () => {
            this.timers.delete(timer);
            timer.run();
        });
        timer.due += this.device.timeline.now();
    }

    listen(handler: (events: PhoneEvent[]) => Promise<void>) {
        this.handler = handler;
        this.drain();
    }

    /** Tells the app of a changed status. While an unlock is on its way, only some other change makes it look. */
    postStatus() {
        if (this.status) {
            const status = statusOf(this.device.state);
            const noticed = this.unlockUnheard ? { ...status, keyguard: this.status.keyguard } : status;
            if (!shallow(noticed, this.status)) {
                this.status = status;
                this.post({ type: 'status', status });
            }
        }
    }

    missUnlock(forMs: number) {
        this.unlockUnheard = true;
        this.after(forMs, () => {
            this.unlockUnheard = false;
            this.postStatus();
        });
    }

    post(event: PhoneEvent) {
        if (this.inbox.push(event) === 1) {
            this.enqueue('events', () => this.drain());
        }
    }

    drain() {
        if (this.handler && this.inbox.length > 0 && !this.device.state.faults.events?.fail) {
            this.handler(this.inbox.splice(0)).catch(error => this.device.report(error));
        }
    }
}
