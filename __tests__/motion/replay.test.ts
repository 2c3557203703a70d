import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gravity, shakeAt } from '../../dev/motion/gestures';
import { add } from '../../src/engine/motion/vector';
import { sampled } from './signals';

const csv = motion => ['t,x,y,z', ...sampled(motion, 5000).map(({ t, x, y, z }) => [t, x, y, z])].join('\n');
const still = csv(() => gravity(25, 0));
const FILES = {
    'good/tilt.CSV': csv(t => gravity(t >= 1000 && t < 3000 ? 65 : 25, 0)),
    'good/shake/one/a.csv': csv(t => add(gravity(25, 0), shakeAt(t - 2000, t < 3000 ? 4 : 0))),
    'good/handheld/still.csv': still,
    'good/._tilt.CSV': '\0\x05\x16\x07Mac OS X',
    'good/notes.txt': 'not a recording',
    'mixed/a.csv': 't,x,y,z\n0,0,0,1\n20,0,oops,1',
    'mixed/b.csv': still,
    'empty/notes.txt': '',
};

let folder;

beforeAll(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'recordings-'));
    for (const [file, text] of Object.entries(FILES)) {
        mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
        writeFileSync(path.join(folder, file), text);
    }
});

afterAll(() => rmSync(folder, { recursive: true }));

function npmRun(script, ...args) {
    const root = path.resolve(__dirname, '../..');
    return spawnSync('npm', ['--prefix', root, 'run', '-s', script, '--', ...args], {
        cwd: folder,
        encoding: 'utf8',
        env: { ...process.env, DAYS: '1' },
    });
}

test('prints one JSON line per CSV under a folder relative to the caller, sorted by path', () => {
    const { status, stdout } = npmRun('replay', 'good');
    expect(
        stdout
            .trimEnd()
            .split('\n')
            .map(line => JSON.parse(line)),
    ).toEqual([
        { file: 'handheld/still.csv', shakes: [], tilts: [], releases: [] },
        { file: 'shake/one/a.csv', shakes: [expect.closeTo(2300, -2.5)], tilts: [], releases: [] },
        { file: 'tilt.CSV', shakes: [], tilts: [1500], releases: [3500] },
    ]);
    expect(status).toBe(0);
});

test('names a bad file and its line, replays the rest and fails', () => {
    const { status, stdout, stderr } = npmRun('replay', 'mixed');
    expect(stderr).toContain('a.csv: line 3: y is "oops"');
    expect(JSON.parse(stdout).file).toBe('b.csv');
    expect(status).toBe(1);
});

test.each([
    [[], 'Usage'],
    [['missing'], 'is not a folder'],
    [['empty'], 'holds no CSV files'],
])('refuses the arguments %j', (args, message) => {
    expect(npmRun('replay', ...args)).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining(message),
    });
});

test('the benchmark counts both shake rules, the added tilts and the synthetic days', () => {
    const { stdout } = npmRun('bench:motion', 'good');
    expect(stdout).toMatch(/^Medium +0 \/ 0 +1 \/ 1 +0 \/ 0$/m);
    expect(stdout).toMatch(/^following, 10 Hz +0 +1( +100\.0 %){2}$/m);
    expect(stdout.match(/^following, (desk|sofa|bed|walking)( +\d+( +[\d.]+ %){2}){2}$/gm)).toHaveLength(4);
});
