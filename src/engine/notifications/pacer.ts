import type { Context } from '../context';

/** Answers `ask` by calling `run`: at once, or when `gapMs` has passed since the last time. */
export function createPacer({ ports: { clock }, deadlines }: Context, gapMs: number, run: () => void) {
    const nextTurn = deadlines.alarm();
    let freeAt = 0;
    let waiting = false;

    function holdOff(ms: number) {
        freeAt = clock.now() + ms;
    }

    function takeTurn() {
        waiting = clock.now() < freeAt;
        if (waiting) {
            nextTurn.set(freeAt, takeTurn);
        } else {
            holdOff(gapMs);
            run();
        }
    }

    return {
        ask() {
            if (!waiting) {
                takeTurn();
            }
        },
        holdOff,
        cancel() {
            waiting = false;
            nextTurn.clear();
        },
    };
}
