import { readDraft } from '../../../src/engine/time/rangeDraft';
import { parseTime, typedTime } from '../../../src/engine/time/typedTime';

const hoursOf = (text, half = null) => parseTime({ text, half }) / 60;

test.each([
    [8, ['8', '08', '800', '0800', '8:00', '8:', ' 8 ', '8h', '8am', '8 A.M.']],
    [
        8.5,
        ['8:30', '08:30', '830', '0830', '8.30', '8,30', '8 30', '8-30', '8h30', '8 : 30', '٨:٣٠', '۸۳۰', '８：３０'],
    ],
    [20.5, ['20:30', '2030', '8:30pm', '830p', '8:30\u202fPM', '20:30 pm']],
    [1.5, ['130']],
    [12, ['12', '12pm']],
    [24, ['24', '24:00']],
])('%d hours can be typed in each of its ways', (hours, texts) => {
    expect(texts.map(text => hoursOf(text))).toEqual(texts.map(() => hours));
});

test.each(['', ' ', 'soon', '25', '24:01', '8:60', '875', '8:3', '12345', '-8', '8:30:15', '1e1', '8 xm'])(
    '"%s" is no time',
    text => {
        expect(parseTime({ text, half: null })).toBeNull();
    },
);

test('the AM or PM choice counts unless the text says otherwise', () => {
    expect([hoursOf('8', 'pm'), hoursOf('0830', 'pm'), hoursOf('12', 'pm'), hoursOf('12:30', 'am')]).toEqual([
        20, 20.5, 12, 0.5,
    ]);
    expect([hoursOf('17', 'am'), hoursOf('0:30', 'pm'), hoursOf('8am', 'pm')]).toEqual([17, 0.5, 8]);
});

test.each([true, false])('every time reads back as it is written (24 hour clock: %s)', uses24Hour => {
    const minutes = Array.from({ length: 1441 }, (_, minute) => minute);
    expect(minutes.map(minute => parseTime(typedTime(minute, uses24Hour)))).toEqual(minutes);
});

const read = (start, end, days = [0]) =>
    readDraft({ days, start: { text: start, half: null }, end: { text: end, half: null } });

test.each([
    [['8', '9', []], { days: 'noDay' }],
    [['8', '0800'], { end: 'noLength' }],
    [['24', '24'], { end: 'noLength' }],
    [['24', '0'], { end: 'noLength' }],
    [['', '99'], { start: 'noTime', end: 'notATime' }],
])('the draft %j has its fault beside its field', (fields, faults) => {
    expect(read(...fields)).toMatchObject({ range: null, faults: { days: null, start: null, end: null, ...faults } });
});

test('0 to 24 is the whole day, and a start of 24 is midnight', () => {
    expect(read('0', '24').range).toEqual({ days: [0], start: 0, end: 1440 });
    expect(read('24', '6').range).toEqual({ days: [0], start: 0, end: 360 });
});
