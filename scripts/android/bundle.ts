import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { emptyFolder, read, ROOT, runNode } from './project';

const MAX_MIB = 4.4;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const SHIPPED = /^(node_modules\/|src\/|index\.js$|App\.tsx$|app\.json$|package\.json$|__prelude__$)/;

interface Bundle {
    mebibytes: number;
    sources: string[];
}

/** As Gradle builds it: not minified, because Hermes does that. */
export function buildBundle(): Bundle {
    const script = path.join(emptyFolder('bundle'), 'index.android.bundle');
    runNode('react-native/cli.js', ['bundle'], {
        platform: 'android',
        dev: 'false',
        minify: 'false',
        'entry-file': 'index.js',
        'bundle-output': script,
        'sourcemap-output': `${script}.map`,
    });
    const compilers = path.join(ROOT, 'node_modules/hermes-compiler/hermesc');
    const hermesc = path.join(compilers, HERMESC[process.platform] ?? 'linux64-bin/hermesc');
    execFileSync(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', `${script}.hbc`, script]);

    const { sources } = JSON.parse(read(`${script}.map`)) as { sources: string[] };
    return {
        mebibytes: statSync(`${script}.hbc`).size / 2 ** 20,
        sources: sources.map(source => path.relative(ROOT, path.resolve(ROOT, source)).replaceAll(path.sep, '/')),
    };
}

export function checkBundle({ mebibytes, sources }: Bundle): string[] {
    const strays = sources.filter(source => !SHIPPED.test(source)).map(source => `${source} must not ship`);
    return mebibytes > MAX_MIB ? [...strays, `the bytecode is over ${MAX_MIB} MiB`] : strays;
}
