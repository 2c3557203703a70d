import * as v from 'valibot';
import { checked, type DocumentName, type Settings } from './documents';

const FORMAT_VERSION = 1;

/** Text that is no JSON object has nothing left to save, so it reads as an empty one. */
const Stored = v.fallback(
    v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.fallback(v.number(), FORMAT_VERSION) })),
    { version: FORMAT_VERSION },
);

export const encode = (document: Settings[DocumentName]) => JSON.stringify({ version: FORMAT_VERSION, ...document });

/** Throws on a later format, so that it counts as a failed read and is left as it is. */
export function decode<Name extends DocumentName>(name: Name, text: string | null): Settings[Name] {
    const fields = v.parse(Stored, text);
    if (fields.version > FORMAT_VERSION) {
        throw new Error(`The ${name} settings have format ${fields.version}; this release reads ${FORMAT_VERSION}.`);
    }
    return checked(name, fields);
}
