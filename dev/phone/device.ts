import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FrontWindow, PhoneEvent } from '../../src/engine/events';
import type { Cancel } from '../../src/engine/ports';
import type { Vector } from '../motion/gestures';
import { PACKAGES } from './apps';
import { NO_PROCESS } from './newPhone';
import { AppProcess } from './process';
import { appsOnScreen, appState, heldBack, successorOf } from './rules';
import type { Answer, Fault, Part, PhoneState, Prompt } from './state';
import type { Timeline } from './timeline';

/** How long Android takes to bring back the listener, Full cover and a sticky service after their process dies. */
export const REBIND_MS = 1000;
/** How long after a tap, a boot or leaving the screen an app may still start a service. */
export const EXEMPTION_MS = 10_000;
const BOOT_TAKES_MS = 20_000;
const CRASHES_KEPT = 16;

const SYSTEM_DIALOG: FrontWindow = { packageName: PACKAGES.systemUi, kind: 'other' };
const PROMPT_WINDOWS: Record<Prompt['kind'], FrontWindow> = {
    biometric: SYSTEM_DIALOG,
    device: SYSTEM_DIALOG,
    tile: SYSTEM_DIALOG,
    post: { packageName: PACKAGES.permissions, kind: 'activity' },
    widget: { packageName: PACKAGES.launcher, kind: 'home' },
};

/** The core that the ports and the user's actions share: the state, and the life of Sidelong's process. */
export class Device {
    readonly store: StoreApi<PhoneState>;
    calls: Record<string, number> = {};
    process: AppProcess | null = null;
    bootedAt = -BOOT_TAKES_MS;
    /** Replaces the still phone's reading while it is shaken or a recording plays. */
    movement: ((at: number, still: Vector) => Vector) | null = null;
    /** The latest prompt went away without the user choosing. */
    promptDismissed = false;
    alarmRepeatMs = 0;
    private readonly exemptUntil = { service: -1, launch: -1 };
    private lastId = 0;
    private stopRebind?: Cancel;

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

    after(ms: number, run: () => void): Cancel {
        return this.timeline.at(this.timeline.now() + Math.max(0, ms), run);
    }

    watch<T>(select: (state: PhoneState) => T, onChange: (value: T) => void) {
        this.store.subscribe((state, before) => select(state) !== select(before) && onChange(select(this.state)));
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
        process.postStatus();
        if (appState(before) === 'visible' && appState(state) !== 'visible') {
            this.exempt('service');
            this.dismissPrompt();
        }
        if (state.appPrivate && !state.veiled && appState(state) !== 'visible') {
            this.store.setState({ veiled: true });
        }
    }

    setFault(part: Part, fault: Fault) {
        this.set({ faults: { ...this.state.faults, [part]: fault } });
    }

    /** Tells Full cover of a window that has come to the front. */
    announce(packageName: string, kind: FrontWindow['kind'] = packageName === PACKAGES.launcher ? 'home' : 'activity') {
        if (this.state.fullCoverBound && this.state.watchingFront) {
            this.wake({ type: 'frontWindow', window: { packageName, kind } });
        }
    }

    exempt(...kinds: ('service' | 'launch')[]) {
        kinds.forEach(kind => (this.exemptUntil[kind] = this.timeline.now() + EXEMPTION_MS));
    }

    isExempt(kind: 'service' | 'launch'): boolean {
        return this.timeline.now() < this.exemptUntil[kind];
    }

    /** Starts the process if need be. The event is queued before it starts, and its services connect after. */
    wake(event?: PhoneEvent): AppProcess | null {
        if (this.state.awaitingUnlock) {
            return null;
        }
        if (this.state.forceStopped) {
            // From Android 15, an app that leaves the stopped state is told of a boot.
            this.set({ forceStopped: false });
            this.exempt('service');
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
        return process;
    }

    /** No broadcast reaches an app that was force-stopped. */
    broadcast() {
        if (!this.state.forceStopped) {
            this.wake({ type: 'wake' });
        }
    }

    /** A boot or an update, after which an app may start its service. */
    broadcastStart() {
        this.exempt('service');
        this.broadcast();
        this.bindServices();
    }

    crash() {
        if (this.process) {
            this.set({ crashTimes: [...this.state.crashTimes, this.wall()].slice(-CRASHES_KEPT) });
            this.kill();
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
        const uncovered = { front: successorOf(this.state, PACKAGES.sidelong), split: null, keyboardOpen: false };
        this.set({ ...NO_PROCESS, ...(appsOnScreen(this.state).includes(PACKAGES.sidelong) && uncovered) });
        this.stopRebind?.();
        this.stopRebind = this.after(REBIND_MS, () => {
            this.restartSticky();
            this.bindServices();
        });
    }

    private restartSticky() {
        const { sticky, restarts, notice } = this.state;
        if (sticky && !notice && restarts !== 'never' && !heldBack(this.state)) {
            this.set({ restarting: restarts === 'allowed' });
            this.broadcast();
        }
    }

    bindServices() {
        this.bind('listener');
        this.bind('fullCover');
    }

    /** Binding one of the app's services starts its process. */
    bind(service: 'listener' | 'fullCover') {
        const { state } = this;
        const barred = state.awaitingUnlock || state.forceStopped || state[`${service}Stuck`];
        if (state.granted.includes(service) && !state[`${service}Bound`] && !barred) {
            this.set({ [`${service}Bound`]: true });
            this.wake(service === 'fullCover' ? { type: 'wake' } : undefined);
        }
    }

    /** An accessibility service takes its windows with it. */
    unbindFullCover(also?: Partial<PhoneState>) {
        const { scene } = this.state;
        this.set({ ...also, fullCoverBound: false, scene: scene?.host === 'accessibility' ? null : scene });
    }

    /** Android prompts only for the app on screen, and one prompt at a time. */
    ask(prompt: Prompt): Promise<Answer> {
        const { process, state } = this;
        this.promptDismissed = false;
        if (!process || state.prompt || appState(state) !== 'visible') {
            return Promise.resolve('cancel');
        }
        if (state.autoAnswer) {
            return Promise.resolve(state.autoAnswer);
        }
        return new Promise(resolve => {
            process.onAnswer = resolve;
            this.set({ prompt });
            const { packageName, kind } = PROMPT_WINDOWS[prompt.kind];
            process.after(0, () => this.state.prompt === prompt && this.announce(packageName, kind));
        });
    }

    answer(answer: Answer) {
        if (this.state.prompt) {
            this.set({ prompt: null });
            this.process?.onAnswer?.(answer);
        }
    }

    dismissPrompt() {
        if (this.state.prompt) {
            this.promptDismissed = true;
            this.answer('cancel');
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
