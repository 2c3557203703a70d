const transformed = [
    '(jest-)?react-native.*',
    '@react-native.*',
    '@react-navigation',
    '@notifee',
    '@shopify',
    'lucide-react-native',
    'standard-navigation',
];

module.exports = {
    // With a cold cache, a test can spend a minute transforming React Native.
    testTimeout: 180_000,
    projects: [
        {
            displayName: 'logic',
            testMatch: ['<rootDir>/__tests__/{engine,storage,motion,simulator,android}/**/*.test.ts'],
        },
        {
            displayName: 'native',
            preset: '@react-native/jest-preset',
            haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
            testMatch: ['<rootDir>/__tests__/{platform,screens}/**/*.test.{ts,tsx}'],
            resolver: 'react-native-reanimated/jest/resolver',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            transform: { '\\.mjs$': 'babel-jest' },
            transformIgnorePatterns: [`node_modules/(?!(${transformed.join('|')})/)`],
        },
    ],
};
