import fc from 'fast-check';
import { DEFAULTS, DOCUMENT_NAMES } from '../../src/storage/documents';
import { decode, encode } from '../../src/storage/format';
import FORMAT_1 from './format-1.json';

const read = (name, fields) => decode(name, JSON.stringify(fields));

describe.each(DOCUMENT_NAMES)('the %s document', name => {
    const { version, ...fields } = FORMAT_1[name];

    test('of format 1 opens whole, and is written back the same', () => {
        expect(read(name, FORMAT_1[name])).toEqual(fields);
        expect(JSON.parse(encode(fields))).toEqual({ version, ...fields });
    });

    test.each(Object.keys(fields))('loses only %s when that is bad or missing', field => {
        expect(fields[field]).not.toEqual(DEFAULTS[name][field]);
        for (const bad of ['nonsense', -1e6, null, undefined]) {
            expect(read(name, { ...fields, [field]: bad })).toEqual({ ...fields, [field]: DEFAULTS[name][field] });
        }
    });

    test('reads as defaults when it is no JSON object', () => {
        for (const text of [null, '', '{"version":1,', 'null', '7', '[]']) {
            expect(decode(name, text)).toEqual(DEFAULTS[name]);
        }
    });

    test('reads any fields at all as something that survives another write', () => {
        const anything = fc.dictionary(fc.constantFrom(...Object.keys(fields)), fc.jsonValue());
        fc.assert(
            fc.property(anything, junk => {
                expect(decode(name, encode(read(name, junk)))).toEqual(read(name, junk));
            }),
            { seed: 1 },
        );
    });
});

test.each([91, 60.5])('an intensity of %d falls back', intensity => {
    expect(read('dim', { intensity }).intensity).toBe(DEFAULTS.dim.intensity);
});

test("one app's bad rule is dropped alone", () => {
    expect(read('appRules', { rules: { 'a.b': 'always', 'c.d': 'maybe' } })).toEqual({ rules: { 'a.b': 'always' } });
});

test('a later format is refused', () => {
    expect(() => read('dim', { version: 2 })).toThrow('format 2');
});
