const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');

const dev = { group: ['**/dev/**'], message: 'Stand-ins are handed in by dev/main.tsx.' };
const platform = { group: ['**/platform', '**/platform/**'], message: 'Only index.js builds the real adapters.' };
const react = {
    group: ['react', 'react-native', 'react-native-*', '@react-native*/*', '@react-navigation/*', '@notifee/*'],
    message: 'The engine runs with no Activity and no React.',
};
const icons = { name: 'lucide-react-native', message: 'Import icons one by one: the barrel adds 1.8 MB.' };

/** Each ban has a `group` of patterns or one exact `name`. */
const forbid = (...bans) => ({
    '@typescript-eslint/no-restricted-imports': [
        'error',
        {
            patterns: bans.filter(ban => ban.group),
            paths: [{ ...icons, allowTypeImports: true }, ...bans.filter(ban => ban.name)],
        },
    ],
});

/** Each folder may import values only from those before it, so no two import each other's. Types may go either way. */
const SOURCE_ORDER = [
    'assets',
    'theme',
    'storage',
    'constants',
    'engine',
    'context',
    'hooks',
    'components',
    'screens',
    'navigation',
];
const ENGINE_ORDER = ['apps', 'motion', 'time', 'inputs', 'protection', 'lock', 'notifications', 'outputs'];
const WITHOUT_REACT = ['storage', 'constants', 'engine'];

const typesOnly = { allowTypeImports: true, message: 'That would let two folders import each other.' };
const laterThan = (folder, order) =>
    order.slice(order.indexOf(folder) + 1).map(later => ({ ...typesOnly, group: [`../**/${later}`] }));
const entries = path => readdirSync(join(__dirname, path), { withFileTypes: true });

for (const [path, order] of [
    ['src', [...SOURCE_ORDER, 'platform']],
    ['src/engine', ENGINE_ORDER],
]) {
    const unplaced = entries(path).find(entry => entry.isDirectory() && !order.includes(entry.name));
    if (unplaced) {
        throw new Error(`Give ${path}/${unplaced.name} its place in the order of imports.`);
    }
}

/** The files at the engine's root put its folders together. */
const rootFiles = entries('src/engine')
    .filter(entry => entry.isFile())
    .map(({ name }) => parse(name).name);
const engineRoot = [
    { ...typesOnly, group: rootFiles.flatMap(name => [`../${name}`, `../../${name}`]) },
    ...['..', '../..'].map(name => ({ ...typesOnly, name })),
];

const sourceRules = folder => [
    dev,
    platform,
    ...(WITHOUT_REACT.includes(folder) ? [react] : []),
    ...laterThan(folder, SOURCE_ORDER),
];

module.exports = {
    root: true,
    extends: '@react-native',
    plugins: ['@typescript-eslint'],
    ignorePatterns: ['/android/', 'build/', 'test-results/', 'playwright-report/'],
    rules: { 'no-console': 'error' },
    overrides: [
        {
            files: ['*.ts', '*.tsx', '*.mts'],
            parser: '@typescript-eslint/parser',
            rules: { '@typescript-eslint/no-explicit-any': 'error' },
        },
        { files: ['App.tsx', 'src/**/*.{ts,tsx}'], rules: forbid(dev, platform) },
        { files: ['index.js', 'src/platform/**/*.{ts,tsx}'], rules: forbid(dev) },
        ...SOURCE_ORDER.map(folder => ({
            files: [`src/${folder}/**/*.{ts,tsx}`],
            rules: forbid(...sourceRules(folder)),
        })),
        ...ENGINE_ORDER.map(folder => ({
            files: [`src/engine/${folder}/**/*.ts`],
            rules: forbid(...sourceRules('engine'), ...laterThan(folder, ENGINE_ORDER), ...engineRoot),
        })),
        { files: ['{dev,e2e,bench}/**/*.{ts,tsx}'], rules: forbid(platform) },
    ],
};
