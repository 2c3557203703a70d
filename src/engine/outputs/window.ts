import equal from 'fast-deep-equal';
import type { Context } from '../context';
import { type Cover, NO_COVER } from '../protection/cover';
import type { Recorder } from './outcome';
import { createOutput } from './output';
import { clearScene, holdsTouches } from './scene/build';
import type { Scene } from './scene/types';

/** A Scene, and the cover that it stands for. */
interface Drawing {
    scene: Scene | null;
    cover: Cover;
}

/** Puts Scenes on the screen, and records which cover is really there. */
export function createWindowOutput({ get, ports, report }: Context, record: Recorder) {
    /** The last Scene sent and not hidden since. After a failure, it is in doubt what has become of it. */
    let sent: Scene | null = null;
    let inDoubt = false;

    async function show(scene: Scene) {
        const before = sent;
        sent = scene;
        try {
            await ports.overlay.show(scene);
        } catch (error) {
            // A refusal leaves nothing, except the ordinary window that Full cover was to replace.
            sent = scene.host === 'accessibility' && before?.host === 'overlay' ? before : null;
            record(sent ? {} : { shown: NO_COVER });
            throw error;
        }
    }

    async function hide() {
        try {
            await ports.overlay.hide();
        } catch (error) {
            // Whether it succeeds or fails, showing something else ends a window's hold on the phone.
            if (sent && holdsTouches(sent)) {
                await ports.overlay.show({ ...clearScene(get()), host: sent.host }).catch(report);
                record({ shown: NO_COVER });
            }
            throw error;
        }
        sent = null;
        record({ patternPlacing: get().outcome.patternPlacing + 1 });
    }

    async function apply({ scene, cover }: Drawing) {
        if (inDoubt || !equal(scene, sent)) {
            inDoubt = false;
            await (scene ? show(scene) : hide());
        }
        const { shown, fallback } = get().outcome;
        if (cover.reason === 'tilt' && !['tilt', 'panic'].includes(shown.reason)) {
            ports.phone.haptic();
        }
        record({ shown: cover }, scene && !cover.profile ? { show: false } : { show: false, hide: false });
        if (scene?.host !== 'overlay') {
            record({ fallback: false }, { fullCoverWindow: false });
        } else if (fallback && cover.profile) {
            record({}, { fullCoverWindow: get().phone.fullCover });
        }
    }

    function onFailure(error: unknown, { scene, cover }: Drawing) {
        report(error);
        inDoubt = true;
        const covers = cover.profile !== null;
        if (scene?.host === 'accessibility') {
            record({ fallback: true }, { fullCoverWindow: covers && get().phone.fullCover });
        } else if (scene && !covers) {
            // A clear window comes and goes with each try at the service. A failure that did so too would hurry the tries.
            record({ shown: cover }, { show: false });
        } else {
            record({}, { show: covers, hide: !covers });
        }
    }

    const output = createOutput<Drawing>({ apply, onFailure });
    return {
        ...output,
        /** The phone has taken the windows away by itself. */
        forget() {
            inDoubt = true;
            output.forget();
            record({ shown: NO_COVER });
        },
        isOnFullCover: () => sent?.host === 'accessibility',
    };
}
