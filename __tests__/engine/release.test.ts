import { createRecogniser } from '../../src/engine/protection/release';

const touch = (phase, t, more = {}) => ({ phase, t, x: 0, y: 0, onClose: false, ...more });

function verdict(gesture, ...touches) {
    const recogniser = createRecogniser();
    return touches.map(each => recogniser.push(each, gesture)).at(-1);
}

function doubleTap({ firstMs = 50, gapMs = 100, secondMs = 50, spread = 0, drift = 0 }) {
    const second = firstMs + gapMs;
    const taps = [touch('down', 0), touch('up', firstMs), touch('down', second, { x: spread })];
    return verdict('doubleTap', ...taps, touch('up', second + secondMs, { x: spread, y: drift }));
}

test.each([
    ['firstMs', 500],
    ['secondMs', 500],
    ['gapMs', 300],
    ['spread', 100],
    ['drift', 24],
])('a double tap may have %s of %d, and no more', (measure, limit) => {
    expect([doubleTap({ [measure]: limit }), doubleTap({ [measure]: limit + 1 })]).toEqual(['release', null]);
});

test.each([
    [touch('move', 1999), { holdMs: 1 }],
    [touch('move', 2000), 'release'],
    [touch('up', 1999), null],
    [touch('up', 2000), 'release'],
    [touch('move', 2000, { x: 24 }), 'release'],
    [touch('move', 2000, { x: 25 }), null],
    [touch('cancel', 2000), null],
])('a long press that has got to %j gives %j', (last, expected) => {
    expect(verdict('longPress', touch('down', 0), last)).toEqual(expected);
});

test.each([0, 1, 2, 3])('a double tap whose touch %d is on Close is none', onClose => {
    const touches = ['down', 'up', 'down', 'up'].map((phase, n) => touch(phase, 50 * n, { onClose: n === onClose }));
    expect(verdict('doubleTap', ...touches)).toBeNull();
});

test('a finger that was down before the panic began releases nothing', () => {
    expect(verdict('longPress', touch('move', 0), touch('up', 5000))).toBeNull();
});
