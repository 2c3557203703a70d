import type { Context } from '../context';
import type { Proof, WriteLock } from './state';

const PROOF_MS = 60_000;

/** `busy`: an earlier change has not finished. */
export type Refusal = 'needsProof' | 'busy';

/** The one gate before anything that weakens the lock. An open Sidelong is not enough: each change spends a proof. */
export function createProof({ get, deadlines, ports }: Context, write: WriteLock) {
    const expiry = deadlines.alarm();
    let until = 0;
    let changing = false;

    function end() {
        expiry.clear();
        write({ proof: null });
    }

    return {
        end,
        grant(proof: Proof) {
            until = ports.clock.now() + PROOF_MS;
            expiry.set(until, end);
            write({ proof });
        },
        /** A change that ends in `error` can be tried again for the rest of the proof's time. */
        async spendOn<Result>(change: () => Promise<Result>, accepted: Proof[] = ['pin']): Promise<Result | Refusal> {
            const { hasPin, locked, proof } = get().lock;
            if (changing) {
                return 'busy';
            }
            if ((hasPin || locked) && !(proof && accepted.includes(proof))) {
                return 'needsProof';
            }
            changing = true;
            expiry.clear();
            const result = await change().finally(() => (changing = false));
            if (result === 'error' && proof) {
                expiry.set(until, end);
            } else {
                end();
            }
            return result;
        },
    };
}
