import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildBundle } from './android/bundle';

/* Writes the notices for the Licences screen, from the packages that are really in the release bundle. */

interface Work {
    name: string;
    licence: string;
    text: string;
}

const read = (file: string) => readFileSync(file, 'utf8');

const CRYPTO = 'node_modules/react-native-quick-crypto/deps';
const META = read('node_modules/react-native/LICENSE');
const MIT_TERMS = META.slice(META.indexOf('Permission is hereby granted'));
const APACHE_TERMS = read('node_modules/rxjs/LICENSE.txt').split('END OF TERMS')[0]!;

/** The font and the native libraries, which Metro does not see. */
const UNBUNDLED: Work[] = [
    { name: 'Inter', licence: 'OFL-1.1', text: read('src/assets/fonts/OFL.txt') },
    { name: 'Hermes, Yoga, Fresco', licence: 'MIT', text: META },
    { name: 'AndroidX, Kotlin, OkHttp, Folly, OpenSSL, BLAKE3', licence: 'Apache-2.0', text: APACHE_TERMS },
    { name: 'ncrypto', licence: 'MIT', text: read(`${CRYPTO}/ncrypto/LICENSE`) },
    { name: 'simdutf', licence: 'MIT', text: read(`${CRYPTO}/simdutf/LICENSE-MIT`) },
];

function packageIn(folder: string): Work {
    const { name, license } = JSON.parse(read(`${folder}/package.json`)) as { name: string; license: string };
    const file = readdirSync(folder).find(each => /^licen[cs]e/i.test(each));
    if (file) {
        return { name, licence: license, text: read(`${folder}/${file}`) };
    }
    if (license !== 'MIT') {
        throw new Error(`${name} is under ${license}, but does not include its terms`);
    }
    const fromMeta = /^(@react-native\/|metro)/.test(name);
    return { name, licence: license, text: fromMeta ? META : `Copyright the authors of ${name}\n\n${MIT_TERMS}` };
}

/** Most notices differ only in their first lines, so each paragraph is kept once. */
const paragraphs: string[] = [];

const numbered = (text: string) =>
    text
        .split(/\n\s*\n/)
        .map(paragraph => paragraph.replace(/(\s|[-=]{3,})+/g, ' ').trim())
        .filter(Boolean)
        .map(paragraph =>
            paragraphs.includes(paragraph) ? paragraphs.indexOf(paragraph) : paragraphs.push(paragraph) - 1,
        );

const folders = buildBundle().sources.flatMap(source => source.match(/.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
const byName = new Map([...UNBUNDLED, ...[...new Set(folders)].map(packageIn)].map(work => [work.name, work]));
const works = [...byName.values()]
    .sort((a, b) => a.name.localeCompare(b.name, 'en'))
    .map(work => ({ ...work, text: numbered(work.text) }));

writeFileSync('src/assets/licences.json', JSON.stringify({ works, paragraphs }));
