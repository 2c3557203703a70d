import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const MAIN = 'android/app/src/main';
export const KOTLIN = 'java/app/sidelong';

/** Text by relative path. The checks take this and not a folder, so that their tests can hand them faults. */
export type Files = Record<string, string>;

export const read = (file: string) => readFileSync(path.resolve(ROOT, file), 'utf8');

export function readTree(folder: string): Files {
    const base = path.resolve(ROOT, folder);
    const names = readdirSync(base, { recursive: true, encoding: 'utf8' });
    return Object.fromEntries(
        names
            .filter(name => statSync(path.join(base, name)).isFile())
            .map(name => [name.replaceAll(path.sep, '/'), read(path.join(base, name))]),
    );
}

export function emptyFolder(name: string): string {
    const folder = path.join(ROOT, 'build/android', name);
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    return folder;
}

export function runNode(script: string, args: string[], options: Record<string, string>) {
    const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    execFileSync(process.execPath, [path.join('node_modules', script), ...args, ...flags], { cwd: ROOT });
}

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(match => match[1] ?? '');

export function missing(wanted: Iterable<string>, present: Iterable<string>): string[] {
    const known = new Set(present);
    return [...new Set(wanted)].filter(item => !known.has(item));
}

export function conclude(title: string, problems: string[]) {
    const lines = [`${problems.length > 0 ? 'FAIL' : 'ok  '} ${title}`, ...problems.map(line => `       ${line}`)];
    process.stdout.write(`${lines.join('\n')}\n`);
    if (problems.length > 0) {
        process.exitCode = 1;
    }
}
