import type { Rotation, SensorSample } from '../../src/engine/motion/sample';
import { add } from '../../src/engine/motion/vector';
import { ease, gravity, turn, withFootsteps } from './gestures';

/* Invented days of phone use, for the benchmark. Every number here is a guess at how people behave, not a measurement. */

type Range = [number, number];

interface Posture {
    pitch: Range;
    roll: Range;
}

const inHand = (...pitch: Range): Posture => ({ pitch, roll: [-10, 10] });
const TABLE: Posture = { pitch: [0, 3], roll: [-1, 1] };
const ON_ONES_SIDE: Posture = { pitch: [0, 25], roll: [70, 110] };

/** Each unlock draws one posture. `wander` is how far the hand strays from it, in degrees. */
const PLACES = {
    desk: { postures: [TABLE, inHand(15, 40), inHand(30, 60)], wander: 3, walks: false },
    sofa: { postures: [inHand(15, 45), inHand(35, 65), inHand(55, 90)], wander: 5, walks: false },
    bed: { postures: [inHand(55, 90), inHand(95, 150), ON_ONES_SIDE], wander: 5, walks: false },
    walking: { postures: [inHand(10, 35), inHand(25, 55)], wander: 5, walks: true },
};

export type Place = keyof typeof PLACES;
export const PLACE_NAMES = Object.keys(PLACES) as Place[];

const UNLOCKS_A_DAY = 40;
const SAMPLE_MS = 100;

/** From one unlock to the next lock. */
export interface Spell {
    samples: SensorSample[];
    touches: number[];
    rotationAt(t: number): Rotation;
    /** The reader stays in one posture, after picking the phone up if it lay on the table. */
    keepsPosture: boolean;
    /** The phone is neither on the table, where raising it is a pick-up, nor on its side, where gravity shows no pitch. */
    heldUpAt(t: number): boolean;
}

/** The hand goes to this pose from `at`, taking `ms`. `wheel` is its turn towards landscape. */
interface Move {
    at: number;
    ms: number;
    pitch: number;
    roll: number;
    wheel: Rotation;
    posture: Posture;
}

/** The Park-Miller generator, so that a seed always gives the same day. */
function randomFrom(seed: number) {
    let state = (seed * 2_654_435_761) % 2_147_483_647 || 1;
    return (min = 0, max = 1) => {
        state = (state * 48_271) % 2_147_483_647;
        return min + ((max - min) * state) / 2_147_483_647;
    };
}

const begunBy = <Event extends { at: number }>(events: Event[], t: number) => events.filter(({ at }) => at <= t);

type Random = ReturnType<typeof randomFrom>;

function planMoves(postures: Posture[], ms: number, random: Random) {
    const anyPosture = () => {
        const posture = postures[Math.floor(random(0, postures.length))]!;
        return { pitch: random(...posture.pitch), roll: random(...posture.roll), posture };
    };
    const first: Move = { ...anyPosture(), wheel: 0, at: 0, ms: random(300, 1500) };
    // A phone in the hand is still on its way up when it unlocks.
    const moves = [{ ...first, pitch: first.pitch - (first.posture === TABLE ? 0 : random(0, 50)) }, first];
    const rotations: { at: number; rotation: Rotation }[] = [];
    let at = random(3000, 30_000);
    while (at < ms) {
        const last = { ...moves.at(-1)!, at, ms: random(600, 2500) };
        const choice = random();
        if (last.posture === TABLE || choice < 0.1) {
            moves.push({ ...last, ...anyPosture() });
        } else if (choice < 0.2 && Math.abs(last.roll) < 45) {
            const wheel = last.wheel === 0 ? 90 : 0;
            moves.push({ ...last, wheel, ms: random(500, 1200), pitch: last.pitch + random(-15, 15) });
            // Either an app rotates the display and the hand follows, or Android follows the hand.
            rotations.push({ at: at + (random() < 0.5 ? -random(500, 2500) : random(1000, 1600)), rotation: wheel });
        } else {
            moves.push({ ...last, pitch: last.pitch + random(-15, 15) });
        }
        at += random(8000, 40_000);
    }
    return { moves, rotations };
}

function spellAt(place: Place, random: Random): Spell {
    const { postures, wander, walks } = PLACES[place];
    const ms = 10_000 * 24 ** random();
    const { moves, rotations } = planMoves(postures, ms, random);
    const stepHz = random(1.6, 2.2);
    const [slow, quick] = [random(1500, 4000), random(300, 700)];

    const samples = Array.from({ length: Math.floor(ms / SAMPLE_MS) }, (_, index) => {
        const t = Math.round(index * SAMPLE_MS + random(0, 10));
        const current = begunBy(moves, t).length - 1;
        const [from, to] = [moves[current - 1]!, moves[current]!];
        const part = ease(t, to.at, to.ms);
        const now = (key: 'pitch' | 'roll' | 'wheel') => from[key] + (to[key] - from[key]) * part;
        const held = (from.posture === TABLE ? 0 : 1 - part) + (to.posture === TABLE ? 0 : part);
        const stray = held * wander * (0.75 * Math.sin(t / slow) + 0.25 * Math.sin(t / quick));
        const still = turn(gravity(now('pitch') + stray, now('roll') + stray / 2), now('wheel'));
        const noise = { x: random(-1, 1), y: random(-1, 1), z: random(-1, 1) };
        const noiseG = 0.004 + held * (part < 1 ? 0.12 : 0.03);
        return { ...add(walks ? withFootsteps(still, t, stepHz) : still, noise, noiseG), t };
    });
    const touches = Array.from({ length: Math.round(ms / 2000) }, () => random(1000, ms));
    return {
        samples,
        touches,
        rotationAt: t => begunBy(rotations, t).at(-1)?.rotation ?? 0,
        keepsPosture: moves.every(({ posture }, index) =>
            [posture, TABLE, undefined].includes(moves[index - 1]?.posture),
        ),
        heldUpAt: t => ![TABLE, ON_ONES_SIDE].includes(begunBy(moves, t).at(-1)!.posture),
    };
}

/** Nobody in it tilts the phone on purpose, or reacts to a cover. */
export function syntheticDay(place: Place, seed: number): Spell[] {
    const random = randomFrom(seed * PLACE_NAMES.length + PLACE_NAMES.indexOf(place));
    return Array.from({ length: UNLOCKS_A_DAY }, () => spellAt(place, random));
}
