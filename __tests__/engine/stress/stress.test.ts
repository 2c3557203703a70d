import assert from 'node:assert/strict';
import fc from 'fast-check';
import { PACKAGES } from '../../../dev/phone';
import { EVERYTHING, newPhone, WITH_PIN } from '../phones';
import { isShortcut, play, startingSettings, steps } from './moves';
import { phoneAgreesWithEngine, protections, windowIsSafe } from './promises';
import { recovers } from './recovers';
import { createLedger, storageHoldsNoSecret, watchIntents } from './stored';
import { wordsAreTrue } from './words';

const RUNS = Number(process.env.STRESS_RUNS ?? 2000);
const SEED = Number(process.env.STRESS_SEED ?? 1);
/** Longer than a rehearsal, and than a retry after the slowest chain of stand-ins. */
const SETTLE_MS = 22_500;

/** A deadline can fall at the very end of the wait, so time goes on until the phone has stopped changing. */
async function settle(phone) {
    await phone.skip(SETTLE_MS);
    const look = () => [phone.running && phone.engineState(), phone.state.scene, phone.state.notice, phone.state.tile];
    for (let tries = 0; tries < 10; tries++) {
        const before = look();
        await phone.skip(1500);
        if (look().every((each, i) => each === before[i])) {
            return;
        }
    }
    assert.fail('the phone never settles');
}

async function run({ settings, android, granted, hasPin, sequence, lastApp }) {
    const phone = newPhone(
        { ...settings, lock: { pinSet: hasPin } },
        { android, granted, tileAdded: true, ...(hasPin && WITH_PIN) },
    );
    const ledger = createLedger();
    const intents = watchIntents(phone);
    let broken = null;
    let before = phone.state;
    phone.store.subscribe(state => {
        try {
            intents.check(state, before);
            windowIsSafe(phone);
        } catch (error) {
            broken ??= error;
        }
        before = state;
    });

    async function check() {
        await settle(phone);
        assert.ifError(broken);
        assert.deepEqual([...phone.state.misuse], []);
        storageHoldsNoSecret(phone);
        ledger.check(phone);
        if (phone.running && !phone.state.faults.events?.fail) {
            phoneAgreesWithEngine(phone);
            wordsAreTrue(phone);
        }
    }

    phone.openApp();
    await check();
    for (const { moves, gapMs } of sequence) {
        // Settings that are read late replace the defaults, whatever the command.
        const engine = phone.running && phone.engineState();
        const locked = engine && phone.state.pinDigest && engine.lock.locked && engine.storage.unreadable.length === 0;
        const held = locked && moves.every(isShortcut) && protections(phone);
        const { pid } = phone.state;
        for (const move of moves) {
            await play(phone, move, ledger, intents);
            if (gapMs !== null) {
                await phone.advance(gapMs);
            }
        }
        // A part that fails once more as it is mended waits out a second retry.
        if (moves.some(([name]) => name === 'failOnce')) {
            await phone.skip(SETTLE_MS);
        }
        await check();
        intents.expire();
        if (held && phone.state.pid === pid && phone.state.granted.includes('overlay')) {
            const now = protections(phone);
            assert.equal(
                held.find(each => !now.includes(each)),
                undefined,
                'lowered while locked',
            );
        }
    }
    await recovers(phone, lastApp);
    await check();
}

const histories = fc.record({
    settings: startingSettings,
    android: fc.constantFrom(16, 11),
    granted: fc.constantFrom(['overlay', 'post'], ['overlay', 'post', 'listener'], EVERYTHING),
    hasPin: fc.boolean(),
    sequence: steps,
    lastApp: fc.constantFrom(PACKAGES.messages, PACKAGES.bank),
});

test(
    `the engine keeps its promises through ${RUNS} random histories`,
    () => fc.assert(fc.asyncProperty(histories, run), { numRuns: RUNS, seed: SEED, includeErrorInReport: true }),
    RUNS * 300,
);
