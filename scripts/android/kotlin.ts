/**
 * Compiles the Kotlin against React Native's sources and the generated specs, without Android's SDK. That cannot
 * succeed, so the errors are compared with a list of those that the absent SDK explains. Anything else fails: bad
 * syntax, a misspelt name, a missing argument, a wrong override of a spec. Pass --update to rewrite the list.
 */
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSpecs } from './codegen';
import { captures, conclude, emptyFolder, KOTLIN, MAIN, missing, read, readTree, ROOT } from './project';

const EXPECTED = 'scripts/android/kotlinc-expected.txt';
const REACT_JAVA = 'node_modules/react-native/ReactAndroid/src/main/java';
const REACT_KOTLIN = [
    ...['bridge', 'defaults', 'interfaces', 'module/model', 'turbomodule'],
    ...['BaseReactPackage.kt', 'ReactApplication.kt', 'ReactHost.kt', 'ReactPackage.kt'],
];
const ABOUT_A_NAME = ['UNRESOLVED_IMPORT', 'UNRESOLVED_REFERENCE', 'NOTHING_TO_OVERRIDE'];

const { stderr, error } = spawnSync(
    'kotlinc',
    [
        '-Xrender-internal-diagnostic-names',
        `-Xjava-source-roots=${REACT_JAVA},${generateSpecs()}`,
        ...['-d', emptyFolder('classes'), `${MAIN}/java`],
        ...REACT_KOTLIN.map(source => `${REACT_JAVA}/com/facebook/react/${source}`),
    ],
    { cwd: ROOT, encoding: 'utf8', maxBuffer: Infinity },
);
if (error) {
    throw error;
}

const sources = readTree(`${MAIN}/${KOTLIN}`);
const found = new Map<string, string>();
for (const [line, file = '', kind = '', text = ''] of stderr.matchAll(/sidelong\/(\S+\.kt)\S* error: \[(\w+)\](.*)/g)) {
    const [name = ''] = captures(text, /'(\w+)'/g);
    const imported = captures(sources[file] ?? '', /^import \S+\.(\w+)$/gm);
    if (kind !== 'UNRESOLVED_REFERENCE' || !imported.includes(name)) {
        found.set(`${kind} ${ABOUT_A_NAME.includes(kind) ? name : file}`, line);
    }
}

if (process.argv.includes('--update')) {
    writeFileSync(path.join(ROOT, EXPECTED), `${[...found.keys()].sort().join('\n')}\n`);
}
const expected = read(EXPECTED).trim().split('\n');
conclude('kotlinc reports only what the absent Android SDK explains', [
    ...missing(found.keys(), expected).map(key => found.get(key) ?? key),
    ...missing(expected, found.keys()).map(key => `no longer reported: ${key}`),
]);
