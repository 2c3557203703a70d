import { parseRecording } from '../../dev/motion/recording';

test.each([
    ['plain', 't,x,y,z\n0,0.1,-0.2,1\n20,0,0,0.98\n'],
    ['with a BOM and mixed line ends', '\ufefft,x,y,z\r\n0,0.1,-0.2,1\n20,0,0,0.98'],
    ['with capitals, spaces, quotes and empty rows', '\nT, X, Y, Z\n"0", 1e-1, -.2, +1\n,,,\n20,0,0,0.98\n\n'],
    ['with other columns in another order', 'z,note,y,x,t\n1,"a, b",-0.2,0.1,0\n0.98,,0,0,20'],
    ['with semicolons', 't;x;y;z\n0;0.1;-0.2;1\n20;0;0;0.98'],
    ['with tabs', 't\tx\ty\tz\n0\t0.1\t-0.2\t1\n20\t0\t0\t0.98'],
    ['with decimal commas', 't;x;y;z\n0;0,1;−0,2;1\n20;0;0;0,98'],
    ['with quoted decimal commas', 't,x,y,z\n0,"0,1","-0,2",1\n20,0,0,"0,98"'],
    ['with a sep= line', 'sep=;\nt;x;y;z\n0;0.1;-0.2;1\n20;0;0;0.98'],
    ['with a title', 'Take 1, at the desk; Monday\n\nt,x,y,z\n0,0.1,-0.2,1\n20,0,0,0.98'],
    ['with units in its header', 't (ms),x [g],y_g,Z(G)\n0,0.1,-0.2,1\n20,0,0,0.98'],
    ['that says it is in seconds', 't (s),x,y,z\n0,0.1,-0.2,1\n0.02,0,0,0.98'],
    ['with the newest row first', 't,x,y,z\n20,0,0,0.98\n0,0.1,-0.2,1'],
])('reads a recording %s', (_, text) => {
    expect(parseRecording(text)).toEqual([
        { t: 0, x: 0.1, y: -0.2, z: 1 },
        { t: 20, x: 0, y: 0, z: 0.98 },
    ]);
});

test('converts m/s² when the header names it', () => {
    expect(parseRecording('t,x (m/s²),y (m/s^2),z (m/s²)\n0,0,0,9.80665')[0].z).toBeCloseTo(1);
});

test('passes sensor faults on to the detectors', () => {
    expect(parseRecording('t,x,y,z\n0,NaN,0,1\n20,0,-Infinity,1')).toEqual([
        { t: 0, x: NaN, y: 0, z: 1 },
        { t: 20, x: 0, y: -Infinity, z: 1 },
    ]);
});

const timed = (...times) => ['t,x,y,z', ...times.map(t => `${t},0,0,1`)].join('\n');

test('passes on a clock that was set back once, and a repeated time', () => {
    const times = [100, 120, 120, 140, 0, 20];
    expect(parseRecording(timed(...times)).map(({ t }) => t)).toEqual(times);
});

test.each([
    ['', 'the file is empty'],
    ['0,0,0,1', 'no row names the columns t, x, y and z'],
    ['time,ax,ay,az\n0,0,0,1', 'the file begins "time,ax'],
    ['t,x,y,z,z\n0,0,0,1,1', 'line 1: 2 columns are named z'],
    ['t (min),x,y,z\n0,0,0,1', 'line 1: the unit of "t (min)"'],
    ['t,x,y,z\n', 'line 1: no samples'],
    ['Title\nt,x,y,z\n\n0,0,0', 'line 4: z is missing'],
    ['t,x,y,z\n0,0x1,0,1', 'line 2: x is "0x1"'],
    ['t,x,y,z\n0,0,1,0,2,1', 'line 2: 6 values under a header of 4. Decimal commas'],
    ['t,x,y,z\n980,0,0,0.98\n"1,000",0,0,1', 'line 3: t is "1,000"'],
    ['t,x,y,z,note\n0,0,0,1,"open\n20,0,0,1,', 'line 2: Quoted field unterminated'],
    [timed(0, 0.02), 'looks like seconds'],
    [timed(0, 20_000_000), 'must be in milliseconds'],
    [timed(0, 1000), 'at most 280 ms apart'],
    [timed(...Array(4).fill('1.76723E+12')), 'it has been rounded'],
    [timed(0, 0, 0, 1, 1, 1), 'it has been rounded'],
    [timed(0, 100, 1000, 120, 1200, 140, 1400), 'sort the rows by t'],
    ['t,x,y,z\n0,0,0,9.81', 'must be in g'],
    ['t,x,y,z\n0,0,0,0.01', 'with gravity included'],
])('refuses %j', (text, message) => {
    expect(() => parseRecording(text)).toThrow(message);
});
