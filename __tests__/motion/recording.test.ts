import { parseRecording } from '../../dev/motion/recording';

test.each([
    ['plain', 't,x,y,z\n0,0.1,-0.2,1\n20,0,0,0.98\n'],
    ['with a BOM and mixed line ends', '\ufefft,x,y,z\r\n0,0.1,-0.2,1\n20,0,0,0.98'],
    ['with capitals, spaces, quotes and empty rows', '\nT, X, Y, Z\n"0", 1e-1, -.2, +1\n,,,\n20,0,0,0.98\n\n'],
    ['with other columns in another order', 'z,note,y,x,t\n1,"a, b",-0.2,0.1,0\n0.98,,0,0,20'],
])('reads a recording %s', (_, text) => {
    expect(parseRecording(text)).toEqual([
        { t: 0, x: 0.1, y: -0.2, z: 1 },
        { t: 20, x: 0, y: 0, z: 0.98 },
    ]);
});

test('passes sensor faults on to the detectors', () => {
    expect(parseRecording('t,x,y,z\n40,NaN,0,1\n20,0,-Infinity,1')).toEqual([
        { t: 40, x: NaN, y: 0, z: 1 },
        { t: 20, x: 0, y: -Infinity, z: 1 },
    ]);
});

test.each([
    ['', 'line 1: expected the header'],
    ['0,0,0,1', 'line 1: expected the header'],
    ['t;x;y;z\n0;0;0;1', 'separated by commas'],
    ['t,x,y,z,z\n0,0,0,1,1', 'line 1: expected the header'],
    ['t,x,y,z\n', 'line 1: no samples'],
    ['t,x,y,z\n\n0,0,0', 'line 3: z is missing'],
    ['t,x,y,z\n0,0x1,0,1', 'line 2: x is "0x1"'],
    ['t,x,y,z\n0,0,1,0,2,1', 'line 2: 6 values'],
    ['t,x,y,z,note\n0,0,0,1,"open\n20,0,0,1,', 'line 2: Quoted field unterminated'],
    ['t,x,y,z\n0,0,0,1\n0.02,0,0,1', 'must be in milliseconds'],
    ['t,x,y,z\n0,0,0,1\n20000000,0,0,1', 'must be in milliseconds'],
    ['t,x,y,z\n0,0,0,9.81', 'must be in g'],
])('refuses %j', (text, message) => {
    expect(() => parseRecording(text)).toThrow(message);
});
