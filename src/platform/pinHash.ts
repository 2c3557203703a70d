import * as v from 'valibot';

const DIGEST = 'sha256';
const ROUNDS = 600_000;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

const hex = (bytes: number) => v.pipe(v.string(), v.hexadecimal(), v.length(bytes * 2));

/** The parameters are stored with the hash, so that raising them later locks nobody out. */
const PinRecord = v.object({
    digest: v.literal(DIGEST),
    rounds: v.number(),
    salt: hex(SALT_BYTES),
    hash: hex(HASH_BYTES),
});

/** Required on first use: it is large, and a start from the tile never needs it. */
const crypto = (): typeof import('react-native-quick-crypto') => require('react-native-quick-crypto');

function derive(pin: string, salt: string, rounds: number): Promise<string> {
    const { Buffer, pbkdf2 } = crypto();
    return new Promise((resolve, reject) => {
        pbkdf2(pin, Buffer.from(salt, 'hex'), rounds, HASH_BYTES, DIGEST, (error, key) =>
            key ? resolve(key.toString('hex')) : reject(error),
        );
    });
}

export async function hashPin(pin: string): Promise<string> {
    const salt = crypto().randomBytes(SALT_BYTES).toString('hex');
    return JSON.stringify({ digest: DIGEST, rounds: ROUNDS, salt, hash: await derive(pin, salt, ROUNDS) });
}

/** Rejects when the record is damaged, which is not the same as a wrong PIN. */
export async function matchesPin(pin: string, record: string): Promise<boolean> {
    const { rounds, salt, hash } = v.parse(PinRecord, JSON.parse(record));
    const { Buffer, timingSafeEqual } = crypto();
    return timingSafeEqual(Buffer.from(await derive(pin, salt, rounds), 'hex'), Buffer.from(hash, 'hex'));
}
