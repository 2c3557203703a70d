import fc from 'fast-check';
import { DEFAULTS, DOCUMENT_NAMES } from '../../src/storage/documents';
import { decode, encode, readDocument } from '../../src/storage/format';
import { openPhone } from '../engine/phones';
import RELEASE_1_1 from './format-1-release-1.1.json';
import RELEASE_1_0 from './format-1.json';

const read = (name, fields) => decode(name, JSON.stringify(fields));

describe.each(DOCUMENT_NAMES)('the %s document', name => {
    const { version, ...fields } = RELEASE_1_1[name];

    test('of this release opens whole, and is written back the same', () => {
        expect(read(name, RELEASE_1_1[name])).toEqual(fields);
        expect(JSON.parse(encode(fields))).toEqual({ version, ...fields });
    });

    test.each(Object.keys(fields))('loses only %s when that is bad or missing', field => {
        expect(fields[field]).not.toEqual(DEFAULTS[name][field]);
        // Null is a value of `hidingSince`, and not its default.
        for (const bad of ['nonsense', -1e6, undefined, field === 'hidingSince' ? {} : null]) {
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

describe('what release 1.0 stored', () => {
    test.each(Object.entries(RELEASE_1_0))(
        'opens whole, and loses nothing when written back: %s',
        async (name, stored) => {
            const { document, damaged } = await readDocument(name, {
                get: async key => JSON.stringify(RELEASE_1_0[key]),
            });
            expect([JSON.parse(encode(document)), damaged]).toMatchObject([stored, false]);
        },
    );

    test.each([
        ['pattern', 8, 8],
        ['both', 8, 40],
        ['dim', 55, 55],
    ])(
        'in mode %s at opacity %d gives a pattern alone %d, whatever the mode becomes',
        async (mode, opacity, soloOpacity) => {
            const phone = await openPhone({ guard: { mode }, pattern: { opacity } });
            await phone.act(() => phone.app.guard.setMode(mode === 'pattern' ? 'both' : 'pattern'));
            await phone.restart();
            expect(phone.engineState().settings.pattern).toMatchObject({ opacity, soloOpacity });
        },
    );

    test('a start that it left unconfirmed is made all the same', async () => {
        const phone = await openPhone({ guard: { guardEnabled: true, startUnconfirmed: true } });
        expect(phone.state.notice.title).toBe('Screen Guard is on');
    });

    test('a guard that it switched off after a refusal can be turned on again', async () => {
        const phone = await openPhone({ guard: { stopReason: 'service' } });
        await phone.act(() => phone.app.send('restore'));
        expect(phone.storedDocument('guard')).toMatchObject({ guardEnabled: true, stopReason: null });
    });
});

test.each([91, 60.5])('an intensity of %d falls back', intensity => {
    expect(read('dim', { intensity }).intensity).toBe(DEFAULTS.dim.intensity);
});

test("one app's bad rule is dropped alone", () => {
    expect(read('appRules', { rules: { 'a.b': 'always', 'c.d': 'maybe' } }).rules).toEqual({ 'a.b': 'always' });
});

test('a later format is refused', () => {
    expect(() => read('dim', { version: 2 })).toThrow('format 2');
});
