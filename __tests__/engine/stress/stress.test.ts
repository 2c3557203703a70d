import assert from 'node:assert/strict';
import fc from 'fast-check';
import { EVERYTHING, newPhone, WITH_PIN } from '../phones';
import { isShortcut, play, startingSettings, steps } from './moves';
import { createLedger, phoneAgreesWithEngine, protections, storageHoldsNoSecret, windowIsSafe } from './promises';

const RUNS = Number(process.env.STRESS_RUNS ?? 2000);
const SEED = Number(process.env.STRESS_SEED ?? 1);
/** Longer than a rehearsal, and than a retry after the slowest chain of stand-ins. */
const SETTLE_MS = 18_500;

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

async function run(settings, android, granted, hasPin, sequence) {
    const phone = newPhone(
        { ...settings, lock: { pinSet: hasPin } },
        { android, granted, tileAdded: true, ...(hasPin && WITH_PIN) },
    );
    const ledger = createLedger();
    let unsafe = null;
    phone.store.subscribe(() => {
        try {
            windowIsSafe(phone);
        } catch (error) {
            unsafe ??= error;
        }
    });
    phone.openApp();
    await settle(phone);

    for (const { moves, gapMs } of sequence) {
        // Settings that are read late replace the defaults, whatever the command.
        const locked = phone.running && phone.engineState().lock.locked && !phone.engineState().storage.unreadable[0];
        const held = locked && moves.every(isShortcut) && protections(phone);
        const { pid } = phone.state;
        for (const move of moves) {
            await play(phone, move, ledger);
            if (gapMs !== null) {
                await phone.advance(gapMs);
            }
        }
        await settle(phone);

        assert.ifError(unsafe);
        assert.deepEqual([...phone.state.misuse], []);
        phoneAgreesWithEngine(phone);
        storageHoldsNoSecret(phone);
        ledger.check(phone);
        // Android refusing or crashing the service is not the command's doing.
        if (held && phone.state.pid === pid && phone.engineState().haltedUntil === null) {
            // Opening the lock screen leaves the private app.
            const now = [...protections(phone), phone.status.app === 'visible' && 'private app'];
            assert.deepEqual(
                held.filter(each => !now.includes(each)),
                [],
            );
        }
    }
}

test(
    `the engine keeps its promises through ${RUNS} random sequences`,
    async () => {
        const granted = fc.constantFrom(['overlay', 'post'], ['overlay', 'post', 'listener'], EVERYTHING);
        const property = fc.asyncProperty(startingSettings, fc.constantFrom(16, 11), granted, fc.boolean(), steps, run);
        await fc.assert(property, { numRuns: RUNS, seed: SEED, includeErrorInReport: true });
    },
    RUNS * 300,
);
