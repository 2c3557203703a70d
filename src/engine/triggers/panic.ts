import type { PanicAction } from '../../storage/documents';
import type { Context } from '../context';
import type { Touch } from '../events';
import { mayCover } from '../guard/select';
import { SHAKE_COOLDOWN_MS } from '../motion/shake';
import { panicShows } from '../outputs/scene/build';
import type { Panic } from '../state';
import { createRecogniser, LONG_PRESS_MS } from './release';
import { triggerBlock } from './select';

const TEST_MS = 3000;
const REHEARSAL_MS = 15_000;

/** Starts and ends a panic. Nothing here is stored, so a panic never outlives the process. */
export function createPanic({ get, set, store, storage, deadlines, ports }: Context) {
    const recogniser = createRecogniser();
    const holdEnd = deadlines.alarm();
    const timeout = deadlines.alarm();
    const cooldownEnd = deadlines.alarm();
    let coolingDown = false;
    let onEnd: ((released: boolean) => void) | null = null;

    function finish(released: boolean) {
        onEnd?.(released);
        onEnd = null;
    }

    // However a panic ends or steps aside, half a gesture must not carry over.
    store.subscribe((state, before) => {
        if (state.panic !== before.panic) {
            timeout.clear();
            finish(false);
        }
        if (state.panic !== before.panic || panicShows(state) !== panicShows(before)) {
            recogniser.reset();
            holdEnd.clear();
        }
    });

    function release() {
        if (get().panic?.kind === 'real') {
            coolingDown = true;
            cooldownEnd.set(ports.clock.now() + SHAKE_COOLDOWN_MS, () => (coolingDown = false));
        }
        finish(true);
        set({ panic: null });
    }

    /** Resolves to whether the gesture ended it before the time ran out. */
    function trial(panic: Panic, ms: number): Promise<boolean> {
        if (get().panic || !mayCover(get())) {
            return Promise.resolve(false);
        }
        set({ panic });
        timeout.set(ports.clock.now() + ms, () => set({ panic: null }));
        return new Promise(resolve => (onEnd = resolve));
    }

    const rehearse = () => trial({ action: 'dim', kind: 'rehearsal' }, REHEARSAL_MS);

    return {
        release,
        rehearse,
        test: () => trial({ action: get().settings.panic.action, kind: 'test' }, TEST_MS),
        start(action: PanicAction) {
            if (get().panic?.kind !== 'real' && mayCover(get())) {
                set({ panic: { action, kind: 'real' } });
            }
        },
        /** Asked at every sample, so it must not read the native clock. */
        coolingDown: () => coolingDown,
        /** Turning it on has the user perform the release gesture first. Resolves to whether it is now on. */
        async setShakeEnabled(on: boolean): Promise<boolean> {
            const enabled = on && triggerBlock(get()) === null && (await rehearse());
            if (enabled || !on) {
                storage.save('panic', { enabled });
            }
            return enabled;
        },
        onTouch(touch: Touch) {
            ports.overlay.acknowledgeTouch();
            const verdict = panicShows(get()) ? recogniser.push(touch, get().settings.panic.release) : null;
            if (verdict === 'release') {
                release();
            } else if (verdict === 'hold') {
                holdEnd.set(ports.clock.now() + LONG_PRESS_MS, release);
            } else if (verdict === 'letGo') {
                holdEnd.clear();
            }
        },
    };
}

export type PanicControl = ReturnType<typeof createPanic>;
