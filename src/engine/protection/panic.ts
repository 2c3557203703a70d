import type { PanicAction, Release, ShortcutTool } from '../../storage/documents';
import type { Context } from '../context';
import type { Handlers, PanicEvent, Touch } from '../events';
import { SHAKE_COOLDOWN_MS } from '../motion/shake';
import { createRecogniser } from './release';
import { listens, mayPanic, panicInForce, triggerStatus } from './triggers';

const TEST_MS = 3000;
const REHEARSAL_MS = 15_000;

export interface Panic {
    action: PanicAction;
    release: Release;
    /** A test and a rehearsal use the real window, end by themselves and need no service. */
    kind: 'real' | 'test' | 'rehearsal';
    /** It was asked for during the call that is under way, so it does not step aside for it. */
    duringCall: boolean;
}

/** Starts and ends a panic. Nothing here is stored, so a panic never outlives the process. */
export function createPanic({ get, writerOf, watch, storage, deadlines, ports }: Context) {
    const write = writerOf('panic');
    const recogniser = createRecogniser();
    const holdEnd = deadlines.alarm();
    const timeout = deadlines.alarm();
    const cooldownEnd = deadlines.alarm();
    let coolingDown = false;
    let onEnd: ((released: boolean) => void) | null = null;

    function replace(panic: Omit<Panic, 'duringCall'> | null, released = false) {
        timeout.clear();
        onEnd?.(released);
        onEnd = null;
        write({ current: panic && { ...panic, duringCall: get().phone.inCall } });
    }

    const end = () => replace(null);

    function release() {
        if (get().panic.current?.kind === 'real') {
            coolingDown = true;
            cooldownEnd.set(ports.clock.now() + SHAKE_COOLDOWN_MS, () => (coolingDown = false));
        }
        replace(null, true);
    }

    function start(action: PanicAction) {
        if (mayPanic(get()) && panicInForce(get())?.kind !== 'real') {
            replace({ action, release: get().settings.panic.release, kind: 'real' });
        }
    }

    /** Resolves to whether the gesture ended it before the time ran out. */
    function trial(panic: Omit<Panic, 'duringCall'>, ms: number): Promise<boolean> {
        if (get().panic.current || !mayPanic(get())) {
            return Promise.resolve(false);
        }
        replace(panic);
        timeout.set(ports.clock.now() + ms, end);
        return new Promise(resolve => (onEnd = resolve));
    }

    const rehearse = (gesture = get().settings.panic.release) =>
        trial({ action: 'dim', release: gesture, kind: 'rehearsal' }, REHEARSAL_MS);

    function onTouch(touch: Touch) {
        const panic = panicInForce(get());
        // Left unacknowledged, a touch on a window that should have gone makes the shell remove it.
        if (!panic) {
            return;
        }
        ports.overlay.acknowledgeTouch();
        const verdict = recogniser.push(touch, panic.release);
        holdEnd.clear();
        if (verdict === 'release') {
            release();
        } else if (verdict) {
            holdEnd.set(ports.clock.now() + verdict.holdMs, () => ports.overlay.repeatTouch());
        }
    }

    function forgetGesture() {
        recogniser.reset();
        holdEnd.clear();
    }

    watch(state => mayPanic(state) && panicInForce(state), forgetGesture);
    watch(
        ({ phone }) => phone.canOverlay,
        granted => granted || end(),
    );
    // A trial has no service, and its timer stalls while the phone sleeps.
    watch(mayPanic, may => may || get().panic.current?.kind === 'real' || end());
    // A second call can ring, and be answered, before the first has ended.
    watch(
        ({ phone, panic }) => (!phone.inCall || phone.ringing) && panic.current?.duringCall && panic.current,
        panic => panic && write({ current: { ...panic, duringCall: false } }),
    );

    return {
        start,
        end,
        /** Asked at every sample, so it must not read the native clock. */
        ignoresShakes: () => coolingDown || get().phone.ringing || panicInForce(get())?.kind === 'real',
        onShake() {
            if (listens(triggerStatus(get(), 'panic'))) {
                start(get().settings.panic.action);
            }
        },
        events: { panicTouch: ({ touch }) => onTouch(touch), panicRelease: release } satisfies Handlers<PanicEvent>,
        /** Whatever could start a panic with an untried way out has the user try it first, and resolves to whether it took effect. */
        actions: {
            test() {
                const { action, release: gesture } = get().settings.panic;
                return trial({ action, release: gesture, kind: 'test' }, TEST_MS);
            },
            async setEnabled(on: boolean): Promise<boolean> {
                const enabled = on && get().phone.hasAccelerometer && (await rehearse());
                if (enabled || !on) {
                    storage.save('panic', { enabled });
                }
                return enabled;
            },
            async setRelease(gesture: Release): Promise<boolean> {
                const tried = await rehearse(gesture);
                if (tried) {
                    storage.save('panic', { release: gesture });
                }
                return tried;
            },
            async setShortcutTool(shortcutTool: ShortcutTool): Promise<boolean> {
                const safe = shortcutTool !== 'panicDim' || (await rehearse());
                if (safe) {
                    storage.save('app', { shortcutTool });
                }
                return safe;
            },
        },
    };
}

export type PanicControl = ReturnType<typeof createPanic>;
