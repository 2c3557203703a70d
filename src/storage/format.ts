import * as v from 'valibot';
import type { SettingsStore } from '../engine/ports';
import { checked, DEFAULTS, type DocumentName, type Settings } from './documents';

const FORMAT_VERSION = 1;

/** Null for text that is no JSON object. */
const Stored = v.fallback(
    v.nullable(
        v.pipe(
            v.string(),
            v.regex(/^\s*\{/),
            v.parseJson(),
            v.looseObject({ version: v.fallback(v.number(), FORMAT_VERSION) }),
        ),
    ),
    null,
);

/** Where a document's damaged text is kept. */
export const damagedKey = (name: DocumentName) => `${name}.damaged`;

/** `damaged` marks one that stands in for damaged text, and that the user has yet to set again. */
export const encode = (document: Settings[DocumentName], damaged = false) =>
    JSON.stringify({ version: FORMAT_VERSION, ...document, ...(damaged && { damaged }) });

/** Throws on a later format, so that it counts as a failed read and is left as it is. */
function fieldsOf(name: DocumentName, text: string | null) {
    const fields = v.parse(Stored, text);
    if (fields && fields.version > FORMAT_VERSION) {
        throw new Error(`The ${name} settings have format ${fields.version}; this release reads ${FORMAT_VERSION}.`);
    }
    return fields;
}

export const decode = <Name extends DocumentName>(name: Name, text: string | null) =>
    checked(name, fieldsOf(name, text) ?? {});

/** Release 1.0 stored one opacity. Pattern mode drew it as it was, and the tile and a tilt at 40 % or more. */
async function soloOpacityOf({ opacity }: Settings['pattern'], store: SettingsStore) {
    const { mode } = decode('guard', await store.get('guard'));
    return mode === 'pattern' ? opacity : Math.max(opacity, DEFAULTS.pattern.soloOpacity);
}

/** An `upgraded` document must be written back, because what it was upgraded from can change. */
export async function readDocument(name: DocumentName, store: SettingsStore) {
    const text = await store.get(name);
    const fields = fieldsOf(name, text);
    const upgraded = name === 'pattern' && fields !== null && !('soloOpacity' in fields);
    const added = upgraded && { soloOpacity: await soloOpacityOf(checked(name, fields), store) };
    const damagedText = fields ? null : text;
    return {
        document: checked(name, { ...fields, ...added }),
        upgraded,
        damaged: damagedText !== null || fields?.damaged === true,
        damagedText,
    };
}
