const dev = { group: ['**/dev/**'], message: 'Stand-ins are handed in by dev/main.tsx.' };
const platform = { group: ['**/platform', '**/platform/**'], message: 'Only index.js builds the real adapters.' };
const react = {
    group: ['react', 'react-native', 'react-native-*', '@react-native*/*', '@react-navigation/*', '@notifee/*'],
    message: 'The engine runs with no Activity and no React.',
};
const icons = { name: 'lucide-react-native', message: 'Import icons one by one: the barrel adds 1.8 MB.' };

const forbid = (...patterns) => ({
    '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths: [{ ...icons, allowTypeImports: true }] }],
});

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
        { files: ['src/{engine,storage,constants}/**/*.ts'], rules: forbid(dev, platform, react) },
        { files: ['{dev,e2e,bench}/**/*.{ts,tsx}'], rules: forbid(platform) },
    ],
};
