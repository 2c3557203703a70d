import assert from 'node:assert/strict';
import { TEST_PIN } from '../../../dev/phone';
import { decode } from '../../../src/storage/format';
import { SECRET_TEXT } from './moves';

/* What must hold of storage. */

export const storedFields = (stored, name) => JSON.parse(stored[name] ?? '{}');

/** What the user has switched on, in each document. */
const INTENTS = {
    guard: ({ guardEnabled = false, layer = null }) => [guardEnabled, layer],
    tilt: ({ enabled = false }) => enabled,
    panic: ({ enabled = false }) => enabled,
    snooze: ({ until = null }) => until,
    schedule: ({ ranges = [] }) => ranges,
    appRules: ({ rules = {} }) => rules,
    notifications: ({ filterEnabled = false }) => filterEnabled,
};

/** Stored intent changes only by a command given to the process that is running, or by the loss of the permission. */
export function watchIntents(phone) {
    const allowed = new Set();
    return {
        allow: (names = []) => names.forEach(name => allowed.add(name)),
        /** Checked at every change. */
        check(state, before) {
            if (state.pid === null && before.pid !== null && !state.afterUnlock) {
                allowed.clear();
            }
            if (!state.granted.includes('overlay') || !before.granted.includes('overlay')) {
                allowed.add('guard');
            }
            for (const name of state.stored === before.stored ? [] : Object.keys(INTENTS)) {
                if (state.stored[name] !== before.stored[name] && !allowed.has(name)) {
                    const [now, was] = [state, before].map(({ stored }) => INTENTS[name](storedFields(stored, name)));
                    assert.deepEqual(now, was, `the stored ${name} changed unasked`);
                }
            }
        },
        /** Once a step has settled, its commands excuse nothing more, unless something is holding them up. */
        expire() {
            const { faults, afterUnlock } = phone.state;
            const storage = phone.running && phone.engineState().storage;
            const mayBeUnwritten = storage && (storage.saveFailed || storage.unreadable.length > 0);
            if (!mayBeUnwritten && !afterUnlock && !faults.events?.fail) {
                allowed.clear();
            }
        },
    };
}

export function storageHoldsNoSecret(phone) {
    const stored = Object.values(phone.state.stored).join();
    assert(!stored.includes(SECRET_TEXT) && !new RegExp(`\\b${TEST_PIN}\\b`).test(stored), 'a secret is in storage');
}

/** Follows one field: storage must hold its last acknowledged value, or one asked for since. */
export function createLedger() {
    const asked = [];
    let acknowledged = null;
    let resets = 0;
    let lastReset = 0;
    return {
        track(value, saving) {
            const index = asked.push(value) - 1;
            const clean = resets === 0;
            saving.then(saved => (acknowledged = saved && clean && index >= lastReset ? index : acknowledged));
        },
        trackReset(resetting) {
            [acknowledged, lastReset] = [null, asked.length];
            resets++;
            resetting.then(() => resets--);
        },
        check(phone) {
            const { bandHeight } = decode('cover', phone.state.stored.cover ?? null);
            assert(acknowledged === null || asked.includes(bandHeight, acknowledged), 'an acknowledged write is lost');
        },
    };
}
