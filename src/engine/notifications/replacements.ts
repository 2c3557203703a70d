import { REPLACEMENT_TITLE } from '../../constants/notifications';
import type { Context } from '../context';
import type { Replacement } from '../ports';

/** Android keeps as few as 25 notifications from one app, and drops posts past five a second. */
const SLOTS = 20;
const POST_GAP_MS = 500;

/** Keeps one "New notification" for each source app, posted no faster than Android accepts. */
export function createReplacements({ ports, deadlines, report }: Context) {
    /** By package, least recently used first. */
    const slots = new Map<string, number>();
    const queued = new Map<number, Replacement>();
    const nextTurn = deadlines.alarm();
    let freeAt = 0;

    function slotFor(packageName: string): number {
        const [oldest = packageName] = slots.keys();
        const owner = slots.has(packageName) || slots.size < SLOTS ? packageName : oldest;
        const slot = slots.get(owner) ?? slots.size;
        slots.delete(owner);
        slots.set(packageName, slot);
        return slot;
    }

    function postNext() {
        const [next] = queued.values();
        if (next) {
            queued.delete(next.slot);
            freeAt = ports.clock.now() + POST_GAP_MS;
            ports.gate.post(next).catch(report);
        }
        if (queued.size > 0) {
            nextTurn.set(freeAt, postNext);
        }
    }

    return {
        add(key: string, packageName: string) {
            const slot = slotFor(packageName);
            const idle = queued.size === 0;
            queued.set(slot, { slot, key, packageName, title: REPLACEMENT_TITLE });
            if (idle && ports.clock.now() >= freeAt) {
                postNext();
            } else if (idle) {
                nextTurn.set(freeAt, postNext);
            }
        },
        clear() {
            nextTurn.clear();
            queued.clear();
            slots.clear();
            ports.gate.clearReplacements().catch(report);
        },
    };
}
