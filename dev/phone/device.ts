import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { PhoneEvent } from '../../src/engine/events';
import type { Cancel } from '../../src/engine/ports';
import type { Vector } from '../motion/gestures';
import { PACKAGES } from './apps';
import { AppProcess } from './process';
import { appState, statusOf } from './rules';
import { NO_PROCESS, type Answer, type PhoneState, type Prompt } from './state';
import type { Timeline } from './timeline';

/** How long Android takes to bind the listener and the accessibility service again after their process dies. */
export const REBIND_MS = 1000;
/** How long after a tap, a boot or leaving the screen an app may still start a service. */
export const EXEMPTION_MS = 10_000;
const BOOT_TAKES_MS = 20_000;

/** The core that the ports and the user's actions share: the state, and the life of Sidelong's process. */
export class Device {
    readonly store: StoreApi<PhoneState>;
    calls: Record<string, number> = {};
    process: AppProcess | null = null;
    bootedAt = -BOOT_TAKES_MS;
    /** Replaces the still phone's reading while it is shaken or a recording plays. */
    movement: ((at: number, still: Vector) => Vector) | null = null;
    private readonly exemptUntil = { service: -1, launch: -1 };
    private lastId = 0;
    private stopRebind?: Cancel;
    private stopAlarm?: Cancel;
    readonly crashTimes: number[] = [];

    constructor(
        initial: PhoneState,
        readonly timeline: Timeline,
        private readonly main: (process: AppProcess) => void,
    ) {
        this.store = createStore(() => initial);
    }

    get state(): PhoneState {
        return this.store.getState();
    }

    uptime(): number {
        return this.timeline.now() - this.bootedAt;
    }

    wall(): number {
        return this.timeline.source.epoch + this.timeline.now() + this.state.clockOffsetMs;
    }

    restartUptime() {
        this.bootedAt = this.timeline.now() - BOOT_TAKES_MS;
    }

    newId(): number {
        return ++this.lastId;
    }

    /** Every change goes through here, so that the app hears of each one that Android would tell it about. */
    set(patch: Partial<PhoneState>) {
        const before = this.state;
        this.store.setState(patch);
        const { process, state } = this;
        if (!process) {
            return;
        }
        if (before.screenOn !== state.screenOn) {
            process.setAsleep(!state.screenOn);
        }
        const status = process.status && statusOf(state);
        if (status && !shallow(status, process.status)) {
            process.status = status;
            process.post({ type: 'status', status });
        }
        if (appState(before) === 'visible' && appState(state) !== 'visible') {
            this.exempt('service');
            this.answer('cancel');
        }
        if (state.appPrivate && !state.veiled && appState(state) !== 'visible') {
            this.store.setState({ veiled: true });
        }
    }

    setAlarm(inMs: number | null) {
        this.stopAlarm?.();
        this.stopAlarm =
            inMs === null ? undefined : this.timeline.at(this.timeline.now() + inMs, () => this.wake({ type: 'wake' }));
    }

    exempt(...kinds: ('service' | 'launch')[]) {
        kinds.forEach(kind => (this.exemptUntil[kind] = this.timeline.now() + EXEMPTION_MS));
    }

    isExempt(kind: 'service' | 'launch'): boolean {
        return this.timeline.now() < this.exemptUntil[kind];
    }

    /** Starts the process if need be. The event is queued before it starts, and its services connect after. */
    wake(event?: PhoneEvent) {
        if (this.state.awaitingUnlock) {
            return;
        }
        const cold = !this.process;
        const process = (this.process ??= new AppProcess(this));
        if (event) {
            process.post(event);
        }
        if (cold) {
            this.main(process);
            this.set({ pid: this.newId() });
            this.bindServices();
        }
    }

    kill(landWrites = false) {
        const { process } = this;
        if (!process) {
            return;
        }
        process.alive = false;
        this.process = null;
        this.exemptUntil.service = this.exemptUntil.launch = -1;
        if (landWrites) {
            process.writes.forEach(land => land());
        }
        const { front } = this.state;
        this.set({
            ...NO_PROCESS,
            ...(front === PACKAGES.sidelong && { front: PACKAGES.launcher, keyboardOpen: false }),
        });
        this.stopRebind?.();
        this.stopRebind = this.timeline.at(this.timeline.now() + REBIND_MS, () => this.bindServices());
    }

    bindServices() {
        this.bind('listener');
        this.bind('fullCover');
    }

    /** Binding one of the app's services starts its process. */
    bind(service: 'listener' | 'fullCover') {
        const { granted, awaitingUnlock, listenerStuck } = this.state;
        if (granted.includes(service) && !awaitingUnlock && !(service === 'listener' && listenerStuck)) {
            this.set(service === 'listener' ? { listenerBound: true } : { fullCoverBound: true });
            this.wake();
        }
    }

    /** Android prompts only for the app on screen, and one prompt at a time. */
    ask(prompt: Prompt): Promise<Answer> {
        const { process, state } = this;
        if (!process || state.prompt || appState(state) !== 'visible') {
            return Promise.resolve('cancel');
        }
        if (state.autoAnswer) {
            return Promise.resolve(state.autoAnswer);
        }
        return new Promise(resolve => {
            process.onAnswer = resolve;
            this.set({ prompt });
        });
    }

    answer(answer: Answer) {
        if (this.state.prompt) {
            this.set({ prompt: null });
            this.process?.onAnswer?.(answer);
        }
    }

    report(error: unknown) {
        this.set({ errors: [...this.state.errors, error] });
    }

    /** Notes a breach of a port's contract. */
    require(kept: boolean, rule: string) {
        if (!kept) {
            this.set({ misuse: [...this.state.misuse, rule] });
        }
    }
}
